import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../errors';

const CODE_BY_STATUS: Record<number, string> = {
  403: 'not_allowed',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
};

export function handleError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply) {
  if (error instanceof ApiError) return reply.status(error.status).send(error.body);

  // Fastify's own refusals, such as broken JSON or a body that is too large.
  const status = error.statusCode ?? 500;
  if (status >= 400 && status < 500) {
    return reply
      .status(status)
      .send({ code: CODE_BY_STATUS[status] ?? 'invalid_input', message: error.message });
  }

  request.log.error(
    { err: error, method: request.method, route: request.routeOptions.url },
    'Request failed',
  );
  return reply.status(500).send({ code: 'server_error', message: 'Something went wrong on the server.' });
}
