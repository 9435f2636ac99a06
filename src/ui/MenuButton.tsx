import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { IconButton } from './IconButton';

export function MenuButton({ subject, onPress }: { subject: string; onPress?: () => void }) {
  return (
    <IconButton
      icon={Ellipsis}
      label={`More actions for ${subject}`}
      color="textMuted"
      onPress={onPress}
    />
  );
}
