import type { Rank } from '../account/profile';
import { BELTS, type Belt } from '../account/vocabulary';
import { toDayNumber } from '../shared/calendar';
import type { Promotion } from '../training/logbook';
import { currentRank, inPromotionOrder } from './rank';
import type { LogSummary } from './summary';
import { ALL_DAYS, totalsIn } from './totals';

export interface Journey {
  rank: Rank;
  loggedMinutes: number;
  /** With the hours trained before the log began. */
  lifetimeMinutes: number;
  /** Logged minutes at each belt held, lowest belt first. */
  belts: { belt: Belt; minutes: number }[];
  /** Newest first, each with the minutes logged from its day until the next promotion. */
  promotions: { promotion: Promotion; minutes: number }[];
}

/** A stripe is given on the belt already worn, and a new belt follows the one below it. */
const beltBefore = ({ belt, stripes }: Rank): Belt =>
  stripes > 0 ? belt : (BELTS[BELTS.indexOf(belt) - 1] ?? belt);

export function journeyOf(
  summary: LogSummary,
  allPromotions: readonly Promotion[],
  profile: Rank,
  priorHours: number,
): Journey {
  const ordered = inPromotionOrder(allPromotions);
  const dayOf = (promotion?: Promotion) => (promotion ? toDayNumber(promotion.date) : Infinity);
  const minutesUntil = (from: number, next?: Promotion) =>
    totalsIn(summary, { from, to: dayOf(next) - 1 }).minutes;
  const promotions = ordered.map((promotion, index) => ({
    promotion,
    minutes: minutesUntil(dayOf(promotion), ordered[index + 1]),
  }));

  const [first] = ordered;
  const opening = minutesUntil(-Infinity, first);
  const minutesAt = new Map<Belt, number>();
  if (opening > 0 || !first) minutesAt.set(first ? beltBefore(first) : profile.belt, opening);
  for (const { promotion, minutes } of promotions) {
    minutesAt.set(promotion.belt, (minutesAt.get(promotion.belt) ?? 0) + minutes);
  }

  const loggedMinutes = totalsIn(summary, ALL_DAYS).minutes;
  return {
    rank: currentRank(profile, ordered.at(-1) ?? null),
    loggedMinutes,
    lifetimeMinutes: loggedMinutes + Math.round(priorHours * 60),
    belts: BELTS.filter((belt) => minutesAt.has(belt)).map((belt) => ({
      belt,
      minutes: minutesAt.get(belt) ?? 0,
    })),
    promotions: promotions.reverse(),
  };
}
