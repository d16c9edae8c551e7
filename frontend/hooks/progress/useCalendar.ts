import type { Calendar } from '@hub/domain/progress/badges';
import { useMemo } from 'react';
import { useToday } from '../shared/useToday';
import { useTrainingSettings, useWeekStart } from '../training/useLog';

/** All that a figure depends on beside the records. */
export function useCalendar(): Calendar {
  const today = useToday();
  const weekStart = useWeekStart();
  const { weeklyTarget } = useTrainingSettings();
  return useMemo(() => ({ today, weekStart, weeklyTarget }), [today, weekStart, weeklyTarget]);
}
