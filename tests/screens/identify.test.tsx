import { fireEvent, screen, within } from '@testing-library/react-native';
import { createTestPlatform } from '../support/createTestPlatform';
import { listIdentifications } from '../support/identificationFixtures';
import { launchServices } from '../support/launchServices';
import {
  drawSelection,
  layOutCanvas,
  renderSelectText,
  settleFrames,
} from '../support/renderEditor';

const FIRST_LINE = { x: 100, y: 50, w: 200, h: 50 };
const SECOND_LINE = { x: 100, y: 200, w: 200, h: 30 };
const TYPED_TEXT_LABEL = 'Letters in the selection (optional)';

async function selectFirstLine(platform = createTestPlatform()) {
  const app = await renderSelectText(undefined, platform);
  await drawSelection(FIRST_LINE);
  return app;
}

async function reopenEditor(label: string) {
  const app = await selectFirstLine();
  await app.pressControl('Identify');
  await screen.findByText('Exact match');
  await app.pressControl(label);
  await layOutCanvas();
  return app;
}

test('a line from a gallery image leads to a top match and similar fonts sorted by score', async () => {
  const { pressControl } = await selectFirstLine();

  await pressControl('Identify');

  expect(await screen.findByText('Exact match')).toBeOnTheScreen();
  const scores = screen.getAllByText(/^\d+%$/).map((text) => parseInt(text.props.children));
  expect(scores.length).toBeGreaterThan(5);
  expect(scores).toEqual([...scores].sort((first, second) => second - first));
});

test('with Google Web Fonts picked before Identify, every result carries the Google badge', async () => {
  const { pressControl } = await selectFirstLine();

  await pressControl('Google Web Fonts');
  await pressControl('Identify');

  for (const result of await screen.findAllByTestId('result')) {
    expect(within(result).getByText('Google')).toBeOnTheScreen();
  }
});

test('the category starts as the default from Settings', async () => {
  const platform = createTestPlatform();
  await (await launchServices(platform)).settings.updateSettings({ defaultCategory: 'freemium' });
  const { pressControl, services } = await selectFirstLine(platform);

  await pressControl('Identify');

  expect(listIdentifications(services)).toMatchObject([{ query: { category: 'freemium' } }]);
});

test('Cyrillic letters show the Latin-only message and keep Identify disabled', async () => {
  const { user } = await selectFirstLine();

  await user.type(screen.getByLabelText(TYPED_TEXT_LABEL), 'Привет');

  expect(screen.getByText('Only Latin letters and symbols are supported')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Identify' })).toBeDisabled();
});

test.each([
  [' Cafe\u0301 Łódź ', 'Café Łódź'],
  ['  ', null],
])('the typed letters %j are matched as %j', async (typedText, expectedText) => {
  const { user, pressControl, services } = await selectFirstLine();

  await user.paste(screen.getByLabelText(TYPED_TEXT_LABEL), typedText);
  await pressControl('Identify');

  expect(listIdentifications(services)).toMatchObject([{ query: { typedText: expectedText } }]);
});

test('a double tap on Identify starts one identification', async () => {
  const { services } = await selectFirstLine();

  fireEvent.press(screen.getByText('Identify'));
  fireEvent.press(screen.getByText('Identify'));
  await settleFrames();

  expect(listIdentifications(services)).toHaveLength(1);
});

test('a failed write is reported, leaves no crop, and can be retried', async () => {
  const { pressControl, platform } = await selectFirstLine();
  jest.spyOn(platform.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

  await pressControl('Identify');
  expect(screen.getByText(/^Couldn’t save to this phone/)).toBeOnTheScreen();
  expect(platform.fileStore.files.size).toBe(1);

  await pressControl('Identify');
  expect(await screen.findByText('Exact match')).toBeOnTheScreen();
});

test('Back from Results leads to Home, not into the editor', async () => {
  const { pressControl } = await selectFirstLine();
  await pressControl('Identify');

  await pressControl('Back');

  expect(screen.getByText('Recent')).toBeOnTheScreen();
});

test('Change selection starts from the earlier selection', async () => {
  await reopenEditor('Change selection');

  expect(screen.getByText('50 px tall')).toBeOnTheScreen();
});

test('a changed selection replaces the identification', async () => {
  const { pressControl, services } = await reopenEditor('Change selection');

  await drawSelection(SECOND_LINE);
  await pressControl('Identify');

  expect(listIdentifications(services)).toMatchObject([{ photo: { selection: SECOND_LINE } }]);
});

test('leaving the reopened editor keeps the identification’s photo', async () => {
  const { pressControl, services } = await reopenEditor('Change selection');

  await pressControl('Back');

  const { photo } = listIdentifications(services)[0]!;
  expect(await services.fileStore.hasFile(photo.fileName)).toBe(true);
});

test('Identify another line adds an identification of the same photo', async () => {
  const { pressControl, services } = await reopenEditor('Identify another line');
  const { photo } = listIdentifications(services)[0]!;

  await drawSelection(SECOND_LINE);
  await pressControl('Identify');

  const photos = listIdentifications(services).map((identification) => identification.photo);
  expect(photos).toEqual([{ ...photo, selection: SECOND_LINE }, photo]);
});

test('a stored photo that can no longer be read is reported', async () => {
  const { pressControl, services } = await selectFirstLine();
  await pressControl('Identify');
  await services.fileStore.deleteFile(listIdentifications(services)[0]!.photo.displayFileName);
  await settleFrames();

  await pressControl('Change selection');

  expect(await screen.findByText(/^Couldn’t open this photo/)).toBeOnTheScreen();
});

test('closing the editor while the crop is prepared stores nothing', async () => {
  const { services } = await selectFirstLine();

  fireEvent.press(screen.getByText('Identify'));
  jest.spyOn(services.fileStore, 'getUri').mockImplementationOnce((fileName) => {
    services.editor.closeSession();
    return services.fileStore.getUri(fileName);
  });
  await settleFrames();

  expect(listIdentifications(services)).toEqual([]);
  expect(await services.fileStore.listFileNames()).toEqual([]);
});
