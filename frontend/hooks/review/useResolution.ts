import { viewHeads } from '@hub/domain/sync/merge';
import type { Edit } from '@hub/domain/sync/records';
import type { WritableType } from '@hub/domain/sync/vocabulary';
import { useTranslation } from 'react-i18next';
import type { LocalRecord } from '@/services/sync/localRecord';
import { newId } from '@/utils/newId';
import { useAction } from '../shared/useAction';
import { showToast } from '../shared/useToast';
import { headsToEdit, saveRecords, type RecordSave } from '../training/useLog';

export type Copy = Edit<WritableType>;
export type WritableRecord = LocalRecord<Copy> & { type: WritableType };

/** A, B, C…; past Z, the copy's number. */
export const copyName = (index: number): string => 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'[index] ?? String(index + 1);

/** The copies of a record, the one in use first, and the ways to settle between them. */
export function useResolution({ type, id, heads }: WritableRecord) {
  const { t } = useTranslation();
  const { current, conflicts } = viewHeads(heads);
  const copies = [current, ...conflicts];
  // The parents are the heads on screen, so a copy that arrives meanwhile stays up for review.
  const saveOf = (copy: Copy): RecordSave => ({
    type,
    id,
    content: copy,
    deleted: copy.deleted,
    parents: heads,
  });

  async function keepOne(copy: Copy) {
    await saveRecords([saveOf(copy)]);
    const parents = headsToEdit(type, id);
    // Edits with the same parents are a conflict again.
    const reopen = async () =>
      void (await saveRecords(copies.map((each) => ({ ...saveOf(each), parents })).reverse()));
    showToast({
      message: copy.deleted
        ? t('review.keptDeleted')
        : t('review.kept', { name: copyName(copies.indexOf(copy)) }),
      action: { label: t('common.undo'), run: reopen },
    });
  }

  async function keepAll() {
    const others = conflicts.map((copy) => ({
      ...saveOf(copy),
      id: newId(),
      parents: [],
      createdAt: copy.createdAt,
    }));
    await saveRecords([saveOf(current), ...others]);
    showToast({ message: t('review.keptAll') });
  }

  const { run: keep, busy } = useAction((choice: Copy | 'all') =>
    choice === 'all' ? keepAll() : keepOne(choice),
  );
  return { copies, keep, busy, canKeepAll: type !== 'settings' && copies.every((copy) => !copy.deleted) };
}
