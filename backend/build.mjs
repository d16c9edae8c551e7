import { cp, readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: { main: 'src/main.ts', previewWorker: 'src/services/transfer/previewJob.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // Libraries load from node_modules, beside their WebAssembly and native files.
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@hub/')),
});
await cp('src/db/migrations', 'dist/migrations', { recursive: true });
