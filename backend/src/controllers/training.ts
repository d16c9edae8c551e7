import { idSchema } from '@hub/domain/shared/fields';
import {
  pullQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushSchema,
  sessionBodySchema,
  sessionReplySchema,
} from '@hub/domain/sync/protocol';
import { SYNC_LIMITS } from '@hub/domain/sync/vocabulary';
import * as z from 'zod';
import { readSession, saveSession } from '../services/training/sessions';
import { pullChanges, pushEdits } from '../services/training/sync';
import type { Routes } from './routes';

const params = z.object({ id: idSchema });

// A session with every field at its limit takes about 1.2 MB.
const SESSION_BYTES = 2_000_000;

export const trainingRoutes: Routes = (api, context) => {
  api.put(
    '/sessions/:id',
    {
      bodyLimit: SESSION_BYTES,
      schema: {
        summary: 'Save a session',
        params,
        body: sessionBodySchema,
        response: { 200: sessionReplySchema },
      },
    },
    ({ userId, params, body }) => saveSession(context, userId, params.id, body),
  );

  api.get(
    '/sessions/:id',
    { schema: { summary: 'Read a session', params, response: { 200: sessionReplySchema } } },
    ({ userId, params }) => readSession(context, userId, params.id),
  );

  api.get(
    '/sync',
    {
      schema: {
        summary: 'Pull changed records',
        querystring: pullQuerySchema,
        response: { 200: pullReplySchema },
      },
    },
    ({ userId, query }) => pullChanges(context, userId, query.cursor),
  );

  api.post(
    '/sync',
    {
      bodyLimit: SYNC_LIMITS.bytesPerPush,
      schema: { summary: 'Push edits', body: pushSchema, response: { 200: pushReplySchema } },
    },
    async ({ userId, body }) => ({ results: await pushEdits(context, userId, body.edits) }),
  );
};
