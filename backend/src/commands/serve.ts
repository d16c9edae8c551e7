import type { Logger } from 'pino';
import { buildApp } from '../app';
import type { Config } from '../config';
import type { Database } from '../db/database';
import { StartupError } from '../errors';

const STOP_GRACE_MS = 10_000;

// The listeners stay, since Ctrl-C reaches the server twice: from the terminal and from npm.
const stopSignal = () =>
  new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });

/** Serves until told to stop, then lets the requests under way finish. */
export async function serve(database: Database, config: Config, log: Logger) {
  const app = await buildApp({ database, config, log, clock: Date });
  const stopped = stopSignal();
  const address = await app.listen({ port: config.PORT, host: config.HOST }).catch((error: Error) => {
    throw new StartupError(`Cannot listen there; try another PORT or HOST. (${error.message})`);
  });
  console.log(`Martial Arts Training Hub is running at ${address}`);

  await stopped;
  const deadline = setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS);
  await app.close();
  clearTimeout(deadline);
}
