import type { Lineage } from '@hub/domain/sync/records';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { dropDraft } from '@/store/drafts';
import { showFailure } from '../shared/failures';
import { showToast } from '../shared/useToast';
import { deleteRecord } from './useLog';

/** Deletes a session and offers to undo it. Resolves with whether it did. Stable, so that rows stay memoised. */
export function useDeleteSession() {
  const { t } = useTranslation();
  const running = useRef(false);
  return useCallback(
    async (id: string, parents?: readonly Lineage[]): Promise<boolean> => {
      if (running.current) return false;
      running.current = true;
      try {
        const undo = await deleteRecord('session', id, parents);
        showToast({ message: t('training.deleted'), action: { label: t('common.undo'), run: undo } });
        await dropDraft(id);
        return true;
      } catch (failure) {
        showFailure(failure);
        return false;
      } finally {
        running.current = false;
      }
    },
    [t],
  );
}
