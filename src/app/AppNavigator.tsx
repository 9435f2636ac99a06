import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CloudScreen } from '../features/cloud/ui/CloudScreen';
import { GestureSetupScreen } from '../features/gestures/ui/GestureSetupScreen';
import { SetListDetailScreen } from '../features/setlists/ui/SetListDetailScreen';
import { TunesScreen } from '../features/tunes/ui/TunesScreen';
import { useAppNavigation, type StackParams } from '../runtime/routes';
import { useBackButton } from '../runtime/useBackButton';
import { useIsDarkScheme } from '../ui/colorScheme';
import { useDialogs } from '../ui/dialogs/DialogController';
import { DialogHost } from '../ui/dialogs/DialogHost';
import { useColors } from '../ui/theme';
import { useStore } from '../ui/useStore';
import { TabNavigator } from './TabNavigator';
import { ViewerLayer, ViewerRoutePlaceholder } from './ViewerLayer';

const Stack = createNativeStackNavigator<StackParams>();

function useNavigationTheme(): Theme {
  const colors = useColors();
  return {
    dark: useIsDarkScheme(),
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.danger,
    },
  };
}

/** Back closes the topmost dialog, or else the topmost stacked screen. */
function BackButtonHandler({ hasStackedScreen }: { hasStackedScreen: boolean }) {
  const navigation = useAppNavigation();
  const topDialog = useStore(useDialogs().openDialogs).at(-1);
  useBackButton(hasStackedScreen, () => navigation.goBack());
  useBackButton(topDialog !== undefined, () => topDialog?.closeRequests.emit());
  return null;
}

export function AppNavigator() {
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => (
          <>
            <BackButtonHandler hasStackedScreen={state.routes.length > 1} />
            <ViewerLayer routes={state.routes}>{children}</ViewerLayer>
          </>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="SetListDetail" component={SetListDetailScreen} />
        <Stack.Screen name="Tunes" component={TunesScreen} />
        <Stack.Screen name="GestureSetup" component={GestureSetupScreen} />
        <Stack.Screen name="Cloud" component={CloudScreen} />
        <Stack.Group screenOptions={{ animation: 'none', gestureEnabled: false }}>
          <Stack.Screen name="Reader" component={ViewerRoutePlaceholder} />
          <Stack.Screen name="Annotate" component={ViewerRoutePlaceholder} />
        </Stack.Group>
      </Stack.Navigator>
      <DialogHost />
    </NavigationContainer>
  );
}
