import type { PullReply, PushedEdit, PushResult } from '@hub/domain/sync/protocol';
import { isWritable, SYNC_LIMITS, WRITABLE_TYPES } from '@hub/domain/sync/vocabulary';
import { inBatches } from '@/utils/inBatches';
import { withAllUnsent, withPushResult, withServerHeads, type LocalRecord } from './localRecord';
import type { Replica } from './Replica';

export interface SyncServer {
  pull(cursor: string | undefined): Promise<PullReply>;
  push(edits: PushedEdit[]): Promise<PushResult[]>;
}

/** A pull does not know its total ahead. */
export type SyncProgress =
  { direction: 'up'; done: number; total: number } | { direction: 'down'; done: number };
type OnProgress = (progress: SyncProgress) => void;

// A character takes at most three bytes, so this stays far inside the server's limit.
const CHARACTERS_PER_PUSH = SYNC_LIMITS.bytesPerPush / 8;

function unsentEdits(records: readonly LocalRecord[]): PushedEdit[] {
  const waiting = records.filter((record) => record.unsent.length > 0 && !record.refusal);
  return WRITABLE_TYPES.flatMap((type) =>
    waiting
      .filter((record) => record.type === type)
      .flatMap(({ id, heads, unsent }) =>
        heads.filter((head) => unsent.includes(head.editId)).map((edit) => ({ type, id, edit })),
      ),
  );
}

function* pushBatches(edits: readonly PushedEdit[]): Generator<PushedEdit[]> {
  let batch: PushedEdit[] = [];
  let characters = 0;
  for (const edit of edits) {
    batch.push(edit);
    characters += JSON.stringify(edit).length;
    if (batch.length === SYNC_LIMITS.editsPerPush || characters >= CHARACTERS_PER_PUSH) {
      yield batch;
      [batch, characters] = [[], 0];
    }
  }
  if (batch.length > 0) yield batch;
}

async function push(replica: Replica, server: SyncServer, onProgress: OnProgress): Promise<void> {
  const edits = unsentEdits(replica.records);
  let done = 0;
  for (const batch of pushBatches(edits)) {
    const results = await server.push(batch);
    await replica.change(
      batch.map(({ type, id, edit }, index) => {
        const result = results[index];
        if (!result) throw new Error('The server did not answer every edit');
        return { type, id, apply: (record) => withPushResult(record, String(edit.editId), result) };
      }),
    );
    done += batch.length;
    if (done < edits.length) onProgress({ direction: 'up', done, total: edits.length });
  }
}

/** A restored server may lack anything, even what it once acknowledged. */
async function resendEverything(replica: Replica): Promise<void> {
  const writable = replica.records.filter((record) => isWritable(record.type));
  for (const batch of inBatches(writable, SYNC_LIMITS.editsPerPush)) {
    await replica.change(batch.map(({ type, id }) => ({ type, id, apply: withAllUnsent })));
  }
}

async function pull(replica: Replica, server: SyncServer, onProgress: OnProgress): Promise<void> {
  let position = await replica.readPosition();
  let done = 0;
  for (;;) {
    const { epoch, changes, cursor, hasMore } = await server.pull(position?.cursor);
    if (position && position.epoch !== epoch) await resendEverything(replica);
    // The page goes before its cursor: a crash between the two repeats a page and skips none.
    if (changes.length > 0) {
      await replica.change(
        changes.map(({ type, id, heads }) => ({
          type,
          id,
          apply: (record) => withServerHeads(record, heads),
        })),
      );
    }
    const complete = position?.complete === true || !hasMore;
    if (cursor !== position?.cursor || complete !== position.complete) {
      position = { epoch, cursor, complete };
      await replica.storePosition(position);
    }
    if (!hasMore) return;
    done += changes.length;
    onProgress({ direction: 'down', done });
  }
}

/** Brings the device and the server level. Rejects when the server cannot be reached, losing nothing. */
export async function syncOnce(
  replica: Replica,
  server: SyncServer,
  onProgress: OnProgress = () => undefined,
): Promise<void> {
  await replica.load();
  // The epoch is learnt before the first push, or a restore just after it would go unnoticed.
  if (!(await replica.readPosition())) {
    await pull(replica, server, onProgress);
    if (unsentEdits(replica.records).length === 0) return;
  }
  do {
    await push(replica, server, onProgress);
    await pull(replica, server, onProgress);
  } while (unsentEdits(replica.records).length > 0);
}
