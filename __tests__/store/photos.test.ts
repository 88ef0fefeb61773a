import { cpSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import {
  deletePhoto,
  discardPicked,
  photoUri,
  pickPhotos,
} from '../../src/store/photos';
import { deleteVisit } from '../../src/store/visits';
import { startApp } from '../support/app';
import { addCard, choosePhotos, logVisit } from '../support/builders';
import { newDevice } from '../support/device';
import { editVisit } from './actions';
import { fieldErrors, filesIn } from './readings';

const startWithPhotos = async (count: number) => {
  const app = await startApp();
  const id = await addCard(app);
  const picked = await choosePhotos(app, count);
  const visitId = await logVisit(app, id, { photos: picked });
  return { app, id, visitId, picked, photos: await app.rows('photos') };
};

const pathsOf = (photos: { path: string }[]) =>
  photos.map(({ path }) => path).sort();

test('a visit takes five photos, and not six', async () => {
  const { app, id, photos } = await startWithPhotos(5);
  expect(
    await fieldErrors(
      logVisit(app, id, { photos: await choosePhotos(app, 6) }),
    ),
  ).toEqual({
    photos: expect.stringContaining('5 photos'),
  });
  expect(photos).toHaveLength(5);
  expect(filesIn(app, 'documents')).toEqual(pathsOf(photos));
});

test('no file outlives its row', async () => {
  const { app, visitId, photos } = await startWithPhotos(3);
  await app.run(deletePhoto(photos[0]!.id));
  expect(filesIn(app, 'documents')).toEqual(pathsOf(photos.slice(1)));

  await editVisit(app, visitId, {
    photos: [photos[2]!, ...(await choosePhotos(app))],
  });
  const edited = await app.rows('photos');
  expect(edited).toEqual([photos[2], expect.objectContaining({ visitId })]);
  expect(filesIn(app, 'documents')).toEqual(pathsOf(edited));

  await app.run(deleteVisit(visitId));
  expect(filesIn(app, 'documents')).toEqual([]);
});

test('a file that could not be removed goes at the next start', async () => {
  const { app, visitId } = await startWithPhotos(1);
  app.device.faults.fail('files.remove');
  await app.run(deleteVisit(visitId));
  expect(await app.rows('visits')).toEqual([]);
  await app.restart();
  expect(filesIn(app, 'documents')).toEqual([]);
});

test('one file that cannot be removed does not keep the others', async () => {
  const { app, visitId, photos } = await startWithPhotos(3);
  const stuck = pathsOf(photos)[1]!;
  app.device.faults.failWhen(
    (call, [path]) => call === 'files.remove' && String(path).endsWith(stuck),
  );
  await app.run(deleteVisit(visitId));
  expect(filesIn(app, 'documents')).toEqual([stuck]);
});

test('a photo still opens after the documents folder has moved', async () => {
  const { app, picked, photos } = await startWithPhotos(1);
  await app.device.stop();
  const device = newDevice();
  cpSync(app.device.folder, device.folder, { recursive: true });
  const path = fileURLToPath(
    await (await startApp(device)).run(photoUri(photos[0]!)),
  );
  expect(path).toContain(device.folder);
  expect(readFileSync(path)).toEqual(readFileSync(picked[0]!.temporaryPath));
});

test('a form that is abandoned leaves no files, even if the app is killed', async () => {
  const app = await startApp();
  await app.run(discardPicked(await choosePhotos(app, 2)));
  expect(filesIn(app, 'cache')).toEqual([]);
  await choosePhotos(app, 2);
  await app.restart();
  expect([...filesIn(app, 'cache'), ...filesIn(app, 'documents')]).toEqual([]);
});

test('a pick that fails halfway leaves no files', async () => {
  const app = await startApp();
  let moves = 0;
  app.device.faults.failWhen(call => call === 'files.move' && ++moves === 2);
  await expect(choosePhotos(app, 3)).rejects.toThrow('files.move');
  expect(filesIn(app, 'cache')).toEqual([]);
});

test('photos survive a warning, and are saved once it is confirmed', async () => {
  const app = await startApp();
  const id = await addCard(app);
  const typed = { usedUnits: '11', photos: await choosePhotos(app, 2) };
  await expect(logVisit(app, id, typed)).rejects.toThrow('below zero');
  await logVisit(app, id, typed, { confirmed: true });
  expect(filesIn(app, 'documents')).toHaveLength(2);
});

test('a denied camera is reported, and the visit saves without photos', async () => {
  const app = await startApp();
  app.device.controls.photoPicker.set({ access: 'denied' });
  expect(await app.run(pickPhotos('camera', 5))).toBe('denied');
  await logVisit(app, await addCard(app));
  expect(await app.rows('visits')).toHaveLength(1);
});
