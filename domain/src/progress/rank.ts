import type { Rank } from '../account/profile';
import { BELTS } from '../account/vocabulary';
import { compareText } from '../shared/text';
import type { Promotion } from '../training/logbook';

export const compareRanks = (a: Rank, b: Rank): number =>
  BELTS.indexOf(a.belt) - BELTS.indexOf(b.belt) || a.stripes - b.stripes;

/** Oldest first. Of two on one day, the higher is the later. */
export const inPromotionOrder = (promotions: readonly Promotion[]): Promotion[] =>
  [...promotions].sort((a, b) => compareText(a.date, b.date) || compareRanks(a, b));

export function currentRank(profile: Rank, latestPromotion: Rank | null): Rank {
  const isPromoted = latestPromotion !== null && compareRanks(latestPromotion, profile) > 0;
  const { belt, stripes } = isPromoted ? latestPromotion : profile;
  return { belt, stripes };
}
