import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { PHOTO_IMPORT } from '../config/limits';
import type { PhotoSource, PickedPhoto } from '../types/photos';
import type { Files } from './files';
import { toPath } from './fileUri';

export interface PhotoPicker {
  /** Resolves to JPEGs, or to none if the user backs out. The caller removes the files. */
  pick(
    source: PhotoSource,
    most: number,
  ): Promise<PickedPhoto[] | 'denied' | 'unavailable'>;
}

/** On Android the picker makes a second copy of each original, and never names it. */
const PICKER_COPY_PREFIX = 'rn_image_picker_lib_temp_';

/**
 * The picker's own resizing leaves a PNG or GIF as one, and when it fails on
 * Android it returns the original, GPS position and all.
 */
const toSmallJpeg = async ({
  uri = '',
  width = 0,
  height = 0,
}: Asset): Promise<PickedPhoto> => {
  const { longestSide, quality } = PHOTO_IMPORT;
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > longestSide) {
    context.resize(
      width > height ? { width: longestSide } : { height: longestSide },
    );
  }
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: quality })
    .finally(() => image.release());
  return {
    temporaryPath: toPath(saved.uri),
    width: saved.width,
    height: saved.height,
  };
};

/** Only iOS's camera needs a permission, and the picker never reports its denial. */
const permissionFor = async (source: PhotoSource) =>
  Platform.OS === 'ios' && source === 'camera'
    ? request(PERMISSIONS.IOS.CAMERA)
    : RESULTS.GRANTED;

export const createPhonePhotoPicker = (files: Files): PhotoPicker => {
  const discard = (paths: string[]) =>
    Promise.allSettled(paths.map(files.remove));

  const discardOriginals = async (assets: Asset[]) => {
    const cached = await files.list(files.cacheDir).catch(() => []);
    await discard([
      ...assets.flatMap(({ uri }) => (uri ? [toPath(uri)] : [])),
      ...cached
        .filter(name => name.startsWith(PICKER_COPY_PREFIX))
        .map(name => `${files.cacheDir}/${name}`),
    ]);
  };

  const convert = async (assets: Asset[]) => {
    const photos: PickedPhoto[] = [];
    try {
      // One at a time, since a decoded original takes 50 MB or more.
      for (const asset of assets) photos.push(await toSmallJpeg(asset));
      return photos;
    } catch (error) {
      await discard(photos.map(photo => photo.temporaryPath));
      throw error;
    }
  };

  return {
    pick: async (source, most) => {
      // To the picker, a limit of 0 means any number.
      if (most < 1) return [];
      const permission = await permissionFor(source);
      if (permission === RESULTS.UNAVAILABLE) return 'unavailable';
      if (permission !== RESULTS.GRANTED) return 'denied';

      const launch = source === 'camera' ? launchCamera : launchImageLibrary;
      const {
        assets = [],
        errorCode,
        errorMessage,
      } = await launch({
        mediaType: 'photo',
        selectionLimit: most,
      });
      if (errorCode === 'permission') return 'denied';
      if (errorCode === 'camera_unavailable') return 'unavailable';
      if (errorCode) throw new Error(errorMessage ?? 'The photo picker failed');
      // Without the system's photo picker, older Androids ignore the limit.
      return convert(assets.slice(0, most)).finally(() =>
        discardOriginals(assets),
      );
    },
  };
};
