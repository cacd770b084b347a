import { screen, userEvent } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../test/interactions';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { BodyScreen } from './BodyScreen';

const records = { bodyEntries: [{ date: '2026-01-01', weightKg: 80 }] };

async function saveWeight(text) {
  await screen.findByText('Trend weight');
  await pressButton('Add entry');
  await fillField('Weight', text);
  await pressButton('Save entry');
}

test('saves a weight typed with a decimal comma', async () => {
  await renderWithProviders(BodyScreen, { records });

  await saveWeight('82,5');

  expect(await screen.findByText('Last reading 82.5 kg')).toBeOnTheScreen();
});

test('reads 233 lb back as 233 lb', async () => {
  await renderWithProviders(BodyScreen, { records, profile: { units: 'imperial' } });

  await saveWeight('233');

  expect(await screen.findByText('Last reading 233 lb')).toBeOnTheScreen();
});

test('shows the limit at a weight above 500 kg', async () => {
  await renderWithProviders(BodyScreen, { records });

  await saveWeight('501');

  expect(await screen.findByText('Enter 1 to 500 kg')).toBeOnTheScreen();
});

test('keeps the typed weight when the save fails', async () => {
  const { services } = await renderWithProviders(BodyScreen, { records });
  jest.spyOn(services.keyValueStore, 'setItem').mockImplementation(async (key) => {
    if (key.includes('outbox')) throw new Error('disk full');
  });

  await saveWeight('81');

  expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('81')).toBeOnTheScreen();
});

test('offers to add a measurement that has no readings', async () => {
  await renderWithProviders(BodyScreen, { records });

  await userEvent.press(screen.getByRole('radio', { name: 'Fat' }));

  expect(await screen.findByText('No body fat readings yet')).toBeOnTheScreen();
});
