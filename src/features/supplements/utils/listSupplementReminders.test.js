import { buildSupplementItem, buildSupplementLog } from '../../../../test/wellnessFactories';
import { createPlan } from './doses';
import { listSupplementReminders } from './listSupplementReminders';

const clockTimes = { morning: '08:00', midday: '12:30', evening: '19:00', bedtime: '22:00' };

function listReminders({ items = [buildSupplementItem()], logs = [], localTime = '07:00' }) {
  return listSupplementReminders(createPlan(items, logs), {
    clockTimes,
    nowMs: Date.parse(`2027-01-08T${localTime}`),
  });
}

test('one reminder names every supplement of its time', () => {
  const items = [buildSupplementItem(), buildSupplementItem({ id: 'zinc', name: 'Zinc' })];

  expect(listReminders({ items })[0]).toEqual({
    title: 'Morning supplements',
    body: 'Creatine and Zinc',
    timeMs: Date.parse('2027-01-08T08:00'),
  });
});

test('a taken dose has no reminder', () => {
  expect(listReminders({ logs: [buildSupplementLog()] })[0].timeMs).toBe(
    Date.parse('2027-01-09T08:00'),
  );
});

test('a time that has passed has no reminder', () => {
  expect(listReminders({ localTime: '08:00' })[0].timeMs).toBe(Date.parse('2027-01-09T08:00'));
});

test('a stopped item has no reminders', () => {
  expect(listReminders({ items: [buildSupplementItem({ isStopped: true })] })).toEqual([]);
});

test('schedules at most 44 reminders', () => {
  expect(
    listReminders({ items: [buildSupplementItem({ times: Object.keys(clockTimes) })] }),
  ).toHaveLength(44);
});
