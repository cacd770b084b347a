/**
 * Returns `{ items, nextCursor }` for the ordered `query`. The cursor is an offset, so a row that
 * is added between two requests makes the next page repeat an item.
 */
export async function readPage(query, { cursor = '0', pageSize }) {
  const offset = Number(cursor);
  const rows = await query.offset(offset).limit(pageSize + 1);
  return {
    items: rows.slice(0, pageSize),
    nextCursor: rows.length > pageSize ? String(offset + pageSize) : null,
  };
}
