import { SearchIndex } from './SearchIndex';

const createIndex = (titles: string[]) => new SearchIndex(titles, (title) => title);

test.each([
  ['DVORAK', 'Dvořák'],
  ['noël', 'The First Noel'],
  ['laetitiae', 'Ad cantus lætitiæ'],
  ['lutoslawski', 'Lutosławski'],
  ['strauss', 'Strauß'],
  ["you'd be", 'You’d Be So Nice'],
  ['youd', "You'd Be So Nice"],
  ['a night in tunisia', 'Night In Tunisia, A'],
  ['op 27', 'sonata_op.27'],
  ['чайков', 'Чайковский'],
  ['枕', '草枕'],
])('"%s" finds "%s"', (query, title) => {
  expect(createIndex([title, 'Zz']).findItems(query)).toEqual([title]);
});

test('requires every word', () => {
  expect(createIndex(['Blue Moon', 'Blue Bossa']).findItems('blue moon')).toEqual(['Blue Moon']);
});

test('ranks the start of a title above the start of a word, and that above the rest', () => {
  const index = createIndex(['A Train', 'Come Rain', 'Rainbow']);

  expect(index.findItems('rain')).toEqual(['Rainbow', 'Come Rain', 'A Train']);
});

test('sorts numbers by value, and ignores case and accents', () => {
  const index = createIndex(['Fugue', 'Étude 10', 'etude 2']).sortByText();

  expect(index.findItems('')).toEqual(['etude 2', 'Étude 10', 'Fugue']);
});
