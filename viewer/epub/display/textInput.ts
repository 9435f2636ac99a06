import { clampNumber } from '../../../protocol/numbers';
import { FONT_SIZE_STEP_PCT, fontSizePctSchema } from '../../../protocol/viewer/views';
import { debounce } from '../../debounce';
import type { EngineContext } from '../../DocumentEngine';
import { observePointer } from '../../input/pageInput';
import { observeZoom } from '../../input/zoomInput';
import { SETTLE_DELAY_MS } from '../../scrollByStep';

const DOUBLE_TAP_FACTOR = 1.5;

export interface TextInputOptions {
  getFontSizePct: () => number;
  isRightToLeft: () => boolean;
}

function scaleFontSize(fontSizePct: number, factor: number): number {
  const scaledPct = Math.round((fontSizePct * factor) / FONT_SIZE_STEP_PCT) * FONT_SIZE_STEP_PCT;
  const { minValue, maxValue } = fontSizePctSchema;
  return clampNumber(scaledPct, minValue ?? scaledPct, maxValue ?? scaledPct);
}

/** Reports taps and swipes on reflowed text. Zooming it asks the app for another font size. */
export function observeTextInput(
  target: HTMLElement,
  { emitEvent, isLocked }: EngineContext,
  { getFontSizePct, isRightToLeft }: TextInputOptions,
): void {
  let pendingFactor = 1;
  let lastDoubleTap: { fromPct: number; toPct: number } | null = null;

  function requestFontSize(fontSizePct: number): void {
    if (!isLocked() && fontSizePct !== getFontSizePct())
      emitEvent({ type: 'fontSizeRequested', fontSizePct });
  }

  /** Enlarges the text, or undoes the previous double tap. */
  function toggleFontSize(): void {
    const fromPct = getFontSizePct();
    const toPct =
      lastDoubleTap?.toPct === fromPct
        ? lastDoubleTap.fromPct
        : scaleFontSize(fromPct, DOUBLE_TAP_FACTOR);
    lastDoubleTap = { fromPct, toPct };
    requestFontSize(toPct);
  }

  const scheduleZoomEnd = debounce(() => {
    requestFontSize(scaleFontSize(getFontSizePct(), pendingFactor));
    pendingFactor = 1;
  }, SETTLE_DELAY_MS);

  observePointer(target, { onInput: emitEvent, onDoubleTap: toggleFontSize, isRightToLeft });
  observeZoom(target, (factor) => {
    pendingFactor *= factor;
    scheduleZoomEnd();
  });
}
