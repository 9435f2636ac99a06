import { Screen } from '../../../ui/Screen';

export function SetListDetailScreen() {
  return <Screen title="Set list">{null}</Screen>;
}
