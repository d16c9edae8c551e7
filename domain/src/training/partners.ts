import { tidySpaces } from '../shared/text';
import type { Round } from './session';

export type Partner = Pick<Round, 'partnerUserId' | 'partnerName'>;

/** The same for every spelling of one partner, and null for a round with nobody named. */
export function partnerKey({ partnerUserId, partnerName }: Partner): string | null {
  if (partnerUserId) return `member:${partnerUserId}`;
  const name = tidySpaces(partnerName ?? '')
    .normalize('NFC')
    .toLowerCase()
    .replaceAll(' ', '');
  return name ? `name:${name}` : null;
}

/** Partners in the order last met. `sessions` come newest first. */
export function recentPartners(sessions: Iterable<{ rounds: readonly Partner[] }>, limit: number): Partner[] {
  const partners = new Map<string, Partner>();
  for (const { rounds } of sessions) {
    for (const { partnerUserId, partnerName } of [...rounds].reverse()) {
      const partner = { partnerUserId, partnerName };
      const key = partnerKey(partner);
      if (key && !partners.has(key)) partners.set(key, partner);
      if (partners.size === limit) return [...partners.values()];
    }
  }
  return [...partners.values()];
}
