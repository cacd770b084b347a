import { toRecord } from '../../records/repository.js';
import { toAccount } from '../service.js';
import { EXPORTED_TABLES } from './exportedTables.js';
import { streamRows } from './streamRows.js';

const FORMAT_VERSION = 1;

async function* streamJsonArray(query) {
  yield '[';
  let separator = '\n';
  for await (const rows of streamRows(query)) {
    yield separator + rows.map((row) => JSON.stringify(toRecord(row))).join(',\n');
    separator = ',\n';
  }
  yield ']';
}

/** Yields the text of one JSON object: the format version, the account and an array a table. */
export async function* streamJson(database, user) {
  yield `{"formatVersion":${FORMAT_VERSION},\n"account":${JSON.stringify(toAccount(user))}`;
  for (const [table, selectRows] of Object.entries(EXPORTED_TABLES)) {
    yield `,\n"${table}":`;
    yield* streamJsonArray(selectRows(database, user.id));
  }
  yield '}\n';
}
