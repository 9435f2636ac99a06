import { useEffect, useEffectEvent } from 'react';
import type { GestureSettings } from '../../../storage/schemas/gestureSettings';
import type { Recognition } from '../GestureRecognizer';
import { useGestures } from './GestureProvider';

interface CameraOptions {
  isActive: boolean;
  settings: GestureSettings;
  needsEveryFrame?: boolean;
  onRecognition: (recognition: Recognition) => void;
}

/** Runs the camera while `isActive` and the app is visible. New `settings` do not restart it. */
export function useCamera({
  isActive,
  settings,
  needsEveryFrame = false,
  onRecognition,
}: CameraOptions): void {
  const { camera } = useGestures();
  const getLatestSettings = useEffectEvent(() => settings);
  const handleRecognition = useEffectEvent(onRecognition);
  useEffect(() => {
    if (!isActive) return;
    return camera.addClient({
      needsEveryFrame,
      getSettings: () => getLatestSettings(),
      onRecognition: (recognition) => handleRecognition(recognition),
    });
  }, [camera, isActive, needsEveryFrame]);
}
