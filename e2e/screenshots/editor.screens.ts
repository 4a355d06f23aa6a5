import { drawConcertPoster } from '../../dev/artwork/signs';
import { getCenter, startDrag } from '../support/EditorDriver';
import { drawLine, drawTiltedSign, SIGN_SIZE, TILTED_SIGN_CORNERS } from '../support/photos';
import { test } from './test';

test('a tilted sign from Adjust Image to Font Detail', async ({ app, page, captureScreen }) => {
  const adjustment = { rotationDeg: 4, corners: TILTED_SIGN_CORNERS };
  const photo = drawTiltedSign(adjustment.rotationDeg);
  await app.choosePicture(photo);
  await captureScreen('adjust', app.editor.canvas);

  await app.editor.applyAdjustment(photo, adjustment);
  const corner = await getCenter(app.editor.cornerHandles.first());
  await startDrag(page, corner, { x: corner.x + 20, y: corner.y });
  await page.mouse.move(corner.x, corner.y);
  await captureScreen('adjust-perspective', app.editor.canvas);
  await page.mouse.up();

  await page.getByRole('switch', { name: 'Preview' }).click();
  await captureScreen('adjust-preview', app.getText('This is the corrected image.'));

  await app.pressButton('Next');
  await captureScreen('select-empty', app.editor.canvas);

  await app.editor.selectCorrectedHeadline(photo, adjustment);
  await captureScreen('select', app.getText(/px tall$/));

  await app.pressButton('Identify');
  await captureScreen('results', app.topMatch);

  await app.topMatch.click();
  await captureScreen('font-detail', app.overlay);
});

test('Select Text with warnings', async ({ app, captureScreen }) => {
  await app.choosePicture(drawConcertPoster());
  await app.pressButton('Next');

  await app.editor.selectRegion({ x: 195, y: 375, w: 150, h: 140 }, SIGN_SIZE);
  await captureScreen('select-too-narrow', app.getText(/^Too narrow/));

  await app.editor.selectRegion({ x: 650, y: 610, w: 230, h: 15 }, SIGN_SIZE);
  await app.pressButton('Zoom to selection');
  await captureScreen('select-too-small-zoomed', app.getText(/^Text too small/));
});

test('Select Text with white text on transparency', async ({ app, captureScreen }) => {
  await app.choosePicture(drawLine('Fresh Figs', { font: 'pacifico', color: 'white' }, 'none'));
  await app.pressButton('Next');
  await captureScreen('select-transparent', app.getText(/px tall$/));

  await app.typedTextField.fill('Инжир');
  await captureScreen('select-non-latin', app.getText(/^Only Latin letters/));
});
