import { renderPicture } from '../dev/artwork/picture';
import {
  addExifOrientation,
  drawLine,
  drawTiltedSign,
  SIGN_SIZE,
  TILTED_SIGN_CORNERS,
} from './support/photos';
import { expect, test } from './support/test';

/** The pixels are stored a quarter turn counterclockwise from upright. */
const EXIF_ORIENTATION_RIGHT_TOP = 6;

test('a denied camera shows the permission message, and the gallery still works', async ({
  app,
  context,
}) => {
  // Granting a list denies every permission that is not on it.
  await context.grantPermissions([]);

  await app.pressButton('Take photo');
  await expect(app.getText('Camera access needed – enable in Settings')).toBeVisible();

  await app.choosePicture(drawLine('Open', { font: 'lato', color: 'black' }, 'white'));
  await expect(app.getText('Adjust image')).toBeVisible();
});

test('text 15 px tall shows the warning, and Identify is still enabled', async ({ app }) => {
  await app.pressButton('Script sample');
  await app.pressButton('Next');

  await app.editor.selectRegion({ x: 300, y: 700, w: 600, h: 15 }, SIGN_SIZE);

  await expect(app.getText('15 px tall')).toBeVisible();
  await expect(app.getText('Text too small for reliable matching')).toBeVisible();
  await expect(app.getButton('Identify')).toBeEnabled();
});

test('Cyrillic letters show the Latin-only message and keep Identify disabled', async ({ app }) => {
  await app.pressButton('Script sample');
  await app.pressButton('Next');

  await app.typedTextField.fill('Пекарня');

  await expect(app.getText('Only Latin letters and symbols are supported')).toBeVisible();
  await expect(app.getButton('Identify')).toBeDisabled();
});

test('a tilted sign is identified after a 15° rotation and a perspective fix', async ({ app }) => {
  const adjustment = { rotationDeg: 15, corners: TILTED_SIGN_CORNERS };
  const photo = drawTiltedSign(adjustment.rotationDeg);
  await app.choosePicture(photo);

  await app.editor.applyAdjustment(photo, adjustment);
  await expect(app.getText('+15.0°')).toBeVisible();
  await app.pressButton('Next');
  await app.editor.selectCorrectedHeadline(photo, adjustment);
  await app.pressButton('Identify');

  await expect(app.topMatch).toHaveAccessibleName(/Lobster Regular/);
});

test('a photo opens in the orientation that its EXIF data gives', async ({ app, browser }) => {
  const line = drawLine('Old Market', { font: 'abril-fatface', color: 'black' }, 'white');
  const jpeg = await renderPicture(browser, line, 'jpeg');
  await app.chooseFile(addExifOrientation(jpeg, EXIF_ORIENTATION_RIGHT_TOP), 'image/jpeg');

  await app.pressButton('90° left');
  await app.submitUnadjusted();

  await expect(app.topMatch).toHaveAccessibleName(/Abril Fatface/);
});

test('white text on transparency is identified', async ({ app }) => {
  await app.choosePicture(drawLine('Fresh Figs', { font: 'pacifico', color: 'white' }, 'none'));

  await app.submitUnadjusted();

  await expect(app.topMatch).toHaveAccessibleName(/Pacifico/);
});
