import { Screen } from '../../../ui/Screen';

export function TunesScreen() {
  return <Screen title="Tunes">{null}</Screen>;
}
