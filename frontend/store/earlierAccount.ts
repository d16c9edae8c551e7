import { isWritable } from '@hub/domain/sync/vocabulary';
import { openDeviceStorage } from '@/services/storage/deviceStorage';
import { decodeStored, encodeStored } from '@/services/storage/format';
import type { DeviceStorage } from '@/services/storage/types';
import { withOwnEdit } from '@/services/sync/localRecord';
import { Replica } from '@/services/sync/Replica';
import { inBatches } from '@/utils/inBatches';
import { adoptDeviceState } from './deviceState';
import { requestSync } from './sync';
import { currentWorkspace } from './workspace';

// A server restored from an old backup may lack an account. Its owner registers again and gets a
// new id, while this device still holds their log under the old one.

const RECORDS_PER_WRITE = 250;

async function using<Result>(
  owner: string,
  task: (storage: DeviceStorage) => Promise<Result>,
): Promise<Result> {
  const storage = openDeviceStorage(owner);
  try {
    return await task(storage);
  } finally {
    storage.close();
  }
}

const changeKnownIds = (email: string, change: (userIds: string[]) => string[]) =>
  using('accounts', (storage) =>
    storage.update([email], ([text]) => [[email, encodeStored(change(decodeStored<string[]>(text) ?? []))]]),
  );

export const noteAccount = (email: string, userId: string): Promise<void> =>
  changeKnownIds(email, (userIds) => [...new Set([...userIds, userId])]);

const recordsOf = (userId: string) =>
  using(userId, async (storage) => {
    const replica = new Replica(storage);
    await replica.load();
    return replica.records.filter((record) => isWritable(record.type));
  });

export interface EarlierLog {
  userId: string;
  sessionCount: number;
}

export async function findEarlierLog(email: string, ownId: string): Promise<EarlierLog | null> {
  const [text] = await using('accounts', (storage) => storage.read([email]));
  for (const userId of (decodeStored<string[]>(text) ?? []).filter((id) => id !== ownId)) {
    const records = await recordsOf(userId);
    const sessionCount = records.filter(({ type, heads }) => type === 'session' && !heads[0]?.deleted).length;
    if (records.length > 0) return { userId, sessionCount };
  }
  return null;
}

export async function discardEarlierLog(email: string, userId: string): Promise<void> {
  await changeKnownIds(email, (userIds) => userIds.filter((id) => id !== userId));
  await using(userId, (storage) => storage.erase());
}

export async function bringEarlierLog(email: string, userId: string): Promise<void> {
  const { replica } = currentWorkspace();
  for (const batch of inBatches(await recordsOf(userId), RECORDS_PER_WRITE)) {
    await replica.change(
      batch.map(({ type, id, heads }) => ({
        type,
        id,
        apply: (record) => heads.reduce((held, head) => withOwnEdit(held, head), record),
      })),
    );
  }
  await using(userId, adoptDeviceState);
  requestSync();
  await discardEarlierLog(email, userId);
}
