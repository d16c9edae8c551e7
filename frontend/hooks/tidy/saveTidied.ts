import { i18n } from '@/services/i18n';
import { headsToEdit, saveRecords, type RecordSave } from '@/store/logActions';
import { showToast } from '@/store/toast';

/** A record as it will be, and as it was. */
export type Tidied = RecordSave & { before: RecordSave['content'] };

export function tidied<Item extends RecordSave['content'] & { id: string }>(
  type: RecordSave['type'],
  changed: readonly Item[],
  originals: readonly Item[],
): Tidied[] {
  const byId = new Map(originals.map((item) => [item.id, item]));
  return changed.map((content) => ({
    type,
    id: content.id,
    content,
    before: byId.get(content.id) ?? content,
  }));
}

/** Saves the changes in order and offers an undo, which spares any record that has been edited since. */
export async function saveTidied(changes: readonly Tidied[], message: string): Promise<void> {
  const editIds = await saveRecords(changes);
  async function undo() {
    const untouched = changes.filter(
      ({ type, id }, index) => headsToEdit(type, id)[0]?.editId === editIds[index],
    );
    await saveRecords(untouched.reverse().map(({ type, id, before }) => ({ type, id, content: before })));
  }
  showToast({ message, action: { label: i18n.t('common.undo'), run: undo } });
}
