import { useLiveSession } from '@/hooks/live/useLiveSession';
import { loadLater } from '../ui/loadLater';

// The timer and its sound stay out of the first load.
const Row = loadLater(async () => (await import('./LiveCardRow')).LiveCardRow);

/** The way back to a live session from the Train tab. It keeps the bell ringing meanwhile. */
export function LiveCard() {
  const live = useLiveSession();
  return live ? <Row live={live} /> : null;
}
