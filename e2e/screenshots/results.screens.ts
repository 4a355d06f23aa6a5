import { API_URL } from '../support/addresses';
import { test } from './test';

const MATCH_TIMEOUT_MS = 20_000;

const SCENARIO_LANDMARKS = {
  closest_match: 'Closest match',
  no_match: /^No match/,
  no_latin_glyphs: /^Only Latin letters/,
  refusal: 'Request refused',
  unavailable: 'Search is unavailable',
};

for (const [scenario, landmark] of Object.entries(SCENARIO_LANDMARKS)) {
  test(`Results in the ${scenario} scenario`, async ({ app, page, captureScreen }) => {
    await page.goto(`/?scenario=${scenario}`);
    await app.submitSample('Script');
    await captureScreen(`results-${scenario.replaceAll('_', '-')}`, app.getText(landmark));
  });
}

test('Results until the timeout', async ({ app, page, captureScreen }) => {
  await page.clock.install();
  await page.goto('/?scenario=timeout');
  await app.submitSample('Script');
  await captureScreen('results-loading', app.getText('Comparing letters…'));

  await page.clock.fastForward(MATCH_TIMEOUT_MS);
  await captureScreen('results-timeout', app.getText('Took too long'));
});

test('Results offline', async ({ app, context, captureScreen }) => {
  await app.pressButton('Stencil sample');
  await app.editor.canvas.waitFor();
  await context.setOffline(true);
  await app.submitUnadjusted();
  await captureScreen('results-offline', app.getText(/^You're offline/));

  await context.setOffline(false);
  await captureScreen('results-stencil', app.topMatch);

  await context.setOffline(true);
  await app.previewTextField.fill('Dock 9');
  await captureScreen('results-offline-preview', app.getText(/^Connect to preview/).first());

  await app.topMatch.click();
  await captureScreen('font-detail-offline', app.getText(/^Connect to compare/));
});

test('Results while the match is refined', async ({ app, page, captureScreen }) => {
  await app.identifySample('Sans serif');
  await app.previewTextField.fill('Hello 2024');
  await captureScreen('results-similar-fonts', app.results.nth(6).locator('img[src*="2024"]'));

  await app.pressButton('Correct letters');
  await captureScreen('results-correct-letters', app.getText('Correct the letters'));
  await app.pressButton('Cancel');

  await app.pressButton('Identify another line');
  await captureScreen('select-another-line', app.editor.canvas);
  await app.pressButton('Back');

  await page.route(`${API_URL}/matches`, (route) => route.abort());
  await app.pressButton('Change selection');
  await captureScreen('select-changed-selection', app.editor.canvas);
  await app.pressButton('Identify');
  await captureScreen('results-changed-selection-failed', app.getText('Back to earlier results'));
  await app.pressButton('Back to earlier results');

  await app.pressButton('Freemium');
  await captureScreen('results-rematch-failed', app.getText(/These are your earlier results/));

  await page.unrouteAll();
  await app.pressButton('Commercial');
  await captureScreen('results-empty-category', app.getText(/^The catalogue has no fonts/));
});
