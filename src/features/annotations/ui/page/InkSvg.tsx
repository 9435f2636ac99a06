import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getDisplayColor } from '../../../../../ink/inkColor';
import type { InkShape } from '../../../../../ink/inkShapes';
import { formatPathData, PAGE_WIDTH_UNITS } from '../../../../../ink/inkUnits';
import type { Rect, Size } from '../../../../../protocol/geometry';
import type { PageTheme } from '../../../../../protocol/viewer/views';
import { getRectStyle } from './getRectStyle';

export interface InkLayerProps {
  /** The page's size on the screen. */
  pageSize: Size;
  /** The part of the page to cover, in the same units. */
  region: Rect;
  theme: PageTheme;
}

const ShapePath = memo(function ShapePath({ shape, theme }: { shape: InkShape; theme: PageTheme }) {
  const { outline, color, opacity } = shape;
  return (
    <Path d={formatPathData(outline)} fill={getDisplayColor(color, theme)} fillOpacity={opacity} />
  );
});

export const InkSvg = memo(function InkSvg({
  shapes,
  pageSize,
  region,
  theme,
}: InkLayerProps & { shapes: readonly InkShape[] }) {
  const { x, y, width, height } = region;
  const viewBox = [x, y, width, height].map(
    (length) => (length * PAGE_WIDTH_UNITS) / pageSize.width,
  );
  return (
    <View aria-hidden style={[getRectStyle(region), styles.layer]}>
      <Svg width="100%" height="100%" viewBox={viewBox.join(' ')} preserveAspectRatio="none">
        {shapes.map((shape) => (
          <ShapePath key={shape.strokeIndex} shape={shape} theme={theme} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  // Gives each SVG its own compositing layer in browsers, as it has its own bitmap on phones.
  layer: { backfaceVisibility: 'hidden' },
});
