import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { SPACING, type ColorName } from '../../../ui/theme';

interface IconCaptionProps {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
  maxLineCount?: number;
}

export function IconCaption({
  icon,
  text,
  color = 'textMuted',
  maxLineCount = 2,
}: IconCaptionProps) {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon icon={icon} size={14} color={color} />
      </View>
      <AppText variant="caption" color={color} numberOfLines={maxLineCount} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.xs },
  icon: { paddingTop: 3 },
  text: { flex: 1 },
});
