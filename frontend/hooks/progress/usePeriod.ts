import { periodFigures, type PeriodChoice } from '@hub/domain/progress/periods';
import type { LogSummary } from '@hub/domain/progress/summary';
import { toDayNumber, toPlainDate } from '@hub/domain/shared/calendar';
import { useMemo, useState } from 'react';
import { useCalendar } from './useCalendar';
import { useShowsSubs } from './useShowsSubs';

/** The range, period and discipline in view, with their figures. */
export function usePeriod(summary: LogSummary) {
  const { today, weekStart } = useCalendar();
  const [chosen, setChosen] = useState<PeriodChoice>({ range: 'week', stepsBack: 0, discipline: null });
  const { range, stepsBack } = chosen;
  // Deleting a discipline's last session takes its chip away, and must not leave its filter behind.
  const canFilter = summary.disciplines.length > 1;
  const discipline = summary.disciplines.find((name) => canFilter && name === chosen.discipline) ?? null;
  const period = useMemo(
    () => periodFigures(summary, { range, stepsBack, discipline }, toDayNumber(today), weekStart),
    [summary, range, stepsBack, discipline, today, weekStart],
  );
  return {
    ...period,
    range,
    stepsBack,
    discipline,
    canFilter,
    /** Charts end here, so they follow a step back and stand still when only the range changes. */
    lastDate: stepsBack === 0 ? today : toPlainDate(period.span.to),
    showsSubs: useShowsSubs(discipline ? [discipline] : summary.disciplines),
    choose: (change: Partial<PeriodChoice>) => setChosen((before) => ({ ...before, ...change })),
  };
}

export type Period = ReturnType<typeof usePeriod>;
