import { layOutNote } from './noteLayout';

const PAGE_SIZE = { width: 1000, height: 1400 };

function layOutText(text: string, x = 0.1, y = 0.1) {
  return layOutNote({ text, x, y, color: '#000000', fontSize: 0.025 }, PAGE_SIZE);
}

function getLines(text: string): string[] {
  return layOutText(text).lines.map((line) => line.text);
}

test('typed line breaks and indentation are kept', () => {
  expect(getLines('one\n\n  two')).toEqual(['one', '', '  two']);
});

test('a long line breaks between words', () => {
  expect(getLines('watch the conductor here and then wait for the oboe entry')).toEqual([
    'watch the conductor here and then wait',
    'for the oboe entry',
  ]);
});

test('text without spaces breaks between whole characters', () => {
  const singer = '👩🏽‍🎤';

  expect(getLines(singer.repeat(20))).toEqual([singer.repeat(15), singer.repeat(5)]);
});

test.each(['a note in the corner', 'line\n'.repeat(100)])('note %# stays on the page', (text) => {
  const { x, y, width, height } = layOutText(text, 1, 1).bounds;

  expect(Math.min(x, y)).toBeGreaterThan(-0.01);
  expect([x + width, y + height]).toEqual([expect.closeTo(1000), expect.closeTo(1400)]);
});
