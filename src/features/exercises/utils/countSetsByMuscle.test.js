import { countSetsByMuscle } from './countSetsByMuscle';

test('counts half a set for an assisting muscle, and orders by count', () => {
  const items = [
    { exercise: { primaryMuscles: ['chest'], secondaryMuscles: ['triceps'] }, setCount: 3 },
    { exercise: { primaryMuscles: ['triceps'], secondaryMuscles: [] }, setCount: 2 },
  ];

  const muscleSets = countSetsByMuscle(items);

  expect(muscleSets).toEqual([
    { muscle: 'triceps', setCount: 3.5 },
    { muscle: 'chest', setCount: 3 },
  ]);
});

test('ignores an exercise that is not downloaded', () => {
  expect(countSetsByMuscle([{ exercise: undefined, setCount: 3 }])).toEqual([]);
});
