import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import LibraryBig from 'lucide-react-native/icons/library-big';
import ListMusic from 'lucide-react-native/icons/list-music';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet, View } from 'react-native';
import type { TabParams } from '../runtime/routes';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { MIN_TARGET_SIZE, RADIUS, SPACING, useColors, useIsShortWindow } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

export const SIDEBAR_WIDTH = 216;

const TABS: { name: keyof TabParams; label: string; icon: LucideIcon }[] = [
  { name: 'Library', label: 'Library', icon: LibraryBig },
  { name: 'SetLists', label: 'Set Lists', icon: ListMusic },
  { name: 'Web', label: 'Web', icon: Globe },
  { name: 'Settings', label: 'Settings', icon: SlidersHorizontal },
];

export function TabBar({
  state,
  navigation,
  insets,
  isSidebar,
}: BottomTabBarProps & { isSidebar: boolean }) {
  const colors = useColors();
  const isInline = useIsShortWindow() && !isSidebar;
  const styles = isSidebar ? sidebarStyles : bottomBarStyles;
  const safeAreaPadding = isSidebar
    ? { paddingTop: insets.top, paddingLeft: insets.left }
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
          const isSelected = state.routes[state.index]?.name === name;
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
              onPress={() => navigation.navigate(name)}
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
  // Changing `tabBarPosition` instead would move the screens on rotation, which reloads a webpage.
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderRightWidth: StyleSheet.hairlineWidth,
  },
  appName: { padding: SPACING.xl },
  tabList: { width: SIDEBAR_WIDTH - 1, gap: SPACING.xs, paddingHorizontal: SPACING.md },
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
