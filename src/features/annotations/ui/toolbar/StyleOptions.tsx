import { StyleSheet, View } from 'react-native';
import {
  HIGHLIGHTER_COLORS,
  PEN_COLORS,
  TOOL_SIZES,
  type Tool,
  type ToolSize,
  type ToolStyle,
} from '../../../../storage/schemas/annotationTools';
import { AppText } from '../../../../ui/AppText';
import { Row } from '../../../../ui/Stack';
import { MIN_TARGET_SIZE, RADIUS, useColors, useIsNarrowWindow } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/Touchable';
import { OptionButton } from './OptionButton';

const SIZE_OPTIONS: Record<ToolSize, { label: string; thickness: number; nextSize: ToolSize }> = {
  small: { label: 'Small', thickness: 2, nextSize: 'medium' },
  medium: { label: 'Medium', thickness: 5, nextSize: 'large' },
  large: { label: 'Large', thickness: 9, nextSize: 'small' },
};

interface StyleOptionsProps {
  tool: Tool;
  style: ToolStyle;
  onChange: (style: ToolStyle) => void;
}

function SizeOptions({ tool, style, onChange }: StyleOptionsProps) {
  const colors = useColors();
  const label = tool === 'note' || tool === 'stamp' ? 'Size' : 'Width';
  const renderSample = (size: ToolSize) => (
    <View
      style={[
        styles.sample,
        { height: SIZE_OPTIONS[size].thickness, backgroundColor: colors.text },
      ]}
    />
  );

  // Three buttons would need a third row, so a single one steps through the sizes.
  if (useIsNarrowWindow()) {
    const { label: sizeLabel, nextSize } = SIZE_OPTIONS[style.size];
    return (
      <Touchable
        aria-label={`${label}: ${sizeLabel}`}
        onPress={() => onChange({ ...style, size: nextSize })}
        style={styles.sizeButton}
      >
        {renderSample(style.size)}
      </Touchable>
    );
  }
  return (
    <Row role="radiogroup" aria-label={label}>
      {TOOL_SIZES.map((size) => (
        <OptionButton
          key={size}
          label={SIZE_OPTIONS[size].label}
          isSelected={size === style.size}
          onSelect={() => onChange({ ...style, size })}
        >
          {renderSample(size)}
        </OptionButton>
      ))}
    </Row>
  );
}

export function StyleOptions({ tool, style, onChange }: StyleOptionsProps) {
  const colors = useColors();
  const palette = tool === 'highlighter' ? HIGHLIGHTER_COLORS : PEN_COLORS;
  return (
    <>
      {tool === 'eraser' ? (
        <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.palette}>
          Erases ink, never the page
        </AppText>
      ) : (
        <Row role="radiogroup" aria-label="Colour">
          {Object.entries(palette).map(([name, color]) => (
            <OptionButton
              key={name}
              label={name}
              isSelected={color === style.color}
              onSelect={() => onChange({ ...style, color })}
            >
              <View
                style={[styles.swatch, { backgroundColor: color, borderColor: colors.border }]}
              />
            </OptionButton>
          ))}
        </Row>
      )}
      <SizeOptions tool={tool} style={style} onChange={onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  // As wide as the colors that it replaces, so that no other button moves.
  palette: { width: Object.keys(PEN_COLORS).length * MIN_TARGET_SIZE, textAlign: 'center' },
  swatch: { width: 24, height: 24, borderWidth: 1, borderRadius: RADIUS.full },
  sizeButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sample: { width: 22, borderRadius: RADIUS.full },
});
