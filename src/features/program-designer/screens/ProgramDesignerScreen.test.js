import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../test/interactions';
import { buildProgram } from '../../../../test/programFactories';
import { readExerciseCatalog } from '../../../../test/readExerciseCatalog';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { ProgramDesignerScreen } from './ProgramDesignerScreen';

const EXERCISE_IDS = ['back-squat', 'front-squat'];

async function renderDesigner(options) {
  const handleDesign = jest.fn(() => ({
    data: { ...buildProgram(), reasoning: [], method: 'rules' },
  }));
  const handleSave = jest.fn(({ body }) => ({ status: 201, data: body }));
  await renderWithProviders(ProgramDesignerScreen, {
    localValues: { exerciseCatalog: { items: readExerciseCatalog(EXERCISE_IDS) } },
    http: { 'POST /ai/program': handleDesign, 'POST /programs': handleSave },
    ...options,
  });
  return { handleDesign, handleSave };
}

async function openSwapPicker() {
  await pressButton('Design program');
  await pressButton('w1d1, upcoming');
  await pressButton(/Back Squat/);
}

async function renderSwappedPreview() {
  const handlers = await renderDesigner({ profile: { equipment: [] } });
  await openSwapPicker();
  await pressButton('Front Squat');
  await pressButton('Back');
  return handlers;
}

test('prefills the request from the profile', async () => {
  const profile = { goal: 'fat_loss', experience: 'beginner', equipment: ['kettlebell'] };
  const { handleDesign } = await renderDesigner({ profile });

  await pressButton('Design program');

  await screen.findByText('Basics');
  expect(handleDesign.mock.calls[0][0].body).toMatchObject({ ...profile, daysPerWeek: 3 });
});

test('shows an error at preferences that are too long', async () => {
  await renderDesigner();
  await fillField('Preferences', 'a'.repeat(501));

  await pressButton('Design program');

  expect(await screen.findByText('Use at most 500 characters')).toBeOnTheScreen();
});

test("tells a coach that a client's design starts from the coach's profile", async () => {
  await renderDesigner({ params: { isForClient: true } });

  expect(await screen.findByText(/start from your own profile/)).toBeOnTheScreen();
});

test("saves a client's program without activating it, and goes back", async () => {
  const { handleSave } = await renderDesigner({ params: { isForClient: true } });
  await pressButton('Design program');

  await pressButton('Save program');

  await screen.findByText('Previous screen');
  expect(handleSave.mock.calls[0][0].body.status).toBe('archived');
});

test("suggests swaps for the form's equipment, not the profile's", async () => {
  await renderDesigner({ profile: { equipment: [] } });
  await pressButton('Full gym', 'radio');

  await openSwapPicker();

  expect(await screen.findByText('Suggested swaps')).toBeOnTheScreen();
});

test.each(['Change answers', 'Design another version'])(
  '"%s" asks before it discards a swap',
  async (label) => {
    await renderSwappedPreview();

    await pressButton(label);

    expect(await screen.findByText('Discard your swaps?')).toBeOnTheScreen();
  },
);

test('designs another version once discarding the swaps is confirmed', async () => {
  const { handleDesign } = await renderSwappedPreview();
  await pressButton('Design another version');

  await pressButton('Discard swaps');

  await waitFor(() => expect(handleDesign).toHaveBeenCalledTimes(2));
});
