import { createUuid } from '../../core/uuid';
import type { Database } from '../../storage/Database';
import {
  createDocumentFields,
  DOCUMENTS,
  normalizeTitle,
  type DocumentRecord,
} from '../../storage/schemas/document';
import { formatAddress, getPageUrl, isSamePage } from './webAddress';

export function findWebDocument(
  documents: readonly DocumentRecord[],
  url: string,
): DocumentRecord | undefined {
  return documents.find((document) => document.url !== null && isSamePage(document.url, url));
}

function getAddressTitle(url: string): string {
  return normalizeTitle(formatAddress(url));
}

/** Returns the document for `url`, and creates it if the library has none. */
export function saveWebDocument(
  database: Database,
  { url, title, id = createUuid() }: { url: string; title: string; id?: string },
): Promise<DocumentRecord> {
  return database.commitBatch(
    (batch) =>
      findWebDocument(database.getCollection(DOCUMENTS).getRecords(), url) ??
      batch.putRecord(
        DOCUMENTS,
        createDocumentFields({
          id,
          type: 'web',
          url: getPageUrl(url),
          title: normalizeTitle(title) || getAddressTitle(url),
        }),
      ),
  );
}

/** Names a document that was saved under its address because its page had not loaded. */
export async function adoptPageTitle(database: Database, url: string, pageTitle: string) {
  const document = findWebDocument(database.getCollection(DOCUMENTS).getRecords(), url);
  const title = normalizeTitle(pageTitle);
  if (!title || document?.title !== getAddressTitle(url)) return;
  await database.updateRecord(DOCUMENTS, document.id, () => ({ title }));
}
