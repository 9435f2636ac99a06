import type { Rect } from '../../../protocol/geometry';

/** One chord, or one character of the lyrics, where the page displays it. */
export interface PositionedText {
  text: string;
  isChord: boolean;
  rect: Rect;
}

/** The lyrics from one chord up to the next. */
interface SheetSegment {
  chord: string;
  lyrics: string;
}

export interface SheetLine {
  segments: SheetSegment[];
  startsStanza: boolean;
}

interface Row {
  top: number;
  bottom: number;
  items: PositionedText[];
}

/** In line heights. */
const MIN_WORD_GAP = 0.15;

function groupIntoRows(items: PositionedText[]): Row[] {
  const rows: Row[] = [];
  for (const item of items) {
    const { y, height } = item.rect;
    const centerY = y + height / 2;
    // Markup alternates between a row of chords and its lyrics. Older rows may be in another column.
    const row = rows.slice(-2).find(({ top, bottom }) => centerY > top && centerY < bottom);
    if (row) row.items.push(item);
    else rows.push({ top: y, bottom: y + height, items: [item] });
  }
  return rows;
}

function isChordRowAbove(upper: Row, lower: Row): boolean {
  const isChordRow = (row: Row) => row.items.every((item) => item.isChord);
  const isAdjacent = upper.top < lower.top && lower.top - upper.bottom < upper.bottom - upper.top;
  return isChordRow(upper) && !isChordRow(lower) && isAdjacent;
}

/** Joins each row of chords with its lyrics, which come first if the line starts without a chord. */
function mergeChordRows(rows: Row[]): Row[] {
  const mergedRows: Row[] = [];
  let unpairedRow: Row | null = null;
  for (const row of rows) {
    if (unpairedRow && (isChordRowAbove(unpairedRow, row) || isChordRowAbove(row, unpairedRow))) {
      unpairedRow.top = Math.min(unpairedRow.top, row.top);
      unpairedRow.bottom = Math.max(unpairedRow.bottom, row.bottom);
      unpairedRow.items.push(...row.items);
      unpairedRow = null;
    } else {
      mergedRows.push(row);
      unpairedRow = row;
    }
  }
  return mergedRows;
}

function splitIntoSegments(items: PositionedText[]): SheetSegment[] {
  // A chord belongs to the first character whose center is to the right of the chord's left edge.
  const getSortKey = ({ isChord, rect }: PositionedText) => rect.x + (isChord ? 0 : rect.width / 2);
  let segment: SheetSegment = { chord: '', lyrics: '' };
  const segments = [segment];
  let previous: { segment: SheetSegment; right: number } | null = null;
  for (const { text, isChord, rect } of items.sort((a, b) => getSortKey(a) - getSortKey(b))) {
    if (isChord) {
      segment = { chord: text, lyrics: '' };
      segments.push(segment);
      continue;
    }
    if (previous && rect.x - previous.right > rect.height * MIN_WORD_GAP) {
      previous.segment.lyrics += ' ';
    }
    segment.lyrics += text;
    previous = { segment, right: rect.x + rect.width };
  }
  return segments.filter(({ chord, lyrics }) => chord || lyrics);
}

/** Recovers which syllable each chord stands over. `items` are in document order, without spaces. */
export function readSheetLines(items: PositionedText[]): SheetLine[] {
  const rows = mergeChordRows(groupIntoRows(items));
  const gaps = rows.map((row, index) => row.top - (rows[index - 1]?.bottom ?? -Infinity));
  const usualGap = Math.min(...gaps.map(Math.abs));
  const lineHeight = items[0]?.rect.height ?? 0;
  return rows.map((row, index) => ({
    segments: splitIntoSegments(row.items),
    startsStanza: Math.abs(gaps[index] ?? 0) > usualGap + lineHeight / 2,
  }));
}
