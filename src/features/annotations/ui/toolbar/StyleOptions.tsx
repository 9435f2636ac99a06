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
import { MIN_TARGET_SIZE, RADIUS, useColors } from '../../../../ui/theme';
import { OptionButton } from './OptionButton';

const SIZE_OPTIONS: Record<ToolSize, { label: string; thickness: number }> = {
  small: { label: 'Small', thickness: 2 },
  medium: { label: 'Medium', thickness: 5 },
  large: { label: 'Large', thickness: 9 },
};

interface StyleOptionsProps {
  tool: Tool;
  style: ToolStyle;
  onChange: (style: ToolStyle) => void;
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
      <Row role="radiogroup" aria-label={tool === 'note' || tool === 'stamp' ? 'Size' : 'Width'}>
        {TOOL_SIZES.map((size) => {
          const { label, thickness } = SIZE_OPTIONS[size];
          return (
            <OptionButton
              key={size}
              label={label}
              isSelected={size === style.size}
              onSelect={() => onChange({ ...style, size })}
            >
              <View style={[styles.sample, { height: thickness, backgroundColor: colors.text }]} />
            </OptionButton>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // As wide as the colors that it replaces, so that no other button moves.
  palette: { width: Object.keys(PEN_COLORS).length * MIN_TARGET_SIZE, textAlign: 'center' },
  swatch: { width: 24, height: 24, borderWidth: 1, borderRadius: RADIUS.full },
  sample: { width: 22, borderRadius: RADIUS.full },
});
