import { useCallback, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { Linking } from 'react-native';
import type { PageInput, ViewerEvent } from '../../../../protocol/viewer/messages';
import { getKeyDirection } from '../../../core/pedalKeys';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { PEDAL_SETTINGS } from '../../../storage/schemas/pedalSettings';
import { getSettings } from '../../../storage/settings';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { useStore } from '../../../ui/useStore';
import { useGestureTurns } from '../../gestures/ui/useGestureTurns';
import type { ReadingSession } from '../ReadingSession';
import { useDisplaySettings } from './useDisplaySettings';

interface ReaderInputOptions {
  isFocused: boolean;
  isLocked: boolean;
  toggleBars: () => void;
}

/** Connects gestures, taps, swipes, keys and the viewer's other events to the session. */
export function useReaderInput(
  session: ReadingSession,
  { isFocused, isLocked, toggleBars }: ReaderInputOptions,
) {
  const { database, viewer } = useRuntime();
  const dialogs = useDialogs();
  const hasDialog = useStore(dialogs.openDialogs).length > 0;
  const { content, item } = useStore(session.state);
  const [{ splitYByPage }, changeSettings] = useDisplaySettings(item.documentId);
  const acceptsTurns = isFocused && !hasDialog;

  function handleKey(key: string): void {
    const direction = getKeyDirection(key, getSettings(database, PEDAL_SETTINGS));
    if (direction) void session.turnPage(direction);
    else if (key === 'Escape') toggleBars();
  }

  function handlePageInput(input: PageInput): void {
    if (!acceptsTurns) return;
    if (input.type === 'turnRequested') void session.turnPage(input.direction);
    else if (input.type === 'keyPressed') handleKey(input.key);
    else toggleBars();
  }

  async function openExternalLink(url: string): Promise<void> {
    const isConfirmed = await dialogs.askForConfirmation({
      title: 'Open this link in your browser?',
      message: url,
      confirmLabel: 'Open',
    });
    if (isConfirmed) await Linking.openURL(url);
  }

  const handleViewerEvent = useEffectEvent((event: ViewerEvent) => {
    switch (event.type) {
      case 'turnRequested':
      case 'centerTapped':
      case 'keyPressed':
        handlePageInput(event);
        break;
      case 'offsetChanged':
        if (isFocused) session.updateOffset(event.offset);
        break;
      case 'splitMoved':
        changeSettings({ splitYByPage: { ...splitYByPage, [event.pageIndex]: event.splitY } });
        break;
      case 'fontSizeRequested':
        changeSettings({ fontSizePct: event.fontSizePct });
        break;
      case 'externalLinkPressed':
        dialogs.reportFailure('The link could not be opened.', openExternalLink(event.url));
        break;
      default:
        break;
    }
  });
  // A passive effect runs after the first paint, and would miss a pedal press that comes before it.
  useLayoutEffect(() => viewer.subscribeToEvents((event) => handleViewerEvent(event)), [viewer]);

  useEffect(() => {
    const sendLock = () => viewer.postCommand('setLocked', { isLocked });
    sendLock();
    return viewer.subscribeToRestarts(sendLock);
  }, [viewer, isLocked]);

  useGestureTurns(isFocused, (direction) => handlePageInput({ type: 'turnRequested', direction }));

  // A pedal is a keyboard, so the page must hold the focus whenever no dialog needs it.
  const webContent = content.kind === 'web' ? content : null;
  const focusPage = useCallback(() => {
    if (webContent) void webContent.getSurface().then((surface) => surface?.focus());
    else viewer.focusViewer();
  }, [viewer, webContent]);
  useEffect(() => {
    if (acceptsTurns) focusPage();
  }, [acceptsTurns, focusPage, content.kind]);

  return { handlePageInput, focusPage };
}
