import { test as baseTest, expect } from '@playwright/test';
import { createPhone } from './phone';

export { createAccount, findInMail } from './accounts';
export { expect };

async function providePhone(page, use) {
  const phone = createPhone(page);
  await use(phone);
  expect(phone.consoleErrors).toEqual([]);
}

/** `phone` and `secondPhone` have separate storage. A console error on either fails the test. */
export const test = baseTest.extend({
  phone: ({ page }, use) => providePhone(page, use),

  async secondPhone({ browser }, use) {
    const context = await browser.newContext();
    await providePhone(await context.newPage(), use);
    await context.close();
  },
});
