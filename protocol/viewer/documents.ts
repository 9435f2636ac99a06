import * as z from 'zod';

/**
 * A reference to a file's content: a URI on phones, a Blob in browsers. Feature code passes it
 * between ports without reading it, so that no document is copied over the WebView bridge.
 */
export const fileHandleSchema = z.union([
  z.string(),
  z.custom<Blob>((value) => value instanceof Blob),
]);
export type FileHandle = z.infer<typeof fileHandleSchema>;

const fileTypeSchema = z.enum(['pdf', 'epub']);
export type FileType = z.infer<typeof fileTypeSchema>;

/** Zero-based. An EPUB's pages are fixed spans of its text, independent of the layout. */
export const pageIndexSchema = z.int().min(0);

export const openRequestSchema = z.object({
  documentId: z.string(),
  type: fileTypeSchema,
  file: fileHandleSchema,
  password: z.string().nullable(),
});
export type OpenRequest = z.infer<typeof openRequestSchema>;

export const documentSummarySchema = z.object({
  pageCount: z.int().min(1),
  /** An EPUB's own title. Always `null` for a PDF, whose metadata is unreliable. */
  title: z.string().nullable(),
  /** Set for an EPUB whose sections all have the same layout. */
  uniformLayout: z.enum(['fixed', 'reflowed']).optional(),
});
export type DocumentSummary = z.infer<typeof documentSummarySchema>;

/** An entry of the table of contents, flattened in document order. */
export const outlineEntrySchema = z.object({
  title: z.string(),
  depth: z.int().min(0),
  pageIndex: pageIndexSchema,
  anchor: z.string().nullable(),
});
export type OutlineEntry = z.infer<typeof outlineEntrySchema>;

export const pageImageRequestSchema = z.object({
  documentId: z.string(),
  pageIndex: pageIndexSchema,
  /** The length of the image's longer side. */
  maxSizePx: z.int().min(1).max(4096),
});
export type PageImageRequest = z.infer<typeof pageImageRequestSchema>;

export const pageImageSchema = z.object({
  dataUri: z.string().startsWith('data:image/'),
  widthPx: z.int(),
  heightPx: z.int(),
});
export type PageImage = z.infer<typeof pageImageSchema>;
