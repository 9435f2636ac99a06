/** The offsets of one piece of content in the Reading view and in the original page. */
export interface OffsetPair {
  article: number;
  page: number;
}

/** Keeps the pairs that increase on both sides, so that the conversion is invertible. */
function selectIncreasingPairs(pairs: OffsetPair[]): OffsetPair[] {
  let previous = { article: 0, page: 0 };
  return pairs.filter((pair) => {
    const isIncreasing = pair.article > previous.article && pair.page > previous.page;
    if (isIncreasing) previous = pair;
    return isIncreasing;
  });
}

/** Converts `offset` from the `source` side of `pairs` to the other one, by linear interpolation. */
export function convertOffset(
  pairs: OffsetPair[],
  source: keyof OffsetPair,
  offset: number,
): number {
  const target = source === 'article' ? 'page' : 'article';
  let lower = { article: 0, page: 0 };
  for (const upper of selectIncreasingPairs(pairs)) {
    if (offset < upper[source]) {
      const fraction = (offset - lower[source]) / (upper[source] - lower[source]);
      return lower[target] + fraction * (upper[target] - lower[target]);
    }
    lower = upper;
  }
  return lower[target] + offset - lower[source];
}
