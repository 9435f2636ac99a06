import * as z from 'zod';
import { pageIndexSchema } from './documents';

export const directionSchema = z.enum(['forward', 'back']);
export type Direction = z.infer<typeof directionSchema>;

export const pageThemeSchema = z.enum(['light', 'sepia', 'dark']);
export type PageTheme = z.infer<typeof pageThemeSchema>;

export const pageFitSchema = z.enum(['page', 'width']);
export type PageFit = z.infer<typeof pageFitSchema>;

export const FONT_SIZE_STEP_PCT = 10;
export const fontSizePctSchema = z.int().min(70).max(250);

const pdfViewBaseSchema = z.object({
  documentId: z.string(),
  pageIndex: pageIndexSchema,
  theme: pageThemeSchema,
  fit: pageFitSchema,
  cropMargins: z.boolean(),
});

const pageViewSchema = pdfViewBaseSchema.extend({ kind: z.literal('page') });

/** The top of `nextPageIndex` above the bottom of `pageIndex`. */
const halvesViewSchema = pdfViewBaseSchema.extend({
  kind: z.literal('halves'),
  nextPageIndex: pageIndexSchema,
  /** Where `pageIndex` is split, as a fraction of its height. `null` detects a gap in the music. */
  splitY: z.number().min(0).max(1).nullable(),
});

/** `pageIndex` on the left and `nextPageIndex` on the right. */
const spreadViewSchema = pdfViewBaseSchema.extend({
  kind: z.literal('spread'),
  nextPageIndex: pageIndexSchema,
});

/** An inclusive range of an EPUB's pages. The viewer divides it into screens. */
const textViewSchema = z.object({
  kind: z.literal('text'),
  documentId: z.string(),
  startPageIndex: pageIndexSchema,
  endPageIndex: pageIndexSchema,
  theme: pageThemeSchema,
  /** Applies to fixed-layout books. */
  fit: pageFitSchema,
  fontSizePct: fontSizePctSchema,
  flow: z.enum(['paginated', 'scrolled']),
});

/** What is on the screen. Reading is a walk along a sequence of views. */
export const viewSchema = z.discriminatedUnion('kind', [
  pageViewSchema,
  halvesViewSchema,
  spreadViewSchema,
  textViewSchema,
]);
export type View = z.infer<typeof viewSchema>;
export type TextView = z.infer<typeof textViewSchema>;
export type PdfView = Exclude<View, TextView>;

/** Where to enter a view that is larger than the screen. */
export const viewEntrySchema = z.discriminatedUnion('at', [
  z.object({ at: z.literal('start') }),
  z.object({ at: z.literal('end') }),
  z.object({ at: z.literal('scroll'), scrollY: z.number() }),
  z.object({ at: z.literal('anchor'), anchor: z.string() }),
  z.object({ at: z.literal('page'), pageIndex: pageIndexSchema }),
]);
export type ViewEntry = z.infer<typeof viewEntrySchema>;

/** The part of a view that is on the screen. */
export const viewOffsetSchema = z.discriminatedUnion('kind', [
  /** `scrollY` is the top edge of the screen, as a fraction of the view's height. */
  z.object({ kind: z.literal('scroll'), scrollY: z.number() }),
  /** `anchor` identifies the first visible text. Only the EPUB engine interprets it. */
  z.object({ kind: z.literal('text'), anchor: z.string(), pageIndex: pageIndexSchema }),
]);
export type ViewOffset = z.infer<typeof viewOffsetSchema>;

export const turnStepSchema = z.object({
  direction: directionSchema,
  /** The share of the visible height to scroll by, or `null` in page mode. */
  scrollStepPct: z.number().min(1).max(100).nullable(),
});
export type TurnStep = z.infer<typeof turnStepSchema>;

/** Forward enters a view at its start, and Back at its end. */
export function getTurnEntry(direction: Direction): ViewEntry {
  return { at: direction === 'forward' ? 'start' : 'end' };
}
