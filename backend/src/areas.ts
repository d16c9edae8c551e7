import { accountRoutes } from './controllers/account';
import { progressRoutes } from './controllers/progress';
import type { Routes } from './controllers/routes';
import { systemRoutes } from './controllers/system';
import { trainingRoutes } from './controllers/training';
import { transferRoutes } from './controllers/transfer';

/** Each entry gets a scope of its own, so its hooks and body parsers reach no other area. */
export const areas: Routes[] = [
  // One line an area.
  systemRoutes,
  accountRoutes,
  trainingRoutes,
  progressRoutes,
  transferRoutes,
];
