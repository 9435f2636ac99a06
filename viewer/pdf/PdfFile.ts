import type { OutlineEntry, PageImage } from '../../protocol/viewer/documents';
import type { PageTheme } from '../../protocol/viewer/views';
import { createBitmapCanvas, encodeCanvas, releaseCanvas } from '../canvas';
import type { DocumentSource } from '../DocumentSource';
import type { Size } from '../../protocol/geometry';
import type { PageAnalysis } from './analysis/analyzePage';
import { createWholePageRegion, type PageRegion } from './pageRegion';
import type { PdfWorkerClient } from './PdfWorkerClient';

/** PDFium draws no line thinner than a pixel, so a smaller rendering would blacken the staves. */
const MIN_RENDER_SIZE_PX = 1200;

/** The main thread's proxy of a PDF in the worker. It caches what is known about each page. */
export class PdfFile {
  private readonly pageSizes = new Map<number, Size>();
  private readonly analyses = new Map<number, PageAnalysis>();

  constructor(
    private readonly worker: PdfWorkerClient,
    private readonly source: DocumentSource,
  ) {}

  getPageCount(): Promise<number> {
    return this.worker.runOperation(this.source, 'getPageCount', null);
  }

  getOutline(): Promise<OutlineEntry[]> {
    return this.worker.runOperation(this.source, 'getOutline', null);
  }

  async getPageSize(pageIndex: number): Promise<Size> {
    const size =
      this.pageSizes.get(pageIndex) ??
      (await this.worker.runOperation(this.source, 'getPageSize', pageIndex));
    this.pageSizes.set(pageIndex, size);
    return size;
  }

  async analyzePage(pageIndex: number, signal: AbortSignal): Promise<PageAnalysis> {
    const analysis =
      this.analyses.get(pageIndex) ??
      (await this.worker.runOperation(this.source, 'analyzePage', pageIndex, signal));
    this.analyses.set(pageIndex, analysis);
    return analysis;
  }

  renderRegion(region: PageRegion, theme: PageTheme, signal?: AbortSignal): Promise<ImageBitmap> {
    return this.worker.runOperation(this.source, 'renderRegion', { region, theme }, signal);
  }

  async renderPageImage(pageIndex: number, maxSizePx: number): Promise<PageImage> {
    const size = await this.getPageSize(pageIndex);
    const region = createWholePageRegion(pageIndex, size, Math.max(maxSizePx, MIN_RENDER_SIZE_PX));
    const bitmap = await this.renderRegion(region, 'light');
    const { width, height } = createWholePageRegion(pageIndex, size, maxSizePx).pageSize;
    const canvas = createBitmapCanvas(
      await createImageBitmap(bitmap, {
        resizeWidth: width,
        resizeHeight: height,
        resizeQuality: 'high',
      }),
    );
    bitmap.close();
    const image = {
      dataUri: await encodeCanvas(canvas),
      widthPx: canvas.width,
      heightPx: canvas.height,
    };
    releaseCanvas(canvas);
    return image;
  }
}
