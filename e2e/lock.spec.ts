import { expect, test } from './support/appTest';
import { receipts } from './support/files';
import { setParameter } from './support/phone';
import { addCard, NAILS, switchAwayAndBack } from './support/steps';

const LOCKED = 'Stampwell is locked';

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await app.goTo('Settings');
  await app.toggle('App lock').click();
  await expect(app.toggle('App lock')).toBeChecked();
  await setParameter(page, 'unlock', 'refused');
  await app.goTo('Cards');
});

test('leaving the app locks it, and unlocking brings back the form and its dialog', async ({
  app,
  page,
}) => {
  await app.tap('Add card');
  await app.fill({ Store: 'Juniper' });
  await app.tap('Back');
  await expect(app.dialog).toBeVisible();
  await switchAwayAndBack(app);
  await app.tap('Unlock');
  await expect(app.heading(LOCKED)).toBeVisible();
  await expect(app.field('Store')).toBeHidden();
  await expect(app.dialog).toBeHidden();

  await setParameter(page, 'unlock', '');
  await app.tap('Unlock');
  await app.answer('Cancel');
  await expect(app.field('Store')).toHaveValue('Juniper');
});

test('a return from the camera does not lock the app', async ({
  app,
  page,
}) => {
  await addCard(app, NAILS);
  await app.tap('Log visit');
  const opening = page.waitForEvent('filechooser');
  await app.tap('Take photo');
  const camera = await opening;
  await switchAwayAndBack(app);
  await camera.setFiles(receipts(1));
  await expect(app.button('Photo 1')).toBeVisible();
  await expect(app.heading(LOCKED)).toBeHidden();
});

test('the app starts locked, unless the phone has lost its passcode', async ({
  app,
  page,
}) => {
  await page.reload();
  await app.heading(LOCKED).waitFor();
  await expect(app.button('Add card')).toBeHidden();

  await app.open('unlock=unavailable');
  await app.goTo('Settings');
  await app.toggle('App lock').click();
  await expect(app.toggle('App lock')).not.toBeChecked();
  await app.toggle('App lock').click();
  await expect(app.toast).toContainText('Set a passcode');
  await expect(app.toggle('App lock')).not.toBeChecked();
});
