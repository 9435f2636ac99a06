import type { CameraFailure } from '../../../ports/FaceTracker';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { useStore } from '../../../ui/useStore';
import { useGestures } from './GestureProvider';

const FAILURE_MESSAGES: Record<CameraFailure, { title: string; description: string }> = {
  denied: {
    title: 'Camera access is needed for hands-free turning',
    description: 'Allow the camera in your settings. Its pictures are never stored or sent.',
  },
  missing: {
    title: 'No camera that can follow your face was found',
    description: 'You can still turn pages by touch, with the keyboard or with a pedal.',
  },
  busy: {
    title: 'The camera is in use by another app',
    description: 'Close that app, or end its call, then try again.',
  },
  failed: {
    title: 'Face tracking could not run',
    description: 'Try again. Until then you can turn pages by touch or with a pedal.',
  },
};

const BROWSER_PERMISSION_STEPS =
  'Select the icon beside the address of this page, open its site settings, and set Camera to Allow. The pictures are never stored or sent.';

/** Explains why the camera is not running. By default, dismissing it switches gestures off. */
export function CameraNotice({ onDismiss }: { onDismiss?: () => void }) {
  const { openSystemSettings } = useRuntime().services.faceTracker;
  const { camera, setEnabled } = useGestures();
  const failure = useStore(camera.failure);
  if (!failure) return null;

  const { title, description } = FAILURE_MESSAGES[failure];
  const isDenied = failure === 'denied';
  return (
    <Notice
      severity="warning"
      title={title}
      description={isDenied && !openSystemSettings ? BROWSER_PERMISSION_STEPS : description}
      onDismiss={onDismiss ?? (() => setEnabled(false))}
    >
      {isDenied && openSystemSettings && (
        <Button variant="primary" label="Open Settings" onPress={openSystemSettings} />
      )}
      <Button label="Try again" onPress={() => camera.restartCapture({ canPrompt: true })} />
    </Notice>
  );
}
