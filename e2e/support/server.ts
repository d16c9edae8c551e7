import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

/** The built server as a process of its own, on an embedded database in a temporary folder. */
export class RunningServer {
  readonly dataDir = mkdtempSync(join(tmpdir(), 'training-hub-e2e-'));
  url = '';
  private process?: ChildProcess;

  constructor(private readonly settings: Record<string, string> = {}) {}

  /** A second start uses the same port and data. */
  async start() {
    const env = {
      ...process.env,
      DATABASE_URL: '',
      DATA_DIR: this.dataDir,
      WEB_DIR: resolve('frontend/dist'),
      PORT: this.url ? new URL(this.url).port : '0',
      REGISTRATIONS_PER_MINUTE: '10000',
      ...this.settings,
    };
    const child = spawn(process.execPath, [resolve('backend/dist/main.js'), 'serve'], {
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.process = child;
    this.url = await new Promise((found, fail) => {
      child.stdout.on('data', (output) => {
        const port = /http:\/\/(?:localhost|127\.0\.0\.1):(\d+)/.exec(String(output))?.[1];
        if (port) found(`http://127.0.0.1:${port}`);
      });
      child.once('exit', (code) =>
        fail(new Error(`The server stopped with ${code}. Has "npm run build" run?`)),
      );
    });
    return this;
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM') {
    if (!this.process?.kill(signal)) return;
    await once(this.process, 'exit');
  }

  async dispose() {
    await this.stop();
    rmSync(this.dataDir, { recursive: true, force: true });
  }
}
