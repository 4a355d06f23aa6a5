import { screen } from '@testing-library/react-native';
import { createTestPlatform } from '../support/createTestPlatform';
import { seedIdentification } from '../support/identificationFixtures';
import { setConnected } from '../support/renderApp';
import { listResultLabels, renderResults } from '../support/renderResults';

test('changing the category matches again without a new upload', async () => {
  const { user, platform } = await renderResults();
  const uploadCrop = jest.spyOn(platform.searchClient, 'uploadCrop');

  await user.press(screen.getByRole('button', { name: 'Google Web Fonts' }));
  await screen.findByText('Abril Fatface', { exact: false });

  expect(listResultLabels()).toHaveLength(4);
  expect(uploadCrop).not.toHaveBeenCalled();
});

test('corrected letters are matched again and become the preview text', async () => {
  const { user } = await renderResults();

  await user.press(screen.getByRole('button', { name: 'Correct letters' }));
  await user.clear(screen.getByLabelText('Letters in the photo'));
  await user.type(screen.getByLabelText('Letters in the photo'), 'Harbour Bakery');
  await user.press(screen.getByRole('button', { name: 'Match again' }));

  expect(await screen.findByLabelText('“Harbour Bakery” in Lobster')).toBeOnTheScreen();
});

test('Cyrillic letters cannot be submitted as a correction', async () => {
  const { user } = await renderResults();

  await user.press(screen.getByRole('button', { name: 'Correct letters' }));
  await user.type(screen.getByLabelText('Letters in the photo'), 'Хлеб');

  expect(screen.getByRole('button', { name: 'Match again' })).toBeDisabled();
});

test('a failed attempt keeps the earlier results and their category', async () => {
  const { user, platform } = await renderResults();
  const earlierLabels = listResultLabels();
  platform.searchClient.scenario = 'unavailable';

  await user.press(screen.getByRole('button', { name: 'Google Web Fonts' }));

  expect(
    await screen.findByText('Search is unavailable. These are your earlier results.'),
  ).toBeOnTheScreen();
  expect(listResultLabels()).toEqual(earlierLabels);
  expect(screen.getByRole('button', { name: 'All fonts' })).toBeSelected();
});

test('a category chosen offline is matched after reconnecting', async () => {
  const { user, platform } = await renderResults();
  await setConnected(platform, false);
  await user.press(screen.getByRole('button', { name: 'Google Web Fonts' }));
  expect(screen.getByText("You're offline – will identify when connected")).toBeOnTheScreen();

  await setConnected(platform, true);

  expect(await screen.findByText('4 fonts searched')).toBeOnTheScreen();
});

test('a changed selection that fails leads back to the earlier results', async () => {
  const platform = createTestPlatform();
  const earlier = await seedIdentification(platform);
  platform.searchClient.scenario = 'unavailable';
  const { user } = await renderResults(platform, { replacesId: earlier.id });

  await user.press(screen.getByRole('button', { name: 'Back to earlier results' }));

  expect(await screen.findByText('Exact match')).toBeOnTheScreen();
});

test.each(['Change selection', 'Identify another line'])('"%s" opens Select Text', async (name) => {
  const { user, getPathname } = await renderResults();

  await user.press(screen.getByRole('button', { name }));

  expect(getPathname()).toBe('/select');
});
