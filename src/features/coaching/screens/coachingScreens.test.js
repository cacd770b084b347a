import { screen, waitFor } from '@testing-library/react-native';
import { buildClient, buildMessage, LINK_ID } from '../../../../test/coachingFactories';
import { USER_ID } from '../../../../test/factories';
import { fillField, pressButton } from '../../../../test/interactions';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { CoachBanner } from '../components/CoachBanner';
import { ClientListScreen } from './ClientListScreen';
import { CoachCheckInScreen } from './CoachCheckInScreen';
import { CoachInboxScreen } from './CoachInboxScreen';

const LINK_PATH = `/coach-links/${LINK_ID}`;
const COACH = { linkId: LINK_ID, name: 'Jordan', unreadCount: 0 };

const createListHandler = (items) => () => ({ data: { items, nextCursor: null } });

function renderClientScreen(component, { coaches = [COACH], http, ...options } = {}) {
  return renderWithProviders(component, {
    ...options,
    http: { 'GET /coach-links/coaches': createListHandler(coaches), ...http },
  });
}

describe('the coach inbox', () => {
  test('shows a refused invite code at its field', async () => {
    const http = {
      'POST /coach-links/preview': () => ({ status: 404, data: { code: 'invalid_invite' } }),
    };
    await renderClientScreen(CoachInboxScreen, { coaches: [], http });

    await fillField('Invite code', 'abcde12345');
    await pressButton('Continue');

    expect(await screen.findByText(/^That code isn't right/)).toBeOnTheScreen();
  });

  test('lists several coaches to choose from', async () => {
    await renderClientScreen(CoachInboxScreen, {
      coaches: [COACH, { linkId: 'other', name: 'Kim', unreadCount: 2 }],
    });

    expect(await screen.findByText('2 new messages')).toBeOnTheScreen();
  });

  test('marks the newest received message as read', async () => {
    const handleReceipt = jest.fn(() => ({ status: 204 }));
    const http = {
      [`GET ${LINK_PATH}/messages`]: createListHandler([
        buildMessage({ id: 'newest' }),
        buildMessage(),
      ]),
      [`POST ${LINK_PATH}/read-receipts`]: handleReceipt,
    };

    await renderClientScreen(CoachInboxScreen, { http });

    await waitFor(() =>
      expect(handleReceipt.mock.calls).toMatchObject([[{ body: { messageId: 'newest' } }]]),
    );
  });

  test('queues a message without a connection', async () => {
    const { readRecords } = await renderClientScreen(CoachInboxScreen);

    await fillField('Message', ' See you Monday ');
    await pressButton('Send');

    expect(await screen.findByText('Will send when online')).toBeOnTheScreen();
    expect(await readRecords('coachMessages')).toMatchObject([{ body: 'See you Monday' }]);
  });
});

describe('the weekly check-in', () => {
  const options = {
    params: { linkId: LINK_ID },
    profile: { units: 'imperial' },
    records: { bodyEntries: [{ date: '2020-01-01', weightKg: 81.6466 }] },
  };

  test("prefills the latest weight in the user's unit", async () => {
    await renderClientScreen(CoachCheckInScreen, options);

    expect(await screen.findByLabelText('Weight')).toHaveDisplayValue('180');
  });

  test('stores a weight typed in pounds as kilograms', async () => {
    const { readRecords } = await renderClientScreen(CoachCheckInScreen, options);

    await fillField('Weight', '178,5');
    await pressButton('4', 'radio');
    await pressButton('Send check-in');

    expect(await readRecords('coachCheckIns')).toMatchObject([{ weightKg: 80.9662, adherence: 4 }]);
  });

  test('requires an adherence rating', async () => {
    await renderClientScreen(CoachCheckInScreen, options);

    await pressButton('Send check-in');

    expect(await screen.findByText('Choose from 1 to 5')).toBeOnTheScreen();
  });
});

describe('a pending invite', () => {
  async function openInvite() {
    const invites = [buildClient({ status: 'pending', expiresAt: '2020-01-01T00:00:00.000Z' })];
    await renderWithProviders(ClientListScreen, {
      localValues: { account: { userId: USER_ID, role: 'coach' } },
      http: {
        'GET /coach-links': () => ({ data: { items: [...invites] } }),
        [`POST ${LINK_PATH}/resend`]: () => ({ data: invites[0] }),
        [`DELETE ${LINK_PATH}`]() {
          invites.pop();
          return { status: 204 };
        },
      },
    });
    await pressButton(/client@example.com/);
  }

  test('can be resent', async () => {
    await openInvite();

    await pressButton('Resend invite');

    expect(await screen.findByText('Invite sent to client@example.com')).toBeOnTheScreen();
  });

  test('leaves the list when it is cancelled', async () => {
    await openInvite();

    await pressButton('Cancel invite');

    expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
  });
});

test("Today's banner counts the unread messages of a coach's clients", async () => {
  const clients = [
    buildClient({ unreadCount: 2 }),
    buildClient({ linkId: 'other', unreadCount: 1 }),
  ];

  await renderClientScreen(CoachBanner, {
    coaches: [],
    localValues: { account: { userId: USER_ID, role: 'coach' } },
    http: { 'GET /coach-links': createListHandler(clients) },
  });

  expect(await screen.findByText('3 new messages')).toBeOnTheScreen();
});
