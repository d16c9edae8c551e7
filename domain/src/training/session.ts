import * as z from 'zod';
import { idSchema, plainDateSchema, textSchema } from '../shared/fields';
import { tidySpaces } from '../shared/text';
import { DISCIPLINES, GI_TYPES, SESSION_KINDS, SESSION_LIMITS } from './vocabulary';

const NO_ID = '00000000-0000-4000-8000-000000000000';

const minutesSchema = z
  .number('minutes_range')
  .int('whole_number')
  .min(1, 'minutes_range')
  .max(SESSION_LIMITS.minutes, 'minutes_range');

const subsSchema = z.array(idSchema).max(SESSION_LIMITS.subsPerRound).default([]);

export const roundSchema = z.object({
  id: idSchema.default(NO_ID),
  partnerUserId: idSchema.nullable().default(null),
  partnerName: textSchema(SESSION_LIMITS.partnerName)
    .nullable()
    .overwrite((name) => (typeof name === 'string' ? tidySpaces(name) || null : name))
    .default(null),
  minutes: minutesSchema.nullable().default(null),
  subsFor: subsSchema,
  subsAgainst: subsSchema,
});

export type Round = z.infer<typeof roundSchema>;

/** A round sent with no id is numbered by its place, so that a repeated request reads the same. */
const withId = (round: Round, index: number): Round =>
  round.id === NO_ID ? { ...round, id: NO_ID.slice(0, -3) + String(index + 1).padStart(3, '0') } : round;

export const sessionContentSchema = z.object({
  date: plainDateSchema,
  durationMin: minutesSchema,
  discipline: z.enum(DISCIPLINES).default('bjj'),
  giType: z.enum(GI_TYPES).nullable().default(null),
  kind: z.enum(SESSION_KINDS).default('class'),
  intensity: z.number().int().min(1).max(SESSION_LIMITS.intensity).nullable().default(null),
  notes: textSchema(SESSION_LIMITS.notes).default(''),
  techniqueIds: z
    .array(idSchema)
    .max(SESSION_LIMITS.techniques, { abort: true })
    .overwrite((ids) => [...new Set(ids)])
    .default([]),
  rounds: z
    .array(roundSchema)
    .max(SESSION_LIMITS.rounds, { abort: true })
    .overwrite((rounds) => rounds.map(withId))
    .default([]),
});

export type SessionContent = z.infer<typeof sessionContentSchema>;
