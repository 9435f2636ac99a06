import { mergeInk } from '../../../../ink/mergeInk';
import type { StoredRecord } from '../../../storage/collectionDefinition';
import type { Annotation } from '../../../storage/schemas/annotation';
import type { DisplaySettingsRecord } from '../../../storage/schemas/displaySettings';
import type { DocumentRecord } from '../../../storage/schemas/document';
import type { TuneList } from '../../../storage/schemas/tuneList';
import { findOverlappingOrders } from '../../reader/playingOrder';
import { sortTunes } from '../../tunes/tuneLists';

/** Two versions of one record. */
export interface Conflict<Value> {
  local: Value;
  restored: Value;
  /** `false` if `local` is known to descend from `restored`, so what it lacks was removed on purpose. */
  keepsBothSides: boolean;
}

export function selectNewer<Value extends StoredRecord>({ local, restored }: Conflict<Value>) {
  return restored.updatedAt > local.updatedAt ? restored : local;
}

function selectOlder<Value extends StoredRecord>(conflict: Conflict<Value>) {
  return selectNewer(conflict) === conflict.local ? conflict.restored : conflict.local;
}

/** Takes the title of the later rename, and the position of the later reading. */
export function mergeDocuments(conflict: Conflict<DocumentRecord>): DocumentRecord {
  const { local, restored } = conflict;
  const selectLater = (field: 'renamedAt' | 'lastOpenedAt') =>
    (restored[field] ?? '') > (local[field] ?? '') ? restored : local;
  const { title, renamedAt } = selectLater('renamedAt');
  return {
    ...selectLater('lastOpenedAt'),
    title,
    renamedAt,
    openCount: Math.max(local.openCount, restored.openCount),
    updatedAt: selectNewer(conflict).updatedAt,
  };
}

export function mergeAnnotations(conflict: Conflict<Annotation>): Annotation {
  const { local, restored, keepsBothSides } = conflict;
  return { ...selectNewer(conflict), ...(keepsBothSides && mergeInk(local, restored)) };
}

/** The newer list decides every page on which it has a tune. */
export function mergeTuneLists(conflict: Conflict<TuneList>): TuneList {
  const newer = selectNewer(conflict);
  if (!conflict.keepsBothSides) return newer;
  const older = selectOlder(conflict);
  const startPages = new Set(newer.tunes.map((tune) => tune.startPage));
  const addedTunes = older.tunes.filter((tune) => !startPages.has(tune.startPage));
  return { ...newer, tunes: sortTunes([...newer.tunes, ...addedTunes]) };
}

/** Recorded playing orders and moved splits are work, so the older side's are kept where they fit. */
export function mergeDisplaySettings(
  conflict: Conflict<DisplaySettingsRecord>,
): DisplaySettingsRecord {
  const newer = selectNewer(conflict);
  if (!conflict.keepsBothSides) return newer;
  const older = selectOlder(conflict);
  const addedOrders = older.playingOrders.filter(
    (order) => findOverlappingOrders(newer.playingOrders, order).length === 0,
  );
  return {
    ...newer,
    splitYByPage: { ...older.splitYByPage, ...newer.splitYByPage },
    playingOrders: [...newer.playingOrders, ...addedOrders],
  };
}
