import { buildClient } from '../../../../test/coachingFactories';
import { buildClientRows } from './clientRows';

const TODAY = '2027-01-08';

function listRowNames(clients, query = '') {
  const rows = buildClientRows(clients.map(buildClient), { query, today: TODAY });
  return rows.map(({ title, client }) => title ?? client.name);
}

test('groups clients by what they need, with invites last', () => {
  const names = listRowNames([
    { name: 'Ann', status: 'pending' },
    { name: 'Ben', program: { daysPerWeek: 3, startDate: TODAY, remainingDayCount: 9 } },
    { name: 'Cas' },
    { name: 'Dee', unreadCount: 1 },
  ]);

  expect(names).toEqual([
    'Needs attention',
    'Dee',
    'Needs a program',
    'Cas',
    'On track',
    'Ben',
    'Invited',
    'Ann',
  ]);
});

test('sorts by the most urgent reason, then further reasons, then name', () => {
  const names = listRowNames([
    { name: 'Ann', unreadCheckInId: 'check-in-1' },
    { name: 'Zoe', unreadCount: 1 },
    { name: 'émile', unreadCount: 1 },
    { name: 'Max', unreadCount: 1, unreadCheckInId: 'check-in-2' },
  ]);

  expect(names).toEqual(['Needs attention', 'Max', 'émile', 'Zoe', 'Ann']);
});

test.each(['zoe', ' O’BRIEN  zo', 'lifter@'])('the query %j finds Zoë', (query) => {
  const clients = [{ name: "Zoë O'Brien", inviteEmail: 'lifter@example.com' }, { name: 'Ben' }];

  expect(listRowNames(clients, query)).toEqual(['Needs a program', "Zoë O'Brien"]);
});
