import { ImportRefusal } from '@hub/domain/transfer/import/refusal';
import { importPreviewSchema, importQuerySchema, importRefusalSchema } from '@hub/domain/transfer/preview';
import { IMPORT_LIMITS } from '@hub/domain/transfer/vocabulary';
import { errorCodes } from 'fastify';
import * as z from 'zod';
import { createPreviewer, toApiError } from '../services/transfer/previews';
import type { Routes } from './routes';

const fileSchema = z.unknown().meta({ type: 'string', format: 'binary' });

export const transferRoutes: Routes = (api, context) => {
  const previewer = createPreviewer(context);
  api.addHook('onClose', previewer.close);

  // A file's declared type says little: pickers call a CSV anything from text to an Excel workbook.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  api.setErrorHandler((error) => {
    if (!(error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE)) throw error;
    throw toApiError(new ImportRefusal('file_too_large', { limit: IMPORT_LIMITS.bytes }));
  });

  api.post(
    '/imports/preview',
    {
      bodyLimit: IMPORT_LIMITS.bytes,
      schema: {
        summary: 'Read a CSV, TSV or xlsx file as sessions, without storing it',
        consumes: ['application/octet-stream'],
        querystring: importQuerySchema,
        body: fileSchema,
        response: { 200: importPreviewSchema, 422: importRefusalSchema },
      },
    },
    async ({ userId, body, query }, reply) => {
      const json = await previewer.preview(userId, Buffer.isBuffer(body) ? body : Buffer.alloc(0), query);
      // Fastify sends bytes as they are, past the schema that describes them.
      return reply.type('application/json; charset=utf-8').send(json as never);
    },
  );
};
