import * as z from 'zod';
import { ratingContentSchema, techniqueContentSchema } from '../learn/technique';
import {
  checkInContentSchema,
  goalContentSchema,
  promotionContentSchema,
  trainingSettingsSchema,
} from '../progress/schemas';
import { idSchema, momentSchema } from '../shared/fields';
import { sessionContentSchema } from '../training/session';
import { SYNC_LIMITS, type RecordType } from './vocabulary';

export const contentSchemas = {
  technique: techniqueContentSchema,
  session: sessionContentSchema,
  rating: ratingContentSchema,
  goal: goalContentSchema,
  promotion: promotionContentSchema,
  settings: trainingSettingsSchema,
  checkIn: checkInContentSchema,
} satisfies Record<RecordType, z.ZodObject>;

/** What every edit carries beside its content. */
export const lineageSchema = z.object({
  createdAt: momentSchema,
  updatedAt: momentSchema,
  deleted: z.boolean().default(false),
  editId: idSchema,
  ancestors: z.array(idSchema).max(SYNC_LIMITS.ancestors).default([]),
});

export type Lineage = z.infer<typeof lineageSchema>;
export type Content<Type extends RecordType> = z.infer<(typeof contentSchemas)[Type]>;
export type Edit<Type extends RecordType> = Content<Type> & Lineage;
/** A record's current copy, with its id. */
export type Stored<Type extends RecordType> = Edit<Type> & { id: string };
