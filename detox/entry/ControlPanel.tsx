import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { ReadableStore } from '../../src/core/store';
import { useStore } from '../../src/ui/useStore';
import type { StandIns } from './createStandIns';

function Reading({ name, store }: { name: string; store: ReadableStore<number> }) {
  return <Text testID={name}>{useStore(store).toFixed(2)}</Text>;
}

/** A strip below the app. Each action and reading of the stand-ins has its name as its test ID. */
export function ControlPanel({ standIns: { actions, readings } }: { standIns: StandIns }) {
  return (
    <View style={styles.panel}>
      {Object.entries(actions).map(([name, runAction]) => (
        <Pressable key={name} testID={name} onPress={runAction} style={styles.button} />
      ))}
      {Object.entries(readings).map(([name, store]) => (
        <Reading key={name} name={name} store={store} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the buttons clear of the system's navigation bar.
  panel: { flexDirection: 'row', justifyContent: 'center', gap: 8, paddingBottom: 52 },
  button: { width: 24, height: 24, backgroundColor: 'gray' },
});
