import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const LAYOUT_DELAY_MS = 350;
const BLOCKING_IMPACTS = ['serious', 'critical'];

/** A browser scrolls a sheet's frame to a control that is focused before the sheet has slid in. */
function resetSheetOffset(page) {
  return page.locator('[role="dialog"] > *').evaluateAll((frames) => {
    for (const frame of frames) frame.scrollTop = 0;
  });
}

async function saveScreenshot(page, path, subject) {
  await subject?.scrollIntoViewIfNeeded();
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await resetSheetOffset(page);
  await page.screenshot({ path });
}

/**
 * Saves the current screen as `name` at both phone sizes, and checks it with axe. The optional
 * locator `subject` is scrolled into view at each size.
 */
export async function captureScreen({ page }, name, subject) {
  const viewport = page.viewportSize();
  await saveScreenshot(page, `screenshots/${name}.png`, subject);

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const blockingViolations = violations.filter(({ impact }) => BLOCKING_IMPACTS.includes(impact));
  expect
    .soft(
      blockingViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`),
      `axe on ${name}`,
    )
    .toEqual([]);

  await page.setViewportSize(SMALL_VIEWPORT);
  await saveScreenshot(page, `screenshots/320/${name}.png`, subject);
  await page.setViewportSize(viewport);
}
