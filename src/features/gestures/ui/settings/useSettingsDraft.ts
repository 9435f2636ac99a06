import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useRuntime } from '../../../../runtime/RuntimeContext';
import { useSettings } from '../../../../runtime/useRecords';
import {
  GESTURE_SETTINGS,
  getGesturePairError,
  type GestureSettings,
} from '../../../../storage/schemas/gestureSettings';
import { updateSettings } from '../../../../storage/settings';
import { useDialogs } from '../../../../ui/dialogs/DialogController';

export interface DraftFieldsProps {
  draft: GestureSettings;
  onChange: (changes: Partial<GestureSettings>) => void;
}

/** The gesture settings with the user's unsaved changes. */
export function useSettingsDraft() {
  const { database } = useRuntime();
  const dialogs = useDialogs();
  const saved = useSettings(GESTURE_SETTINGS);
  const [changes, setChanges] = useState<Partial<GestureSettings>>({});
  const [error, setError] = useState<string | null>(null);
  const draft = { ...saved, ...changes };
  const hasChanges = JSON.stringify(draft) !== JSON.stringify(saved);

  function changeDraft(newChanges: Partial<GestureSettings>): void {
    setChanges((current) => ({ ...current, ...newChanges }));
    setError(null);
  }

  function discardDraft(): void {
    setChanges({});
    setError(null);
  }

  function saveDraft(): void {
    const pairError = getGesturePairError(draft);
    setError(pairError);
    if (pairError) return;
    const save = updateSettings(database, GESTURE_SETTINGS, changes).then(() => {
      // Changes that were made during the write stay in the draft.
      setChanges((current) => (current === changes ? {} : current));
      dialogs.showToast({ message: 'Settings saved.' });
    });
    dialogs.reportFailure('The settings were not saved.', save);
  }

  // Without a reminder, the user could go on stage with settings that never took effect.
  const handleBlur = useEffectEvent(() => {
    if (!hasChanges) return;
    const canSave = !getGesturePairError(draft);
    if (!canSave) discardDraft();
    dialogs.showToast({
      message: 'Your changes to the settings are not saved.',
      action: canSave ? { label: 'Save now', onPress: saveDraft } : undefined,
    });
  });
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) handleBlur();
  }, [isFocused]);

  return { draft, hasChanges, error, changeDraft, discardDraft, saveDraft };
}
