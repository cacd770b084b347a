import Papa from 'papaparse';
import { streamRows } from './streamRows.js';

// Excel reads a CSV file as UTF-8 only when it starts with this mark.
const BYTE_ORDER_MARK = '\ufeff';
// papaparse's own pattern misses a formula that continues on a second line.
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

async function* streamCsv(query, columns, idColumn) {
  yield `${BYTE_ORDER_MARK}${columns.join(',')}\r\n`;
  for await (const rows of streamRows(query, idColumn)) {
    yield `${Papa.unparse(rows, { columns, header: false, escapeFormulae: FORMULA_PATTERN })}\r\n`;
  }
}

function selectSets(database, userId) {
  return database('setEntries as sets')
    .join('sessions', { 'sessions.userId': 'sets.userId', 'sessions.id': 'sets.sessionId' })
    .leftJoin('exercises', 'exercises.id', 'sets.exerciseId')
    .joinRaw(
      'left join custom_exercises as custom on custom.user_id = sets.user_id and custom.id::text = sets.exercise_id',
    )
    .where('sets.userId', userId)
    .orderBy(['sessions.startedAt', 'sessions.id', 'sets.exerciseIndex', 'sets.index'])
    .select(
      'sets.*',
      'sessions.title as workout',
      database.raw('coalesce(exercises.name, custom.name, sets.exercise_id) as exercise'),
      database.raw('sets.index + 1 as set_number'),
    );
}

/** Returns the text chunks of each CSV file, by file name. */
export function createCsvFiles(database, userId) {
  const selectByDate = (table) => database(table).where({ userId }).orderBy(['date', 'updatedAt']);
  return {
    'sets.csv': streamCsv(
      selectSets(database, userId),
      [
        'date',
        'workout',
        'exercise',
        'setNumber',
        'type',
        'weightKg',
        'reps',
        'rpe',
        'durationSec',
        'distanceM',
        'formReps',
        'romPct',
        'notes',
      ],
      'sets.id',
    ),
    'meals.csv': streamCsv(selectByDate('meals'), [
      'date',
      'slot',
      'name',
      'grams',
      'kcal',
      'proteinG',
      'carbsG',
      'fatG',
      'aiEstimated',
      'photoKey',
    ]),
    'body-entries.csv': streamCsv(selectByDate('bodyEntries'), [
      'date',
      'weightKg',
      'bodyFatPct',
      'muscleMassKg',
      'waistCm',
      'hipsCm',
      'chestCm',
      'armCm',
      'thighCm',
    ]),
    'check-ins.csv': streamCsv(selectByDate('checkIns'), [
      'date',
      'readiness',
      'sleepQuality',
      'energy',
      'soreness',
      'stress',
      'mood',
      'sleepHours',
      'hrvMs',
      'hrvMetric',
    ]),
  };
}
