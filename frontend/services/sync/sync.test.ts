import { randomUUID } from 'node:crypto';
import { currentHeads, lineageAfter } from '@hub/domain/sync/merge';
import { sessionContentSchema } from '@hub/domain/training/session';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { ApiError } from '@/utils/ApiError';
import { records, syncCounters } from '../../../backend/src/db/tables/training';
import { startNewEpoch } from '../../../backend/src/services/system';
import { startTestServer, type TestServer, type TestUser } from '../../../backend/test/server';
import { syncServerOn } from '../api/sync';
import { openDeviceStorage } from '../storage/deviceStorage';
import { syncStateOf, withOwnEdit } from './localRecord';
import { Replica } from './Replica';
import { syncOnce } from './syncOnce';

vi.mock('@react-native-async-storage/async-storage', () => {
  const disk = new Map<string, string>();
  return {
    default: {
      getAllKeys: async () => [...disk.keys()],
      multiGet: async (keys: string[]) => keys.map((key) => [key, disk.get(key) ?? null]),
      multiSet: async (entries: [string, string][]) => entries.forEach(([key, text]) => disk.set(key, text)),
    },
  };
});

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const YEAR_MS = 365 * 86_400_000;

function createDevice(user: TestUser, sentPushes: (() => unknown)[] = []) {
  const owner = randomUUID();
  const device = {
    replica: new Replica(openDeviceStorage(owner)),
    async restart() {
      device.replica = new Replica(openDeviceStorage(owner));
      await device.replica.load();
    },
    async edit(id: string, { clockOff = 0, deleted = false, durationMin = 60 } = {}) {
      const heads = device.replica.records.find((record) => record.id === id)?.heads ?? [];
      const content = sessionContentSchema.parse({
        date: '2027-01-06',
        durationMin: 60,
        notes: randomUUID(),
      });
      const edit = {
        ...content,
        durationMin,
        ...lineageAfter(currentHeads(heads), randomUUID(), server.clock.now() + clockOff, deleted),
      };
      await device.replica.change([{ type: 'session', id, apply: (record) => withOwnEdit(record, edit) }]);
      return edit.editId;
    },
    /** The reply to request number `lostReply` never arrives; `meanwhile` runs during the first request. */
    async sync(lostReply = -1, meanwhile?: () => Promise<unknown>) {
      let sent = 0;
      const api: any = async ({ method = 'GET', url, params, data }: any) => {
        const path = params?.cursor ? `${url}?cursor=${params.cursor}` : url;
        const send = () => (user as any)[method.toLowerCase()](path, data);
        if (data) sentPushes.push(send);
        const { status, body } = await send();
        if (sent === 0) await meanwhile?.();
        if (sent++ === lostReply) throw new ApiError(null, { code: 'unreachable', message: '' });
        if (status !== 200) throw new ApiError(status, body);
        return body;
      };
      await syncOnce(device.replica, syncServerOn(api)).catch((error) => {
        if (error.code !== 'unreachable') throw error;
      });
    },
  };
  return device;
}

/** Copies the athlete's rows, and gives a function that puts the server back to them. */
async function backUp(userId: string) {
  const { db } = server;
  const rows = await db.select().from(records).where(eq(records.userId, userId));
  return async () => {
    await db.delete(records).where(eq(records.userId, userId));
    if (rows.length > 0) await db.insert(records).values(rows);
    await db
      .update(syncCounters)
      .set({ seq: Math.max(0, ...rows.map(({ seq }) => seq)) })
      .where(eq(syncCounters.userId, userId));
    await startNewEpoch(db);
  };
}

const steps = fc.array(
  fc.record({
    kind: fc.constantFrom(
      'edit',
      'edit',
      'edit',
      'delete',
      'sync',
      'sync',
      'editDuringSync',
      'lateRetry',
      'restart',
      'backUp',
      'restore',
    ),
    device: fc.nat(2),
    record: fc.nat(1),
    clockOff: fc.constantFrom(0, 0, 5_000, -3 * YEAR_MS, 3 * YEAR_MS),
    lostReply: fc.integer({ min: -1, max: 2 }),
    pick: fc.nat(),
  }),
  { minLength: 15, maxLength: 40 },
);

async function play(plan: any[], deviceCount: number) {
  const user = await server.signUp();
  const sentPushes: (() => unknown)[] = [];
  const devices = Array.from({ length: deviceCount }, () => createDevice(user, sentPushes));
  const ids = [randomUUID(), randomUUID()];
  const editIds: string[] = [];
  const statesSeen = new Set<string>();
  let restore = await backUp(user.userId);

  for (const { kind, clockOff, lostReply, pick, ...step } of plan) {
    const device = devices[step.device % deviceCount];
    const edit = async () =>
      editIds.push(await device.edit(ids[step.record], { clockOff, deleted: kind === 'delete' }));
    if (kind === 'edit' || kind === 'delete') await edit();
    if (kind === 'sync') await device.sync(lostReply);
    if (kind === 'editDuringSync') await device.sync(lostReply, edit);
    if (kind === 'lateRetry') await sentPushes[pick % sentPushes.length]?.();
    if (kind === 'restart') await device.restart();
    if (kind === 'backUp') restore = await backUp(user.userId);
    if (kind === 'restore') await restore();
    device.replica.records.forEach((record) => statesSeen.add(syncStateOf(record)));
  }
  for (const device of [...devices, ...devices]) await device.sync();

  const headsById = (held: any[]) => Object.fromEntries(held.map(({ id, heads }) => [id, heads]));
  const onServer = headsById((await user.get('/sync')).body.changes);
  for (const { replica } of devices) {
    expect(headsById(replica.records)).toEqual(onServer);
    expect(replica.records.flatMap(({ unsent }) => unsent)).toEqual([]);
    replica.records.forEach((record) => statesSeen.add(syncStateOf(record)));
  }
  const accountedFor = Object.values<any>(onServer)
    .flat()
    .flatMap((head) => [head.editId, ...head.ancestors]);
  expect(new Set(accountedFor)).toEqual(new Set(editIds));
  return statesSeen;
}

test('three devices converge, and every edit is kept or was knowingly replaced', async () => {
  let conflicts = 0;
  const property = fc.asyncProperty(steps, async (plan) => {
    if ((await play(plan, 3)).has('conflict')) conflicts += 1;
  });
  await fc.assert(property, { seed: 2027, numRuns: 30 });
  expect(conflicts).toBeGreaterThan(10);
});

test('a lone device never sees a conflict', async () => {
  const property = fc.asyncProperty(steps, async (plan) => {
    expect(await play(plan, 1)).not.toContain('conflict');
  });
  await fc.assert(property, { seed: 106, numRuns: 20 });
});

test('a refused record is marked, and holds up no other', async () => {
  const device = createDevice(await server.signUp());
  await device.edit(randomUUID(), { durationMin: 900 });
  await device.edit(randomUUID());
  await device.sync();
  expect(device.replica.records.map(syncStateOf)).toEqual(['refused', 'synced']);
});
