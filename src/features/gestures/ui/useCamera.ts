import { useEffect, useEffectEvent } from 'react';
import type { GestureSettings } from '../../../storage/schemas/gestureSettings';
import type { Recognition } from '../GestureRecognizer';
import { useGestures } from './GestureProvider';

/** Runs the camera while `isActive` and the app is visible. New `settings` do not restart it. */
export function useCamera(
  isActive: boolean,
  settings: GestureSettings,
  onRecognition: (recognition: Recognition) => void,
): void {
  const { camera } = useGestures();
  const getLatestSettings = useEffectEvent(() => settings);
  const handleRecognition = useEffectEvent(onRecognition);
  useEffect(() => {
    if (!isActive) return;
    return camera.addClient({
      getSettings: () => getLatestSettings(),
      onRecognition: (recognition) => handleRecognition(recognition),
    });
  }, [camera, isActive]);
}
