import { writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import drawSvg from 'svg-to-pdfkit';
import { VerovioToolkit } from 'verovio/esm';
import createVerovioModule from 'verovio/wasm';
import { createPreludeMei } from './prelude';

const OUTPUT_PATH = 'src/features/library/sample/sampleScore.json';
const A4_SIZE_PT = { width: 595.28, height: 841.89 };
const MARGIN_PT = 45;

function drawText(
  pdf: PDFKit.PDFDocument,
  text: string,
  top: number,
  align: 'center' | 'right',
): void {
  pdf.text(text, MARGIN_PT, top, { width: A4_SIZE_PT.width - 2 * MARGIN_PT, align });
}

function drawFirstPageText(pdf: PDFKit.PDFDocument): void {
  drawText(pdf.font('Times-Bold', 26), 'Prelude in C major', 62, 'center');
  drawText(pdf.font('Times-Italic', 13), 'from The Well-Tempered Clavier, Book I', 92, 'center');
  drawText(pdf.font('Times-Roman', 12), 'Johann Sebastian Bach\nBWV 846', 114, 'right');
  const hint =
    'Switch Gestures on with the eye button above, then wink your right eye to turn the page.';
  drawText(pdf.font('Times-Italic', 12), hint, 756, 'center');
}

const toolkit = new VerovioToolkit(await createVerovioModule());

/** Verovio's lengths are in tenths of a millimetre. */
function layOutScore(margins: { pageMarginTop: number; pageMarginBottom: number }): void {
  toolkit.setOptions({
    breaks: 'encoded',
    font: 'Leipzig',
    header: 'none',
    footer: 'none',
    unit: 9.5,
    spacingSystem: 4,
    justifyVertically: true,
    minLastJustification: 0,
    ...margins,
    pageMarginLeft: 170,
    pageMarginRight: 160,
    svgViewBox: true,
  });
  toolkit.loadData(createPreludeMei());
}

// The fixed date makes the output reproducible.
const pdf = new PDFDocument({ autoFirstPage: false, info: { CreationDate: new Date(0) } });
layOutScore({ pageMarginTop: 500, pageMarginBottom: 340 });
for (let pageNumber = 1; pageNumber <= toolkit.getPageCount(); pageNumber++) {
  // Only the first page needs room for text.
  if (pageNumber === 2) layOutScore({ pageMarginTop: 180, pageMarginBottom: 240 });
  pdf.addPage({ size: 'A4', margin: 0 });
  // Verovio sets the stroke color with a CSS selector that svg-to-pdfkit does not support.
  const svg = toolkit
    .renderToSVG(pageNumber)
    .replaceAll(' stroke-width=', ' stroke="black" stroke-width=');
  drawSvg(pdf, svg, 0, 0, A4_SIZE_PT);
  if (pageNumber === 1) drawFirstPageText(pdf);
  else drawText(pdf.font('Times-Roman', 11), String(pageNumber), 796, 'center');
}
pdf.end();
const base64 = (await buffer(pdf)).toString('base64');
await writeFile(OUTPUT_PATH, `${JSON.stringify({ base64 }, null, 2)}\n`);
