import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Emitter } from '../../core/emitter';
import { AppText } from '../AppText';
import { ButtonRow } from '../Button';
import { useIsDarkScheme } from '../colorScheme';
import { createRequiredContext } from '../createRequiredContext';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import {
  FLOATING_SHADOW,
  RADIUS,
  SPACING,
  useColors,
  useIsShortWindow,
  useSizeClass,
} from '../theme';

interface SheetProps {
  title: string;
  /** Called for the Close button, Escape, the system's Back and a tap on the backdrop. */
  onClose: () => void;
  /** Buttons that stay visible below the content. */
  footer?: ReactNode;
  /** Set when the content is a FlatList, which must not be nested in a ScrollView. */
  hasOwnScrolling?: boolean;
  maxWidth?: number;
  children?: ReactNode;
}

export const SHEET_PADDING = SPACING.xl;

const [CloseRequestContext, useCloseRequests] =
  createRequiredContext<Emitter<void>>('CloseRequestContext');
export { CloseRequestContext };

/** The frame of every dialog: a bottom sheet on phones, and a floating panel on wider screens. */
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
  const scrollsAsWhole = useIsShortWindow() && !hasOwnScrolling;
  // A shadow does not separate the sheet from a dark page.
  const borderColor = useIsDarkScheme() ? colors.border : colors.divider;
  const closeRequests = useCloseRequests();
  useEffect(() => closeRequests.subscribe(() => onClose()), [closeRequests, onClose]);

  const header = (
    <Row gap="sm" style={styles.header}>
      <AppText role="heading" aria-level={2} variant="title" numberOfLines={3} style={styles.title}>
        {title}
      </AppText>
      <IconButton icon={X} label="Close" color="textMuted" onPress={onClose} />
    </Row>
  );
  const footerRow = footer ? (
    <ButtonRow style={[styles.footer, { borderColor: colors.divider }]}>{footer}</ButtonRow>
  ) : null;

  return (
    <Column
      testID="sheet"
      collapsable={false}
      style={[
        styles.sheet,
        { backgroundColor: colors.surface, borderColor },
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
  sheet: {
    width: '100%',
    flexShrink: 1,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.lg,
    boxShadow: FLOATING_SHADOW,
  },
  bottomSheet: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: {
    alignItems: 'flex-start',
    padding: SPACING.md,
    paddingLeft: SHEET_PADDING,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1, marginVertical: SPACING.sm },
  content: { gap: SPACING.lg, padding: SHEET_PADDING, paddingTop: SPACING.xs },
  footer: {
    justifyContent: 'flex-end',
    paddingHorizontal: SHEET_PADDING,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
