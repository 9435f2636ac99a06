const PAGE_MODE_FRACTION = 0.9;
/** About one line, so that a line that the screen's edge cuts is shown whole after the step. */
const LINE_OVERLAP_PX = 40;

export function getLineOverlap(readableHeight: number): number {
  return Math.min(LINE_OVERLAP_PX, readableHeight / 2);
}

/** `readableHeight` is `visibleHeight` without sticky bars. `scrollStepPct` is `null` in page mode. */
export function getStepDistance(
  scrollStepPct: number | null,
  visibleHeight: number,
  readableHeight: number,
): number {
  const distance =
    scrollStepPct === null
      ? readableHeight * PAGE_MODE_FRACTION
      : (visibleHeight * scrollStepPct) / 100;
  return Math.floor(Math.min(distance, readableHeight - getLineOverlap(readableHeight)));
}
