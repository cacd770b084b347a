/**
 * Opens the Food tab of `account`. Chromium on Linux has no BarcodeDetector, so this installs one
 * that reports the code passed to `showBarcode`.
 */
export async function openFoodTab(phone, account, settings) {
  await phone.page.addInitScript(() => {
    globalThis.BarcodeDetector = class {
      async detect() {
        const rawValue = globalThis.visibleBarcode;
        return rawValue ? [{ format: 'ean_13', rawValue, boundingBox: new DOMRect() }] : [];
      }
    };
  });
  const commonFoodsResponse = phone.page.waitForResponse('**/foods/common', { timeout: 60_000 });
  await phone.launchApp(account, settings);
  await (await commonFoodsResponse).finished();
  await phone.openTab('Food');
}

/** Holds `barcode` in front of the camera, or nothing when it is null. */
export function showBarcode(phone, barcode) {
  return phone.page.evaluate((value) => {
    globalThis.visibleBarcode = value;
  }, barcode);
}

export async function takeMealPhoto(phone) {
  await phone.press('Photo');
  // In a browser, expo-camera reports that it is ready before the first frame arrives.
  await phone.page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  await phone.press('Take photo');
}

/** Answers the next estimate request with the problem `{ status, code }`. */
export function failNextEstimate(phone, problem) {
  return phone.page.route(
    '**/ai/meal',
    (route) => route.fulfill({ status: problem.status, json: problem }),
    { times: 1 },
  );
}

/** Takes three actions from the Food tab. */
export async function quickAddKcal(phone, text) {
  await phone.press('Quick add');
  await phone.fill('Calories', text);
  await phone.press('Add food');
}
