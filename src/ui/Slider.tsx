import CommunitySlider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { clampNumber } from '../../protocol/numbers';
import { AppText } from './AppText';
import { Column, Row } from './Stack';
import { MIN_TARGET_SIZE, useColors } from './theme';

interface SliderProps {
  label: string;
  value: number;
  /** The value as the user reads it, such as "250 ms". */
  valueText: string;
  min: number;
  max: number;
  step?: number;
  /** Called for each value during a drag. */
  onChange: (value: number) => void;
  /** Called at the end of a drag, and for each key press. */
  onCommit?: (value: number) => void;
}

const STEP_COUNT_BY_INPUT: Record<string, number> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -Infinity,
  End: Infinity,
};

/** The library's slider ignores the keyboard, so a wrapper takes the role and the keys. */
export function Slider({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
  onCommit,
}: SliderProps) {
  const colors = useColors();

  function applyInput(inputName: string): boolean {
    const stepCount = STEP_COUNT_BY_INPUT[inputName];
    if (stepCount === undefined) return false;
    const nextValue = clampNumber(value + stepCount * step, min, max);
    onChange(nextValue);
    onCommit?.(nextValue);
    return true;
  }

  return (
    <View
      accessible
      tabIndex={0}
      role="slider"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={(event) => applyInput(event.nativeEvent.actionName)}
      onKeyDown={(event) => {
        if (applyInput(event.nativeEvent.key)) event.preventDefault();
      }}
    >
      <View aria-hidden>
        <CommunitySlider
          testID={`${label} slider`}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          tapToSeek
          onValueChange={onChange}
          onSlidingComplete={onCommit}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

/** A slider under its label and value. */
export function SliderField(props: SliderProps) {
  return (
    <Column>
      <Row aria-hidden gap="md">
        <AppText style={styles.label}>{props.label}</AppText>
        <AppText variant="bodyStrong">{props.valueText}</AppText>
      </Row>
      <Slider {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TARGET_SIZE }, label: { flex: 1 } });
