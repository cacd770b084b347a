import { expect } from '@playwright/test';

// Chromium logs every offline request and 4xx response, which flows cause on purpose.
const NETWORK_LOG_PATTERN = /^Failed to load resource/;

/** Wraps `page` with the actions of a person holding a phone. */
export function createPhone(page) {
  const consoleErrors = [];
  page.on('pageerror', (error) => consoleErrors.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
      consoleErrors.push(message.text());
  });

  // Screens beneath the top one, and behind a sheet, stay in the document with aria-hidden.
  const foreground = page.locator(':not([aria-hidden="true"] *)').filter({ visible: true });
  const getControl = (name, role = 'button') => page.getByRole(role, { name, exact: true });
  const getField = (label) =>
    page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')).and(foreground);

  /** Opens the app, signed in to `account` if given. `settings` configures the fakes. */
  async function launchApp(account, settings) {
    const initialValues = {
      devSettings: { apiUrl: process.env.E2E_API_URL, ...settings },
      tokens: account?.tokens ?? null,
    };
    await page.addInitScript((values) => {
      if (location.protocol !== 'http:' || localStorage.getItem('devSettings')) return;
      for (const [key, value] of Object.entries(values))
        localStorage.setItem(key, JSON.stringify(value));
    }, initialValues);
    await page.goto(process.env.E2E_APP_URL);
    if (account) await expect(getControl('Today', 'tab')).toBeVisible({ timeout: 60_000 });
  }

  /** Makes the API unreachable while the network stays up. The app can still be restarted. */
  async function setServerReachable(isReachable) {
    const pattern = `${process.env.E2E_API_URL}/**`;
    await (isReachable ? page.unroute(pattern) : page.route(pattern, (route) => route.abort()));
  }

  return {
    page,
    consoleErrors,
    launchApp,
    restartApp: () => page.reload(),
    resumeApp: () =>
      page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true }))),
    setAirplaneMode: (isEnabled) => page.context().setOffline(isEnabled),
    setServerReachable,
    getControl,
    getField,
    getText: (text) => page.getByText(text, { exact: true }).and(foreground),
    press: (name, role) => getControl(name, role).click(),
    fill: (label, text) => getField(label).fill(text),
    openTab: (name) => getControl(name, 'tab').click(),
    getDevSettings: () => page.evaluate(() => globalThis.tercetDev.getDevSettings()),
    setDevSettings: (settings) =>
      page.evaluate((values) => globalThis.tercetDev.setDevSettings(values), settings),
  };
}
