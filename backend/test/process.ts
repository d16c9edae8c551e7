import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('../src/main.ts', import.meta.url));
const running = new Set<ChildProcess>();

/** The server's command line, as a process of its own on a free loopback port. */
export function runCommand(command: string, settings: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN, command], {
    env: { ...process.env, PORT: '0', HOST: '127.0.0.1', DATABASE_URL: '', ...settings },
  });
  running.add(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => {
    running.delete(child);
    return { code: code as number | null, output };
  });
  return { child, ended, output: () => output };
}

export async function startServerProcess(settings: Record<string, string>) {
  const { child, ended, output } = runCommand('serve', settings);
  const address = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const found = /is running at (\S+)\n/.exec(output());
      if (found) resolve(found[1]);
    });
    void ended.then(() => reject(new Error(`The server did not start:\n${output()}`)));
  });

  async function call(method: string, path: string, token = '', body?: object) {
    const headers = { authorization: `Bearer ${token}`, ...(body && { 'content-type': 'application/json' }) };
    const reply = await fetch(`${address}/api${path}`, { method, headers, body: JSON.stringify(body) });
    return { status: reply.status, body: (await reply.json()) as any };
  }

  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  return { address, call, stop };
}

export const killLeftovers = () =>
  Promise.all([...running].map((child) => child.kill('SIGKILL') && once(child, 'close')));
