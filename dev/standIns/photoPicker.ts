import type { Files } from '../../src/services/files';
import type { PhotoPicker } from '../../src/services/photoPicker';
import { createCell } from './cell';
import { writeTemporary } from './files';

export interface Jpeg {
  bytes: Uint8Array;
  width: number;
  height: number;
}

export interface PhotoPickerState {
  /** Holds for the camera and the library alike. */
  access: 'granted' | 'denied' | 'unavailable';
}

export const createPhotoPickerStandIn = (
  files: Files,
  choose: (most: number) => Promise<Jpeg[]>,
) => {
  const state = createCell<PhotoPickerState>({ access: 'granted' });

  const service: PhotoPicker = {
    pick: async (source, most) => {
      const { access } = state.get();
      if (access !== 'granted') return access;
      if (most < 1) return [];
      const chosen = await choose(source === 'camera' ? 1 : most);
      return Promise.all(
        chosen.map(async ({ bytes, width, height }) => ({
          temporaryPath: await writeTemporary(files, bytes),
          width,
          height,
        })),
      );
    },
  };

  return { service, state };
};
