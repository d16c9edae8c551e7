import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { PASSWORD, startTestServer, type TestServer } from '../../test/server';
import { refreshTokens, users } from '../db/tables/account';
import { ACCESS_TOKEN_LIFETIME_MS } from '../security/accessTokens';
import { SIGN_IN_LIFETIME_MS } from '../services/account/signIns';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const register = (email: string, password = PASSWORD) =>
  server.anonymous.post('/auth/register', { email, password });
const login = (email: string, password = PASSWORD) =>
  server.anonymous.post('/auth/login', { email, password });
const refresh = (refreshToken: string) => server.anonymous.post('/auth/refresh', { refreshToken });
const statusWith = async (token: string) => (await server.withToken(token).get('/me')).status;

describe('registering and signing in', () => {
  test('an email ignores case and outer spaces', async () => {
    const { status, body } = await register(' Ana@Example.com ');
    expect([status, Object.keys(body)]).toEqual([200, ['token', 'refreshToken', 'userId']]);
    expect((await login('ANA@example.COM  ')).body.userId).toBe(body.userId);
    expect(await register('ana@example.com')).toMatchObject({ status: 409, body: { code: 'email_taken' } });
  });

  test('of two registrations at once, one wins', async () => {
    const replies = await Promise.all([register('twice@example.com'), register('twice@example.com')]);
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
  });

  test('a wrong password and an unknown email are answered alike', async () => {
    const wrong = await login((await server.signUp()).email, 'not the password');
    expect(wrong).toMatchObject({ status: 401, body: { code: 'wrong_credentials' } });
    expect(await login('nobody@example.com')).toMatchObject({ status: 401, body: wrong.body });
  });

  test('an accent in a password matches however the keyboard composed it', async () => {
    await register('accent@example.com', 'mata le\u00e3o');
    expect((await login('accent@example.com', 'mata lea\u0303o')).status).toBe(200);
  });

  test('bad input is refused at its fields', async () => {
    expect(await register('no-at-sign', 'short')).toMatchObject({
      status: 400,
      body: {
        code: 'invalid_input',
        fields: { email: { code: 'invalid_email' }, password: { code: 'too_short', limit: 8 } },
      },
    });
    expect((await login('nul\0@example.com')).status).toBe(400);
  });

  test('neither the password nor the refresh token is stored', async () => {
    const { refreshToken } = await server.signUp();
    const stored = JSON.stringify([
      await server.db.select().from(users),
      await server.db.select().from(refreshTokens),
    ]);
    expect(stored).toContain('$argon2id$');
    expect(stored).not.toContain(PASSWORD);
    expect(stored).not.toContain(refreshToken);
  });
});

describe('tokens', () => {
  test('an expired token is refused, and a refresh replaces it', async () => {
    const { token, refreshToken, userId } = await server.signUp();
    server.clock.advance(ACCESS_TOKEN_LIFETIME_MS);
    expect(await statusWith(token)).toBe(401);
    const { body } = await refresh(refreshToken);
    expect([body.userId, await statusWith(body.token)]).toEqual([userId, 200]);
  });

  test('a refresh token outlives lost replies, and stops once a successor is used', async () => {
    const { refreshToken } = await server.signUp();
    for (let lost = 0; lost < 110; lost++) expect((await refresh(refreshToken)).status).toBe(200);
    const successor = (await refresh(refreshToken)).body.refreshToken;
    expect((await refresh(successor)).status).toBe(200);
    expect((await refresh(refreshToken)).status).toBe(401);
    expect((await refresh(successor)).status).toBe(200);
  });

  test('two tabs that refresh at once both stay signed in', async () => {
    const { refreshToken } = await server.signUp();
    for (let tab of await Promise.all([refresh(refreshToken), refresh(refreshToken)])) {
      for (let turn = 0; turn < 3; turn++) tab = await refresh(tab.body.refreshToken);
      expect(await statusWith(tab.body.token)).toBe(200);
    }
  });

  test('a sign-in lasts for as long as it is used', async () => {
    let { refreshToken } = await server.signUp();
    for (let year = 0; year < 3; year++) {
      server.clock.advance(SIGN_IN_LIFETIME_MS - 1);
      ({ refreshToken } = (await refresh(refreshToken)).body);
    }
    server.clock.advance(SIGN_IN_LIFETIME_MS);
    expect((await refresh(refreshToken)).status).toBe(401);
  });

  test('signing out ends that device at once, and no other', async () => {
    const phone = await server.signUp();
    const tablet = (await login(phone.email)).body;
    const signOut = () => server.anonymous.post('/auth/logout', { refreshToken: phone.refreshToken });
    expect([(await signOut()).status, (await signOut()).status]).toEqual([200, 200]);
    expect([await statusWith(phone.token), (await refresh(phone.refreshToken)).status]).toEqual([401, 401]);
    expect(await statusWith(tablet.token)).toBe(200);
  });

  test('tokens of an account that the database lacks are refused, and its email is free', async () => {
    const { token, refreshToken, userId, email } = await server.signUp();
    await server.db.delete(users).where(eq(users.id, userId));
    expect((await register(email)).status).toBe(200);
    expect([await statusWith(token), (await refresh(refreshToken)).status]).toEqual([401, 401]);
  });

  test('a token that this server did not sign is refused', async () => {
    const [mine, theirs] = [
      (await server.signUp()).token.split('.'),
      (await server.signUp()).token.split('.'),
    ];
    const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
    for (const token of [
      'nonsense',
      'a.b.c',
      `${mine[0]}.${theirs[1]}.${mine[2]}`,
      `${unsigned}.${theirs[1]}.`,
    ]) {
      expect(await statusWith(token)).toBe(401);
    }
  });
});

describe('the profile', () => {
  test('starts with safe defaults', async () => {
    const user = await server.signUp();
    expect((await user.get('/me')).body).toEqual({
      id: user.userId,
      email: user.email,
      displayName: null,
      belt: 'white',
      stripes: 0,
      disciplines: ['bjj'],
      language: 'en',
      city: null,
      weightKg: null,
      partnerOptIn: false,
      visibility: 'members',
      createdAt: new Date(server.clock.now()).toISOString(),
    });
  });

  test('changes only the fields sent, and only its own', async () => {
    const [user, other] = [await server.signUp(), await server.signUp()];
    const city = { name: 'São Paulo', country: 'BR', lat: -23.55, lng: -46.63 };
    await user.patch('/me', {
      displayName: '  Ana   Souza ',
      city,
      weightKg: 82.3,
      disciplines: ['judo', 'mma'],
    });
    await user.patch('/me', { belt: 'blue', id: other.userId, email: 'new@example.com' });
    expect((await user.patch('/me', {})).body).toMatchObject({
      id: user.userId,
      email: user.email,
      displayName: 'Ana Souza',
      belt: 'blue',
      city,
      weightKg: 82.3,
      disciplines: ['judo', 'mma'],
    });
    expect((await other.get('/me')).body.belt).toBe('white');
    expect((await user.patch('/me', { city: { ...city, name: 'Half \ud83e' } })).status).toBe(200);
    expect((await user.patch('/me', { city: null })).body.city).toBeNull();
  });

  test('refuses bad values at their fields', async () => {
    const { body } = await (await server.signUp()).patch('/me', { stripes: 5, displayName: ' ' });
    expect(body.fields).toEqual({
      stripes: { code: 'too_big', limit: 4 },
      displayName: { code: 'required' },
    });
  });
});
