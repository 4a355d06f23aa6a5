import { API_URL } from '../support/addresses';
import { test } from './test';

test('History and Recent', async ({ app, page, context, captureScreen }) => {
  await app.pressButton('History');
  await captureScreen('history-empty', app.getText('No identifications yet'));
  await app.pressButton('Back');

  await page.route(`${API_URL}/matches`, (route) => route.abort(), { times: 1 });
  await app.addLineToHistory('Fresh Figs', { font: 'pacifico', color: '#53276B' }, '#E9DFCB');
  await app.addLineToHistory(
    'Nocturne No. 2',
    { font: 'playfair-display', color: '#F4E9F7' },
    '#2B2350',
  );
  await app.addLineToHistory(
    'CARGO 4712',
    { font: 'saira-stencil-one', color: '#1D1A14' },
    '#E3AB22',
  );
  await app.addLineToHistory('Harbor Bakery', { font: 'lobster', color: '#F6E7C1' }, '#17493F');
  await captureScreen('home-recent', app.getButton('Lobster'));

  await context.setOffline(true);
  await app.addLineToHistory('OPEN UNTIL LATE', { font: 'bebas-neue', color: 'white' }, '#A3212A');
  await app.pressButton('History');
  await captureScreen('history', app.getText('Waiting for connection'));

  await app.swipeLeft(app.historyRows.nth(2));
  await captureScreen('history-swiped', app.getButton('Delete'));

  await app.pressButton('Clear all');
  await captureScreen('history-clear-all', app.getText('Clear all history?'));
});
