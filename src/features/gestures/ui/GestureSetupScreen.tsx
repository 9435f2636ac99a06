import { Screen } from '../../../ui/Screen';

export function GestureSetupScreen() {
  return <Screen title="Guided set-up">{null}</Screen>;
}
