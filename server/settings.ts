import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operatorError';

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom: string;
  /** What links in mail start with. It has no slash at its end. */
  publicUrl?: string;
  mapTiles?: string;
  trustProxy: string[];
  billing: 'off' | 'local';
  rateLimits: boolean;
}

const choice = <const Value extends string>(...values: Value[]) =>
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(values, `must be ${values.join(' or ')}`));

// A URL may hold a password, so no message repeats the value. PostgreSQL's has no host when it names a socket.
const url = (scheme: RegExp, example: string) =>
  z
    .string()
    .refine(
      text => scheme.test(text) && URL.canParse(text.replace('@/', '@socket/')),
      `must look like ${example}, with any # / or ? in the password percent-encoded`,
    )
    .optional();

const proxy = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z
    .string()
    .refine(
      port => /^\d+$/.test(port) && Number(port) <= 65535,
      'must be a whole number from 0 to 65535',
    )
    .transform(Number)
    .default(4000),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: url(
    /^postgres(ql)?:\/\//,
    'postgres://user:password@host:5432/database',
  ),
  SMTP_URL: url(/^smtps?:\/\/./, 'smtp://user:password@host:587'),
  MAIL_FROM: z
    .string()
    .includes('@', 'must look like PestWatch <mail@example.com>')
    .default('PestWatch <pestwatch@localhost>'),
  PUBLIC_URL: z
    .string()
    .refine(
      text => /^https?:\/\/[^/?#@]+\/*$/i.test(text) && URL.canParse(text),
      'must look like https://pestwatch.example.com, with no path',
    )
    .transform(text => new URL(text).origin)
    .optional(),
  MAP_TILES: z
    .string()
    .refine(
      path => statSync(path, { throwIfNoEntry: false })?.isFile(),
      'must be the path of a .pmtiles file',
    )
    .optional(),
  TRUST_PROXY: z
    .string()
    .toLowerCase()
    .transform(list => (list === 'none' ? [] : list.split(/\s*,\s*/)))
    .refine(
      list =>
        list.every(
          entry => proxy.safeParse(entry).success && !entry.endsWith('/0'),
        ),
      'must be none, or a comma-separated list of loopback, uniquelocal, addresses or ranges like 10.0.0.0/8',
    )
    .default(['loopback']),
  BILLING: choice('off', 'local').default('off'),
  RATE_LIMITS: choice('on', 'off').default('on'),
});

/** Reads and checks the settings. An empty variable counts as unset. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    throw new OperatorError(
      error.issues
        .map(issue => `${String(issue.path[0])} ${issue.message}.`)
        .join(' '),
    );
  }
  return {
    host: data.HOST,
    port: data.PORT,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    publicUrl: data.PUBLIC_URL,
    mapTiles: data.MAP_TILES && resolve(data.MAP_TILES),
    trustProxy: data.TRUST_PROXY,
    billing: data.BILLING,
    rateLimits: data.RATE_LIMITS === 'on',
  };
}
