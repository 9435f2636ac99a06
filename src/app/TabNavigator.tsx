import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { LibraryScreen } from '../features/library/ui/LibraryScreen';
import { SetListsScreen } from '../features/setlists/ui/SetListsScreen';
import { WebScreen } from '../features/web/ui/WebScreen';
import type { TabParams } from '../runtime/routes';
import { Column } from '../ui/Stack';
import { useSizeClass } from '../ui/theme';
import { SettingsScreen } from './SettingsScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

/** In a browser the navigator only covers inactive tabs, so the Tab key would still reach them. */
function TabContent({ routeKey, children }: { routeKey: string; children: ReactNode }) {
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
  return (
    <Column fill style={Platform.OS === 'web' && !isSelected && { display: 'none' }}>
      {children}
    </Column>
  );
}

export function TabNavigator() {
  const isSidebar = useSizeClass() === 'expanded';
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      // The navigator's own slot would put the tabs after every row of the Library in focus order,
      // and changing its `tabBarPosition` on rotation would reload a webpage.
      layout={({ state, navigation, children }) => (
        <Column fill style={{ flexDirection: isSidebar ? 'row' : 'column-reverse' }}>
          <TabBar
            selectedName={state.routes[state.index]?.name}
            isSidebar={isSidebar}
            onSelect={(name) => navigation.navigate(name)}
          />
          <Column fill>{children}</Column>
        </Column>
      )}
      screenLayout={({ route, children }) => (
        <TabContent routeKey={route.key}>{children}</TabContent>
      )}
      tabBar={() => null}
    >
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="SetLists" component={SetListsScreen} />
      <Tab.Screen name="Web" component={WebScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
