import { useEffect } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { PageTheme } from '../../../../protocol/viewer/views';
import { describeError } from '../../../core/errors';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { Column } from '../../../ui/Stack';
import { useColors } from '../../../ui/theme';
import { useStore } from '../../../ui/useStore';
import type { EditingSession } from '../EditingSession';
import { formatPageList } from '../formatPageList';
import { PageView } from './page/PageView';
import { useDisplayedPage } from './page/useDisplayedPage';
import { PendingPage } from './PendingPage';
import { EditorHeader } from './toolbar/EditorHeader';
import { StampStrip } from './toolbar/StampStrip';
import { StylusHint } from './toolbar/StylusHint';
import { Toolbar } from './toolbar/Toolbar';
import { useDrawingContext } from './useDrawingContext';
import { useEditorExit } from './useEditorExit';

function useDrafts(session: EditingSession): void {
  const { services } = useRuntime();
  const dialogs = useDialogs();
  useEffect(() => {
    const recoveredPages = session.listChangedPages();
    if (recoveredPages.length > 0) {
      dialogs.showToast({
        message: `Your markings on ${formatPageList(recoveredPages)} are back. Save to keep them.`,
      });
    }
    let hasReportedError = false;
    return session.startDrafts(services.appVisibility, (error) => {
      if (hasReportedError) return;
      hasReportedError = true;
      dialogs.showToast({
        message: `A draft could not be kept. ${describeError(error)}`,
        isError: true,
      });
    });
  }, [session, services, dialogs]);
}

export function Editor({ session, theme }: { session: EditingSession; theme: PageTheme }) {
  const { history } = session;
  const colors = useColors();
  const hasEdits = useStore(history.state).undoStack.length > 0;
  const annotation = history.getCurrentPage();
  const { context, tools, changeTools } = useDrawingContext(history);
  const { displayed, failure, onAreaLayout } = useDisplayedPage(context, annotation, theme);
  const exit = useEditorExit(session);
  useDrafts(session);

  useEffect(() => {
    if (hasEdits && !tools.hasDrawn) changeTools({ hasDrawn: true });
  }, [hasEdits, tools.hasDrawn, changeTools]);

  const handleShortcut: ViewProps['onKeyDown'] = (event) => {
    const { key, ctrlKey, metaKey, shiftKey } = event.nativeEvent;
    if (!(ctrlKey || metaKey) || key.toLowerCase() !== 'z') return;
    event.preventDefault();
    if (shiftKey) history.redoChange();
    else history.undoChange();
  };

  return (
    <Column fill style={exit.isSaving && styles.inert} onKeyDown={handleShortcut}>
      <EditorHeader {...exit} history={history} viewport={displayed?.page.viewport} />
      <View style={[styles.area, { backgroundColor: colors.surfaceMuted }]} onLayout={onAreaLayout}>
        {displayed ? (
          <PageView {...displayed} ink={annotation} />
        ) : (
          <PendingPage failure={failure} />
        )}
        {/* These float over the page, so that it does not move when they appear. */}
        <View style={styles.floating}>
          {!tools.hasDrawn && <StylusHint />}
          {tools.tool === 'stamp' && (
            <StampStrip stamp={tools.stamp} onChange={(stamp) => changeTools({ stamp })} />
          )}
        </View>
      </View>
      <Toolbar history={history} tools={tools} onChange={changeTools} />
    </Column>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  area: { flex: 1, overflow: 'hidden' },
  floating: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
