import { MemoryKeyValueStore } from '../../../test/support/MemoryKeyValueStore';
import { Database } from '../../storage/Database';
import { DOCUMENTS } from '../../storage/schemas/document';
import { adoptPageTitle, saveWebDocument } from './webDocuments';

const PAGE_URL = 'https://www.songs.test/folk';

let database: Database;

beforeEach(async () => {
  database = await Database.open(new MemoryKeyValueStore());
});

function listTitles(): string[] {
  return database
    .getCollection(DOCUMENTS)
    .getRecords()
    .map((document) => document.title);
}

test('saving one page twice at once creates one document', async () => {
  await Promise.all([
    saveWebDocument(database, { url: PAGE_URL, title: 'Folk songs' }),
    saveWebDocument(database, { url: `${PAGE_URL}/#coda`, title: 'Coda' }),
  ]);

  expect(listTitles()).toEqual(['Folk songs']);
});

test("a document is named by its address until its page's title is known", async () => {
  await saveWebDocument(database, { url: PAGE_URL, title: '' });
  expect(listTitles()).toEqual(['songs.test/folk']);

  await adoptPageTitle(database, PAGE_URL, '  Folk\n songs ');

  expect(listTitles()).toEqual(['Folk songs']);
});

test("the page's title never replaces the user's", async () => {
  await saveWebDocument(database, { url: PAGE_URL, title: 'Encores' });

  await adoptPageTitle(database, PAGE_URL, 'Folk songs');

  expect(listTitles()).toEqual(['Encores']);
});
