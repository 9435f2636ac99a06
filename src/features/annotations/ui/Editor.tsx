import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { describeError } from '../../../core/errors';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { Column } from '../../../ui/Stack';
import { useColors, useSizeClass } from '../../../ui/theme';
import { useStore } from '../../../ui/useStore';
import type { EditingSession } from '../EditingSession';
import { formatPageList } from '../formatPageList';
import { PageView } from './page/PageView';
import { useDisplayedPage, type PageAppearance } from './page/useDisplayedPage';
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

export function Editor({ session, ...appearance }: PageAppearance & { session: EditingSession }) {
  const { history } = session;
  const colors = useColors();
  const isCompact = useSizeClass() === 'compact';
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const hasEdits = useStore(history.state).undoStack.length > 0;
  const annotation = history.getCurrentPage();
  const { context, tools, changeTools } = useDrawingContext(history);
  const { displayed, failure, onAreaLayout } = useDisplayedPage(context, annotation, appearance);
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

  // On a phone the tools are within the thumb's reach. On a tablet they are away from the palm.
  const toolbar = <Toolbar history={history} tools={tools} onChange={changeTools} />;
  const stampStrip = tools.tool === 'stamp' && (
    <StampStrip
      stamp={tools.stamp}
      isVertical={isLandscape}
      onChange={(stamp) => changeTools({ stamp })}
    />
  );
  return (
    <Column fill style={exit.isSaving && styles.inert} onKeyDown={handleShortcut}>
      <EditorHeader {...exit} history={history} viewport={displayed?.page.viewport} />
      {!isCompact && toolbar}
      <View
        style={[styles.area, { backgroundColor: colors.surfaceMuted, borderColor: colors.divider }]}
        onLayout={onAreaLayout}
      >
        {displayed ? (
          <PageView {...displayed} ink={annotation} />
        ) : (
          <PendingPage failure={failure} />
        )}
        {/* These float over the page, so that it does not move when they appear. */}
        <View style={[styles.floating, isCompact ? styles.aboveToolbar : styles.belowToolbar]}>
          {!tools.hasDrawn && <StylusHint />}
          {!isLandscape && stampStrip}
        </View>
        {isLandscape && stampStrip}
      </View>
      {isCompact && toolbar}
    </Column>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  area: { flex: 1, overflow: 'hidden', borderTopWidth: 1, borderBottomWidth: 1 },
  floating: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  aboveToolbar: { bottom: 0 },
  belowToolbar: { top: 0, flexDirection: 'column-reverse' },
});
