// The API on the local network, and Expo's development server beside it. Arguments go to `expo start`.
import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { buildServer, install } from './lib/prepare.mjs';
import { EXPO_ENV, inProject } from './lib/run.mjs';

await install();
await buildServer();

const children = [];
const stopAll = () => children.forEach((child) => child.kill());
process.on('SIGINT', stopAll).on('SIGTERM', stopAll);

/** When either program ends, so does the other. */
function start(args, options) {
  const child = spawn(process.execPath, args, options);
  children.push(child);
  return child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopAll();
  });
}

function startExpo(apiPort) {
  start([inProject('node_modules/expo/bin/cli'), 'start', ...process.argv.slice(2)], {
    cwd: inProject('frontend'),
    stdio: 'inherit',
    // The app takes the host from Expo's own address, so the port is all that it needs.
    env: { ...process.env, ...EXPO_ENV, EXPO_PUBLIC_API_PORT: apiPort },
  });
}

const api = start([inProject('backend/dist/main.js'), 'serve'], {
  stdio: ['ignore', 'pipe', 'inherit'],
  env: { ...process.env, HOST: process.env.HOST || '0.0.0.0' },
});

for await (const line of createInterface(api.stdout)) {
  console.log(line);
  const port = /is running at \S+:(\d+)$/.exec(line)?.[1];
  if (port) startExpo(port);
}
