import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createPostgresDatabase, postgresUrl } from '../test/database';
import { killLeftovers, runCommand, startServerProcess } from '../test/process';
import { PASSWORD } from '../test/server';
import { plainSession, pullAll } from '../test/sessions';

type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

let settings: { DATA_DIR: string; DATABASE_URL: string };
let postgres: Awaited<ReturnType<typeof createPostgresDatabase>> | undefined;
beforeEach(async () => {
  postgres = postgresUrl ? await createPostgresDatabase() : undefined;
  settings = { DATA_DIR: mkdtempSync(join(tmpdir(), 'hub-data-')), DATABASE_URL: postgres?.url ?? '' };
});
afterEach(async () => {
  await killLeftovers();
  await postgres?.drop();
  rmSync(settings.DATA_DIR, { recursive: true });
});

const register = async (server: ServerProcess) =>
  (await server.call('POST', '/auth/register', '', { email: 'ana@example.com', password: PASSWORD })).body;

/** Eight devices write without pause, and the server is killed in the midst of them. */
async function writeUntilKilled(server: ServerProcess, token: string, killAfter: number) {
  const acknowledged: string[] = [];
  const write = async () => {
    while (true) {
      const id = randomUUID();
      const reply = await server.call('PUT', `/sessions/${id}`, token, plainSession()).catch(() => null);
      if (!reply) return;
      expect(reply.status).toBe(200);
      if (acknowledged.push(id) === killAfter) await server.stop('SIGKILL');
    }
  };
  await Promise.all(Array.from({ length: 8 }, write));
  return acknowledged;
}

test('no acknowledged write is lost when the server is killed, and nobody is signed out', async () => {
  let server = await startServerProcess(settings);
  const { token } = await register(server);
  const acknowledged: string[] = [];
  for (const killAfter of [1, 60, 150]) {
    acknowledged.push(...(await writeUntilKilled(server, token, killAfter)));
    server = await startServerProcess(settings);
  }
  const { changes } = await pullAll({ get: (path) => server.call('GET', path, token) });
  expect(acknowledged.length).toBeGreaterThanOrEqual(211);
  expect(changes.map((change) => change.id)).toEqual(expect.arrayContaining(acknowledged));
});

test('it stops cleanly, and keeps its epoch until told to change it', async () => {
  const epochAtNextStart = async (token?: string) => {
    const server = await startServerProcess(settings);
    token ??= (await register(server)).token;
    const { epoch } = (await server.call('GET', '/sync', token)).body;
    expect((await server.stop()).code).toBe(0);
    return { epoch, token };
  };
  const { epoch, token } = await epochAtNextStart();
  expect((await epochAtNextStart(token)).epoch).toBe(epoch);
  const { code, output } = await runCommand('new-epoch', settings).ended;
  expect([code, output]).toEqual([0, expect.stringContaining((await epochAtNextStart(token)).epoch)]);
  expect(output).not.toContain(epoch);
});

test('a wrong setting or command is explained without a stack', async () => {
  const wrongPort = await runCommand('serve', { ...settings, PORT: 'eighty' }).ended;
  expect(wrongPort).toEqual({
    code: 1,
    output: expect.stringMatching(/^A setting is wrong:\n.*\n.*PORT\n$/),
  });
  const wrongCommand = await runCommand('dance', settings).ended;
  expect(wrongCommand).toEqual({ code: 1, output: expect.stringMatching(/^Unknown command.*serve.*\n$/) });
});

test.skipIf(postgresUrl)('a half-made database is made again, and a second server keeps off it', async () => {
  const draft = join(settings.DATA_DIR, 'postgres.new');
  mkdirSync(draft);
  writeFileSync(join(draft, 'PG_VERSION'), '');
  const first = await startServerProcess(settings);
  expect(existsSync(draft)).toBe(false);

  const second = await runCommand('serve', settings).ended;
  expect(second).toEqual({
    code: 1,
    output: expect.stringContaining(`Another server is using ${settings.DATA_DIR}`),
  });
  expect((await first.call('GET', '/health')).status).toBe(200);
});

test.runIf(postgresUrl)('processes that start together on an empty database act as one', async () => {
  const [a, b, c] = await Promise.all([1, 2, 3].map(() => startServerProcess(settings)));
  const { token, refreshToken } = await register(a);
  const path = `/sessions/${randomUUID()}`;
  await Promise.all(
    [a, b, c].map((each) => each.call('PUT', path, token, plainSession({ notes: each.address }))),
  );
  const renewed = (await b.call('POST', '/auth/refresh', '', { refreshToken })).body;
  expect((await c.call('GET', path, renewed.token)).body.conflicts).toHaveLength(2);
});

test.runIf(postgresUrl)('it outlives the loss of its database connections', async () => {
  const server = await startServerProcess(settings);
  const { token } = await register(server);
  const client = new pg.Client(settings.DATABASE_URL);
  await client.connect();
  await client.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
  );
  await client.end();
  await expect
    .poll(async () => (await server.call('GET', '/me', token)).status, { timeout: 30_000 })
    .toBe(200);
});
