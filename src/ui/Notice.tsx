import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { RADIUS, SPACING, useColors, type ColorName } from './theme';

const SEVERITY_STYLES = {
  info: { icon: Info, color: 'accent', fill: 'accentMuted' },
  warning: { icon: TriangleAlert, color: 'warning', fill: 'warningMuted' },
  error: { icon: CircleAlert, color: 'danger', fill: 'dangerMuted' },
} satisfies Record<string, { icon: LucideIcon; color: ColorName; fill: ColorName }>;

interface NoticeProps {
  severity: keyof typeof SEVERITY_STYLES;
  title: string;
  description?: string;
  onDismiss?: () => void;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** An inline message that stays until its cause is gone or the user dismisses it. */
export function Notice({ severity, title, description, onDismiss, children }: NoticeProps) {
  const { icon, color, fill } = SEVERITY_STYLES[severity];
  const colors = useColors();
  return (
    <Row
      role={severity === 'info' ? undefined : 'alert'}
      gap="md"
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Icon icon={icon} color={color} />
      <Column fill gap="xs">
        <AppText variant="bodyStrong">{title}</AppText>
        {description ? <AppText variant="caption">{description}</AppText> : null}
        {children ? (
          <Row gap="sm" wrap style={styles.actions}>
            {children}
          </Row>
        ) : null}
      </Column>
      {onDismiss && (
        <IconButton icon={X} label="Dismiss" onPress={onDismiss} style={styles.dismiss} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: SPACING.md, borderRadius: RADIUS.md },
  actions: { marginTop: SPACING.xs },
  dismiss: { margin: -10 },
});
