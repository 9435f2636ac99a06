import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SearchIndex } from '../../../../core/SearchIndex';
import { AppText } from '../../../../ui/AppText';
import { SHEET_PADDING } from '../../../../ui/dialogs/Sheet';
import { ListRow } from '../../../../ui/ListRow';
import { SearchField } from '../../../../ui/SearchField';
import { SPACING, useFontScale } from '../../../../ui/theme';
import type { ItemTarget } from '../../ViewSequence';

/** A position in the reading plan that the user can jump to. */
export interface Destination {
  title: string;
  pageIndex: number | null;
  itemIndex: number;
  target: ItemTarget;
  depth?: number;
  isCurrent?: boolean;
  controls?: ReactNode;
}

const ROW_HEIGHT = 53;
const ROWS_ABOVE_CURRENT = 2;
const MIN_SEARCHABLE_COUNT = 20;

function DestinationRow({
  title,
  pageIndex,
  depth = 0,
  isCurrent,
  controls,
  onPress,
}: Destination & { onPress: () => void }) {
  return (
    <ListRow
      maxTitleLines={1}
      title={title}
      titleColor={isCurrent ? 'accent' : 'text'}
      leading={depth > 0 && <View style={{ width: (Math.min(depth, 4) - 1) * SPACING.lg }} />}
      accessory={
        <>
          {isCurrent && (
            <AppText variant="overline" color="accent">
              Here
            </AppText>
          )}
          {pageIndex !== null && (
            <AppText variant="caption" color="textMuted">
              {pageIndex + 1}
            </AppText>
          )}
        </>
      }
      trailing={controls}
      onPress={onPress}
    />
  );
}

interface DestinationListProps {
  destinations: Destination[];
  emptyMessage?: string;
  onSelect: (destination: Destination) => void;
}

/** Opens at the current destination. A long list, such as a fake book's tunes, can be searched. */
export function DestinationList({ destinations, emptyMessage, onSelect }: DestinationListProps) {
  const [query, setQuery] = useState('');
  const rowHeight = ROW_HEIGHT * useFontScale();
  const index = useMemo(() => new SearchIndex(destinations, ({ title }) => title), [destinations]);
  const currentIndex = query === '' ? destinations.findIndex(({ isCurrent }) => isCurrent) : 0;

  return (
    <>
      {destinations.length >= MIN_SEARCHABLE_COUNT && (
        <View style={styles.content}>
          <SearchField placeholder="Search by title" query={query} onChange={setQuery} />
        </View>
      )}
      <FlatList
        // A new query starts again at the best match.
        key={query}
        data={index.findItems(query)}
        renderItem={({ item }) => (
          <View style={{ height: rowHeight }}>
            <DestinationRow {...item} onPress={() => onSelect(item)} />
          </View>
        )}
        getItemLayout={(_, rowIndex) => ({
          index: rowIndex,
          length: rowHeight,
          offset: rowIndex * rowHeight,
        })}
        initialScrollIndex={Math.max(0, currentIndex - ROWS_ABOVE_CURRENT)}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <AppText color="textMuted" style={styles.emptyMessage}>
            {query === '' ? emptyMessage : 'Nothing matches. Try fewer words.'}
          </AppText>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SHEET_PADDING, paddingBottom: SPACING.md },
  emptyMessage: { padding: SPACING.xxl, textAlign: 'center' },
});
