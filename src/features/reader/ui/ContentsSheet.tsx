import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { OutlineEntry } from '../../../../protocol/viewer/documents';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useRecords } from '../../../runtime/useRecords';
import { BOOKMARKS } from '../../../storage/schemas/bookmark';
import { parsePositionFields } from '../../../storage/schemas/readingPosition';
import { AppText } from '../../../ui/AppText';
import { Sheet, SHEET_PADDING } from '../../../ui/dialogs/Sheet';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { LoadingState } from '../../../ui/Progress';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SPACING } from '../../../ui/theme';
import { selectBookmarks } from '../bookmarks';
import { loadContents } from '../contents';
import { containsPage } from '../playingOrder';
import type { ReadingSession } from '../ReadingSession';
import { getPageIndex } from '../readingState';
import type { ItemTarget } from '../ViewSequence';
import { useBookmarkActions } from './useBookmarkActions';

interface Destination {
  title: string;
  pageIndex: number | null;
  itemIndex: number;
  target: ItemTarget;
  depth?: number;
  isCurrent?: boolean;
  controls?: ReactNode;
}

const ROW_HEIGHT = 53;
const ROWS_ABOVE_CURRENT = 3;

const EMPTY_MESSAGES = {
  Set: '',
  Contents: 'This document has no table of contents.',
  Bookmarks: 'No bookmarks here yet. Add one with the bookmark at the top of the page.',
};
type TabName = keyof typeof EMPTY_MESSAGES;

function useOutlineDestinations(session: ReadingSession): Destination[] | null {
  const { database, viewer } = useRuntime();
  const state = session.state.getState();
  const { item, itemIndex } = state;
  const [entries, setEntries] = useState<OutlineEntry[] | null>(null);
  useEffect(() => {
    loadContents(database, viewer, item.documentId).then(setEntries, () => setEntries([]));
  }, [database, viewer, item.documentId]);
  if (!entries) return null;
  const currentPage = getPageIndex(state) ?? -1;
  const currentEntry = entries.filter((entry) => entry.pageIndex <= currentPage).at(-1);
  return entries.map((entry) => {
    const { title, depth, pageIndex, anchor } = entry;
    const target = parsePositionFields({ page: pageIndex, scrollY: 0, anchor });
    return { title, depth, pageIndex, itemIndex, target, isCurrent: entry === currentEntry };
  });
}

function useBookmarkDestinations(session: ReadingSession): Destination[] {
  const { editLabel, removeBookmark } = useBookmarkActions();
  const { item, itemIndex } = session.state.getState();
  return selectBookmarks(useRecords(BOOKMARKS), item.documentId).map((bookmark, index) => {
    const title = bookmark.label || `Bookmark ${index + 1}`;
    const controls = (
      <>
        <IconButton
          icon={Pencil}
          color="textMuted"
          label={`Edit label of ${title}`}
          onPress={() => editLabel(bookmark)}
        />
        <IconButton
          icon={Trash}
          color="textMuted"
          label={`Remove ${title}`}
          onPress={() => removeBookmark(bookmark)}
        />
      </>
    );
    return {
      title,
      pageIndex: bookmark.page,
      itemIndex,
      target: parsePositionFields(bookmark),
      controls,
    };
  });
}

/** Lists where the user can jump to: the set's items, and the current item's contents and bookmarks. */
export function ContentsSheet({
  session,
  onClose,
}: {
  session: ReadingSession;
  onClose: () => void;
}) {
  const { item, itemIndex: currentItemIndex } = session.state.getState();
  const tabNames: TabName[] = ['Bookmarks'];
  if (item.type !== 'web') tabNames.unshift('Contents');
  if (session.plan.setListId) tabNames.unshift('Set');
  const [tabName, setTabName] = useState(tabNames[0] ?? 'Bookmarks');

  const isInItem = ({ pageIndex }: Destination) =>
    pageIndex === null || containsPage(item, pageIndex);
  const destinations = {
    Set: session.plan.items.map(({ title }, itemIndex): Destination => {
      return {
        title: `${itemIndex + 1}. ${title}`,
        pageIndex: null,
        itemIndex,
        target: 'start',
        isCurrent: itemIndex === currentItemIndex,
      };
    }),
    Contents: useOutlineDestinations(session)?.filter(isInItem),
    Bookmarks: useBookmarkDestinations(session).filter(isInItem),
  }[tabName];
  const currentIndex = destinations?.findIndex((destination) => destination.isCurrent) ?? 0;
  const rowHeight = ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale);

  function renderDestination({
    title,
    pageIndex,
    itemIndex,
    target,
    depth = 0,
    isCurrent,
    controls,
  }: Destination) {
    return (
      <View style={{ height: rowHeight }}>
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
          onPress={() => {
            void session.goToItem(itemIndex, target);
            onClose();
          }}
        />
      </View>
    );
  }

  return (
    <Sheet title={item.title} onClose={onClose} hasOwnScrolling>
      {tabNames.length > 1 && (
        <View style={styles.tabs}>
          <SegmentedControl
            label="Show"
            isLabelHidden
            options={tabNames.map((name) => ({ value: name, label: name }))}
            value={tabName}
            onChange={setTabName}
          />
        </View>
      )}
      <FlatList
        key={destinations ? tabName : 'loading'}
        data={destinations}
        renderItem={(row) => renderDestination(row.item)}
        getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
        initialScrollIndex={Math.max(0, currentIndex - ROWS_ABOVE_CURRENT)}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        ListEmptyComponent={
          destinations ? (
            <AppText color="textMuted" style={styles.emptyMessage}>
              {EMPTY_MESSAGES[tabName]}
            </AppText>
          ) : (
            <LoadingState label="Loading the contents" />
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SHEET_PADDING, paddingBottom: SPACING.md },
  list: { height: 440 },
  listContent: { paddingHorizontal: SHEET_PADDING, paddingBottom: SPACING.lg },
  emptyMessage: { padding: SPACING.xxl, textAlign: 'center' },
});
