import { mergeInk } from '../../../../ink/mergeInk';
import type { StoredRecord } from '../../../storage/collectionDefinition';
import type { Annotation } from '../../../storage/schemas/annotation';
import type { DocumentRecord } from '../../../storage/schemas/document';
import type { TuneList } from '../../../storage/schemas/tuneList';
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

export function mergeDocuments(conflict: Conflict<DocumentRecord>): DocumentRecord {
  const { local, restored } = conflict;
  const { title, updatedAt } = selectNewer(conflict);
  // A file that was just imported again has the newer record, but no reading position yet.
  const lastRead = local.lastOpenedAt === null ? restored : selectNewer(conflict);
  return { ...lastRead, title, updatedAt };
}

export function mergeAnnotations(conflict: Conflict<Annotation>): Annotation {
  const { local, restored, keepsBothSides } = conflict;
  return { ...selectNewer(conflict), ...(keepsBothSides && mergeInk(local, restored)) };
}

/** The newer list decides every page on which it has a tune. */
export function mergeTuneLists(conflict: Conflict<TuneList>): TuneList {
  const newer = selectNewer(conflict);
  if (!conflict.keepsBothSides) return newer;
  const older = newer === conflict.local ? conflict.restored : conflict.local;
  const startPages = new Set(newer.tunes.map((tune) => tune.startPage));
  const addedTunes = older.tunes.filter((tune) => !startPages.has(tune.startPage));
  return { ...newer, tunes: sortTunes([...newer.tunes, ...addedTunes]) };
}
