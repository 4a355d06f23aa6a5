import { screen } from '@testing-library/react-native';
import { REQUEST_TIMEOUT_MS } from '../../src/services/search/sendWithTimeout';
import { createTestPlatform } from '../support/createTestPlatform';
import { getIdentification, seedIdentification } from '../support/identificationFixtures';
import { advanceTime, renderApp, setConnected } from '../support/renderApp';
import { renderResults } from '../support/renderResults';

test('shows a spinner until the results arrive', async () => {
  await renderResults(createTestPlatform('delay'));
  expect(screen.getByRole('progressbar', { name: 'Comparing letters…' })).toBeOnTheScreen();

  await advanceTime(5_000);

  expect(await screen.findByText('Exact match')).toBeOnTheScreen();
});

test('an offline identification is saved as a draft, and is done after reconnecting', async () => {
  const platform = createTestPlatform();
  platform.connectivity.setState({ isConnected: false });
  const { services, id } = await renderResults(platform);
  expect(screen.getByText("You're offline – will identify when connected")).toBeOnTheScreen();
  expect(getIdentification(services, id).progress.status).toBe('draft');

  await setConnected(platform, true);

  expect(await screen.findByText('Exact match')).toBeOnTheScreen();
  expect(getIdentification(services, id).progress.status).toBe('done');
});

test.each([
  ['no_match', 'No match – try cropping tighter or another category'],
  ['no_latin_glyphs', 'Only Latin letters and symbols are supported'],
  ['refusal', 'Code: invalid_request'],
  ['unavailable', 'Search is unavailable'],
] as const)('the %s scenario shows "%s"', async (scenario, expectedText) => {
  await renderResults(createTestPlatform(scenario));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a match that times out can be retried', async () => {
  const { user, platform } = await renderResults(createTestPlatform('timeout'));
  await advanceTime(REQUEST_TIMEOUT_MS);
  expect(screen.getByText('Took too long')).toBeOnTheScreen();

  platform.searchClient.scenario = 'success';
  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Exact match')).toBeOnTheScreen();
});

test('the no-match state says when the category has no fonts', async () => {
  const platform = createTestPlatform('no_match');
  const fontCounts = { all: 60, freemium: 10, commercial: 0, google: 50 };
  jest.spyOn(platform.searchClient, 'getFontCounts').mockResolvedValue(fontCounts);

  await renderResults(platform, { category: 'commercial' });

  expect(screen.getByText('The catalogue has no fonts in “Commercial” yet.')).toBeOnTheScreen();
});

test('results whose file is corrupt can be matched again', async () => {
  const platform = createTestPlatform();
  const { id, match } = await seedIdentification(platform);
  await platform.fileStore.writeText(`${match?.directoryName}/results.json`, '{"trunc');
  const { user } = await renderApp(platform, `/identifications/${id}`);

  await user.press(await screen.findByRole('button', { name: 'Match again' }));

  expect(await screen.findByText('Exact match')).toBeOnTheScreen();
});
