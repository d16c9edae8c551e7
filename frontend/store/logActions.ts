import { contentOf, currentHeads, lineageAfter } from '@hub/domain/sync/merge';
import type { Content, Edit, Lineage } from '@hub/domain/sync/records';
import type { WritableType } from '@hub/domain/sync/vocabulary';
import { askToKeepStorage } from '@/services/platform/keepStorage';
import { withOwnEdit, type LocalRecordOf } from '@/services/sync/localRecord';
import { inBatches } from '@/utils/inBatches';
import { newId } from '@/utils/newId';
import { useLogStore } from './log';
import { requestSync } from './sync';
import { currentWorkspace } from './workspace';

export interface RecordSave<Type extends WritableType = WritableType> {
  type: Type;
  id: string;
  /** Already checked against the type's schema. */
  content: Content<Type>;
  deleted?: boolean;
  /** The heads that a form opened. By default the edit replaces the current copy. */
  parents?: readonly Lineage[];
  /** For a record that existed before it came here, as in an import. */
  createdAt?: string;
}

const SAVES_PER_WRITE = 250;

function headsOf<Type extends WritableType>(type: Type, id: string): readonly Edit<Type>[] {
  const records: ReadonlyMap<string, LocalRecordOf<Type>> = useLogStore.getState().records[type];
  return records.get(id)?.heads ?? [];
}

/** What a form must remember when it opens, so that a pull meanwhile becomes a conflict and is not overwritten. */
export const headsToEdit = (type: WritableType, id: string): Lineage[] =>
  currentHeads<Lineage>(headsOf(type, id)).map(({ createdAt, updatedAt, deleted, editId, ancestors }) => ({
    createdAt,
    updatedAt,
    deleted,
    editId,
    ancestors,
  }));

function editFor({ type, id, content, deleted, parents, createdAt }: RecordSave): Lineage {
  const lineage = lineageAfter(parents ?? headsToEdit(type, id), newId(), Date.now(), deleted);
  return { ...contentOf({ ...content, ...lineage }), ...lineage, createdAt: createdAt ?? lineage.createdAt };
}

/** Resolves with each save's editId once all are on this device's disk. Never waits for the network. */
export async function saveRecords(
  saves: readonly RecordSave[],
  onProgress?: (done: number) => void,
): Promise<string[]> {
  const { replica } = currentWorkspace();
  const edits = saves.map((save) => ({ type: save.type, id: save.id, edit: editFor(save) }));
  let done = 0;
  try {
    for (const batch of inBatches(edits, SAVES_PER_WRITE)) {
      await replica.change(
        batch.map(({ type, id, edit }) => ({ type, id, apply: (record) => withOwnEdit(record, edit) })),
      );
      done += batch.length;
      onProgress?.(done);
    }
  } finally {
    requestSync();
  }
  askToKeepStorage();
  return edits.map(({ edit }) => edit.editId);
}

export async function saveRecord<Type extends WritableType>(save: RecordSave<Type>): Promise<void> {
  await saveRecords([save]);
}

/** Resolves with a function that brings the record back whole. `parents` are as in a save. */
export async function deleteRecord<Type extends WritableType>(
  type: Type,
  id: string,
  parents?: readonly Lineage[],
): Promise<() => Promise<void>> {
  const [content] = headsOf(type, id);
  if (!content) throw new Error(`No ${type} ${id} on this device`);
  const [editId] = await saveRecords([{ type, id, content, deleted: true, parents }]);
  // The undo replaces this delete alone, and not an edit that arrives in between.
  const deletion = headsOf(type, id).filter((head) => head.editId === editId);
  return () => saveRecord({ type, id, content, parents: deletion });
}
