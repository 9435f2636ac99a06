import type { RecordPart } from '../../../../protocol/api/backups';
import { CloudError } from '../../../core/CloudError';
import type { ProgressOptions } from '../../../ports/FileStore';
import type { CollectionDefinition, StoredRecord } from '../../../storage/collectionDefinition';
import type { RecordWrite } from '../../../storage/WriteBatch';
import type { CloudDependencies } from '../CloudDependencies';
import { runWithTemporaryFile } from '../temporaryFiles';
import { BACKUP_COLLECTIONS, type BackupCollection } from './backupCollections';
import { groupRecordIds, writeRecordPart } from './recordParts';

interface RecordGroup {
  definition: CollectionDefinition<StoredRecord>;
  ids: string[];
  /** Changes when a record of the group is written, or the group gains or loses one. */
  version: string;
}

/**
 * Uploads the library's records as many small parts. A part is read again only after one of its
 * records has changed, and no step is long enough to delay a page turn.
 */
export class RecordUploader {
  /** By `COLLECTION/ID`, since this object was created. */
  private readonly writeCounts = new Map<string, number>();
  private readonly groupsByCollection = new Map<string, RecordGroup[]>();
  private hashesByVersion = new Map<string, string>();

  constructor(private readonly dependencies: CloudDependencies) {}

  /** Must be called for every write to a backed-up collection. */
  handleWrite({ definition, id }: RecordWrite): void {
    const key = `${definition.name}/${id}`;
    this.writeCounts.set(key, (this.writeCounts.get(key) ?? 0) + 1);
    this.groupsByCollection.delete(definition.name);
  }

  /** Parts whose hash is in `storedHashes` are not uploaded. */
  async uploadRecords(
    storedHashes: ReadonlySet<string>,
    { signal, onProgress }: Required<ProgressOptions>,
  ): Promise<RecordPart[]> {
    const hashesByVersion = new Map<string, string>();
    const parts: RecordPart[] = [];
    for (const [collectionIndex, collection] of BACKUP_COLLECTIONS.entries()) {
      const groups = this.getGroups(collection);
      for (const [groupIndex, group] of groups.entries()) {
        let sha256 = this.hashesByVersion.get(group.version);
        if (sha256 === undefined || !storedHashes.has(sha256)) {
          if (signal.aborted) throw new CloudError('cancelled');
          onProgress((collectionIndex + groupIndex / groups.length) / BACKUP_COLLECTIONS.length);
          sha256 = await this.uploadGroup(group, storedHashes, signal);
        }
        hashesByVersion.set(group.version, sha256);
        parts.push({ collection: group.definition.name, sha256 });
      }
    }
    this.hashesByVersion = hashesByVersion;
    return parts;
  }

  private getGroups({ definition, recordsPerPart }: BackupCollection): RecordGroup[] {
    const cachedGroups = this.groupsByCollection.get(definition.name);
    if (cachedGroups) return cachedGroups;

    const allIds = this.dependencies.database.listIds(definition);
    const groups = groupRecordIds(allIds, recordsPerPart).map((ids) => {
      const keys = ids.map((id) => `${definition.name}/${id}`);
      const version = keys.map((key) => `${key}@${this.writeCounts.get(key) ?? 0}`).join();
      return { definition, ids, version };
    });
    this.groupsByCollection.set(definition.name, groups);
    return groups;
  }

  private async uploadGroup(
    { definition, ids }: RecordGroup,
    storedHashes: ReadonlySet<string>,
    signal: AbortSignal,
  ): Promise<string> {
    const { database, fileStore, store } = this.dependencies;
    const envelopes = await database.readEnvelopes(definition, ids);
    return runWithTemporaryFile(fileStore, async (path) => {
      await writeRecordPart(
        fileStore,
        path,
        ids.map((id) => [id, envelopes.get(id) ?? '']),
      );
      const sha256 = await fileStore.hashFile(path);
      if (!storedHashes.has(sha256)) await store.uploadBlob({ path, sha256 }, { signal });
      return sha256;
    });
  }
}
