import { Screen } from '../../../ui/Screen';

export function SetListsScreen() {
  return <Screen title="Set Lists">{null}</Screen>;
}
