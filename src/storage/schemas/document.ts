import { z } from 'zod';
import { pageIndexSchema } from '../../../protocol/viewer/documents';
import { createUuid } from '../../core/uuid';
import {
  recordSchema,
  timestampSchema,
  type CollectionDefinition,
  type RecordFields,
} from '../collectionDefinition';

const MAX_TITLE_LENGTH = 120;

export const documentTitleSchema = z
  .string()
  .trim()
  .min(1, 'Enter a title.')
  .max(MAX_TITLE_LENGTH, `A title can have at most ${MAX_TITLE_LENGTH} characters.`);

/** Makes a valid title of text from a file. Returns an empty string if nothing is left of it. */
export function normalizeTitle(text: string): string {
  return (
    text
      .normalize('NFC')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
      .slice(0, MAX_TITLE_LENGTH)
      // The cut may leave a space, or half of a surrogate pair.
      .replace(/[\s\uD800-\uDBFF]+$/, '')
  );
}

const documentSchema = recordSchema.extend({
  title: documentTitleSchema,
  /** Every page turn changes `updatedAt`, so a restore compares titles by this instead. */
  renamedAt: timestampSchema.optional(),
  type: z.enum(['pdf', 'epub', 'web']),
  /** A `FileStore` path. `null` for a webpage, and for a file that is only in the cloud. */
  localPath: z.string().nullable(),
  url: z.string().nullable(),
  sha256: z.string().nullable(),
  sizeBytes: z.int().min(0),
  pageCount: z.int().min(1).nullable(),
  needsPassword: z.boolean(),
  cloudFileId: z.string().nullable(),
  /** The cloud library that `cloudFileId` belongs to. */
  cloudLibraryId: z.string().nullable(),
  isCloudCopyMissing: z.boolean(),
  lastPage: pageIndexSchema,
  /** A fraction of the page's height in a PDF, and CSS pixels on a webpage. */
  lastScrollY: z.number(),
  /** The text anchor in an EPUB. */
  lastAnchor: z.string().nullable(),
  /** How many times the playing order had already shown `lastPage`. */
  lastPassIndex: z.int().min(0),
  lastOpenedAt: timestampSchema.nullable(),
  openCount: z.int().min(0),
  createdAt: timestampSchema,
});
export type DocumentRecord = z.infer<typeof documentSchema>;

export const DOCUMENTS: CollectionDefinition<DocumentRecord> = {
  name: 'document',
  schema: documentSchema,
};

/** Fills in the fields of a document that has never been opened. */
export function createDocumentFields(
  fields: Pick<DocumentRecord, 'title' | 'type'> & Partial<DocumentRecord>,
): RecordFields<DocumentRecord> {
  return {
    id: createUuid(),
    localPath: null,
    url: null,
    sha256: null,
    sizeBytes: 0,
    pageCount: null,
    needsPassword: false,
    cloudFileId: null,
    cloudLibraryId: null,
    isCloudCopyMissing: false,
    lastPage: 0,
    lastScrollY: 0,
    lastAnchor: null,
    lastPassIndex: 0,
    lastOpenedAt: null,
    openCount: 0,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}
