import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const inProject = (path) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** Expo otherwise calls its maker's servers. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function fail(message) {
  console.error(message);
  process.exit(1);
}

/** Runs a program in the project's root, and ends this script if it fails. */
export async function run(program, args, env = {}) {
  const child = spawn(program, args, {
    cwd: inProject(''),
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  const stop = () => child.kill();
  process.on('SIGTERM', stop);
  const [code] = await once(child, 'exit').catch((error) => fail(`Cannot run ${program}: ${error.message}`));
  process.off('SIGTERM', stop);
  if (code !== 0) fail(`Failed: ${[program, ...args].join(' ')}`);
}

/** Windows cannot start `npm` without a shell, so this uses the npm that started the script. */
export function npm(args, env) {
  const cli = process.env.npm_execpath;
  return cli ? run(process.execPath, [cli, ...args], env) : run('npm', args, env);
}

const QUIET_LIMIT_MS = 15_000;

/** Announces a long step, and keeps showing that it is alive. */
export async function step(title, work) {
  const started = Date.now();
  const seconds = () => Math.round((Date.now() - started) / 1000);
  console.log(`> ${title}`);
  const timer = setInterval(() => console.log(`> ${title}: ${seconds()} s so far`), QUIET_LIMIT_MS);
  await work().finally(() => clearInterval(timer));
  console.log(`> ${title}: done in ${seconds()} s`);
}
