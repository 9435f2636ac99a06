import { readSheetLines, type PositionedText } from './sheetLines';

const CELL_WIDTH = 10;
const CELL_HEIGHT = 20;

function layOutText(line: string, rowIndex: number, isChord: boolean): PositionedText[] {
  return Array.from(line.matchAll(isChord ? /\S+/g : /\S/g), ({ 0: text, index }) => ({
    text,
    isChord,
    rect: {
      x: index * CELL_WIDTH,
      y: rowIndex * CELL_HEIGHT,
      width: text.length * CELL_WIDTH,
      height: CELL_HEIGHT,
    },
  }));
}

const layOutChords = (line: string, rowIndex: number) => layOutText(line, rowIndex, true);
const layOutLyrics = (line: string, rowIndex: number) => layOutText(line, rowIndex, false);

/** Formats each line in ChordPro notation. */
function readAsChordPro(...groups: PositionedText[][]): string[] {
  return readSheetLines(groups.flat()).map(({ segments }) =>
    segments.map(({ chord, lyrics }) => (chord ? `[${chord}]${lyrics}` : lyrics)).join(''),
  );
}

test('a chord stays on the syllable below it', () => {
  expect(readAsChordPro(layOutChords(' G      D7', 0), layOutLyrics('Amazing grace', 1))).toEqual([
    'A[G]mazing [D7]grace',
  ]);
});

test('a chord finds its lyrics when they come first in the markup', () => {
  expect(readAsChordPro(layOutLyrics('That saved', 1), layOutChords('     G', 0))).toEqual([
    'That [G]saved',
  ]);
});

test('an instrumental line stays apart from the next verse', () => {
  expect(
    readAsChordPro(layOutChords('C  F', 0), layOutChords('G', 1), layOutLyrics('Oh', 2)),
  ).toEqual(['[C][F]', '[G]Oh']);
});

test('a wider gap than usual starts a stanza', () => {
  const items = [0, 1, 3].flatMap((rowIndex) => layOutLyrics('la', rowIndex));
  expect(readSheetLines(items).map((line) => line.startsStanza)).toEqual([true, false, true]);
});
