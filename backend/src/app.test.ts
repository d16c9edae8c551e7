import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync, gunzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { PASSWORD, startTestServer, type TestServer } from '../test/server';
import { newSession } from '../test/sessions';
import { createLogger } from './logger';

const folder = mkdtempSync(join(tmpdir(), 'hub-web-'));
const BUNDLE = '/_expo/static/js/web/entry-0123abcd.js';
const files = {
  '/index.html': '<p>app</p>',
  '/sw.js': '// worker',
  '/.made-from': 'stamp',
  '/../outside.txt': 'private',
  [BUNDLE]: '// bundle',
  [`${BUNDLE}.br`]: brotliCompressSync('// bundle'),
  '/assets/__node_modules/font.0123abcd.ttf': 'font',
};

let server: TestServer;
let logged = '';
beforeAll(async () => {
  for (const [name, content] of Object.entries(files)) {
    const path = join(folder, 'web', name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, content);
  }
  const log = createLogger('debug', { write: (line) => void (logged += line) });
  server = await startTestServer({ WEB_DIR: join(folder, 'web'), LOG_LEVEL: 'debug' }, { log });
});
afterAll(() => server.close().then(() => rmSync(folder, { recursive: true })));

const get = (url: string, headers = {}) => server.app.inject({ url, headers });

describe('the API', () => {
  test('describes the routes that other programs rely on', async () => {
    const { paths } = (await server.anonymous.get('/openapi.json')).body;
    expect(Object.keys(paths)).toEqual(
      expect.arrayContaining([
        '/api/health',
        '/api/auth/login',
        '/api/sessions/{id}',
        '/api/sync',
        '/api/me/stats',
      ]),
    );
    const { schema } = paths['/api/sessions/{id}'].put.requestBody.content['application/json'];
    expect(schema.required).toEqual(['date', 'durationMin', 'updatedAt']);
  });

  test('refuses every route without a token, but for health, its description and sign-in', async () => {
    const { paths } = (await server.anonymous.get('/openapi.json')).body;
    const guarded = Object.keys(paths).filter(
      (path) => !/^\/api\/(health$|openapi\.json$|auth\/)/.test(path),
    );
    expect(guarded.length).toBeGreaterThan(3);
    for (const path of guarded) {
      for (const method of Object.keys(paths[path])) {
        const reply = await server.app.inject({
          method: method as any,
          url: path.replace(/{.+?}/g, randomUUID()),
        });
        expect([method, path, reply.statusCode]).toEqual([method, path, 401]);
      }
    }
    expect((await server.anonymous.get('/health')).status).toBe(200);
  });

  test('answers whatever it cannot read with a code', async () => {
    const post = (body: string, type = 'application/json') =>
      server.anonymous.post('/auth/login', body, { headers: { 'content-type': type } });
    const replies = [
      await server.anonymous.get('/nowhere'),
      await server.anonymous.post('/nowhere', {}),
      await server.anonymous.get(''),
      await server.anonymous.get('/sessions/%zz'),
      await post('{broken'),
      await post('null'),
      await post('<a/>', 'application/xml'),
      await post(JSON.stringify('x'.repeat(20_000))),
    ];
    expect(replies.map(({ status, body }) => `${status} ${body.code}`)).toEqual([
      ...Array(3).fill('404 not_found'),
      ...Array(3).fill('400 invalid_input'),
      '415 unsupported_type',
      '413 too_large',
    ]);
  });

  test('gives nothing away when it fails, in the reply or in the log', async () => {
    const { token, refreshToken, get } = await server.signUp();
    await get('/me');
    await server.db.execute(sql`alter table users add constraint broken check (false) not valid`);
    const reply = await server.anonymous.post('/auth/register', {
      email: 'secret@example.com',
      password: PASSWORD,
    });
    await server.db.execute(sql`alter table users drop constraint broken`);

    expect([reply.status, reply.body]).toEqual([
      500,
      { code: 'server_error', message: expect.not.stringContaining('broken') },
    ]);
    expect(logged).toContain('violates check constraint');
    for (const secret of [PASSWORD, '$argon2', 'secret@', token, refreshToken])
      expect(logged).not.toContain(secret);
  });

  test('compresses a large reply, and lets nothing cache it', async () => {
    const user = await server.signUp();
    await user.post('/sync', { edits: [newSession({ notes: 'x'.repeat(20_000) })] });
    const reply = await get('/api/sync', {
      authorization: `Bearer ${user.token}`,
      'accept-encoding': 'br, gzip',
    });
    expect(reply.headers).toMatchObject({ 'content-encoding': 'gzip', 'cache-control': 'no-store' });
    expect(JSON.parse(gunzipSync(reply.rawPayload).toString()).changes).toHaveLength(1);
  });

  test("lets Expo's development server call it, and no other site", async () => {
    const ask = async (origin: string) => {
      const headers = { origin, host: 'hub.test:8080', 'access-control-request-method': 'PUT' };
      return (await server.app.inject({ method: 'OPTIONS', url: `/api/sessions/${randomUUID()}`, headers }))
        .headers;
    };
    for (const origin of ['http://localhost:8081', 'http://hub.test:8081']) {
      expect(await ask(origin)).toMatchObject({
        'access-control-allow-origin': origin,
        'access-control-allow-methods': expect.stringContaining('PUT'),
      });
    }
    for (const origin of ['https://example.com', 'null']) {
      expect(await ask(origin)).not.toHaveProperty('access-control-allow-origin');
    }
  });
});

describe('the web app', () => {
  test.each(['/', '/history', '/session/123?from=a.b', '/apiary'])(
    '%s is the page, never stale',
    async (url) => {
      const { statusCode, body, headers } = await get(url);
      expect([statusCode, body, headers['cache-control']]).toEqual([200, files['/index.html'], 'no-cache']);
    },
  );

  test('hashed files are kept for good, and the service worker is not', async () => {
    const bundle = await get(BUNDLE, { 'accept-encoding': 'gzip, br' });
    expect(bundle.rawPayload).toEqual(files[`${BUNDLE}.br`]);
    expect(bundle.headers).toMatchObject({
      'content-encoding': 'br',
      'content-type': expect.stringContaining('javascript'),
      'cache-control': expect.stringContaining('immutable'),
    });
    expect((await get(BUNDLE, { 'accept-encoding': 'gzip' })).body).toBe('// bundle');
    expect((await get('/assets/__node_modules/font.0123abcd.ttf')).headers['cache-control']).toContain(
      'immutable',
    );
    expect((await get('/sw.js')).headers['cache-control']).toBe('no-cache');
  });

  test.each(['/_expo/gone.js', '/assets/gone', '/gone.png'])('the missing file %s is a 404', async (url) => {
    const { statusCode, headers } = await get(url);
    expect([statusCode, headers['cache-control']]).toEqual([404, 'no-cache']);
  });

  test.each(['/.made-from', '/..%2foutside.txt', '/%2e%2e/outside.txt'])('%s is not served', async (url) => {
    expect((await get(url)).body).not.toMatch(/stamp|private/);
  });

  test('may load only from its own origin, over plain HTTP too', async () => {
    const policy = (await get('/')).headers['content-security-policy'];
    expect(policy).toContain("default-src 'self';");
    expect(policy).not.toMatch(/upgrade-insecure-requests|https?:|\*|unsafe-eval/);
  });
});
