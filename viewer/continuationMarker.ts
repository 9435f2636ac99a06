const MARKER_ID = 'continuation-marker';
const MARKER_COLOR = 'rgb(224 138 0)';
const FLASH_DURATION_MS = 1600;

/** Shows `element`, fades it out and removes it. */
export function flashElement(element: HTMLElement): void {
  const animation = element.animate({ opacity: [1, 1, 1, 0] }, FLASH_DURATION_MS);
  animation.onfinish = () => element.remove();
}

export function removeContinuationMarker(targetDocument: Document): void {
  targetDocument.getElementById(MARKER_ID)?.remove();
}

/**
 * Briefly marks where reading continues after a scroll step, `clientY` pixels below the top of the
 * screen. The line is solid only in the margins, so that it hides no note.
 */
export function flashContinuationMarker(targetDocument: Document, clientY: number): void {
  removeContinuationMarker(targetDocument);
  const marker = targetDocument.createElement('div');
  marker.id = MARKER_ID;
  // Inline styles, because the marker also appears in documents without the viewer's stylesheet.
  marker.style.cssText = `
    position: fixed; z-index: 2147483647; left: 0; right: 0; top: ${clientY - 2}px; height: 4px;
    border: solid ${MARKER_COLOR}; border-width: 0 24px; background: rgb(224 138 0 / 22%);
    opacity: 0; pointer-events: none`;
  targetDocument.documentElement.append(marker);
  flashElement(marker);
}
