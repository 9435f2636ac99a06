import { formatCount } from '../../../core/formatting';
import { normalizeTitle } from '../../../storage/schemas/document';
import type { Tune } from '../../../storage/schemas/tuneList';
import { findEndPage } from '../pageRange';
import { getTuneKey, sortTunes } from '../tuneLists';
import type { ColumnMapping } from './indexLayout';
import { isDataRow, type IndexRow } from './indexTable';
import { describeInvalidPageCell, parsePageCell, type PageNumbers } from './pageCell';

export interface IndexOptions {
  mapping: ColumnMapping;
  /** The value of the book column to import. `undefined` imports every row. */
  book: string | undefined;
  /** Added to each page number of the index to give the PDF's page number. */
  pageOffset: number;
  pageCount: number;
}

export interface RejectedRow extends IndexRow {
  reason: string;
}

/** Each row is a tune, a rejected row, or a row of another book. */
export interface IndexConversion {
  tunes: Tune[];
  rejectedRows: RejectedRow[];
  otherBookRowCount: number;
}

interface Rejection {
  reason: string;
}

interface ParsedRow {
  title: string;
  startPage: number;
  /** `null` if the row gives only a first page. */
  endPage: number | null;
}

function getCell({ cells }: IndexRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

function readPageNumbers(row: IndexRow, mapping: ColumnMapping): PageNumbers | Rejection {
  const firstPageCell = getCell(row, mapping.firstPage);
  const pages = parsePageCell(firstPageCell);
  if (!pages) return { reason: describeInvalidPageCell(firstPageCell) };

  const lastPageCell = getCell(row, mapping.lastPage);
  const extentCell = lastPageCell || getCell(row, mapping.pageCount);
  if (extentCell === '') return pages;
  const extent = parsePageCell(extentCell);
  if (!extent) return { reason: describeInvalidPageCell(extentCell) };
  const last = extent.last ?? (lastPageCell ? extent.first : pages.first + extent.first - 1);
  // Generated indexes end a tune before the next one's page, even when that is its own page.
  return { first: pages.first, last: last === pages.first - 1 ? pages.first : last };
}

function parseRow(row: IndexRow, options: IndexOptions): ParsedRow | Rejection {
  const { mapping, book, pageOffset, pageCount } = options;
  const pages = readPageNumbers(row, mapping);
  if ('reason' in pages) return pages;
  const title = normalizeTitle(getCell(row, mapping.title));
  if (title === '') return { reason: 'It has no title.' };
  if (book !== undefined && getCell(row, mapping.book) === '')
    return { reason: 'It names no book.' };

  const firstPage = pages.first + pageOffset;
  const lastPage = (pages.last ?? pages.first) + pageOffset;
  if (lastPage < firstPage) return { reason: 'Its last page comes before its first.' };
  const missingPage = [firstPage, lastPage].find((page) => page < 1 || page > pageCount);
  if (missingPage !== undefined) {
    return {
      reason: `Page ${missingPage} is not in this PDF, which has ${formatCount(pageCount, 'page')}.`,
    };
  }
  return { title, startPage: firstPage - 1, endPage: pages.last === null ? null : lastPage - 1 };
}

function isOtherBook(row: IndexRow, { mapping, book }: IndexOptions): boolean {
  const rowBook = getCell(row, mapping.book);
  return book !== undefined && rowBook !== '' && rowBook !== book && isDataRow(row);
}

/** A tune that has only a first page ends before the next tune, or with the document. */
export function convertIndexToTunes(rows: IndexRow[], options: IndexOptions): IndexConversion {
  const bookRows = rows.filter((row) => !isOtherBook(row, options));
  const rejectedRows: RejectedRow[] = [];
  const acceptedByKey = new Map<string, ParsedRow & { rowNumber: number }>();
  for (const row of bookRows) {
    const parsed = parseRow(row, options);
    if ('reason' in parsed) {
      rejectedRows.push({ ...row, ...parsed });
      continue;
    }
    const original = acceptedByKey.get(getTuneKey(parsed));
    if (original) rejectedRows.push({ ...row, reason: `It repeats row ${original.rowNumber}.` });
    else acceptedByKey.set(getTuneKey(parsed), { ...parsed, rowNumber: row.rowNumber });
  }

  const acceptedRows = [...acceptedByKey.values()];
  const startPages = new Set(acceptedRows.map((row) => row.startPage));
  const tunes = acceptedRows.map(({ title, startPage, endPage }) => ({
    title,
    startPage,
    endPage: endPage ?? findEndPage(startPage, options.pageCount, (page) => startPages.has(page)),
  }));
  return {
    tunes: sortTunes(tunes),
    rejectedRows,
    otherBookRowCount: rows.length - bookRows.length,
  };
}
