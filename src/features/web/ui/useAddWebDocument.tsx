import { useDialogs } from '../../../ui/dialogs/DialogController';
import { ADD_WEBPAGE_TITLE, AddWebDocumentDialog } from './AddWebDocumentDialog';

/** Returns a function that asks for an address and saves it as a web document. */
export function useAddWebDocument(): () => void {
  const dialogs = useDialogs();
  return () =>
    void dialogs.showDialog({
      label: ADD_WEBPAGE_TITLE,
      hasInput: true,
      render: (close) => <AddWebDocumentDialog onClose={close} />,
    });
}
