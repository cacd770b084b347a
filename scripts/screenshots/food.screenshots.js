import { createAccount, test } from '../../e2e/support/fixtures';
import {
  failNextEstimate,
  openFoodTab,
  quickAddKcal,
  showBarcode,
  takeMealPhoto,
} from '../../e2e/support/food';
import { addDays, getToday } from '../../src/shared/utils/days';
import { captureScreen } from './captureScreen';

const BOWL_SVG = `
  <svg width="1400" height="800" viewBox="0 0 350 200" style="background: #8a6a4c">
    <circle cx="175" cy="100" r="92" fill="#e9e4da" />
    <circle cx="175" cy="100" r="78" fill="#fbf7ec" />
    <path d="M176 52l46 16M170 72l58 18M168 93l60 19" stroke="#c98a45" stroke-width="16" stroke-linecap="round" />
    <path d="M150 142h0M174 150h0M162 128h0M196 140h0" stroke="#4f8f3f" stroke-width="28" stroke-linecap="round" />
    <path d="M120 108h0M132 122h0M138 102h0" stroke="#d9483b" stroke-width="17" stroke-linecap="round" />
  </svg>`;

/** Draws a meal, and chooses that picture in the photo picker. */
async function pickDrawnPhoto(phone) {
  const drawingPage = await phone.page.context().newPage();
  await drawingPage.setContent(BOWL_SVG);
  const buffer = await drawingPage.locator('svg').screenshot();
  await drawingPage.close();

  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.press('Choose a photo');
  await (await fileChooser).setFiles({ name: 'bowl.png', mimeType: 'image/png', buffer });
}

test('food diary', async ({ phone }) => {
  await openFoodTab(phone, await createAccount({ persona: 'pro' }));
  await phone.getText('Snacks').waitFor();
  await captureScreen(phone, 'food-day');
  await captureScreen(phone, 'food-week', phone.getControl('Chart', 'radiogroup'));
  await phone.press(/^Oat flakes,/);
  await captureScreen(phone, 'food-edit-meal');
  await phone.press('Copy');
  await captureScreen(phone, 'food-copy');
  await phone.press('Close');
  await phone.press('Choose a day');
  await captureScreen(phone, 'food-calendar');
  await phone.press('Close');
  await quickAddKcal(phone, '1400');
  await captureScreen(phone, 'food-over-target');
  await phone.openTab('Today');
  await captureScreen(phone, 'food-today-card', phone.getText('kcal over'));
});

test('food search', async ({ phone }) => {
  await openFoodTab(phone, await createAccount({ persona: 'pro', profile: { units: 'imperial' } }));
  await phone.press('Add to breakfast');
  await captureScreen(phone, 'food-search-recent');
  await phone.fill('Search foods', 'bananna');
  await phone.getText('Banana chips').waitFor();
  await captureScreen(phone, 'food-search-results');
  await phone.fill('Search foods', 'strawberries');
  await phone.press(/^Strawberries:/);
  await phone.press(/^1 cup ·/, 'radio');
  await captureScreen(phone, 'food-search-portion');
  await phone.press('Close');
  await phone.fill('Search foods', 'xqzzyv');
  await phone.getText('No foods found').waitFor();
  await captureScreen(phone, 'food-search-empty');
  await phone.press('Quick add calories');
  await captureScreen(phone, 'food-search-quick-add');
  await phone.press('Close');
  await phone.setAirplaneMode(true);
  await phone.fill('Search foods', 'cheese');
  await captureScreen(phone, 'food-search-offline');
});

test('barcode', async ({ phone }) => {
  await openFoodTab(phone, await createAccount());
  await phone.getText('Snacks').waitFor();
  await captureScreen(phone, 'food-empty');
  await phone.press('Barcode');
  await captureScreen(phone, 'barcode-scanning');
  await showBarcode(phone, '4001234567890');
  await phone.getControl('Add food').waitFor();
  await showBarcode(phone, null);
  await captureScreen(phone, 'barcode-found');
  await phone.press('Close');
  await phone.setServerReachable(false);
  await phone.press('Type the barcode');
  await phone.fill('Barcode', '5 000000 000001');
  await captureScreen(phone, 'barcode-typed');
  await phone.press('Look up');
  await captureScreen(phone, 'barcode-offline');
  await phone.press('Enter it manually');
  await captureScreen(phone, 'barcode-unknown');
  await phone.press('Save food');
  await captureScreen(phone, 'barcode-unknown-invalid');
});

test('photo meal', async ({ phone }) => {
  await openFoodTab(phone, await createAccount());
  await phone.press('Photo');
  await captureScreen(phone, 'photo-meal-camera');
  await phone.page.route('**/ai/meal', () => {}, { times: 1 });
  await pickDrawnPhoto(phone);
  await phone.getText('Estimating your meal…').waitFor();
  await captureScreen(phone, 'photo-meal-estimating');
  await phone.press('Cancel');
  await captureScreen(phone, 'photo-meal-cancelled');
  await failNextEstimate(phone, { status: 504, code: 'ai_timeout' });
  await phone.press('Retry');
  await captureScreen(phone, 'photo-meal-error', phone.getText('That took too long'));
  await failNextEstimate(phone, { status: 422, code: 'no_food' });
  await phone.press('Retry');
  await phone.getText('No food in this photo').waitFor();
  await captureScreen(phone, 'photo-meal-no-food');
  await phone.press('Take another');
  await pickDrawnPhoto(phone);
  await phone.getField('Name').waitFor();
  await captureScreen(phone, 'photo-meal-review');
  await phone.fill('Name', 'Teriyaki chicken rice bowl with broccoli and cherry tomatoes');
  await phone.press('Save meal');
  await phone.press(/^Teriyaki/);
  await captureScreen(phone, 'photo-meal-saved');
  await phone.press('Close');
  await phone.setAirplaneMode(true);
  await takeMealPhoto(phone);
  await phone.getText('Will estimate when online').waitFor();
  await captureScreen(phone, 'photo-meal-offline');
  await phone.press('Done');
  await captureScreen(phone, 'photo-meal-queued', phone.getText('Will estimate when online'));
  await phone.setDevSettings({ cameraPermission: 'denied' });
  await phone.press('Photo');
  await captureScreen(phone, 'photo-meal-denied');
  await phone.press('Close');
  await phone.press('Barcode');
  await captureScreen(phone, 'barcode-denied');
});

test('nutrition targets', async ({ phone }) => {
  const account = await createAccount({ profile: { units: 'imperial', goal: 'fat_loss' } });
  await account.saveServerRecord('/nutrition-targets', {
    id: addDays(getToday(), -30),
    kcal: 2250,
    proteinG: 150,
    carbsG: 272,
    fatG: 62,
    method: 'calculated',
    weightKg: 83.5,
  });
  await openFoodTab(phone, account);
  await captureScreen(phone, 'targets-offer');
  await phone.press(/^Recalculate/);
  await captureScreen(phone, 'targets-calculator');
  await captureScreen(phone, 'targets-steps', phone.getText(/^New targets apply/));
  await phone.fill('Weight', '125');
  await captureScreen(phone, 'targets-safeguard', phone.getControl('Method', 'radiogroup'));
  await phone.press('Manual', 'radio');
  await captureScreen(phone, 'targets-manual');
});
