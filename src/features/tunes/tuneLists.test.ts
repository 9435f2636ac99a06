import { launchLibrary, populateLibrary } from '../../../test/support/library/testLibrary';
import { TUNE_LISTS } from '../../storage/schemas/tuneList';
import { changeTunes } from './tuneLists';

test('merges added tunes in page order, replacing one with the same title and first page', async () => {
  const library = await launchLibrary();
  const { book } = await populateLibrary(library);
  const reel = { title: 'REEL', startPage: 2, endPage: 3 };
  const jig = { title: 'Jig', startPage: 0, endPage: 1 };

  await changeTunes(library.database, book.id, { added: [reel] });
  await changeTunes(library.database, book.id, { added: [jig] });

  expect(library.database.getCollection(TUNE_LISTS).getRecord(book.id)?.tunes).toEqual([jig, reel]);
});
