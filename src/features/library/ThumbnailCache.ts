import { createTaskQueue } from '../../../protocol/taskQueue';
import type { ViewerCommands } from '../../core/ViewerClient';
import type { DocumentRecord } from '../../storage/schemas/document';
import { inspectFile } from './inspectFile';
import type { LibraryDependencies } from './LibraryDependencies';

export const THUMBNAIL_KEY_PREFIX = 'thumbnail/';

const THUMBNAIL_SIZE_PX = 400;
const MAX_LOADED_COUNT = 300;

export type ThumbnailSource = Pick<DocumentRecord, 'id' | 'type' | 'localPath' | 'needsPassword'>;

export function getThumbnailKey(documentId: string): string {
  return THUMBNAIL_KEY_PREFIX + documentId;
}

/** Returns a data URI, or an empty string for an EPUB without a cover. */
export async function renderThumbnail(viewer: ViewerCommands, viewerId: string): Promise<string> {
  const request = { documentId: viewerId, pageIndex: 0, maxSizePx: THUMBNAIL_SIZE_PX };
  return (await viewer.sendCommand('renderPageImage', request))?.dataUri ?? '';
}

/** Serves thumbnails from memory or the cache store, and renders the missing ones one at a time. */
export class ThumbnailCache {
  private readonly loadedUris = new Map<string, string>();
  private readonly enqueueRender = createTaskQueue();

  constructor(private readonly dependencies: LibraryDependencies) {}

  getLoadedThumbnail(documentId: string): string | undefined {
    return this.loadedUris.get(documentId);
  }

  /** Resolves to `undefined` if there is no readable file, or `signal` aborts before the render. */
  async loadThumbnail(source: ThumbnailSource, signal: AbortSignal): Promise<string | undefined> {
    const uri =
      this.loadedUris.get(source.id) ??
      (await this.readStoredThumbnail(source.id)) ??
      (await this.enqueueRender(() => (signal.aborted ? undefined : this.createThumbnail(source))));
    if (uri !== undefined) this.keepInMemory(source.id, uri);
    return uri;
  }

  private async readStoredThumbnail(documentId: string): Promise<string | undefined> {
    const key = getThumbnailKey(documentId);
    return (await this.dependencies.cacheStore.getMany([key]))[key] ?? undefined;
  }

  private async createThumbnail(source: ThumbnailSource): Promise<string | undefined> {
    const { viewer, cacheStore } = this.dependencies;
    const { id, type, localPath, needsPassword } = source;
    if (type === 'web' || localPath === null || needsPassword) return undefined;
    // A document that is in several sections is requested several times.
    const storedUri = await this.readStoredThumbnail(id);
    if (storedUri !== undefined) return storedUri;

    const file = { path: localPath, type, password: null };
    const uri = await inspectFile(this.dependencies, file, (viewerId) =>
      renderThumbnail(viewer, viewerId),
    );
    await cacheStore.setMany({ [getThumbnailKey(id)]: uri });
    return uri;
  }

  /** Evicts the least recently used URIs. A `Map` iterates in insertion order. */
  private keepInMemory(documentId: string, uri: string): void {
    this.loadedUris.delete(documentId);
    this.loadedUris.set(documentId, uri);
    for (const oldestId of this.loadedUris.keys()) {
      if (this.loadedUris.size <= MAX_LOADED_COUNT) break;
      this.loadedUris.delete(oldestId);
    }
  }
}
