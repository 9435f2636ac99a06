import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Column, Row } from './Stack';
import { RADIUS, SPACING, useColors, type ColorName } from './theme';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleVariant?: 'body' | 'itemTitle';
  titleColor?: ColorName;
  maxTitleLines?: number;
  subtitle?: string;
  leading?: ReactNode;
  /** Decoration at the end of the pressable area, such as a chevron. */
  accessory?: ReactNode;
  /** Controls of their own, outside the pressable area. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleVariant,
  titleColor,
  maxTitleLines = 2,
  subtitle,
  leading,
  accessory,
  trailing,
  onPress,
}: ListRowProps) {
  const colors = useColors();
  const content = (
    <>
      {leading}
      <Column fill>
        <AppText variant={titleVariant} color={titleColor} numberOfLines={maxTitleLines}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {accessory}
    </>
  );
  return (
    <Row gap="sm" style={[styles.row, { borderColor: colors.divider }]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: StyleSheet.hairlineWidth },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    // Keeps the text aligned with the rule, and leaves room for the focus and hover states.
    marginHorizontal: -SPACING.sm,
    borderRadius: RADIUS.md,
  },
});
