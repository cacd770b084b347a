import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../test/interactions';
import { buildCheckIn } from '../../../../test/readinessFactories';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { addDays, getToday } from '../../../shared/utils/days';
import { CheckInScreen } from './CheckInScreen';
import { ReadinessScreen } from './ReadinessScreen';

const profile = { healthSyncEnabled: true };

describe('CheckInScreen', () => {
  test('updates the score as a rating changes', async () => {
    await renderWithProviders(CheckInScreen);

    await pressButton('Energy: High', 'radio');

    expect(screen.getByLabelText('Readiness 60')).toBeOnTheScreen();
  });

  test('saves while the health store has not answered', async () => {
    const healthStore = { source: 'apple_health', getStatus: () => new Promise(() => {}) };
    const { readRecords } = await renderWithProviders(CheckInScreen, {
      profile,
      services: { healthStore },
    });

    await pressButton('Save check-in');

    expect(await readRecords('checkIns')).toMatchObject([{ readiness: 50, sleepHours: null }]);
  });

  test('does not touch the health store while its setting is off', async () => {
    const healthStore = { source: 'apple_health', getStatus: jest.fn() };

    await renderWithProviders(CheckInScreen, { services: { healthStore } });
    await screen.findByText('Optional. Tap to enter.');

    expect(healthStore.getStatus).not.toHaveBeenCalled();
  });

  test('a cleared prefill stays out of the check-in', async () => {
    const { readRecords } = await renderWithProviders(CheckInScreen, {
      profile,
      settings: { healthNight: 'short' },
    });

    await pressButton('Sleep: 5h 20m');
    await pressButton('Leave it out');
    await pressButton('Save check-in');

    expect(await readRecords('checkIns')).toMatchObject([{ readiness: 50, sleepHours: null }]);
  });

  test('accepts hours typed with a decimal comma', async () => {
    await renderWithProviders(CheckInScreen);

    await pressButton('Sleep: not set');
    await fillField('Hours', '7,5');
    await pressButton('Use this');

    expect(screen.getByText('7h 30m')).toBeOnTheScreen();
  });

  test.each([
    [{ healthStatus: 'unavailable' }, /isn't available on this phone/],
    [{ healthStatus: 'update_required' }, /needs an update/],
    [{ healthNight: 'empty' }, /has nothing for last night/],
  ])('explains the health state %j', async (settings, expectedText) => {
    await renderWithProviders(CheckInScreen, { profile, settings });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('ReadinessScreen', () => {
  test('says that the HRV baseline is being built', async () => {
    await renderWithProviders(ReadinessScreen, {
      records: { checkIns: [buildCheckIn({ date: getToday(), hrvMs: 60 })] },
    });

    expect(await screen.findByText('Building baseline, 0 of 3')).toBeOnTheScreen();
  });

  test("shows a past day's breakdown", async () => {
    await renderWithProviders(ReadinessScreen, {
      records: { checkIns: [buildCheckIn({ date: addDays(getToday(), -1), soreness: 5 })] },
    });

    await pressButton('Previous day');

    expect(await screen.findByText('Very sore')).toBeOnTheScreen();
  });
});
