import {
  guessBookColumn,
  guessFirstPageColumn,
  guessLastPageColumn,
  guessTitleColumn,
  readColumnContent,
} from './columnContent';
import { findNamedColumns, type ColumnRole } from './columnNames';
import { isDataRow, type IndexRow } from './indexTable';

/** The column index of each role. A role that the index lacks is `undefined`. */
export type ColumnMapping = Partial<Record<ColumnRole, number>>;

export interface IndexLayout {
  /** All rows except the header. */
  rows: IndexRow[];
  columns: { name: string; examples: string[] }[];
  mapping: ColumnMapping;
}

const EXAMPLE_COUNT = 3;

/** The header is the row above the data that names the most roles. */
function findHeaderRow(rows: IndexRow[]): IndexRow | undefined {
  const countRoles = (row: IndexRow) => Object.keys(findNamedColumns(row.cells)).length;
  return rows
    .slice(0, rows.findIndex(isDataRow))
    .filter((row) => row.cells.length > 1 && countRoles(row) > 0)
    .sort((first, second) => countRoles(first) - countRoles(second))
    .at(-1);
}

/** Assigns roles by the header's names, and the remaining ones by the columns' content. */
export function detectIndexLayout(rows: IndexRow[]): IndexLayout {
  const headerRow = findHeaderRow(rows);
  const headerCells = headerRow?.cells ?? [];
  const dataRows = rows.filter(isDataRow);
  const columnCount = dataRows.reduce(
    (count, row) => Math.max(count, row.cells.length),
    headerCells.length,
  );
  const columns = Array.from({ length: columnCount }, (_, index) =>
    readColumnContent(dataRows, index),
  );

  const mapping = findNamedColumns(headerCells);
  const getUnusedColumns = () =>
    columns.filter(({ index }) => !Object.values(mapping).includes(index));
  mapping.title ??= guessTitleColumn(getUnusedColumns())?.index;
  mapping.firstPage ??= guessFirstPageColumn(getUnusedColumns())?.index;
  const firstPages = columns.find(({ index }) => index === mapping.firstPage);
  if (firstPages) {
    mapping.lastPage ??= guessLastPageColumn(getUnusedColumns(), firstPages)?.index;
    mapping.book ??= guessBookColumn(getUnusedColumns(), firstPages)?.index;
  }

  return {
    rows: rows.filter((row) => row !== headerRow),
    columns: columns.map(({ index, cells }) => ({
      name: [`Column ${index + 1}`, headerCells[index]].filter(Boolean).join(': '),
      examples: [...new Set(cells)].filter(Boolean).slice(0, EXAMPLE_COUNT),
    })),
    mapping,
  };
}
