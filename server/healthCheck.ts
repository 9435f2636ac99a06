const SUCCESS_LIFETIME_MS = 1000;

/**
 * `/health` needs no key, so its requests share one running `queryDatabase`, and reuse a success for
 * `SUCCESS_LIFETIME_MS`. A rate limit would report a busy instance as unhealthy.
 */
export function createHealthCheck(queryDatabase: () => Promise<unknown>): () => Promise<void> {
  let runningQuery: Promise<unknown> | null = null;
  let lastSuccessMs = -Infinity;
  return async () => {
    if (performance.now() - lastSuccessMs < SUCCESS_LIFETIME_MS) return;
    runningQuery ??= queryDatabase().finally(() => (runningQuery = null));
    await runningQuery;
    lastSuccessMs = performance.now();
  };
}
