import type { Round } from '../../training/session';
import { escapeName, splitEscaped, splitList, unescapeName } from './lists';

// One line a round:  1. Partner A | 5 min | for: Triangle, Kimura | against: Guillotine

export type RoundFacts = Omit<Round, 'id'>;

export function formatRounds(rounds: readonly Round[], labelOf: (techniqueId: string) => string): string {
  const subs = (side: string, ids: string[]) => ids.length > 0 && `${side}: ${ids.map(labelOf).join(', ')}`;
  return rounds
    .map((round, index) =>
      [
        `${index + 1}. ${escapeName(round.partnerName ?? '')}`.trim(),
        round.minutes !== null && `${round.minutes} min`,
        subs('for', round.subsFor),
        subs('against', round.subsAgainst),
        round.partnerUserId !== null && `member: ${round.partnerUserId}`,
      ]
        .filter(Boolean)
        .join(' | '),
    )
    .join('\n');
}

/** The submissions of the rounds that come back are still labels. Null if a line cannot be read. */
export function parseRounds(cell: string): RoundFacts[] | null {
  const rounds: RoundFacts[] = [];
  for (const line of cell.split('\n').filter((text) => text.trim())) {
    const [partner = '', ...parts] = splitEscaped(line, '|');
    const round: RoundFacts = {
      partnerName: unescapeName(partner.replace(/^\d+\./, '')) || null,
      partnerUserId: null,
      minutes: null,
      subsFor: [],
      subsAgainst: [],
    };
    for (const part of parts) {
      const value = part.slice(part.indexOf(':') + 1).trim();
      if (/^\d+ ?min$/.test(part)) round.minutes = parseInt(part, 10);
      else if (part.startsWith('for:')) round.subsFor = splitList(value);
      else if (part.startsWith('against:')) round.subsAgainst = splitList(value);
      else if (part.startsWith('member:')) round.partnerUserId = value;
      else return null;
    }
    rounds.push(round);
  }
  return rounds;
}
