import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import { apiErrorSchema } from '@hub/domain/shared/errors';
import type { FastifyInstance, FastifySchemaCompiler } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { areas } from '../areas';
import type { Context } from '../context';
import { invalidInput } from '../errors';
import { guardRoutes } from '../security/guard';

const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input: unknown) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error: invalidInput(error.issues) } : { value: data };
  };

const describeRoutes = (api: FastifyInstance) =>
  api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Martial Arts Training Hub', version: '0.1.0' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) => {
      const { schema = {}, route } = document;
      const security = route.config?.public ? [] : [{ token: [] }];
      const response = { ...(schema.response ?? { 200: z.unknown() }), '4xx': apiErrorSchema };
      return jsonSchemaTransform({ ...document, schema: { ...schema, security, response } });
    },
  });

/** Everything under /api. */
export async function serveApi(api: FastifyInstance, context: Context) {
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  await describeRoutes(api);
  // The fastest gzip level already shrinks a page of sessions severalfold.
  await api.register(compress, {
    encodings: ['gzip'],
    threshold: 8_192,
    zlibOptions: { level: constants.Z_BEST_SPEED },
    globalDecompression: false,
  });
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  guardRoutes(api, context);
  for (const routes of areas) {
    await api.register(async (scope) => routes(scope.withTypeProvider<ZodTypeProvider>(), context));
  }
}
