import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';
import { SPACING, useColors } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  /** Set if nothing else is on the screen, which makes this its main landmark and heading. */
  isWholeScreen?: boolean;
  /** Buttons for the next step. */
  children?: ReactNode;
}

const STAFF_LINE_OFFSETS = [8, 20, 32, 44, 56];

/** Fills a screen that has nothing to show, or could not load: an icon on a staff, and a message. */
export function EmptyState({ icon, title, description, isWholeScreen, children }: EmptyStateProps) {
  const colors = useColors();
  return (
    <ScrollView
      role={isWholeScreen ? 'main' : undefined}
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <View style={styles.staff}>
        {STAFF_LINE_OFFSETS.map((top) => (
          <View key={top} style={[styles.staffLine, { top, backgroundColor: colors.border }]} />
        ))}
        <View style={[styles.icon, { backgroundColor: colors.background }]}>
          <Icon icon={icon} size={44} color="accent" />
        </View>
      </View>
      <AppText
        {...(isWholeScreen && { role: 'heading', 'aria-level': 1 })}
        variant="title"
        style={styles.text}
      >
        {title}
      </AppText>
      {description ? (
        <AppText color="textMuted" style={styles.text}>
          {description}
        </AppText>
      ) : null}
      <Row gap="md" wrap style={styles.actions}>
        {children}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  staff: { width: 220, height: 64, alignItems: 'center', marginBottom: SPACING.sm },
  staffLine: { position: 'absolute', left: 0, right: 0, height: 1, opacity: 0.45 },
  icon: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  text: { width: '100%', maxWidth: 420, textAlign: 'center' },
  actions: { maxWidth: '100%', justifyContent: 'center', marginTop: SPACING.sm },
});
