import { execSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const OUTPUT = 'dist';

execSync(`expo export --platform web --output-dir ${OUTPUT}`, {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

// Every chunk is cached ahead, so that a screen never visited still opens offline.
await generateSW({
  globDirectory: OUTPUT,
  globPatterns: ['**/*'],
  globIgnores: ['metadata.json'],
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  maximumFileSizeToCacheInBytes: 10_000_000,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api\//],
  // No skipWaiting: an open tab keeps the chunks of its own release until it closes.
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: join(OUTPUT, 'sw.js'),
});

const compressible = (await readdir(OUTPUT, { recursive: true })).filter((file) =>
  /\.(js|css|ttf)$/.test(file),
);
await Promise.all(
  compressible.map(async (file) => {
    const path = join(OUTPUT, file);
    const bytes = await readFile(path);
    const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
    await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, { params }));
    await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
  }),
);
