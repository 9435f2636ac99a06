import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createPagePosition } from '../../../../storage/schemas/readingPosition';
import { Sheet, SHEET_PADDING } from '../../../../ui/dialogs/Sheet';
import { LoadingState } from '../../../../ui/Progress';
import { SegmentedControl } from '../../../../ui/SegmentedControl';
import { SPACING } from '../../../../ui/theme';
import { ReadingSession } from '../../ReadingSession';
import { getPageIndex } from '../../readingState';
import { DestinationList, type Destination } from './DestinationList';
import {
  listSetDestinations,
  useBookmarkDestinations,
  useOutlineDestinations,
} from './destinations';
import { PageGrid } from './PageGrid';

type TabName = 'Set' | 'Contents' | 'Pages' | 'Bookmarks';

interface ContentsSheetProps {
  session: ReadingSession;
  onClose: () => void;
}

/** Lists where the user can jump to: the set's items, and the parts of the current item. */
export function ContentsSheet({ session, onClose }: ContentsSheetProps) {
  const state = session.state.getState();
  const { item, cursor } = state;
  const outline = useOutlineDestinations(state);
  const bookmarks = useBookmarkDestinations(state);
  const [chosenTabName, setChosenTabName] = useState<TabName>();

  const tabNames: TabName[] = [];
  if (session.plan.setListId) tabNames.push('Set');
  if (outline?.length !== 0) tabNames.push('Contents');
  if (item.type === 'pdf' && cursor) tabNames.push('Pages');
  tabNames.push('Bookmarks');
  const tabName = tabNames.find((name) => name === chosenTabName) ?? tabNames[0] ?? 'Bookmarks';

  function goToDestination({ itemIndex, target }: Pick<Destination, 'itemIndex' | 'target'>) {
    void session.goToItem(itemIndex, target);
    onClose();
  }

  function renderTab() {
    switch (tabName) {
      case 'Set':
        return (
          <DestinationList destinations={listSetDestinations(session)} onSelect={goToDestination} />
        );
      case 'Contents':
        if (!outline) return <LoadingState label="Loading the contents" />;
        return <DestinationList destinations={outline} onSelect={goToDestination} />;
      case 'Pages':
        return (
          <PageGrid
            item={item}
            currentPageIndex={getPageIndex(state) ?? item.startPage}
            onSelect={(pageIndex) =>
              goToDestination({ itemIndex: state.itemIndex, target: createPagePosition(pageIndex) })
            }
          />
        );
      case 'Bookmarks':
        return (
          <DestinationList
            destinations={bookmarks}
            emptyMessage="No bookmarks here yet. Add one with the bookmark at the top of the page."
            onSelect={goToDestination}
          />
        );
    }
  }

  return (
    <Sheet title="Jump to" onClose={onClose} maxWidth={414} hasOwnScrolling>
      {tabNames.length > 1 && (
        <View style={styles.tabs}>
          <SegmentedControl
            label="Show"
            isLabelHidden
            options={tabNames.map((name) => ({ value: name, label: name }))}
            value={tabName}
            onChange={setChosenTabName}
          />
        </View>
      )}
      <View key={tabName} style={styles.tabContent}>
        {renderTab()}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SHEET_PADDING, paddingBottom: SPACING.md },
  // A constant height, which shrinks to fit, keeps the tabs in place when another is selected.
  tabContent: { height: 480, flexShrink: 1 },
});
