import * as z from 'zod';
import { apiErrorSchema } from '../shared/errors';
import { idSchema } from '../shared/fields';
import { sessionContentSchema } from '../training/session';
import { lineageSchema } from './records';
import { RECORD_TYPES, SYNC_LIMITS, WRITABLE_TYPES } from './vocabulary';

const sessionEditSchema = sessionContentSchema.extend(lineageSchema.shape);

/** With no `editId` this is the plain form, which is ordered by `updatedAt` alone. */
export const sessionBodySchema = sessionEditSchema.partial({ createdAt: true, editId: true });

export const sessionReplySchema = z.object({
  syncState: z.enum(['synced', 'conflict']),
  current: sessionEditSchema,
  conflicts: z.array(sessionEditSchema),
});

/** Each edit is checked on its own, so that one bad record does not hold up the rest. */
export const pushSchema = z.object({
  edits: z
    .array(z.object({ type: z.enum(WRITABLE_TYPES), id: idSchema, edit: z.record(z.string(), z.unknown()) }))
    .max(SYNC_LIMITS.editsPerPush),
});

/** One result an edit, in the same order: the stamp that was stored, or why it was refused for good. */
export const pushReplySchema = z.object({
  results: z.array(z.union([z.object({ updatedAt: z.string() }), z.object({ error: apiErrorSchema })])),
});

export const pullQuerySchema = z.object({ cursor: z.string().max(200).optional() });

/** A cursor from another epoch is answered from the start. */
export const pullReplySchema = z.object({
  epoch: z.string(),
  changes: z.array(
    z.object({ type: z.enum(RECORD_TYPES), id: idSchema, heads: z.array(lineageSchema.loose()) }),
  ),
  cursor: z.string(),
  hasMore: z.boolean(),
});

export type SessionBody = z.infer<typeof sessionBodySchema>;
export type SessionReply = z.infer<typeof sessionReplySchema>;
export type PushedEdit = z.infer<typeof pushSchema>['edits'][number];
export type PushResult = z.infer<typeof pushReplySchema>['results'][number];
export type PullReply = z.infer<typeof pullReplySchema>;
