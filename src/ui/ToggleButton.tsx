import type { LucideIcon } from 'lucide-react-native';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { SPACING } from './theme';

interface ToggleButtonProps {
  icon: LucideIcon;
  label: string;
  showsLabel?: boolean;
  isOn: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A switch for a toolbar. */
export function ToggleButton({ showsLabel, isOn, ...props }: ToggleButtonProps) {
  const switchProps = { ...props, role: 'switch', 'aria-checked': isOn } as const;
  if (showsLabel)
    return (
      <Button
        {...switchProps}
        variant={isOn ? 'selected' : 'secondary'}
        style={{ paddingHorizontal: SPACING.md }}
      />
    );
  return <IconButton {...switchProps} isHighlighted={isOn} />;
}
