import { localDateOf, type PlainDate } from '@hub/domain/shared/calendar';
import { create } from 'zustand';
import { onReturnToApp } from '@/services/platform/foreground';

// Checked often instead of timed for midnight, because sleep and travel both upset a long timer.
const CHECK_EVERY_MS = 5_000;

export const useTodayStore = create<{ today: PlainDate }>(() => ({ today: localDateOf(new Date()) }));

export function followCalendar(): () => void {
  const check = () => {
    const today = localDateOf(new Date());
    if (today !== useTodayStore.getState().today) useTodayStore.setState({ today });
  };
  const timer = setInterval(check, CHECK_EVERY_MS);
  const stopWatching = onReturnToApp(check);
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}
