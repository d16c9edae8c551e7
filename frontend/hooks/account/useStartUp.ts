import { useEffect } from 'react';
import { followTokens, loadAccount, useAccountStore } from '@/store/account';
import { followCalendar } from '@/store/today';

// Storage is read while React is still mounting.
void followTokens();

/** Loads the log and starts to sync once the signed-in athlete's first screen has painted. */
export function useStartUp(): void {
  const userId = useAccountStore((state) => (state.stage === 'signedIn' ? state.profile.id : null));
  useEffect(followCalendar, []);
  useEffect(() => {
    if (!userId) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => void loadAccount());
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [userId]);
}
