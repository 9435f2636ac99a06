import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useMemo, useState } from 'react';
import { useRecords } from '../../../runtime/useRecords';
import { BOOKMARKS } from '../../../storage/schemas/bookmark';
import { DOCUMENTS } from '../../../storage/schemas/document';
import { TUNE_LISTS } from '../../../storage/schemas/tuneList';
import { Button } from '../../../ui/Button';
import { selectFrequentDocuments, selectRecentDocuments, sortNewestFirst } from '../documentOrder';
import { createDocumentEntry } from '../libraryEntries';
import { useLibrary } from './LibraryContext';
import type { LibrarySection } from './LibraryList';

/** Returns the search results or, for an empty query, the whole library. */
export function useLibrarySections(query: string): LibrarySection[] {
  const { search } = useLibrary();
  const documents = useRecords(DOCUMENTS);
  // `search` reads these two from the database. Subscribing renders again when they change.
  useRecords(BOOKMARKS);
  useRecords(TUNE_LISTS);
  const [isNewestFirst, setIsNewestFirst] = useState(false);
  const recent = useMemo(
    () => selectRecentDocuments(documents).map(createDocumentEntry),
    [documents],
  );
  const frequent = useMemo(
    () => selectFrequentDocuments(documents).map(createDocumentEntry),
    [documents],
  );
  const newest = useMemo(
    () => (isNewestFirst ? sortNewestFirst(documents).map(createDocumentEntry) : null),
    [documents, isNewestFirst],
  );

  if (query !== '') {
    const entries = search.findEntries(['document', 'tune', 'bookmark'], query);
    return [{ title: 'Results', layout: 'smallRows', entries }];
  }
  const orderButton = (
    <Button
      variant="plain"
      icon={ArrowUpDown}
      label={isNewestFirst ? 'Newest first' : 'By title'}
      accessibilityHint="Changes the order of the documents"
      onPress={() => setIsNewestFirst(!isNewestFirst)}
    />
  );
  return [
    { title: 'Recent', layout: 'shelf', entries: recent },
    { title: 'Frequently used', layout: 'collapsed', entries: frequent },
    { title: 'Bookmarks', layout: 'collapsed', entries: search.findEntries(['bookmark']) },
    {
      title: 'All Documents',
      layout: 'largeRows',
      entries: newest ?? search.findEntries(['document']),
      headerAction: orderButton,
    },
  ];
}
