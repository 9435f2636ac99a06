import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { ProgressBar } from '../../../ui/Progress';
import { Column, Row } from '../../../ui/Stack';
import { useStore } from '../../../ui/useStore';
import { useLibrary } from './LibraryContext';

export function ImportProgress() {
  const { importQueue } = useLibrary();
  const progress = useStore(importQueue.progress);
  if (!progress) return null;
  const { fileName, fileNumber, fileCount, fileFraction } = progress;
  return (
    <Row gap="lg">
      <Column fill gap="sm">
        <AppText variant="caption" numberOfLines={1}>
          {fileCount > 1
            ? `Importing ${fileNumber} of ${fileCount}: ${fileName}`
            : `Importing ${fileName}`}
        </AppText>
        <ProgressBar label="Importing" fraction={(fileNumber - 1 + fileFraction) / fileCount} />
      </Column>
      <Button label="Cancel" onPress={() => importQueue.cancelImports()} />
    </Row>
  );
}
