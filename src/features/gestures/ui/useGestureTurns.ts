import type { Direction } from '../../../../protocol/viewer/views';
import { useSettings } from '../../../runtime/useRecords';
import { GESTURE_SETTINGS } from '../../../storage/schemas/gestureSettings';
import { useGestures } from './GestureProvider';
import { useCamera } from './useCamera';

/** Runs the camera while `isActive`, gestures are on and the app is visible. */
export function useGestureTurns(isActive: boolean, onTurn: (direction: Direction) => void): void {
  const { isEnabled } = useGestures();
  useCamera({
    isActive: isActive && isEnabled,
    settings: useSettings(GESTURE_SETTINGS),
    onRecognition({ event }) {
      if (event) onTurn(event.direction);
    },
  });
}
