import Music from 'lucide-react-native/icons/music';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useAppNavigation } from '../../../runtime/routes';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { EmptyState } from '../../../ui/EmptyState';
import { importSampleScore } from '../sample/importSampleScore';
import { useLibrary } from './LibraryContext';

const DESCRIPTION = Platform.select({
  web: 'Drop files on this window, or open a Bach prelude and turn your first page with a wink.',
  default: 'Or open a Bach prelude and turn your first page with a wink.',
});

export function EmptyLibrary() {
  const { fileStore } = useRuntime().services;
  const { importQueue } = useLibrary();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const [isBusy, setIsBusy] = useState(false);

  async function openSampleScore() {
    setIsBusy(true);
    const documentId = await importSampleScore(fileStore, importQueue).finally(() =>
      setIsBusy(false),
    );
    if (documentId !== null) navigation.navigate('Reader', { documentId });
  }

  return (
    <EmptyState
      icon={Music}
      title="No documents yet – import a PDF, ebook or webpage."
      description={DESCRIPTION}
    >
      <Button
        label="Try the sample score"
        isBusy={isBusy}
        onPress={() => dialogs.reportFailure('The sample score was not added.', openSampleScore())}
      />
    </EmptyState>
  );
}
