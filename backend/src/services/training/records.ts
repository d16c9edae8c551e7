import { randomUUID } from 'node:crypto';
import { clampStamp, lineageAfter, mergeEdit } from '@hub/domain/sync/merge';
import type { Content } from '@hub/domain/sync/records';
import { SYNC_LIMITS, type READ_ONLY_TYPES } from '@hub/domain/sync/vocabulary';
import type { Context } from '../../context';
import { ApiError, notAllowed } from '../../errors';
import {
  findRecords,
  keyOf,
  storeRecords,
  type Head,
  type RecordKey,
  type RecordState,
} from '../../repositories/records';

type Store = Pick<Context, 'db' | 'clock'>;
type ReadOnlyType = (typeof READ_ONLY_TYPES)[number];

export interface Write extends RecordKey {
  /** Makes the edit from the record's heads. It runs again if another writer comes between. */
  edit(heads: readonly Head[]): Head;
  /** The record is probably new, so it is worth trying to store it without reading first. */
  looksNew: boolean;
}

/** The record's heads after the edit and the stamp that the edit has here, or why it was refused. */
export type Outcome = { heads: readonly Head[]; updatedAt: string } | ApiError;

function applyWrite(record: RecordState, write: Write, userId: string, now: number): Outcome {
  if (record.userId !== userId) return notAllowed();
  const submitted = write.edit(record.heads);
  const edit = { ...submitted, updatedAt: clampStamp(submitted.updatedAt, now) };
  const heads = mergeEdit(record.heads, edit);
  // Refusing leaves the edit with its device, where dropping a head would lose one unseen.
  if (heads.length > SYNC_LIMITS.headsPerRecord) {
    return new ApiError(409, 'too_many_conflicts', 'Resolve the conflicting copies of this record first.');
  }
  return { heads, updatedAt: (heads.find((head) => head.editId === edit.editId) ?? edit).updatedAt };
}

/** One round of read, merge and store. Gives the outcomes of the writes that no other writer got ahead of. */
async function tryWrites({ db, clock }: Store, userId: string, writes: readonly Write[], assumeNew: boolean) {
  const found = assumeNew ? [] : await findRecords(db, userId, writes);
  const known = new Map(found.map((record) => [keyOf(record), record]));
  const changed = new Map<string, RecordState>();
  const outcomes = writes.map((write) => {
    const { type, id } = write;
    const key = keyOf(write);
    const record = changed.get(key) ?? known.get(key) ?? { type, id, userId, revision: 0, heads: [] };
    const outcome = applyWrite(record, write, userId, clock.now());
    if ('heads' in outcome && outcome.heads !== record.heads)
      changed.set(key, { ...record, heads: outcome.heads });
    return [write, outcome] as const;
  });
  const stored = await storeRecords(db, userId, [...changed.values()]);
  return outcomes.filter(([write]) => stored.has(keyOf(write)) || !changed.has(keyOf(write)));
}

/**
 * The one way into the records table. It needs no transaction of its own: a record that changed
 * between the read and the store is merged again, and each such round means another writer finished.
 */
export async function writeRecords(store: Store, userId: string, writes: readonly Write[]) {
  const outcomes = new Map<Write, Outcome>();
  let pending = writes;
  let assumeNew = writes.every((write) => write.looksNew);
  while (pending.length > 0) {
    for (const [write, outcome] of await tryWrites(store, userId, pending, assumeNew))
      outcomes.set(write, outcome);
    pending = pending.filter((write) => !outcomes.has(write));
    assumeNew = false;
  }
  return (write: Write): Outcome => {
    const outcome = outcomes.get(write);
    if (!outcome) throw new Error('That write was not in the batch');
    return outcome;
  };
}

/** Writes one record, and throws if it is refused. */
export async function writeRecord(store: Store, userId: string, write: Write): Promise<readonly Head[]> {
  const outcome = (await writeRecords(store, userId, [write]))(write);
  if (outcome instanceof ApiError) throw outcome;
  return outcome.heads;
}

/**
 * Creates, replaces or deletes a record that devices only pull, such as a check-in.
 * Pass `{ db: transaction, clock }` to make it part of a larger change.
 */
export async function writeServerRecord<Type extends ReadOnlyType>(
  store: Store,
  userId: string,
  record: { type: Type; id: string; content: Content<Type>; deleted?: boolean },
): Promise<void> {
  const { type, id, content, deleted } = record;
  const edit = (heads: readonly Head[]) => ({
    ...content,
    ...lineageAfter(heads, randomUUID(), store.clock.now(), deleted),
  });
  await writeRecord(store, userId, { type, id, edit, looksNew: !deleted });
}
