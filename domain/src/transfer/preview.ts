import * as z from 'zod';
import { techniqueContentSchema } from '../learn/technique';
import { apiErrorSchema } from '../shared/errors';
import { sessionBodySchema } from '../sync/protocol';
import { DISCIPLINES } from '../training/vocabulary';
import {
  DATE_ORDERS,
  DURATION_UNITS,
  IMPORT_FIELDS,
  IMPORT_LIMITS,
  PROBLEM_CODES,
  WARNING_CODES,
} from './vocabulary';

const fieldSchema = z.enum(IMPORT_FIELDS);

export const importQuerySchema = z.object({
  dateOrder: z.enum(DATE_ORDERS).optional(),
  durationUnit: z.enum(DURATION_UNITS).optional(),
  discipline: z.enum(DISCIPLINES).optional().describe('For rows that name none. The default is bjj.'),
  sheet: z.string().max(200).optional().describe('The one sheet of a workbook to read.'),
  mapping: z
    .string()
    .transform((list) => list.split(',').map((field) => field.trim() || null))
    .pipe(z.array(fieldSchema.nullable()).max(IMPORT_LIMITS.columns))
    .optional()
    .describe('The field of each column from the left, such as `date,,duration,notes`.'),
});

/** How the file was read, so that the athlete can correct it. */
const layoutSchema = z.object({
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  columns: z.array(
    z.object({ header: z.string(), samples: z.array(z.string()), field: fieldSchema.nullable() }),
  ),
});

const rowNoteShape = { row: z.number(), value: z.string(), activity: z.string() };

export const importPreviewSchema = z.object({
  sessions: z.array(sessionBodySchema),
  /** Where each of `sessions` came from, in the same order. */
  sources: z.array(z.object({ row: z.number(), activity: z.string() })),
  /** `exportedId` is the id that an export wrote beside a title that two techniques share. */
  techniques: z.array(techniqueContentSchema.extend({ id: z.string(), exportedId: z.string().optional() })),
  problems: z.array(z.object({ ...rowNoteShape, code: z.enum(PROBLEM_CODES) })),
  warnings: z.array(z.object({ ...rowNoteShape, code: z.enum(WARNING_CODES) })),
  activities: z.array(z.object({ name: z.string(), count: z.number(), suggested: z.boolean() })),
  layout: layoutSchema,
  /** Null where the file left no choice to make. */
  dateOrder: z.enum(DATE_ORDERS).nullable(),
  durationUnit: z.enum(DURATION_UNITS).nullable(),
  intensityScale: z.number(),
  namesDisciplines: z.boolean(),
});

/** A refused file, or a question about it. */
export const importRefusalSchema = apiErrorSchema.extend({
  limit: z.number().optional(),
  /** The cell that raised the question. */
  row: z.number().optional(),
  value: z.string().optional(),
  /** Each possible answer, with the date or the minutes that it makes of `value`. */
  choices: z.array(z.object({ answer: z.string(), reading: z.union([z.string(), z.number()]) })).optional(),
  missing: z.array(fieldSchema).optional(),
  layout: layoutSchema.optional(),
});

export type ImportOptions = z.infer<typeof importQuerySchema>;
export type Layout = z.infer<typeof layoutSchema>;
export type ImportPreview = z.infer<typeof importPreviewSchema>;
export type NewTechnique = ImportPreview['techniques'][number];
export type ImportRefusalBody = z.infer<typeof importRefusalSchema>;
