import { API_URL } from './support/addresses';
import { expect, test } from './support/test';

test('a fresh install has an empty History', async ({ app }) => {
  await app.pressButton('History');

  await expect(app.getText('No identifications yet')).toBeVisible();
});

test('an item deleted by swiping is still absent after a restart', async ({ app, page }) => {
  await app.addLineToHistory('Fresh Figs', { font: 'pacifico', color: 'purple' }, 'ivory');
  await app.addLineToHistory('Old Market', { font: 'abril-fatface', color: 'white' }, 'maroon');
  await app.pressButton('History');
  await expect(app.historyRows).toHaveText([/Abril Fatface/, /Pacifico/]);

  await app.swipeLeft(app.historyRows.first());
  const deletion = page.waitForResponse((response) => response.request().method() === 'DELETE');
  await app.pressButton('Delete');
  await deletion;
  await page.reload();

  await expect(app.historyRows).toHaveText([/Pacifico/]);
});

test('Delete my data empties History and removes the upload from the server', async ({
  app,
  page,
  request,
}) => {
  const matchRequest = page.waitForRequest('**/matches');
  await app.identifySample('Script');
  await app.pressButton('Back');
  await app.pressButton('Settings');

  await app.pressButton('Delete my data');
  await app.pressButton('Delete');
  await expect(
    app.getText('Your data was deleted from this phone and from our server.'),
  ).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('History');

  await expect(app.getText('No identifications yet')).toBeVisible();
  const replayedMatch = await request.fetch(await matchRequest);
  expect(await replayedMatch.json()).toMatchObject({ code: 'upload_not_found' });
});

test('results reopen after a restart without the server, samples included', async ({
  app,
  page,
}) => {
  const storedSample = app.topMatch.locator('img[src^="blob:"]');
  await app.identifySample('Script');
  await expect(storedSample).toBeVisible();

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto('/history');
  await app.historyRows.click();

  await expect(storedSample).toBeVisible();
});
