import * as z from 'zod';
import { rankSchema } from '../account/profile';
import { MAX_MASTERY } from '../learn/vocabulary';
import { idSchema, plainDateSchema } from '../shared/fields';
import { DEFAULT_SETTINGS, GOAL_METRICS, MAX_WEEKLY_TARGET } from './vocabulary';

export const goalContentSchema = z
  .object({
    metric: z.enum(GOAL_METRICS),
    target: z.number().int().min(1).max(100_000),
    /** The technique of a mastery goal, whose target is a level. */
    techniqueId: idSchema.nullable().default(null),
    startDate: plainDateSchema,
    deadline: plainDateSchema,
  })
  .refine((goal) => goal.deadline >= goal.startDate, { path: ['deadline'], error: 'before_start' })
  .refine((goal) => goal.metric !== 'technique_mastery' || goal.techniqueId !== null, {
    path: ['techniqueId'],
    error: 'required',
  })
  .refine((goal) => goal.metric !== 'technique_mastery' || goal.target <= MAX_MASTERY, {
    path: ['target'],
    error: 'mastery_range',
  });

export const promotionContentSchema = rankSchema.extend({ date: plainDateSchema });

export const trainingSettingsSchema = z.object({
  /** 0 is Sunday. Null follows the device's locale. */
  weekStart: z.number().int().min(0).max(6).nullable().default(DEFAULT_SETTINGS.weekStart),
  weeklyTarget: z.number().int().min(1).max(MAX_WEEKLY_TARGET).default(DEFAULT_SETTINGS.weeklyTarget),
  /** Hours trained before the log began. */
  priorHours: z.number().min(0).max(100_000).default(DEFAULT_SETTINGS.priorHours),
});

export type TrainingSettings = z.infer<typeof trainingSettingsSchema>;

/** What the dashboard needs of a class check-in. */
export const checkInContentSchema = z.object({ date: plainDateSchema });
