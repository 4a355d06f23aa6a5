import type { Locator } from '@playwright/test';
import { test as appTest } from '../support/test';

/** Covers image loads, cross-dissolves and Skia's next frame, which no locator can observe. */
const SETTLE_DELAY_MS = 500;

type CaptureScreen = (name: string, landmark: Locator) => Promise<void>;

/** `captureScreen` scrolls to `landmark` and saves a picture in each color scheme. */
export const test = appTest.extend<{ captureScreen: CaptureScreen }>({
  captureScreen: async ({ page }, runTest, { project }) => {
    await runTest(async (name, landmark) => {
      await landmark.scrollIntoViewIfNeeded();
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await page.screenshot({
          path: `${project.name}-${colorScheme}/${name}.png`,
          animations: 'disabled',
        });
      }
    });
  },
});
