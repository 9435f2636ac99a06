import type { IndexRow } from './indexTable';
import { parsePageCell } from './pageCell';

const MAX_TUNE_PAGE_SPAN = 100;
/** Columns are compared in pairs, which takes half a minute for 100 long ones. */
const MAX_COMPARED_COLUMN_COUNT = 12;
const MIN_YEAR = 1400;
const MIN_TUNES_PER_BOOK = 10;
/** Without the book, at least this many times as many pages would be shared by several tunes. */
const MIN_PAGE_REUSE_FACTOR = 1.5;
const BOOK_NAME_PATTERN = /\.pdf$|book\b|\bvol(ume)?\b/i;

/** The cells of one column, with one element for each data row. */
export interface ColumnContent {
  index: number;
  cells: string[];
  /** `null` where the cell is not a page number. */
  numbers: (number | null)[];
  distinctCount: number;
  isNumeric: boolean;
}

function getShare<Item>(items: Item[], predicate: (item: Item, index: number) => boolean): number {
  return items.filter(predicate).length / items.length;
}

export function readColumnContent(dataRows: IndexRow[], index: number): ColumnContent {
  const cells = dataRows.map((row) => row.cells[index] ?? '');
  const numbers = cells.map((cell) => parsePageCell(cell)?.first ?? null);
  const filledCells = cells.filter(Boolean);
  const isNumeric = numbers.filter((number) => number !== null).length > filledCells.length / 2;
  return { index, cells, numbers, distinctCount: new Set(filledCells).size, isNumeric };
}

function isRowCounter({ numbers }: ColumnContent): boolean {
  return [0, 1].some((start) => numbers.every((number, rowIndex) => number === start + rowIndex));
}

function hasBookNames({ cells }: ColumnContent): boolean {
  return getShare(cells, (cell) => BOOK_NAME_PATTERN.test(cell)) > 0.5;
}

/** The titles are the text that repeats least. */
export function guessTitleColumn(columns: ColumnContent[]): ColumnContent | undefined {
  const getScore = (column: ColumnContent) => (hasBookNames(column) ? 0.5 : column.distinctCount);
  return columns
    .filter((column) => !column.isNumeric)
    .sort((first, second) => getScore(second) - getScore(first))[0];
}

export function guessLastPageColumn(
  columns: ColumnContent[],
  firstPages: ColumnContent,
): ColumnContent | undefined {
  // Any page column is at or above a row counter, so only a close match counts after one.
  const maxSpan = isRowCounter(firstPages) ? 1 : MAX_TUNE_PAGE_SPAN;
  return columns.find((column) => {
    if (column === firstPages || !column.isNumeric) return false;
    const spans = column.numbers.flatMap((last, rowIndex) =>
      last === null ? [] : last - (firstPages.numbers[rowIndex] ?? Infinity),
    );
    return getShare(spans, (span) => span >= 0 && span <= maxSpan) >= 0.75;
  });
}

/** Prefers a column that another one completes to ranges, and avoids row counters and years. */
export function guessFirstPageColumn(columns: ColumnContent[]): ColumnContent | undefined {
  const numericColumns = columns
    .filter((column) => column.isNumeric)
    .slice(0, MAX_COMPARED_COLUMN_COUNT);
  const getSum = ({ numbers }: ColumnContent) =>
    numbers.reduce<number>((sum, number) => sum + (number ?? 0), 0);
  const candidates = numericColumns
    .filter(
      ({ numbers }) => getShare(numbers, (number) => number !== null && number < MIN_YEAR) > 0.5,
    )
    .sort((first, second) => second.distinctCount - first.distinctCount);
  const maxDistinctCount = candidates[0]?.distinctCount ?? 0;
  const rangeStarts = candidates
    .filter(
      (column) =>
        column.distinctCount > 0.8 * maxDistinctCount &&
        guessLastPageColumn(numericColumns, column),
    )
    .sort((first, second) => getSum(first) - getSum(second));
  return (
    rangeStarts[0] ??
    candidates.find((column) => !isRowCounter(column)) ??
    candidates[0] ??
    numericColumns[0]
  );
}

/** Books have telling names, or they explain why page numbers repeat, which a style or key does not. */
export function guessBookColumn(
  columns: ColumnContent[],
  firstPages: ColumnContent,
): ColumnContent | undefined {
  function separatesPages({ cells, distinctCount }: ColumnContent): boolean {
    const bookPages = new Set(
      cells.map((cell, rowIndex) => `${cell}/${String(firstPages.numbers[rowIndex])}`),
    );
    return (
      distinctCount * MIN_TUNES_PER_BOOK <= cells.length &&
      bookPages.size >= MIN_PAGE_REUSE_FACTOR * firstPages.distinctCount &&
      bookPages.size >= 0.95 * cells.length
    );
  }
  return columns.find(hasBookNames) ?? columns.find(separatesPages);
}
