import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { ExternalFile, FilePicker } from '../../../ports/fileExchange';
import { parseExternalFile } from './externalFile';

/** iOS filters by uniform type identifier, and Android by MIME type. */
interface TypeFilter {
  ios: string[];
  android: string[];
}

// Android's providers often label a downloaded EPUB or CSV file as application/octet-stream.
const DOCUMENT_TYPES: TypeFilter = {
  ios: ['com.adobe.pdf', 'org.idpf.epub-container'],
  android: ['application/pdf', 'application/epub+zip', 'application/octet-stream'],
};
const TABLE_TYPES: TypeFilter = {
  ios: ['public.text'],
  android: ['text/*', 'application/csv', 'application/vnd.ms-excel', 'application/octet-stream'],
};

async function pickFiles(
  filter: TypeFilter,
  allowMultiSelection: boolean,
): Promise<ExternalFile[]> {
  const type = Platform.OS === 'ios' ? filter.ios : filter.android;
  try {
    // In 'open' mode iOS would return the user's original, which `release` would then delete.
    return (await pick({ mode: 'import', type, allowMultiSelection })).map(parseExternalFile);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
    throw error;
  }
}

export function createFilePicker(): FilePicker {
  return {
    pickDocuments: () => pickFiles(DOCUMENT_TYPES, true),
    pickTable: async () => (await pickFiles(TABLE_TYPES, false))[0] ?? null,
  };
}
