import { ViewerError } from '../../../protocol/viewer/ViewerError';
import { yieldToEventLoop } from '../../yieldToEventLoop';
import type { PageRegion } from '../pageRegion';
import type { PdfDocument } from './PdfDocument';
import type { Pdfium } from './pdfium';

const FPDF_BITMAP_BGRX = 3;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const FPDF_RENDER_TOBECONTINUED = 1;
const OPAQUE_WHITE = 0xffffffff;
/** How long PDFium runs before the worker checks its messages for a cancellation. */
const TIME_SLICE_MS = 15;

/** Renders one page region at a time, in slices, so that a more urgent render can cancel it. */
export class Rasterizer {
  private readonly pauseHandler: number;
  private sliceDeadlineMs = 0;
  private buffer = { pointer: 0, byteCount: 0 };

  constructor(private readonly pdfium: Pdfium) {
    const needsPause = () => (performance.now() > this.sliceDeadlineMs ? 1 : 0);
    // IFSDK_PAUSE: version, NeedToPauseNow, user.
    this.pauseHandler = pdfium.allocateStruct([1, pdfium.runtime.addFunction(needsPause, 'ii'), 0]);
  }

  /** The result is a view of PDFium's memory. It is valid only until the next call to PDFium. */
  async renderRegion(
    document: PdfDocument,
    { pageIndex, pageSize, clip }: PageRegion,
    signal: AbortSignal,
  ): Promise<ImageData> {
    const { api, runtime } = this.pdfium;
    const page = api.FPDF_LoadPage(document.handle, pageIndex);
    if (page === 0) throw new ViewerError('corruptFile', `Loading pageIndex ${pageIndex} failed`);
    const byteCount = clip.width * clip.height * 4;
    const pointer = this.reserveBuffer(byteCount);
    const bitmap = api.FPDFBitmap_CreateEx(
      clip.width,
      clip.height,
      FPDF_BITMAP_BGRX,
      pointer,
      clip.width * 4,
    );
    try {
      api.FPDFBitmap_FillRect(bitmap, 0, 0, clip.width, clip.height, OPAQUE_WHITE);
      const flags = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
      this.startTimeSlice();
      let status = api.FPDF_RenderPageBitmap_Start(
        bitmap,
        page,
        -clip.x,
        -clip.y,
        pageSize.width,
        pageSize.height,
        0,
        flags,
        this.pauseHandler,
      );
      while (status === FPDF_RENDER_TOBECONTINUED) {
        await yieldToEventLoop();
        signal.throwIfAborted();
        this.startTimeSlice();
        status = api.FPDF_RenderPage_Continue(page, this.pauseHandler);
      }
    } finally {
      api.FPDF_RenderPage_Close(page);
      api.FPDFBitmap_Destroy(bitmap);
      api.FPDF_ClosePage(page);
    }
    return new ImageData(
      new Uint8ClampedArray(runtime.HEAPU8.buffer, pointer, byteCount),
      clip.width,
    );
  }

  private startTimeSlice(): void {
    this.sliceDeadlineMs = performance.now() + TIME_SLICE_MS;
  }

  /** WebAssembly memory never shrinks, so one buffer is reused to keep it from fragmenting. */
  private reserveBuffer(byteCount: number): number {
    if (byteCount > this.buffer.byteCount) {
      this.pdfium.freeMemory(this.buffer.pointer);
      this.buffer = { pointer: this.pdfium.allocateBytes(byteCount), byteCount };
    }
    return this.buffer.pointer;
  }
}
