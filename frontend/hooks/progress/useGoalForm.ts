import { goalContentSchema } from '@hub/domain/progress/schemas';
import { addDays } from '@hub/domain/shared/calendar';
import { parseTypedNumber } from '@hub/domain/shared/numbers';
import type { Goal } from '@hub/domain/training/logbook';
import { useSchemaForm } from '../shared/useSchemaForm';
import { useToday } from '../shared/useToday';
import { useSaveAndLeave } from './useRecordActions';

const USUAL_DAYS = 30;

export function useGoalForm(goal: Goal | undefined) {
  const today = useToday();
  return useSchemaForm({
    schema: goalContentSchema,
    initial: {
      metric: goal?.metric ?? 'hours',
      target: String(goal?.target ?? ''),
      techniqueId: goal?.techniqueId ?? null,
      startDate: goal?.startDate ?? today,
      deadline: goal?.deadline ?? addDays(today, USUAL_DAYS - 1),
    },
    toInput: (values) => ({
      ...values,
      target: parseTypedNumber(values.target),
      techniqueId: values.metric === 'technique_mastery' ? values.techniqueId : null,
    }),
    onSubmit: useSaveAndLeave('goal', goal?.id),
  });
}
