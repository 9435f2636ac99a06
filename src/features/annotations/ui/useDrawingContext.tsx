import { useCallback, useMemo, useState } from 'react';
import { createStore } from '../../../core/store';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { TOOL_SETTINGS, type ToolSettings } from '../../../storage/schemas/annotationTools';
import { GESTURE_SETTINGS } from '../../../storage/schemas/gestureSettings';
import { getSettings, updateSettings } from '../../../storage/settings';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { useStore } from '../../../ui/useStore';
import type { DrawingContext } from '../drawing/DrawingPage';
import type { EditHistory } from '../EditHistory';
import { NoteSheet } from './NoteSheet';

/** Connects the drawing logic to the settings and the dialogs. */
export function useDrawingContext(history: EditHistory) {
  const { database } = useRuntime();
  const dialogs = useDialogs();
  const [toolStore] = useState(() => createStore(getSettings(database, TOOL_SETTINGS)));

  const changeTools = useCallback(
    (changes: Partial<ToolSettings>) => {
      toolStore.setState({ ...toolStore.getState(), ...changes });
      // The tools must work on a full disk too. The choice is then only not remembered.
      updateSettings(database, TOOL_SETTINGS, changes).catch(() => undefined);
    },
    [database, toolStore],
  );

  const context = useMemo<DrawingContext>(
    () => ({
      history,
      getToolSettings: toolStore.getState,
      canFingerDraw: () => getSettings(database, GESTURE_SETTINGS).fingerDraws,
      askForNoteText: (initialText) =>
        dialogs.showDialog<string | null>({
          label: 'Text note',
          hasInput: true,
          render: (close) => <NoteSheet initialText={initialText} onClose={close} />,
        }),
    }),
    [history, toolStore, database, dialogs],
  );

  return { context, tools: useStore(toolStore), changeTools };
}
