import type { Rect, Size } from '../protocol/geometry';
import type { Note } from './pageInk';

/** Arial has the metrics of Helvetica, which an export uses. */
export const NOTE_FONT_FAMILY = 'Arial, sans-serif';
export const NOTE_LINE_HEIGHT_EM = 1.25;
/** The distance from the top of a line to its baseline. */
const BASELINE_EM = 0.97;
/** A fraction of the page's width. */
const MAX_LINE_WIDTH = 0.5;

/** React Native cannot measure text synchronously, and lines must break alike on every device. */
const CHARACTER_WIDTHS_EM: [pattern: RegExp, width: number][] = [
  [/^[ fijlrtI.,:;!'|()[\]/-]/, 0.3],
  [/^[mwMW@%]/, 0.95],
  [/^\p{Lu}/u, 0.75],
  [/^[ -\u08ff]/, 0.58],
  [/^[\u2600-\u27bf\u{1f000}-\u{1faff}]/u, 1.3],
];
/** A base character with its accents, skin tones and joined emoji. */
const CHARACTER_PATTERN = /\P{M}(?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|\u200d.)*|\p{M}+/gu;

export interface NoteLine {
  text: string;
  baselineY: number;
}

interface NoteLayout {
  bounds: Rect;
  fontSize: number;
  lines: NoteLine[];
}

function splitCharacters(text: string): string[] {
  return text.match(CHARACTER_PATTERN) ?? [];
}

function estimateWidthEm(text: string): number {
  return splitCharacters(text)
    .map((character) => CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? 1)
    .reduce((sum, width) => sum + width, 0);
}

/** Breaks after spaces, and within a word only if it is longer than a line. */
function wrapParagraph(paragraph: string, maxWidthEm: number): string[] {
  const fitsLine = (text: string) => estimateWidthEm(text.trimEnd()) <= maxWidthEm;
  const words: string[] = paragraph.match(/ *[^ ]+ */g) ?? [];
  const lines: string[] = [];
  let line = '';
  for (const piece of words.flatMap((word) => (fitsLine(word) ? word : splitCharacters(word)))) {
    if (line && !fitsLine(line + piece)) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += piece;
  }
  return [...lines, line.trimEnd()];
}

/** Wraps a note, and moves or shrinks it to stay on the page. Lengths are in `pageSize`'s units. */
export function layOutNote(note: Note, pageSize: Size): NoteLayout {
  const texts = note.text
    .split(/\r?\n/)
    .flatMap((paragraph) => wrapParagraph(paragraph, MAX_LINE_WIDTH / note.fontSize));
  const heightEm = texts.length * NOTE_LINE_HEIGHT_EM;
  const fontSize = Math.min(note.fontSize * pageSize.width, pageSize.height / heightEm);
  const width = Math.max(...texts.map(estimateWidthEm)) * fontSize;
  const height = heightEm * fontSize;
  const x = Math.min(note.x * pageSize.width, pageSize.width - width);
  const y = Math.min(note.y * pageSize.height, pageSize.height - height);
  return {
    bounds: { x, y, width, height },
    fontSize,
    lines: texts.map((text, index) => ({
      text,
      baselineY: y + (index * NOTE_LINE_HEIGHT_EM + BASELINE_EM) * fontSize,
    })),
  };
}
