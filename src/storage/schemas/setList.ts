import { z } from 'zod';
import { pageIndexSchema } from '../../../protocol/viewer/documents';
import { recordSchema, timestampSchema, type CollectionDefinition } from '../collectionDefinition';
import { documentTitleSchema } from './document';
import { readingPositionSchema } from './readingPosition';

export const setListNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(60, 'A name can have at most 60 characters.');

const setListSchema = recordSchema.extend({ name: setListNameSchema, createdAt: timestampSchema });
export type SetList = z.infer<typeof setListSchema>;

export const SET_LISTS: CollectionDefinition<SetList> = { name: 'setList', schema: setListSchema };

const setListItemSchema = recordSchema.extend({
  setListId: z.string(),
  documentId: z.string(),
  /** The sort key within the set list. */
  position: z.int().min(0),
  startPage: pageIndexSchema,
  /** Inclusive. `null` plays to the end of the document. */
  endPage: pageIndexSchema.nullable(),
  /** `null` uses the document's title. */
  title: documentTitleSchema.nullable(),
});
export type SetListItem = z.infer<typeof setListItemSchema>;

export const SET_LIST_ITEMS: CollectionDefinition<SetListItem> = {
  name: 'setListItem',
  schema: setListItemSchema,
};

/** Returns the items of one set list in playing order. */
export function selectSetListItems(items: readonly SetListItem[], setListId: string) {
  return items
    .filter((item) => item.setListId === setListId)
    .sort((first, second) => first.position - second.position);
}

const setListProgressSchema = recordSchema.extend({
  itemId: z.string(),
  position: readingPositionSchema,
});
export type SetListProgress = z.infer<typeof setListProgressSchema>;

/** Where an interrupted set resumes. The ID is the set list's; a finished set has no record. */
export const SET_LIST_PROGRESS: CollectionDefinition<SetListProgress> = {
  name: 'setListProgress',
  schema: setListProgressSchema,
};
