import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

// A larger batch blocks the event loop for longer, and a smaller one needs more statements.
const BATCH_SIZE = 1000;

/** Yields consecutive `items` whose sizes add up to about BATCH_SIZE. Other requests run between. */
export async function* generateBatches(items, getItemSize = () => 1) {
  let startIndex = 0;
  let batchSize = 0;
  for (const [index, item] of items.entries()) {
    batchSize += getItemSize(item);
    if (batchSize < BATCH_SIZE && index < items.length - 1) continue;

    yield items.slice(startIndex, index + 1);
    await yieldToEventLoop();
    startIndex = index + 1;
    batchSize = 0;
  }
}

export async function forEachBatch(items, handleBatch, getItemSize) {
  for await (const batch of generateBatches(items, getItemSize)) await handleBatch(batch);
}
