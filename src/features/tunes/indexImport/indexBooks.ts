import { normalizeSearchText, sortByTitle } from '../../../core/searchText';
import { isDataRow, type IndexRow } from './indexTable';

export interface IndexBook {
  name: string;
  rowCount: number;
}

export function listBooks(rows: IndexRow[], bookColumn: number | undefined): IndexBook[] {
  if (bookColumn === undefined) return [];
  const rowCounts = new Map<string, number>();
  for (const row of rows.filter(isDataRow)) {
    const name = row.cells[bookColumn];
    if (name) rowCounts.set(name, (rowCounts.get(name) ?? 0) + 1);
  }
  const books = [...rowCounts].map(([name, rowCount]) => ({ name, rowCount }));
  return sortByTitle(books, (book) => book.name);
}

function splitWords(text: string): Set<string> {
  return new Set(normalizeSearchText(text.replace(/\.pdf$/i, '')).match(/\d+|[^\d ]+/g));
}

/** Returns the name that shares the largest fraction of its words with `documentTitle`. */
export function guessBook(books: IndexBook[], documentTitle: string): string | undefined {
  const titleWords = splitWords(documentTitle);
  const candidates = books.map(({ name }) => {
    const words = [...splitWords(name)];
    const sharedCount = words.filter((word) => titleWords.has(word)).length;
    return { name, similarity: sharedCount / new Set([...words, ...titleWords]).size };
  });
  return candidates.sort((first, second) => second.similarity - first.similarity)[0]?.name;
}
