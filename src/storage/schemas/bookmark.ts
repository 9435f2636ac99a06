import { z } from 'zod';
import { pageIndexSchema } from '../../../protocol/viewer/documents';
import { recordSchema, timestampSchema, type CollectionDefinition } from '../collectionDefinition';

export const bookmarkLabelSchema = z
  .string()
  .trim()
  .max(60, 'A label can have at most 60 characters.');

const bookmarkSchema = recordSchema.extend({
  documentId: z.string(),
  /** `null` on a webpage. */
  page: pageIndexSchema.nullable(),
  /** In the units of the document's `lastScrollY`. `null` in an EPUB. */
  scrollY: z.number().nullable(),
  /** The text anchor in an EPUB. */
  anchor: z.string().nullable(),
  label: bookmarkLabelSchema,
  createdAt: timestampSchema,
});
export type Bookmark = z.infer<typeof bookmarkSchema>;

export const BOOKMARKS: CollectionDefinition<Bookmark> = {
  name: 'bookmark',
  schema: bookmarkSchema,
};
