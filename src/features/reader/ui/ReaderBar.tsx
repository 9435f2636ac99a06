import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, useColors } from '../../../ui/theme';

/** The surface of a bar at the top or bottom edge of the page. */
export function ReaderBar({ edge, children }: { edge: 'top' | 'bottom'; children: ReactNode }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.bar,
        styles[edge],
        { backgroundColor: colors.background, borderColor: colors.divider },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  top: { borderBottomWidth: 1 },
  bottom: { borderTopWidth: 1 },
});
