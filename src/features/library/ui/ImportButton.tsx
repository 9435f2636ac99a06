import Cloud from 'lucide-react-native/icons/cloud';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import { useAppNavigation } from '../../../runtime/routes';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { useAddWebDocument } from '../../web/ui/useAddWebDocument';
import { useLibrary } from './LibraryContext';

export function ImportButton() {
  const { filePicker } = useRuntime().services;
  const { importQueue } = useLibrary();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const addWebDocument = useAddWebDocument();

  function importDeviceFiles() {
    const task = filePicker.pickDocuments().then((files) => importQueue.importFiles(files));
    dialogs.reportFailure('The files could not be selected.', task);
  }

  function showMenu() {
    dialogs.showMenu({
      title: 'Import',
      items: [
        { label: 'Device files', icon: FolderOpen, onSelect: importDeviceFiles },
        { label: 'Cloud files', icon: Cloud, onSelect: () => navigation.navigate('Cloud') },
        { label: 'Webpage address', icon: Globe, onSelect: addWebDocument },
      ],
    });
  }

  return <Button label="Import" variant="primary" icon={Plus} onPress={showMenu} />;
}
