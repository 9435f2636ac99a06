import { useEffect, useState } from 'react';
import { useSettings } from '../../../runtime/useRecords';
import { GESTURE_SETTINGS } from '../../../storage/schemas/gestureSettings';
import type { ReadingSession } from '../ReadingSession';

const AUTO_HIDE_DELAY_MS = 5000;

/**
 * The bars hide on each turn. They also hide shortly after gestures are switched on, because the
 * player's hands are then on the instrument, unless the user touches them first.
 */
export function useBarVisibility(session: ReadingSession, hasNotice: boolean) {
  const [areBarsVisible, setAreBarsVisible] = useState(true);
  const [interactionCount, setInteractionCount] = useState(0);
  const { isEnabled: areGesturesOn } = useSettings(GESTURE_SETTINGS);

  useEffect(
    () => session.subscribeToTurns(({ didMove }) => didMove && setAreBarsVisible(false)),
    [session],
  );

  useEffect(() => {
    if (!areGesturesOn || !areBarsVisible || hasNotice) return;
    const timer = setTimeout(() => setAreBarsVisible(false), AUTO_HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [areGesturesOn, areBarsVisible, hasNotice, interactionCount]);

  return {
    areBarsVisible,
    setAreBarsVisible,
    postponeAutoHide: () => setInteractionCount((count) => count + 1),
  };
}
