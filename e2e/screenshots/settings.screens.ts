import { test } from './test';

test('Settings and its dialogs', async ({ app, context, captureScreen }) => {
  await app.pressButton('Settings');
  await captureScreen('settings', app.getText('Defaults'));

  await app.getText('Category').click();
  await captureScreen('settings-category', app.getText('Default category'));
  await app.pressButton('Cancel');

  await app.getText('Preview text').click();
  await captureScreen('settings-preview-text', app.getText('Default preview text'));
  await app.pressButton('Cancel');

  await app.pressButton('Delete my data');
  await captureScreen('settings-delete-confirmation', app.getText('Delete your data?'));
  await app.pressButton('Delete');
  await captureScreen('settings-deleted', app.getText(/and from our server\.$/));

  await context.setOffline(true);
  await app.pressButton('Delete my data');
  await app.pressButton('Delete');
  await captureScreen('settings-deletion-queued', app.getText(/will ask it again\.$/));
});
