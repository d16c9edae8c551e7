import type { PlainDate } from '@hub/domain/shared/calendar';
import type { Discipline } from '@hub/domain/training/vocabulary';
import { router } from 'expo-router';

export interface Evidence {
  from?: PlainDate;
  to?: PlainDate;
  technique?: string;
  partner?: string;
  discipline?: Discipline | null;
}

/** Opens the sessions behind a figure. */
export const openHistory = (evidence: Evidence): void =>
  router.push({
    pathname: '/history',
    params: Object.fromEntries(Object.entries(evidence).filter(([, value]) => value)),
  });
