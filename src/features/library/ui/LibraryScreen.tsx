import FolderOpen from 'lucide-react-native/icons/folder-open';
import Music from 'lucide-react-native/icons/music';
import Plus from 'lucide-react-native/icons/plus';
import { FlatList } from 'react-native';
import { formatCount } from '../../../core/formatting';
import { useAppNavigation } from '../../../runtime/routes';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useRecords } from '../../../runtime/useRecords';
import { DOCUMENTS } from '../../../storage/schemas/document';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { EmptyState } from '../../../ui/EmptyState';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { useScreenPadding } from '../../../ui/theme';
import { describeImportError, IMPORT_FAILED_MESSAGE } from '../import/importErrors';
import { importFile } from '../import/importFile';

export function LibraryScreen() {
  const { services, database, viewer } = useRuntime();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const documents = useRecords(DOCUMENTS);
  const padding = useScreenPadding();

  async function importDeviceFiles() {
    for (const file of await services.filePicker.pickDocuments()) {
      await importFile({ ...services, database, viewer }, file).catch((error: unknown) => {
        dialogs.showToast({
          message: `${IMPORT_FAILED_MESSAGE}. ${describeImportError(error)}`,
          isError: true,
        });
      });
    }
  }

  function showImportMenu() {
    dialogs.showMenu({
      title: 'Import',
      items: [
        { label: 'Device files', icon: FolderOpen, onSelect: () => void importDeviceFiles() },
      ],
    });
  }

  return (
    <Screen
      title="Library"
      actions={<Button label="Import" variant="primary" icon={Plus} onPress={showImportMenu} />}
    >
      {documents.length === 0 ? (
        <EmptyState icon={Music} title="No documents yet – import a PDF, ebook or webpage." />
      ) : (
        <FlatList
          data={documents}
          contentContainerStyle={{ paddingHorizontal: padding }}
          renderItem={({ item }) => (
            <ListRow
              title={item.title}
              titleVariant="itemTitle"
              subtitle={item.pageCount ? formatCount(item.pageCount, 'page') : 'Webpage'}
              onPress={() => navigation.navigate('Reader', { documentId: item.id })}
            />
          )}
        />
      )}
    </Screen>
  );
}
