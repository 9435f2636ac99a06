import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Music from 'lucide-react-native/icons/music';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import type { StackScreenProps } from '../../../runtime/routes';
import { useRecord } from '../../../runtime/useRecords';
import { DOCUMENTS } from '../../../storage/schemas/document';
import { TUNE_LISTS } from '../../../storage/schemas/tuneList';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { LoadingState } from '../../../ui/Progress';
import { Screen } from '../../../ui/Screen';
import { Column } from '../../../ui/Stack';
import { SPACING, useSizeClass } from '../../../ui/theme';
import { useActionContext } from '../../library/ui/ActionContext';
import { Thumbnail } from '../../library/ui/Thumbnail';
import { TuneTable } from './TuneTable';
import { askForTune, askToRemoveTunes } from './tuneMenu';
import { useLoadTunes } from './useLoadTunes';

export function TunesScreen({ route, navigation }: StackScreenProps<'Tunes'>) {
  const { documentId } = route.params;
  const context = useActionContext();
  // Not subscribed: only the Reader changes the document while this screen exists, on every turn.
  const document = context.database.getCollection(DOCUMENTS).getRecord(documentId);
  const isLoading = useLoadTunes(documentId);
  const tunes = useRecord(TUNE_LISTS, documentId)?.tunes ?? [];
  const showsCover = useSizeClass() === 'expanded';
  if (!document) return null;

  const importIndex = async () => {
    const file = await context.services.filePicker.pickTable();
    if (!file) return;
    // Loaded on demand to keep the CSV parser out of the app's first load.
    const { showIndexPreview } = await import('./showIndexPreview');
    await showIndexPreview(context, file, { document, existingTunes: tunes });
  };

  const buttons = (
    <>
      <Button
        label="Add tune"
        variant="primary"
        icon={Plus}
        onPress={() => askForTune(context, document)}
      />
      <Button
        label="Import index"
        icon={FileSpreadsheet}
        onPress={() =>
          context.dialogs.reportFailure('This index could not be read.', importIndex())
        }
      />
    </>
  );
  const removeButton = (
    <IconButton
      icon={Trash}
      label="Remove all tunes"
      color="textMuted"
      onPress={() => void askToRemoveTunes(context, documentId, tunes)}
    />
  );
  return (
    <Screen
      title={document.title}
      onBack={() => navigation.goBack()}
      actions={tunes.length > 0 && removeButton}
    >
      {tunes.length > 0 && (
        <View style={styles.panes}>
          {showsCover && (
            <View style={styles.cover}>
              <Thumbnail document={document} width={280} />
            </View>
          )}
          <Column fill>
            <TuneTable document={document} tunes={tunes} buttons={buttons} />
          </Column>
        </View>
      )}
      {tunes.length === 0 && isLoading && <LoadingState label="Loading tunes" />}
      {tunes.length === 0 && !isLoading && (
        <EmptyState
          icon={Music}
          title="No tunes yet"
          description="Name the pieces in this book, and you can search for them and put them in set lists. Add them one by one, or import a CSV or TSV index."
        >
          {buttons}
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  cover: { paddingLeft: SPACING.xxl },
});
