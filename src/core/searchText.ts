/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const ACCENT_OR_APOSTROPHE_PATTERN = /[\u0300-\u036f]|['‘’`]/g;
const SEPARATOR_PATTERN = /[\s\p{P}]+/gu;

/** Reduces text to lowercase words without accents or punctuation, separated by single spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_OR_APOSTROPHE_PATTERN, '')
    .replace(SPECIAL_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
}

/** Sorts "no 2" before "no 10". `Intl.Collator` is avoided: Hermes calls into Java per pair. */
export function sortByNormalizedText<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): Item[] {
  return items
    .map((item) => ({
      item,
      key: getText(item).replace(/\d+/g, (digits) => digits.padStart(6, '0')),
    }))
    .sort((first, second) => compareStrings(first.key, second.key))
    .map(({ item }) => item);
}

export function sortByTitle<Item>(
  items: readonly Item[],
  getTitle: (item: Item) => string,
): Item[] {
  return sortByNormalizedText(items, (item) => normalizeSearchText(getTitle(item)));
}

export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
