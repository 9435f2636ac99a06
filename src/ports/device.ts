import type { Unsubscribe } from '../core/emitter';
import type { ReadableStore } from '../core/store';

export interface Haptics {
  playTick(): void;
}

export interface WakeLock {
  /** Keeps the screen on until `release` is called. */
  acquire(): void;
  release(): void;
}

export interface BackButton {
  /** Only the newest listener is called. Without any, the platform's default applies. */
  subscribe(listener: () => void): Unsubscribe;
}

/** `true` while the app is on screen. */
export type AppVisibility = ReadableStore<boolean>;

/** `true` while the device has a network connection. */
export type Connectivity = ReadableStore<boolean>;

/** Makes one running instance of the app the only writer of its storage. */
export interface InstanceLock {
  /** Resolves to `false` if another instance holds the lock. */
  tryAcquire(): Promise<boolean>;
  /** Resolves when the instance that holds the lock has closed and this one has acquired it. */
  waitAndAcquire(): Promise<void>;
}
