import { clampNumber } from '../../../protocol/numbers';
import type { TextView } from '../../../protocol/viewer/views';
import type { Rect, Size } from '../../../protocol/geometry';

const MIN_TABLET_SIDE_PX = 600;
const PHONE_FONT_SIZE_PX = 18;
const TABLET_FONT_SIZE_PX = 20;
/** About 70 characters. */
const MAX_LINE_LENGTH_EM = 33;
const MAX_VERTICAL_LINE_LENGTH_EM = 46;
const MIN_TWO_COLUMN_LINE_LENGTH_EM = 20;
/** On a collapsed screen, narrower columns would hold a letter each and stall the layout. */
const MIN_COLUMN_SIDE_PX = 100;
const MARGIN_FRACTION = 0.06;
/** The smallest margin above the text leaves room for the camera indicator. */
const MARGIN_RANGES_PX = { horizontal: [22, 48], vertical: [30, 72] } as const;

/** Lengths are in CSS pixels. The inline axis runs along a line of text. */
export interface TextLayout {
  isScrolled: boolean;
  fontSizePx: number;
  /** The frame on the screen. Along the inline axis it includes half a gap at each end. */
  frameRect: Rect;
  columnSize: Size;
  columnGapPx: number;
  lineLengthPx: number;
}

function getMarginPx(screenLengthPx: number, [minPx, maxPx]: readonly [number, number]): number {
  return Math.round(clampNumber(screenLengthPx * MARGIN_FRACTION, minPx, maxPx));
}

/** Columns have whole-pixel sizes, so that no rounding error adds up over a long chapter. */
export function computeTextLayout(
  screen: Size,
  { fontSizePct, flow }: Pick<TextView, 'fontSizePct' | 'flow'>,
  isVertical: boolean,
): TextLayout {
  const isTablet = Math.min(screen.width, screen.height) >= MIN_TABLET_SIDE_PX;
  const fontSizePx = ((isTablet ? TABLET_FONT_SIZE_PX : PHONE_FONT_SIZE_PX) * fontSizePct) / 100;
  // Vertical lines always fit the screen's height, so there is nothing to scroll down to.
  const isScrolled = flow === 'scrolled' && !isVertical;
  const marginX = getMarginPx(screen.width, MARGIN_RANGES_PX.horizontal);
  const marginY = getMarginPx(screen.height, MARGIN_RANGES_PX.vertical);

  const fitsTwoColumns =
    screen.width > screen.height &&
    screen.width / 2 - 2 * marginX >= MIN_TWO_COLUMN_LINE_LENGTH_EM * fontSizePx;
  const columnCount = fitsTwoColumns && !isScrolled && !isVertical ? 2 : 1;
  const maxWidth = isVertical ? Infinity : MAX_LINE_LENGTH_EM * fontSizePx;
  const maxHeight = isVertical ? MAX_VERTICAL_LINE_LENGTH_EM * fontSizePx : Infinity;
  const columnSize = {
    width: Math.floor(
      clampNumber(screen.width / columnCount - 2 * marginX, MIN_COLUMN_SIDE_PX, maxWidth),
    ),
    height: Math.floor(clampNumber(screen.height - 2 * marginY, MIN_COLUMN_SIDE_PX, maxHeight)),
  };

  const columnGapPx = 2 * (isVertical ? marginY : marginX);
  const width = isVertical ? columnSize.width : columnCount * (columnSize.width + columnGapPx);
  const height = columnSize.height + (isVertical ? columnGapPx : 0);
  const x = Math.floor((screen.width - width) / 2);
  const y = Math.floor((screen.height - height) / 2);
  const frameRect = { x, y, width, height };
  const lineLengthPx = isVertical ? columnSize.height : columnSize.width;
  return { isScrolled, fontSizePx, frameRect, columnSize, columnGapPx, lineLengthPx };
}
