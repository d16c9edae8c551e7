import type { Stored } from '../sync/records';

export type Session = Stored<'session'>;
export type Goal = Stored<'goal'>;
export type Rating = Stored<'rating'>;
export type Promotion = Stored<'promotion'>;
export type CheckIn = Stored<'checkIn'>;

/** The current copy of each of an athlete's records, without the deleted ones. */
export interface Logbook {
  /** In the order of `newestFirst`. */
  sessions: readonly Session[];
  goals: readonly Goal[];
  ratings: readonly Rating[];
  promotions: readonly Promotion[];
  checkIns: readonly CheckIn[];
}

type Dated = Pick<Session, 'id' | 'date' | 'createdAt'>;

export function newestFirst(a: Dated, b: Dated): number {
  if (a.date !== b.date) return a.date < b.date ? 1 : -1;
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? 1 : -1;
  return a.id < b.id ? 1 : -1;
}
