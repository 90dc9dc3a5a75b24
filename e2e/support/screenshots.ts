import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { PROJECT_ROOT } from '@/dev/scripts/project';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// These rules concern a browser's tab title and keyboard scrolling, which a native app does not have.
const BROWSER_ONLY_RULES = ['document-title', 'scrollable-region-focusable'];
const MAX_CAPTURE_COUNT = 10;

/** Captures until two consecutive images match, so that no transition is caught halfway. */
async function saveStableScreenshot(page: Page, filePath: string): Promise<void> {
  let previousImage: Buffer | undefined;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    const image = await page.screenshot({ path: filePath, animations: 'disabled', fullPage: true });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

/** Writes screenshots/WIDTHxHEIGHT/`name`.png. An axe violation fails the test, which still continues. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const { width, height } = page.viewportSize()!;
  await saveStableScreenshot(
    page,
    path.join(PROJECT_ROOT, 'screenshots', `${width}x${height}`, `${name}.png`),
  );

  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
  expect.soft(descriptions, `accessibility violations on screen ${name}`).toEqual([]);
}
