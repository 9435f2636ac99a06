import type { DialogController } from '../../../ui/dialogs/DialogController';
import { promptForPassword } from '../../library/ui/promptForPassword';
import type { DocumentPool } from '../DocumentPool';

/** Asks until the password opens the document, or the user cancels. */
export async function askForPassword(
  dialogs: DialogController,
  documents: DocumentPool,
  { id, title }: { id: string; title: string },
): Promise<void> {
  await promptForPassword(dialogs, title, async (password) => {
    documents.setPassword(id, password);
    return (await documents.openDocument(id)) !== 'passwordRequired';
  });
}
