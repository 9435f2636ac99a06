import { buildElement } from '../buildElement';
import { listTextNodes } from '../text';
import { isChordLine, isTablatureLine } from './chordNames';

const MIN_MUSIC_LINE_COUNT = 2;

function isMusicLine(line: string): boolean {
  return isChordLine(line) || isTablatureLine(line);
}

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

function renderSheet(lines: string[]): HTMLElement {
  const rows = lines.map((line) =>
    isChordLine(line) ? buildElement('span', 'chord', `${line}\n`) : `${line}\n`,
  );
  return buildElement('pre', 'monospace-sheet', ...rows);
}

/** Maps each block that aligns chords or tablature with spaces to its Reading view form. */
export function findMonospaceSheets(page: Document): Map<Element, HTMLElement> {
  const blocks = listTextNodes(page.body)
    .filter((node) => node.data.split('\n').some(isMusicLine))
    .map(findOutermostAlignedBlock)
    .filter((block) => block !== null);

  const sheets = new Map<Element, HTMLElement>();
  for (const block of new Set(blocks)) {
    const lines = block.innerText.split('\n').map((line) => line.trimEnd());
    const isSheet = lines.filter(isMusicLine).length >= MIN_MUSIC_LINE_COUNT;
    if (isSheet && block.offsetHeight > 0) sheets.set(block, renderSheet(lines));
  }
  return sheets;
}
