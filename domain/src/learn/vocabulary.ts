export const CATEGORIES = [
  'submission',
  'pass',
  'sweep',
  'takedown',
  'throw',
  'escape',
  'guard',
  'control',
  'strike',
  'defence',
  'other',
] as const;
export const POSITIONS = [
  'standing',
  'clinch',
  'closed_guard',
  'open_guard',
  'half_guard',
  'side_control',
  'mount',
  'back',
  'turtle',
  'front_headlock',
  'leg_entanglement',
  'any',
] as const;

export type Category = (typeof CATEGORIES)[number];
export type Position = (typeof POSITIONS)[number];

export const MAX_MASTERY = 5;
export const TECHNIQUE_LIMITS = {
  title: 120,
  aliases: 20,
  steps: 50,
  step: 2_000,
  links: 50,
  notes: 20_000,
} as const;

/** Stands for a submission whose technique was not noted. */
export const UNSPECIFIED_TECHNIQUE_ID = '7ec40000-0000-4000-8000-000000000000';
