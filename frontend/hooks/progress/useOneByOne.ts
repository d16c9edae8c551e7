import { startTransition, useEffect, useState } from 'react';

const UNHURRIED_MS = 400;

/** How many of `total` cards to draw by now. They come one at a time, so that a tap never waits for them all. */
export function useOneByOne(total: number, inAHurry: boolean): number {
  const [shown, setShown] = useState(1);
  useEffect(() => {
    if (shown >= total) return;
    const timer = setTimeout(() => startTransition(() => setShown(shown + 1)), inAHurry ? 0 : UNHURRIED_MS);
    return () => clearTimeout(timer);
  }, [shown, total, inAHurry]);
  return shown;
}
