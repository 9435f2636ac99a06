import type { ReadableStore } from '../../../core/store';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/dialogs/Sheet';
import { ProgressBar } from '../../../ui/Progress';
import { useStore } from '../../../ui/useStore';

interface ExportSheetProps {
  progress: ReadableStore<number>;
  onCancel: () => void;
}

export function ExportSheet({ progress, onCancel }: ExportSheetProps) {
  return (
    <Sheet
      title="Exporting PDF"
      onClose={onCancel}
      footer={<Button label="Cancel" onPress={onCancel} />}
    >
      <AppText>Your markings are being added to a copy. The original stays as it is.</AppText>
      <ProgressBar label="Export progress" fraction={useStore(progress)} />
    </Sheet>
  );
}
