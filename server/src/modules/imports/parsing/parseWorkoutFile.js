import { HttpError } from '../../../http/HttpError.js';
import { MAX_UNREADABLE_ROW_COUNT } from '../limits.js';
import { createCellReader } from './createCellReader.js';
import { createWorkoutCollector } from './createWorkoutCollector.js';
import { decodeFile, forEachRow } from './csvRows.js';
import { findHeader } from './findHeader.js';
import { resolveTimes } from './resolveTimes.js';
import { RowError } from './RowError.js';

const MAX_QUOTED_LENGTH = 40;

function createUnreadableFileError(code, detail, [firstUnreadableRow]) {
  return new HttpError(422, code, detail, { extensions: { firstUnreadableRow } });
}

/** Reads a Strong or Hevy export. Throws a 422 for a file that cannot be imported at all. */
export async function parseWorkoutFile(fileBytes, options) {
  const text = decodeFile(fileBytes);
  const header = findHeader(text);
  const { dialect, columns } = header;
  const cellReader = createCellReader(header, options.defaultUnits);
  const collector = createWorkoutCollector(cellReader, dialect);
  const unreadableRows = [];

  function addUnreadableRow({ cells, line }, { code, field }) {
    const value = field && cellReader.readText(cells, field).slice(0, MAX_QUOTED_LENGTH);
    unreadableRows.push({ line, cause: code, column: columns[field]?.header, value });
    if (unreadableRows.length <= MAX_UNREADABLE_ROW_COUNT) return;
    const detail = `file has more than ${MAX_UNREADABLE_ROW_COUNT} unreadable rows`;
    throw createUnreadableFileError('too_many_unreadable_rows', detail, unreadableRows);
  }

  await forEachRow(text, header, (row) => {
    try {
      collector.addRow(row);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      addUnreadableRow(row, error);
    }
  });

  const workouts = collector.listWorkouts();
  if (workouts.length === 0)
    throw createUnreadableFileError('no_workouts', 'file has no readable set', unreadableRows);
  return {
    source: dialect.source,
    workouts: await resolveTimes(dialect.isNewestFirst ? workouts.reverse() : workouts, options),
    assumedUnits: cellReader.assumedUnits,
    unreadableRows,
  };
}
