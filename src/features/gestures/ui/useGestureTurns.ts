import type { Direction } from '../../../../protocol/viewer/views';

/** Runs the camera while `isActive`, gestures are on and the app is visible. */
export const useGestureTurns: (
  isActive: boolean,
  onTurn: (direction: Direction) => void,
) => void = () => undefined;
