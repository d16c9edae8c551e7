import type { PlainDate } from '../../shared/calendar';
import { SESSION_LIMITS, type Discipline } from '../vocabulary';
import { replayEntries, type Entry } from './entries';
import {
  beginRound,
  pauseTimer,
  resumeTimer,
  retime,
  roundsBegun,
  stopTimer,
  timerAt,
  waitingTimer,
  type Timer,
} from './timer';
import type { Timing } from './timing';

/** Plain data that changes only on a tap, so that storing it after each tap is enough. */
export interface LiveSession {
  /** The id that the saved session gets, so that finishing twice cannot log it twice. */
  id: string;
  /** The local date on which it began. */
  date: PlainDate;
  discipline: Discipline;
  startedAt: number;
  lastTapAt: number;
  /** As it stood at `lastTapAt`. */
  timer: Timer;
  entries: readonly Entry[];
  /** Set while the last tap was "next round". */
  timerBeforeNext: Timer | null;
}

export type Tap =
  Entry | { kind: 'next' | 'pause' | 'resume' | 'undo' | 'carry_on' } | { kind: 'timing'; timing: Timing };

export const MS_PER_MINUTE = 60_000;
/** Longer than twelve boxing rounds, or ten grappling rounds, with the phone out of reach. */
const UNATTENDED_MS = 75 * MS_PER_MINUTE;
const LONGEST_MS = SESSION_LIMITS.minutes * MS_PER_MINUTE;

export function startLiveSession(
  { timing, ...details }: Pick<LiveSession, 'id' | 'date' | 'discipline'> & { timing: Timing },
  now: number,
): LiveSession {
  return {
    ...details,
    startedAt: now,
    lastTapAt: now,
    timer: waitingTimer(timing, now),
    entries: [],
    timerBeforeNext: null,
  };
}

/** The moment from which the session counts as left running, and only the athlete knows its length. */
export const forgottenAt = (live: LiveSession): number =>
  Math.min(live.lastTapAt + UNATTENDED_MS, live.startedAt + LONGEST_MS);

export const isForgotten = (live: LiveSession, now: number): boolean => now > forgottenAt(live);

export const canCarryOn = (live: LiveSession, now: number): boolean => now < live.startedAt + LONGEST_MS;

/** The timer at `now`. A forgotten session stops with the round of its last tap. */
export function liveTimerAt(live: LiveSession, now: number): Timer {
  return isForgotten(live, now) ? stopTimer(live.timer, now) : timerAt(live.timer, now);
}

/** What the next undo takes back. */
export const undoTarget = (live: LiveSession): Entry | { kind: 'next' } | null =>
  live.timerBeforeNext ? { kind: 'next' } : (live.entries.at(-1) ?? null);

function accepts(live: LiveSession, entry: Entry): boolean {
  const { rounds, latestSub } = replayEntries(live.entries, roundsBegun(live.timer));
  if (entry.kind === 'technique') return latestSub !== null && latestSub.techniqueId !== entry.techniqueId;
  const round = rounds[entry.round];
  if (!round) return false;
  return entry.kind === 'partner' || round[entry.side].length < SESSION_LIMITS.subsPerRound;
}

export function applyTap(before: LiveSession, tap: Tap, clock: number): LiveSession {
  // A device clock that is set back must not rewind the session.
  const now = Math.max(clock, before.lastTapAt);
  const timer = liveTimerAt(before, now);
  const live = { ...before, timer, lastTapAt: now, timerBeforeNext: null };
  switch (tap.kind) {
    case 'next':
      return { ...live, timer: beginRound(timer, now), timerBeforeNext: timer };
    case 'pause':
      return { ...live, timer: pauseTimer(timer, now) };
    case 'resume':
      return { ...live, timer: resumeTimer(timer, now) };
    case 'timing':
      return { ...live, timer: retime(timer, tap.timing, now) };
    case 'carry_on':
      return live;
    case 'undo':
      return before.timerBeforeNext
        ? { ...live, timer: liveTimerAt({ ...before, timer: before.timerBeforeNext }, now) }
        : { ...live, entries: live.entries.slice(0, -1) };
    default:
      return accepts(live, tap) ? { ...live, entries: [...live.entries, tap] } : live;
  }
}
