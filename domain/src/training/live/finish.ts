import type { Round, SessionContent } from '../session';
import { SESSION_LIMITS } from '../vocabulary';
import { isBlank, replayEntries } from './entries';
import { isForgotten, liveTimerAt, MS_PER_MINUTE, type LiveSession } from './liveSession';
import { phaseEndsAt, stopTimer } from './timer';

export type LiveResult = Pick<SessionContent, 'date' | 'durationMin' | 'discipline' | 'rounds'>;

export const toMinutes = (ms: number) =>
  Math.min(SESSION_LIMITS.minutes, Math.max(1, Math.round(ms / MS_PER_MINUTE)));

/** Pauses count as mat time. For a forgotten session this is a guess: up to the end of its last known round. */
export function matMinutes(live: LiveSession, now: number): number {
  if (!isForgotten(live, now)) return toMinutes(Math.max(now, live.lastTapAt) - live.startedAt);
  const roundEnd = live.timer.phase === 'round' ? phaseEndsAt(live.timer) : Infinity;
  return toMinutes((roundEnd === Infinity ? live.lastTapAt : roundEnd) - live.startedAt);
}

/** The rounds worth keeping. One with nothing noted that was cut off in its first minute is a false start. */
export function playedRounds(live: LiveSession, clock: number): Omit<Round, 'id'>[] {
  const now = Math.max(clock, live.lastTapAt);
  const { finishedMs, timing } = stopTimer(liveTimerAt(live, now), now);
  const shortest = Math.min(MS_PER_MINUTE, timing.roundSec * 1_000);
  return replayEntries(live.entries, finishedMs.length).rounds.flatMap((notes, index) => {
    const ms = finishedMs[index] ?? 0;
    return ms < shortest && isBlank(notes) ? [] : [{ ...notes, minutes: toMinutes(ms) }];
  });
}

export const liveResult = (live: LiveSession, now: number, newId: () => string): LiveResult => ({
  date: live.date,
  discipline: live.discipline,
  durationMin: matMinutes(live, now),
  rounds: playedRounds(live, now).map((round) => ({ id: newId(), ...round })),
});
