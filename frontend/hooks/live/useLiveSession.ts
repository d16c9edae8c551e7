import { useDeviceStateStore } from '@/store/deviceState';
import { liveIn, preferencesIn } from '@/store/live';

export const useLiveSession = () => useDeviceStateStore(({ values }) => liveIn(values));

export const useLivePreferences = () => useDeviceStateStore(({ values }) => preferencesIn(values));
