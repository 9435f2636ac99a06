import { Screen } from '../../../ui/Screen';

export function WebScreen() {
  return <Screen title="Web">{null}</Screen>;
}
