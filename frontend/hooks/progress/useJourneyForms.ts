import type { Rank } from '@hub/domain/account/profile';
import { promotionContentSchema, trainingSettingsSchema } from '@hub/domain/progress/schemas';
import { parseTypedNumber } from '@hub/domain/shared/numbers';
import type { Promotion } from '@hub/domain/training/logbook';
import { goBack } from '@/utils/goBack';
import { useSchemaForm } from '../shared/useSchemaForm';
import { useToday } from '../shared/useToday';
import { changeTrainingSettings, useTrainingSettings } from '../training/useLog';
import { useSaveAndLeave } from './useRecordActions';

export function usePromotionForm(promotion: Promotion | undefined, rank: Rank) {
  const today = useToday();
  const { belt, stripes } = promotion ?? rank;
  return useSchemaForm({
    schema: promotionContentSchema.refine(({ date }) => date <= today, {
      path: ['date'],
      error: 'future_date',
    }),
    initial: { belt, stripes, date: promotion?.date ?? today },
    onSubmit: useSaveAndLeave('promotion', promotion?.id),
  });
}

export function usePriorHoursForm() {
  const { priorHours } = useTrainingSettings();
  return useSchemaForm({
    schema: trainingSettingsSchema.pick({ priorHours: true }),
    initial: { priorHours: priorHours > 0 ? String(priorHours) : '' },
    toInput: (values) => ({ priorHours: parseTypedNumber(values.priorHours) ?? 0 }),
    onSubmit: (change) => changeTrainingSettings(change).then(goBack),
  });
}
