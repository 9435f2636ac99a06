import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { SPACING, useColors, useIsNarrowWindow, useIsShortWindow, useScreenPadding } from './theme';

interface ScreenProps {
  title: string;
  /** Given on a stacked screen, which has a back button and no tab bar below it. */
  onBack?: () => void;
  actions?: ReactNode;
  children: ReactNode;
}

/** A screen with a header, clear of the system's bars and the keyboard. */
export function Screen({ title, onBack, actions, children }: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const padding = useScreenPadding();
  const isNarrow = useIsNarrowWindow();
  const isShort = useIsShortWindow();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: onBack ? insets.bottom : 0,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <Column role="main" fill style={[styles.content, safeAreaPadding]}>
        <Row
          gap="sm"
          wrap={!onBack}
          style={[styles.header, isShort && styles.shortHeader, { paddingHorizontal: padding }]}
        >
          {onBack && (
            <IconButton icon={ChevronLeft} label="Back" onPress={onBack} style={styles.back} />
          )}
          <AppText
            role="heading"
            aria-level={1}
            variant={onBack || isNarrow || isShort ? 'title' : 'display'}
            numberOfLines={2}
            style={onBack ? styles.stackedTitle : styles.tabTitle}
          >
            {title}
          </AppText>
          <Row gap="sm">{actions}</Row>
        </Row>
        {children}
      </Column>
    </KeyboardAvoidingView>
  );
}

/** The scrolling body of a `Screen` that is not a list. */
export function ScreenScrollView({ children }: { children: ReactNode }) {
  const padding = useScreenPadding();
  return (
    <ScrollView
      testID="screen-scroll-view"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, { paddingHorizontal: padding }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { width: '100%', maxWidth: 1200, alignSelf: 'center' },
  header: { minHeight: 72, paddingVertical: SPACING.md },
  shortHeader: { minHeight: 52, paddingVertical: SPACING.xs },
  back: { marginLeft: -SPACING.md },
  stackedTitle: { flex: 1 },
  // A tab's title never shrinks: with large text, the actions wrap below it.
  tabTitle: { flexGrow: 1 },
  scrollContent: { gap: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xxl },
});
