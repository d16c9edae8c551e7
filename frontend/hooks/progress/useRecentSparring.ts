import { sessionsBetween } from '@hub/domain/progress/search';
import { sparringOf } from '@hub/domain/progress/sparring';
import { addDays, LATEST_DATE, type PlainDate } from '@hub/domain/shared/calendar';
import type { Session } from '@hub/domain/training/logbook';
import { useMemo } from 'react';
import { useToday } from '../shared/useToday';

export const USUAL_SPARRING_DAYS = 90;

/** The sparring of the last `days` days, or of all time for null, and the date that it starts from. */
export function useRecentSparring(sessions: readonly Session[], days: number | null) {
  const today = useToday();
  const from: PlainDate | undefined = days === null ? undefined : addDays(today, 1 - days);
  const sparring = useMemo(
    () => sparringOf(from ? sessionsBetween(sessions, from, LATEST_DATE) : sessions),
    [sessions, from],
  );
  return { sparring, from };
}
