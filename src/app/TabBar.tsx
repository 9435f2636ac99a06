import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import LibraryBig from 'lucide-react-native/icons/library-big';
import ListMusic from 'lucide-react-native/icons/list-music';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabParams } from '../runtime/routes';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { MIN_TARGET_SIZE, RADIUS, SPACING, useColors, useIsShortWindow } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const TABS: { name: keyof TabParams; label: string; icon: LucideIcon }[] = [
  { name: 'Library', label: 'Library', icon: LibraryBig },
  { name: 'SetLists', label: 'Set Lists', icon: ListMusic },
  { name: 'Web', label: 'Web', icon: Globe },
  { name: 'Settings', label: 'Settings', icon: SlidersHorizontal },
];

interface TabBarProps {
  selectedName: keyof TabParams | undefined;
  isSidebar: boolean;
  onSelect: (name: keyof TabParams) => void;
}

export function TabBar({ selectedName, isSidebar, onSelect }: TabBarProps) {
  const insets = useSafeAreaInsets();
  const colors = useColors();
  const isInline = useIsShortWindow() && !isSidebar;
  const styles = isSidebar ? sidebarStyles : bottomBarStyles;
  // The sidebar overlaps the left inset that each screen also adds.
  const safeAreaPadding = isSidebar
    ? { paddingTop: insets.top, paddingLeft: insets.left, marginRight: -insets.left }
    : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        safeAreaPadding,
        { backgroundColor: colors.surface, borderColor: colors.divider },
      ]}
    >
      {isSidebar && (
        <AppText variant="title" maxFontSizeMultiplier={1.2} style={sidebarStyles.appName}>
          {'Hands Free\nPage Turner'}
        </AppText>
      )}
      <View role="tablist" style={styles.tabList}>
        {TABS.map(({ name, label, icon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'accent' : 'textMuted';
          const selectedStyle = isSidebar
            ? { backgroundColor: colors.accentMuted }
            : { borderColor: colors.accent };
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => onSelect(name)}
              style={[
                styles.tab,
                isInline && bottomBarStyles.inlineTab,
                isSelected && selectedStyle,
              ]}
            >
              <Icon icon={icon} color={color} />
              <AppText
                variant="bodyStrong"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                style={styles.label}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const bottomBarStyles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabList: { flexDirection: 'row', width: '100%', maxWidth: 560, alignSelf: 'center' },
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderTopWidth: 2,
    borderColor: 'transparent',
  },
  inlineTab: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', gap: SPACING.sm },
  label: { fontSize: 12, lineHeight: 16 },
});

const sidebarStyles = StyleSheet.create({
  bar: { zIndex: 1, borderRightWidth: StyleSheet.hairlineWidth },
  appName: { padding: SPACING.xl },
  tabList: { width: 215, gap: SPACING.xs, paddingHorizontal: SPACING.md },
  tab: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1 },
});
