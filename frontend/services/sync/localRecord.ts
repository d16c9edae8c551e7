import { adoptStamp, mergeEdit, viewHeads } from '@hub/domain/sync/merge';
import type { PushResult } from '@hub/domain/sync/protocol';
import type { Edit, Lineage } from '@hub/domain/sync/records';
import type { RecordType } from '@hub/domain/sync/vocabulary';

export interface RecordRef<Type extends RecordType = RecordType> {
  type: Type;
  id: string;
}

/** A record as this device holds it. */
export interface LocalRecord<Head extends Lineage = Lineage> extends RecordRef {
  heads: readonly Head[];
  /** The editIds of the heads that the server has not acknowledged. */
  unsent: readonly string[];
  /** The code with which the server refused an unsent head for good. */
  refusal?: string;
}

export type LocalRecordOf<Type extends RecordType> = LocalRecord<Edit<Type>>;
export type SyncState = 'local' | 'synced' | 'conflict' | 'refused';

export const blankRecord = ({ type, id }: RecordRef): LocalRecord => ({ type, id, heads: [], unsent: [] });

export function syncStateOf(record: LocalRecord): SyncState {
  if (record.refusal) return 'refused';
  if (viewHeads(record.heads).conflicts.length > 0) return 'conflict';
  return record.unsent.length > 0 ? 'local' : 'synced';
}

// Each step below gives back the same object when nothing changes, which spares a write.

function withHeads(record: LocalRecord, heads: readonly Lineage[], sent: readonly string[]): LocalRecord {
  const unsent = record.unsent.filter((id) => !sent.includes(id) && heads.some((head) => head.editId === id));
  if (heads === record.heads && unsent.length === record.unsent.length) return record;
  return { ...record, heads, unsent, refusal: unsent.length > 0 ? record.refusal : undefined };
}

export function withOwnEdit(record: LocalRecord, edit: Lineage): LocalRecord {
  const heads = mergeEdit(record.heads, edit);
  if (heads === record.heads) return record;
  return withHeads({ ...record, unsent: [...record.unsent, edit.editId], refusal: undefined }, heads, []);
}

export function withServerHeads(record: LocalRecord, serverHeads: readonly Lineage[]): LocalRecord {
  const heads = serverHeads.reduce((held, head) => adoptStamp(mergeEdit(held, head), head), record.heads);
  return withHeads(
    record,
    heads,
    serverHeads.map((head) => head.editId),
  );
}

export function withPushResult(record: LocalRecord, editId: string, result: PushResult): LocalRecord {
  if (!record.unsent.includes(editId)) return record;
  if ('error' in result) return { ...record, refusal: result.error.code };
  return withHeads(record, adoptStamp(record.heads, { editId, updatedAt: result.updatedAt }), [editId]);
}

export const withAllUnsent = (record: LocalRecord): LocalRecord => ({
  ...record,
  unsent: record.heads.map((head) => head.editId),
  refusal: undefined,
});
