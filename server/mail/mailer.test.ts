import { expect, test } from 'vitest';
import { readSettings } from '../settings';
import { mailServer } from '../testing/mail';
import { createMailer } from './mailer';

// It reaches the test's own server, and the mailer takes it for another machine.
const ELSEWHERE = '0.0.0.0';

const send = (url: string) =>
  createMailer(
    readSettings({ SMTP_URL: url.replace('//', '//me%40example.com:p%23ss@') }),
  ).send({ to: 'ann@example.com', subject: 'Code', text: 'Secret' });

test('a password does not leave the machine without TLS', async () => {
  const smtp = await mailServer();
  await expect(
    send(smtp.url.replace('127.0.0.1', ELSEWHERE)),
  ).rejects.toMatchObject({ code: 'ETLS' });
  expect(smtp).toMatchObject({ passwords: [], received: [] });
});

test.each([
  ['127.0.0.1', ''],
  [ELSEWHERE, '?requireTLS=false'],
])('a password goes in clear to %s%s', async (host, query) => {
  const smtp = await mailServer();
  await send(smtp.url.replace('127.0.0.1', host) + query);
  expect(smtp.passwords).toEqual(['p#ss']);
  expect(smtp.received).toHaveLength(1);
});
