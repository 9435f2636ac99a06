import { parseColor } from '../../../../ink/inkColor';
import { layOutNote, type NoteLine } from '../../../../ink/noteLayout';
import type { Note } from '../../../../ink/pageInk';
import type { Size } from '../../../../protocol/geometry';
import type { PdfDocument } from '../../../pdf/worker/PdfDocument';
import type { Pdfium } from '../../../pdf/worker/pdfium';
import { fillNoteLine, getNoteFont } from '../../canvasText';

const FPDF_BITMAP_BGRA = 4;
const FPDF_TEXTRENDERMODE_INVISIBLE = 3;
/** The characters that Helvetica, which every PDF reader has, cannot encode. */
const NON_WIN_ANSI_PATTERN = /[^ -~¡-¬®-ÿ€‚„…‘’“”•–—™ŒœŠšŽžŸ]/gu;
/** Over 600 dpi for a note of the default size on A4. */
const IMAGE_PX_PER_EM = 128;
/** Leaves room for stacked accents and for glyphs that overhang. */
const IMAGE_BOX_EM = { ascent: 1.4, height: 2, padding: 0.25 };

/** `x` and `baselineY` are in ink units. */
type PositionedLine = NoteLine & { x: number; fontSize: number; color: string };

function callWithUtf16(
  pdfium: Pdfium,
  text: string,
  byteOrder: 'littleEndian' | 'bigEndian',
  useText: (pointer: number, byteCount: number) => void,
): void {
  pdfium.withBuffer(text.length * 2, (pointer) => {
    const view = new DataView(pdfium.runtime.HEAPU8.buffer, pointer);
    for (let index = 0; index < text.length; index++) {
      view.setUint16(index * 2, text.charCodeAt(index), byteOrder === 'littleEndian');
    }
    useText(pointer, text.length * 2);
  });
}

/** The text starts at the origin and has a font size of 1. */
function createTextObject(pdfium: Pdfium, documentHandle: number, text: string): number {
  const object = pdfium.api.FPDFPageObj_NewTextObj(documentHandle, 'Helvetica', 1);
  const encodableText = text.replace(NON_WIN_ANSI_PATTERN, '?');
  callWithUtf16(pdfium, `${encodableText}\0`, 'littleEndian', (pointer) =>
    pdfium.api.FPDFText_SetText(object, pointer),
  );
  return object;
}

/**
 * Creates invisible text that a PDF reader searches and copies as `text`. It is wrapped in a form,
 * because Poppler ignores a transform that PDFium writes inside the ActualText span.
 */
function createSearchableText({ pdfium, handle }: PdfDocument, text: string): number {
  const { api } = pdfium;
  const formDocument = api.FPDF_CreateNewDocument();
  const formPage = api.FPDFPage_New(formDocument, 0, text.length, 1);
  const object = createTextObject(pdfium, formDocument, text);
  api.FPDFTextObj_SetTextRenderMode(object, FPDF_TEXTRENDERMODE_INVISIBLE);
  const mark = api.FPDFPageObj_AddMark(object, 'Span');
  callWithUtf16(pdfium, `\ufeff${text}`, 'bigEndian', (pointer, byteCount) =>
    api.FPDFPageObjMark_SetBlobParam(formDocument, object, mark, 'ActualText', pointer, byteCount),
  );
  api.FPDFPage_InsertObject(formPage, object);
  api.FPDFPage_GenerateContent(formPage);
  return api.FPDF_NewFormObjectFromXObject(api.FPDF_NewXObjectFromPage(handle, formDocument, 0));
}

function rasterizeLine({ text, color }: PositionedLine): ImageData {
  const canvas = new OffscreenCanvas(1, IMAGE_BOX_EM.height * IMAGE_PX_PER_EM);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('No 2d context for a note');
  const paddingPx = IMAGE_BOX_EM.padding * IMAGE_PX_PER_EM;
  const font = getNoteFont(IMAGE_PX_PER_EM);
  context.font = font;
  canvas.width = Math.ceil(context.measureText(text).width + 2 * paddingPx);
  // Resizing has reset the context.
  context.font = font;
  context.fillStyle = color;
  fillNoteLine(context, text, paddingPx, IMAGE_BOX_EM.ascent * IMAGE_PX_PER_EM);
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

function createImageObject({ pdfium, handle }: PdfDocument, line: PositionedLine): number {
  const { api } = pdfium;
  const { data: pixels, width, height } = rasterizeLine(line);
  // RGBA to BGRA.
  for (let offset = 0; offset < pixels.length; offset += 4)
    pixels.subarray(offset, offset + 3).reverse();
  const object = api.FPDFPageObj_NewImageObj(handle);
  pdfium.withBuffer(pixels.length, (pointer) => {
    pdfium.runtime.HEAPU8.set(pixels, pointer);
    const bitmap = api.FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_BGRA, pointer, width * 4);
    api.FPDFImageObj_SetBitmap(0, 0, object, bitmap);
    api.FPDFBitmap_Destroy(bitmap);
  });
  const scale = line.fontSize / IMAGE_PX_PER_EM;
  const left = line.x - IMAGE_BOX_EM.padding * line.fontSize;
  const bottom = line.baselineY + (IMAGE_BOX_EM.height - IMAGE_BOX_EM.ascent) * line.fontSize;
  api.FPDFPageObj_Transform(object, width * scale, 0, 0, -height * scale, left, bottom);
  return object;
}

/**
 * Returns page objects in ink units. A line that Helvetica cannot set becomes an image, because only
 * the device's text engine has the fonts and the shaping rules for every script.
 */
export function createNoteObjects(document: PdfDocument, note: Note, pageSize: Size): number[] {
  const { pdfium, handle } = document;
  const { bounds, fontSize, lines } = layOutNote(note, pageSize);
  return lines.flatMap(({ text, baselineY }) => {
    if (!text) return [];
    const line = { text, baselineY, x: bounds.x, fontSize, color: note.color };
    const isEncodable = text.search(NON_WIN_ANSI_PATTERN) === -1;
    const object = isEncodable
      ? createTextObject(pdfium, handle, text)
      : createSearchableText(document, text);
    pdfium.api.FPDFPageObj_SetFillColor(object, ...parseColor(note.color), 255);
    pdfium.api.FPDFPageObj_Transform(object, fontSize, 0, 0, -fontSize, bounds.x, baselineY);
    return isEncodable ? object : [object, createImageObject(document, line)];
  });
}
