import { useIsFocused } from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { lazy, Suspense, useMemo } from 'react';
import { useRecords } from '../../../runtime/useRecords';
import { DOCUMENTS } from '../../../storage/schemas/document';
import {
  selectSetListItems,
  SET_LIST_ITEMS,
  SET_LIST_PROGRESS,
} from '../../../storage/schemas/setList';
import { AppText } from '../../../ui/AppText';
import { Button, ButtonRow } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { LoadingState } from '../../../ui/Progress';
import { Column } from '../../../ui/Stack';
import { useActionContext } from '../../library/ui/ActionContext';
import { describeItem } from '../itemDescription';
import { AddItemsDialog } from './AddItemsDialog';

// Loaded on demand to keep the drag-and-drop library out of the app's first load.
const SortableItems = lazy(async () => ({
  default: (await import('./SortableItems')).SortableItems,
}));

/** The items of one set list, under the buttons that play it. */
export function SetListDetail({ setListId }: { setListId: string }) {
  const { database, dialogs, navigation } = useActionContext();
  const isFocused = useIsFocused();
  const allItems = useRecords(SET_LIST_ITEMS);
  const items = useMemo(() => selectSetListItems(allItems, setListId), [allItems, setListId]);
  const progress = useRecords(SET_LIST_PROGRESS).find(({ id }) => id === setListId);
  const resumeItem = items.find(({ id }) => id === progress?.itemId);

  function showAddDialog() {
    void dialogs.showDialog({
      label: 'Add items',
      render: (close) => <AddItemsDialog setListId={setListId} onClose={close} />,
    });
  }

  if (items.length === 0) {
    return (
      <EmptyState
        icon={ListPlus}
        title="This set is empty"
        description="Add documents and tunes from your Library, in the order that you will play them."
      >
        <Button label="Add items" variant="primary" icon={Plus} onPress={showAddDialog} />
      </EmptyState>
    );
  }
  return (
    <Column fill gap="md">
      <ButtonRow>
        <Button
          label="Play set"
          variant="primary"
          icon={Play}
          onPress={() => navigation.navigate('Reader', { setListId })}
        />
        {resumeItem && (
          <Button
            label="Resume"
            onPress={() =>
              navigation.navigate('Reader', {
                setListId,
                itemId: resumeItem.id,
                position: progress?.position,
              })
            }
          />
        )}
        <Button label="Add items" onPress={showAddDialog} />
      </ButtonRow>
      {resumeItem && (
        <AppText variant="caption" color="textMuted">
          You stopped in item {items.indexOf(resumeItem) + 1}, “
          {
            describeItem(
              resumeItem,
              database.getCollection(DOCUMENTS).getRecord(resumeItem.documentId),
            ).title
          }
          ”.
        </AppText>
      )}
      <Suspense fallback={<LoadingState label="Loading items" />}>
        {/* The list requests a frame 60 times a second, which under the Reader delays each turn. */}
        {isFocused && <SortableItems key={setListId} items={items} />}
      </Suspense>
    </Column>
  );
}
