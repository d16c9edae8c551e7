import type { Config } from './config';
import type { Db } from './db/database';
import type { AccessTokens } from './security/accessTokens';

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
}

/** What every service is handed. */
export interface Context {
  db: Db;
  clock: Clock;
  config: Config;
  accessTokens: AccessTokens;
}
