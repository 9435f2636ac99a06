import { useEffect, useRef, useState } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import type { LibraryEntry } from '../libraryEntries';

const MIN_ROW_HEIGHT = 52;
const MAX_RESERVED_ROW_COUNT = 100;

interface ResultListProps extends FlatListProps<LibraryEntry> {
  data: LibraryEntry[];
  /** A new query scrolls to the best match. */
  query: string;
}

/**
 * A list whose rows change with each key press. Until it is scrolled, only the visible rows are
 * mounted, and they are updated in place.
 */
export function ResultList({ query, contentContainerStyle, ...props }: ResultListProps) {
  const listRef = useRef<FlatList<LibraryEntry>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);
  // A FlatList ends at its last measured row, which would stop the first scroll at once.
  const minHeight = MIN_ROW_HEIGHT * Math.min(props.data.length, MAX_RESERVED_ROW_COUNT);
  return (
    <FlatList
      {...props}
      ref={listRef}
      keyExtractor={(_, index) => String(index)}
      windowSize={isScrolled ? 3 : 1}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentContainerStyle, { minHeight }]}
    />
  );
}
