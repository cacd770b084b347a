import { refreshSearchIndex, upsertFoods } from '../repository.js';
import { parseProduct } from './parseProduct.js';

const BATCH_LINE_COUNT = 5000;

function parseLine(line) {
  let product;
  try {
    product = JSON.parse(line);
  } catch {
    return { skipReason: 'invalid_json' };
  }
  return parseProduct(product);
}

async function* parseBatches(lines) {
  let batch = [];
  for await (const line of lines) {
    if (line.trim() !== '') batch.push(parseLine(line));
    if (batch.length === BATCH_LINE_COUNT) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}

/**
 * Upserts the products in `lines`, an iterable of JSON texts, holding one batch in memory. Resolves
 * to `{ lineCount, importedCount, skippedCounts }`, and passes that to `onProgress` after each batch.
 */
export async function importProducts(database, lines, onProgress) {
  const report = { lineCount: 0, importedCount: 0, skippedCounts: {} };
  for await (const batch of parseBatches(lines)) {
    const foods = batch.flatMap(({ food }) => food ?? []);
    await upsertFoods(database, foods);

    report.lineCount += batch.length;
    report.importedCount += foods.length;
    for (const reason of batch.flatMap(({ skipReason }) => skipReason ?? [])) {
      report.skippedCounts[reason] = (report.skippedCounts[reason] ?? 0) + 1;
    }
    onProgress?.(report);
  }
  await refreshSearchIndex(database);
  return report;
}
