import type { CollectionDefinition, StoredRecord } from '../../storage/collectionDefinition';
import type { Database } from '../../storage/Database';
import { BOOKMARKS } from '../../storage/schemas/bookmark';
import { DOCUMENTS } from '../../storage/schemas/document';
import { TUNE_LISTS } from '../../storage/schemas/tuneList';
import { sortNewestFirst } from './documentOrder';
import { createDocumentEntry, type LibraryEntry } from './libraryEntries';
import { SearchIndex } from './SearchIndex';
import { sortByTitle } from './searchText';

function createTitleIndex<Item>(
  items: Item[],
  getTitle: (item: Item) => string,
): SearchIndex<Item> {
  return new SearchIndex(sortByTitle(items, getTitle), getTitle);
}

/** Searches the loaded records. An empty query matches everything. */
export class LibrarySearch {
  private readonly getDocumentIndex = this.memoizeIndex(DOCUMENTS, (documents) => {
    return createTitleIndex(documents.map(createDocumentEntry), ({ document }) => document.title);
  });

  private readonly getBookmarkIndex = this.memoizeIndex(BOOKMARKS, (bookmarks) => {
    return new SearchIndex(sortNewestFirst(bookmarks), (bookmark) => bookmark.label);
  });

  private readonly getTuneIndex = this.memoizeIndex(TUNE_LISTS, (tuneLists) => {
    const items = tuneLists.flatMap(({ id, tunes }) =>
      tunes.map((tune) => ({ documentId: id, tune })),
    );
    return createTitleIndex(items, ({ tune }) => tune.title);
  });

  constructor(private readonly database: Database) {}

  /** Builds the indexes ahead of the first key press. */
  prepareIndexes(): void {
    this.getDocumentIndex();
    this.getTuneIndex();
  }

  findDocuments(query: string): LibraryEntry[] {
    return this.getDocumentIndex().findItems(query);
  }

  findTunes(query: string): LibraryEntry[] {
    const documents = this.database.getCollection(DOCUMENTS);
    return this.getTuneIndex()
      .findItems(query)
      .flatMap(({ documentId, tune }) => {
        const document = documents.getRecord(documentId);
        return document ? { kind: 'tune', document, tune } : [];
      });
  }

  findBookmarks(query: string): LibraryEntry[] {
    const documents = this.database.getCollection(DOCUMENTS);
    return this.getBookmarkIndex()
      .findItems(query)
      .flatMap((bookmark) => {
        const document = documents.getRecord(bookmark.documentId);
        return document ? { kind: 'bookmark', document, bookmark } : [];
      });
  }

  /** Returns a getter that rebuilds the index only after the collection has changed. */
  private memoizeIndex<Value extends StoredRecord, Item>(
    definition: CollectionDefinition<Value>,
    buildIndex: (records: readonly Value[]) => SearchIndex<Item>,
  ): () => SearchIndex<Item> {
    let cached: { records: readonly Value[]; index: SearchIndex<Item> } | undefined;
    return () => {
      const records = this.database.getCollection(definition).getRecords();
      if (cached?.records !== records) cached = { records, index: buildIndex(records) };
      return cached.index;
    };
  }
}
