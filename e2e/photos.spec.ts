import type { App } from './support/app';
import { expect, test } from './support/appTest';
import {
  attachPhotos,
  chooseFiles,
  photoFiles,
  receipts,
  shownPhotos,
  watchRemovedPhotos,
} from './support/files';
import { setParameter } from './support/phone';
import { deleteEntry, deleteShown, NAILS, startWith } from './support/steps';

const widthOfPhoto = async (app: App) =>
  (await shownPhotos(app).boundingBox())?.width ?? 0;

test.beforeEach(async ({ app }) => {
  await startWith(app, NAILS);
  await app.tap('Log visit');
});

test('a visit takes five photos at most, and their files go with it', async ({
  app,
}) => {
  await chooseFiles(app, 'Take photo', receipts(1));
  await expect(app.button('Photo 1')).toBeVisible();
  await chooseFiles(app, 'Choose photos', receipts(6));
  await expect(app.text('at most 5 photos')).toBeVisible();
  await expect(app.button('Take photo')).toBeDisabled();
  await expect(app.button('Choose photos')).toBeDisabled();
  await app.save();
  await expect(app.row('Photo')).toHaveCount(5);
  expect(await photoFiles(app)).toHaveLength(5);

  await deleteEntry(app, 'Visit');
  await expect.poll(() => photoFiles(app)).toEqual([]);
});

test('the viewer pages by button and by swipe, and zooms', async ({ app }) => {
  await attachPhotos(app, 3);
  const third = await shownPhotos(app).nth(2).getAttribute('src');
  await app.tap('Photo 2');
  await app.tap('Next photo');
  await expect(app.heading('Photo 3 of 3')).toBeVisible();
  await expect(shownPhotos(app)).toHaveAttribute('src', `${third}`);
  await expect(app.button('Next photo')).toBeDisabled();
  await app.tap('Previous photo');

  const picture = shownPhotos(app).locator('..');
  await app.swipe(picture, 150);
  await expect(app.heading('Photo 1 of 3')).toBeVisible();
  await app.swipe(picture, -150);
  await expect(app.heading('Photo 2 of 3')).toBeVisible();

  const fitted = await widthOfPhoto(app);
  await app.tap('Zoom in');
  await expect.poll(() => widthOfPhoto(app)).toBeGreaterThan(2 * fitted);
  await app.tap('Zoom out');
  await expect.poll(() => widthOfPhoto(app)).toBe(fitted);
});

test('deleting a saved photo in the viewer removes its file and keeps the visit', async ({
  app,
}) => {
  await attachPhotos(app, 2);
  await app.save();
  await app.tap('Photo 2');
  await deleteShown(app);
  await expect(app.heading('Photo 1 of 1')).toBeVisible();
  expect(await photoFiles(app)).toHaveLength(1);

  await deleteShown(app);
  await expect(app.row('Visit')).toBeVisible();
  await expect(app.button('Photo 1')).toBeHidden();
  expect(await photoFiles(app)).toEqual([]);
});

test('a photo removed within a form goes only when the form is saved', async ({
  app,
}) => {
  await attachPhotos(app, 3);
  await app.tap('Remove photo 3');
  await app.save();

  await app.row('Visit').click();
  await app.tap('Remove photo 1');
  await app.tap('Back');
  await app.answer('Discard');
  await app.row('Visit').click();
  await app.fill({ Notes: 'Still here' });
  await app.tap('Photo 2');
  await expect(app.heading('Photo 2 of 2')).toBeVisible();
  await deleteShown(app);
  await expect(app.field('Notes')).toHaveValue('Still here');
  await expect(app.row('Photo')).toHaveCount(1);
  expect(await photoFiles(app)).toHaveLength(2);

  await app.save();
  await expect(app.row('Visit')).toContainText('Still here');
  await expect.poll(() => photoFiles(app)).toHaveLength(1);
});

test('a denied camera explains itself, and the visit still saves', async ({
  app,
  page,
}) => {
  await setParameter(page, 'camera', 'denied');
  await app.tap('Take photo');
  await expect(
    app.text('needs the camera to photograph a receipt'),
  ).toBeVisible();
  await app.tap('Choose photos');
  await expect(app.text('needs access to your photos')).toBeVisible();

  const opened = page.waitForEvent('console', message =>
    message.text().includes('open its settings'),
  );
  await app.tap('Open settings');
  await opened;
  await app.save();
  await expect(app.text('10 visits left')).toBeVisible();
});

test('an abandoned form leaves no files', async ({ app }) => {
  await attachPhotos(app, 1);
  const picked = await shownPhotos(app).getAttribute('src');
  const removed = await watchRemovedPhotos(app);
  await app.tap('Back');
  await app.answer('Discard');
  await expect.poll(removed).toContain(picked);
  expect(await photoFiles(app)).toEqual([]);
  await expect(app.text('11 visits left')).toBeVisible();
});
