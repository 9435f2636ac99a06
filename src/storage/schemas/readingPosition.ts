import { z } from 'zod';
import { pageIndexSchema } from '../../../protocol/viewer/documents';

export const readingPositionSchema = z.discriminatedUnion('kind', [
  /** A page of a PDF or an EPUB. */
  z.object({
    kind: z.literal('page'),
    pageIndex: pageIndexSchema,
    /** A fraction of the page's height. */
    scrollY: z.number(),
    /** How many times the playing order has already shown this page. */
    passIndex: z.int().min(0),
    /** Set while the top of the next page is already showing. */
    isHalfTurned: z.boolean().optional(),
  }),
  z.object({ kind: z.literal('text'), anchor: z.string(), pageIndex: pageIndexSchema }),
  /** `scrollY` is in CSS pixels. */
  z.object({ kind: z.literal('web'), scrollY: z.number() }),
]);
export type ReadingPosition = z.infer<typeof readingPositionSchema>;

export function createPagePosition(pageIndex: number): ReadingPosition {
  return { kind: 'page', pageIndex, scrollY: 0, passIndex: 0 };
}

/** Reads the position from the flat fields that documents and bookmarks store. */
export function parsePositionFields(fields: {
  page: number | null;
  scrollY: number | null;
  anchor: string | null;
  passIndex?: number;
}): ReadingPosition {
  const { page: pageIndex, anchor, passIndex = 0 } = fields;
  const scrollY = fields.scrollY ?? 0;
  if (pageIndex === null) return { kind: 'web', scrollY };
  if (anchor !== null) return { kind: 'text', anchor, pageIndex };
  return { kind: 'page', pageIndex, scrollY, passIndex };
}

export function getPositionFields(position: ReadingPosition) {
  return {
    page: position.kind === 'web' ? null : position.pageIndex,
    scrollY: position.kind === 'text' ? null : position.scrollY,
    anchor: position.kind === 'text' ? position.anchor : null,
    passIndex: position.kind === 'page' ? position.passIndex : 0,
  };
}
