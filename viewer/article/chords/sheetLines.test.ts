import { readSheetLines, type PlacedText } from './sheetLines';

const CELL_WIDTH = 10;
const CELL_HEIGHT = 20;

function placeText(line: string, rowIndex: number, isChord: boolean): PlacedText[] {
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

const placeChords = (line: string, rowIndex: number) => placeText(line, rowIndex, true);
const placeLyrics = (line: string, rowIndex: number) => placeText(line, rowIndex, false);

/** Formats each line in ChordPro notation. */
function readAsChordPro(...groups: PlacedText[][]): string[] {
  return readSheetLines(groups.flat()).map(({ segments }) =>
    segments.map(({ chord, lyrics }) => (chord ? `[${chord}]${lyrics}` : lyrics)).join(''),
  );
}

test('a chord stays on the syllable below it', () => {
  expect(readAsChordPro(placeChords(' G      D7', 0), placeLyrics('Amazing grace', 1))).toEqual([
    'A[G]mazing [D7]grace',
  ]);
});

test('a chord finds its lyrics when they come first in the markup', () => {
  expect(readAsChordPro(placeLyrics('That saved', 1), placeChords('     G', 0))).toEqual([
    'That [G]saved',
  ]);
});

test('an instrumental line stays apart from the next verse', () => {
  expect(readAsChordPro(placeChords('C  F', 0), placeChords('G', 1), placeLyrics('Oh', 2))).toEqual(
    ['[C][F]', '[G]Oh'],
  );
});

test('a wider gap than usual starts a stanza', () => {
  const items = [0, 1, 3].flatMap((rowIndex) => placeLyrics('la', rowIndex));
  expect(readSheetLines(items).map((line) => line.startsStanza)).toEqual([true, false, true]);
});
