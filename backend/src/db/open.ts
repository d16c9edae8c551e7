import type { Logger } from 'pino';
import type { Config } from '../config';
import type { Database } from './database';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

export const openDatabase = (config: Config, log: Logger): Promise<Database> =>
  config.DATABASE_URL ? openPostgres(config.DATABASE_URL, log) : openEmbedded(config.DATA_DIR, log);
