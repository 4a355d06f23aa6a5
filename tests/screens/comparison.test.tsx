import { fireEvent, screen } from '@testing-library/react-native';
import { FontSearchError } from '../../src/services/search/FontSearchError';
import { createTestPlatform, type TestPlatform } from '../support/createTestPlatform';
import { seedIdentification } from '../support/identificationFixtures';
import { renderApp, setConnected } from '../support/renderApp';
import { renderFontDetail } from '../support/renderResults';

const OVERLAY_LABEL = 'Lobster laid over your photo';

function failNextOverlay({ searchClient }: TestPlatform, errorCode: string) {
  jest.spyOn(searchClient, 'getOverlay').mockRejectedValueOnce(new FontSearchError(errorCode, ''));
}

function renderLobsterOffline(platform: TestPlatform, id: string) {
  platform.connectivity.setState({ isConnected: false });
  failNextOverlay(platform, 'unavailable');
  return renderApp(platform, `/identifications/${id}/fonts/f_lobster`);
}

test.each([
  { end: 'photo', value: 0, opacity: 0 },
  { end: 'font', value: 1, opacity: 1 },
])('at the $end end of the slider the overlay has opacity $opacity', async ({ value, opacity }) => {
  await renderFontDetail('Lobster');

  fireEvent(await screen.findByLabelText('Blend from photo to font'), 'valueChange', value);

  expect(screen.getByLabelText(OVERLAY_LABEL)).toHaveStyle({ opacity });
});

test('an overlay that was viewed reopens offline after a restart', async () => {
  const { platform, id, unmount } = await renderFontDetail('Lobster');
  await screen.findByLabelText(OVERLAY_LABEL);
  unmount();

  await renderLobsterOffline(platform, id);

  expect(await screen.findByLabelText(OVERLAY_LABEL)).toBeOnTheScreen();
});

test('an overlay that was not viewed waits for a connection', async () => {
  const platform = createTestPlatform();
  const { id } = await seedIdentification(platform);
  await renderLobsterOffline(platform, id);
  expect(await screen.findByText('Connect to compare this font.')).toBeOnTheScreen();

  await setConnected(platform, true);

  expect(await screen.findByLabelText(OVERLAY_LABEL)).toBeOnTheScreen();
});

test('an expired upload is sent again without an error', async () => {
  const platform = createTestPlatform();
  const { id } = await seedIdentification(platform);
  platform.searchClient.uploadsByKey.clear();

  await renderApp(platform, `/identifications/${id}/fonts/f_lobster`);

  expect(await screen.findByLabelText(OVERLAY_LABEL)).toBeOnTheScreen();
});

test('an overlay that failed to load can be retried', async () => {
  const platform = createTestPlatform();
  failNextOverlay(platform, 'unavailable');
  const { user } = await renderFontDetail('Lobster', platform);

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByLabelText(OVERLAY_LABEL)).toBeOnTheScreen();
});

test('says when the letters cannot be fitted', async () => {
  const platform = createTestPlatform();
  failNextOverlay(platform, 'text_not_fitted');

  await renderFontDetail('Lobster', platform);

  expect(
    await screen.findByText('These letters couldn’t be lined up with your photo.'),
  ).toBeOnTheScreen();
});
