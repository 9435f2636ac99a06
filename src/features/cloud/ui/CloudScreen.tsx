import { Screen } from '../../../ui/Screen';

export function CloudScreen() {
  return <Screen title="Cloud">{null}</Screen>;
}
