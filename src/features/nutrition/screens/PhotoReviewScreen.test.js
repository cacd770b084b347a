import { screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync } from 'expo-image-picker';
import { fillField, pressButton } from '../../../../test/interactions';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { BackgroundTasks } from '../BackgroundTasks';
import { PhotoReviewScreen } from './PhotoReviewScreen';

jest.mock('expo-image-picker', () => ({ getPendingResultAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const DESTINATION = { date: '2027-01-05', slot: 'dinner' };
const PHOTO = { ...DESTINATION, id: '00000000-0000-4000-8000-0000000000aa', status: 'queued' };
const ESTIMATE = { name: 'Pasta', grams: 300, kcal: 450, proteinG: 15, carbsG: 75, fatG: 10 };

function createFileStore() {
  return {
    getFileUri: async () => 'file:///documents/meal.jpg',
    uploadFile: async () => ({ status: 201, data: { photoKey: 'key' } }),
    saveFile: jest.fn(),
    deleteFile: jest.fn(),
  };
}

function renderReview(estimateResponse = { data: ESTIMATE }) {
  return renderWithProviders(PhotoReviewScreen, {
    params: { photoId: PHOTO.id },
    localValues: { pendingMealPhotos: [PHOTO] },
    services: { fileStore: createFileStore() },
    http: { 'POST /ai/meal': () => estimateResponse },
  });
}

function mockImageContext(size) {
  const image = {
    ...size,
    saveAsync: async () => ({ uri: 'file:///cache/small.jpg' }),
    release: jest.fn(),
  };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test('labels the estimate as an approximation and not medical advice', async () => {
  await renderReview();

  expect(await screen.findByText('Estimate')).toBeOnTheScreen();
  expect(screen.getByText(/approximations/)).toBeOnTheScreen();
  expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
});

test("labels the dev fake's estimate as a sample", async () => {
  await renderReview({ data: { ...ESTIMATE, isSample: true } });

  expect(await screen.findByText('Sample')).toBeOnTheScreen();
});

test('discarding deletes the file and logs nothing', async () => {
  const { services, readRecords } = await renderReview();
  await fillField('Name', 'Penne');

  await pressButton('Discard photo');
  await pressButton('Discard');

  expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
  expect(services.fileStore.deleteFile).toHaveBeenCalledTimes(1);
  expect(await readRecords('meals')).toEqual([]);
});

test.each([
  [422, 'no_food', 'No food in this photo'],
  [429, 'ai_quota_exceeded', 'No more estimates today'],
  [503, 'ai_unavailable', "Photo estimates aren't available"],
  [504, 'ai_timeout', 'That took too long'],
])('explains a %i %s', async (status, code, expectedTitle) => {
  await renderReview({ status, data: { code } });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('manual entry after a failure keeps the day, slot and photo', async () => {
  const { readRecords } = await renderReview({ status: 502, data: { code: 'ai_failed' } });

  await pressButton('Enter it manually');
  await fillField('Calories', '600');
  await pressButton('Add food');

  expect(await readRecords('meals')).toMatchObject([
    { ...DESTINATION, kcal: 600, photoKey: 'key', aiEstimated: false },
  ]);
});

test('resizes and estimates a photo whose picker outlived the app', async () => {
  getPendingResultAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/large.heic' }],
  });
  const context = mockImageContext({ width: 3024, height: 4032 });
  const estimateMeal = jest.fn(() => ({ data: ESTIMATE }));

  await renderWithProviders(BackgroundTasks, {
    localValues: { mealPhotoPickerDestination: DESTINATION },
    services: { fileStore: createFileStore() },
    http: { 'POST /ai/meal': estimateMeal },
  });

  await waitFor(() => expect(estimateMeal).toHaveBeenCalledTimes(1));
  expect(context.resize).toHaveBeenCalledWith({ height: 1280 });
});
