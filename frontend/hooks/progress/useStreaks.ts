import { streakOf } from '@hub/domain/progress/streak';
import type { LogSummary } from '@hub/domain/progress/summary';
import { nextFreeRestDay, weeklyStreakOf, weekStrip } from '@hub/domain/progress/week';
import { toDayNumber } from '@hub/domain/shared/calendar';
import { useMemo } from 'react';
import { useCalendar } from './useCalendar';

export function useStreaks(summary: LogSummary) {
  const calendar = useCalendar();
  return useMemo(() => {
    const { weekStart, weeklyTarget } = calendar;
    const today = toDayNumber(calendar.today);
    const streak = streakOf(summary, today);
    return {
      today,
      streak,
      days: weekStrip(summary, streak, today, weekStart),
      freeRest: nextFreeRestDay(summary, streak, today),
      weekly: weeklyStreakOf(summary, today, weekStart, weeklyTarget),
      weeklyTarget,
    };
  }, [summary, calendar]);
}
