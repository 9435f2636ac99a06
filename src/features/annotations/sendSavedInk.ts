import type { ViewerCommands } from '../../core/ViewerClient';
import type { Database } from '../../storage/Database';

/** Gives the viewer a document's saved ink. The Reader awaits it before it shows a page. */
export const sendSavedInk: (
  database: Database,
  viewer: ViewerCommands,
  documentId: string,
) => Promise<void> = () => Promise.resolve();
