import { SESSION_LIMITS } from '../vocabulary';
import type { Timing } from './timing';

/** A round timer made of timestamps in milliseconds. Nothing ticks: `timerAt` gives it at any later moment. */
export interface Timer {
  timing: Timing;
  /** How long each finished round ran. */
  finishedMs: readonly number[];
  /** While `waiting`, no round starts until the athlete asks. */
  phase: 'waiting' | 'round' | 'rest';
  /** When the phase began, moved later by each pause. */
  since: number;
  pausedAt: number | null;
}

export const waitingTimer = (timing: Timing, now: number): Timer => ({
  timing,
  finishedMs: [],
  phase: 'waiting',
  since: now,
  pausedAt: null,
});

export const roundsBegun = ({ finishedMs, phase }: Timer): number =>
  finishedMs.length + (phase === 'round' ? 1 : 0);

export const canBeginRound = (timer: Timer): boolean => roundsBegun(timer) < SESSION_LIMITS.rounds;

export const phaseLengthMs = ({ phase, timing }: Timer): number =>
  1_000 * (phase === 'rest' ? timing.restSec : timing.roundSec);

export const elapsedMs = (timer: Timer, now: number): number =>
  timer.phase === 'waiting' ? 0 : Math.max(0, (timer.pausedAt ?? now) - timer.since);

export const secondsLeft = (timer: Timer, now: number): number =>
  Math.max(0, Math.ceil((phaseLengthMs(timer) - elapsedMs(timer, now)) / 1_000));

/** Infinity while the timer is paused or waiting. */
export const phaseEndsAt = (timer: Timer): number =>
  timer.phase === 'waiting' || timer.pausedAt !== null ? Infinity : timer.since + phaseLengthMs(timer);

/** Ends the running round, if there is one, and waits. */
export function stopTimer(timer: Timer, now: number): Timer {
  const played = Math.min(elapsedMs(timer, now), phaseLengthMs(timer));
  const finishedMs = timer.phase === 'round' ? [...timer.finishedMs, played] : timer.finishedMs;
  return { ...timer, finishedMs, phase: 'waiting', since: now, pausedAt: null };
}

export const beginRound = (timer: Timer, now: number): Timer =>
  canBeginRound(timer) ? { ...stopTimer(timer, now), phase: 'round' } : timer;

function nextPhase(timer: Timer, now: number): Timer {
  if (!canBeginRound(timer)) return stopTimer(timer, now);
  const rests = timer.phase === 'round' && timer.timing.restSec > 0;
  return { ...stopTimer(timer, now), phase: rests ? 'rest' : 'round' };
}

/** Plays out every round and rest that has ended by `now`. */
export function timerAt(timer: Timer, now: number): Timer {
  let current = timer;
  while (phaseEndsAt(current) <= now) current = nextPhase(current, phaseEndsAt(current));
  return current;
}

export const pauseTimer = (timer: Timer, now: number): Timer =>
  phaseEndsAt(timer) === Infinity ? timer : { ...timer, pausedAt: now };

export const resumeTimer = (timer: Timer, now: number): Timer =>
  timer.pausedAt === null ? timer : { ...timer, since: now - elapsedMs(timer, now), pausedAt: null };

/** New lengths apply at once. A phase that has already outrun its new length ends now. */
export function retime(timer: Timer, timing: Timing, now: number): Timer {
  const retimed = { ...timer, timing };
  if (timer.phase === 'waiting' || elapsedMs(timer, now) < phaseLengthMs(retimed)) return retimed;
  // The round is closed under the old timing, so that it keeps the length that it really ran.
  const { finishedMs } = stopTimer(timer, now);
  const following = { ...nextPhase(retimed, now), finishedMs };
  return timer.pausedAt === null ? following : pauseTimer(following, now);
}
