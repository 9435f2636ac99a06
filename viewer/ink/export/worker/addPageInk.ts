import { parseColor } from '../../../../ink/inkColor';
import { createInkShapes, type InkShape } from '../../../../ink/inkShapes';
import { getInkPageSize } from '../../../../ink/inkUnits';
import type { Size } from '../../../../protocol/geometry';
import type { SavedPage } from '../../../../protocol/viewer/inkMessages';
import { ViewerError } from '../../../../protocol/viewer/ViewerError';
import type { PdfDocument } from '../../../pdf/worker/PdfDocument';
import type { Pdfium } from '../../../pdf/worker/pdfium';
import { createNoteObjects } from './createNoteObjects';

type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

const IDENTITY_MATRIX: Matrix = [1, 0, 0, 1, 0, 0];
const FPDF_FILLMODE_WINDING = 2;

function editPage(
  { pdfium, handle }: PdfDocument,
  pageIndex: number,
  edit: (page: number) => void,
) {
  const page = pdfium.api.FPDF_LoadPage(handle, pageIndex);
  if (page === 0) throw new ViewerError('corruptFile', `Loading pageIndex ${pageIndex} failed`);
  edit(page);
  pdfium.api.FPDF_ClosePage(page);
}

/** Wraps the page's content in `q` and `Q`, so that a clip or transform that it leaves set ends. */
function isolateContent(pdfium: Pdfium, page: number): void {
  pdfium.withBuffer(IDENTITY_MATRIX.length * 4, (pointer) => {
    pdfium.runtime.HEAPF32.set(IDENTITY_MATRIX, pointer / 4);
    pdfium.api.FPDFPage_TransFormWithClip(page, pointer, 0);
  });
}

/** Maps ink units to the page's coordinates, by the same rotation and crop box as rendering. */
function getInkToPageMatrix(pdfium: Pdfium, page: number, { width, height }: Size): Matrix {
  const mapCorner = (column: number, row: number) =>
    pdfium.withBuffer(16, (pointer) => {
      pdfium.api.FPDF_DeviceToPage(page, 0, 0, 1, 1, 0, column, row, pointer, pointer + 8);
      const [x = 0, y = 0] = new Float64Array(pdfium.runtime.HEAPU8.buffer, pointer, 2);
      return { x, y };
    });
  const origin = mapCorner(0, 0);
  const right = mapCorner(1, 0);
  const bottom = mapCorner(0, 1);
  return [
    (right.x - origin.x) / width,
    (right.y - origin.y) / width,
    (bottom.x - origin.x) / height,
    (bottom.y - origin.y) / height,
    origin.x,
    origin.y,
  ];
}

function createPathObject({ api }: Pdfium, { outline, color, opacity }: InkShape): number {
  let path = 0;
  for (const polygon of outline) {
    polygon.forEach(({ x, y }, index) => {
      if (path === 0) path = api.FPDFPageObj_CreateNewPath(x, y);
      else if (index === 0) api.FPDFPath_MoveTo(path, x, y);
      else api.FPDFPath_LineTo(path, x, y);
    });
    api.FPDFPath_Close(path);
  }
  api.FPDFPageObj_SetFillColor(path, ...parseColor(color), Math.round(opacity * 255));
  api.FPDFPath_SetDrawMode(path, FPDF_FILLMODE_WINDING, false);
  return path;
}

/** Appends the ink to the page's content, so that every PDF reader and printer shows it. */
export function addPageInk(document: PdfDocument, { pageIndex, strokes, notes }: SavedPage): void {
  const { pdfium } = document;
  const pageSize = getInkPageSize(document.getPageSize(pageIndex));
  // PDFium indexes the content streams on loading, so the page is loaded again after this edit.
  editPage(document, pageIndex, (page) => isolateContent(pdfium, page));
  editPage(document, pageIndex, (page) => {
    const matrix = getInkToPageMatrix(pdfium, page, pageSize);
    const objects = [
      ...createInkShapes(strokes, pageSize).map((shape) => createPathObject(pdfium, shape)),
      ...notes.flatMap((note) => createNoteObjects(document, note, pageSize)),
    ];
    for (const object of objects) {
      pdfium.api.FPDFPageObj_Transform(object, ...matrix);
      pdfium.api.FPDFPage_InsertObject(page, object);
    }
    if (!pdfium.api.FPDFPage_GenerateContent(page)) {
      throw new Error(`FPDFPage_GenerateContent failed for pageIndex ${pageIndex}`);
    }
  });
}
