import { findChromium } from './lib/chromium.mjs';
import { prepare } from './lib/prepare.mjs';
import { EXPO_ENV, npm } from './lib/run.mjs';

await prepare();
const CHROMIUM_PATH = await findChromium();

console.log('> Testing the rules, the server and the sync');
await npm(['exec', '--', 'vitest', 'run'], { CHROMIUM_PATH });
console.log('> Testing the screens as iOS and Android');
await npm(['test', '-w', 'frontend'], EXPO_ENV);
console.log('> Testing in the browser');
await npm(['exec', '--', 'playwright', 'test'], { CHROMIUM_PATH });
