import type { CollectionDefinition, StoredRecord } from '../../../storage/collectionDefinition';
import { ANNOTATIONS } from '../../../storage/schemas/annotation';
import { TOOL_SETTINGS } from '../../../storage/schemas/annotationTools';
import { BOOKMARKS } from '../../../storage/schemas/bookmark';
import { DISPLAY_SETTINGS } from '../../../storage/schemas/displaySettings';
import { DOCUMENTS } from '../../../storage/schemas/document';
import { GESTURE_SETTINGS } from '../../../storage/schemas/gestureSettings';
import { PEDAL_SETTINGS } from '../../../storage/schemas/pedalSettings';
import { SET_LIST_ITEMS, SET_LIST_PROGRESS, SET_LISTS } from '../../../storage/schemas/setList';
import { TUNE_LISTS } from '../../../storage/schemas/tuneList';
import { NO_CLOUD_COPY } from '../cloudCopies';
import {
  mergeAnnotations,
  mergeDisplaySettings,
  mergeDocuments,
  mergeTuneLists,
  type Conflict,
} from '../restore/conflicts';

/** Chosen so that a typical part has 50 to 200 kB. */
const SMALL_RECORDS_PER_PART = 128;
const LARGE_RECORDS_PER_PART = 4;

/** How one collection is backed up and restored. */
export interface BackupCollection<Value extends StoredRecord = StoredRecord> {
  definition: CollectionDefinition<Value>;
  recordsPerPart: number;
  /** The documents and set lists without which the record is not restored. */
  getParentIds(record: Value): string[];
  /** Replaces the backup's document IDs with those of the same documents on this device. */
  translateIds?(record: Value, getLocalId: (backupId: string) => string): Partial<Value>;
  /** Without it, the newer version wins. */
  resolveConflict?(conflict: Conflict<Value>): Value;
  /** Returns the fields that describe this device, which a restore never takes from a backup. */
  getDeviceFields?(local: Value | undefined): Partial<Value>;
  /** Set if a newer tombstone in a backup deletes the record. Never set for a user's content. */
  followsDeletions: boolean;
}

function defineCollection<Value extends StoredRecord>(
  definition: CollectionDefinition<Value>,
  rules: NoInfer<Partial<BackupCollection<Value>>> = {},
): BackupCollection {
  return {
    definition,
    recordsPerPart: SMALL_RECORDS_PER_PART,
    getParentIds: () => [],
    followsDeletions: false,
    ...rules,
  };
}

const KEYED_BY_DOCUMENT = {
  getParentIds: ({ id }: StoredRecord) => [id],
  translateIds: ({ id }: StoredRecord, getLocalId: (backupId: string) => string) => ({
    id: getLocalId(id),
  }),
};

/** Parents come first, so that an interrupted restore leaves no new record without them. */
export const BACKUP_COLLECTIONS = [
  defineCollection(DOCUMENTS, {
    ...KEYED_BY_DOCUMENT,
    resolveConflict: mergeDocuments,
    getDeviceFields(local) {
      const { cloudFileId, cloudLibraryId, isCloudCopyMissing } = local ?? NO_CLOUD_COPY;
      return {
        localPath: local?.localPath ?? null,
        cloudFileId,
        cloudLibraryId,
        isCloudCopyMissing,
      };
    },
  }),
  defineCollection(ANNOTATIONS, {
    recordsPerPart: LARGE_RECORDS_PER_PART,
    getParentIds: ({ documentId }) => [documentId],
    translateIds: ({ id, documentId }, getLocalId) => ({
      id: getLocalId(documentId) + id.slice(documentId.length),
      documentId: getLocalId(documentId),
    }),
    resolveConflict: mergeAnnotations,
  }),
  defineCollection(BOOKMARKS, {
    getParentIds: ({ documentId }) => [documentId],
    translateIds: ({ documentId }, getLocalId) => ({ documentId: getLocalId(documentId) }),
    followsDeletions: true,
  }),
  defineCollection(TUNE_LISTS, {
    ...KEYED_BY_DOCUMENT,
    recordsPerPart: LARGE_RECORDS_PER_PART,
    resolveConflict: mergeTuneLists,
  }),
  defineCollection(DISPLAY_SETTINGS, {
    ...KEYED_BY_DOCUMENT,
    resolveConflict: mergeDisplaySettings,
  }),
  defineCollection(SET_LISTS),
  defineCollection(SET_LIST_ITEMS, {
    getParentIds: ({ setListId, documentId }) => [setListId, documentId],
    translateIds: ({ documentId }, getLocalId) => ({ documentId: getLocalId(documentId) }),
    followsDeletions: true,
  }),
  defineCollection(SET_LIST_PROGRESS, { getParentIds: ({ id }) => [id], followsDeletions: true }),
  defineCollection(GESTURE_SETTINGS, {
    getDeviceFields(local) {
      // A restore must not turn on the camera, and mirroring is a property of the camera.
      const { isEnabled, swapSides } = local ?? GESTURE_SETTINGS.defaults;
      return { isEnabled, swapSides };
    },
  }),
  defineCollection(PEDAL_SETTINGS),
  defineCollection(TOOL_SETTINGS),
];

export function findBackupCollection(name: string): BackupCollection | undefined {
  return BACKUP_COLLECTIONS.find(({ definition }) => definition.name === name);
}
