import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 200;

/** Yields to the event loop between batches, so that a long list does not stall other requests. */
export async function processInBatches<Item>(
  items: Item[],
  processItem: (item: Item) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    items.slice(start, start + BATCH_SIZE).forEach(processItem);
    await setImmediate();
  }
}
