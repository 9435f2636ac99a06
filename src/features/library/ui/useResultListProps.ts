import { useEffect, useRef, useState } from 'react';
import type { FlatList, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { LibraryEntry } from '../libraryEntries';

/**
 * Props for a list whose rows change with each key press: until it is scrolled, only the visible
 * rows are mounted, and they are updated in place. A new `query` scrolls to the best match.
 */
export function useResultListProps(query: string) {
  const ref = useRef<FlatList<LibraryEntry>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [query]);
  return {
    ref,
    keyExtractor: (_entry: LibraryEntry, index: number) => String(index),
    windowSize: isScrolled ? 3 : 1,
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsScrolled(nativeEvent.contentOffset.y > 0),
    keyboardShouldPersistTaps: 'handled',
  } as const;
}
