import { screen } from '@testing-library/react-native';
import { createTestPlatform } from '../support/createTestPlatform';
import { seedIdentification } from '../support/identificationFixtures';
import { renderApp } from '../support/renderApp';
import { renderResults } from '../support/renderResults';

test.each([
  ['/identifications/deleted-id', 'This identification was deleted'],
  ['/identifications/deleted-id/fonts/f_lobster', 'This identification was deleted'],
  ['/unknown-route', 'Nothing here'],
])('%s shows "%s" and leads Home', async (url, expectedTitle) => {
  const { user, getPathname } = await renderApp(createTestPlatform(), url);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Back to Home' }));

  expect(getPathname()).toBe('/');
});

test('a route to a font that is not in the results leads to Results', async () => {
  const platform = createTestPlatform();
  const { id } = await seedIdentification(platform);
  const { user } = await renderApp(platform, `/identifications/${id}/fonts/f_unknown`);

  await user.press(await screen.findByRole('button', { name: 'Show results' }));

  expect(await screen.findByText('Exact match')).toBeOnTheScreen();
});

test('a render error shows a screen from which the app recovers', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const { user, platform } = await renderResults(createTestPlatform('render_error'));
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();

  platform.searchClient.scenario = 'success';
  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Lobster')).toBeOnTheScreen();
});

test('storage that cannot be read at launch loses nothing and can be read again', async () => {
  const platform = createTestPlatform();
  const { id } = await seedIdentification(platform);
  jest.spyOn(platform.keyValueStorage, 'multiGet').mockRejectedValueOnce(new Error('I/O error'));
  const { user } = await renderApp(platform, `/identifications/${id}`);

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Exact match')).toBeOnTheScreen();
});
