import { localDateOf } from '@hub/domain/shared/calendar';
import {
  applyTap,
  startLiveSession,
  type LiveSession,
  type Tap,
} from '@hub/domain/training/live/liveSession';
import type { Timing } from '@hub/domain/training/live/timing';
import type { Discipline } from '@hub/domain/training/vocabulary';
import { signalRound, signalTap } from '@/services/live/cues';
import {
  changePreferences,
  currentLive,
  currentPreferences,
  storeLive,
  type LivePreferences,
} from '@/store/live';
import { newId } from '@/utils/newId';
import { showFailure } from '../shared/failures';

export const changeLivePreferences = (change: Partial<LivePreferences>): void =>
  void changePreferences(change).catch(showFailure);

// A write that fails is shown, and the session goes on in memory: the next tap stores all of it.
const keep = (live: LiveSession | undefined): void => void storeLive(live).catch(showFailure);

export const discardLive = (): void => keep(undefined);

function rememberTiming(discipline: Discipline, timing: Timing): void {
  changeLivePreferences({ timings: { ...currentPreferences().timings, [discipline]: timing } });
}

export function startLive(discipline: Discipline, timing: Timing): void {
  if (currentLive()) return;
  const now = new Date();
  keep(startLiveSession({ id: newId(), date: localDateOf(now), discipline, timing }, now.getTime()));
  rememberTiming(discipline, timing);
}

export function tapLive(tap: Tap): void {
  const live = currentLive();
  if (!live) return;
  keep(applyTap(live, tap, Date.now()));
  if (tap.kind === 'timing') rememberTiming(live.discipline, tap.timing);
  if (tap.kind === 'next') signalRound('start', currentPreferences().bell);
  else signalTap();
}
