import { z } from 'zod';
import { pageIndexSchema } from '../../../protocol/viewer/documents';
import { recordSchema, type CollectionDefinition } from '../collectionDefinition';
import { documentTitleSchema } from './document';

const tuneSchema = z.object({
  title: documentTitleSchema,
  startPage: pageIndexSchema,
  /** Inclusive. */
  endPage: pageIndexSchema,
});
/** A named page range inside a PDF. */
export type Tune = z.infer<typeof tuneSchema>;

const tuneListSchema = recordSchema.extend({ tunes: z.array(tuneSchema) });
export type TuneList = z.infer<typeof tuneListSchema>;

/** The tunes of one document, in page order. The ID is the document's. Not loaded at start-up. */
export const TUNE_LISTS: CollectionDefinition<TuneList> = {
  name: 'tuneList',
  schema: tuneListSchema,
};
