import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { pressButton } from '../../../../test/interactions';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { ImportPreviewScreen } from './ImportPreviewScreen';
import { ImportWorkoutsScreen } from './ImportWorkoutsScreen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const FILE = { uri: 'file:///cache/strong.csv', name: 'strong.csv', size: 500 };
const PAST_IMPORT = {
  id: 'import',
  source: 'strong',
  sessionCount: 2,
  setCount: 4,
  firstDate: '2026-03-02',
  lastDate: '2026-03-04',
  createdAt: '2026-03-05T09:00:00.000Z',
};
const LIST_HANDLER = { 'GET /imports/workouts': () => ({ data: { items: [PAST_IMPORT] } }) };

test('cancelling the file picker stays on the screen', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  const { onNavigate } = await renderWithProviders(ImportWorkoutsScreen, { http: LIST_HANDLER });

  await pressButton('Choose a CSV file');

  expect(onNavigate).not.toHaveBeenCalled();
});

test("an undo is not sent while the phone's edits cannot be synced", async () => {
  const undoImport = jest.fn();
  await renderWithProviders(ImportWorkoutsScreen, {
    http: { ...LIST_HANDLER, 'DELETE /imports/workouts/import': undoImport },
  });

  await pressButton('Undo 2 workouts from Strong');
  await pressButton('Undo import');

  expect(await screen.findByText(/Can't reach Tercet/)).toBeOnTheScreen();
  expect(undoImport).not.toHaveBeenCalled();
});

test('a file above 20 MB is refused without an upload', async () => {
  const uploadFile = jest.fn();

  await renderWithProviders(ImportPreviewScreen, {
    params: { file: { ...FILE, size: 21 * 1024 * 1024 } },
    services: { fileStore: { uploadFile } },
  });

  expect(await screen.findByText(/over 20 MB/)).toBeOnTheScreen();
  expect(uploadFile).not.toHaveBeenCalled();
});

test("the chosen date order is sent with the phone's time zone", async () => {
  const problem = { code: 'ambiguous_date_order', line: 2, value: '02/03/2026' };
  const uploadFile = jest.fn().mockResolvedValue({ status: 422, data: problem });
  await renderWithProviders(ImportPreviewScreen, {
    params: { file: FILE },
    services: { fileStore: { uploadFile } },
  });

  await pressButton(/^Month first/, 'radio');

  expect(uploadFile.mock.lastCall[0].fields).toEqual({
    dateOrder: 'month_first',
    isDryRun: 'true',
    timeZone: 'Pacific/Auckland',
  });
});
