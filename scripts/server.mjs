// Runs the built server in this process, so that signals reach it. Arguments name its command.
import { existsSync } from 'node:fs';
import { fail, inProject } from './lib/run.mjs';

if (!existsSync(inProject('backend/dist/main.js')))
  fail('Nothing is built yet. Run `npm start` or `npm run build`.');

// npm passes a stop signal to its shell, which dies without passing it on. The server would
// be left holding the port and the data folder, so it stops when that shell is gone.
if (process.env.npm_lifecycle_event) {
  const shell = process.ppid;
  setInterval(() => process.ppid !== shell && process.kill(process.pid, 'SIGTERM'), 250).unref();
}

await import('../backend/dist/main.js');
