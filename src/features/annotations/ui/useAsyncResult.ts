import { useEffect, useState } from 'react';

export interface AsyncResult<Value> {
  value?: Value;
  /** Set if the load has rejected. */
  failure?: { error: unknown; retry: () => void };
}

/** Calls `load` whenever it changes, so it must be memoized. The result is empty meanwhile. */
export function useAsyncResult<Value>(load: () => Promise<Value>): AsyncResult<Value> {
  const [settled, setSettled] = useState<AsyncResult<Value> & { load?: unknown }>({});
  useEffect(() => {
    let isCurrent = true;
    function attemptLoad(): void {
      setSettled({});
      load().then(
        (value) => {
          if (isCurrent) setSettled({ load, value });
        },
        (error: unknown) => {
          if (isCurrent) setSettled({ load, failure: { error, retry: attemptLoad } });
        },
      );
    }
    attemptLoad();
    return () => {
      isCurrent = false;
    };
  }, [load]);
  return settled.load === load ? settled : {};
}
