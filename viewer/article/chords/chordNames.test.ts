import { isChordLine, isTablatureLine } from './chordNames';

test.each([
  'G        D/F#    Em7',
  '  Bbmaj7 C7sus4 F♯m7b5 C6/9',
  '| Am . . | E7(b9) | N.C. | x2',
  '[G]\u00a0\u00a0(Cadd9)',
])('"%s" is a line of chords', (line) => {
  expect(isChordLine(line)).toBe(true);
});

test.each(['A boy and a girl', 'Am I blue', 'Add Bad Cab', '| - - |', ''])(
  '"%s" is not a line of chords',
  (line) => {
    expect(isChordLine(line)).toBe(false);
  },
);

test('a string with its frets is tablature, and a lyric with a dash is not', () => {
  expect(['e|--0--3--|', 'And then -- nothing'].map(isTablatureLine)).toEqual([true, false]);
});
