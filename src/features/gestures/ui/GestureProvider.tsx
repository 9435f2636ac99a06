import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { GESTURE_SETTINGS } from '../../../storage/schemas/gestureSettings';
import { getSettings, updateSettings } from '../../../storage/settings';
import { createRequiredContext } from '../../../ui/createRequiredContext';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { GestureCamera } from '../GestureCamera';

interface Gestures {
  camera: GestureCamera;
  /** The position of the Gestures switch. */
  isEnabled: boolean;
  setEnabled: (isEnabled: boolean) => void;
}

const [GestureContext, useGestures] = createRequiredContext<Gestures>('GestureContext');
export { useGestures };

export function GestureProvider({ children }: PropsWithChildren) {
  const { services, database } = useRuntime();
  const { faceTracker, appVisibility } = services;
  const dialogs = useDialogs();
  const [camera] = useState(() => new GestureCamera(faceTracker));
  // Held in memory, so that the switch works even when the storage is full.
  const [isEnabled, setIsEnabled] = useState(getSettings(database, GESTURE_SETTINGS).isEnabled);

  useEffect(() => {
    const reportVisibility = () => camera.setAppVisible(appVisibility.getState());
    reportVisibility();
    return appVisibility.subscribe(reportVisibility);
  }, [camera, appVisibility]);

  const gestures = useMemo<Gestures>(
    () => ({
      camera,
      isEnabled,
      setEnabled(nextIsEnabled) {
        setIsEnabled(nextIsEnabled);
        dialogs.reportFailure(
          'The Gestures switch will not be remembered.',
          updateSettings(database, GESTURE_SETTINGS, { isEnabled: nextIsEnabled }),
        );
      },
    }),
    [camera, isEnabled, database, dialogs],
  );
  return <GestureContext value={gestures}>{children}</GestureContext>;
}
