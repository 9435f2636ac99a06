import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../core/formatting';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { selectSetListItems, SET_LIST_ITEMS } from '../../../storage/schemas/setList';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { Sheet, SHEET_PADDING } from '../../../ui/dialogs/Sheet';
import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { SearchField } from '../../../ui/SearchField';
import { SPACING } from '../../../ui/theme';
import { describeEntry, joinDetails, type LibraryEntry } from '../../library/libraryEntries';
import { useLibrary } from '../../library/ui/LibraryContext';
import { ResultList } from '../../library/ui/ResultList';
import { useLoadTunes } from '../../tunes/ui/useLoadTunes';
import { addItem, createItemContent, hasSameContent } from '../setListItems';

/** Each press appends a document or a tune, and the dialog stays open for the next one. */
export function AddItemsDialog({ setListId, onClose }: { setListId: string; onClose: () => void }) {
  const { database } = useRuntime();
  const { search } = useLibrary();
  const dialogs = useDialogs();
  const isLoadingTunes = useLoadTunes();
  const [query, setQuery] = useState('');
  const { subscribe, getRecords } = database.getCollection(SET_LIST_ITEMS);
  const items = selectSetListItems(useSyncExternalStore(subscribe, getRecords), setListId);

  function renderEntry({ item: entry }: { item: LibraryEntry }) {
    const { title, details } = describeEntry(entry);
    const content = createItemContent(entry);
    const useCount = items.filter((item) => hasSameContent(item, content)).length;
    const membership = useCount === 1 ? 'In this set' : `In this set ${useCount} times`;
    return (
      <ListRow
        title={title}
        titleVariant="itemTitle"
        subtitle={joinDetails(details, useCount > 0 && membership)}
        accessory={
          useCount > 0 ? <Icon icon={Check} color="success" /> : <Icon icon={Plus} color="accent" />
        }
        onPress={() =>
          dialogs.reportFailure('The item was not added.', addItem(database, setListId, content))
        }
      />
    );
  }

  const emptyText =
    query === ''
      ? 'Your Library is empty. Import a document there first.'
      : 'Nothing matches. Try fewer words.';
  const footer = (
    <>
      <AppText role="status" aria-live="polite" color="textMuted" style={styles.count}>
        {formatCount(items.length, 'item')} in the set
      </AppText>
      <Button label="Done" variant="primary" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Add items" onClose={onClose} footer={footer} maxWidth={560} hasOwnScrolling>
      <View style={styles.content}>
        <SearchField placeholder="Search documents and tunes" query={query} onChange={setQuery} />
      </View>
      <ResultList
        query={query}
        data={search.findEntries(['document', 'tune'], query)}
        renderItem={renderEntry}
        ListEmptyComponent={
          <AppText color="textMuted">{isLoadingTunes ? 'Loading…' : emptyText}</AppText>
        }
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A constant height, which shrinks to fit, keeps the search field in place while results change.
  list: { height: 480, marginTop: SPACING.md },
  content: { paddingHorizontal: SHEET_PADDING },
  count: { flexGrow: 2 },
});
