import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { RADIUS, SPACING, useColors } from '../../../ui/theme';
import type { ReadingItem } from '../readingItem';

/** Names what follows in the set, in the page's bottom margin. */
export function NextItemLabel({ nextItem }: { nextItem: ReadingItem | undefined }) {
  const colors = useColors();
  return (
    <View style={[styles.label, { backgroundColor: colors.surfaceMuted }]}>
      <AppText variant="captionStrong" numberOfLines={1}>
        {nextItem ? `Next: ${nextItem.title}` : 'Last in the set'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'flex-end',
    maxWidth: '70%',
    paddingHorizontal: SPACING.md,
    borderTopLeftRadius: RADIUS.md,
    pointerEvents: 'none',
  },
});
