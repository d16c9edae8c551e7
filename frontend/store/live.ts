import type { LiveSession } from '@hub/domain/training/live/liveSession';
import type { Timing } from '@hub/domain/training/live/timing';
import type { Discipline } from '@hub/domain/training/vocabulary';
import { setDeviceState, useDeviceStateStore } from './deviceState';

export interface LivePreferences {
  bell: boolean;
  /** The lengths last used in each discipline. */
  timings: Partial<Record<Discipline, Timing>>;
}

type Values = Readonly<Record<string, unknown>>;

const SESSION = 'live/session';
const PREFERENCES = 'live/preferences';
const FIRST_PREFERENCES: LivePreferences = { bell: true, timings: {} };

export const liveIn = (values: Values) => values[SESSION] as LiveSession | undefined;

export const preferencesIn = (values: Values) =>
  (values[PREFERENCES] as LivePreferences | undefined) ?? FIRST_PREFERENCES;

export const currentLive = () => liveIn(useDeviceStateStore.getState().values);

export const currentPreferences = () => preferencesIn(useDeviceStateStore.getState().values);

export const storeLive = (live: LiveSession | undefined): Promise<void> => setDeviceState(SESSION, live);

export const changePreferences = (change: Partial<LivePreferences>): Promise<void> =>
  setDeviceState(PREFERENCES, { ...currentPreferences(), ...change });
