import type { GestureChoice } from '../../../storage/schemas/gestureSettings';

export const GESTURE_LABELS: Record<GestureChoice, string> = {
  rightWink: 'Right wink',
  leftWink: 'Left wink',
  mouthOpen: 'Mouth open',
  mouthRight: 'Mouth right',
  mouthLeft: 'Mouth left',
  headTiltRight: 'Head tilt right',
  headTiltLeft: 'Head tilt left',
  browRaise: 'Raised brows',
  none: 'None',
};

export const DIRECTION_LABELS = { forward: 'Forward', back: 'Back' };
