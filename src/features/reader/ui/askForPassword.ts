import { z } from 'zod';
import { UserFacingError } from '../../../core/errors';
import type { DialogController } from '../../../ui/dialogs/DialogController';
import type { DocumentPool } from '../DocumentPool';

/** Asks until the password opens the document, or the user cancels. */
export async function askForPassword(
  dialogs: DialogController,
  documents: DocumentPool,
  { id, title }: { id: string; title: string },
): Promise<void> {
  await dialogs.askForText({
    title: 'Password needed',
    message: `“${title}” is protected by a password.`,
    label: 'Password',
    submitLabel: 'Open',
    schema: z.string().min(1, 'Enter the password.'),
    inputProps: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false },
    async onSubmit(password) {
      documents.setPassword(id, password);
      if ((await documents.openDocument(id)) === 'passwordRequired') {
        throw new UserFacingError('That password is not correct.');
      }
    },
  });
}
