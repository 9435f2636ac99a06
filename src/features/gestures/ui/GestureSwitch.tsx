import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { ToggleButton } from '../../../ui/ToggleButton';
import { useStore } from '../../../ui/useStore';
import { useGestures } from './GestureProvider';

export function GestureSwitch({ showsLabel }: { showsLabel: boolean }) {
  const { camera, isEnabled, setEnabled } = useGestures();
  // The preference outlasts a denial, so gestures start as soon as the user has granted access.
  const isDenied = useStore(camera.failure) === 'denied';
  const isOn = isEnabled && !isDenied;
  return (
    <ToggleButton
      label="Gestures"
      showsLabel={showsLabel}
      icon={isOn ? Eye : EyeOff}
      isOn={isOn}
      onPress={() => (isDenied ? camera.restartCapture({ canPrompt: true }) : setEnabled(!isOn))}
    />
  );
}
