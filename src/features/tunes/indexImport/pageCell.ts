/** Page numbers as the index gives them, before the offset is added. */
export interface PageNumbers {
  first: number;
  /** `null` if the cell holds a single number. */
  last: number | null;
}

const PAGE_PREFIX_PATTERN = /^(pp?|pg|pages?)\.?\s*/i;
/** A spreadsheet's number format may add ".0" or ",00". */
const ZERO_FRACTION_PATTERN = /[.,]0{1,2}$/;
const GROUPED_THOUSANDS_PATTERN = /\b(\d)[,. ](\d{3})\b/g;
const RANGE_PATTERN = /^(\d{1,6})(?:\s*(?:[-‐‑–—−]|to)\s*(\d{1,6}))?$/;
const DATE_PATTERN =
  /^(\d{1,4}[./-]\d{1,2}[./-]\d{0,4}|\d{1,2}[-. ]+\p{L}{3,4}\.?|\p{L}{3}[-. ]+\d{1,2})$/u;

function parseRange(text: string): PageNumbers | null {
  const match = RANGE_PATTERN.exec(text.trim());
  return match && { first: Number(match[1]), last: match[2] ? Number(match[2]) : null };
}

function joinAdjacentRanges(
  left: PageNumbers | null,
  right: PageNumbers | null,
): PageNumbers | null {
  if (!left || right?.first !== (left.last ?? left.first) + 1) return null;
  return { first: left.first, last: right.last ?? right.first };
}

/** Parses "5", "5-7" or consecutive parts such as "5,6,7". Returns `null` for anything else. */
export function parsePageCell(cell: string): PageNumbers | null {
  const text = cell
    .normalize('NFKC')
    .replace(PAGE_PREFIX_PATTERN, '')
    .replace(ZERO_FRACTION_PATTERN, '')
    .replace(GROUPED_THOUSANDS_PATTERN, '$1$2');
  return text.split(',').map(parseRange).reduce(joinAdjacentRanges);
}

export function isPageCell(cell: string): boolean {
  return parsePageCell(cell) !== null;
}

/** Explains why `parsePageCell` rejects a cell. */
export function describeInvalidPageCell(cell: string): string {
  if (cell === '') return 'It has no page number.';
  if (DATE_PATTERN.test(cell)) {
    return `“${cell}” is a date. Spreadsheets turn 5-7 into a date unless the column is formatted as text.`;
  }
  return `“${cell}” is not a page number or one range, such as 5-7.`;
}
