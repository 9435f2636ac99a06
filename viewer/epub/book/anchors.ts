/** A character of a book. `offset` counts within the section's `SectionText`. */
export interface TextPosition {
  sectionIndex: number;
  offset: number;
}

export function formatAnchor({ sectionIndex, offset }: TextPosition): string {
  return `${sectionIndex}:${offset}`;
}

/** Returns `null` for a string that `formatAnchor` did not produce. */
export function parseAnchor(anchor: string): TextPosition | null {
  const match = /^(\d{1,9}):(\d{1,9})$/.exec(anchor);
  return match && { sectionIndex: Number(match[1]), offset: Number(match[2]) };
}
