import type { PrintMask } from './printMask';

/** Taller than a stem or one staff, so a line of this height joins the staves of a system. */
const MIN_BARLINE_HEIGHT_PX = 64;
/** More than the space between two staff lines, so that such a space is not taken for a gap. */
const NEAR_RADIUS_PX = 6;
/** Favours the middle of a wide gap over the narrow gap between a staff and its lyrics. */
const FAR_RADIUS_PX = 20;

// Costs are in units of one printed pixel on the row.
const BARLINE_COST = 400;
const COST_PER_PAGE_HEIGHT = 250;

/** Marks the rows that a barline or a bracket crosses. It tolerates the lean of a skewed scan. */
function findBarlineRows({ pixels, width, height }: PrintMask): Uint8Array {
  const isBarlineRow = new Uint8Array(height);
  const runLengths = new Uint16Array(width);
  for (let y = 0; y < height; y++) {
    let hasLongRun = false;
    for (let x = 1; x < width - 1; x++) {
      const index = y * width + x;
      const isPrinted = pixels[index - 1] === 1 || pixels[index] === 1 || pixels[index + 1] === 1;
      const runLength = isPrinted ? (runLengths[x] ?? 0) + 1 : 0;
      runLengths[x] = runLength;
      if (runLength >= MIN_BARLINE_HEIGHT_PX) hasLongRun = true;
    }
    if (hasLongRun) isBarlineRow.fill(1, y + 1 - MIN_BARLINE_HEIGHT_PX, y + 1);
  }
  return isBarlineRow;
}

function sumValues(values: Uint8Array | Float32Array): number {
  let sum = 0;
  for (const value of values) sum += value;
  return sum;
}

/** Scores each row as a place to cut: by the print on and near it, and by the barlines across it. */
export function computeRowCosts(mask: PrintMask): Float32Array {
  const { pixels, width, height } = mask;
  const printCounts = Float32Array.from({ length: height }, (_, y) =>
    sumValues(pixels.subarray(y * width, (y + 1) * width)),
  );
  const averageAround = (y: number, radius: number) =>
    sumValues(printCounts.subarray(Math.max(0, y - radius), y + radius + 1)) / (2 * radius + 1);
  const isBarlineRow = findBarlineRows(mask);
  return printCounts.map(
    (printCount, y) =>
      2 * printCount +
      averageAround(y, NEAR_RADIUS_PX) +
      averageAround(y, FAR_RADIUS_PX) / 4 +
      (isBarlineRow[y] ? BARLINE_COST : 0),
  );
}

/** Returns the best row to cut at. All positions are fractions of the page's height. */
export function findCheapestRow(
  rowCosts: Float32Array,
  range: { minY: number; preferredY: number; maxY: number },
): number {
  let best = { y: range.preferredY, cost: Infinity };
  rowCosts.forEach((rowCost, rowIndex) => {
    const y = (rowIndex + 0.5) / rowCosts.length;
    const cost = rowCost + Math.abs(y - range.preferredY) * COST_PER_PAGE_HEIGHT;
    if (y >= range.minY && y <= range.maxY && cost < best.cost) best = { y, cost };
  });
  return best.y;
}
