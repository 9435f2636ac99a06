import { listAncestors } from '../../webpage/elementTree';
import { buildElement } from '../buildElement';
import { listTextNodes } from '../text';
import { isChordName } from './chordNames';
import { readSheetLines, type PositionedText, type SheetLine } from './sheetLines';

const MIN_CHORD_COUNT = 3;
/** Measuring each character of a longer text would be slow, and no song is this long. */
const MAX_SHEET_LENGTH = 20_000;

function findChordElements(page: Document): Element[] {
  const chords = Array.from(page.body.querySelectorAll('[class*="chord" i], [data-chord]')).filter(
    (element) => isChordName(element.textContent.trim()) && element.getClientRects().length > 0,
  );
  return chords.filter((chord, index) => !chord.contains(chords[index + 1] ?? null));
}

function measureText(container: Element, chordElements: Element[]): PositionedText[] {
  const range = container.ownerDocument.createRange();
  return listTextNodes(container).flatMap((node): PositionedText[] => {
    const chord = chordElements.find((element) => element.contains(node));
    if (chord) {
      range.selectNodeContents(chord);
      const text = listTextNodes(chord)[0] === node ? chord.textContent.trim() : '';
      return text ? [{ text, isChord: true, rect: range.getBoundingClientRect() }] : [];
    }
    // A combining mark has no width of its own, so it is measured with its base character.
    return Array.from(node.data.matchAll(/\S\p{M}*/gu), ({ 0: text, index }) => {
      range.setStart(node, index);
      range.setEnd(node, index + text.length);
      return { text, isChord: false, rect: range.getBoundingClientRect() };
    }).filter(({ rect }) => rect.width > 0);
  });
}

/** Wrapped lines would interleave with each other's chords, so the sheet is briefly widened. */
function measureUnwrappedText(container: Element, chordElements: Element[]): PositionedText[] {
  const { style } = container as HTMLElement;
  const { minWidth } = style;
  style.minWidth = 'max-content';
  const items = measureText(container, chordElements);
  style.minWidth = minWidth;
  return items;
}

/** In a lesson's prose, chords stand beside the words and not above them. */
function areChordsAboveLyrics(items: PositionedText[]): boolean {
  const chords = items.filter((item) => item.isChord);
  const inlineChords = chords.filter(({ rect }) =>
    items.some((item) => !item.isChord && Math.abs(item.rect.y - rect.y) < rect.height / 2),
  );
  return inlineChords.length < chords.length / 2;
}

/** A line wraps only between words, and each chord moves with its syllable. */
function renderLine({ segments, startsStanza }: SheetLine): HTMLElement {
  const line = buildElement('p', startsStanza ? 'sheet-line starts-stanza' : 'sheet-line');
  let word = line.appendChild(buildElement('span', 'sheet-word'));
  for (const { chord, lyrics } of segments) {
    for (const [index, syllable] of (lyrics.match(/\S+ ?/g) ?? [' ']).entries()) {
      const label = index === 0 && chord ? buildElement('span', 'chord', chord) : null;
      word.append(
        buildElement('span', 'sheet-syllable', label, buildElement('span', '', syllable)),
      );
      if (syllable.endsWith(' ')) word = line.appendChild(buildElement('span', 'sheet-word'));
    }
  }
  return line;
}

/** Maps a song whose chords are positioned by the site's CSS or by tables to its Reading view form. */
export function findPositionedSheets(page: Document): Map<Element, HTMLElement> {
  const chordElements = findChordElements(page);
  const container = listAncestors(chordElements[0] ?? null).find(
    (ancestor) =>
      !ancestor.matches('tr, tbody') && chordElements.every((chord) => ancestor.contains(chord)),
  );
  if (!container || chordElements.length < MIN_CHORD_COUNT) return new Map();
  if (container.textContent.length > MAX_SHEET_LENGTH) return new Map();

  const items = measureUnwrappedText(container, chordElements);
  if (!areChordsAboveLyrics(items)) return new Map();
  const lines = readSheetLines(items).map(renderLine);
  return new Map([[container, buildElement('div', 'positioned-sheet', ...lines)]]);
}
