import { randomUUID } from 'node:crypto';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { buildApp, type AppOptions } from '../src/app';
import { readConfig } from '../src/config';
import { createLogger } from '../src/logger';
import { openTestDatabase } from './database';

export const PASSWORD = 'correct horse battery';

function createClock() {
  let now = Date.parse('2027-01-06T20:00:00.000Z');
  return {
    now: () => now,
    set: (moment: string) => void (now = Date.parse(moment)),
    advance: (ms: number) => void (now += ms),
  };
}

/** Calls the API in-process. Paths are relative to /api; a Buffer body is sent as it is. */
function createClient(app: FastifyInstance, token: () => Promise<string | undefined>) {
  const send =
    (method: InjectOptions['method']) =>
    async (path: string, payload?: InjectOptions['payload'], options: InjectOptions = {}) => {
      const bearer = await token();
      const headers = { ...(bearer && { authorization: `Bearer ${bearer}` }), ...options.headers };
      const reply = await app.inject({ ...options, method, url: `/api${path}`, payload, headers });
      const isJson = String(reply.headers['content-type']).startsWith('application/json');
      const body: any = isJson ? reply.json() : reply.rawPayload;
      return { status: reply.statusCode, body, headers: reply.headers };
    };
  return {
    get: send('GET'),
    post: send('POST'),
    put: send('PUT'),
    patch: send('PATCH'),
    delete: send('DELETE'),
  };
}

/**
 * The real app on a database of its own, with a clock that moves only when told to.
 * `settings` are named as in the environment. Start one in `beforeAll`, and `close` it in `afterAll`.
 */
export async function startTestServer(
  settings: Record<string, string> = {},
  overrides: Partial<Pick<AppOptions, 'database' | 'log'>> = {},
) {
  const database = overrides.database ?? (await openTestDatabase());
  const clock = createClock();
  const config = readConfig({ REGISTRATIONS_PER_MINUTE: '100000', LOG_LEVEL: 'error', ...settings });
  const app = await buildApp({
    database,
    clock,
    config,
    log: overrides.log ?? createLogger(config.LOG_LEVEL),
  });
  const withToken = (token?: string) => createClient(app, async () => token);
  const anonymous = withToken();

  /** A new account with its own client, which stays signed in however far the clock is moved. */
  async function signUp(email = `${randomUUID()}@example.com`) {
    const { status, body } = await anonymous.post('/auth/register', { email, password: PASSWORD });
    if (status !== 200) throw new Error(`Could not register: ${JSON.stringify(body)}`);
    const tokens: { token: string; refreshToken: string; userId: string } = body;
    let latest = { token: tokens.token, at: clock.now() };
    const freshToken = async () => {
      if (clock.now() !== latest.at) {
        const { body } = await anonymous.post('/auth/login', { email, password: PASSWORD });
        latest = { token: body.token, at: clock.now() };
      }
      return latest.token;
    };
    return { ...tokens, email, ...createClient(app, freshToken) };
  }

  async function close() {
    await app.close();
    if (!overrides.database) await database.close();
  }

  return { app, database, db: database.db, clock, anonymous, withToken, signUp, close };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signUp']>>;
