import { normalizeSearchText } from './searchText';

/** Finds items by the words of their text, ignoring case, accents, punctuation and word order. */
export class SearchIndex<Item> {
  private readonly entries: { item: Item; text: string }[];

  constructor(items: readonly Item[], getText: (item: Item) => string) {
    // The leading space lets `includes` test for the start of any word.
    this.entries = items.map((item) => ({ item, text: ` ${normalizeSearchText(getText(item))}` }));
  }

  /** Ranks matches at the start of the text first, then at the starts of words, then the rest. */
  findItems(query: string): Item[] {
    const phrase = normalizeSearchText(query);
    const words = phrase.split(' ');
    const wordPrefixes = words.map((word) => ` ${word}`);
    const textPrefixMatches: Item[] = [];
    const wordPrefixMatches: Item[] = [];
    const otherMatches: Item[] = [];
    for (const { item, text } of this.entries) {
      if (!words.every((word) => text.includes(word))) continue;
      if (text.startsWith(phrase, 1)) textPrefixMatches.push(item);
      else if (wordPrefixes.every((prefix) => text.includes(prefix))) wordPrefixMatches.push(item);
      else otherMatches.push(item);
    }
    return textPrefixMatches.concat(wordPrefixMatches, otherMatches);
  }
}
