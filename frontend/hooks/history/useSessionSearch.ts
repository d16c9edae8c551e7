import { sessionsBetween } from '@hub/domain/progress/search';
import { firstOfMonth, lastOfMonth, type PlainDate } from '@hub/domain/shared/calendar';
import { findSessions, searchTermsOf } from '@hub/domain/training/search';
import { useMemo, useState } from 'react';
import { useTechniques } from '../learn/useTechniques';
import { useToday } from '../shared/useToday';
import { useCurrent, useWeekStart } from '../training/useLog';
import { datesOf, type HistoryFilter } from './historyFilter';
import { useSearchWarmUp } from './useSearchWarmUp';

export interface CalendarPage {
  month: PlainDate;
  day?: PlainDate;
}

/** What History shows. While the calendar is open, its month takes the place of the filter's dates. */
export function useSessionSearch(preset: HistoryFilter) {
  const sessions = useCurrent('session');
  const { byId } = useTechniques();
  const today = useToday();
  const weekStart = useWeekStart();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(preset);
  const [calendar, setCalendar] = useState<CalendarPage | null>(null);
  useSearchWarmUp(sessions);

  const terms = useMemo(() => searchTermsOf(query, [...byId.values()]), [query, byId]);
  const month = calendar?.month;
  const found = useMemo(() => {
    const dates = month ? { from: month, to: lastOfMonth(month) } : datesOf(filter, today, weekStart);
    return findSessions(sessions, { ...filter, ...dates }, terms);
  }, [sessions, filter, terms, month, today, weekStart]);
  const day = calendar?.day;
  const listed = useMemo(() => (day ? sessionsBetween(found, day, day) : found), [found, day]);

  return {
    isLogEmpty: sessions.length === 0,
    query,
    setQuery,
    terms,
    filter,
    setFilter,
    found,
    /** `found`, or only those of the day picked in the calendar. */
    listed,
    calendar,
    setCalendar,
    toggleCalendar: () => setCalendar(calendar ? null : { month: firstOfMonth(found[0]?.date ?? today) }),
    showAll() {
      setQuery('');
      setFilter({});
    },
  };
}

export type SessionSearch = ReturnType<typeof useSessionSearch>;
