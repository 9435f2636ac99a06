import type { ReadableStore } from '../../core/store';
import type {
  AppVisibility,
  Connectivity,
  Haptics,
  InstanceLock,
  WakeLock,
} from '../../ports/device';

export function createHaptics(): Haptics {
  return {
    playTick() {
      // Safari has no Vibration API.
      if ('vibrate' in navigator) navigator.vibrate(12);
    },
  };
}

export function createWakeLock(): WakeLock {
  let sentinel: Promise<WakeLockSentinel | null> = Promise.resolve(null);
  return {
    acquire() {
      // The browser may refuse, for example to save a low battery. Reading continues without it.
      sentinel = navigator.wakeLock.request('screen').catch(() => null);
    },
    release() {
      void sentinel.then((lock) => lock?.release());
    },
  };
}

function observeEvents(
  target: EventTarget,
  eventNames: string[],
  getState: () => boolean,
): ReadableStore<boolean> {
  return {
    getState,
    subscribe(listener) {
      const controller = new AbortController();
      for (const name of eventNames) {
        target.addEventListener(name, () => listener(), { signal: controller.signal });
      }
      return () => controller.abort();
    },
  };
}

export function createAppVisibility(): AppVisibility {
  return observeEvents(
    document,
    ['visibilitychange'],
    () => document.visibilityState === 'visible',
  );
}

export function createConnectivity(): Connectivity {
  return observeEvents(window, ['online', 'offline'], () => navigator.onLine);
}

/** Holds a Web Lock until the tab closes. */
export function createInstanceLock(): InstanceLock {
  const requestLock = (options: LockOptions) =>
    new Promise<boolean>((resolve, reject) => {
      const holdLock = (lock: Lock | null) => {
        resolve(lock !== null);
        return lock && new Promise<never>(() => undefined);
      };
      navigator.locks.request('library', options, holdLock).catch(reject);
    });
  return {
    tryAcquire: () => requestLock({ ifAvailable: true }),
    async waitAndAcquire() {
      await requestLock({});
    },
  };
}
