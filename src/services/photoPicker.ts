import type { PhotoSource, PickedPhoto } from '../types/photos';

export interface PhotoPicker {
  /** Resolves to JPEGs, or to none if the user backs out. The caller removes the files. */
  pick(
    source: PhotoSource,
    most: number,
  ): Promise<PickedPhoto[] | 'denied' | 'unavailable'>;
}
