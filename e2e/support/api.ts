import { randomUUID } from 'node:crypto';
import {
  dayIn,
  type Business,
  type BusinessInput,
  type ErrorReply,
  type Invite,
  type Page,
  type Job,
  type JobInput,
  type Property,
  type PropertyInput,
  type SignedIn,
} from '@pestwatch/contract';
import type { Inbox } from './inbox';
import { HOME } from './places';
import type { RunningServer } from './server';

export const PASSWORD = 'a long password';
export const TIME_ZONE = 'Australia/Brisbane';

export class Refused extends Error {
  constructor(
    route: string,
    readonly status: number,
    readonly body: string,
  ) {
    super(`${route} answered ${status}: ${body}`);
  }
}

/** Calls the API and throws `Refused` on a refusal. FormData goes as multipart. */
export async function send(
  url: string,
  token: string | null,
  method: string,
  path: string,
  body?: unknown,
): Promise<Response> {
  const isJson = body !== undefined && !(body instanceof FormData);
  const reply = await fetch(`${url}/api/v1${path}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
  });
  if (!reply.ok)
    throw new Refused(`${method} ${path}`, reply.status, await reply.text());
  return reply;
}

export async function call<Reply = unknown>(
  ...request: Parameters<typeof send>
): Promise<Reply> {
  const text = await (await send(...request)).text();
  return (text ? JSON.parse(text) : undefined) as Reply;
}

export function fileForm(bytes: Uint8Array, name = 'photo.jpg'): FormData {
  const form = new FormData();
  form.set('file', new Blob([bytes as Uint8Array<ArrayBuffer>]), name);
  return form;
}

export interface Account {
  id: string;
  name: string;
  email: string;
  password: string;
  token: string;
  call<Reply = unknown>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<Reply>;
}
export interface Member extends Account {
  businessId: string;
}

/** A complete job: a termite report, unless the fields say `type: 'general'`. */
export function completeJob(fields: JobInput = {}): JobInput {
  const ofType =
    fields.type === 'general'
      ? { species: 'german-cockroach' }
      : {
          type: 'termite',
          species: 'coptotermes-acinaciformis',
          details: {
            colonyFound: true,
            damage: 'moderate',
            treatment: 'Baiting',
          },
        };
  return {
    ...ofType,
    severity: 'high',
    jobDate: dayIn(TIME_ZONE, new Date()),
    address: '12 Latrobe Tce, Paddington QLD',
    ...HOME,
    ...fields,
  };
}

export type Api = ReturnType<typeof apiOf>;

/** Sets up accounts and records through the real routes. A server that sends mail needs its `inbox`, to confirm each sign-up. */
export function apiOf(
  server: Pick<RunningServer, 'url' | 'cli'>,
  inbox?: Pick<Inbox, 'codeFor'>,
) {
  const made = new Map<string, number>();
  const nextEmail = (role: string) => {
    made.set(role, (made.get(role) ?? 0) + 1);
    return `${role}${made.get(role)}@example.com`;
  };

  async function enter(
    route: 'sign-up' | 'sign-in',
    body: object,
  ): Promise<Account> {
    const { token, user } = await call<SignedIn>(
      server.url,
      null,
      'POST',
      `/auth/${route}`,
      { ...body, password: PASSWORD },
    );
    if (inbox && route === 'sign-up')
      await call(server.url, token, 'POST', '/me/email/confirm', {
        code: inbox.codeFor(user.email),
      });
    return {
      id: user.id,
      name: user.name,
      email: user.email,
      password: PASSWORD,
      token,
      call: (method, path, payload) =>
        call(server.url, token, method, path, payload),
    };
  }

  const draft = (member: Account, fields?: JobInput) =>
    member.call<Job>('PUT', `/jobs/${randomUUID()}`, completeJob(fields));

  return {
    resident: (name = 'Sample Resident') =>
      enter('sign-up', {
        name,
        email: nextEmail('resident'),
        role: 'resident',
      }),

    async owner(
      fields: Partial<BusinessInput> = {},
      name = 'Sample Owner',
    ): Promise<Member> {
      const account = await enter('sign-up', {
        name,
        email: nextEmail('owner'),
        role: 'owner',
      });
      const business = await account.call<Business>('POST', '/business', {
        name: 'Sample Pest Control',
        licenceNo: 'PMT-0-12345',
        phone: '(07) 5550 1234',
        centerLat: HOME.lat,
        centerLng: HOME.lng,
        serviceRadiusKm: 50,
        timeZone: TIME_ZONE,
        ...fields,
      });
      return { ...account, businessId: business.id };
    },

    async inspector(owner: Member, name = 'Sample Inspector'): Promise<Member> {
      const { email, code } = await owner.call<Invite>('POST', '/invites', {
        email: nextEmail('inspector'),
      });
      return {
        ...(await enter('sign-up', { name, email, inviteCode: code })),
        businessId: owner.businessId,
      };
    },

    async editor() {
      const email = nextEmail('editor');
      await server.cli(['create-editor', email], `${PASSWORD}\n`);
      return enter('sign-in', { email });
    },

    draft,

    async publish(member: Account, fields?: JobInput) {
      return member.call<Job>(
        'POST',
        `/jobs/${(await draft(member, fields)).id}/publish`,
      );
    },

    property: (account: Account, fields: Partial<PropertyInput> = {}) =>
      account.call<Property>('POST', '/properties', {
        label: 'Home',
        ...HOME,
        radiusKm: 2,
        types: ['termite'],
        alarmOn: true,
        ...fields,
      }),
  };
}

/** The status and error code that a call ends in; a success is 200 with no code. */
export async function outcomeOf(
  reply: Promise<unknown>,
): Promise<{ status: number; code?: string }> {
  try {
    await reply;
    return { status: 200 };
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    return {
      status: error.status,
      code: (JSON.parse(error.body) as ErrorReply).error.code,
    };
  }
}

export async function everyPage<Item>(
  url: string,
  token: string,
  path: string,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const query: string = new URLSearchParams({
      limit: '200',
      ...(cursor && { cursor }),
    }).toString();
    const page: Page<Item> = await call<Page<Item>>(
      url,
      token,
      'GET',
      `${path}?${query}`,
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** Downloads a file by the `url` that a reply gave. */
export async function download(
  url: string,
  token: string,
  path: string,
): Promise<Buffer> {
  const reply = await send(url, token, 'GET', path.replace('/api/v1', ''));
  return Buffer.from(await reply.arrayBuffer());
}
