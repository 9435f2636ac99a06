import { useState } from 'react';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/dialogs/Sheet';
import { SwitchRow } from '../../../ui/SwitchRow';

export interface DeletionChoice {
  removesCloudCopy: boolean;
}

interface DeleteDocumentDialogProps {
  title: string;
  hasCloudCopy: boolean;
  onClose: (choice?: DeletionChoice) => void;
}

export function DeleteDocumentDialog({ title, hasCloudCopy, onClose }: DeleteDocumentDialogProps) {
  const [removesCloudCopy, setRemovesCloudCopy] = useState(false);
  const footer = (
    <>
      <Button label="Cancel" onPress={onClose} />
      <Button label="Delete" variant="danger" onPress={() => onClose({ removesCloudCopy })} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <AppText>
        Its bookmarks, annotations and tunes are deleted with it, and it is removed from your set
        lists. This cannot be undone.
      </AppText>
      {hasCloudCopy && (
        <SwitchRow
          label="Also remove the cloud copy"
          description={
            removesCloudCopy
              ? 'No copy will be left, except in earlier backups.'
              : 'The cloud copy will be kept.'
          }
          isOn={removesCloudCopy}
          onChange={setRemovesCloudCopy}
        />
      )}
    </Sheet>
  );
}
