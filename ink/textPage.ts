import * as z from 'zod';
import type { PageTheme } from '../protocol/viewer/views';

// An EPUB has no fixed pages, so its ink records the screen that it was drawn on. All lengths are
// CSS pixels of the chapter's document, from the top left corner of that screen.

export const rectSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});

/** A word or a picture: a DOM range within one node, and where it was displayed. */
const landmarkSchema = z.object({
  /** The child indexes that lead from the chapter's body to the node. */
  nodePath: z.array(z.int().min(0)),
  startOffset: z.int().min(0),
  endOffset: z.int().min(0),
  rect: rectSchema,
});
export type Landmark = z.infer<typeof landmarkSchema>;

/** Locates a screen in its book, and tells whether the text is still laid out the same way. */
export const textLayoutSchema = z.object({
  sectionIndex: z.int().min(0),
  isFixedLayout: z.boolean(),
  width: z.number().positive(),
  height: z.number().positive(),
  landmarks: z.array(landmarkSchema).min(1),
});
export type TextLayout = z.infer<typeof textLayoutSchema>;

const textStyleSchema = z.object({
  font: z.string(),
  color: z.string(),
  direction: z.enum(['ltr', 'rtl', 'vertical']),
});
export type TextStyle = z.infer<typeof textStyleSchema>;

/** A screen with its content, from which any device can draw it again. */
export const textPageSchema = z.object({
  layout: textLayoutSchema,
  runs: z.array(
    textStyleSchema.extend({ words: z.array(rectSchema.extend({ text: z.string() })) }),
  ),
  pictures: z.array(rectSchema.extend({ dataUri: z.string().startsWith('data:image/') })),
});
export type TextPage = z.infer<typeof textPageSchema>;

/** A fixed-layout page keeps its own colors in every theme. */
export function getPageTheme(layout: TextLayout | undefined, theme: PageTheme): PageTheme {
  return layout?.isFixedLayout ? 'light' : theme;
}
