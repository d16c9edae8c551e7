import * as z from 'zod';
import { nameSchema } from '../shared/fields';
import { DISCIPLINES } from '../training/vocabulary';
import { BELTS, LANGUAGES, MAX_STRIPES, VISIBILITIES } from './vocabulary';

export const rankSchema = z.object({
  belt: z.enum(BELTS),
  stripes: z.number().int().min(0).max(MAX_STRIPES),
});

/** A place from the bundled list, with its centre. */
export const citySchema = z.object({
  name: nameSchema(200),
  country: z.string().regex(/^[A-Z]{2}$/),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const profileFieldsSchema = rankSchema.extend({
  displayName: nameSchema(80),
  disciplines: z.array(z.enum(DISCIPLINES)).min(1, 'pick_one').max(DISCIPLINES.length),
  language: z.enum(LANGUAGES),
  city: citySchema.nullable(),
  weightKg: z.number().min(15).max(300).nullable(),
  partnerOptIn: z.boolean(),
  visibility: z.enum(VISIBILITIES),
});

export const profileChangeSchema = profileFieldsSchema.partial();

export const profileSchema = profileFieldsSchema.extend({
  id: z.string(),
  email: z.string(),
  /** Null until onboarding is done. */
  displayName: z.string().nullable(),
  createdAt: z.string(),
});

export type Rank = z.infer<typeof rankSchema>;
export type City = z.infer<typeof citySchema>;
export type ProfileChange = z.infer<typeof profileChangeSchema>;
export type Profile = z.infer<typeof profileSchema>;
