import { directionSchema, type Direction } from '../../../protocol/viewer/views';
import {
  GESTURE_SETTINGS,
  type Gesture,
  type GestureChoice,
  type GestureSettings,
} from '../../storage/schemas/gestureSettings';

export type GesturePair = Pick<GestureSettings, 'forwardGesture' | 'backGesture'>;

const MOUTH_GESTURES: GestureChoice[] = ['mouthOpen', 'mouthLeft', 'mouthRight'];
/** Speech moves the mouth as far as a gesture does, but not for as long. */
const MOUTH_HOLD_MS = 400;

export function getAssignments(pair: GesturePair): { gesture: Gesture; direction: Direction }[] {
  return directionSchema.options.flatMap((direction) => {
    const gesture = pair[`${direction}Gesture`];
    return gesture === 'none' ? [] : [{ gesture, direction }];
  });
}

export function getDefaultHoldMs(...gestures: GestureChoice[]): number {
  const usesMouth = gestures.some((gesture) => MOUTH_GESTURES.includes(gesture));
  return usesMouth ? MOUTH_HOLD_MS : GESTURE_SETTINGS.defaults.holdMs;
}

/** Returns the new pair and its hold time. A hold at its default moves to the new pair's default. */
export function getAssignmentChanges(
  settings: GestureSettings,
  changes: Partial<GesturePair>,
): GesturePair & { holdMs: number } {
  const { forwardGesture, backGesture } = { ...settings, ...changes };
  const isHoldAtDefault =
    settings.holdMs === getDefaultHoldMs(settings.forwardGesture, settings.backGesture);
  const holdMs = isHoldAtDefault ? getDefaultHoldMs(forwardGesture, backGesture) : settings.holdMs;
  return { forwardGesture, backGesture, holdMs };
}
