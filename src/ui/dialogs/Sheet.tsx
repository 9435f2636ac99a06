import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { FLOATING_SHADOW, RADIUS, SPACING, useColors, useSizeClass } from '../theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Buttons that stay visible below the content. */
  footer?: ReactNode;
  /** Set when the content is a FlatList, which must not be nested in a ScrollView. */
  hasOwnScrolling?: boolean;
  maxWidth?: number;
  children?: ReactNode;
}

export const SHEET_PADDING = SPACING.xl;

/** The frame of every dialog: a bottom sheet on phones, and a centred panel on wider screens. */
export function Sheet({
  title,
  onClose,
  footer,
  hasOwnScrolling,
  maxWidth = 480,
  children,
}: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isCompact = useSizeClass() === 'compact';
  // On a phone in landscape, the keyboard leaves no room between a fixed header and footer.
  const scrollsAsWhole = useWindowDimensions().height < 500 && !hasOwnScrolling;
  const header = (
    <Row gap="sm" style={styles.header}>
      <AppText role="heading" aria-level={2} variant="title" numberOfLines={3} style={styles.title}>
        {title}
      </AppText>
      <IconButton icon={X} label="Close" color="textMuted" onPress={onClose} />
    </Row>
  );
  const footerRow = footer ? (
    <Row gap="md" wrap style={styles.footer}>
      {footer}
    </Row>
  ) : null;
  return (
    <Column
      testID="sheet"
      collapsable={false}
      style={[
        styles.sheet,
        { backgroundColor: colors.surface },
        isCompact ? [styles.bottomSheet, { paddingBottom: insets.bottom }] : { maxWidth },
      ]}
    >
      {scrollsAsWhole ? (
        <ScrollView keyboardShouldPersistTaps="handled">
          {header}
          <View style={styles.content}>{children}</View>
          {footerRow}
        </ScrollView>
      ) : (
        <>
          {header}
          {hasOwnScrolling ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footerRow}
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  sheet: { width: '100%', flexShrink: 1, borderRadius: RADIUS.lg, boxShadow: FLOATING_SHADOW },
  bottomSheet: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: { padding: SPACING.md, paddingLeft: SHEET_PADDING, paddingBottom: SPACING.sm },
  title: { flex: 1 },
  content: { gap: SPACING.lg, padding: SHEET_PADDING, paddingTop: SPACING.xs },
  footer: { justifyContent: 'flex-end', padding: SHEET_PADDING, paddingTop: SPACING.xs },
});
