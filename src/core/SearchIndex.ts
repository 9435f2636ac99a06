import { normalizeSearchText, sortByNormalizedText } from './searchText';

function containsAll(text: string, parts: string[]): boolean {
  for (const part of parts) if (!text.includes(part)) return false;
  return true;
}

/** Finds items by the words of their text, ignoring case, accents, punctuation and word order. */
export class SearchIndex<Item> {
  /** Each text starts with a space, so that every word does. */
  private entries: { item: Item; text: string }[];

  constructor(items: readonly Item[], getText: (item: Item) => string) {
    this.entries = items.map((item) => ({ item, text: ` ${normalizeSearchText(getText(item))}` }));
  }

  /**
   * Ranks matches at the start of the text first, then at the starts of words, then the rest. It is
   * lazy, so a caller that needs only the best matches seldom waits for a whole scan.
   */
  static *findInIndexes<Item>(indexes: SearchIndex<Item>[], query: string): Generator<Item> {
    const phrase = normalizeSearchText(query);
    const words = phrase.split(' ');
    const textStart = ` ${phrase}`;
    const wordStarts = words.map((word) => ` ${word}`);
    const wordPrefixMatches: Item[] = [];
    const otherMatches: Item[] = [];
    for (const { entries } of indexes) {
      for (const { item, text } of entries) {
        if (!containsAll(text, words)) continue;
        if (text.startsWith(textStart)) yield item;
        else if (containsAll(text, wordStarts)) wordPrefixMatches.push(item);
        else otherMatches.push(item);
      }
    }
    yield* wordPrefixMatches;
    yield* otherMatches;
  }

  /** Makes matches of equal rank alphabetical. They are otherwise in the order of `items`. */
  sortByText(): this {
    this.entries = sortByNormalizedText(this.entries, (entry) => entry.text);
    return this;
  }

  findItems(query: string): Item[] {
    return [...SearchIndex.findInIndexes([this], query)];
  }
}
