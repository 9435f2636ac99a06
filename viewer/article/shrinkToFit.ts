const SCALE_STEP = 0.05;

function isOverflowing(element: Element): boolean {
  return (
    element.scrollHeight > element.clientHeight + 1 || element.scrollWidth > element.clientWidth + 1
  );
}

/** Lowers the `--scale` of `element` until its content fits. Returns `false` if it never does. */
export function shrinkToFit(element: HTMLElement, minScale: number): boolean {
  for (let scale = 1; scale > minScale - SCALE_STEP / 2; scale -= SCALE_STEP) {
    element.style.setProperty('--scale', scale.toFixed(2));
    if (!isOverflowing(element)) return true;
  }
  return false;
}
