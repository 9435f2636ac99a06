import { launchLibrary, populateLibrary } from '../../../test/support/library/testLibrary';
import { renameDocument } from './documentChanges';
import { describeEntry } from './libraryEntries';
import { LibrarySearch } from './LibrarySearch';

test('ranks documents and tunes together, under their current titles', async () => {
  const library = await launchLibrary();
  const { book } = await populateLibrary(library);
  const search = new LibrarySearch(library.database);
  search.prepareIndexes();

  await renameDocument(library.database, book.id, 'Jigs and Reels');

  expect(search.findEntries(['document', 'tune'], 'reel').map(describeEntry)).toEqual([
    { title: 'Reel', details: 'Pages 3–10 · Jigs and Reels' },
    { title: 'Jigs and Reels', details: '10 pages · Not opened yet' },
  ]);
});
