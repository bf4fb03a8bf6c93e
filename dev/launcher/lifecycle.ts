type Cleanup = () => unknown;

/** Collects what must be stopped, and signals when to stop it. */
export class Lifecycle {
  private readonly abortController = new AbortController();
  private readonly cleanups: Cleanup[] = [];
  readonly signal = this.abortController.signal;
  /** The error that caused the shutdown. Undefined after a requested shutdown. */
  failure: unknown;

  addCleanup(cleanup: Cleanup): void {
    this.cleanups.push(cleanup);
  }

  /** Only the first call counts: later failures are effects of the shutdown itself. */
  requestShutdown(failure?: unknown): void {
    if (this.signal.aborted) return;
    this.failure = failure;
    this.abortController.abort();
  }

  /** Runs the cleanups in reverse order of registration. */
  async runCleanups(): Promise<void> {
    for (const cleanup of this.cleanups.toReversed()) await cleanup();
  }
}
