import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Row } from './Stack';
import { MIN_TARGET_SIZE } from './theme';

export function SectionHeader({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <Row gap="sm" style={styles.header}>
      <AppText
        role="heading"
        aria-level={2}
        variant="overline"
        color="textMuted"
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { minHeight: MIN_TARGET_SIZE }, title: { flex: 1 } });
