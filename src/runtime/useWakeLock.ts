import { useEffect } from 'react';
import { useStore } from '../ui/useStore';
import { useRuntime } from './RuntimeContext';

/** Keeps the screen on while `isActive`. */
export function useWakeLock(isActive: boolean): void {
  const { wakeLock, appVisibility } = useRuntime().services;
  // Browsers drop the lock when the page is hidden, so it is acquired again on each return.
  const isVisible = useStore(appVisibility);
  useEffect(() => {
    if (!isActive || !isVisible) return;
    wakeLock.acquire();
    return () => wakeLock.release();
  }, [isActive, isVisible, wakeLock]);
}
