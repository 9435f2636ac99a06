import { wrapSheet } from './wrapSheet';

test('lines that fit are unchanged', () => {
  const lines = ['G       D', 'Amazing grace', '', '[Chorus]'];
  expect(wrapSheet(lines, 13)).toEqual(lines);
});

test('chords wrap together with their lyrics', () => {
  expect(wrapSheet(['G       D         G', 'Amazing grace how sweet'], 16)).toEqual([
    'G       D',
    'Amazing grace',
    '    G',
    'how sweet',
  ]);
});

test('a break does not cut a chord that spans two words', () => {
  expect(wrapSheet(['G       Dsus4', 'Amazing oh grace'], 12)).toEqual([
    'G',
    'Amazing',
    'Dsus4',
    'oh grace',
  ]);
});

test('all strings of a tablature wrap at one column', () => {
  expect(wrapSheet(['e|-0----12-|', 'B|---3-----|'], 9)).toEqual([
    'e|-0----',
    'B|---3--',
    '',
    '12-|',
    '---|',
  ]);
});
