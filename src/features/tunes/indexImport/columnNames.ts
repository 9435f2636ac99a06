import { normalizeSearchText } from '../../../core/searchText';

export type ColumnRole = 'title' | 'firstPage' | 'lastPage' | 'pageCount' | 'book';

/** Header names without case, accents or spaces. An earlier pattern of a role takes precedence. */
const HEADER_PATTERNS: [ColumnRole, RegExp][] = [
  ['title', /^((song|tune|piece)?(title|name)|titel|titre|titulo|titolo)$/],
  ['title', /^(song|tune|piece)s?$/],
  ['firstPage', /^((first|start|starting|from|pdf)page|page(start|from)|first|start|von)$/],
  ['firstPage', /^(page(no|nr|number)?|pg|p|seite|pagina)$/],
  ['firstPage', /^(pages|pagerange|pp|seiten)$/],
  ['lastPage', /^((last|end|ending|to)(page)?|page(end|to)|bis)$/],
  ['pageCount', /^(pagecount|(numberof|noof|num|n)pages|pages)$/],
  ['book', /^((book|file)(name|title)?|volume|pdf|buch|livre|libro)$/],
];

/** Returns the index of each column whose role its header states. */
export function findNamedColumns(headerCells: string[]): Partial<Record<ColumnRole, number>> {
  const names = headerCells.map((cell) => normalizeSearchText(cell).replaceAll(' ', ''));
  const columns: Partial<Record<ColumnRole, number>> = {};
  for (const [role, pattern] of HEADER_PATTERNS) {
    const usedIndexes = Object.values(columns);
    const columnIndex = names.findIndex(
      (name, index) => pattern.test(name) && !usedIndexes.includes(index),
    );
    if (columnIndex >= 0) columns[role] ??= columnIndex;
  }
  return columns;
}
