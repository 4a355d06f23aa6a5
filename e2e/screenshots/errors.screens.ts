import { test } from './test';

test('the error screens', async ({ app, page, captureScreen }) => {
  await page.goto('/identifications/deleted');
  await captureScreen('error-deleted', app.getText('This identification was deleted'));

  await page.goto('/unknown');
  await captureScreen('error-not-found', app.getText('Nothing here'));

  await page.goto('/?scenario=render_error');
  await app.pressButton('Script sample');
  await app.pressButton('Next');
  await app.pressButton('Identify');
  await captureScreen('error-render', app.getText('Something went wrong'));
});
