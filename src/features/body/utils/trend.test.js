import range from 'lodash/range';
import { addTrend, calculateWeeklyRate, downsamplePoints, listReadings } from './trend';

test("uses a day's last entry as its reading", () => {
  const entries = [
    { date: '2027-01-08', weightKg: 81, updatedAt: '2027-01-08T09:00:00.000Z' },
    { date: '2027-01-08', weightKg: 80, updatedAt: '2027-01-08T07:00:00.000Z' },
  ];

  expect(listReadings(entries, 'weightKg')).toEqual([{ day: '2027-01-08', value: 81 }]);
});

test('a one-day spike barely moves the trend', () => {
  const points = addTrend([
    { day: '2027-01-07', value: 80 },
    { day: '2027-01-08', value: 82 },
  ]);

  expect(points[1].trend).toBeCloseTo(80.27);
});

test('the trend follows a reading after a long gap', () => {
  const points = addTrend([
    { day: '2026-01-08', value: 90 },
    { day: '2027-01-08', value: 80 },
  ]);

  expect(points[1].trend).toBeCloseTo(80);
});

test('the weekly rate ignores readings older than four weeks', () => {
  const readings = [
    { day: '2026-06-01', value: 60 },
    { day: '2027-01-01', value: 81 },
    { day: '2027-01-15', value: 80 },
  ];

  expect(calculateWeeklyRate(readings)).toBeCloseTo(-0.5);
});

test('there is no weekly rate for less than a week of readings', () => {
  expect(
    calculateWeeklyRate([
      { day: '2027-01-02', value: 81 },
      { day: '2027-01-08', value: 80 },
    ]),
  ).toBeNull();
});

test('downsampling keeps the last point', () => {
  expect(downsamplePoints(range(10), 3)).toEqual([1, 5, 9]);
});
