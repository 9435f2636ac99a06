import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { SPACING, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** The row must ignore presses while `isSwiped`: a browser ends a mouse swipe with a click. */
  children: (isSwiped: boolean) => ReactNode;
}

/** A swipe to the left reveals a Delete button. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const colors = useColors();
  const [isSwiped, setIsSwiped] = useState(false);
  return (
    <Swipeable
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.background }}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View style={[styles.action, { backgroundColor: colors.danger }]}>
          {/* A covered button would still be reached by the Tab key and by screen readers. */}
          {isSwiped && (
            <Touchable
              style={styles.button}
              onPress={() => {
                swipeable.close();
                onDelete();
              }}
            >
              <Icon icon={Trash} color="onAccent" />
              <AppText variant="captionStrong" color="onAccent">
                Delete
              </AppText>
            </Touchable>
          )}
        </View>
      )}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: 88 },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
