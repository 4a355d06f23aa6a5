import { screen } from '@testing-library/react-native';
import { createTestPlatform, type TestPlatform } from '../support/createTestPlatform';
import { seedIdentification } from '../support/identificationFixtures';
import { renderApp } from '../support/renderApp';

async function savePreviewText(platform: TestPlatform, text: string) {
  const app = await renderApp(platform, '/settings');
  await app.user.press(screen.getByRole('button', { name: 'Preview text: From the photo' }));
  await app.user.type(screen.getByLabelText('Default preview text'), text);
  await app.user.press(screen.getByRole('button', { name: 'Save' }));
  return app;
}

async function confirmDataDeletion(platform: TestPlatform) {
  const app = await renderApp(platform, '/settings');
  await app.user.press(screen.getByRole('button', { name: 'Delete my data' }));
  await app.user.press(screen.getByRole('button', { name: 'Delete' }));
  return app;
}

test('shows the Latin notice and the copyright disclaimer', async () => {
  await renderApp(createTestPlatform(), '/settings');

  expect(screen.getByText('Typeloupe identifies Latin letters and symbols.')).toBeOnTheScreen();
  expect(screen.getByText(/Every font belongs to its publisher and designer/)).toBeOnTheScreen();
});

test('the default category is kept across a restart', async () => {
  const platform = createTestPlatform();
  const { user, unmount } = await renderApp(platform, '/settings');

  await user.press(screen.getByRole('button', { name: 'Category: All fonts' }));
  await user.press(screen.getByRole('radio', { name: 'Freemium' }));
  unmount();
  await renderApp(platform, '/settings');

  expect(screen.getByRole('button', { name: 'Category: Freemium' })).toBeOnTheScreen();
});

test('the default preview text takes at most 40 characters', async () => {
  await savePreviewText(createTestPlatform(), 'a'.repeat(41));

  expect(await screen.findByLabelText(`Preview text: ${'a'.repeat(40)}`)).toBeOnTheScreen();
});

test('a failed save is reported and keeps the typed text', async () => {
  const platform = createTestPlatform();
  await seedIdentification(platform);
  jest.spyOn(platform.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await savePreviewText(platform, 'Handgloves');

  expect(await screen.findByText(/Couldn’t save to this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Default preview text')).toHaveDisplayValue('Handgloves');
});

describe('Delete my data', () => {
  test('empties History and clears the remote image keys', async () => {
    const platform = createTestPlatform();
    await seedIdentification(platform);

    const { user } = await confirmDataDeletion(platform);
    await screen.findByText('Your data was deleted from this phone and from our server.');
    await user.press(screen.getByRole('button', { name: 'Back' }));
    await user.press(screen.getByRole('button', { name: 'History' }));

    expect(screen.getByText('No identifications yet')).toBeOnTheScreen();
    expect(platform.searchClient.uploadsByKey.size).toBe(0);
    expect(await platform.keyValueStorage.getAllKeys()).toEqual(['settings']);
  });

  test('says so when the request to the server has to wait', async () => {
    const platform = createTestPlatform();
    platform.connectivity.setState({ isConnected: false });

    await confirmDataDeletion(platform);

    expect(
      await screen.findByText(/couldn’t reach our server and will ask it again/),
    ).toBeOnTheScreen();
  });

  test('says so when the records cannot be removed', async () => {
    const platform = createTestPlatform();
    await seedIdentification(platform);
    jest.spyOn(platform.keyValueStorage, 'multiRemove').mockRejectedValue(new Error('I/O error'));

    await confirmDataDeletion(platform);

    expect(await screen.findByText('Your data couldn’t be deleted. Try again.')).toBeOnTheScreen();
  });
});
