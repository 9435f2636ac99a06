import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';
import { expectPage, getDocumentButton, importFiles, openApp } from '../support/appActions';
import { requireDataDirectory } from '../support/externalData';
import { renderWithPoppler } from '../support/poppler';
import { getPageCanvas, goToPage } from '../support/readerActions';

const resolveDocument = requireDataDirectory('DOCUMENTS_DIR');

const PASSWORDS: Record<string, string> = { 'password-user': 'openpassword' };
/** The pictures are compared at this size, at which antialiasing and font hinting do not matter. */
const COMPARISON_SIZE_PX = 64;
const MIN_CORRELATION = 0.9;

function listPdfs(): { title: string; filePath: string; pageCount: number }[] {
  if (!process.env.DOCUMENTS_DIR) return [];
  return readFileSync(resolveDocument('SOURCES.tsv'), 'utf8')
    .split('\n')
    .filter((line) => line.startsWith('pdf/'))
    .map((line) => line.split('\t'))
    .map(([relativePath = '', pageCount]) => ({
      title: path.parse(relativePath).name,
      filePath: resolveDocument(relativePath),
      pageCount: Number(pageCount),
    }));
}

/** Returns the grey levels minus their mean. The outermost pixels depend on rounding, so are left out. */
async function getPixelDeviations(png: Buffer): Promise<number[]> {
  const levels = await sharp(png)
    .resize(COMPARISON_SIZE_PX, COMPARISON_SIZE_PX, { fit: 'fill', kernel: 'linear' })
    .extract({ left: 1, top: 1, width: COMPARISON_SIZE_PX - 2, height: COMPARISON_SIZE_PX - 2 })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const mean = levels.reduce((sum, level) => sum + level) / levels.length;
  return Array.from(levels, (level) => level - mean);
}

/** Returns Pearson's correlation, or 1 for two blank pages. */
async function correlatePictures(firstPng: Buffer, secondPng: Buffer): Promise<number> {
  const first = await getPixelDeviations(firstPng);
  const second = await getPixelDeviations(secondPng);
  if ([...first, ...second].every((deviation) => deviation === 0)) return 1;
  const covariance = first.reduce((sum, value, index) => sum + value * (second[index] ?? 0), 0);
  return covariance / (Math.hypot(...first) * Math.hypot(...second));
}

/** Runs in the viewer, where a page's canvas may have padding that CSS crops. */
function encodeVisiblePart(canvas: HTMLCanvasElement): string {
  const { width, height } = canvas.getBoundingClientRect();
  const copy = document.createElement('canvas');
  copy.width = Math.round(width * devicePixelRatio);
  copy.height = Math.round(height * devicePixelRatio);
  copy.getContext('2d')?.drawImage(canvas, 0, 0);
  return copy.toDataURL();
}

async function enterPassword(page: Page, password: string | undefined): Promise<void> {
  if (!password) return;
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
}

for (const { title, filePath, pageCount } of listPdfs()) {
  test(`${title} has ${pageCount} pages that look like pdftoppm's`, async ({ page }) => {
    await openApp(page);
    await importFiles(page, [filePath]);
    await enterPassword(page, PASSWORDS[title]);
    await getDocumentButton(page, title).click();
    await enterPassword(page, PASSWORDS[title]);
    await expectPage(page, 1, pageCount);

    for (const pageNumber of new Set([1, Math.ceil(pageCount / 2), pageCount])) {
      if (pageNumber > 1) await goToPage(page, pageNumber);
      const dataUri = await getPageCanvas(page, pageNumber).evaluate(encodeVisiblePart);
      const actual = Buffer.from(dataUri.slice(dataUri.indexOf(',') + 1), 'base64');
      const expected = renderWithPoppler(
        filePath,
        pageNumber,
        1200,
        '-upw',
        PASSWORDS[title] ?? '',
      );
      expect(await correlatePictures(actual, expected), `page ${pageNumber}`).toBeGreaterThan(
        MIN_CORRELATION,
      );
    }
  });
}
