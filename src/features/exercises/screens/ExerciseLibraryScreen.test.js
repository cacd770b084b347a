import { FlashList } from '@shopify/flash-list';
import { screen, userEvent, within } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../test/interactions';
import { readExerciseCatalog } from '../../../../test/readExerciseCatalog';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { buildSession, buildSet } from '../../../../test/trainingFactories';
import { BackgroundTasks } from '../BackgroundTasks';
import { routes } from '../routes';
import { ExerciseLibraryScreen } from './ExerciseLibraryScreen';

const items = readExerciseCatalog(['back-squat', 'face-pull', 'wall-sit']);

function renderLibrary(options, component = ExerciseLibraryScreen) {
  const localValues = { exerciseCatalog: { etag: '"1"', items } };
  return renderWithProviders(component, { localValues, routes, ...options });
}

test('a category chip hides the other categories', async () => {
  await renderLibrary();
  await screen.findByText('Wall Sit');

  await pressButton('Shoulders', 'checkbox');

  expect(screen.queryByText('Wall Sit')).toBeNull();
});

test('a search that removes rows mounts a new list, which has no stale row indexes', async () => {
  await renderLibrary();
  await screen.findByText('Wall Sit');
  const initialList = screen.UNSAFE_getByType(FlashList);

  await fillField('Search exercises', 'face pull');
  await screen.findByText('Best matches');

  expect(screen.UNSAFE_getByType(FlashList) === initialList).toBe(false);
});

test('Retry downloads a catalog that failed to download', async () => {
  const http = { 'GET /exercises': () => ({ status: 429 }) };
  await renderLibrary({ localValues: {}, http });
  await screen.findByText('Library not downloaded yet');
  http['GET /exercises'] = () => ({ data: { items } });

  await pressButton('Retry');

  expect(await screen.findByText('Wall Sit')).toBeOnTheScreen();
});

test('a stored catalog is refreshed with its ETag', async () => {
  const handleRequest = jest.fn(() => ({ data: { items: items.slice(1) } }));
  const LibraryWithTasks = (props) => (
    <>
      <ExerciseLibraryScreen {...props} />
      <BackgroundTasks />
    </>
  );

  await renderLibrary({ http: { 'GET /exercises': handleRequest } }, LibraryWithTasks);

  expect(await screen.findByText('2 exercises')).toBeOnTheScreen();
  expect(handleRequest.mock.calls[0][0].headers['If-None-Match']).toBe('"1"');
});

test('a search without matches creates an exercise with that name', async () => {
  const { readRecords } = await renderLibrary();
  await fillField('Search exercises', ' Keg Toss ');

  await pressButton('Create exercise');
  await pressButton('Core', 'checkbox');
  await pressButton('Time', 'checkbox');
  await pressButton('Save exercise');

  await screen.findByText('Your exercise');
  expect(await readRecords('customExercises')).toMatchObject([
    { name: 'Keg Toss', category: 'core', trackingType: 'duration', loadType: 'none' },
  ]);
});

test('refuses a custom exercise with the name of an existing one', async () => {
  await renderLibrary();
  await screen.findByText('Wall Sit');
  await pressButton('New exercise');

  await fillField('Name', 'wall-sit');
  await pressButton('Save exercise');

  expect(await screen.findByRole('alert', { name: /already exists/ })).toBeOnTheScreen();
});

test('a removed custom exercise is archived rather than deleted', async () => {
  const exercise = {
    name: 'Keg Toss',
    category: 'core',
    trackingType: 'duration',
    loadType: 'none',
  };
  const { readRecords } = await renderLibrary({ records: { customExercises: [exercise] } });
  await pressButton('Keg Toss');

  await pressButton('Exercise options');
  await pressButton('Remove from library');

  await screen.findByText('Removed');
  expect(await readRecords('customExercises')).toMatchObject([{ isArchived: true }]);
});

test("a chart's range limits the change that it shows", async () => {
  const lifts = [
    { date: '2025-01-06', weightKg: 60 },
    { date: '2025-12-01', weightKg: 95 },
    { date: '2026-01-05', weightKg: 100 },
  ];
  const records = {
    sessions: lifts.map(({ date }) => buildSession({ id: date, date })),
    setEntries: lifts.map((lift) => buildSet({ sessionId: lift.date, ...lift })),
  };
  await renderLibrary({ records });
  await fillField('Search exercises', 'back squat');
  await screen.findByText('Best matches');
  await pressButton('Back Squat');
  await pressButton('Records', 'radio');

  await userEvent.press(within(await screen.findByLabelText('Top weight range')).getByText('3M'));

  expect(screen.getByText('+5 kg')).toBeOnTheScreen();
});
