import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useRecords } from '../../../runtime/useRecords';
import { SET_LISTS } from '../../../storage/schemas/setList';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { MenuButton } from '../../../ui/MenuButton';
import { Screen } from '../../../ui/Screen';
import { Column, Row } from '../../../ui/Stack';
import { SPACING, useScreenPadding, useSizeClass } from '../../../ui/theme';
import { sortNewestFirst } from '../../library/documentOrder';
import { useActionContext } from '../../library/ui/ActionContext';
import { SetListDetail } from './SetListDetail';
import { askToCreateSetList, showSetListMenu } from './setListMenus';
import { SetListRow } from './SetListRow';

export function SetListsScreen() {
  const context = useActionContext();
  const paddingHorizontal = useScreenPadding();
  const hasDetailPane = useSizeClass() !== 'compact';
  const setLists = sortNewestFirst(useRecords(SET_LISTS));
  const [selectedId, setSelectedId] = useState<string>();
  const selected = setLists.find(({ id }) => id === selectedId) ?? setLists[0];

  function openSetList(setListId: string) {
    setSelectedId(setListId);
    if (!hasDetailPane) context.navigation.navigate('SetListDetail', { setListId });
  }

  async function createAndOpenSetList() {
    const setList = await askToCreateSetList(context);
    if (setList) openSetList(setList.id);
  }

  return (
    <Screen
      title="Set Lists"
      actions={
        <Button
          label="New set list"
          variant="primary"
          icon={Plus}
          onPress={() => void createAndOpenSetList()}
        />
      }
    >
      {selected ? (
        <View style={[styles.panes, { paddingHorizontal }]}>
          <Column fill>
            <FlatList
              data={setLists}
              renderItem={({ item }) => (
                <SetListRow
                  setList={item}
                  isSelected={hasDetailPane && item === selected}
                  onPress={() => openSetList(item.id)}
                />
              )}
            />
          </Column>
          {hasDetailPane && (
            <Column gap="md" style={styles.detail}>
              <Row>
                <AppText role="heading" aria-level={2} variant="title" style={styles.name}>
                  {selected.name}
                </AppText>
                <MenuButton
                  subject={selected.name}
                  onPress={() => showSetListMenu(context, selected, openSetList)}
                />
              </Row>
              <SetListDetail setListId={selected.id} />
            </Column>
          )}
        </View>
      ) : (
        <EmptyState
          icon={ListMusic}
          title="Create a set list for your next rehearsal."
          description="Put pieces in order, then play from the first to the last without touching the screen."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: SPACING.xxl },
  detail: { flex: 2.2 },
  name: { flex: 1 },
});
