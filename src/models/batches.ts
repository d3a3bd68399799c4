const BATCH_SIZE = 500;

/** Calls visitItem for each item, yielding to the event loop before each batch so that input is handled. */
export async function visitInBatches<Item>(
  items: Item[],
  visitItem: (item: Item, index: number) => void,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    if (index % BATCH_SIZE === 0) await new Promise((resolve) => setTimeout(resolve, 0));
    visitItem(item, index);
  }
}
