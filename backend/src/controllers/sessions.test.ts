import { randomUUID } from 'node:crypto';
import { SYNC_LIMITS } from '@hub/domain/sync/vocabulary';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer, type TestServer, type TestUser } from '../../test/server';
import { at, plainSession, pullAll, sessionEdit } from '../../test/sessions';

let server: TestServer;
let user: TestUser;
let path: string;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  user = await server.signUp();
  path = `/sessions/${randomUUID()}`;
});

const put = async (body: object) => (await user.put(path, body)).body;
const notesOf = ({ current, conflicts }: any) => [current, ...conflicts].map((copy) => copy.notes);
const ids = (count: number) => Array.from({ length: count }, () => randomUUID());

describe('the plain form', () => {
  test('needs three fields, and reads back with its defaults', async () => {
    const saved = await put(plainSession());
    expect(saved).toMatchObject({
      syncState: 'synced',
      conflicts: [],
      current: {
        durationMin: 90,
        discipline: 'bjj',
        kind: 'class',
        rounds: [],
        createdAt: at('19:00'),
        deleted: false,
      },
    });
    expect((await user.get(path)).body).toEqual(saved);
  });

  test('a newer copy replaces the current one and keeps its creation time', async () => {
    await put(plainSession({ notes: 'old' }));
    expect(await put(plainSession({ notes: 'new', updatedAt: at('19:10') }))).toMatchObject({
      syncState: 'synced',
      current: { notes: 'new', createdAt: at('19:00') },
    });
  });

  test('an older copy is kept as a conflict, also past later saves', async () => {
    await put(plainSession({ notes: 'new' }));
    const reply = await put(plainSession({ notes: 'old', updatedAt: '2027-01-06T20:00:00+02:00' }));
    expect([reply.syncState, notesOf(reply)]).toEqual(['conflict', ['new', 'old']]);
    expect(notesOf(await put(plainSession({ notes: 'newest', updatedAt: at('19:30') })))).toEqual([
      'newest',
      'old',
    ]);
  });

  test('two copies with one stamp are both kept', async () => {
    await put(plainSession({ notes: 'a' }));
    expect(notesOf(await put(plainSession({ notes: 'b' }))).sort()).toEqual(['a', 'b']);
  });

  test('a repeat changes nothing, even of a replaced copy or a clamped one', async () => {
    const first = plainSession({ notes: 'first', rounds: [{ partnerName: 'Ana' }] });
    const second = plainSession({ notes: 'second', updatedAt: '2031-01-01T00:00:00Z' });
    await put(first);
    const settled = await put(second);
    const { cursor } = await pullAll(user);
    server.clock.advance(60_000);
    expect([await put(first), await put(second)]).toEqual([settled, settled]);
    expect((await pullAll(user, cursor)).changes).toEqual([]);
  });
});

describe('edits that name their ancestors', () => {
  test('a chain with lost replies and late retries is no conflict', async () => {
    const first = sessionEdit({ notes: '1' });
    const second = sessionEdit({ notes: '2', ancestors: [first.editId] });
    const third = sessionEdit({
      notes: '3',
      ancestors: [first.editId, second.editId],
      updatedAt: at('08:00'),
    });
    for (const edit of [first, third, second, first]) await put(edit);
    expect(notesOf((await user.get(path)).body)).toEqual(['3']);
  });

  test('a concurrent edit stays reviewable beside a delete, until an edit descends from both', async () => {
    const base = sessionEdit();
    const edited = sessionEdit({ notes: 'edited', ancestors: [base.editId], updatedAt: at('19:10') });
    const deleted = sessionEdit({ deleted: true, ancestors: [base.editId], updatedAt: at('19:20') });
    await put(base);
    await put(deleted);
    expect(await put(edited)).toMatchObject({ syncState: 'conflict', current: deleted, conflicts: [edited] });
    const resolved = sessionEdit({ notes: 'kept', ancestors: [base.editId, edited.editId, deleted.editId] });
    expect(await put(resolved)).toMatchObject({ syncState: 'synced', current: resolved, conflicts: [] });
  });

  test('a stamp more than a day ahead is clamped', async () => {
    const { current } = await put(sessionEdit({ updatedAt: '2099-01-01T00:00:00.000Z' }));
    expect(current.updatedAt).toBe(new Date(server.clock.now()).toISOString());
  });

  test('edits sent at the same moment are all kept', async () => {
    const notes = ids(20);
    await Promise.all(notes.map((text) => put(sessionEdit({ notes: text }))));
    expect(notesOf((await user.get(path)).body).sort()).toEqual(notes.sort());
  });

  test('one conflicting copy too many is refused aloud, and resolving still works', async () => {
    const edits = ids(SYNC_LIMITS.headsPerRecord).map((notes) => sessionEdit({ notes }));
    for (const edit of edits) await put(edit);
    expect(await user.put(path, sessionEdit())).toMatchObject({
      status: 409,
      body: { code: 'too_many_conflicts' },
    });
    expect(notesOf(await put(edits[0]))).toHaveLength(SYNC_LIMITS.headsPerRecord);
    expect((await put(sessionEdit({ ancestors: edits.map((edit) => edit.editId) }))).syncState).toBe(
      'synced',
    );
  });
});

describe('input', () => {
  test.each([
    ['durationMin', { durationMin: 0 }],
    ['durationMin', { durationMin: 601 }],
    ['durationMin', { durationMin: 1.5 }],
    ['durationMin', { durationMin: '90' }],
    ['date', { date: '2027-02-29' }],
    ['updatedAt', { updatedAt: undefined }],
    ['notes', { notes: 'x'.repeat(20_001) }],
    ['rounds', { rounds: Array(101).fill({}) }],
    ['rounds.1.minutes', { rounds: [{}, { minutes: -1 }] }],
    ['techniqueIds', { techniqueIds: ids(101) }],
    ['ancestors', { ancestors: ids(SYNC_LIMITS.ancestors + 1) }],
  ])('a bad %s is refused at its field, and nothing is stored', async (field, fields) => {
    const { status, body } = await user.put(path, plainSession(fields));
    expect([status, body.code, Object.keys(body.fields)]).toEqual([400, 'invalid_input', [field]]);
    expect((await user.get(path)).status).toBe(404);
  });

  test('an id that is no UUID is refused, and its case is ignored', async () => {
    expect((await user.put('/sessions/17', plainSession())).status).toBe(400);
    const id = randomUUID();
    await user.put(`/sessions/${id.toUpperCase()}`, plainSession());
    expect((await user.get(`/sessions/${id}`)).status).toBe(200);
  });

  test('a session with every field at its limit is stored', async () => {
    const rounds = ids(100).map((id) => ({
      id,
      partnerName: '名'.repeat(100),
      subsFor: ids(100),
      subsAgainst: ids(100),
    }));
    const edit = sessionEdit({
      rounds,
      notes: '柔'.repeat(20_000),
      techniqueIds: ids(100),
      ancestors: ids(5_000),
    });
    expect((await put(edit)).current).toMatchObject(edit);
  });

  test('text stays text', async () => {
    const notes = `=1+1, "quoted"\n'); drop table records; -- \\u0000 \\ <b>🥋</b> \ud83e`;
    await put(plainSession({ notes: `${notes}\0` }));
    expect((await user.get(path)).body.current.notes).toBe(notes);
  });
});

test("nobody reads or writes another's session", async () => {
  const edit = sessionEdit({ notes: 'mine' });
  const saved = await put(edit);
  const other = await server.signUp();
  expect(await other.get(path)).toMatchObject({ status: 404, body: { code: 'not_found' } });
  for (const body of [
    edit,
    plainSession({ updatedAt: at('19:59') }),
    sessionEdit({ ancestors: [edit.editId] }),
  ]) {
    expect(await other.put(path, body)).toMatchObject({ status: 403, body: { code: 'not_allowed' } });
  }
  expect((await pullAll(other)).changes).toEqual([]);
  expect((await other.get('/me/stats')).body.sessionCount).toBe(0);
  expect((await user.get(path)).body).toEqual(saved);
});

test('of two accounts that claim one id at once, one gets it', async () => {
  const other = await server.signUp();
  const replies = await Promise.all([user, other].map((each) => each.put(path, sessionEdit())));
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 403]);
});
