import { MIB } from '../../../../protocol/units';
import { createExternalFile } from '../../../../test/support/library/FakeEngine';
import { MemoryFileStore } from '../../../../test/support/MemoryFileStore';
import { guessBook, listBooks } from './indexBooks';
import { detectIndexLayout } from './indexLayout';
import { convertIndexToTunes, type IndexOptions } from './indexTunes';
import { readIndexFile } from './readIndexFile';

/** Reads an index for a PDF of 9 pages. */
async function readIndex(
  content: string | Uint8Array<ArrayBuffer>,
  options: Partial<IndexOptions> = {},
) {
  const file = createExternalFile('index.csv', content);
  const { rows, mapping } = detectIndexLayout(await readIndexFile(new MemoryFileStore(), file));
  const conversion = convertIndexToTunes(rows, {
    mapping,
    book: undefined,
    pageOffset: 0,
    pageCount: 9,
    ...options,
  });
  return {
    ...conversion,
    books: listBooks(rows, mapping.book),
    tunes: conversion.tunes.map(
      (tune) => `${tune.title} ${tune.startPage + 1}-${tune.endPage + 1}`,
    ),
  };
}

const PLAIN_INDEX = 'Águas,3,4\n"Raven, The",5,7\n1983,8,9\n';
const EXPECTED_TUNES = ['Águas 3-4', 'Raven, The 5-7', '1983 8-9'];

test.each(
  Object.entries({
    'no header': PLAIN_INDEX,
    'a header': `Title,First page,Last page\n${PLAIN_INDEX}`,
    'a header in another language': `Kappale,Alku,Loppu\n${PLAIN_INDEX}`,
    'reversed columns': '4,3,Águas\n7,5,"Raven, The"\n9,8,1983',
    ranges: 'Águas\t3-4\nRaven, The\t5 – 7\n1983\tpp. 8-9',
    'page lists': 'title;pages\nÁguas;3,4\nRaven, The;5-6,7\n1983;8, 9',
    'only first pages, out of order': '1983,8\nÁguas,3\n"Raven, The",5',
    'an optional last page': 'Águas,3,\n"Raven, The",5,7\n1983,8',
    'page counts': 'Song,Page,Pages\nÁguas,3,2\n"Raven, The",5,3\n1983,8,2',
    'a row counter and years': '1;Águas;1972;3\n2;Raven, The;1968;5\n3;1983;1983;8',
    'semicolons, with commas in the titles': 'Águas;3;4\nRaven, The;5;7\n1983;8;9',
    'a byte order mark': `\uFEFF${PLAIN_INDEX}`,
    'mixed line endings': 'Águas,3,4\r\n"Raven, The",5,7\r1983,8,9\n',
    'a title row and empty rows': `My book,,\n,,\nTitle,From,To\n\n${PLAIN_INDEX},,\n`,
    'formatted numbers': 'Águas; 3.0; 4.0\nRaven, The; 5,00; 7,00\n1983; 008; ９',
    'decomposed accents': PLAIN_INDEX.normalize('NFD'),
    'the Windows-1252 encoding': Buffer.from(PLAIN_INDEX, 'latin1'),
    'the UTF-16 encoding': Buffer.from(`\uFEFF${PLAIN_INDEX}`, 'utf16le'),
  }),
)('reads the same tunes from an index with %s', async (_description, content) => {
  expect((await readIndex(content)).tunes).toEqual(EXPECTED_TUNES);
});

test('a stray quotation mark does not swallow the rows after it', async () => {
  const { tunes } = await readIndex('"A" Train\t1\n"Round Midnight\t2\nSolar\t3');

  expect(tunes).toEqual(['"A" Train 1-1', '"Round Midnight 2-2', 'Solar 3-9']);
});

test('a last page just before the first means a shared page', async () => {
  const { tunes } = await readIndex('Title,First,Last\nOleo,2,1\nSolar,2,3');

  expect(tunes).toEqual(['Oleo 2-2', 'Solar 2-3']);
});

test.each(['1,002', '1.002', '1 002', '1\u00a0002,00'])('reads %s as one page', async (cell) => {
  const { tunes } = await readIndex(`Oleo;999\nSolar;${cell}`, { pageCount: 1003 });
  expect(tunes).toEqual(['Oleo 999-1001', 'Solar 1002-1003']);
});

test('adds the page offset', async () => {
  expect((await readIndex(PLAIN_INDEX, { pageOffset: -2 })).tunes).toEqual([
    'Águas 1-2',
    'Raven, The 3-5',
    '1983 6-7',
  ]);
});

test.each([
  [',1,1', 'no title'],
  ['Solar,,', 'no page number'],
  ['Solar,A12,', 'not a page number'],
  ['Solar,"1,3",', 'not a page number or one range'],
  ['Solar,7-May,', 'is a date'],
  ['Solar,6,1', 'last page comes before its first'],
  ['Solar,9,10', 'Page 10 is not in this PDF'],
  ['Solar,0,1', 'Page 0 is not in this PDF'],
  ['Águas,3,4', 'repeats row 1'],
])('lists the row %s with the reason "%s"', async (row, reason) => {
  const { tunes, rejectedRows } = await readIndex(`${PLAIN_INDEX}\n${row}`);

  expect(tunes).toEqual(EXPECTED_TUNES);
  expect(rejectedRows).toMatchObject([{ rowNumber: 5 }]);
  expect(rejectedRows[0]?.reason).toContain(reason);
});

describe('an index of several books', () => {
  const index =
    'Solar\tDavis\tReal Book 1\t2\nOleo\tRollins\tReal Book 2\t4\nFour\tDavis\tReal Book 1\t6';

  test('imports the chosen book and counts the other rows', async () => {
    expect(await readIndex(index, { book: 'Real Book 1' })).toMatchObject({
      tunes: ['Solar 2-5', 'Four 6-9'],
      otherBookRowCount: 1,
      rejectedRows: [],
    });
  });

  test('suggests the book that is named like the document', async () => {
    expect(guessBook((await readIndex(index)).books, 'real_book_vol2')).toBe('Real Book 2');
  });

  test('recognizes books with any names by their repeated page numbers', async () => {
    const rows = Array.from(
      { length: 24 },
      (_, row) => `Tune ${row},${row < 12 ? 'Colorado' : 'Evans'},${1 + (row % 12)}`,
    );

    expect((await readIndex(rows.join('\n'))).books).toMatchObject([
      { name: 'Colorado' },
      { name: 'Evans' },
    ]);
  });

  test('does not take a style for a book', async () => {
    const rows = Array.from(
      { length: 24 },
      (_, row) => `Tune ${row},${row < 12 ? 'Swing' : 'Bossa'},${1 + row}`,
    );

    expect((await readIndex(rows.join('\n'))).books).toEqual([]);
  });
});

test.each([
  ['It is empty', ''],
  ['not a CSV or TSV file', 'PK\x03\x04\x14\0\0\0'],
  ['No row has both a title and a page number', 'Solar\nOleo'],
  ['at most 5 MB', 'x'.repeat(5 * MIB + 1)],
  ['at most 50,000 rows', 'Solar,1\n'.repeat(50_001)],
  ['100 columns', `Solar${',1'.repeat(100)}`],
])('refuses a file with the message "%s"', async (message, content) => {
  await expect(readIndex(content)).rejects.toThrow(message);
});
