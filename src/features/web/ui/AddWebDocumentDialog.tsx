import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WebPageHostCallbacks } from '../../../ports/WebPageHost';
import { useAppNavigation } from '../../../runtime/routes';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { DOCUMENTS } from '../../../storage/schemas/document';
import { useDialogs } from '../../../ui/dialogs/DialogController';
import { TextPromptDialog } from '../../../ui/dialogs/TextPromptDialog';
import { createTitleProbe } from '../titleProbe';
import { webAddressSchema } from '../webAddress';
import { adoptPageTitle, findWebDocument, saveWebDocument } from '../webDocuments';
import { ADDRESS_INPUT_PROPS } from './AddressField';
import { useWebAccess } from './useWebAccess';

export const ADD_WEBPAGE_TITLE = 'Save a webpage';

/** Saves an address, and loads its page out of sight to learn the title. */
export function AddWebDocumentDialog({ onClose }: { onClose: () => void }) {
  const { database, services } = useRuntime();
  const { credentials, isOnline, isBackendMissing } = useWebAccess();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const [titleProbe, setTitleProbe] = useState<WebPageHostCallbacks | null>(null);

  async function saveAddress(url: string): Promise<void> {
    const isNew = !findWebDocument(database.getCollection(DOCUMENTS).getRecords(), url);
    const { id: documentId } = await saveWebDocument(database, { url, title: '' });
    if (isNew && isOnline && !isBackendMissing) {
      const title = await new Promise<string>((resolve) =>
        setTitleProbe(createTitleProbe(url, resolve)),
      );
      await adoptPageTitle(database, url, title);
    }
    dialogs.showToast({
      message: isNew ? 'Webpage saved' : 'This webpage is already in your library.',
      action: { label: 'Open', onPress: () => navigation.navigate('Reader', { documentId }) },
    });
  }

  return (
    <>
      <TextPromptDialog
        title={ADD_WEBPAGE_TITLE}
        label="Address"
        submitLabel="Save"
        schema={webAddressSchema}
        inputProps={ADDRESS_INPUT_PROPS}
        onSubmit={saveAddress}
        onClose={() => onClose()}
      />
      {titleProbe && (
        <View aria-hidden style={styles.offscreen}>
          <services.WebPageHost {...titleProbe} credentials={credentials} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
