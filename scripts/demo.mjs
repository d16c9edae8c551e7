import { prepare } from './lib/prepare.mjs';
import { inProject, run } from './lib/run.mjs';

// Made-up accounts must never land in a real database.
Object.assign(process.env, { DATA_DIR: inProject('data-demo'), DATABASE_URL: '' });

await prepare();
await run(process.execPath, ['--import', 'tsx', 'bench/seedDemo.ts']);
console.log('> Starting the server');
await import('./server.mjs');
