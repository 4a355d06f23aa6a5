import { test } from './test';

const OVERSIZED_IMAGE = '<svg xmlns="http://www.w3.org/2000/svg" width="16320" height="12240" />';

test('Home before the first identification', async ({ app, context, captureScreen }) => {
  await captureScreen('home-samples', app.getText('Try a sample'));

  await context.grantPermissions([]);
  await app.pressButton('Take photo');
  await captureScreen('home-camera-denied', app.getButton('Open Settings'));

  await app.chooseFile(Buffer.from('not an image'), 'image/png');
  await captureScreen('home-unreadable-image', app.getText(/^Couldn’t open that image/));

  await app.chooseFile(Buffer.from(OVERSIZED_IMAGE), 'image/svg+xml');
  await captureScreen('home-image-too-large', app.getText(/200 megapixels/));
});
