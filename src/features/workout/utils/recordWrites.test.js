import { buildWorkout, completeCurrentSet } from '../../../../test/trainingFactories';
import { listRecordWrites } from './recordWrites';
import { changeDraft, changeSetType, reopenSet } from './setTransitions';

const workout = buildWorkout([{ exerciseId: 'squat', sets: 2 }]);
const startedWorkout = completeCurrentSet(workout);
const [session, ...sets] = listRecordWrites(startedWorkout, null).map(({ record }) => record);

test('a workout without a completed set writes nothing', () => {
  expect(listRecordWrites(workout, null)).toEqual([]);
});

test('the first set writes the session with its totals', () => {
  expect(session).toMatchObject({ status: 'in_progress', volumeKg: 500, setCount: 1 });
});

test('an unsaved correction writes nothing', () => {
  expect(
    listRecordWrites(changeDraft(startedWorkout, 'squat1', { reps: '9' }), { session, sets }),
  ).toEqual([]);
});

test('an undone set is deleted and leaves the totals', () => {
  expect(
    listRecordWrites(reopenSet(startedWorkout, 'squat1', {}), { session, sets }),
  ).toMatchObject([
    { collection: 'sessions', record: { volumeKg: 0, setCount: 0 } },
    { collection: 'setEntries', record: { id: 'squat1' }, isDeletion: true },
  ]);
});

test('a set changed to a warm-up leaves the totals', () => {
  const [{ record }] = listRecordWrites(changeSetType(startedWorkout, 'squat1', 'warm_up'), {
    session,
    sets,
  });

  expect(record).toMatchObject({ volumeKg: 0, setCount: 0 });
});

test('the session records a reduced load', () => {
  const [{ record }] = listRecordWrites({ ...startedWorkout, loadFactor: 0.95 }, null);

  expect(record.isReducedLoad).toBe(true);
});
