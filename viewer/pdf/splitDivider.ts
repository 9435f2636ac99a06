import { clampNumber } from '../../protocol/numbers';
import type { Tile } from './viewLayout';

const STEP_BY_KEY: Record<string, number> = { ArrowUp: -0.02, ArrowDown: 0.02 };

/**
 * Creates the line between the two halves of a view, with a handle that moves it. `onMove` receives
 * the new split as a fraction of the bottom page's height.
 */
export function createSplitDivider(
  { origin, region }: Tile,
  onMove: (splitY: number) => void,
): HTMLElement {
  const viewHeightPx = origin.y + region.clip.height;
  const divider = document.createElement('div');
  const handle = divider.appendChild(document.createElement('div'));
  divider.className = 'split-divider';
  handle.className = 'split-handle';
  handle.tabIndex = 0;
  handle.setAttribute('role', 'slider');
  handle.setAttribute('aria-label', 'Half-page split');
  handle.setAttribute('aria-orientation', 'vertical');

  let viewFraction = 0;
  let hasMoved = false;

  function positionDivider(fraction: number): void {
    viewFraction = clampNumber(fraction, 0.1, 0.9);
    divider.style.top = `${100 * viewFraction}%`;
    handle.setAttribute('aria-valuenow', String(Math.round(100 * viewFraction)));
  }

  function moveDivider(fraction: number): void {
    positionDivider(fraction);
    hasMoved = true;
  }

  function commitMove(): void {
    if (hasMoved)
      onMove((region.clip.y - origin.y + viewFraction * viewHeightPx) / region.pageSize.height);
    hasMoved = false;
  }

  // A drag must not focus the handle, or a pedal's arrow keys would move the split.
  handle.onmousedown = (event) => event.preventDefault();
  handle.onpointerdown = (event) => {
    event.stopPropagation();
    handle.setPointerCapture(event.pointerId);
  };
  handle.onpointermove = (event) => {
    const viewRect = divider.parentElement?.getBoundingClientRect();
    if (viewRect && handle.hasPointerCapture(event.pointerId)) {
      moveDivider((event.clientY - viewRect.y) / viewRect.height);
    }
  };
  handle.onkeydown = (event) => {
    const step = STEP_BY_KEY[event.key];
    if (step === undefined) return;
    event.preventDefault();
    event.stopPropagation();
    moveDivider(viewFraction + step);
  };
  handle.onpointerup = handle.onkeyup = commitMove;

  positionDivider(origin.y / viewHeightPx);
  return divider;
}
