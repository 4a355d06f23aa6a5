import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking, Share } from 'react-native';
import { listFakeFonts } from '../../dev/fakeSearch/fakeCatalog';
import { createTestPlatform } from '../support/createTestPlatform';
import { createIdentificationInput } from '../support/identificationFixtures';
import { renderApp } from '../support/renderApp';
import { renderFontDetail, renderResults } from '../support/renderResults';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

beforeEach(() => jest.clearAllMocks());

test('a Freemium font shows the license notice, and "Get font" opens the browser', async () => {
  const { user } = await renderFontDetail('Quayside Script');

  await user.press(screen.getByRole('button', { name: 'Get font' }));

  expect(screen.getByText('Check the licence before use.')).toBeOnTheScreen();
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/fonts/quayside-script');
});

test('a Google font shows no license notice', async () => {
  await renderFontDetail('Lobster');

  expect(screen.queryByText('Check the licence before use.')).not.toBeOnTheScreen();
});

test('a publisher address that is not http or https is never opened', async () => {
  const platform = createTestPlatform();
  const results = listFakeFonts('google').map((font) => ({ ...font, sourceUrl: 'tel:5550100' }));
  jest
    .spyOn(platform.searchClient, 'matchFonts')
    .mockResolvedValue({ recognizedText: 'Ab', results });
  const { user } = await renderFontDetail('Lobster', platform);

  await user.press(screen.getByRole('button', { name: 'Get font' }));

  expect(Linking.openURL).not.toHaveBeenCalled();
  expect(screen.getByText('The publisher has no web page on record.')).toBeOnTheScreen();
});

test('shows the preview text that was typed on Results', async () => {
  const { user } = await renderResults();
  await user.type(screen.getByLabelText('Preview text'), ' 50%');

  await user.press(screen.getByText('Exact match'));

  expect(await screen.findByText('To recreate it')).toBeOnTheScreen();
  expect(screen.getByLabelText('“Harbor Bakery 50%” in Lobster')).toBeOnTheScreen();
});

test('the chosen font names the identification in History after a restart', async () => {
  const { user, platform, unmount } = await renderFontDetail('Oleo Script');

  await user.press(screen.getByRole('button', { name: 'Choose' }));
  unmount();
  await renderApp(platform, '/history');

  expect(screen.getByText('Oleo Script')).toBeOnTheScreen();
  expect(screen.getByText('Chosen')).toBeOnTheScreen();
});

test('pressing "Chosen" removes the choice', async () => {
  const { user } = await renderFontDetail('Lobster');
  await user.press(screen.getByRole('button', { name: 'Choose' }));

  await user.press(screen.getByRole('button', { name: 'Chosen' }));

  expect(screen.getByRole('button', { name: 'Choose' })).toBeOnTheScreen();
});

describe('To recreate it', () => {
  test('unmodified text reads 0 and 100%, without a slant', async () => {
    await renderFontDetail('Lobster');

    expect(screen.getByLabelText('Letter spacing (1/1000 em): 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Width: 100%')).toBeOnTheScreen();
    expect(screen.queryByText('Slant')).not.toBeOnTheScreen();
  });

  test('shows the style, letter spacing, width and slant of modified text', async () => {
    await renderFontDetail('Dockhand Stencil');

    expect(screen.getByLabelText('Style: Regular (400)')).toBeOnTheScreen();
    expect(screen.getByLabelText('Letter spacing (1/1000 em): +40')).toBeOnTheScreen();
    expect(screen.getByLabelText('Width: 109%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Slant: 12°')).toBeOnTheScreen();
  });

  test('leaves the width out after perspective correction', async () => {
    const platform = createTestPlatform();
    const { photo } = await createIdentificationInput(platform);
    photo.corners[0] = { x: 8, y: 4 };

    await renderFontDetail('Lobster', platform, { photo });

    expect(screen.getByText('Letter spacing (1/1000 em)')).toBeOnTheScreen();
    expect(screen.queryByText('Width')).not.toBeOnTheScreen();
  });

  test('links to the fonts with the same letters', async () => {
    const { user } = await renderFontDetail('Lobster');

    await user.press(screen.getByRole('link', { name: /Pattaya/ }));

    expect(Linking.openURL).toHaveBeenCalledWith('https://fonts.google.com/specimen/Pattaya');
  });
});

test.each([
  ['Copy font name', 'Lobster', 'Font name copied'],
  ['Copy CSS', expect.stringContaining('font-family: "Lobster"'), 'CSS copied'],
])('"%s" writes to the clipboard and confirms it', async (name, expectedText, confirmation) => {
  const { user } = await renderFontDetail('Lobster');

  await user.press(screen.getByRole('button', { name }));

  expect(setStringAsync).toHaveBeenCalledWith(expectedText);
  expect(await screen.findByText(confirmation)).toBeOnTheScreen();
});

test('shares the name and the link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const { user } = await renderFontDetail('Lobster');

  await user.press(screen.getByRole('button', { name: 'Share' }));

  expect(share).toHaveBeenCalledWith({
    message: 'Lobster\nhttps://fonts.google.com/specimen/Lobster',
  });
});
