import { useSyncExternalStore } from 'react';
import type { Recognition } from '../GestureRecognizer';
import { useGestures } from './GestureProvider';

/** Reads a value from the latest frame, and renders again only when that value changes. */
export function useRecognition<Value>(
  selectValue: (recognition: Recognition) => Value,
): Value | null {
  const { recognition } = useGestures().camera;
  return useSyncExternalStore(recognition.subscribe, () => {
    const latest = recognition.getState();
    return latest && selectValue(latest);
  });
}
