import type { Technique } from '../learn/technique';
import { absorbTechnique } from '../learn/absorbTechnique';
import type { PlainDate } from '../shared/calendar';
import type { Goal, Logbook, Rating, Session } from './logbook';
import { partnerKey, type Partner } from './partners';
import { techniquesNamedIn } from './techniquesNamed';

export interface PartnerUse {
  key: string;
  /** As last written. */
  partner: Partner;
  rounds: number;
  lastDate: PlainDate;
}

/** Everyone in the log, in the order last met. `sessions` come newest first. */
export function partnerUses(sessions: readonly Session[]): PartnerUse[] {
  const uses = new Map<string, PartnerUse>();
  for (const { rounds, date } of sessions) {
    for (const { partnerUserId, partnerName } of [...rounds].reverse()) {
      const partner = { partnerUserId, partnerName };
      const key = partnerKey(partner);
      if (!key) continue;
      const use = uses.get(key) ?? { key, partner, rounds: 0, lastDate: date };
      use.rounds++;
      uses.set(key, use);
    }
  }
  return [...uses.values()];
}

/** The sessions that change. If `renamed` is already in the log the two merge, under that spelling. */
export function renamePartner(sessions: readonly Session[], key: string, renamed: Partner): Session[] {
  const keys = [key, partnerKey(renamed) ?? key];
  const changes = (round: Partner) =>
    keys.includes(partnerKey(round) ?? '') &&
    (round.partnerName !== renamed.partnerName || round.partnerUserId !== renamed.partnerUserId);
  return sessions
    .filter(({ rounds }) => rounds.some(changes))
    .map((session) => ({
      ...session,
      rounds: session.rounds.map((round) => (changes(round) ? { ...round, ...renamed } : round)),
    }));
}

/** For each technique, how many sessions name it as a drill or a submission. */
export function techniqueUses(sessions: readonly Session[]): Map<string, number> {
  const uses = new Map<string, number>();
  for (const session of sessions) {
    for (const id of new Set(techniquesNamedIn(session))) uses.set(id, (uses.get(id) ?? 0) + 1);
  }
  return uses;
}

export interface TechniqueMerge {
  sessions: Session[];
  ratings: Rating[];
  goals: Goal[];
  techniques: Technique[];
}

/** The records that change when an own technique is merged into another. The caller deletes the duplicate. */
export function mergeTechniques(
  log: Pick<Logbook, 'sessions' | 'ratings' | 'goals'> & { ownTechniques: readonly Technique[] },
  duplicate: Technique,
  keptId: string,
): TechniqueMerge {
  const follow = (ids: readonly string[]) => ids.map((id) => (id === duplicate.id ? keptId : id));
  const moved = <Item extends { techniqueId: string | null }>(items: readonly Item[]) =>
    items
      .filter(({ techniqueId }) => techniqueId === duplicate.id)
      .map((item) => ({ ...item, techniqueId: keptId }));
  return {
    sessions: log.sessions
      .filter((session) => techniquesNamedIn(session).includes(duplicate.id))
      .map((session) => ({
        ...session,
        techniqueIds: [...new Set(follow(session.techniqueIds))],
        rounds: session.rounds.map((round) => ({
          ...round,
          subsFor: follow(round.subsFor),
          subsAgainst: follow(round.subsAgainst),
        })),
      })),
    ratings: moved(log.ratings),
    goals: moved(log.goals),
    techniques: absorbTechnique(log.ownTechniques, duplicate, keptId),
  };
}
