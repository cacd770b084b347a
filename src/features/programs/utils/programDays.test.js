import { buildProgram, buildProgramDay } from '../../../../test/programFactories';
import { copyDayToLaterWeeks, copyWeek, listWeekDays, moveDay, removeDay } from './programDays';

const { days } = buildProgram();
const COPY_OPTIONS = { sourceWeek: 1, targetWeeks: [2], createId: () => 'new' };

test('a moved day keeps its id and takes its new number', () => {
  const weekDays = listWeekDays(moveDay(days, days[0], 1), 1);

  expect(weekDays).toMatchObject([
    { id: 'w1d2', day: 1 },
    { id: 'w1d1', day: 2 },
  ]);
});

test('removing a day renumbers the rest of its week', () => {
  expect(listWeekDays(removeDay(days, days[0]), 1)).toMatchObject([{ id: 'w1d2', day: 1 }]);
});

test('a copied week keeps the ids of the days that it replaces', () => {
  const weekDays = listWeekDays(copyWeek(days.slice(0, 3), COPY_OPTIONS), 2);

  expect(weekDays).toMatchObject([
    { id: 'w2d1', title: 'w1d1' },
    { id: 'new', title: 'w1d2' },
  ]);
});

test('copying a week neither changes nor drops a locked day', () => {
  const longerDays = [...days, buildProgramDay(2, 3), buildProgramDay(2, 4)];

  const copiedDays = copyWeek(longerDays, { ...COPY_OPTIONS, lockedDayIds: ['w2d1', 'w2d4'] });

  expect(listWeekDays(copiedDays, 2).map(({ title }) => title)).toEqual(['w2d1', 'w1d2', 'w2d4']);
});

test('a day is copied only to its unlocked occurrences in later weeks', () => {
  const weeklyDays = [1, 2, 3, 4].map((week) => buildProgramDay(week, 1));

  const copiedDays = copyDayToLaterWeeks(weeklyDays, weeklyDays[1], ['w3d1']);

  expect(copiedDays.map(({ title }) => title)).toEqual(['w1d1', 'w2d1', 'w3d1', 'w2d1']);
});
