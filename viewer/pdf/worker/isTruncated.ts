const BLOCK_SIZE_BYTES = 64 * 1024;
/** Longer than either keyword, so that none is missed at the boundary of two blocks. */
const OVERLAP_BYTES = 32;
const KEYWORD_PATTERN = /startxref|\d \d{1,5} obj\b/g;

/**
 * A PDF was cut short if an object follows its last `startxref`. PDFium does not notice that in a
 * file saved incrementally: it opens an earlier revision, without the pages or ink added later.
 */
export function isTruncated(
  sizeBytes: number,
  readRange: (start: number, end: number) => Uint8Array,
): boolean {
  const decoder = new TextDecoder('latin1');
  for (let end = sizeBytes; end > 0; end -= BLOCK_SIZE_BYTES - OVERLAP_BYTES) {
    const text = decoder.decode(readRange(Math.max(0, end - BLOCK_SIZE_BYTES), end));
    const lastKeyword = text.match(KEYWORD_PATTERN)?.pop();
    if (lastKeyword) return lastKeyword !== 'startxref';
  }
  return true;
}
