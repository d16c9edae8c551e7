import { techniquesNamedIn } from '@hub/domain/training/techniquesNamed';
import type { ImportPlan } from '@hub/domain/transfer/planImport';
import { planUndo, type ImportReceipt } from '@hub/domain/transfer/undoImport';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLogStore } from '@/store/log';
import { saveRecords, type RecordSave } from '@/store/logActions';
import { showToast } from '@/store/toast';
import { newId } from '@/utils/newId';
import { useAction } from '../shared/useAction';
import { setDeviceState, useDeviceState } from '../shared/useDeviceState';

const RECEIPT = 'import-receipt';

/** The server may still name a technique that an undo on this device has just deleted. */
function techniquesToRevive({ fresh }: ImportPlan): RecordSave[] {
  const records = useLogStore.getState().records.technique;
  return [...new Set(fresh.flatMap(({ session }) => techniquesNamedIn(session)))].flatMap((id) => {
    const content = records.get(id)?.heads[0];
    return content?.deleted ? [{ type: 'technique' as const, id, content }] : [];
  });
}

/** Saving an import and undoing the last one. `progress` runs from 0 to 1 meanwhile. */
export function useImportActions(onSaved: () => void) {
  const { t } = useTranslation();
  const receipt = useDeviceState<ImportReceipt>(RECEIPT);
  const [share, setShare] = useState(0);

  function write(saves: RecordSave[]) {
    setShare(0);
    return saveRecords(saves, (done) => setShare(done / saves.length));
  }

  const save = useAction(async ({ fileName, plan }: { fileName: string; plan: ImportPlan }) => {
    const techniques = plan.techniques.map(({ id, exportedId: _exportedId, ...content }): RecordSave => ({
      type: 'technique',
      id,
      content,
    }));
    const sessions = plan.fresh.map(({ session }): RecordSave => ({
      type: 'session',
      id: newId(),
      content: session,
      createdAt: session.createdAt,
    }));
    // The receipt goes first, so that an import cut short can be undone too.
    await setDeviceState(RECEIPT, {
      fileName,
      sessionIds: sessions.map(({ id }) => id),
      techniqueIds: techniques.map(({ id }) => id),
    } satisfies ImportReceipt);
    await write([...techniques, ...techniquesToRevive(plan), ...sessions]);
    onSaved();
  });

  const undo = useAction(async (undone: ImportReceipt) => {
    const { sessions, techniques, spared } = planUndo(undone, useLogStore.getState().current);
    await write([
      ...sessions.map((content): RecordSave => ({ type: 'session', id: content.id, content, deleted: true })),
      ...techniques.map((content): RecordSave => ({
        type: 'technique',
        id: content.id,
        content,
        deleted: true,
      })),
    ]);
    await setDeviceState(RECEIPT, undefined);
    showToast({
      message: t('transfer.undo.removed', { count: sessions.length }),
      details: spared > 0 ? [t('transfer.undo.spared', { count: spared })] : undefined,
    });
  });

  return { receipt, save: save.run, undo: undo.run, progress: save.busy || undo.busy ? share : null };
}
