export const MARKER_SIZE_PX = 44;

/** Lucide's "pen" icon, on a tab that is narrow enough for the page's margin. */
const MARKER_ICON = `
  <svg aria-hidden="true" viewBox="0 0 24 24" width="14" height="14" fill="none" stroke-width="2.25"
    stroke-linejoin="round" style="float: right; padding: 11px 3px; border-radius: 6px 0 0 6px;
    stroke: var(--backdrop); background: var(--accent)">
    <path d="M21.2 6.8a2.8 2.8 0 0 0-4-4L3.5 16.5 2 22l5.5-1.5z" />
  </svg>`;

/** Creates the button, at the screen's right edge, that stands for ink of another layout. */
export function createMarker(topPx: number, onPress: () => void): HTMLElement {
  const marker = document.createElement('button');
  marker.title = 'Show markings as they were drawn';
  marker.setAttribute('aria-label', marker.title);
  marker.innerHTML = MARKER_ICON;
  marker.style.cssText = `
    position: absolute; top: ${topPx}px; right: 0; padding: 0; border: 0; background: none;
    width: ${MARKER_SIZE_PX}px; height: ${MARKER_SIZE_PX}px; cursor: pointer; pointer-events: auto`;
  marker.onclick = () => {
    if (!marker.closest('.locked')) onPress();
  };
  // The viewer would otherwise take these keys for a pedal's.
  marker.onkeydown = (event) => {
    if (event.key === 'Enter' || event.key === ' ') event.stopPropagation();
  };
  // A clicked marker must not take the focus, or a pedal would press it again.
  marker.onmousedown = (event) => event.preventDefault();
  return marker;
}
