import { randomUUID } from 'node:crypto';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { SETTINGS_ID } from '@hub/domain/progress/vocabulary';
import { SYNC_LIMITS } from '@hub/domain/sync/vocabulary';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer, type TestServer, type TestUser } from '../../test/server';
import { at, newSession, pullAll, sessionEdit } from '../../test/sessions';
import { records } from '../db/tables/training';
import { startNewEpoch } from '../services/system';
import { writeServerRecord } from '../services/training/records';
import { PULL_PAGE } from '../services/training/sync';

let server: TestServer;
let user: TestUser;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => void (user = await server.signUp()));

const push = async (edits: object[], as = user) => (await as.post('/sync', { edits })).body.results;
const sessions = (count: number, fields = {}) => Array.from({ length: count }, () => newSession(fields));
const idsOf = (items: { id: string }[]) => items.map((item) => item.id);
const record = (type: string, content: object, id: string = randomUUID()) => ({
  type,
  id,
  edit: { ...content, createdAt: at('19:00'), updatedAt: at('19:00'), editId: randomUUID() },
});
const accepted = { updatedAt: at('19:00') };

describe('pushing', () => {
  test('every type of record comes back in a pull', async () => {
    const edits = [
      record('technique', { title: 'Kimura trap' }),
      newSession({ techniqueIds: [randomUUID()] }),
      record('rating', { techniqueId: randomUUID(), level: 2, date: '2027-01-06' }),
      record('goal', { metric: 'hours', target: 10, startDate: '2027-01-01', deadline: '2027-02-01' }),
      record('promotion', { belt: 'blue', stripes: 1, date: '2026-06-01' }),
      record('settings', { weekStart: 0 }, SETTINGS_ID),
    ];
    expect(await push(edits)).toEqual(edits.map(() => accepted));
    expect((await pullAll(user)).changes).toMatchObject(
      edits.map(({ type, id, edit }) => ({ type, id, heads: [edit] })),
    );
  });

  test('a refused edit holds up no other', async () => {
    const theirs = record('technique', { title: 'Theirs' });
    await push([theirs], await server.signUp());
    const good = sessions(2);
    expect(await push([good[0], newSession({ durationMin: 0, editId: 'x' }), theirs, good[1]])).toMatchObject(
      [
        accepted,
        { error: { code: 'invalid_input', fields: { durationMin: { code: 'minutes_range' }, editId: {} } } },
        { error: { code: 'not_allowed' } },
        accepted,
      ],
    );
    expect(idsOf((await pullAll(user)).changes)).toEqual(idsOf(good));
  });

  test('several edits of one record merge within a push', async () => {
    const base = newSession();
    const [left, right] = ['left', 'right'].map((notes) => ({
      ...base,
      edit: sessionEdit({ notes, ancestors: [base.edit.editId] }),
    }));
    await push([left, base, right, left]);
    const [{ heads }] = (await pullAll(user)).changes;
    expect(heads.map((head: any) => head.notes).sort()).toEqual(['left', 'right']);
  });

  test('a repeat is answered with the stamp first stored, and changes nothing', async () => {
    const edits = [newSession({ updatedAt: '2040-01-01T00:00:00.000Z' })];
    const results = await push(edits);
    expect(results).toEqual([{ updatedAt: new Date(server.clock.now()).toISOString() }]);
    const { cursor } = await pullAll(user);
    server.clock.advance(1_000);
    expect(await push(edits)).toEqual(results);
    expect(await pullAll(user, cursor)).toMatchObject({ changes: [], cursor });
  });

  test('each athlete has their own settings under the one id', async () => {
    const other = await server.signUp();
    await push([record('settings', { weeklyTarget: 3 }, SETTINGS_ID)]);
    await push([record('settings', { weeklyTarget: 5 }, SETTINGS_ID)], other);
    expect((await pullAll(user)).changes).toMatchObject([{ heads: [{ weeklyTarget: 3 }] }]);
    expect((await pullAll(other)).changes).toMatchObject([{ heads: [{ weeklyTarget: 5 }] }]);
  });

  test('a push past its limits, or with a check-in, is refused whole', async () => {
    const statusOf = async (edits: object[]) => (await user.post('/sync', { edits })).status;
    expect(await statusOf(sessions(SYNC_LIMITS.editsPerPush + 1))).toBe(400);
    expect(await statusOf(sessions(450, { notes: 'x'.repeat(20_000) }))).toBe(413);
    expect(await statusOf([record('checkIn', { date: '2027-01-06' })])).toBe(400);
    expect(await push([])).toEqual([]);
    expect((await pullAll(user)).changes).toEqual([]);
  });
});

describe('pulling', () => {
  test('5,000 sessions arrive once each, in full pages', async () => {
    const edits = sessions(5_000);
    for (let from = 0; from < edits.length; from += 500) await push(edits.slice(from, from + 500));
    const { pages, changes } = await pullAll(user);
    expect(idsOf(changes)).toEqual(idsOf(edits));
    expect(pages).toHaveLength(edits.length / PULL_PAGE.count);
  });

  test('large records make shorter pages', async () => {
    const edits = sessions(120, { notes: 'x'.repeat(20_000) });
    await push(edits);
    const { pages, changes } = await pullAll(user);
    expect(idsOf(changes)).toEqual(idsOf(edits));
    for (const page of pages) expect(JSON.stringify(page).length).toBeLessThan(PULL_PAGE.bytes * 1.05);
  });

  test('a cursor brings only what changed since, deletes included', async () => {
    const [gone, kept] = sessions(2);
    await push([gone, kept]);
    const { cursor } = await pullAll(user);
    await push([{ ...gone, edit: sessionEdit({ deleted: true, ancestors: [gone.edit.editId] }) }]);
    expect((await pullAll(user, cursor)).changes).toMatchObject([
      { id: gone.id, heads: [{ deleted: true }] },
    ]);
  });

  test('a cursor from before a new epoch is answered from the start', async () => {
    await push(sessions(2));
    const before = await pullAll(user);
    const epoch = await startNewEpoch(server.db);
    expect(epoch).not.toBe(before.pages[0].epoch);
    expect((await pullAll(user, before.cursor)).pages).toMatchObject([{ epoch, changes: before.changes }]);
  });

  test.each(['nonsense', 'a.-1', 'a.1e9', `a.${'9'.repeat(30)}`])(
    'the cursor %s is refused',
    async (cursor) => {
      expect(await user.get(`/sync?cursor=${cursor}`)).toMatchObject({
        status: 400,
        body: { fields: { cursor: {} } },
      });
    },
  );

  test('a device that pulls while others write misses nothing', async () => {
    const batches = Array.from({ length: 60 }, (_, index) => sessions(index % 3 === 0 ? 100 : 1));
    let isWriting = true;
    const writers = Promise.all(batches.map((batch) => push(batch))).finally(() => (isWriting = false));
    const seen: string[] = [];
    for (let cursor = '', isLast = false; !isLast;) {
      isLast = !isWriting;
      const pulled = await pullAll(user, cursor);
      seen.push(...idsOf(pulled.changes));
      cursor = pulled.cursor;
      // An in-process pull on PGlite never leaves the microtask queue, which would starve the writers.
      await setImmediate();
    }
    await writers;
    expect(seen.sort()).toEqual(idsOf(batches.flat()).sort());
  });
});

describe("the server's own records", () => {
  const checkIn = () => ({ type: 'checkIn' as const, id: randomUUID(), content: { date: '2027-01-06' } });

  test("stand or fall with the caller's transaction, and can be withdrawn", async () => {
    const [kept, undone] = [checkIn(), checkIn()];
    await server.db.transaction((db) => writeServerRecord({ ...server, db }, user.userId, kept));
    const failing = server.db.transaction(async (db) => {
      await writeServerRecord({ ...server, db }, user.userId, undone);
      throw new Error('changed my mind');
    });
    await expect(failing).rejects.toThrow('changed my mind');
    await writeServerRecord(server, user.userId, { ...kept, deleted: true });
    expect((await pullAll(user)).changes).toMatchObject([
      { id: kept.id, heads: [{ ...kept.content, deleted: true }] },
    ]);
  });

  test('a slow transaction is not stepped over by a later, faster write', async () => {
    const [slow, fast] = [checkIn(), newSession()];
    let racing: Promise<any> | undefined;
    await server.db.transaction(async (db) => {
      await writeServerRecord({ ...server, db }, user.userId, slow);
      racing = push([fast]).then(() => pullAll(user));
      await setTimeout(200);
    });
    expect(idsOf((await racing).changes)).toEqual([slow.id, fast.id]);
  });
});

test('the columns for queries across athletes follow the current copy', async () => {
  const session = newSession({
    rounds: [{ subsFor: [randomUUID(), randomUUID()] }, { subsFor: [randomUUID()] }],
  });
  await push([session, { ...session, edit: sessionEdit({ durationMin: 5, updatedAt: at('10:00') }) }]);
  expect(await server.db.select().from(records).where(eq(records.id, session.id))).toMatchObject([
    { date: '2027-01-06', minutes: 90, subsFor: 3, deleted: false },
  ]);
});
