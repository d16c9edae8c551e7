import { useSyncExternalStore } from 'react';

const CHECK_EVERY_MS = 200;

function onTick(check: () => void): () => void {
  const interval = setInterval(check, CHECK_EVERY_MS);
  return () => clearInterval(interval);
}

/** A value worked out from the time of day. The caller renders again only when that value changes. */
export const useClockReading = <Value extends number | boolean>(read: (now: number) => Value): Value =>
  useSyncExternalStore(onTick, () => read(Date.now()));
