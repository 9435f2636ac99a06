import type { Route } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AnnotateScreen } from '../features/annotations/ui/AnnotateScreen';
import { ReaderScreen } from '../features/reader/ui/ReaderScreen';
import { useRecentScorePreloading } from '../features/reader/ui/preloading';
import type { StackParams } from '../runtime/routes';
import { useRuntime } from '../runtime/RuntimeContext';
import { Column } from '../ui/Stack';
import { useColors } from '../ui/theme';
import { useStore } from '../ui/useStore';

interface ViewerLayerProps {
  routes: readonly Route<string>[];
  /** The stack's screens. */
  children: ReactNode;
}

function findRoute<Name extends keyof StackParams>(routes: ViewerLayerProps['routes'], name: Name) {
  return routes.find((route) => route.name === name) as
    { key: string; params: StackParams[Name] } | undefined;
}

/**
 * Draws the Reader and Annotate routes above the stack, on top of the app's one viewer. A WebView
 * cannot move between parents, so a viewer inside a screen would restart its engines on each open.
 */
export function ViewerLayer({ routes, children }: ViewerLayerProps) {
  const { services, viewer } = useRuntime();
  const colors = useColors();
  const isViewerRequired = useStore(viewer.isRequired);
  const readerRoute = findRoute(routes, 'Reader');
  const annotateRoute = findRoute(routes, 'Annotate');
  const focusedRouteName = routes.at(-1)?.name;
  const isReaderFocused = focusedRouteName === 'Reader';
  const isVisible = isReaderFocused || focusedRouteName === 'Annotate';
  useRecentScorePreloading(readerRoute === undefined);

  return (
    <>
      {children}
      <View
        role="main"
        aria-hidden={!isVisible}
        collapsable={false}
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.background },
          !isVisible && styles.hidden,
        ]}
      >
        <SafeAreaView style={styles.fill}>
          <Column fill>
            {isViewerRequired && (
              <services.ViewerHost {...viewer.hostCallbacks} isInteractive={isReaderFocused} />
            )}
            {readerRoute && (
              <ReaderScreen
                key={readerRoute.key}
                params={readerRoute.params}
                isFocused={isReaderFocused}
              />
            )}
            {annotateRoute && (
              <AnnotateScreen key={annotateRoute.key} params={annotateRoute.params} />
            )}
          </Column>
        </SafeAreaView>
      </View>
    </>
  );
}

/** Occupies the stack entry of a route that `ViewerLayer` draws. */
export function ViewerRoutePlaceholder() {
  return null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Transparent instead of unmounted, so that the viewer keeps its size and runs import commands.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
