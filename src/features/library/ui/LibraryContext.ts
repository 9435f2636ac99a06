import type { Emitter } from '../../../core/emitter';
import { createRequiredContext } from '../../../ui/createRequiredContext';
import type { ImportQueue, ImportResult } from '../import/ImportQueue';
import type { LibrarySearch } from '../LibrarySearch';
import type { ThumbnailCache } from '../ThumbnailCache';

export interface Library {
  importQueue: ImportQueue;
  /** The results for files that were dropped on the window or sent with "Open with". */
  incomingResults: Emitter<ImportResult[]>;
  search: LibrarySearch;
  thumbnails: ThumbnailCache;
}

export const [LibraryContext, useLibrary] = createRequiredContext<Library>('LibraryContext');
