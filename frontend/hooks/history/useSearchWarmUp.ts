import type { Session } from '@hub/domain/training/logbook';
import { prepareForSearch } from '@hub/domain/training/search';
import { useEffect } from 'react';

const SLICE_MS = 6;

/** Folds the log's text ahead of the first keystroke, in slices too short to hold up a frame. */
export function useSearchWarmUp(sessions: readonly Session[]): void {
  useEffect(() => {
    let next = 0;
    // Timers, because Safari has no requestIdleCallback.
    let timer = setTimeout(function prepareSlice() {
      const until = performance.now() + SLICE_MS;
      for (let session = sessions[next]; session; session = sessions[++next]) {
        if (performance.now() > until) {
          timer = setTimeout(prepareSlice);
          return;
        }
        prepareForSearch(session);
      }
    });
    return () => clearTimeout(timer);
  }, [sessions]);
}
