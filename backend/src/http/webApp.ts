import { existsSync } from 'node:fs';
import { join } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../errors';

const API_PATH = /^\/api([/?]|$)/;
/** Expo puts a hash of the content in the name of every file here. */
const HASHED_PATH = /^\/(_expo|assets)\//;
const FILE_PATH = /^[^?]*\.\w+(\?|$)/;

/** Serves the built web app, and answers for every address that no route has. */
export async function serveWebApp(app: FastifyInstance, root: string) {
  await app.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    dotfiles: 'ignore',
  });

  app.addHook('onSend', async (request, reply) => {
    const isImmutable = reply.statusCode < 400 && HASHED_PATH.test(request.url);
    reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
  });

  // The app routes its own pages. A missing file must stay a 404, or a cache would keep HTML in its place.
  app.setNotFoundHandler(({ method, url }, reply) => {
    const isRead = method === 'GET' || method === 'HEAD';
    const isPage = isRead && ![API_PATH, HASHED_PATH, FILE_PATH].some((path) => path.test(url));
    if (!isPage || !existsSync(join(root, 'index.html'))) throw notFound();
    return reply.sendFile('index.html');
  });
}
