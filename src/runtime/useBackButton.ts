import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from './RuntimeContext';

/** Takes over Android's or the browser's Back button while `isActive`. */
export function useBackButton(isActive: boolean, onPress: () => void): void {
  const { backButton } = useRuntime().services;
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (isActive) return backButton.subscribe(() => handlePress());
  }, [backButton, isActive]);
}
