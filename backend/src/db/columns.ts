import { timestamp } from 'drizzle-orm/pg-core';

/** Moments have no database default: they come from the injected clock. */
export const moment = (name: string) => timestamp(name, { withTimezone: true, precision: 3 });
