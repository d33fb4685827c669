import { until } from '@lotlap/dev/client';
import { beforeEach, expect, test } from 'vitest';
import { startEntry } from '../support/processes.ts';
import { useServer } from '../support/use-server.ts';

const server = await useServer({ worker: false });
const proxied = await useServer({ worker: false, settings: { TRUST_PROXY: '127.0.0.1/32' } });
const { email, token } = await server.addDealer();

beforeEach(() => server.sql('delete from throttles').then(() => {}));

async function newCode() {
  const earlier = server.mailbox.codesFor(email).length;
  await server.call('POST', '/auth/code', { email: ` ${email.toUpperCase()} ` });
  return until(() => server.mailbox.codesFor(email)[earlier]);
}
const verify = (code) => server.call('POST', '/auth/verify', { email, code });
const statuses = async (count, call) =>
  (await Promise.all(Array.from({ length: count }, (_, at) => call(at)))).map(({ status }) => status);
const count = (list, value) => list.filter((each) => each === value).length;

test('a mailed code gives a session, and neither is stored as it is', async () => {
  const code = await newCode();
  expect(JSON.stringify(await server.sql('select hash from sign_in_codes'))).not.toContain(code);
  const { body } = await verify(code);
  expect(body).toMatchObject({ token: expect.any(String), user: { email, role: 'owner' } });
  expect(JSON.stringify(await server.sql('select * from credentials'))).not.toContain(token);
});

test('an unknown address gets the same answers and no mail', async () => {
  const stranger = { email: 'stranger@dealer.test' };
  expect((await server.call('POST', '/auth/code', stranger)).status).toBe(204);
  await newCode();
  expect((await server.call('POST', '/auth/verify', { ...stranger, code: 'wrong' })).body).toEqual(
    (await verify('wrong')).body,
  );
  expect(server.mailbox.codesFor(stranger.email)).toEqual([]);
});

test('a code works once, even when sent many times together', async () => {
  const code = await newCode();
  expect(count(await statuses(5, () => verify(code)), 200)).toBe(1);
});

test('a code ends after ten minutes or five wrong guesses', async () => {
  let code = await newCode();
  await server.sql(`update sign_in_codes set expires_at = expires_at - interval '10 minutes'`);
  expect(await verify(code)).toMatchObject({ status: 401, body: { message: 'Code expired or wrong' } });

  code = await newCode();
  await statuses(4, () => verify('wrong'));
  expect((await verify(code)).status).toBe(200);

  code = await newCode();
  await statuses(5, () => verify('wrong'));
  expect((await verify(code)).status).toBe(401);
});

test('one address gets five mails in ten minutes', async () => {
  expect(count(await statuses(9, () => server.call('POST', '/auth/code', { email })), 429)).toBe(4);
});

const exhaustDailyLimit = () =>
  server.sql(`insert into throttles (key, count, reset_at) values ($1, 20, now() + interval '24 hours')`, [
    `mail today ${email}`,
  ]);

test('a 429 gives the seconds until the limit resets in Retry-After', async () => {
  await exhaustDailyLimit();
  const { status, headers } = await server.call('POST', '/auth/code', { email });
  expect(status).toBe(429);
  expect(Math.round(Number(headers.get('retry-after')) / 3600)).toBe(24);
});

test("the admin command clears an address's limits", async () => {
  await exhaustDailyLimit();
  const { DATABASE_URL, MEDIA_DIR } = server.services.settings;
  const args = ['clear-sign-in-limits', '--email', email.toUpperCase()];
  expect(await startEntry('admin', { DATABASE_URL, MEDIA_DIR }, args).exited).toBe(0);
  expect((await verify(await newCode())).status).toBe(200);
});

test('guesses from one network are limited across addresses', async () => {
  const guess = (at) =>
    server.call('POST', '/auth/verify', { email: `user${at}@dealer.test`, code: '000000' });
  expect(count(await statuses(63, guess), 429)).toBe(3);
});

const askVia = ({ url }, forwardedFor, at) =>
  fetch(`${url}/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
    body: JSON.stringify({ email: `user${at}@dealer.test` }),
  });

test('a forged X-Forwarded-For does not lift the limit', async () => {
  expect(count(await statuses(32, (at) => askVia(server, `198.51.100.${at}`, at)), 429)).toBe(2);
});

test('behind a trusted proxy each client has its own limit, whatever it claims', async () => {
  expect(count(await statuses(32, (at) => askVia(proxied, `198.51.100.${at}, 203.0.113.1`, at)), 429)).toBe(
    2,
  );
  expect((await askVia(proxied, '203.0.113.2', 99)).status).toBe(204);
});
