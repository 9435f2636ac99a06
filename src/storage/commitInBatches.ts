import type { Database } from './Database';
import type { WriteBatch } from './WriteBatch';

/** On Android 8 to 11 a transaction can write at most 999 keys, and large ink takes several. */
const ITEMS_PER_BATCH = 100;

/** For changes to a whole library. They are not atomic, so they must be safe to repeat. */
export async function commitInBatches<Item>(
  database: Database,
  items: readonly Item[],
  writeItem: (batch: WriteBatch, item: Item) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += ITEMS_PER_BATCH) {
    await database.commitBatch((batch) => {
      for (const item of items.slice(startIndex, startIndex + ITEMS_PER_BATCH)) {
        writeItem(batch, item);
      }
    });
  }
}
