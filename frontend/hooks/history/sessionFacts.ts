import { UNSPECIFIED_TECHNIQUE_ID } from '@hub/domain/learn/vocabulary';
import { recentPartners } from '@hub/domain/training/partners';
import { mentionsAnyTerm, type SearchTerm } from '@hub/domain/training/search';
import type { SessionContent } from '@hub/domain/training/session';
import { techniquesNamedIn } from '@hub/domain/training/techniquesNamed';

const MOST_NAMES = 4;

/** "3 : 1", or null when nobody tapped. */
export function subsScore({ rounds }: SessionContent): string | null {
  const subsFor = rounds.reduce((sum, round) => sum + round.subsFor.length, 0);
  const subsAgainst = rounds.reduce((sum, round) => sum + round.subsAgainst.length, 0);
  return subsFor + subsAgainst > 0 ? `${subsFor} : ${subsAgainst}` : null;
}

/** A card's line of techniques and partners. Those that the search found are set apart, and always fit. */
export function namesLine(
  session: SessionContent,
  terms: readonly SearchTerm[],
  titleOf: (id: string) => string,
) {
  const found: string[] = [];
  const rest: string[] = [];
  for (const id of new Set(techniquesNamedIn(session))) {
    if (terms.some((term) => term.techniqueIds.has(id))) found.push(titleOf(id));
    else if (id !== UNSPECIFIED_TECHNIQUE_ID) rest.push(titleOf(id));
  }
  for (const { partnerName } of recentPartners([session], Infinity).reverse()) {
    if (partnerName) (mentionsAnyTerm(partnerName, terms) ? found : rest).push(partnerName);
  }
  const shown = rest.slice(0, Math.max(0, MOST_NAMES - found.length));
  if (rest.length > shown.length) shown.push(`+${rest.length - shown.length}`);
  return { found: found.join(' · '), rest: shown.join(' · ') };
}
