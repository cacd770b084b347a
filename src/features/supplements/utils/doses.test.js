import { buildSupplementItem, buildSupplementLog } from '../../../../test/wellnessFactories';
import { calculateAdherencePct, createPlan, listDoses } from './doses';
import { formatDose } from './options';
import { applyItemChanges } from './schedules';

const TODAY = '2027-01-08';
const YESTERDAY = '2027-01-07';

const listItemDoses = (item, day, logs = []) => listDoses(createPlan([item], logs), day);

test('orders doses by time of day, then by name', () => {
  const items = [
    buildSupplementItem({ id: 'zinc', name: 'Zinc' }),
    buildSupplementItem({ name: 'creatine', times: ['morning', 'bedtime'] }),
  ];

  const doses = listDoses(createPlan(items, []), TODAY);

  expect(doses.map(({ name, time }) => `${name} ${time}`)).toEqual([
    'creatine morning',
    'Zinc morning',
    'creatine bedtime',
  ]);
});

test('an item has no dose before its first day', () => {
  expect(listItemDoses(buildSupplementItem({ startDate: TODAY }), YESTERDAY)).toEqual([]);
});

test('a log that was unticked is not taken', () => {
  const logs = [buildSupplementLog({ taken: false })];

  expect(listItemDoses(buildSupplementItem(), TODAY, logs)).toMatchObject([{ isTaken: false }]);
});

test('a change applies from today and leaves earlier days as they were', () => {
  const item = applyItemChanges(buildSupplementItem(), { dose: 3, times: ['evening'] }, TODAY);

  expect(listItemDoses(item, YESTERDAY)).toMatchObject([{ dose: 5, time: 'morning' }]);
  expect(listItemDoses(item, TODAY)).toMatchObject([{ dose: 3, time: 'evening' }]);
});

test('a second change on one day replaces the first', () => {
  const changedItem = applyItemChanges(buildSupplementItem(), { dose: 30 }, TODAY);

  const item = applyItemChanges(changedItem, { dose: 3 }, TODAY);

  expect(item.pastSchedules).toMatchObject([{ dose: 5 }]);
});

test('the days between a stop and a restart have no dose', () => {
  const stoppedItem = applyItemChanges(buildSupplementItem(), { isStopped: true }, YESTERDAY);

  const item = applyItemChanges(stoppedItem, { isStopped: false }, TODAY);

  expect(['2027-01-06', YESTERDAY, TODAY].map((day) => listItemDoses(item, day).length)).toEqual([
    1, 0, 1,
  ]);
});

test('a dose taken before the stop on the same day stays listed', () => {
  const item = applyItemChanges(buildSupplementItem(), { isStopped: true }, TODAY);

  expect(listItemDoses(item, TODAY, [buildSupplementLog()])).toMatchObject([{ isTaken: true }]);
});

test("today's untaken doses do not lower adherence", () => {
  const doses = [
    { date: YESTERDAY, isTaken: false },
    { date: TODAY, isTaken: true },
    { date: TODAY, isTaken: false },
  ];

  expect(calculateAdherencePct(doses, TODAY)).toBe(50);
});

test('there is no adherence before a dose was due', () => {
  expect(calculateAdherencePct([{ date: TODAY, isTaken: false }], TODAY)).toBeNull();
});

test.each([
  [2000, 'IU', '2,000 IU'],
  [1, 'capsule', '1 capsule'],
  [2, 'capsule', '2 capsules'],
])('formats %d %s as %s', (dose, unit, expectedText) => {
  expect(formatDose({ dose, unit })).toBe(expectedText);
});
