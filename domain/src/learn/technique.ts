import * as z from 'zod';
import { VISIBILITIES } from '../account/vocabulary';
import { idSchema, nameSchema, plainDateSchema, textSchema, webLinkSchema } from '../shared/fields';
import { CATEGORIES, MAX_MASTERY, POSITIONS, TECHNIQUE_LIMITS } from './vocabulary';

const linksSchema = z.array(idSchema).max(TECHNIQUE_LIMITS.links).default([]);

export const techniqueContentSchema = z.object({
  title: nameSchema(TECHNIQUE_LIMITS.title),
  category: z.enum(CATEGORIES).default('other'),
  position: z.enum(POSITIONS).default('any'),
  aliases: z.array(nameSchema(TECHNIQUE_LIMITS.title)).max(TECHNIQUE_LIMITS.aliases).default([]),
  steps: z.array(textSchema(TECHNIQUE_LIMITS.step)).max(TECHNIQUE_LIMITS.steps).default([]),
  videoUrl: webLinkSchema.nullable().default(null),
  linkedIds: linksSchema,
  prerequisiteIds: linksSchema,
  /** The techniques that this one defends against or escapes from. */
  counters: linksSchema,
  visibility: z.enum(VISIBILITIES).default('private'),
});

export type TechniqueContent = z.infer<typeof techniqueContentSchema>;
/** A starter technique or one of the athlete's own. */
export type Technique = TechniqueContent & { id: string };

/** A mastery level set by hand. */
export const ratingContentSchema = z.object({
  techniqueId: idSchema,
  level: z.number().int().min(0).max(MAX_MASTERY),
  date: plainDateSchema,
});
