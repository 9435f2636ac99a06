import type { Route } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AnnotateScreen } from '../features/annotations/ui/AnnotateScreen';
import { ReaderScreen } from '../features/reader/ui/ReaderScreen';
import { useDocumentPool } from '../features/reader/ui/useDocumentPool';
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
 * Draws the Reader and Annotate routes on top of the app's one viewer. A WebView cannot move between
 * parents, so a viewer inside a screen would restart its engines on each open. The other screens
 * only cover it: it keeps its size, runs import commands, and hands pages to the compositor ahead.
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
  const setListId = findRoute(routes, 'SetListDetail')?.params.setListId;
  const documents = useDocumentPool(readerRoute !== undefined, setListId);

  return (
    <>
      <View
        role="main"
        aria-hidden={!isVisible}
        collapsable={false}
        style={StyleSheet.absoluteFill}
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
                documents={documents}
                isFocused={isReaderFocused}
              />
            )}
            {annotateRoute && (
              <AnnotateScreen key={annotateRoute.key} params={annotateRoute.params} />
            )}
          </Column>
        </SafeAreaView>
      </View>
      <View
        aria-hidden={isVisible}
        collapsable={false}
        style={[styles.fill, { backgroundColor: colors.background }, isVisible && styles.hidden]}
      >
        {children}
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
  hidden: { opacity: 0, pointerEvents: 'none' },
});
