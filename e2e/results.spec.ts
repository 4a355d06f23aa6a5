import { drawConcertPoster } from '../dev/artwork/signs';
import { CAPTION_REGION, HEADLINE_REGION, SIGN_SIZE } from './support/photos';
import { expect, test } from './support/test';

test('a gallery headline in a starter font comes back as that font, then similar fonts by score', async ({
  app,
}) => {
  await app.choosePicture(drawConcertPoster());
  await app.pressButton('Next');

  await app.editor.selectRegion(HEADLINE_REGION, SIGN_SIZE);
  await app.pressButton('Identify');

  await expect(app.topMatch).toHaveAccessibleName(/^(Exact|Closest) match, Montserrat /);
  const scores = (await app.listResultLabels()).map((label) => Number(/(\d+)%$/.exec(label)![1]));
  expect(scores.length).toBeGreaterThan(5);
  expect(scores).toEqual([...scores].sort((first, second) => second - first));
});

test('with Google Web Fonts, every result carries the Google badge', async ({ app }) => {
  await app.pressButton('Sans serif sample');
  await app.pressButton('Next');

  await app.pressButton('Google Web Fonts');
  await app.pressButton('Identify');

  await expect(app.results.nth(5)).toBeVisible();
  await expect(app.results.filter({ hasNot: app.getText('Google') })).toHaveCount(0);
});

test('typing in the preview field updates every sample', async ({ app }) => {
  await app.submitSample('Script');

  await app.previewTextField.fill('Hello 2024');

  await expect(app.results.nth(5).locator('img[src*="Hello"][src*="2024"]')).toBeVisible();
  await expect(app.results.locator('img:not([src*="2024"])')).toHaveCount(0);
});

test('offline, an identification is saved as a draft and completes on reconnect', async ({
  app,
  context,
}) => {
  await app.pressButton('Stencil sample');
  await expect(app.editor.canvas).toBeVisible();

  await context.setOffline(true);
  await app.submitUnadjusted();
  await expect(app.getText("You're offline – will identify when connected")).toBeVisible();

  await context.setOffline(false);
  await expect(app.topMatch).toHaveAccessibleName(/Saira Stencil One/);
});

test('another category matches again without a new upload', async ({ app, page }) => {
  const postedPaths: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST') postedPaths.push(new URL(request.url()).pathname);
  });
  await app.identifySample('Script');

  await app.pressButton('Freemium');

  await expect(app.topMatch).toHaveAccessibleName(/, (Free|Freemium), /);
  expect(postedPaths).toEqual(['/uploads', '/matches', '/matches']);
});

test('a category without fonts gives that as the reason for no match', async ({ app }) => {
  await app.identifySample('Script');

  await app.pressButton('Commercial');

  await expect(app.getText('The catalogue has no fonts in “Commercial” yet.')).toBeVisible();
});

test('corrected letters are sent to be matched again', async ({ app, page }) => {
  await app.identifySample('Script');

  await app.pressButton('Correct letters');
  await page.getByRole('textbox', { name: 'Letters in the photo' }).fill('Harbor Bakery');
  const matchRequest = page.waitForRequest('**/matches');
  await app.pressButton('Match again');

  expect((await matchRequest).postDataJSON()).toMatchObject({ typedText: 'Harbor Bakery' });
});

for (const [action, expectedRows] of [
  ['Change selection', [/Garamond/]],
  ['Identify another line', [/Garamond/, /Lobster/]],
] as const) {
  test(`${action} leaves ${expectedRows.length} of the photo’s lines in History`, async ({
    app,
  }) => {
    await app.identifySample('Script');

    await app.pressButton(action);
    await app.editor.selectRegion(CAPTION_REGION, SIGN_SIZE);
    await app.pressButton('Identify');
    await expect(app.topMatch).toHaveAccessibleName(/Garamond/);
    await app.pressButton('Back');
    await app.pressButton('History');

    await expect(app.historyRows).toHaveText(expectedRows);
  });
}
