import type { Database } from '../../storage/Database';
import { DOCUMENTS } from '../../storage/schemas/document';
import { TUNE_LISTS, type Tune } from '../../storage/schemas/tuneList';

/** A tune is identified within its document by its first page and its title. */
export function getTuneKey({ startPage, title }: Pick<Tune, 'startPage' | 'title'>): string {
  return `${startPage}/${title.toLowerCase()}`;
}

/** Sorts by page. Of tunes with the same key, the last one is kept. */
export function sortTunes(tunes: readonly Tune[]): Tune[] {
  const tunesByKey = new Map(tunes.map((tune) => [getTuneKey(tune), tune]));
  return [...tunesByKey.values()].sort((first, second) => first.startPage - second.startPage);
}

/** Removes and adds tunes in one write. */
export async function changeTunes(
  database: Database,
  documentId: string,
  { removed = [], added = [] }: { removed?: readonly Tune[]; added?: readonly Tune[] },
): Promise<void> {
  const tuneLists = await database.loadCollection(TUNE_LISTS, documentId);
  const removedKeys = new Set(removed.map(getTuneKey));
  await database.commitBatch((batch) => {
    if (!database.getCollection(DOCUMENTS).getRecord(documentId)) return;
    const storedTunes = tuneLists.getRecord(documentId)?.tunes ?? [];
    const keptTunes = storedTunes.filter((tune) => !removedKeys.has(getTuneKey(tune)));
    batch.putRecord(TUNE_LISTS, { id: documentId, tunes: sortTunes([...keptTunes, ...added]) });
  });
}
