import { checkDraft } from '@hub/domain/training/checkDraft';
import type { Draft } from '@hub/domain/training/draft';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dropDraft } from '@/store/drafts';
import { saveRecord } from '@/store/logActions';
import { showToast } from '@/store/toast';
import { goBack } from '@/utils/goBack';
import { useAnnounceEarnings } from '../progress/useAnnounceEarnings';
import { fieldErrorText } from '../shared/failures';
import { useAction } from '../shared/useAction';
import { useToday } from '../shared/useToday';
import { useDeleteSession } from './useDeleteSession';
import { useRecord } from './useLog';

/** Errors show from the first try to save, and each goes as soon as it is mended. */
export function useSaveDraft({ id, parents, fields }: Draft, isChanged: boolean) {
  const { t } = useTranslation();
  const announceEarnings = useAnnounceEarnings();
  const today = useToday();
  const savedDate = useRecord('session', id)?.heads[0]?.date ?? today;
  const latestDate = savedDate > today ? savedDate : today;
  const [hasTried, setTried] = useState(false);
  const errors = hasTried ? checkDraft(fields, latestDate).errors : {};
  const isNew = parents.length === 0;

  const save = useAction(async () => {
    const { content } = checkDraft(fields, latestDate);
    if (!content) return setTried(true);
    if (isNew || isChanged) {
      await saveRecord({ type: 'session', id, content, parents });
      if (isNew) announceEarnings(id);
      else showToast({ message: t('training.saved') });
    }
    if (isNew) router.dismissTo('/');
    else goBack();
    await dropDraft(id);
  });

  const deleteSession = useDeleteSession();
  const remove = useAction(async () => {
    if (await deleteSession(id, parents)) router.dismissTo('/');
  });

  /** The error of a field such as `notes`, or the first one inside it, as in `rounds.2`. */
  function errorAt(path: string): string | undefined {
    const [, error] =
      Object.entries(errors).find(([key]) => key === path || key.startsWith(`${path}.`)) ?? [];
    return error && fieldErrorText(error);
  }

  return { save, remove, isNew, latestDate, errorAt, hasErrors: Object.keys(errors).length > 0 };
}
