import type { Logger } from 'pino';
import { newEpoch } from './commands/newEpoch';
import { serve } from './commands/serve';
import { readConfig, type Config } from './config';
import type { Database } from './db/database';
import { openDatabase } from './db/open';
import { StartupError } from './errors';
import { createLogger } from './logger';

type Command = (database: Database, config: Config, log: Logger, args: string[]) => Promise<void>;

const commands = new Map<string, Command>([
  ['serve', serve],
  ['new-epoch', newEpoch],
]);

async function run([name = 'serve', ...args]: string[]) {
  const command = commands.get(name);
  if (!command)
    throw new StartupError(`Unknown command "${name}". Use one of: ${[...commands.keys()].join(', ')}.`);
  const config = readConfig(process.env);
  const log = createLogger(config.LOG_LEVEL);
  const database = await openDatabase(config, log);
  try {
    await command(database, config, log, args);
  } finally {
    await database.close();
  }
}

await run(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
