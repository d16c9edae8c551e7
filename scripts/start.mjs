import { prepare } from './lib/prepare.mjs';

await prepare();
console.log('> Starting the server');
await import('./server.mjs');
