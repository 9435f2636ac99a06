import type { OutlineEntry } from '../../../protocol/viewer/documents';
import type { ViewerCommands } from '../../core/ViewerClient';
import type { Database } from '../../storage/Database';

export function loadContents(
  _database: Database,
  viewer: ViewerCommands,
  documentId: string,
): Promise<OutlineEntry[]> {
  return viewer.sendCommand('getOutline', { documentId });
}
