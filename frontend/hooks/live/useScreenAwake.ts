import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { onReturnToApp } from '@/services/platform/foreground';

const TAG = 'live-rounds';

// A browser refuses on plain HTTP or in battery saving. The clock is right all the same.
const hold = () => void activateKeepAwakeAsync(TAG).catch(console.warn);

export function useScreenAwake(): void {
  useFocusEffect(
    useCallback(() => {
      hold();
      // A browser lets go each time the page is hidden.
      const stopWatching = onReturnToApp(hold);
      return () => {
        stopWatching();
        deactivateKeepAwake(TAG).catch(console.warn);
      };
    }, []),
  );
}
