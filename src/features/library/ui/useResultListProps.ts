import { useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';
import type { LibraryEntry } from '../libraryEntries';

/**
 * Props for a list whose rows change with each key press: few rows are mounted, and they are
 * updated in place. A new `query` scrolls to the best match.
 */
export function useResultListProps(query: string) {
  const ref = useRef<FlatList<LibraryEntry>>(null);
  useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [query]);
  return {
    ref,
    keyExtractor: (_entry: LibraryEntry, index: number) => String(index),
    windowSize: 2,
    keyboardShouldPersistTaps: 'handled',
  } as const;
}
