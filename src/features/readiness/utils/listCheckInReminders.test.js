import { listCheckInReminders } from './listCheckInReminders';

function listReminderTimes(now, hasCheckedInToday) {
  return listCheckInReminders({ time: '07:30', nowMs: Date.parse(now), hasCheckedInToday }).map(
    ({ timeMs }) => new Date(timeMs),
  );
}

test.each([
  ['today before the reminder time', '2027-01-08T06:00', false, '2027-01-08T07:30'],
  ['tomorrow after the reminder time', '2027-01-08T08:00', false, '2027-01-09T07:30'],
  ['tomorrow once checked in', '2027-01-08T06:00', true, '2027-01-09T07:30'],
])('the first reminder is %s', (_description, now, hasCheckedInToday, expectedTime) => {
  expect(listReminderTimes(now, hasCheckedInToday)[0]).toEqual(new Date(expectedTime));
});

test('keeps the local time across a daylight-saving change', () => {
  expect(listReminderTimes('2026-09-20T06:00', false).at(-1)).toEqual(new Date('2026-10-03T07:30'));
});
