import { drawLine } from './support/photos';
import { expect, test } from './support/test';

/** The address of the invented font in freemium-catalog.csv. */
const PUBLISHER_URL = 'https://foundry.example/brush';

test('a Freemium font shows the license notice, and Get font opens the browser', async ({
  app,
  context,
}) => {
  await context.route(PUBLISHER_URL, (route) => route.fulfill({ body: 'Example Foundry' }));
  await app.choosePicture(drawLine('Lemon Grove', { font: 'yellowtail', color: 'navy' }, 'ivory'));
  await app.pressButton('Next');
  await app.pressButton('Freemium');
  await app.pressButton('Identify');

  await app.pressButton(/Example Brush/);
  await expect(app.getText('Check the licence before use.')).toBeVisible();

  await app.pressButton('Get font');
  await expect.poll(() => context.pages().map((page) => page.url())).toContain(PUBLISHER_URL);
});

test('Font Detail lays the fitted letters over the photo', async ({ app }) => {
  await app.identifySample('Script');

  await app.topMatch.click();

  await expect(app.overlay).toBeVisible();
});

test('unmodified lettering is recreated at about its normal width', async ({ app }) => {
  await app.identifySample('Sans serif');

  await app.topMatch.click();

  await expect(app.getText('Width').locator('..')).toHaveText(/^Width(9[7-9]|10[0-3])%$/);
});

test('Copy CSS includes the import line of a Google font', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.identifySample('Script');
  await app.topMatch.click();

  await app.pressButton('Copy CSS');

  await expect(app.getText('CSS copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/@import .*Lobster/);
});
