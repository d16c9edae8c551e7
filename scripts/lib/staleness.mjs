import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { inProject } from './run.mjs';

const NOT_SOURCE = /^(node_modules|dist|android|ios|test|\.expo)$|\.(test\.tsx?|d\.ts|tsbuildinfo)$/;

function sourceFiles(path) {
  if (!statSync(inProject(path)).isDirectory()) return [path];
  return readdirSync(inProject(path))
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => sourceFiles(`${path}/${name}`));
}

// By content, since a checkout or a copy changes modification times.
function hashOf(inputs, settings) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of inputs.flatMap(sourceFiles))
    hash.update(`\0${file}\0`).update(readFileSync(inProject(file)));
  return hash.digest('hex');
}

/** Runs `make` unless the `output` folder was made, to the end, from these inputs and settings. */
export async function whenStale({ output, inputs, settings = [] }, make) {
  const stamp = inProject(`${output}/.made-from`);
  const hash = hashOf(inputs, settings);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === hash) return;
  rmSync(stamp, { force: true });
  await make();
  writeFileSync(stamp, hash);
}
