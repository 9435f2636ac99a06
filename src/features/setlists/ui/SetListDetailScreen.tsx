import { useEffect } from 'react';
import type { StackScreenProps } from '../../../runtime/routes';
import { useRecord } from '../../../runtime/useRecords';
import { SET_LISTS } from '../../../storage/schemas/setList';
import { MenuButton } from '../../../ui/MenuButton';
import { Screen } from '../../../ui/Screen';
import { Column } from '../../../ui/Stack';
import { useScreenPadding } from '../../../ui/theme';
import { useActionContext } from '../../library/ui/ActionContext';
import { SetListDetail } from './SetListDetail';
import { showSetListMenu } from './setListMenus';

/** Used on phones. Wider screens show the detail beside the list. */
export function SetListDetailScreen({ route, navigation }: StackScreenProps<'SetListDetail'>) {
  const context = useActionContext();
  const paddingHorizontal = useScreenPadding();
  const setList = useRecord(SET_LISTS, route.params.setListId);

  useEffect(() => {
    if (!setList) navigation.goBack();
  }, [setList, navigation]);

  if (!setList) return null;
  const showMenu = () =>
    showSetListMenu(context, setList, (setListId) => navigation.setParams({ setListId }));
  return (
    <Screen
      title={setList.name}
      onBack={() => navigation.goBack()}
      actions={<MenuButton subject={setList.name} onPress={showMenu} />}
    >
      <Column fill style={{ paddingHorizontal }}>
        <SetListDetail setListId={setList.id} />
      </Column>
    </Screen>
  );
}
