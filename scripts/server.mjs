// Runs the built server in this process, so that signals reach it. Arguments name its command.
import { existsSync } from 'node:fs';
import { fail, inProject } from './lib/run.mjs';

if (!existsSync(inProject('backend/dist/main.js')))
  fail('Nothing is built yet. Run `npm start` or `npm run build`.');

await import('../backend/dist/main.js');
