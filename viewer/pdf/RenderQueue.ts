export interface RenderJob<Result> {
  /** Jobs with equal keys have equal results. */
  key: string;
  render: (signal: AbortSignal) => Promise<Result>;
}

interface Request<Result> {
  job: RenderJob<Result>;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * The render order and the bound on memory. One job runs at a time: the requested one, and then the
 * prepared ones in order. Only the displayed result and the prepared results are kept.
 */
export class RenderQueue<Result extends { dispose(): void }> {
  private readonly results = new Map<string, Result>();
  private preparedJobs: RenderJob<Result>[] = [];
  private request: Request<Result> | null = null;
  private displayedKey: string | null = null;
  private running: { key: string; controller: AbortController } | null = null;

  /** Returns the result to display now. Calls must not overlap. */
  requestResult(job: RenderJob<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.request = { job, resolve, reject };
      this.scheduleNextJob();
    });
  }

  prepareJobs(jobs: RenderJob<Result>[]): void {
    this.preparedJobs = jobs;
    for (const [key, result] of this.results) {
      if (this.isNeeded(key)) continue;
      this.results.delete(key);
      result.dispose();
    }
    this.scheduleNextJob();
  }

  /** Lets the next `prepareJobs` evict the displayed result. */
  releaseDisplayedResult(): void {
    this.displayedKey = null;
  }

  private isNeeded(key: string): boolean {
    return (
      key === this.displayedKey ||
      key === this.request?.job.key ||
      this.preparedJobs.some((job) => job.key === key)
    );
  }

  private scheduleNextJob(): void {
    const requestedResult = this.request && this.results.get(this.request.job.key);
    if (this.request && requestedResult) {
      this.displayedKey = this.request.job.key;
      this.request.resolve(requestedResult);
      this.request = null;
    }

    if (this.running) {
      const { key, controller } = this.running;
      const blocksRequest = this.request !== null && this.request.job.key !== key;
      if (blocksRequest || !this.isNeeded(key)) controller.abort();
      return;
    }
    const nextJob =
      this.request?.job ?? this.preparedJobs.find(({ key }) => !this.results.has(key));
    if (nextJob) void this.runJob(nextJob);
  }

  private async runJob({ key, render }: RenderJob<Result>): Promise<void> {
    const controller = new AbortController();
    this.running = { key, controller };
    try {
      const result = await render(controller.signal);
      if (this.isNeeded(key)) this.results.set(key, result);
      else result.dispose();
    } catch (error) {
      if (!controller.signal.aborted) this.failJob(key, error);
    }
    this.running = null;
    this.scheduleNextJob();
  }

  /** A prepared job fails silently. It runs again, and reports its error, if it is requested. */
  private failJob(key: string, error: unknown): void {
    this.preparedJobs = this.preparedJobs.filter((job) => job.key !== key);
    if (this.request?.job.key !== key) return;
    this.request.reject(error);
    this.request = null;
  }
}
