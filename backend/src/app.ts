import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Config } from './config';
import type { Clock, Context } from './context';
import type { Database } from './db/database';
import { serveApi } from './http/api';
import { setBrowserPolicy } from './http/browserPolicy';
import { handleError } from './http/errorHandler';
import { serveWebApp } from './http/webApp';
import { createAccessTokens } from './security/accessTokens';
import { initInstallation, removeExpiredRows } from './services/system';

const CLEAN_UP_INTERVAL_MS = 3_600_000;
// Long enough for a large import on a weak signal.
const REQUEST_TIMEOUT_MS = 300_000;

export interface AppOptions {
  database: Database;
  clock: Clock;
  config: Config;
  log: FastifyBaseLogger;
}

/** The whole server, not yet listening. The caller closes the database after the app. */
export async function buildApp({
  database: { db },
  clock,
  config,
  log,
}: AppOptions): Promise<FastifyInstance> {
  const accessTokens = createAccessTokens(await initInstallation(db), clock);
  const context: Context = { db, clock, config, accessTokens };

  const app = fastify({
    loggerInstance: log,
    // Fastify's own request lines hold the full address, which may be a signed link.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUST_PROXY ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  app.setErrorHandler(handleError);
  if (config.LOG_LEVEL === 'debug') {
    app.addHook('onResponse', async ({ method, routeOptions, log }, { statusCode, elapsedTime }) =>
      log.debug({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) }, 'Answered'),
    );
  }

  await setBrowserPolicy(app);
  await app.register((api) => serveApi(api, context), { prefix: '/api' });
  await app.register((web) => serveWebApp(web, config.WEB_DIR));

  const cleanUp = () =>
    removeExpiredRows(context).catch((err: unknown) => log.error({ err }, 'Clean-up failed'));
  const timer = setInterval(cleanUp, CLEAN_UP_INTERVAL_MS).unref();
  app.addHook('onClose', async () => clearInterval(timer));
  return app;
}
