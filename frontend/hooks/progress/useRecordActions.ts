import type { Content } from '@hub/domain/sync/records';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/utils/goBack';
import { newId } from '@/utils/newId';
import { useAction } from '../shared/useAction';
import { showToast } from '../shared/useToast';
import { deleteRecord, headsToEdit, saveRecord, useCurrent } from '../training/useLog';

type FormRecord = 'goal' | 'promotion';

/** Saves over the record `id`, or as a new one. A retry after a failure keeps the same id. */
export function useSaveAndLeave<Type extends FormRecord>(type: Type, id: string | undefined) {
  const [opened] = useState(() => ({ id: id ?? newId(), parents: id ? headsToEdit(type, id) : undefined }));
  return async (content: Content<Type>) => {
    await saveRecord({ type, content, ...opened });
    goBack();
  };
}

/** Deletes with an undo. The form that it gives back does not ask about unsaved changes on the way out. */
export function useDeleteAndLeave<Form extends { isSubmitted(): boolean }>(
  type: FormRecord,
  message: string,
  form: Form,
) {
  const { t } = useTranslation();
  const isDeleted = useRef(false);
  const { run } = useAction(async (id: string) => {
    const undo = await deleteRecord(type, id);
    isDeleted.current = true;
    goBack();
    showToast({ message, action: { label: t('common.undo'), run: undo } });
  });
  return { run, form: { ...form, isSubmitted: () => isDeleted.current || form.isSubmitted() } };
}

/** The record that the route's `id` names, as it was when the form opened. */
export function useOpenedRecord<Type extends FormRecord>(type: Type) {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const records = useCurrent(type);
  const [record] = useState(() => records.find((candidate) => candidate.id === id));
  return { record, isMissing: id !== undefined && !record };
}
