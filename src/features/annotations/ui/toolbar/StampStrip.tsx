import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getOutlineBounds } from '../../../../../ink/inkShapes';
import { formatPathData } from '../../../../../ink/inkUnits';
import { getStampOutline } from '../../../../../ink/stamps/stampOutline';
import {
  STAMP_NAMES,
  STAMP_UNITS_PER_EM,
  STAMPS,
  type StampName,
} from '../../../../../ink/stamps/stamps';
import { Row } from '../../../../ui/Stack';
import { MIN_TARGET_SIZE, SPACING, useColors } from '../../../../ui/theme';
import { OptionButton } from './OptionButton';

const GLYPH_SIZE = 30;
/** Small symbols are enlarged no further than this, so that they stay recognizably small. */
const MIN_VIEW_BOX_SIZE = 0.6 * STAMP_UNITS_PER_EM;

const StampGlyph = memo(function StampGlyph({ name }: { name: StampName }) {
  const outline = getStampOutline(name, { x: 0, y: 0 }, STAMP_UNITS_PER_EM);
  const { width, height } = getOutlineBounds(outline);
  const size = Math.max(width, height, MIN_VIEW_BOX_SIZE);
  return (
    <Svg
      width={GLYPH_SIZE}
      height={GLYPH_SIZE}
      viewBox={[-size / 2, -size / 2, size, size].join(' ')}
    >
      <Path d={formatPathData(outline)} fill={useColors().text} />
    </Svg>
  );
});

interface StampStripProps {
  stamp: StampName;
  isVertical: boolean;
  onChange: (stamp: StampName) => void;
}

/** Covers as little music as it can: one scrolling row, or a palette beside the page. */
export function StampStrip({ stamp, isVertical, onChange }: StampStripProps) {
  const colors = useColors();
  return (
    <ScrollView
      horizontal={!isVertical}
      style={[
        isVertical ? styles.palette : styles.strip,
        { backgroundColor: colors.surface, borderColor: colors.divider },
      ]}
    >
      <Row role="radiogroup" aria-label="Symbol" wrap={isVertical} style={styles.stamps}>
        {STAMP_NAMES.map((name) => (
          <OptionButton
            key={name}
            label={STAMPS[name].label}
            isSelected={name === stamp}
            onSelect={() => onChange(name)}
          >
            <StampGlyph name={name} />
          </OptionButton>
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { borderTopWidth: 1, borderBottomWidth: 1, marginVertical: -1 },
  // No wider than the page can be pulled aside.
  palette: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2 * MIN_TARGET_SIZE + SPACING.md,
    borderRightWidth: 1,
  },
  stamps: { justifyContent: 'center', padding: SPACING.xs },
});
