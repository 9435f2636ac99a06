import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';
import { useRecords } from '../../../runtime/useRecords';
import { DOCUMENTS } from '../../../storage/schemas/document';
import type { SetListItem } from '../../../storage/schemas/setList';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { MenuButton } from '../../../ui/MenuButton';
import { Row } from '../../../ui/Stack';
import { MIN_TARGET_SIZE, SPACING, useColors, useIsNarrowWindow } from '../../../ui/theme';
import { useActionContext } from '../../library/ui/ActionContext';
import { DocumentButton } from '../../library/ui/DocumentButton';
import { describeItem } from '../itemDescription';
import { moveItem } from '../setListItems';
import { showItemMenu } from './itemMenu';

function ItemRow({ item, index }: { item: SetListItem; index: number }) {
  const context = useActionContext();
  const colors = useColors();
  const isNarrow = useIsNarrowWindow();
  const document = useRecords(DOCUMENTS).find(({ id }) => id === item.documentId);
  const { title, details } = describeItem(item, document);
  return (
    <Row style={[styles.row, { borderColor: colors.divider, backgroundColor: colors.background }]}>
      <AppText variant="itemTitle" color="textMuted" style={styles.number}>
        {index + 1}
      </AppText>
      <DocumentButton
        document={document}
        title={title}
        details={details}
        thumbnailWidth={isNarrow ? 0 : undefined}
        onPress={() =>
          context.navigation.navigate('Reader', { setListId: item.setListId, itemId: item.id })
        }
      />
      <MenuButton subject={title} onPress={() => showItemMenu(context, item)} />
      <Sortable.Handle>
        <View role="img" aria-label={`Drag to reorder ${title}`} style={styles.handle}>
          <Icon icon={GripVertical} color="textMuted" />
        </View>
      </Sortable.Handle>
    </Row>
  );
}

const renderItem = (props: { item: SetListItem; index: number }) => <ItemRow {...props} />;

export function SortableItems({ items }: { items: SetListItem[] }) {
  const { database, dialogs } = useActionContext();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  // The grid keeps the dragged order until `data` changes, so a failed save must remount it.
  const [failedSaveCount, setFailedSaveCount] = useState(0);

  function saveOrder({ data, fromIndex, toIndex }: SortableGridDragEndParams<SetListItem>) {
    const item = data[toIndex];
    if (!item || fromIndex === toIndex) return;
    const saving = moveItem(database, item, toIndex);
    saving.catch(() => setFailedSaveCount((count) => count + 1));
    dialogs.reportFailure('The new order was not saved.', saving);
  }

  return (
    <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
      <Sortable.Grid
        key={failedSaveCount}
        data={items}
        renderItem={renderItem}
        onDragEnd={saveOrder}
        scrollableRef={scrollViewRef}
        customHandle
        dragActivationDelay={0}
        dragActivationFailOffset={MIN_TARGET_SIZE}
        overDrag="vertical"
        activeItemScale={1}
        itemEntering={null}
        itemExiting={null}
        itemsLayoutTransitionMode="reorder"
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xl },
  row: { borderTopWidth: StyleSheet.hairlineWidth },
  number: { minWidth: 28, fontVariant: ['tabular-nums'] },
  handle: {
    width: MIN_TARGET_SIZE,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
});
