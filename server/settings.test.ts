import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('the defaults are safe, and an empty variable counts as unset', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toEqual({
    host: '127.0.0.1',
    port: 4000,
    dataDir: resolve('data'),
    mailFrom: 'PestWatch <pestwatch@localhost>',
    trustProxy: ['loopback'],
    billing: 'off',
    rateLimits: true,
  });
});

test('settings are read without regard to case or spaces', () => {
  expect(
    readSettings({
      BILLING: 'Local',
      RATE_LIMITS: ' OFF ',
      TRUST_PROXY: 'loopback, 10.0.0.0/8',
    }),
  ).toMatchObject({
    billing: 'local',
    rateLimits: false,
    trustProxy: ['loopback', '10.0.0.0/8'],
  });
});

test.each([
  'postgresql://user:p%40ss@db.internal:5432/pestwatch?sslmode=verify-full',
  'postgres:///pestwatch?host=/var/run/postgresql',
  'postgres://user@/pestwatch?host=/var/run/postgresql',
])('%s is a DATABASE_URL', databaseUrl => {
  expect(readSettings({ DATABASE_URL: databaseUrl })).toMatchObject({
    databaseUrl,
  });
});

test.each([
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://root:secret@localhost/db'],
  ['DATABASE_URL', 'postgres://root:secret@localhost:port/db'],
  ['SMTP_URL', 'secret@mail.example.com'],
  ['MAIL_FROM', 'PestWatch'],
  ['PUBLIC_URL', 'pestwatch.example.com'],
  ['PUBLIC_URL', 'https://me:secret@example.com/app'],
  ['MAP_TILES', 'missing.pmtiles'],
  ['TRUST_PROXY', 'true'],
  ['BILLING', 'on'],
  ['RATE_LIMITS', 'no'],
])(
  '%s=%s is refused in one line that names it and repeats no password',
  (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(
      new RegExp(`^${name} must (?!.*secret).*$`),
    );
  },
);
