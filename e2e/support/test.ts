import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

/** Each test gets a fresh install, opened on Home, and fails on an uncaught error in the app. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, browser }, runTest) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await page.goto('/');
    await runTest(new AppDriver(page, browser));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
