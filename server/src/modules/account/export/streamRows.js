import { chunk } from 'lodash-es';

const BATCH_SIZE = 1000;

/** Yields the rows of `query` in batches, holding no connection while a slow client reads. */
export async function* streamRows(query, idColumn = 'id') {
  const ids = await query.clone().clearSelect().pluck(idColumn);
  for (const batchIds of chunk(ids, BATCH_SIZE)) {
    const rows = await query.clone().whereIn(idColumn, batchIds);
    if (rows.length > 0) yield rows;
  }
}
