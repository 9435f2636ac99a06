import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { expandRect, type Rect } from '../../protocol/geometry';
import { ANALYSIS_SIZE_PX, analyzePage } from '../../viewer/pdf/analysis/analyzePage';
import { createPrintMask, type PrintMask } from '../../viewer/pdf/analysis/printMask';
import { CROP_PADDING } from '../../viewer/pdf/measureView';
import { findSplitY } from '../../viewer/pdf/viewLayout';
import { requireDataDirectory } from '../support/externalData';
import { renderWithPoppler } from '../support/poppler';

const resolveDocument = requireDataDirectory('DOCUMENTS_DIR');

/** Each score, with the first and last page of its music that is checked. */
const SCORES: [string, number, number][] = [
  ['capella-noembed-cpebach', 1, 1],
  ['lilypond-galuppi-sonata', 1, 8],
  ['lilypond-wolff-nocturnes', 1, 7],
  ['musescore-borodin-score', 1, 37],
  ['musescore-borodin-violin1', 1, 15],
  ['scan-ccitt300-rachmaninoff', 1, 41],
  ['scan-ccitt600-beethoven-op2', 1, 14],
  ['scan-ccitt600-chopin-op17', 1, 9],
  ['scan-flate-wfbach', 1, 11],
  ['scan-jbig2-medtner', 13, 33],
  ['scan-jpeg-manuscript', 1, 2],
  ['scan-landscape-mixed-beethoven', 1, 8],
  ['scan-mixed-sizes-faure', 1, 6],
  ['scan-mixed-sizes-faure', 9, 12],
  ['songbook-carols-210p', 9, 205],
];

const STRIP_WIDTH_PX = 60;
const MAX_STAFF_SPACE_PX = 13;
/** The dark edges of the scans lie within this fraction of the page's border. */
const BORDER_FRACTION = 0.04;

function countPrint({ pixels, width }: PrintMask, y: number, startX: number, endX: number): number {
  return pixels
    .subarray(y * width + startX, y * width + endX)
    .reduce((sum, pixel) => sum + pixel, 0);
}

/** Unlike the product, this looks for staff lines: two close together, with the split between. */
function crossesStaff(mask: PrintMask, splitRow: number): boolean {
  let crossingStripCount = 0;
  for (let x = 0; x + STRIP_WIDTH_PX <= mask.width; x += STRIP_WIDTH_PX) {
    const findLineDistance = (sign: number) => {
      for (let distance = 0; distance <= MAX_STAFF_SPACE_PX; distance++) {
        if (
          countPrint(mask, splitRow + sign * distance, x, x + STRIP_WIDTH_PX) >
          0.9 * STRIP_WIDTH_PX
        )
          return distance;
      }
      return Infinity;
    };
    if (findLineDistance(-1) + findLineDistance(1) <= MAX_STAFF_SPACE_PX) crossingStripCount++;
  }
  return crossingStripCount >= 2;
}

/** Finds a solid blob of a notehead's size outside the crop, apart from the page's border. */
function cutsNotehead(mask: PrintMask, crop: Rect): boolean {
  const { width, height } = mask;
  for (let y = Math.ceil(BORDER_FRACTION * height); y < (1 - BORDER_FRACTION) * height; y++) {
    for (let x = Math.ceil(BORDER_FRACTION * width); x < (1 - BORDER_FRACTION) * width; x++) {
      const isInCrop =
        x / width >= crop.x &&
        (x + 5) / width <= crop.x + crop.width &&
        y / height >= crop.y &&
        (y + 4) / height <= crop.y + crop.height;
      if (isInCrop || !mask.pixels[y * width + x]) continue;
      if ([0, 1, 2, 3].every((offset) => countPrint(mask, y + offset, x, x + 5) === 5)) return true;
    }
  }
  return false;
}

test('98 % of splits cross no staff, and no crop cuts a note', async () => {
  test.slow();
  const pages: {
    name: string;
    crossesStaff: boolean;
    hasStaffInMiddle: boolean;
    cutsNote: boolean;
  }[] = [];
  for (const [title, firstPage, lastPage] of SCORES) {
    for (let pageNumber = firstPage; pageNumber <= lastPage; pageNumber++) {
      const png = renderWithPoppler(
        resolveDocument(`pdf/${title}.pdf`),
        pageNumber,
        ANALYSIS_SIZE_PX,
      );
      const { data, info } = await sharp(png)
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
      const mask = createPrintMask(data, info);
      const analysis = analyzePage(mask);
      pages.push({
        name: `${title} page ${pageNumber}`,
        crossesStaff: crossesStaff(mask, Math.floor(findSplitY(analysis) * mask.height)),
        hasStaffInMiddle: crossesStaff(mask, Math.floor(mask.height / 2)),
        cutsNote: cutsNotehead(mask, expandRect(analysis.contentBounds, CROP_PADDING)),
      });
    }
  }

  const crossedPages = pages.filter((page) => page.crossesStaff).map((page) => page.name);
  console.log(`${crossedPages.length} of ${pages.length} splits cross a staff`, crossedPages);
  // The control: the detector must catch a naive split through the middle.
  expect(pages.filter((page) => page.hasStaffInMiddle).length / pages.length).toBeGreaterThan(0.15);
  expect(crossedPages.length / pages.length).toBeLessThanOrEqual(0.02);
  expect(pages.filter((page) => page.cutsNote)).toEqual([]);
});
