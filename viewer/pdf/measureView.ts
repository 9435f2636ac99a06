import type { PdfView } from '../../protocol/viewer/views';
import {
  expandRect,
  intersectRects,
  UNIT_RECT,
  uniteRects,
  type Size,
} from '../../protocol/geometry';
import type { InkLayer } from '../ink/InkLayer';
import type { PdfFile } from './PdfFile';
import {
  layOutHalves,
  layOutPage,
  layOutSpread,
  type AnalyzedPage,
  type PageGeometry,
  type ViewLayout,
} from './viewLayout';

/** The margin that cropping leaves, as a fraction of the page. */
export const CROP_PADDING = 0.015;

export interface ViewContent {
  view: PdfView;
  file: PdfFile;
  ink: InkLayer;
}

/** Gets the sizes, margins and gaps of a view's pages, and lays them out in `targetSize`. */
export async function measureView(
  { view, file, ink }: ViewContent,
  targetSize: Size,
  signal: AbortSignal,
): Promise<ViewLayout> {
  async function getGeometry(pageIndex: number): Promise<PageGeometry> {
    const size = await file.getPageSize(pageIndex);
    if (!view.cropMargins) return { pageIndex, size, bounds: UNIT_RECT };
    const { contentBounds } = await file.analyzePage(pageIndex, signal);
    const inkBounds = (await ink.preparePageDrawing(view.documentId, pageIndex, size))?.getBounds();
    const paddedBounds = expandRect(
      uniteRects(contentBounds, inkBounds ?? contentBounds),
      CROP_PADDING,
    );
    return { pageIndex, size, bounds: intersectRects(paddedBounds, UNIT_RECT) ?? UNIT_RECT };
  }

  async function getAnalyzedPage(pageIndex: number): Promise<AnalyzedPage> {
    return { ...(await getGeometry(pageIndex)), ...(await file.analyzePage(pageIndex, signal)) };
  }

  const target = { size: targetSize, fit: view.fit };
  switch (view.kind) {
    case 'page':
      return layOutPage(await getGeometry(view.pageIndex), target);
    case 'spread':
      return layOutSpread(
        await getGeometry(view.pageIndex),
        await getGeometry(view.nextPageIndex),
        target,
      );
    case 'halves':
      return layOutHalves(
        await getAnalyzedPage(view.pageIndex),
        await getAnalyzedPage(view.nextPageIndex),
        view.splitY,
        target,
      );
  }
}
