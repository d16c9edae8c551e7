import { addDays, type PlainDate } from '../shared/calendar';
import type { Session } from '../training/logbook';
import { sessionsBetween } from './search';

const ASSUMED_INTENSITY = 3;
const SHARP_RISE = 1.5;
export const BASELINE_WEEKS = 4;

export const loadOf = (sessions: readonly Session[]): number =>
  sessions.reduce(
    (load, { durationMin, intensity }) => load + durationMin * (intensity ?? ASSUMED_INTENSITY),
    0,
  );

/** The mean weekly load of the four weeks before `from`. Null unless the log reaches into the first of them. */
export function baselineBefore(sessions: readonly Session[], from: PlainDate): number | null {
  const start = addDays(from, -7 * BASELINE_WEEKS);
  const first = sessions.at(-1);
  if (!first || first.date > addDays(start, 6)) return null;
  return loadOf(sessionsBetween(sessions, start, addDays(from, -1))) / BASELINE_WEEKS;
}

/** The last 7 days' load as a multiple of the usual, when that is a sharp rise. */
export function sharpRise(sessions: readonly Session[], today: PlainDate) {
  const from = addDays(today, -6);
  const baseline = baselineBefore(sessions, from);
  const load = loadOf(sessionsBetween(sessions, from, today));
  return baseline && load > SHARP_RISE * baseline ? { from, to: today, ratio: load / baseline } : null;
}
