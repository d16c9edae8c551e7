import type { Stats } from '@hub/domain/progress/stats';
import { plainDateSchema } from '@hub/domain/shared/fields';
import * as z from 'zod';
import { readStats } from '../services/progress/stats';
import type { Routes } from './routes';

const querystring = z.object({
  today: plainDateSchema.optional(),
  weekStart: z.coerce.number().int().min(0).max(6).default(1).describe('0 is Sunday'),
});

const statsSchema = z.object({
  streak: z.number(),
  bestStreak: z.number(),
  points: z.number(),
  sessionCount: z.number(),
  totalMinutes: z.number(),
  weekMinutes: z.number(),
}) satisfies z.ZodType<Stats>;

export const progressRoutes: Routes = (api, context) => {
  api.get(
    '/me/stats',
    { schema: { summary: 'Read my headline figures', querystring, response: { 200: statsSchema } } },
    ({ userId, query }) => readStats(context, userId, query),
  );
};
