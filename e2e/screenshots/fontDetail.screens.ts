import { API_URL } from '../support/addresses';
import { test } from './test';

const OVERLAY_URL_PATTERN = `${API_URL}/uploads/*/overlays/**`;

test('Font Detail on the fake client', async ({ app, page, context, captureScreen }) => {
  await context.grantPermissions(['clipboard-write']);
  await page.goto('/?scenario=success');
  await app.identifySample('Script');

  await app.topMatch.click();
  await app.pressButton('Choose');
  await captureScreen('font-detail-recreate', app.getText('Same letters as'));

  await app.pressButton('Copy CSS');
  await captureScreen('font-detail-copied', app.getText('CSS copied'));

  await app.pressButton('Back');
  await app.getText('CSS copied').waitFor({ state: 'hidden' });
  await captureScreen('results-chosen', app.topMatch);

  await app
    .getButton(/, Freemium, /)
    .first()
    .click();
  await captureScreen('font-detail-freemium', app.getText('Check the licence before use.'));
});

test('Font Detail without an overlay', async ({ app, page, captureScreen }) => {
  await app.identifySample('Script');

  await page.route(OVERLAY_URL_PATTERN, (route) => route.abort());
  await app.topMatch.click();
  await captureScreen('font-detail-overlay-failed', app.getText('Couldn’t load the comparison.'));

  // A route that is never answered keeps the request pending.
  await page.route(OVERLAY_URL_PATTERN, () => {});
  await app.pressButton('Retry');
  await captureScreen('font-detail-overlay-loading', app.getText('Fitting the letters…'));
});
