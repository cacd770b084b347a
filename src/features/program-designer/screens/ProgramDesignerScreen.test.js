import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../test/interactions';
import { buildProgram } from '../../../../test/programFactories';
import { readExerciseCatalog } from '../../../../test/readExerciseCatalog';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { ProgramDesignerScreen } from './ProgramDesignerScreen';

async function renderDesigner(options) {
  const handleDesign = jest.fn(() => ({
    data: { ...buildProgram(), reasoning: [], method: 'rules' },
  }));
  const handleSave = jest.fn(({ body }) => ({ status: 201, data: body }));
  await renderWithProviders(ProgramDesignerScreen, {
    localValues: { exerciseCatalog: { items: readExerciseCatalog(['back-squat']) } },
    http: { 'POST /ai/program': handleDesign, 'POST /programs': handleSave },
    ...options,
  });
  return { handleDesign, handleSave };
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

test("saves a client's program without activating it, and goes back", async () => {
  const { handleSave } = await renderDesigner({ params: { isForClient: true } });
  await pressButton('Design program');

  await pressButton('Save program');

  await screen.findByText('Previous screen');
  expect(handleSave.mock.calls[0][0].body.status).toBe('archived');
});
