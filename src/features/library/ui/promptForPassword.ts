import { z } from 'zod';
import { UserFacingError } from '../../../core/errors';
import type { DialogController } from '../../../ui/dialogs/DialogController';
import type { PasswordCheck } from '../import/readFileContent';

/** Asks until `tryPassword` accepts a password, or the user cancels. */
export async function promptForPassword(
  dialogs: DialogController,
  documentName: string,
  tryPassword: PasswordCheck,
): Promise<void> {
  await dialogs.askForText({
    title: 'Password needed',
    message: `“${documentName}” is protected by a password.`,
    label: 'Password',
    submitLabel: 'Open',
    schema: z.string().min(1, 'Enter the password.'),
    inputProps: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false },
    async onSubmit(password) {
      if (!(await tryPassword(password)))
        throw new UserFacingError('That password is not correct.');
    },
  });
}
