import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';

/** A failed query's error lists its parameters, which may be a password hash or an athlete's notes. */
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { ...describeError(error.cause), query: error.query };
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, message: error.message, stack: error.stack };
}

export const createLogger = (level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger =>
  pino({ level, serializers: { err: describeError } }, destination);
