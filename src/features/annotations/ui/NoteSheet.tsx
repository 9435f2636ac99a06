import { useState } from 'react';
import { noteTextSchema } from '../../../../ink/pageInk';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { Sheet } from '../../../ui/dialogs/Sheet';
import { TextField } from '../../../ui/TextField';

interface NoteSheetProps {
  /** Empty for a new note. */
  initialText: string;
  /** Receives the new text, `null` to delete the note, or nothing on cancelling. */
  onClose: (text?: string | null) => void;
}

export function NoteSheet({ initialText, onClose }: NoteSheetProps) {
  const dialogs = useDialogs();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();

  function submitNote(): void {
    const message = noteTextSchema.safeParse(text).error?.issues[0]?.message;
    if (message) setError(message);
    else onClose(text.trimEnd());
  }

  async function cancelNote(): Promise<void> {
    const isConfirmed =
      text === initialText ||
      (await dialogs.askForConfirmation({
        title: 'Discard this text?',
        message: 'What you have typed will be lost.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep typing',
        isDestructive: true,
      }));
    if (isConfirmed) onClose();
  }

  const footer = (
    <>
      {initialText !== '' && <Button label="Delete note" onPress={() => onClose(null)} />}
      <Button label="Done" variant="primary" onPress={submitNote} />
    </>
  );
  return (
    <Sheet
      title={initialText ? 'Edit note' : 'New note'}
      onClose={() => void cancelNote()}
      footer={footer}
    >
      <TextField
        autoFocus
        multiline
        label="Note"
        hint="Drag a note to move it, or tap it to change it."
        value={text}
        error={error}
        onChangeText={setText}
      />
    </Sheet>
  );
}
