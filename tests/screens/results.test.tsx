import { fireEvent, screen, within } from '@testing-library/react-native';
import { createTestPlatform } from '../support/createTestPlatform';
import { launchServices } from '../support/launchServices';
import { advanceTime, setConnected } from '../support/renderApp';
import { getImageUri, listResultLabels, renderResults } from '../support/renderResults';

const AFTER_DEBOUNCE_MS = 500;

test('shows the exact match, then similar fonts in descending order of score', async () => {
  await renderResults();

  expect(listResultLabels().slice(0, 4)).toEqual([
    'Exact match, Lobster Regular, Google, 97%',
    'Oleo Script Regular, Google, 78%',
    'Quayside Script Regular, Freemium, 74%',
    'Marzipan Brush Regular, Commercial, 72%',
  ]);
});

test('calls a top match that scores under 0.85 the closest match', async () => {
  await renderResults(createTestPlatform('closest_match'));

  expect(screen.getByText('Closest match')).toBeOnTheScreen();
  expect(screen.queryByText('Exact match')).not.toBeOnTheScreen();
});

test('says how many fonts of the category were searched', async () => {
  await renderResults(createTestPlatform(), { category: 'freemium' });

  expect(screen.getByText('20 fonts searched')).toBeOnTheScreen();
});

test('every result of the Google Web Fonts category carries the Google badge', async () => {
  await renderResults(createTestPlatform(), { category: 'google' });

  const results = screen.getAllByTestId('result');

  expect(results).toHaveLength(4);
  for (const result of results) expect(within(result).getByText('Google')).toBeOnTheScreen();
});

describe('preview text', () => {
  test('typing "Hello 2024" updates every sample', async () => {
    const { user } = await renderResults();

    await user.clear(screen.getByLabelText('Preview text'));
    await user.type(screen.getByLabelText('Preview text'), 'Hello 2024');
    await advanceTime(AFTER_DEBOUNCE_MS);

    expect(screen.getAllByLabelText(/^“Hello 2024” in /)).toHaveLength(listResultLabels().length);
    expect(getImageUri('“Hello 2024” in Lobster')).toContain(btoa('Hello 2024 in Lobster'));
  });

  test('requests no preview for the intermediate keystrokes', async () => {
    const { user, platform } = await renderResults();
    const getPreviewUrl = jest.spyOn(platform.searchClient, 'getPreviewUrl');

    await user.type(screen.getByLabelText('Preview text'), ' & Café');
    await advanceTime(AFTER_DEBOUNCE_MS);

    const requestedTexts = new Set(getPreviewUrl.mock.calls.map(([{ text }]) => text));
    expect([...requestedTexts]).toEqual(['Harbor Bakery & Café']);
  });

  test('starts as the default preview text when that setting is not empty', async () => {
    const platform = createTestPlatform();
    const { settings } = await launchServices(platform);
    await settings.updateSettings({ defaultPreviewText: 'Hamburgefonstiv' });

    await renderResults(platform);

    expect(screen.getByLabelText('Preview text')).toHaveDisplayValue('Hamburgefonstiv');
  });

  test('refuses Cyrillic and keeps showing samples', async () => {
    const { user } = await renderResults();

    await user.type(screen.getByLabelText('Preview text'), 'Привет');
    await advanceTime(AFTER_DEBOUNCE_MS);

    expect(screen.getByText('Only Latin letters and symbols are supported')).toBeOnTheScreen();
    expect(screen.getByLabelText('“Harbor Bakery” in Lobster')).toBeOnTheScreen();
  });

  test('asks for a connection when new text is typed offline', async () => {
    const { user, platform } = await renderResults();
    await setConnected(platform, false);

    await user.type(screen.getByLabelText('Preview text'), '!');
    await advanceTime(AFTER_DEBOUNCE_MS);

    expect(screen.getAllByText('Connect to preview this text')).toHaveLength(
      listResultLabels().length,
    );
  });

  test('falls back to a live preview when the stored sample does not load', async () => {
    await renderResults();
    const sampleLabel = '“Harbor Bakery” in Lobster';
    expect(getImageUri(sampleLabel)).toMatch(/^file:/);

    fireEvent(screen.getByLabelText(sampleLabel), 'error', { nativeEvent: { error: 'Corrupt' } });

    expect(getImageUri(sampleLabel)).toContain(btoa('Harbor Bakery in Lobster'));
  });
});
