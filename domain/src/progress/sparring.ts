import { UNSPECIFIED_TECHNIQUE_ID } from '../learn/vocabulary';
import type { PlainDate } from '../shared/calendar';
import { compareText } from '../shared/text';
import type { Session } from '../training/logbook';
import { partnerKey, type Partner } from '../training/partners';

export interface TechniqueCount {
  techniqueId: string;
  count: number;
}

export interface RoundRecord {
  rounds: number;
  subsFor: number;
  subsAgainst: number;
}

/** Under the name that the athlete last used. */
export interface PartnerRecord extends Partner, RoundRecord {
  key: string;
  firstMet: PlainDate;
  lastMet: PlainDate;
}

export interface Sparring extends RoundRecord {
  /** Most frequent first. Submissions of no noted technique count only in the totals. */
  finishes: TechniqueCount[];
  caughtBy: TechniqueCount[];
  /** Most rounds first. */
  partners: PartnerRecord[];
}

function countInto(counts: Map<string, TechniqueCount>, techniqueIds: readonly string[]): void {
  for (const techniqueId of techniqueIds) {
    const entry = counts.get(techniqueId);
    if (entry) entry.count += 1;
    else counts.set(techniqueId, { techniqueId, count: 1 });
  }
}

const ranked = (counts: Map<string, TechniqueCount>) =>
  [...counts.values()]
    .filter(({ techniqueId }) => techniqueId !== UNSPECIFIED_TECHNIQUE_ID)
    .sort((a, b) => b.count - a.count || compareText(a.techniqueId, b.techniqueId));

/** `sessions` come newest first. */
export function sparringOf(sessions: readonly Session[]): Sparring {
  const total = { rounds: 0, subsFor: 0, subsAgainst: 0 };
  const finishes = new Map<string, TechniqueCount>();
  const caughtBy = new Map<string, TechniqueCount>();
  const partners = new Map<string, PartnerRecord>();
  // Working out a key costs more than all the rest, so it is done once for each spelling.
  const byMember = new Map<string, PartnerRecord>();
  const bySpelling = new Map<string, PartnerRecord>();

  function recordWith({ partnerUserId, partnerName }: Partner, date: PlainDate): PartnerRecord | undefined {
    const known = partnerUserId ? byMember : bySpelling;
    const label = partnerUserId ?? partnerName;
    if (!label) return undefined;
    const seen = known.get(label);
    if (seen) return seen;
    const key = partnerKey({ partnerUserId, partnerName });
    if (!key) return undefined;
    const record = partners.get(key) ?? {
      key,
      partnerUserId,
      partnerName,
      rounds: 0,
      subsFor: 0,
      subsAgainst: 0,
      firstMet: date,
      lastMet: date,
    };
    partners.set(key, record);
    known.set(label, record);
    return record;
  }

  for (const { date, rounds } of sessions) {
    total.rounds += rounds.length;
    for (const round of rounds) {
      const { subsFor, subsAgainst } = round;
      total.subsFor += subsFor.length;
      total.subsAgainst += subsAgainst.length;
      if (subsFor.length > 0) countInto(finishes, subsFor);
      if (subsAgainst.length > 0) countInto(caughtBy, subsAgainst);
      const record = recordWith(round, date);
      if (!record) continue;
      record.rounds += 1;
      record.subsFor += subsFor.length;
      record.subsAgainst += subsAgainst.length;
      record.firstMet = date;
    }
  }
  return {
    ...total,
    finishes: ranked(finishes),
    caughtBy: ranked(caughtBy),
    partners: [...partners.values()].sort((a, b) => b.rounds - a.rounds || compareText(a.key, b.key)),
  };
}
