// This runs before anything is installed, so it may import only Node's own modules.
import { existsSync } from 'node:fs';
import { EXPO_ENV, fail, inProject, npm, step } from './run.mjs';
import { whenStale } from './staleness.mjs';

export function install() {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major < 20 || (major === 20 && minor < 19))
    fail(`Node 20.19 or newer is needed, not ${process.version}.`);

  // `npm ci` would delete a working node_modules first.
  const command = existsSync(inProject('node_modules')) ? ['install', '--no-save'] : ['ci'];
  return whenStale({ output: 'node_modules', inputs: ['package-lock.json'] }, () =>
    step('Installing packages', () => npm([...command, '--include=dev', '--loglevel=error'])),
  );
}

export const buildServer = () =>
  whenStale({ output: 'backend/dist', inputs: ['backend', 'domain', 'package-lock.json'] }, () =>
    step('Building the server', () => npm(['run', '--silent', 'build', '-w', 'backend'])),
  );

export function buildWebApp() {
  // Expo writes these into the bundle.
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return whenStale(
    { output: 'frontend/dist', inputs: ['frontend', 'domain', 'package-lock.json'], settings },
    () => step('Building the web app', () => npm(['run', '--silent', 'build', '-w', 'frontend'], EXPO_ENV)),
  );
}

export async function prepare() {
  await install();
  await buildServer();
  await buildWebApp();
}
