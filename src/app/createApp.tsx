import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CloudProvider } from '../features/cloud/ui/CloudProvider';
import { GestureProvider } from '../features/gestures/ui/GestureProvider';
import { LibraryProvider } from '../features/library/ui/LibraryProvider';
import { RuntimeContext } from '../runtime/RuntimeContext';
import type { Services } from '../runtime/Services';
import { ColorSchemeProvider } from '../ui/colorScheme';
import { DialogContext, DialogController } from '../ui/dialogs/DialogController';
import { useColors } from '../ui/theme';
import { useStore } from '../ui/useStore';
import { AppNavigator } from './AppNavigator';
import { ErrorBoundary } from './ErrorBoundary';
import { startRuntime } from './startRuntime';
import { StartupScreen } from './StartupScreen';

/** Creates the root component. Every entry point calls this with its own services. */
export function createApp(services: Services): ComponentType {
  const startup = startRuntime(services);
  const dialogs = new DialogController();

  function AppContent() {
    const state = useStore(startup.state);
    const colors = useColors();
    return (
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
        <SafeAreaProvider>
          <ErrorBoundary>
            {state.status === 'ready' ? (
              <RuntimeContext value={state.runtime}>
                <DialogContext value={dialogs}>
                  <CloudProvider>
                    <GestureProvider>
                      <LibraryProvider>
                        <AppNavigator />
                      </LibraryProvider>
                    </GestureProvider>
                  </CloudProvider>
                </DialogContext>
              </RuntimeContext>
            ) : (
              <StartupScreen status={state.status} onRetry={startup.retry} />
            )}
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  return function App() {
    return (
      <ColorSchemeProvider>
        <AppContent />
      </ColorSchemeProvider>
    );
  };
}
