import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { toFileUri } from '../../src/services/fileUri';
import { createPhonePhotoPicker } from '../../src/services/photoPicker';
import { newDevice } from '../support/device';
import { runOn } from '../support/platform';

const mockResize = jest.fn();
const mockSave = jest.fn();

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({ saveAsync: mockSave, release() {} }),
      release() {},
    }),
  },
}));

/** A picker on which the user chooses pictures of these sizes. */
const choosing = async (...sizes: [number, number][]) => {
  jest.resetAllMocks();
  const { files } = newDevice().services;
  const cache = async (name: string) => {
    await files.writeText(`${files.cacheDir}/${name}`, '');
    return toFileUri(`${files.cacheDir}/${name}`);
  };
  const assets = await Promise.all(
    sizes.map(async ([width, height], n) => {
      await cache(`rn_image_picker_lib_temp_${n}.png`);
      return { uri: await cache(`original ${n}.png`), width, height };
    }),
  );
  jest.mocked(request).mockResolvedValue('granted');
  jest.mocked(launchCamera).mockResolvedValue({ assets });
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets });
  mockSave.mockImplementation(async () => ({
    uri: await cache(`small ${mockSave.mock.calls.length}.jpg`),
    width: 30,
    height: 40,
  }));
  return { files, ...createPhonePhotoPicker(files) };
};

test('encodes each picture as JPEG, and shrinks only the large ones', async () => {
  const { pick } = await choosing([4000, 3000], [3000, 4000], [600, 800]);
  await pick('library', 5);

  expect(mockResize.mock.calls).toEqual([
    [{ width: 2000 }],
    [{ height: 2000 }],
  ]);
  expect(mockSave.mock.calls).toEqual(
    Array(3).fill([{ format: 'jpeg', compress: 0.7 }]),
  );
});

test('keeps to the limit, and leaves no original behind', async () => {
  const { pick, files } = await choosing([30, 40], [30, 40]);

  expect(await pick('library', 1)).toEqual([
    { temporaryPath: `${files.cacheDir}/small 1.jpg`, width: 30, height: 40 },
  ]);
  expect(await files.list(files.cacheDir)).toEqual(['small 1.jpg']);
  expect(await pick('library', 0)).toEqual([]);
  expect(launchImageLibrary).toHaveBeenCalledTimes(1);
});

test('leaves nothing behind when one picture cannot be saved', async () => {
  const { pick, files } = await choosing([30, 40], [30, 40]);
  mockSave
    .mockImplementationOnce(mockSave.getMockImplementation()!)
    .mockRejectedValueOnce(new Error('Disk full'));

  await expect(pick('library', 5)).rejects.toThrow('Disk full');
  expect(await files.list(files.cacheDir)).toEqual([]);
});

test.each([
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
] as const)('an iOS camera that is %s never opens', async (status, result) => {
  const { pick } = await choosing();
  jest.mocked(request).mockResolvedValue(status);

  expect(await pick('camera', 5)).toBe(result);
  expect(launchCamera).not.toHaveBeenCalled();
});

test.each([
  ['android', 'camera'],
  ['android', 'library'],
  ['ios', 'library'],
] as const)('%s asks no permission for the %s', async (os, source) => {
  const { pick } = await choosing([30, 40]);
  runOn(os);

  expect(await pick(source, 5)).toHaveLength(1);
  expect(request).not.toHaveBeenCalled();
});

test.each([
  [{ didCancel: true }, []],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [
    { errorCode: 'others', errorMessage: 'No activity' },
    new Error('No activity'),
  ],
] as const)('the response %j gives %p', async (response, result) => {
  const { pick } = await choosing();
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await pick('camera', 5).catch(error => error)).toEqual(result);
});
