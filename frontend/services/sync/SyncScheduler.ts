const FIRST_RETRY_MS = 2_000;
const LONGEST_WAIT_MS = 60_000;

/** Runs one sync at a time: when asked, sooner and then later after failures, and once a minute. */
export class SyncScheduler {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private running = false;
  private askedAgain = false;
  private stopped = false;

  constructor(private readonly sync: () => Promise<void>) {}

  request(): void {
    if (this.stopped) return;
    if (this.running) this.askedAgain = true;
    else void this.run();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private async run(): Promise<void> {
    clearTimeout(this.timer);
    this.running = true;
    this.askedAgain = false;
    try {
      await this.sync();
      this.failures = 0;
    } catch {
      this.failures += 1;
    }
    this.running = false;
    if (this.askedAgain) this.request();
    else if (!this.stopped) this.timer = setTimeout(() => this.request(), this.nextWait());
  }

  private nextWait(): number {
    if (this.failures === 0) return LONGEST_WAIT_MS;
    // The jitter keeps a whole gym from retrying in step.
    return Math.min(LONGEST_WAIT_MS, FIRST_RETRY_MS * 2 ** (this.failures - 1)) * (0.75 + Math.random() / 4);
  }
}
