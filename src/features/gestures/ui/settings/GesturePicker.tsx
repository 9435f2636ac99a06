import { StyleSheet } from 'react-native';
import type { GestureChoice } from '../../../../storage/schemas/gestureSettings';
import { AppText } from '../../../../ui/AppText';
import { Column, Row } from '../../../../ui/Stack';
import { MIN_TARGET_SIZE, RADIUS, SPACING, useColors } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/Touchable';
import { GESTURE_LABELS } from '../gestureLabels';

const CHOICE_ROWS: GestureChoice[][] = [
  ['leftWink', 'rightWink', 'browRaise'],
  ['mouthLeft', 'mouthRight', 'mouthOpen'],
  ['headTiltLeft', 'headTiltRight', 'none'],
];

interface GesturePickerProps {
  label: string;
  value: GestureChoice;
  onChange: (value: GestureChoice) => void;
}

export function GesturePicker({ label, value, onChange }: GesturePickerProps) {
  const colors = useColors();
  const renderChoice = (choice: GestureChoice) => (
    <Touchable
      key={choice}
      role="radio"
      aria-checked={choice === value}
      onPress={() => onChange(choice)}
      style={[
        styles.choice,
        { backgroundColor: choice === value ? colors.accent : colors.surfaceMuted },
      ]}
    >
      <AppText
        variant="captionStrong"
        color={choice === value ? 'onAccent' : 'text'}
        style={styles.choiceLabel}
      >
        {GESTURE_LABELS[choice]}
      </AppText>
    </Touchable>
  );
  return (
    <Column role="radiogroup" aria-label={label} gap="xs">
      <AppText variant="bodyStrong">{label}</AppText>
      {CHOICE_ROWS.map((choices) => (
        <Row key={choices.join()} gap="xs" style={styles.row}>
          {choices.map(renderChoice)}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  choice: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  choiceLabel: { textAlign: 'center' },
});
