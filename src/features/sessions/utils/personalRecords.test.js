import fc from 'fast-check';
import {
  ASSISTED_PULL_UP,
  BACK_SQUAT,
  buildSession,
  buildSet,
  PLANK,
} from '../../../../test/trainingFactories';
import { findPersonalRecords, findSessionRecords, mergeRepeatedRecords } from './personalRecords';
import { TRAINING_SUMMARY } from './trainingSummary';

const FIRST_SESSION = buildSession();
const SECOND_SESSION = buildSession({ id: 'second', date: '2026-01-12' });

function listRecordTypes(setFields, earlierFields, exercise = BACK_SQUAT) {
  return findPersonalRecords([buildSet(setFields)], [buildSet(earlierFields)], exercise).map(
    ({ type }) => type,
  );
}

function summarizeMonth(sessions, setEntries) {
  return TRAINING_SUMMARY.reduceMonth({}, { sessions, setEntries });
}

test('the first session of an exercise breaks no record', () => {
  expect(findPersonalRecords([buildSet(), buildSet({ weightKg: 120 })], [], BACK_SQUAT)).toEqual(
    [],
  );
});

test('a heavier single is a weight record only', () => {
  expect(listRecordTypes({ weightKg: 105, reps: 1 })).toEqual(['weight']);
});

test('an extra rep is a one-rep-max record and a rep record', () => {
  expect(listRecordTypes({ reps: 6 })).toEqual(['oneRepMax', 'reps']);
});

test('a tie is no record', () => {
  expect(listRecordTypes({})).toEqual([]);
});

test('a warm-up is no record', () => {
  expect(listRecordTypes({ type: 'warm_up', weightKg: 140 })).toEqual([]);
});

test('a first attempt at a lighter weight is no rep record', () => {
  expect(listRecordTypes({ weightKg: 60, reps: 12 })).toEqual([]);
});

test('225 lb converted by another app is the same weight', () => {
  expect(listRecordTypes({ weightKg: 102.06 }, { weightKg: 102.0583 })).toEqual([]);
});

test('less assistance is a record', () => {
  expect(listRecordTypes({ weightKg: 15 }, { weightKg: 20 }, ASSISTED_PULL_UP)).toEqual(['weight']);
});

test('more assistance is no record', () => {
  expect(listRecordTypes({ weightKg: 25 }, { weightKg: 20 }, ASSISTED_PULL_UP)).toEqual([]);
});

test('a longer hold is a duration record', () => {
  const hold = { weightKg: 0, reps: 0 };

  expect(
    listRecordTypes({ ...hold, durationSec: 60 }, { ...hold, durationSec: 45 }, PLANK),
  ).toEqual(['duration']);
});

test('a record broken twice in a session is reported once, against the earlier sessions', () => {
  const sets = [buildSet({ weightKg: 105, reps: 1 }), buildSet({ weightKg: 110, reps: 1 })];

  const records = mergeRepeatedRecords(findPersonalRecords(sets, [buildSet()], BACK_SQUAT));

  expect(records).toMatchObject([{ type: 'weight', value: 110, previousValue: 100 }]);
});

test('a past session keeps a record that was beaten later', () => {
  const sets = [buildSet({ sessionId: 'second', weightKg: 105, reps: 1 })];
  const summary = summarizeMonth(
    [FIRST_SESSION, SECOND_SESSION, buildSession({ id: 'third', date: '2026-01-19' })],
    [buildSet(), ...sets, buildSet({ sessionId: 'third', weightKg: 120 })],
  );

  const records = findSessionRecords({ session: SECOND_SESSION, sets }, summary, {
    'back-squat': BACK_SQUAT,
  });

  expect(records).toMatchObject([{ type: 'weight', value: 105 }]);
});

test('the summary ignores the sets of a deleted session', () => {
  expect(summarizeMonth([], [buildSet()])).toEqual({});
});

test('a reduced-load session does not replace the last performance', () => {
  const sessions = [FIRST_SESSION, { ...SECOND_SESSION, isReducedLoad: true }];

  const summary = summarizeMonth(sessions, [
    buildSet(),
    buildSet({ sessionId: 'second', weightKg: 90 }),
  ]);

  expect(summary['back-squat'].lastSets).toEqual([{ weightKg: 100, reps: 5 }]);
});

test('the summary yields the same records as the full history', () => {
  const setArbitrary = fc
    .record({ weightKg: fc.constantFrom(0, 20, 40, 60), reps: fc.integer({ min: 1, max: 15 }) })
    .map(buildSet);

  fc.assert(
    fc.property(
      setArbitrary,
      fc.array(setArbitrary, { minLength: 1 }),
      fc.constantFrom(BACK_SQUAT, ASSISTED_PULL_UP),
      (set, history, exercise) => {
        const { bestSets } = summarizeMonth([FIRST_SESSION], history)['back-squat'];
        expect(findPersonalRecords([set], bestSets, exercise)).toEqual(
          findPersonalRecords([set], history, exercise),
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
