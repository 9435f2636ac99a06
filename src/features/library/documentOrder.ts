import { compareStrings } from '../../core/searchText';
import type { DocumentRecord } from '../../storage/schemas/document';

const MAX_RECENT_COUNT = 20;
const MAX_FREQUENT_COUNT = 12;
const MIN_FREQUENT_OPEN_COUNT = 2;

export function compareByLastOpened(first: DocumentRecord, second: DocumentRecord): number {
  return compareStrings(second.lastOpenedAt ?? '', first.lastOpenedAt ?? '');
}

export function selectRecentDocuments(documents: readonly DocumentRecord[]): DocumentRecord[] {
  return documents
    .filter((document) => document.lastOpenedAt !== null)
    .sort(compareByLastOpened)
    .slice(0, MAX_RECENT_COUNT);
}

export function selectFrequentDocuments(documents: readonly DocumentRecord[]): DocumentRecord[] {
  return documents
    .filter((document) => document.openCount >= MIN_FREQUENT_OPEN_COUNT)
    .sort(
      (first, second) => second.openCount - first.openCount || compareByLastOpened(first, second),
    )
    .slice(0, MAX_FREQUENT_COUNT);
}

export function sortNewestFirst<Item extends { createdAt: string }>(
  items: readonly Item[],
): Item[] {
  return [...items].sort((first, second) => compareStrings(second.createdAt, first.createdAt));
}
