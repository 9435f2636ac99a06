import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { memo, useState } from 'react';
import { useRecords } from '../../../runtime/useRecords';
import { BOOKMARKS } from '../../../storage/schemas/bookmark';
import { DOCUMENTS } from '../../../storage/schemas/document';
import { Button } from '../../../ui/Button';
import { selectFrequentDocuments, selectRecentDocuments, sortNewestFirst } from '../documentOrder';
import { createDocumentEntry } from '../libraryEntries';
import { useLibrary } from './LibraryContext';
import { LibraryList, type LibrarySection } from './LibraryList';

/** The Library's sections. Memoized, because it stays mounted while the user types a search. */
export const LibraryOverview = memo(function LibraryOverview() {
  const { search } = useLibrary();
  const documents = useRecords(DOCUMENTS);
  // `search` reads the bookmarks from the database. Subscribing lists them again when they change.
  useRecords(BOOKMARKS);
  const [isNewestFirst, setIsNewestFirst] = useState(false);

  const recent = selectRecentDocuments(documents).map(createDocumentEntry);
  const frequent = selectFrequentDocuments(documents).map(createDocumentEntry);
  const all = isNewestFirst
    ? sortNewestFirst(documents).map(createDocumentEntry)
    : search.findEntries(['document']);
  const orderButton = (
    <Button
      variant="plain"
      icon={ArrowUpDown}
      label={isNewestFirst ? 'Newest first' : 'By title'}
      accessibilityHint="Changes the order of the documents"
      onPress={() => setIsNewestFirst(!isNewestFirst)}
    />
  );
  const sections: LibrarySection[] = [
    { title: 'Recent', layout: 'shelf', entries: recent },
    { title: 'Frequently used', layout: 'collapsed', entries: frequent },
    { title: 'Bookmarks', layout: 'collapsed', entries: search.findEntries(['bookmark']) },
    { title: 'All Documents', layout: 'rows', entries: all, headerAction: orderButton },
  ];
  return <LibraryList sections={sections} />;
});
