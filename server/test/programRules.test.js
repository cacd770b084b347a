import fc from 'fast-check';
import { keyBy, map, sumBy, uniq } from 'lodash-es';
import { expect, test } from 'vitest';
import { listExercises } from '../src/modules/exercises/repository.js';
import { buildWeekTemplate } from '../src/modules/program-design/rules/buildWeekTemplate.js';
import { estimateDurationMinutes } from '../src/modules/program-design/rules/estimateDuration.js';
import {
  expandProgram,
  listDeloadWeeks,
} from '../src/modules/program-design/rules/expandProgram.js';
import { SLOTS } from '../src/modules/program-design/rules/slots.js';
import { validateWeekTemplate } from '../src/modules/program-design/rules/validateWeekTemplate.js';
import { buildDesignRequest } from './support/aiFactories.js';
import { createTestServer } from './support/createTestServer.js';

const catalog = await listExercises((await createTestServer()).database);
const exercisesById = keyBy(catalog, 'id');

const anyRequest = fc.record({
  goal: fc.constantFrom('strength', 'muscle_gain', 'fat_loss', 'general_fitness'),
  experience: fc.constantFrom('beginner', 'intermediate', 'advanced'),
  weeks: fc.integer({ min: 4, max: 16 }),
  daysPerWeek: fc.integer({ min: 2, max: 6 }),
  sessionMinutes: fc.integer({ min: 20, max: 120 }),
  equipment: fc.oneof(
    { arbitrary: fc.constant([]), weight: 1 },
    { arbitrary: fc.subarray(uniq(catalog.flatMap(({ equipment }) => equipment))), weight: 5 },
  ),
  variationIndex: fc.nat(6),
});

const listDayExercises = ({ items }) => items.map(({ exerciseId }) => exercisesById[exerciseId]);
const buildWeek = (fields) => buildWeekTemplate(buildDesignRequest(fields), catalog);
const buildDays = (fields) => expandProgram(buildWeek(fields), buildDesignRequest(fields));

function assertForAnyRequest(checkWeek) {
  const property = fc.property(anyRequest, (request) => {
    checkWeek(buildWeekTemplate(request, catalog), request);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
}

test('a week uses only available equipment', () => {
  assertForAnyRequest((week, { equipment }) => {
    const usedEquipment = week.flatMap(listDayExercises).flatMap((exercise) => exercise.equipment);

    expect(equipment).toEqual(expect.arrayContaining(usedEquipment));
  });
});

test('a day has at least three exercises and none twice', () => {
  assertForAnyRequest((week) => {
    for (const exerciseIds of week.map(({ items }) => map(items, 'exerciseId'))) {
      expect(exerciseIds.length).toBeGreaterThanOrEqual(3);
      expect(exerciseIds).toEqual(uniq(exerciseIds));
    }
  });
});

test.each([/_push/, /_pull/, /squat|hinge|lunge/])(
  'a week has a movement matching %s',
  (pattern) => {
    assertForAnyRequest((week) => {
      expect(map(week.flatMap(listDayExercises), 'movementPattern').join()).toMatch(pattern);
    });
  },
);

test('every day outside a deload takes within 15% of the requested time', () => {
  assertForAnyRequest((week, request) => {
    const deviations = expandProgram(week, request)
      .filter(({ isDeload }) => !isDeload)
      .map(({ items }) => Math.abs(estimateDurationMinutes(items) / request.sessionMinutes - 1));

    expect(Math.max(...deviations)).toBeLessThanOrEqual(0.15);
  });
});

test('no exercise has more than five sets', () => {
  assertForAnyRequest((week) => {
    expect(Math.max(...week.flatMap(({ items }) => map(items, 'sets')))).toBeLessThanOrEqual(5);
  });
});

test('every draft passes validation', () => {
  assertForAnyRequest((week, request) => {
    expect(validateWeekTemplate(week, request, catalog)).toEqual([]);
  });
});

test('every slot lists only catalog exercises', () => {
  const unknownIds = Object.values(SLOTS)
    .flat()
    .filter((id) => !exercisesById[id]);

  expect(unknownIds).toEqual([]);
});

test('a strength week leads its days with the barbell staples', () => {
  const week = buildWeek({ goal: 'strength', daysPerWeek: 4 });

  expect(map(week, 'items[0].exerciseId')).toEqual([
    'bench-press',
    'back-squat',
    'overhead-press',
    'deadlift',
  ]);
});

test('a beginner who trains for fitness gets only beginner exercises in a gym', () => {
  const week = buildWeek({ goal: 'general_fitness', experience: 'beginner' });

  expect(uniq(map(week.flatMap(listDayExercises), 'difficulty'))).toEqual(['beginner']);
});

test('long sessions do not raise a beginner above 14 weekly sets for a muscle', () => {
  const week = buildWeek({ experience: 'beginner', daysPerWeek: 6, sessionMinutes: 120 });

  const chestLifts = week
    .flatMap(({ items }) => items)
    .filter(({ exerciseId }) => exercisesById[exerciseId].category === 'chest');
  expect(sumBy(chestLifts, 'sets')).toBeLessThanOrEqual(14);
});

test('another variation changes accessories and keeps the main lifts', () => {
  const [firstWeek, secondWeek] = [0, 1].map((variationIndex) => buildWeek({ variationIndex }));

  expect(secondWeek).not.toEqual(firstWeek);
  expect(map(secondWeek, 'items[0].exerciseId')).toEqual(map(firstWeek, 'items[0].exerciseId'));
});

test.each([
  [4, [4]],
  [7, [7]],
  [10, [5, 10]],
  [16, [4, 8, 12, 16]],
])('%i weeks have deloads in the weeks %j', (weekCount, expectedWeeks) => {
  expect(listDeloadWeeks(weekCount)).toEqual(expectedWeeks);
});

test('a main lift gets harder, deloads, then returns with fewer reps', () => {
  const days = buildDays({ weeks: 8 }).filter(({ week, day }) => day === 1 && week <= 5);

  const targets = days.map(
    ({ items: [item] }) => `${item.sets}x${item.repsTarget}@${item.rpeTarget}`,
  );
  expect(targets).toEqual(['4x4-6@7.5', '4x4-6@8', '4x4-6@8.5', '2x4-6@6', '4x3-5@7.5']);
});

test.each([
  [{ exerciseId: 'unknown-lift' }, 'unknown-lift is not in the catalog'],
  [{ exerciseId: 'kettlebell-press' }, 'kettlebell-press needs unavailable equipment'],
  [{ exerciseId: 'barbell-row' }, 'day 1 has barbell-row twice'],
  [{ sets: 12 }, 'day 1 takes 90 minutes, not 60'],
])('validation refuses a first item with %j', (fields, expectedError) => {
  const week = buildWeek();
  Object.assign(week[0].items[0], fields);

  const errors = validateWeekTemplate(week, buildDesignRequest(), catalog);

  expect(errors).toContain(expectedError);
});
