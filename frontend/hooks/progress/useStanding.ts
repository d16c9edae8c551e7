import type { Calendar } from '@hub/domain/progress/badges';
import { standingOf, type Standing } from '@hub/domain/progress/standing';
import type { Logbook } from '@hub/domain/training/logbook';
import { useLogbook } from '../training/useLog';
import { useCalendar } from './useCalendar';

const known = new WeakMap<Logbook, { key: string; standing: Standing }>();

/** Worked out once for each state of the log, however many screens ask. */
export function standingFor(logbook: Logbook, calendar: Calendar): Standing {
  const key = JSON.stringify(calendar);
  const held = known.get(logbook);
  if (held?.key === key) return held.standing;
  const standing = standingOf(logbook, calendar);
  known.set(logbook, { key, standing });
  return standing;
}

/** Only for screens under `<WithLog>`. */
export function useStanding(): Standing {
  const logbook = useLogbook();
  const calendar = useCalendar();
  if (!logbook) throw new Error('The log is not loaded');
  return standingFor(logbook, calendar);
}
