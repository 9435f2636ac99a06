import { SearchIndex } from '../../core/SearchIndex';
import type { CollectionDefinition, StoredRecord } from '../../storage/collectionDefinition';
import type { Database } from '../../storage/Database';
import { BOOKMARKS } from '../../storage/schemas/bookmark';
import { DOCUMENTS, type DocumentRecord } from '../../storage/schemas/document';
import { TUNE_LISTS } from '../../storage/schemas/tuneList';
import { sortNewestFirst } from './documentOrder';
import { createDocumentEntry, type LibraryEntry } from './libraryEntries';

/** Refers to its document by ID, so that opening a document leaves the tune index valid. */
interface IndexedItem {
  documentId: string;
  title: string;
  createEntry: (document: DocumentRecord) => LibraryEntry;
}

function indexItems(items: IndexedItem[]): SearchIndex<IndexedItem> {
  return new SearchIndex(items, (item) => item.title);
}

/** Searches the loaded documents, tunes and bookmarks. */
export class LibrarySearch {
  private readonly indexGetters = {
    document: this.memoizeIndex(DOCUMENTS, (documents) => {
      const items = documents.map(({ id, title }) => ({
        documentId: id,
        title,
        createEntry: createDocumentEntry,
      }));
      return indexItems(items).sortByText();
    }),
    tune: this.memoizeIndex(TUNE_LISTS, (tuneLists) => {
      const items = tuneLists.flatMap(({ id, tunes }) =>
        tunes.map((tune): IndexedItem => ({
          documentId: id,
          title: tune.title,
          createEntry: (document) => ({ kind: 'tune', document, tune }),
        })),
      );
      return indexItems(items).sortByText();
    }),
    bookmark: this.memoizeIndex(BOOKMARKS, (bookmarks) => {
      const items = sortNewestFirst(bookmarks).map((bookmark): IndexedItem => ({
        documentId: bookmark.documentId,
        title: bookmark.label,
        createEntry: (document) => ({ kind: 'bookmark', document, bookmark }),
      }));
      return indexItems(items);
    }),
  };

  constructor(private readonly database: Database) {}

  /** Builds the indexes ahead of the first key press. */
  prepareIndexes(): void {
    for (const getIndex of Object.values(this.indexGetters)) getIndex();
  }

  /** An empty query lists documents and tunes by title, and bookmarks newest first. */
  findEntries(kinds: LibraryEntry['kind'][], query = '', maxCount = Infinity): LibraryEntry[] {
    const documents = this.database.getCollection(DOCUMENTS);
    const indexes = kinds.map((kind) => this.indexGetters[kind]());
    const entries: LibraryEntry[] = [];
    for (const { documentId, createEntry } of SearchIndex.findInIndexes(indexes, query)) {
      const document = documents.getRecord(documentId);
      if (document) entries.push(createEntry(document));
      if (entries.length >= maxCount) break;
    }
    return entries;
  }

  /** Returns a getter that rebuilds the index only after the collection has changed. */
  private memoizeIndex<Value extends StoredRecord>(
    definition: CollectionDefinition<Value>,
    buildIndex: (records: readonly Value[]) => SearchIndex<IndexedItem>,
  ): () => SearchIndex<IndexedItem> {
    let cached: { records: readonly Value[]; index: SearchIndex<IndexedItem> } | undefined;
    return () => {
      const records = this.database.getCollection(definition).getRecords();
      if (cached?.records !== records) cached = { records, index: buildIndex(records) };
      return cached.index;
    };
  }
}
