import { render, screen } from '@testing-library/react-native';
import { createTestServices } from '../test/createTestServices';
import { buildProfile, buildTokens } from '../test/factories';
import { fillField, pressButton } from '../test/interactions';
import { App } from './App';

function renderApp({ changes = [], http, ...options } = {}) {
  const listChanges = () => ({ data: { changes, cursor: '1', hasMore: false, progress: 1 } });
  const services = createTestServices({
    ...options,
    http: { 'GET /sync/changes': listChanges, ...http },
  });
  render(<App services={services} />);
  return services;
}

describe('signed out', () => {
  test('names the problem at each invalid sign-up field', async () => {
    renderApp();

    await pressButton('Get started');
    await fillField('E-mail', 'alex');
    await pressButton('Create account');

    expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
    expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
  });

  test('keeps the typed address when the server is unreachable', async () => {
    renderApp();

    await pressButton('I have an account');
    await fillField('E-mail', 'alex@example.com');
    await fillField('Password', 'correct horse');
    await pressButton('Sign in');

    expect(await screen.findByText(/Can't reach Tercet/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('alex@example.com')).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  test('does not continue without a name', async () => {
    renderApp({ tokens: buildTokens() });

    await pressButton('Continue');

    expect(screen.getByText('Enter your name')).toBeOnTheScreen();
  });

  test('Back keeps an earlier answer', async () => {
    renderApp({ tokens: buildTokens() });

    await fillField('Name', 'Alex');
    await pressButton('Continue');
    await pressButton('Back');

    expect(screen.getByDisplayValue('Alex')).toBeOnTheScreen();
  });
});

describe('signed in', () => {
  const changes = [{ collection: 'profiles', id: 'self', record: buildProfile() }];

  test('a coach has the Coach tab', async () => {
    renderApp({ tokens: buildTokens({ role: 'coach' }), changes });

    expect(await screen.findByRole('tab', { name: 'Coach' })).toBeOnTheScreen();
  });

  test('a reminder stays off when notifications are denied', async () => {
    renderApp({ tokens: buildTokens(), changes, settings: { notificationPermission: 'denied' } });

    await pressButton('Settings');
    await pressButton('Check-in reminder', 'switch');

    expect(
      screen.getByRole('switch', { name: 'Check-in reminder', checked: false }),
    ).toBeOnTheScreen();
    expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
  });

  test("signing out removes the account's data from the phone", async () => {
    const { keyValueStore } = renderApp({ tokens: buildTokens(), changes });

    await pressButton('Settings');
    await pressButton('Sign out');
    await pressButton(/^Sign out/);

    expect(await screen.findByText('Get started')).toBeOnTheScreen();
    expect(await keyValueStore.getAllKeys()).toEqual([]);
  });
});
