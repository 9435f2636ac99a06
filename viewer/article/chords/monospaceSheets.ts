import { buildElement } from '../buildElement';
import { shrinkToFit } from '../shrinkToFit';
import { listTextNodes } from '../text';
import { isChordLine, isMusicLine } from './chordNames';
import { wrapSheet } from './wrapSheet';

const MIN_MUSIC_LINE_COUNT = 2;
/** Fitting lays a sheet out several times, so a longer one is left as plain preformatted text. */
const MAX_LINE_COUNT = 5000;
const MIN_SHEET_SCALE = 0.75;
const TAB_SIZE = 8;

function isAlignedBySpaces(element: Element): boolean {
  const { whiteSpace, fontFamily } = getComputedStyle(element);
  return /^(pre|pre-wrap|break-spaces)$/.test(whiteSpace) || /mono|courier/i.test(fontFamily);
}

function findOutermostAlignedBlock(textNode: Text): HTMLElement | null {
  let block: HTMLElement | null = null;
  let ancestor = textNode.parentElement;
  while (ancestor && ancestor.localName !== 'html' && isAlignedBySpaces(ancestor)) {
    block = ancestor;
    ancestor = ancestor.parentElement;
  }
  return block;
}

function expandTabs(line: string): string {
  return line
    .split('\t')
    .reduce((left, right) => left + ' '.repeat(TAB_SIZE - (left.length % TAB_SIZE)) + right);
}

function renderLines(sheet: HTMLElement, lines: string[]): void {
  const rows = lines.map((line) =>
    isChordLine(line) ? buildElement('span', 'chord', `${line}\n`) : `${line}\n`,
  );
  sheet.replaceChildren(...rows);
}

function createSheet(lines: string[]): HTMLElement {
  const sheet = buildElement('pre', 'monospace-sheet');
  sheet.dataset.unwrappedText = lines.join('\n');
  return sheet;
}

/** Shrinks each sheet in `content` to its width. One that would become too small is wrapped. */
export function fitMonospaceSheets(content: Element): void {
  for (const sheet of content.querySelectorAll<HTMLElement>('.monospace-sheet')) {
    const lines = sheet.dataset.unwrappedText?.split('\n') ?? [];
    renderLines(sheet, lines);
    if (shrinkToFit(sheet, MIN_SHEET_SCALE)) continue;
    const columnWidth = sheet.scrollWidth / Math.max(...lines.map((line) => line.length));
    renderLines(sheet, wrapSheet(lines, Math.max(1, Math.floor(sheet.clientWidth / columnWidth))));
  }
}

/** Maps each block that aligns chords or tablature with spaces to its Reading view form. */
export function findMonospaceSheets(page: Document): Map<Element, HTMLElement> {
  const blocks = listTextNodes(page.body)
    .filter((node) => node.data.split('\n').some(isMusicLine))
    .map(findOutermostAlignedBlock)
    .filter((block) => block !== null);

  const sheets = new Map<Element, HTMLElement>();
  for (const block of new Set(blocks)) {
    const lines = block.innerText.split('\n').map((line) => expandTabs(line.trimEnd()));
    const isSheet =
      lines.length <= MAX_LINE_COUNT && lines.filter(isMusicLine).length >= MIN_MUSIC_LINE_COUNT;
    if (isSheet && block.offsetHeight > 0) sheets.set(block, createSheet(lines));
  }
  return sheets;
}
