import { deriveOvernightReadings } from './deriveOvernightReadings';

// The tests run in Pacific/Auckland, and these times are local.
const buildSleep = (start, end, isAsleep = true) => ({
  startMs: Date.parse(start),
  endMs: Date.parse(end),
  isAsleep,
});
const NIGHT = buildSleep('2027-01-07T23:00', '2027-01-08T06:00');

function getSleepHours(sleepSamples, day = '2027-01-08') {
  return deriveOvernightReadings({ sleepSamples, hrvSamples: [] }, day).sleepHours;
}

test('counts time that several sources recorded once', () => {
  const samples = [
    NIGHT,
    NIGHT,
    buildSleep('2027-01-08T01:00', '2027-01-08T02:00'),
    buildSleep('2027-01-08T05:00', '2027-01-08T06:30'),
  ];

  expect(getSleepHours(samples)).toBe(7.5);
});

test('ignores time in bed awake', () => {
  expect(getSleepHours([NIGHT, buildSleep('2027-01-07T22:00', '2027-01-08T08:00', false)])).toBe(7);
});

test('ignores evening and daytime naps', () => {
  const naps = [
    buildSleep('2027-01-07T18:30', '2027-01-07T19:30'),
    buildSleep('2027-01-08T10:00', '2027-01-08T11:00'),
  ];

  expect(getSleepHours([NIGHT, ...naps])).toBe(7);
});

test('adds both parts of an interrupted night', () => {
  expect(
    getSleepHours([
      buildSleep('2027-01-07T22:00', '2027-01-08T01:00'),
      buildSleep('2027-01-08T04:00', '2027-01-08T08:00'),
    ]),
  ).toBe(7);
});

test('counts the main sleep after a night shift', () => {
  expect(getSleepHours([buildSleep('2027-01-08T08:00', '2027-01-08T15:00')])).toBe(7);
});

test('a nap alone is no reading', () => {
  expect(getSleepHours([buildSleep('2027-01-08T13:00', '2027-01-08T14:00')])).toBeNull();
});

test('counts elapsed time across the start of daylight saving', () => {
  expect(getSleepHours([buildSleep('2026-09-26T23:00', '2026-09-27T07:00')], '2026-09-27')).toBe(7);
});

test('averages only the positive HRV samples taken during sleep', () => {
  const hrvSamples = Object.entries({ '01:00': 60, '02:00': 0, '04:00': 70, '09:00': 20 }).map(
    ([time, hrvMs]) => ({ timeMs: Date.parse(`2027-01-08T${time}`), hrvMs }),
  );

  const { hrvMs } = deriveOvernightReadings({ sleepSamples: [NIGHT], hrvSamples }, '2027-01-08');

  expect(hrvMs).toBe(65);
});
