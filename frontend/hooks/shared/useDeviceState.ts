import { useDeviceStateStore } from '@/store/deviceState';

export { setDeviceState } from '@/store/deviceState';

/** A value that stays on this device for this account. It is loaded by the time the logbook is. */
export const useDeviceState = <Value>(name: string) =>
  useDeviceStateStore((state) => state.values[name] as Value | undefined);
