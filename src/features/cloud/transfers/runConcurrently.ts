/** Enough to hide the latency of a request, without starving other requests of connections. */
export const MAX_CONCURRENT_TRANSFERS = 3;

/** After a failure it starts no further item, and rejects once the running ones have settled. */
export async function runConcurrently<Item>(
  items: readonly Item[],
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  const remainingItems = [...items];
  const errors: unknown[] = [];

  async function processRemainingItems(): Promise<void> {
    while (errors.length === 0) {
      const item = remainingItems.shift();
      if (item === undefined) return;
      await processItem(item).catch((error: unknown) => errors.push(error));
    }
  }

  await Promise.all(Array.from({ length: MAX_CONCURRENT_TRANSFERS }, processRemainingItems));
  if (errors.length > 0) throw errors[0];
}
