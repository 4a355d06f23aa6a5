import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestPlatform } from '../support/createTestPlatform';
import { seedIdentification } from '../support/identificationFixtures';
import { advanceTime, renderApp, setConnected } from '../support/renderApp';
import { getImageUri } from '../support/renderResults';

async function renderHistoryWithTwoItems() {
  const platform = createTestPlatform();
  await seedIdentification(platform, { category: 'commercial' });
  await seedIdentification(platform);
  return { ...(await renderApp(platform, '/history')), platform };
}

test('a fresh install shows "No identifications yet" in History', async () => {
  const { user } = await renderApp(createTestPlatform());

  await user.press(screen.getByRole('button', { name: 'History' }));

  expect(screen.getByText('No identifications yet')).toBeOnTheScreen();
});

test('lists the top match, time and category of each identification, newest first', async () => {
  await renderHistoryWithTwoItems();

  const [newestRow, oldestRow] = screen.getAllByTestId('history-row');

  expect(newestRow).toHaveTextContent(/Lobster.*\d:\d\d.* · All fonts/);
  expect(oldestRow).toHaveTextContent(/Marzipan Brush.* · Commercial/);
});

test.each([
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-07', 'Thursday, 7 January'],
  ['2026-12-31', '31 December 2026'],
])('on 2027-01-09, the identifications of %s share the heading "%s"', async (date, heading) => {
  const platform = createTestPlatform();
  jest.useFakeTimers({ now: new Date(`${date}T08:00`) });
  await seedIdentification(platform);
  await seedIdentification(platform);
  jest.setSystemTime(new Date('2027-01-09T12:00'));
  await seedIdentification(platform);

  await renderApp(platform, '/history');

  expect(screen.getAllByRole('heading', { name: heading })).toHaveLength(1);
});

test('deleting one of two items leaves the other, also after a restart', async () => {
  const { platform, unmount } = await renderHistoryWithTwoItems();
  // Jest cannot run the swipe that reveals this button; the end-to-end tests do.
  const [deleteButton] = screen.getAllByLabelText('Delete', { includeHiddenElements: true });

  await act(async () => fireEvent.press(deleteButton!));
  await advanceTime(0);
  unmount();
  await renderApp(platform, '/history');

  expect(screen.getByTestId('history-row')).toHaveTextContent(/Marzipan Brush/);
});

test('a screen reader deletes an item through its accessibility action', async () => {
  await renderHistoryWithTwoItems();

  fireEvent(screen.getByRole('button', { name: /Lobster/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime(0);

  expect(screen.queryByText('Lobster')).not.toBeOnTheScreen();
});

test('an item that cannot be deleted stays, and the failure is reported', async () => {
  const { platform } = await renderHistoryWithTwoItems();
  jest.spyOn(platform.keyValueStorage, 'multiRemove').mockRejectedValue(new Error('I/O error'));

  fireEvent(screen.getByRole('button', { name: /Lobster/ }), 'accessibilityAction');

  expect(await screen.findByText('Couldn’t delete. Try again.')).toBeOnTheScreen();
  expect(screen.getByText('Lobster')).toBeOnTheScreen();
});

test('Clear all empties History after confirmation', async () => {
  const { user } = await renderHistoryWithTwoItems();

  await user.press(screen.getByRole('button', { name: 'Clear all' }));
  await user.press(screen.getByRole('button', { name: 'Clear history' }));

  expect(await screen.findByText('No identifications yet')).toBeOnTheScreen();
});

test('canceling Clear all keeps every item', async () => {
  const { user } = await renderHistoryWithTwoItems();

  await user.press(screen.getByRole('button', { name: 'Clear all' }));
  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.getAllByTestId('history-row')).toHaveLength(2);
});

test('a queued row shows its top match after reconnecting', async () => {
  const platform = createTestPlatform();
  platform.connectivity.setState({ isConnected: false });
  await seedIdentification(platform);
  await renderApp(platform, '/history');
  expect(screen.getByText('Waiting for connection')).toBeOnTheScreen();

  await setConnected(platform, true);

  expect(await screen.findByText('Lobster')).toBeOnTheScreen();
});

test('a failed row names the failure and can be retried', async () => {
  const platform = createTestPlatform('unavailable');
  await seedIdentification(platform);
  const { user } = await renderApp(platform, '/history');
  expect(screen.getByText('Search is unavailable')).toBeOnTheScreen();

  platform.searchClient.scenario = 'success';
  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Lobster')).toBeOnTheScreen();
});

test('results reopen offline after a restart, with their samples', async () => {
  const platform = createTestPlatform();
  await seedIdentification(platform);
  platform.connectivity.setState({ isConnected: false });
  const { user } = await renderApp(platform, '/history');

  await user.press(screen.getByText('Lobster'));
  await screen.findByText('Exact match');

  const sample = platform.fileStore.readUri(getImageUri('“Harbor Bakery” in Oleo Script'));
  expect(Buffer.from(sample).toString()).toBe('Harbor Bakery in Oleo Script');
});
