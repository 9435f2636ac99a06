import { useEffect, useState, type PropsWithChildren } from 'react';
import { UserFacingError } from '../../../core/errors';
import type { ExternalFile } from '../../../ports/fileExchange';
import { useRuntime, type Runtime } from '../../../runtime/RuntimeContext';
import { useDialogs, type DialogController } from '../../../ui/dialogs/DialogController';
import { describeImportError, IMPORT_FAILED_MESSAGE } from '../../library/import/importErrors';
import { importFile } from '../../library/import/importFile';
import { promptForPassword } from '../../library/ui/promptForPassword';
import { CloudConnector } from '../CloudConnector';
import { CloudContext } from './CloudContext';

function createConnector({ services, database, viewer }: Runtime, dialogs: DialogController) {
  async function importCloudFile(file: ExternalFile, signal?: AbortSignal): Promise<void> {
    try {
      await importFile({ ...services, database, viewer }, file, {
        signal,
        async askForPassword(tryPassword) {
          await dialogs.waitUntilInterruptible();
          if (!signal?.aborted) await promptForPassword(dialogs, file.name, tryPassword);
        },
      });
    } catch (cause) {
      throw new UserFacingError(`${IMPORT_FAILED_MESSAGE}. ${describeImportError(cause)}`, {
        cause,
      });
    }
  }

  return new CloudConnector(services, { ...services, database, importFile: importCloudFile });
}

/** Sits outside the navigator, so transfers and backups continue on any screen. */
export function CloudProvider({ children }: PropsWithChildren) {
  const runtime = useRuntime();
  const dialogs = useDialogs();
  const [connector] = useState(() => createConnector(runtime, dialogs));

  useEffect(() => {
    void connector.loadCredentials();
    return () => void connector.stopSession();
  }, [connector]);

  return <CloudContext value={connector}>{children}</CloudContext>;
}
