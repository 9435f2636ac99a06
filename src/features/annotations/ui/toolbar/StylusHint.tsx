import Pointer from 'lucide-react-native/icons/pointer';
import { StyleSheet } from 'react-native';
import { useSettings } from '../../../../runtime/useRecords';
import { GESTURE_SETTINGS } from '../../../../storage/schemas/gestureSettings';
import { AppText } from '../../../../ui/AppText';
import { Icon } from '../../../../ui/Icon';
import { Row } from '../../../../ui/Stack';
import { RADIUS, SPACING, useColors } from '../../../../ui/theme';

/** Tells a newcomer without a stylus why a finger leaves no mark. */
export function StylusHint() {
  const colors = useColors();
  if (useSettings(GESTURE_SETTINGS).fingerDraws) return null;
  return (
    <Row gap="sm" style={[styles.hint, { backgroundColor: colors.accentMuted }]}>
      <Icon icon={Pointer} color="accent" />
      <AppText variant="caption" style={styles.text}>
        A stylus or mouse draws. To draw with a finger, tap this hand in the toolbar.
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    margin: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
