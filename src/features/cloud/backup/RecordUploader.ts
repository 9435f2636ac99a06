import type { RecordPart } from '../../../../protocol/api/backups';
import { CloudError } from '../../../core/CloudError';
import type { ProgressOptions } from '../../../ports/FileStore';
import type { CollectionDefinition, StoredRecord } from '../../../storage/collectionDefinition';
import { runWithTemporaryFile } from '../../../storage/temporaryFiles';
import type { RecordWrite } from '../../../storage/WriteBatch';
import type { CloudDependencies } from '../CloudDependencies';
import { BACKUP_COLLECTIONS, type BackupCollection } from './backupCollections';
import { getFingerprint, groupRecordIds, writeRecordPart } from './recordParts';

interface RecordGroup {
  definition: CollectionDefinition<StoredRecord>;
  ids: string[];
  /** Changes when a record of the group is written, or the group gains or loses one. */
  version: string;
  /** Where the `cacheStore` keeps the group's last part, as `SHA256 FINGERPRINT`. */
  cacheKey: string;
}

/**
 * Uploads the library's records as many small parts, so that no step delays a page turn. The first
 * backup after a launch reads each part's records to see whether they have changed. Later ones read
 * only the parts that were written to.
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
    const groups = groupRecordIds(allIds, recordsPerPart).map((ids, groupIndex) => {
      const keys = ids.map((id) => `${definition.name}/${id}`);
      const version = keys.map((key) => `${key}@${this.writeCounts.get(key) ?? 0}`).join();
      return { definition, ids, version, cacheKey: `backupPart/${definition.name}/${groupIndex}` };
    });
    this.groupsByCollection.set(definition.name, groups);
    return groups;
  }

  private async uploadGroup(
    { definition, ids, cacheKey }: RecordGroup,
    storedHashes: ReadonlySet<string>,
    signal: AbortSignal,
  ): Promise<string> {
    const { database, fileStore, cacheStore, store } = this.dependencies;
    const envelopes = await database.readEnvelopes(definition, ids);
    const entries = ids.map((id): [string, string] => [id, envelopes.get(id) ?? '']);
    const fingerprint = getFingerprint(entries);
    const cachedPart = (await cacheStore.getMany([cacheKey]))[cacheKey] ?? '';
    const [cachedHash = ''] = cachedPart.split(' ', 1);
    const wasWritten = ids.some((id) => this.writeCounts.has(`${definition.name}/${id}`));
    const isUnchanged = !wasWritten && cachedPart === `${cachedHash} ${fingerprint}`;
    if (isUnchanged && storedHashes.has(cachedHash)) return cachedHash;

    return runWithTemporaryFile(fileStore, async (path) => {
      await writeRecordPart(fileStore, path, entries);
      const sha256 = await fileStore.hashFile(path);
      if (!storedHashes.has(sha256)) await store.uploadBlob({ path, sha256 }, { signal });
      await cacheStore.setMany({ [cacheKey]: `${sha256} ${fingerprint}` });
      return sha256;
    });
  }
}
