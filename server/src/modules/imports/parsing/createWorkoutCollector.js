import { HttpError } from '../../../http/HttpError.js';
import {
  MAX_FILE_SET_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_WORKOUT_SET_COUNT,
} from '../limits.js';
import { splitSet } from '../splitSet.js';
import { readSet } from './readSet.js';
import { RowError } from './RowError.js';
import { parseLocalTime } from './times.js';

function truncateText(workout, text, maxLength) {
  if (text.length <= maxLength) return text;
  workout.adjustments.push('truncatedText');
  return text.slice(0, maxLength).toWellFormed();
}

/** Hevy writes a line break as a backslash and an n. */
function formatNotes(workout, text) {
  return truncateText(workout, text.replaceAll('\\n', '\n').trim(), MAX_NOTES_LENGTH);
}

/**
 * Returns the block of `workout` that a row belongs to, adding it if it is new. An exercise that
 * returns continues its block when its set number does, as in an interleaved superset.
 */
function selectBlock(workout, name, setNumber) {
  const { blocks } = workout;
  const block = blocks.findLast((candidate) => candidate.name === name);
  const hasRestarted = block !== blocks.at(-1) && !(setNumber > block?.lastSetNumber);
  if (block && !hasRestarted) return block;
  blocks.push({ name, sets: [], lastSetNumber: 0, lastNotes: '', pendingNotes: '' });
  return blocks.at(-1);
}

/** Gives a row's `notes` to the block's latest set, or to its first set once there is one. */
function addNotes(workout, block, notes) {
  // Hevy repeats an exercise's note on each of its rows.
  const newNotes = notes === block.lastNotes ? '' : notes;
  block.lastNotes = notes;
  if (!newNotes && !block.pendingNotes) return;

  const set = block.sets.at(-1);
  const text = formatNotes(
    workout,
    [block.pendingNotes, set?.notes, newNotes].filter(Boolean).join('\n'),
  );
  if (set) set.notes = text;
  block.pendingNotes = set ? '' : text;
}

/**
 * Groups rows into workouts. A workout has `blocks`, one for each exercise in the order performed:
 * `{ name, sets }`. `addRow` throws a RowError for a row that cannot be read.
 */
export function createWorkoutCollector(cellReader, dialect) {
  const { readText } = cellReader;
  const workoutsByKey = new Map();
  let fileSetCount = 0;

  function createWorkout({ cells, line }) {
    const startText = readText(cells, 'start');
    const startsByDateOrder = {
      day_first: parseLocalTime(startText, 'day_first'),
      month_first: parseLocalTime(startText, 'month_first'),
    };
    if (!startsByDateOrder.day_first && !startsByDateOrder.month_first)
      throw new RowError('invalid_date', 'start');
    return {
      line,
      startText,
      startsByDateOrder,
      endText: readText(cells, 'end'),
      durationText: readText(cells, 'workoutDuration'),
      blocks: [],
      storedSetCount: 0,
      adjustments: [],
    };
  }

  function selectWorkout(row) {
    const [number, start, title] = ['workoutNumber', 'start', 'title'].map((field) =>
      readText(row.cells, field),
    );
    const key = `${number}\n${start}\n${title}`;
    if (!workoutsByKey.has(key)) workoutsByKey.set(key, createWorkout(row));

    const workout = workoutsByKey.get(key);
    workout.title ??= truncateText(workout, title.normalize(), MAX_NAME_LENGTH);
    workout.notes ||= formatNotes(workout, readText(row.cells, 'workoutNotes'));
    return workout;
  }

  function countStoredSets(workout, set) {
    const setCount = splitSet(set).length;
    if (workout.storedSetCount + setCount > MAX_WORKOUT_SET_COUNT)
      throw new RowError('workout_too_long');
    workout.storedSetCount += setCount;
    fileSetCount += setCount;
    if (fileSetCount > MAX_FILE_SET_COUNT) {
      throw new HttpError(422, 'too_many_sets', `file has more than ${MAX_FILE_SET_COUNT} sets`);
    }
  }

  function addRow(row) {
    if (row.isMalformed) throw new RowError('malformed_row');
    const workout = selectWorkout(row);
    const name = readText(row.cells, 'exerciseName').normalize();
    if (name === '') throw new RowError('missing_value', 'exerciseName');

    const notes = readText(row.cells, 'notes');
    const { set, adjustments } = readSet(row.cells, cellReader, dialect) ?? {};
    if (!set && !notes) return;
    if (workout.blocks.length > MAX_WORKOUT_SET_COUNT) throw new RowError('workout_too_long');
    if (set) countStoredSets(workout, set);

    const setNumber = Number.parseInt(readText(row.cells, 'setNumber'), 10) || 0;
    const block = selectBlock(workout, truncateText(workout, name, MAX_NAME_LENGTH), setNumber);
    if (set) {
      block.sets.push(set);
      block.lastSetNumber = Math.max(block.lastSetNumber, setNumber);
      workout.adjustments.push(...adjustments);
    }
    addNotes(workout, block, notes);
  }

  const listWorkouts = () =>
    [...workoutsByKey.values()].filter(({ storedSetCount }) => storedSetCount > 0);

  return { addRow, listWorkouts };
}
