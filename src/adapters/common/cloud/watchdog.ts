import { CloudError } from '../../../core/CloudError';
import type { ProgressOptions } from '../../../ports/FileStore';

export const STALL_TIMEOUT_MS = 60_000;

/**
 * Aborts `request` when it reports no progress for `STALL_TIMEOUT_MS`, or when `signal` aborts. It
 * then rejects without waiting for `request`, because a native transfer may never settle.
 */
export function runWithWatchdog<Result>(
  request: (options: Required<ProgressOptions>) => Promise<Result>,
  { signal, onProgress }: ProgressOptions = {},
): Promise<Result> {
  if (signal?.aborted) return Promise.reject(new CloudError('cancelled'));
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    let isSettled = false;
    let timer = startTimer();

    function startTimer() {
      return setTimeout(() => abortRequest('timeout'), STALL_TIMEOUT_MS);
    }
    function reportProgress(fraction: number) {
      if (isSettled) return;
      clearTimeout(timer);
      timer = startTimer();
      onProgress?.(fraction);
    }
    function cancelRequest() {
      abortRequest('cancelled');
    }
    function abortRequest(reason: 'timeout' | 'cancelled') {
      stopWatching();
      reject(new CloudError(reason));
      controller.abort();
    }
    function stopWatching() {
      isSettled = true;
      clearTimeout(timer);
      signal?.removeEventListener('abort', cancelRequest);
    }

    signal?.addEventListener('abort', cancelRequest);
    request({ signal: controller.signal, onProgress: reportProgress })
      .finally(stopWatching)
      .then(resolve, reject);
  });
}
