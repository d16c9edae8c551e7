import type { PlainDate } from '../shared/calendar';

/** The first index at which `isPast` holds, in a list where it holds from some point to the end. */
export function firstIndexWhere<Item>(items: readonly Item[], isPast: (item: Item) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isPast(items[middle] as Item)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The sessions from one date through another. They come, and are given back, newest first. */
export const sessionsBetween = <Dated extends { date: PlainDate }>(
  sessions: readonly Dated[],
  from: PlainDate,
  to: PlainDate,
): Dated[] =>
  sessions.slice(
    firstIndexWhere(sessions, ({ date }) => date <= to),
    firstIndexWhere(sessions, ({ date }) => date < from),
  );
