import * as z from 'zod';
import { pageInkSchema } from '../../ink/pageInk';
import { rectSchema, textLayoutSchema, textPageSchema } from '../../ink/textPage';
import { MIB } from '../units';
import { fileHandleSchema, pageImageSchema, pageIndexSchema } from './documents';
import { pageThemeSchema } from './views';

/** The most that one message carries of an exported file. */
export const EXPORT_CHUNK_BYTES = MIB;

const savedPageSchema = pageInkSchema.extend({
  annotationId: z.string(),
  pageIndex: pageIndexSchema,
  textLayout: textLayoutSchema.optional(),
});
export type SavedPage = z.infer<typeof savedPageSchema>;

const pdfPageSchema = z.object({ documentId: z.string(), pageIndex: pageIndexSchema });

const backdropRequestSchema = pdfPageSchema.extend({
  /** Draws this screen of an EPUB instead of a PDF page. */
  textPage: textPageSchema.optional(),
  theme: pageThemeSchema,
  /** The width of the whole page at the requested scale. */
  pageWidthPx: z.number().positive(),
  /** In fractions of the page's size. */
  bounds: rectSchema,
});
export type BackdropRequest = z.infer<typeof backdropRequestSchema>;

/** `bounds` are the requested ones, aligned to whole pixels. */
const backdropSchema = z.object({ dataUri: pageImageSchema.shape.dataUri, bounds: rectSchema });
export type Backdrop = z.infer<typeof backdropSchema>;

/** `annotationId` identifies the annotation that this screen already has. */
const capturedPageSchema = z.object({
  textPage: textPageSchema,
  annotationId: z.string().nullable(),
});
export type CapturedPage = z.infer<typeof capturedPageSchema>;

export const inkCommandSchemas = {
  /** Adds or replaces these pages' ink in an open document. A page without markings is removed. */
  updateInk: {
    params: z.object({ documentId: z.string(), pages: z.array(savedPageSchema) }),
    result: z.null(),
  },
  getPdfPageSize: { params: pdfPageSchema, result: rectSchema.pick({ width: true, height: true }) },
  /** Records the EPUB screen that is displayed. The result is `null` if that screen is blank. */
  captureTextPage: { params: z.object({}), result: capturedPageSchema.nullable() },
  /** Renders a part of a page, without ink, for the editor to draw on. */
  renderBackdrop: { params: backdropRequestSchema, result: backdropSchema },

  /** `file` is `null` if the bridge cannot carry it. `readExportChunk` then reads it. */
  exportPdf: {
    params: z.object({ documentId: z.string() }),
    result: z.object({ file: fileHandleSchema.nullable(), sizeBytes: z.int() }),
  },
  /** The result is in base64. */
  readExportChunk: { params: z.object({ offset: z.int().min(0) }), result: z.string() },
  /** Stops a running export, or frees a finished one. */
  discardExport: { params: z.object({}), result: z.null() },
};

export const inkEventSchemas = [
  z.object({ type: z.literal('exportProgressed'), fraction: z.number() }),
  /** The marker stands for EPUB ink that was drawn under another layout. */
  z.object({ type: z.literal('inkMarkerPressed'), annotationId: z.string() }),
] as const;
