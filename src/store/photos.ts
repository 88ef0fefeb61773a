import type { Thunk } from '.';
import { deleteRow } from '../database/tables';
import type { FormPhoto } from '../types/forms';
import type { PhotoSource, PickedPhoto } from '../types/photos';
import type { Photo } from '../types/records';
import { newId } from '../utils/ids';
import { quietly } from '../utils/promises';
import { change } from './change';

export const isPicked = (photo: FormPhoto) => 'temporaryPath' in photo;

export const pickPhotos =
  (
    source: PhotoSource,
    most: number,
  ): Thunk<Promise<PickedPhoto[] | 'denied' | 'unavailable'>> =>
  async (dispatch, _, { photoPicker, files, scratch, outings }) => {
    const picked = await outings.during(() => photoPicker.pick(source, most));
    if (typeof picked === 'string') return picked;
    // In the scratch folder they are removed even if the app is killed with the form open.
    const moved: PickedPhoto[] = [];
    try {
      for (const photo of picked) {
        const temporaryPath = await scratch.pathFor(`${newId()}.jpg`);
        await files.move(photo.temporaryPath, temporaryPath);
        moved.push({ ...photo, temporaryPath });
      }
      return moved;
    } catch (error) {
      await dispatch(discardPicked([...picked, ...moved]));
      throw error;
    }
  };

/** For when a form closes, saved or not: saving makes its own copies. */
export const discardPicked =
  (photos: PickedPhoto[]): Thunk =>
  (_, __, { files }) =>
    quietly(
      Promise.all(photos.map(photo => files.remove(photo.temporaryPath))),
    );

/** Copies picked photos into the documents folder. To be run within a hold on it. */
export const keepPicked =
  (
    picked: PickedPhoto[],
  ): Thunk<Promise<Omit<Photo, 'visitId' | 'createdAt'>[]>> =>
  async (_, __, { files, photoFolder }) => {
    if (picked.length > 0) await photoFolder.create();
    const kept = [];
    for (const { temporaryPath, width, height } of picked) {
      const path = photoFolder.newPath();
      await files.copy(temporaryPath, photoFolder.locate(path));
      const bytes = (await files.size(photoFolder.locate(path))) ?? 0;
      kept.push({ id: newId(), path, width, height, bytes });
    }
    return kept;
  };

export const photoUri =
  (photo: FormPhoto): Thunk<Promise<string>> =>
  (_, __, { files, photoFolder }) =>
    files.imageUri(
      isPicked(photo) ? photo.temporaryPath : photoFolder.locate(photo.path),
    );

/** Follows a deletion by removing the files of the photos that went with it. */
export const thenSweep =
  (deletion: Thunk<Promise<unknown>>): Thunk =>
  async (dispatch, _, { photoFolder }) => {
    await dispatch(deletion);
    await photoFolder.sweep();
  };

export const deletePhoto = (photoId: string) =>
  thenSweep(
    change(async ({ sql, row }) => {
      await row('visits', (await row('photos', photoId)).visitId);
      await deleteRow(sql, 'photos', photoId);
    }),
  );
