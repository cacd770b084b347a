import { buildSession, buildSet } from '../../../../test/trainingFactories';
import { buildRepeatPlan, reducePlan, toPlanItem } from './plans';

const reduceProgramItem = (item) => reducePlan({ items: [toPlanItem(item)] }).items[0];

test('a reduced plan has one set fewer at one RPE lower', () => {
  expect(reduceProgramItem({ sets: 3, rpeTarget: 8 })).toEqual({
    setTypes: ['working', 'working'],
    rpeTarget: 7,
  });
});

test('a reduced plan keeps one set and stays on the RPE scale', () => {
  expect(reduceProgramItem({ sets: 1, rpeTarget: 6.5 })).toEqual({
    setTypes: ['working'],
    rpeTarget: 6,
  });
});

test('a repeated session keeps its set types and targets its working reps', () => {
  const sets = [
    buildSet({ type: 'warm_up', reps: 12 }),
    buildSet({ reps: 8 }),
    buildSet({ reps: 6 }),
  ];

  const { items } = buildRepeatPlan(buildSession(), [{ exerciseId: 'back-squat', sets }]);

  expect(items).toMatchObject([{ setTypes: ['warm_up', 'working', 'working'], repsTarget: '6-8' }]);
});
