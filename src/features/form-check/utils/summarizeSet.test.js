import { buildCues } from './buildCues';
import { LIFT_GUIDES } from './liftGuides';
import { LIFTS } from './lifts';
import { summarizeSet } from './summarizeSet';

const toPoseSpeeds = (speeds) => speeds.map((speed) => ({ pose: speed }));

function summarizeValues(field, values) {
  const defaults = { romPct: 100, loweringSec: 1, liftingSec: 1, liftingSpeeds: { pose: 1 } };
  return summarizeSet(values.map((value) => ({ ...defaults, [field]: value })));
}

function listCueTitles(field, values) {
  return buildCues(summarizeValues(field, values), LIFT_GUIDES.squat).map(({ title }) => title);
}

describe('summarizeSet', () => {
  test('averages the range of the measured reps only', () => {
    expect(summarizeValues('romPct', [100, null, 81]).romPct).toBe(91);
  });

  test('has no range when no rep was measured', () => {
    expect(summarizeValues('romPct', [null, null]).romPct).toBeNull();
  });

  test('marks reps below 90% as short', () => {
    expect(summarizeValues('romPct', [90, 89, null]).shortRepNumbers).toEqual([2]);
  });

  test.each([
    [[0.9, 1, 0.8, 0.7], 30],
    [[1, 1, 1.2], 0],
    [[1, 0.5], null],
  ])('lifting speeds of %j give a slowdown of %j', (speeds, slowdownPct) => {
    expect(summarizeValues('liftingSpeeds', toPoseSpeeds(speeds)).slowdownPct).toBe(slowdownPct);
  });

  test('does not compare the speeds of different signals', () => {
    const speeds = [{ motion: 1 }, { motion: 1 }, { pose: 0.5 }];

    expect(summarizeValues('liftingSpeeds', speeds).slowdownPct).toBeNull();
  });
});

describe('buildCues', () => {
  test.each([
    [[100, 95], ['Good depth on every rep']],
    [[100, 70], ['Rep 2 was short']],
    [[50, 50], ['2 of 2 reps were short']],
    [[null, null], ['No depth reading for 2 reps']],
    [
      [100, null],
      ['Good depth on every measured rep', 'No depth reading for 1 rep'],
    ],
  ])('ranges of %j give %j', (ranges, titles) => {
    expect(listCueTitles('romPct', ranges)).toEqual(titles);
  });

  test('mentions a slowdown of 20%', () => {
    expect(listCueTitles('liftingSpeeds', toPoseSpeeds([1, 1, 0.8]))).toContain('You slowed down');
  });
});

test('every lift has a guide', () => {
  expect(Object.keys(LIFT_GUIDES)).toEqual(Object.keys(LIFTS));
});
