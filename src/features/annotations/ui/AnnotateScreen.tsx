import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation, type AnnotateParams } from '../../../runtime/routes';
import { useRuntime, type Runtime } from '../../../runtime/RuntimeContext';
import { TOOL_SETTINGS } from '../../../storage/schemas/annotationTools';
import { getPositionFields } from '../../../storage/schemas/readingPosition';
import { Button } from '../../../ui/Button';
import { useColors } from '../../../ui/theme';
import { openEditingSession } from '../openEditingSession';
import { PendingPage } from './PendingPage';
import { useAsyncResult } from './useAsyncResult';

/** The editor's code, with its geometry libraries and stamps, is loaded on first use. */
async function loadEditor(runtime: Runtime, { view, position, annotationId }: AnnotateParams) {
  const { page, scrollY } = getPositionFields(position);
  const [{ Editor }, session] = await Promise.all([
    import('./Editor'),
    openEditingSession(runtime, {
      documentId: view.documentId,
      pageIndex: page ?? 0,
      annotationId,
    }),
    runtime.database.loadCollection(TOOL_SETTINGS),
  ]);
  const isWidthFitted = view.kind === 'page' && view.fit === 'width';
  return (
    <Editor session={session} theme={view.theme} initialScrollY={isWidthFitted ? scrollY : null} />
  );
}

export function AnnotateScreen({ params }: { params: AnnotateParams }) {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const colors = useColors();
  const { value: editor, failure } = useAsyncResult(
    useCallback(() => loadEditor(runtime, params), [runtime, params]),
  );
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      {editor ?? (
        <PendingPage failure={failure}>
          <Button label="Back" onPress={() => navigation.goBack()} />
        </PendingPage>
      )}
    </View>
  );
}
