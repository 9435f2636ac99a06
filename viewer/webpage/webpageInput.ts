import { captureKey } from '../../protocol/keyCapture';
import { observePointer, type PointerInputOptions } from '../input/pageInput';
import { getEventElement } from './elementTree';
import { findScrollers } from './findScrollers';
import { getScreenRect } from './readableArea';

const FIELD_SELECTOR = 'input:not([type="checkbox"], [type="submit"]), textarea, select';
const CONTROL_SELECTOR = 'a[href], button, input, summary, label, audio, video, [role="button"]';

function isKeyForElement(element: HTMLElement, key: string, wasTapped: boolean): boolean {
  if (element.isContentEditable || element.matches(FIELD_SELECTOR)) return !key.startsWith('Page');
  // A pedal that sends Enter or Space must not press a control that has the focus from a tap.
  return (key === 'Enter' || key === ' ') && element.matches(CONTROL_SELECTOR) && !wasTapped;
}

/** Sites also make plain elements clickable, which only their cursor reveals. */
function isControl(element: HTMLElement): boolean {
  return (
    element.closest(CONTROL_SELECTOR) !== null || getComputedStyle(element).cursor === 'pointer'
  );
}

/** Makes a horizontal drag a swipe, unless there is something to pan to. */
function updateTouchAction(page: Document): void {
  const screenWidth = getScreenRect(page).width;
  for (const scroller of findScrollers(page)) {
    const canPan = scroller.scrollWidth > Math.min(scroller.clientWidth, screenWidth) + 1;
    (scroller as HTMLElement).style.touchAction = canPan ? 'manipulation' : 'pan-y pinch-zoom';
  }
}

/** Reports the taps, swipes and keys that are not meant for the page's own fields and controls. */
export function observeWebpageInput(
  pageWindow: Window,
  { onInput, onDoubleTap }: Pick<PointerInputOptions, 'onInput' | 'onDoubleTap'>,
): void {
  const page = pageWindow.document;
  let pressedElement: HTMLElement | null = null;

  pageWindow.addEventListener(
    'keydown',
    (event) => {
      const element = getEventElement(event);
      const wasTapped = element.contains(pressedElement);
      if (event.key === 'Tab') pressedElement = null;
      const key = isKeyForElement(element, event.key, wasTapped) ? null : captureKey(event);
      if (key !== null && event.isTrusted) onInput({ type: 'keyPressed', key });
      // Many sites go to their next article on the arrow keys that pedals send.
      if (event.defaultPrevented) event.stopPropagation();
    },
    true,
  );

  page.addEventListener('pointerdown', (event) => (pressedElement = getEventElement(event)), true);
  observePointer(page.documentElement, {
    onDoubleTap,
    onInput(input) {
      const isSelectingText = page.getSelection()?.type === 'Range';
      if (pressedElement && !isControl(pressedElement) && !isSelectingText) onInput(input);
    },
    getScreenFraction({ clientX }) {
      const { x, width } = getScreenRect(page);
      return (clientX - x) / width;
    },
  });
  // Otherwise the second of two quick taps would select a word instead of turning.
  page.addEventListener('mousedown', (event) => {
    if (event.detail > 1 && !getEventElement(event).matches(FIELD_SELECTOR)) event.preventDefault();
  });

  updateTouchAction(page);
  pageWindow.addEventListener('load', () => updateTouchAction(page));
  pageWindow.visualViewport?.addEventListener('resize', () => updateTouchAction(page));
}
