import { afterAll, beforeAll, expect, test } from 'vitest';
import { PASSWORD, startTestServer, type TestServer } from '../../test/server';
import { readConfig } from '../config';
import { attempts } from '../db/tables/system';
import { FAILED_SIGN_INS } from '../services/account/credentials';
import { forgetOldAttempts, networkOf } from './attempts';

// Requests are injected in-process, so these documentation addresses are only labels.
const GYM = '192.0.2.1';
const HOME = '192.0.2.2';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({
    REGISTRATIONS_PER_MINUTE: String(readConfig({}).REGISTRATIONS_PER_MINUTE),
  });
});
afterAll(() => server.close());

const times = <Result>(count: number, act: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => act(index)));

const post = async (
  path: string,
  email: string,
  password: string,
  remoteAddress: string,
  via = server,
  headers = {},
) => (await via.anonymous.post(path, { email, password }, { remoteAddress, headers })).status;

test('60 people on one address register and sign in at once', async () => {
  for (const path of ['/auth/register', '/auth/login']) {
    const statuses = await times(60, (index) => post(path, `member${index}@example.com`, PASSWORD, GYM));
    expect(new Set(statuses)).toEqual(new Set([200]));
  }
});

test('wrong passwords block that address for a while, and the athlete nowhere else', async () => {
  const { email } = await server.signUp();
  const statuses = await times(FAILED_SIGN_INS.perAccount + 5, () =>
    post('/auth/login', email, 'wrong', GYM),
  );
  expect(statuses.filter((status) => status === 401)).toHaveLength(FAILED_SIGN_INS.perAccount);
  const blocked = await server.anonymous.post(
    '/auth/login',
    { email, password: PASSWORD },
    { remoteAddress: GYM },
  );
  expect(blocked).toMatchObject({ status: 429, body: { code: 'too_many_attempts' } });

  expect(await post('/auth/login', email, PASSWORD, HOME)).toBe(200);
  expect(await post('/auth/login', (await server.signUp()).email, PASSWORD, GYM)).toBe(200);
  server.clock.advance(FAILED_SIGN_INS.windowMs);
  expect(await post('/auth/login', email, PASSWORD, GYM)).toBe(200);
});

test("one person's retries on a blocked account do not block the rest of the gym", async () => {
  const { email } = await server.signUp();
  for (let count = 0; count <= FAILED_SIGN_INS.perNetwork; count++)
    await post('/auth/login', email, 'wrong', GYM);
  expect(await post('/auth/login', (await server.signUp()).email, PASSWORD, GYM)).toBe(200);
});

test('sign-ins that succeed are not counted', async () => {
  const { email } = await server.signUp();
  for (let count = 0; count <= FAILED_SIGN_INS.perAccount; count++) {
    expect(await post('/auth/login', email, PASSWORD, HOME)).toBe(200);
  }
});

test('failures spread over many accounts block the address', async () => {
  const address = '192.0.2.3';
  await times(FAILED_SIGN_INS.perNetwork, (index) =>
    post('/auth/login', `${index}@example.com`, 'wrong', address),
  );
  expect(await post('/auth/login', 'next@example.com', 'wrong', address)).toBe(429);
});

test('processes share the limit, and believe a forwarded address only from a named proxy', async () => {
  const start = (settings = {}) => startTestServer({ REGISTRATIONS_PER_MINUTE: '1', ...settings }, server);
  const [direct, proxied] = [await start(), await start({ TRUST_PROXY: 'loopback' })];
  const registerVia = (via: TestServer, from: string, forwardedFor: string) =>
    post('/auth/register', `${crypto.randomUUID()}@example.com`, PASSWORD, from, via, {
      'x-forwarded-for': forwardedFor,
    });

  expect(await registerVia(direct, '192.0.2.4', '192.0.2.5')).toBe(200);
  expect(await registerVia(direct, '192.0.2.4', '192.0.2.6')).toBe(429);
  expect(await registerVia(proxied, '127.0.0.1', '192.0.2.4')).toBe(429);
  expect(await registerVia(proxied, '127.0.0.1', '192.0.2.5')).toBe(200);
  await Promise.all([direct.close(), proxied.close()]);
});

test('counts are forgotten once their window has passed', async () => {
  await post('/auth/login', 'nobody@example.com', 'wrong', HOME);
  await forgetOldAttempts(server);
  expect(await server.db.select().from(attempts)).not.toEqual([]);
  server.clock.advance(FAILED_SIGN_INS.windowMs);
  await forgetOldAttempts(server);
  expect(await server.db.select().from(attempts)).toEqual([]);
});

test('an IPv6 /64 is one network, and a mapped IPv4 address is itself', () => {
  expect(networkOf('2001:db8:0:1::1')).toBe(networkOf('2001:db8:0:1:ffff::2'));
  expect(networkOf('2001:db8:0:1::1')).not.toBe(networkOf('2001:db8:0:2::1'));
  expect(networkOf(`::ffff:${GYM}`)).toBe(GYM);
});
