import type { OutlineEntry } from '../../../protocol/viewer/documents';
import type { ViewerCommands } from '../../core/ViewerClient';
import type { Database } from '../../storage/Database';
import { TUNE_LISTS } from '../../storage/schemas/tuneList';

/** Returns a document's tunes, which include the user's own index, or else the file's outline. */
export async function loadContents(
  database: Database,
  viewer: ViewerCommands,
  documentId: string,
): Promise<OutlineEntry[]> {
  const tunes =
    (await database.loadCollection(TUNE_LISTS, documentId)).getRecord(documentId)?.tunes ?? [];
  if (tunes.length === 0) return viewer.sendCommand('getOutline', { documentId });
  return tunes.map(({ title, startPage }) => ({
    title,
    depth: 0,
    pageIndex: startPage,
    anchor: null,
  }));
}
