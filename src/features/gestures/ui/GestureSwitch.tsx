import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { IconButton } from '../../../ui/IconButton';
import { useStore } from '../../../ui/useStore';
import { useGestures } from './GestureProvider';

export function GestureSwitch() {
  const { camera, isEnabled, setEnabled } = useGestures();
  // The preference outlasts a denial, so gestures start as soon as the user has granted access.
  const isDenied = useStore(camera.failure) === 'denied';
  const isOn = isEnabled && !isDenied;
  return (
    <IconButton
      role="switch"
      label="Gestures"
      aria-checked={isOn}
      icon={isOn ? Eye : EyeOff}
      isHighlighted={isOn}
      onPress={() => (isDenied ? camera.restartCapture({ canPrompt: true }) : setEnabled(!isOn))}
    />
  );
}
