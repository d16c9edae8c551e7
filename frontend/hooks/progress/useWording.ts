import type { Badge } from '@hub/domain/progress/badges';
import type { GoalTerms } from '@hub/domain/progress/goals';
import type { PlainDate } from '@hub/domain/shared/calendar';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../shared/useFormat';
import { useToday } from '../shared/useToday';

/** Phrases that several parts of the dashboard share. */
export function useWording() {
  const { t } = useTranslation();
  const format = useFormat();
  const thisYear = useToday().slice(0, 4);
  return useMemo(() => {
    /** With its year only when that is not this one. */
    const date = (value: PlainDate) => format.date(value, value.startsWith(thisYear) ? 'short' : 'medium');
    return {
      date,
      span: (from: PlainDate, to: PlainDate) =>
        t('progress.span', { from: format.date(from, 'short'), to: date(to) }),
      hours: (minutes: number) => format.number(minutes / 60),
      ago(days: number) {
        if (days <= 1) return t(days === 1 ? 'progress.ago.yesterday' : 'progress.ago.today');
        if (days < 14) return t('progress.ago.days', { count: days });
        if (days < 120) return t('progress.ago.weeks', { count: Math.floor(days / 7) });
        if (days < 730) return t('progress.ago.months', { count: Math.floor(days / 30) });
        return t('progress.ago.years', { count: Math.floor(days / 365) });
      },
      badge: ({ measure, target }: Pick<Badge, 'measure' | 'target'>) =>
        t(`progress.badges.name.${measure}`, { count: target }),
      goal: ({ metric, target, techniqueId, deadline }: GoalTerms, titleOf: (id: string) => string) =>
        metric === 'technique_mastery'
          ? t('progress.goals.name.technique_mastery', {
              technique: titleOf(techniqueId ?? ''),
              level: target,
              date: date(deadline),
            })
          : t(`progress.goals.name.${metric}`, { count: target, date: date(deadline) }),
    };
  }, [t, format, thisYear]);
}
