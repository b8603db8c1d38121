import { randomUUID } from 'node:crypto';
import type { Attachment } from '@pestwatch/contract';
import { mailCode } from '../accounts/email';
import { TERMITE_JOB, accepted } from '../jobs/testing/sampleJobs';
import { HOME as PROPERTY, VISIT } from '../requests/testing/requestScene';
import { codeIn } from './mail';
import { BUSINESS, PASSWORD } from './people';
import { geotaggedPhoto } from './pictures';
import {
  ARTICLE,
  alert,
  article,
  draft,
  hidden,
  home,
  illustrated,
  invite,
  logo,
  newEmail,
  published,
  request,
  requestFrom,
} from './sampleRecords';
import type { Identified, Scene } from './sampleRecords';

export interface Call {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: Record<string, unknown>;
  file?: Buffer;
}

export type Sample = (scene: Scene) => Call | Promise<Call>;

const NEARBY = { lat: '-27.47', lng: '153.02', radiusKm: '5' };
const VIEW = { bounds: '152,-28,154,-27', zoom: '10', type: 'termite' };
const PAGE = { limit: '10', cursor: '' };

const nothing: Sample = () => ({});
const body =
  (fields: Call['body']): Sample =>
  () => ({ body: fields });
const query =
  (fields: Call['query']): Sample =>
  () => ({ query: fields });
const photo = async (): Promise<Call> => ({ file: await geotaggedPhoto() });

/** A call about a record that `make` creates. */
const about =
  (
    make: (scene: Scene) => Promise<Identified>,
    rest: Sample = nothing,
  ): Sample =>
  async scene => ({
    params: { id: (await make(scene)).id },
    ...(await rest(scene)),
  });

const attached: Sample = async scene => {
  const { id } = await draft(scene);
  const file = await accepted(
    scene.inspector.upload<Attachment>(
      `/jobs/${id}/attachments/${randomUUID()}`,
      await geotaggedPhoto(),
    ),
  );
  return { params: { id, attachmentId: file.id } };
};

/** For each route, a call with every input filled in, which succeeds for those who may make it. */
export const SAMPLE_CALLS = {
  'POST /auth/sign-up': () => ({
    body: {
      name: 'Ana',
      email: newEmail(),
      password: PASSWORD,
      role: 'owner',
      inviteCode: undefined,
    },
  }),
  'POST /auth/sign-in': ({ resident }) => ({
    body: { email: resident.email, password: PASSWORD },
  }),
  'POST /auth/sign-out': nothing,
  'POST /auth/password-reset': ({ resident }) => ({
    body: { email: resident.email },
  }),
  async 'POST /auth/password-reset/confirm'({ server, resident: { email } }) {
    await server.stranger.post('/auth/password-reset', { email });
    const code = codeIn(server.mails().find(mail => mail.to === email)?.text);
    return { body: { email, code, password: PASSWORD } };
  },
  'GET /me': nothing,
  'PATCH /me': body({
    name: 'Ana',
    phone: '13 12 34',
    notificationSettings: { infestation: true, request: true, news: false },
  }),
  'POST /me/password': body({
    currentPassword: PASSWORD,
    newPassword: PASSWORD,
  }),
  'POST /me/email': () => ({ body: { email: newEmail(), password: PASSWORD } }),
  async 'POST /me/email/confirm'({ server, caller }) {
    await mailCode(
      server.services,
      { caller: { userId: caller.id }, ip: '' },
      caller.email,
    );
    const code = codeIn(
      server.mails().find(mail => mail.to === caller.email)?.text,
    );
    return { body: { code } };
  },
  'POST /me/resident': nothing,
  'PUT /me/push-token': body({ token: 'a-device' }),
  'DELETE /me': body({ password: PASSWORD }),

  'POST /business': body(BUSINESS),
  'PATCH /business': body(BUSINESS),
  'PUT /business/logo': photo,
  'DELETE /business/logo': nothing,
  'GET /logos/:id': about(logo),
  'POST /business/transfer': ({ inspector }) => ({
    body: { userId: inspector.id, password: PASSWORD },
  }),
  'POST /business/close': body({ password: PASSWORD }),
  'POST /invites': () => ({ body: { email: newEmail() } }),
  'GET /invites': query(PAGE),
  'POST /invites/:id/resend': about(invite),
  'DELETE /invites/:id': about(invite),
  'POST /invites/redeem': async scene => ({
    body: { code: (await invite(scene, scene.resident.email)).code },
  }),
  'POST /team/leave': ({ caller }) => ({
    body: { businessId: caller.businessId || undefined },
  }),
  'GET /team': query(PAGE),
  'PATCH /team/:userId': ({ inspector }) => ({
    params: { userId: inspector.id },
    body: { status: 'deactivated' },
  }),
  'GET /billing': nothing,
  'POST /billing/purchase': body({ productId: 'pro_monthly' }),

  'GET /catalogue': nothing,
  'PUT /jobs/:id': about(
    draft,
    body({ ...TERMITE_JOB, notes: 'Changed.', baseVersion: 1 }),
  ),
  'GET /jobs': ({ inspector }) => ({
    query: {
      ...PAGE,
      q: 'lane',
      type: 'termite',
      status: 'draft',
      inspectorId: inspector.id,
      from: '2027-01-01',
      to: '2027-12-31',
    },
  }),
  'GET /jobs/inspectors': nothing,
  'GET /jobs/map': query(VIEW),
  'GET /jobs/:id': about(draft),
  'DELETE /jobs/:id': about(draft),
  'GET /jobs/:id/preview': about(draft),
  'POST /jobs/:id/publish': about(draft, body({ baseVersion: 1 })),
  'POST /jobs/:id/archive': about(published),
  'PUT /jobs/:id/attachments/:attachmentId': async scene => ({
    params: { id: (await draft(scene)).id, attachmentId: randomUUID() },
    ...(await photo()),
  }),
  'GET /jobs/:id/attachments/:attachmentId': attached,
  'GET /jobs/:id/attachments/:attachmentId/thumbnail': attached,
  'DELETE /jobs/:id/attachments/:attachmentId': attached,
  'GET /jobs/:id/visits': about(draft, query(PAGE)),
  'GET /jobs/:id/history': about(draft, query(PAGE)),
  'GET /jobs/:id/report.pdf': about(draft),
  'GET /jobs/export.csv': query({
    q: 'lane',
    type: 'termite',
    status: 'draft',
    from: '2027-01-01',
  }),
  'GET /stats': nothing,

  'GET /public/jobs': query({
    ...PAGE,
    ...NEARBY,
    type: 'termite',
    days: '30',
  }),
  'GET /public/jobs/:id': about(published),
  'GET /public/map': query(VIEW),
  'GET /public/companies/:id': ({ owner }) => ({
    params: { id: owner.businessId },
    query: NEARBY,
  }),
  'GET /geocode': query({ q: 'Paddington', lat: NEARBY.lat, lng: NEARBY.lng }),
  'GET /geocode/reverse': query({ lat: NEARBY.lat, lng: NEARBY.lng }),
  'GET /tiles': nothing,
  'GET /tiles/:z/:x/:y': () => ({ params: { z: '10', x: '947', y: '593' } }),

  'POST /properties': () => ({ body: { ...PROPERTY, id: randomUUID() } }),
  'GET /properties': nothing,
  'PATCH /properties/:id': about(home, body(PROPERTY)),
  'DELETE /properties/:id': about(home),
  'GET /properties/:id/activity': about(home),
  'GET /alerts/urgent': nothing,
  'GET /alerts/mail': nothing,
  'POST /alerts/mail/resume': nothing,
  'GET /alerts/unsubscribe': query({ kind: 'request', token: 'unknown' }),
  'POST /alerts/unsubscribe': query({ kind: 'request', token: 'unknown' }),
  'GET /alerts': query({
    ...PAGE,
    since: '2027-03-01T00:00:00Z',
    unread: 'true',
  }),
  'GET /alerts/:id': about(alert),
  'POST /alerts/read': () => ({ body: { ids: [randomUUID()] } }),
  'GET /alerts/live': nothing,

  'POST /requests': async scene => ({
    body: await requestFrom(scene.caller, scene),
  }),
  'GET /requests': query({ ...PAGE, side: 'resident', status: 'pending' }),
  'GET /requests/:id': about(request),
  'PATCH /requests/:id': about(
    request,
    body({ status: 'accepted', scheduledAt: VISIT }),
  ),
  'POST /news': () => ({
    body: { ...ARTICLE, id: randomUUID(), pictureId: null },
  }),
  'PUT /news/pictures': photo,
  'PATCH /news/:id': about(
    article,
    body({
      ...ARTICLE,
      title: 'Swarms begin',
      pictureId: null,
      baseVersion: 1,
    }),
  ),
  'DELETE /news/:id': about(article, query({ baseVersion: '1' })),
  'PUT /news/:id/image': about(article, photo),
  'GET /news': query(PAGE),
  'GET /news/:id': about(article),
  'GET /news/:id/image': about(illustrated),
  'GET /news/:id/image/thumbnail': about(illustrated),
  'POST /moderation/jobs/:id/hide': about(published, body({ reason: 'Spam' })),
  'POST /moderation/jobs/:id/show': about(hidden),
  'GET /moderation/jobs': query(PAGE),

  'GET /health': nothing,
  'GET /openapi.json': nothing,
} satisfies Record<string, Sample>;

export type RouteName = keyof typeof SAMPLE_CALLS;
