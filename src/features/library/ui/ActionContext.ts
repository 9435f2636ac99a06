import { useMemo } from 'react';
import { useAppNavigation } from '../../../runtime/routes';
import { useRuntime, type Runtime } from '../../../runtime/RuntimeContext';
import { useDialogs, type DialogController } from '../../../ui/dialogs/DialogController';
import { useCloudDocuments, type CloudDocuments } from '../../cloud/ui/useCloudDocuments';

/** What the menus of documents, bookmarks, tunes and set lists act on. */
export interface ActionContext extends Runtime {
  dialogs: DialogController;
  navigation: ReturnType<typeof useAppNavigation>;
  cloud: CloudDocuments;
}

export function useActionContext(): ActionContext {
  const runtime = useRuntime();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const cloud = useCloudDocuments();
  return useMemo(
    () => ({ ...runtime, dialogs, navigation, cloud }),
    [runtime, dialogs, navigation, cloud],
  );
}
