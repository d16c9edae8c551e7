import {
  forgottenAt,
  isForgotten,
  liveTimerAt,
  type LiveSession,
} from '@hub/domain/training/live/liveSession';
import { useEffect } from 'react';
import { prepareBell } from '@/services/live/bell';
import { signalRound } from '@/services/live/cues';
import { useClockReading } from './useClockReading';
import { useLivePreferences } from './useLiveSession';

/** A bell that fell due while the app slept is not rung late. */
const LATEST_BELL_MS = 2_500;

// The Train tab's card and the live screen can both be watching.
let lastSignalled = 0;

/** The timer's present phase, with a bell and a vibration as it changes. It does not render each second. */
export function useLiveTimer(live: LiveSession) {
  const { bell } = useLivePreferences();
  const changedAt = useClockReading((now) =>
    isForgotten(live, now) ? forgottenAt(live) + 1 : Math.max(liveTimerAt(live, now).since, live.lastTapAt),
  );
  const timer = liveTimerAt(live, changedAt);
  const forgotten = isForgotten(live, changedAt);
  const changedByItself = !forgotten && changedAt > live.lastTapAt;

  useEffect(() => {
    if (bell) prepareBell().catch(console.warn);
  }, [bell]);

  useEffect(() => {
    if (!changedByItself || changedAt === lastSignalled || Date.now() - changedAt > LATEST_BELL_MS) return;
    lastSignalled = changedAt;
    signalRound(timer.phase === 'round' ? 'start' : 'end', bell);
  }, [changedByItself, changedAt, timer.phase, bell]);

  return { timer, forgotten };
}
