import { ensureString } from 'ensure-string';
import Papa from 'papaparse';
import { UserFacingError } from '../../../core/errors';
import { isPageCell } from './pageCell';

const MAX_ROW_COUNT = 50_000;
const MAX_COLUMN_COUNT = 100;
const DELIMITERS = ['\t', ';', ',', '|'];
const DELIMITER_SAMPLE_LENGTH = 20_000;

const NOT_TEXT_MESSAGE =
  'It is not a CSV or TSV file. In a spreadsheet, choose Save As and then CSV.';
const NO_TUNES_MESSAGE =
  'No row has both a title and a page number, separated by a comma, a semicolon or a tab.';
const TOO_LARGE_MESSAGE = 'An index can have at most 50,000 rows and 100 columns.';

export interface IndexRow {
  /** Counts from 1, as in a spreadsheet. */
  rowNumber: number;
  /** Trimmed, and without the empty cells at the end. */
  cells: string[];
}

/** Tells the rows that can name a tune from headings and notes. */
export function isDataRow({ cells }: IndexRow): boolean {
  return cells.filter(Boolean).length > 1 && cells.some(isPageCell);
}

function splitCells(text: string, delimiter: string): string[][] {
  const config = { delimiter, newline: '\n' } as const;
  const table = Papa.parse<string[]>(text, config);
  if (table.errors.length === 0) return table.data;
  // A typed title such as `"A" Train` opens a quoted cell, which would swallow the rows after it.
  return text.split('\n').map((line) => {
    const { data, errors } = Papa.parse<string[]>(line, config);
    return errors.length === 0 ? (data[0] ?? []) : line.split(delimiter);
  });
}

function parseRows(text: string, delimiter: string): IndexRow[] {
  return splitCells(text, delimiter).flatMap((rawCells, rowIndex) => {
    const cells = rawCells.map((cell) => cell.trim());
    while (cells.at(-1) === '') cells.pop();
    return cells.length > 0 ? { rowNumber: rowIndex + 1, cells } : [];
  });
}

/** Titles are full of commas, so the delimiter is the one that isolates the most page numbers. */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  return DELIMITERS.map((delimiter) => ({
    delimiter,
    rowCount: parseRows(sample, delimiter).filter(isDataRow).length,
  })).reduce((best, candidate) => (candidate.rowCount > best.rowCount ? candidate : best))
    .delimiter;
}

/** Returns the rows that are not empty. Throws a `UserFacingError` if the file is not an index. */
export function parseIndexTable(bytes: Uint8Array): IndexRow[] {
  const text = ensureString(bytes).replace(/\r\n?/g, '\n').trimEnd();
  if (text.includes('\0')) throw new UserFacingError(NOT_TEXT_MESSAGE);
  if (text.split('\n', MAX_ROW_COUNT + 1).length > MAX_ROW_COUNT)
    throw new UserFacingError(TOO_LARGE_MESSAGE);

  const rows = parseRows(text, detectDelimiter(text));
  if (rows.some(({ cells }) => cells.length > MAX_COLUMN_COUNT))
    throw new UserFacingError(TOO_LARGE_MESSAGE);
  if (!rows.some(isDataRow)) throw new UserFacingError(NO_TUNES_MESSAGE);
  return rows;
}
