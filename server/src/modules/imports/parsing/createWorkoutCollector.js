import { memoize } from 'lodash-es';
import { HttpError } from '../../../http/HttpError.js';
import { MAX_FILE_SET_COUNT, MAX_NAME_LENGTH, MAX_WORKOUT_SET_COUNT } from '../limits.js';
import { listWords } from '../listWords.js';
import { splitSet } from '../splitSet.js';
import { readSet } from './readSet.js';
import { RowError } from './RowError.js';
import { parseLocalTime } from './times.js';
import { addNotes, formatNotes, selectBlock, truncateText } from './workoutParts.js';

const collapseSpaces = (text) => text.replace(/\s+/g, ' ');
const getSpellingKey = (text) => listWords(text).join(' ') || text;

/** Returns a function that maps each spelling of a name to the first spelling that it received. */
function createSpellingNormalizer() {
  const getFirstSpelling = memoize(collapseSpaces, getSpellingKey);
  // The outer cache avoids computing the key for every row.
  return memoize(getFirstSpelling);
}

/**
 * Groups rows into workouts. A workout has `blocks`, one for each exercise in the order performed:
 * `{ name, sets }`. `addRow` throws a RowError for a row that cannot be read.
 */
export function createWorkoutCollector(cellReader, dialect) {
  const { readText } = cellReader;
  const getTitleKey = memoize(getSpellingKey);
  const normalizeSpelling = createSpellingNormalizer();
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
    const key = `${number}\n${start}\n${getTitleKey(title)}`;
    if (!workoutsByKey.has(key)) workoutsByKey.set(key, createWorkout(row));

    const workout = workoutsByKey.get(key);
    workout.title ??= truncateText(workout, collapseSpaces(title), MAX_NAME_LENGTH);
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
    const name = normalizeSpelling(readText(row.cells, 'exerciseName'));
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
