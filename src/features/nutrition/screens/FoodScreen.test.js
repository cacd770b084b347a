import { screen, waitFor, within } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../test/interactions';
import { buildFood, buildMeal } from '../../../../test/nutritionFactories';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { addDays, getToday } from '../../../shared/utils/days';
import { routes } from '../routes';
import { FoodScreen } from './FoodScreen';

const today = getToday();
const TARGET = {
  id: '2020-01-01',
  kcal: 2200,
  proteinG: 144,
  carbsG: 270,
  fatG: 61,
  method: 'calculated',
  weightKg: 80,
};

function renderFoodTab({ records, ...options } = {}) {
  return renderWithProviders(FoodScreen, {
    routes,
    records: { nutritionTargets: [TARGET], meals: [buildMeal({ date: today })], ...records },
    ...options,
  });
}

async function typeBarcode(barcode) {
  await pressButton('Type the barcode');
  await fillField('Barcode', barcode);
  await pressButton('Look up');
}

test('moves a meal to another slot', async () => {
  await renderFoodTab();
  await pressButton('Rice, 260 kcal');

  await pressButton('Dinner', 'radio');
  await pressButton('Save meal');

  expect(await within(await screen.findByLabelText('Dinner')).findByText('Rice')).toBeOnTheScreen();
});

test('Undo restores a deleted meal', async () => {
  await renderFoodTab();
  await pressButton('Rice, 260 kcal');
  await pressButton('Delete');
  await waitFor(() => expect(screen.queryByText('Rice')).toBeNull());

  await pressButton('Undo');

  expect(await screen.findByText('Rice')).toBeOnTheScreen();
});

test("copies a day to the next one, keeping each meal's slot", async () => {
  const meals = [buildMeal({ date: today }), buildMeal({ date: today, slot: 'dinner' })];
  const { readRecords } = await renderFoodTab({ records: { meals } });

  await pressButton('Copy this day');
  await pressButton(/^Copy to/);

  const copies = (await readRecords('meals')).filter(({ date }) => date === addDays(today, 1));
  expect(copies.map(({ slot }) => slot).sort()).toEqual(['dinner', 'lunch']);
});

test('Undo removes the meals copied from the day before', async () => {
  const meals = [buildMeal({ date: addDays(today, -1) })];
  const { readRecords } = await renderFoodTab({ records: { meals } });
  await pressButton('Copy the day before');

  await pressButton('Undo');

  expect(await readRecords('meals')).toMatchObject(meals);
});

test('adds several foods without leaving search', async () => {
  const items = [buildFood({ id: 'oats' }), buildFood({ id: 'muesli', name: 'Muesli' })];
  await renderFoodTab({ http: { 'GET /foods/common': () => ({ data: { items } }) } });
  await pressButton('Add to breakfast');

  await pressButton('Add Oat flakes');
  await pressButton('Add Muesli');

  expect(await screen.findByText('2 foods · 744 kcal')).toBeOnTheScreen();
});

test("edits one of the user's foods from search", async () => {
  await renderFoodTab({ records: { customFoods: [buildFood()] } });
  await pressButton('Search');
  await pressButton(/^Oat flakes:/);
  await pressButton('Edit this food');

  await fillField('Calories', '380');
  await pressButton('Save food');

  expect(await screen.findByText('380 kcal · 100 g')).toBeOnTheScreen();
});

test('offers a scanned product at its last logged portion', async () => {
  await renderFoodTab({
    records: { meals: [buildMeal({ date: today, name: 'Oat flakes', grams: 80 })] },
    http: { 'GET /foods/barcode/4001234567890': () => ({ data: buildFood() }) },
  });
  await pressButton('Barcode');

  await typeBarcode('4001234567890');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('80');
});

test('finds a product that was scanned before when the server fails', async () => {
  const getProduct = jest.fn(() => ({ status: 503 })).mockReturnValueOnce({ data: buildFood() });
  await renderFoodTab({ http: { 'GET /foods/barcode/4001234567890': getProduct } });
  await pressButton('Barcode');
  await typeBarcode('4001234567890');
  await screen.findByText('Oat flakes');
  await pressButton('Close');

  await typeBarcode('4001234567890');

  expect(await screen.findByText('Oat flakes')).toBeOnTheScreen();
});

test('recalculates the targets from a weight that has moved', async () => {
  const { readRecords } = await renderFoodTab({
    records: { bodyEntries: [{ date: today, weightKg: 75 }] },
  });

  await pressButton(/Your weight is down 5 kg/);
  await pressButton('Save targets');

  expect(await readRecords('nutritionTargets')).toMatchObject([
    TARGET,
    { id: today, method: 'calculated', weightKg: 75, proteinG: 135 },
  ]);
});

test('the calculator says why it gives an underweight user no deficit', async () => {
  await renderFoodTab({ profile: { goal: 'fat_loss' } });
  await pressButton('Nutrition targets');

  await fillField('Weight', '58');

  expect(await screen.findByText(/already low for your height/)).toBeOnTheScreen();
});

test("labels the week chart's line with the target", async () => {
  await renderFoodTab({ records: { nutritionTargets: [{ ...TARGET, kcal: 2134 }] } });

  expect(await screen.findByText('2,134')).toBeOnTheScreen();
});

test('shows no macros for a quick add of calories alone', async () => {
  const meal = buildMeal({ date: today, grams: null, proteinG: 0, carbsG: 0, fatG: 0 });

  await renderFoodTab({ records: { meals: [meal] } });

  expect(await screen.findByRole('button', { name: 'Rice, 260 kcal' })).not.toHaveTextContent(
    /P\s0/,
  );
});
