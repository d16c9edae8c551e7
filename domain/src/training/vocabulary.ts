// Vocabularies stand apart from schemas so that the first screen loads without zod.
export const DISCIPLINES = [
  'bjj',
  'judo',
  'wrestling',
  'sambo',
  'mma',
  'muay_thai',
  'boxing',
  'kickboxing',
  'karate',
  'taekwondo',
  'other',
] as const;
export const GI_TYPES = ['gi', 'nogi'] as const;
export const SESSION_KINDS = ['class', 'drilling', 'open_mat', 'competition_prep'] as const;

export type Discipline = (typeof DISCIPLINES)[number];
export type GiType = (typeof GI_TYPES)[number];
export type SessionKind = (typeof SESSION_KINDS)[number];

export const SESSION_LIMITS = {
  minutes: 600,
  intensity: 5,
  rounds: 100,
  techniques: 100,
  notes: 20_000,
  subsPerRound: 100,
  partnerName: 100,
} as const;

const STRIKING: readonly Discipline[] = ['muay_thai', 'boxing', 'kickboxing', 'karate', 'taekwondo'];

/** Striking arts have no submissions, and no choice between gi and no-gi. */
export const isStriking = (discipline: Discipline): boolean => STRIKING.includes(discipline);
