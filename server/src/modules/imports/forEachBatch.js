import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

// A larger batch blocks the event loop for longer. A smaller one slows a large import: each write
// adds a version of the user's row, which every later foreign-key check in the transaction scans.
const BATCH_SIZE = 2500;

/**
 * Awaits `handleBatch` for consecutive `items` whose sizes add up to about BATCH_SIZE. Other
 * requests run between batches.
 */
export async function forEachBatch(items, handleBatch, getItemSize = () => 1) {
  let startIndex = 0;
  let batchSize = 0;
  for (const [index, item] of items.entries()) {
    batchSize += getItemSize(item);
    if (batchSize < BATCH_SIZE && index < items.length - 1) continue;

    await handleBatch(items.slice(startIndex, index + 1));
    await yieldToEventLoop();
    startIndex = index + 1;
    batchSize = 0;
  }
}
