import { once } from 'node:events';
import { LIVE_SESSION_ENDED } from '@pestwatch/contract';
import { expect, test } from 'vitest';
import { makeCall, prepareCall, routeNames } from '../testing/makeCall';
import type { RouteName } from '../testing/sampleCalls';
import { testServer } from '../testing/testServer';
import type { TestServer } from '../testing/testServer';
import { API_PREFIX } from './routes';

// The rival owns another business. The inspector filed the job that is asked about, and the colleague did not.
// The resident owns the property, alert, request or invite code.
const CALLERS = [
  'stranger',
  'resident',
  'rival',
  'deactivated',
  'colleague',
  'inspector',
  'owner',
  'editor',
] as const;

const OK = 'ok';
type Row = (number | typeof OK)[];

// prettier-ignore
const WHO = {
  //             stranger resident rival deactivated colleague inspector owner editor
  anyone:       [OK,      OK,      OK,   OK,         OK,       OK,       OK,   OK ],
  users:        [401,     OK,      OK,   OK,         OK,       OK,       OK,   OK ],
  nonMembers:   [401,     OK,      409,  OK,         409,      409,      409,  OK ],
  nonOwners:    [401,     OK,      409,  OK,         OK,       OK,       409,  OK ],
  theResident:  [401,     OK,      404,  404,        404,      404,      404,  404],
  theInvited:   [401,     OK,      422,  422,        422,      422,      422,  422],
  members:      [401,     403,     OK,   403,        OK,       OK,       OK,   403],
  inspectors:   [401,     403,     409,  403,        OK,       OK,       409,  403],
  ourMembers:   [401,     403,     404,  403,        OK,       OK,       OK,   403],
  filerOrOwner: [401,     403,     404,  403,        403,      OK,       OK,   403],
  owners:       [401,     403,     OK,   403,        403,      403,      OK,   403],
  ourOwner:     [401,     403,     404,  403,        403,      403,      OK,   403],
  heirsOwner:   [401,     403,     422,  403,        403,      403,      OK,   403],
  bothSides:    [401,     OK,      404,  404,        OK,       OK,       OK,   404],
  askedOwner:   [401,     403,     404,  404,        403,      403,      OK,   404],
  editors:      [401,     403,     403,  403,        403,      403,      403,  OK ],
} satisfies Record<string, Row>;

const ACCESS: Record<RouteName, keyof typeof WHO> = {
  'POST /auth/sign-up': 'anyone',
  'POST /auth/sign-in': 'anyone',
  'POST /auth/sign-out': 'users',
  'POST /auth/password-reset': 'anyone',
  'POST /auth/password-reset/confirm': 'anyone',
  'GET /me': 'users',
  'PATCH /me': 'users',
  'POST /me/password': 'users',
  'POST /me/email': 'users',
  'POST /me/email/confirm': 'users',
  'POST /me/resident': 'nonMembers',
  'PUT /me/push-token': 'users',
  'DELETE /me': 'nonOwners',

  'POST /business': 'nonMembers',
  'PATCH /business': 'owners',
  'PUT /business/logo': 'owners',
  'DELETE /business/logo': 'owners',
  'GET /logos/:id': 'users',
  'POST /business/transfer': 'heirsOwner',
  'POST /business/close': 'owners',
  'POST /invites': 'owners',
  'GET /invites': 'owners',
  'POST /invites/:id/resend': 'ourOwner',
  'DELETE /invites/:id': 'ourOwner',
  'POST /invites/redeem': 'theInvited',
  'POST /team/leave': 'inspectors',
  'GET /team': 'owners',
  'PATCH /team/:userId': 'ourOwner',
  'GET /billing': 'members',
  'POST /billing/purchase': 'owners',

  'GET /catalogue': 'users',
  'PUT /jobs/:id': 'filerOrOwner',
  'GET /jobs': 'members',
  'GET /jobs/inspectors': 'members',
  'GET /jobs/map': 'members',
  'GET /jobs/:id': 'ourMembers',
  'DELETE /jobs/:id': 'filerOrOwner',
  'GET /jobs/:id/preview': 'ourMembers',
  'POST /jobs/:id/publish': 'filerOrOwner',
  'POST /jobs/:id/archive': 'filerOrOwner',
  'PUT /jobs/:id/attachments/:attachmentId': 'filerOrOwner',
  'GET /jobs/:id/attachments/:attachmentId': 'ourMembers',
  'GET /jobs/:id/attachments/:attachmentId/thumbnail': 'ourMembers',
  'DELETE /jobs/:id/attachments/:attachmentId': 'filerOrOwner',
  'GET /jobs/:id/visits': 'ourMembers',
  'GET /jobs/:id/history': 'ourMembers',
  'GET /jobs/:id/report.pdf': 'ourMembers',
  'GET /jobs/export.csv': 'owners',
  'GET /stats': 'members',

  'GET /public/jobs': 'users',
  'GET /public/jobs/:id': 'users',
  'GET /public/map': 'users',
  'GET /public/companies/:id': 'users',
  'GET /geocode': 'users',
  'GET /geocode/reverse': 'users',
  'GET /tiles': 'anyone',
  'GET /tiles/:z/:x/:y': 'anyone',

  'POST /properties': 'users',
  'GET /properties': 'users',
  'PATCH /properties/:id': 'theResident',
  'DELETE /properties/:id': 'theResident',
  'GET /properties/:id/activity': 'theResident',
  'GET /alerts': 'users',
  'GET /alerts/urgent': 'users',
  'GET /alerts/mail': 'users',
  'POST /alerts/mail/resume': 'users',
  'GET /alerts/unsubscribe': 'anyone',
  'POST /alerts/unsubscribe': 'anyone',
  'GET /alerts/:id': 'theResident',
  'POST /alerts/read': 'users',
  'GET /alerts/live': 'users',

  'POST /requests': 'users',
  'GET /requests': 'users',
  'GET /requests/:id': 'bothSides',
  'PATCH /requests/:id': 'askedOwner',
  'POST /news': 'editors',
  'PUT /news/pictures': 'editors',
  'PATCH /news/:id': 'editors',
  'DELETE /news/:id': 'editors',
  'PUT /news/:id/image': 'editors',
  'GET /news': 'users',
  'GET /news/:id': 'users',
  'GET /news/:id/image': 'users',
  'GET /news/:id/image/thumbnail': 'users',
  'POST /moderation/jobs/:id/hide': 'editors',
  'POST /moderation/jobs/:id/show': 'editors',
  'GET /moderation/jobs': 'editors',

  'GET /health': 'anyone',
  'GET /openapi.json': 'anyone',
};

/** The socket takes its token as the first message, and greets whoever it lets in. */
async function trySocket({ app }: TestServer, token: string): Promise<number> {
  const socket = await app.injectWS(`${API_PREFIX}/alerts/live`);
  socket.send(JSON.stringify({ token }));
  return Promise.race([
    once(socket, 'message').then(() => 200),
    once(socket, 'close').then(([code]) =>
      code === LIVE_SESSION_ENDED ? 401 : code,
    ),
  ]).finally(() => socket.terminate());
}

/** Each try has a cast and records of its own, so that none sees what another changed. */
async function tryAs(
  server: TestServer,
  route: RouteName,
  name: (typeof CALLERS)[number],
): Promise<Row[number]> {
  const stranger = name === 'stranger';
  const { caller, call } = await prepareCall(
    server,
    route,
    stranger ? 'resident' : name,
  );
  const status =
    route === 'GET /alerts/live'
      ? await trySocket(server, stranger ? 'made-up' : caller.token)
      : (await makeCall(stranger ? server.stranger : caller, route, call))
          .status;
  return status === 200 || status === 204 ? OK : status;
}

test('every route has a row in the access table', async () => {
  expect(routeNames(await testServer()).sort()).toEqual(
    Object.keys(ACCESS).sort(),
  );
});

test.each(Object.entries(ACCESS))('%s is for %s', async (route, who) => {
  const server = await testServer();
  const answers = await Promise.all(
    CALLERS.map(name => tryAs(server, route as RouteName, name)),
  );
  const byCaller = (row: Row) =>
    Object.fromEntries(CALLERS.map((name, column) => [name, row[column]]));
  expect(byCaller(answers)).toEqual(byCaller(WHO[who]));
});
