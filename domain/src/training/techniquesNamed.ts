import type { SessionContent } from './session';

/** The id of every drill and every submission of a session, with repeats. */
export const techniquesNamedIn = ({
  techniqueIds,
  rounds,
}: Pick<SessionContent, 'techniqueIds' | 'rounds'>): string[] => [
  ...techniqueIds,
  ...rounds.flatMap((round) => [...round.subsFor, ...round.subsAgainst]),
];
