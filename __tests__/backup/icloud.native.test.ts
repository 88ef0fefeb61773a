import NetInfo from '@react-native-community/netinfo';
import { phoneCloudBackup } from '../../src/services/cloud';
import type { Files } from '../../src/services/files';

const UNAVAILABLE = 'Cloud not available — signed out or offline';

const newPhone = () => ({
  /** The sizes of the container's files. A local file's size is its path. */
  container: new Map<string, number>(),
  signedIn: true,
  online: true,
  bytesLost: 0,
  syncsUntilArrival: 3,
  downloads: [] as string[],
});
let mockPhone = newPhone();

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: async () => ({
    isConnected: mockPhone.online,
    isInternetReachable: false,
  }),
}));

// As the library's Swift code behaves.
jest.mock('react-native-cloud-storage', () => {
  const sizeOf = (name: string) => {
    if (!mockPhone.container.has(name)) throw new Error('ERR_FILE_NOT_FOUND');
    return mockPhone.container.get(name);
  };
  const storage = {
    isCloudAvailable: async () => mockPhone.signedIn,
    readdir: async () => [...mockPhone.container.keys()],
    exists: async (name: string) => mockPhone.container.has(name),
    stat: async (name: string) => ({ size: sizeOf(name) }),
    unlink: async (name: string) =>
      sizeOf(name) && mockPhone.container.delete(name),
    uploadFile: async (name: string, from: string) =>
      mockPhone.container.set(name, Number(from) - mockPhone.bytesLost),
    downloadFile: async (name: string, to: string) =>
      mockPhone.downloads.push(`${sizeOf(name)} bytes to ${to}`),
    triggerSync: async (name: string) => {
      if (--mockPhone.syncsUntilArrival > 0)
        throw new Error('ERR_FILE_NOT_DOWNLOADABLE');
      mockPhone.container.delete(`.${name}.icloud`);
      mockPhone.container.set(name, 900);
    },
  };
  return {
    CloudStorage: jest.fn(() => storage),
    CloudStorageProvider: { ICloud: 'icloud' },
    CloudStorageScope: { AppData: 'app_data' },
  };
});

const cloud = phoneCloudBackup({} as Files);
const upload = (madeAt: number) =>
  cloud.upload({ path: '900', bytes: 900, madeAt }, () => {});
const download = async () =>
  cloud.download((await cloud.list())[0]!, '/cache/bundle.tar', () => {});
const addPlaceholder = (madeAt: number) =>
  mockPhone.container.set(`.stampwell-${madeAt}-${madeAt}-900.tar.icloud`, 160);

beforeEach(() => {
  mockPhone = newPhone();
  jest.useFakeTimers();
});

test.each(['signedIn', 'online'] as const)(
  'a phone that is not %s has no cloud',
  async condition => {
    await cloud.connect({ mayAsk: true });
    mockPhone[condition] = false;
    await expect(cloud.connect({ mayAsk: true })).rejects.toThrow(UNAVAILABLE);
  },
);

test('the network check never probes a host', async () => {
  await cloud.connect({ mayAsk: false });
  expect(
    jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.(),
  ).toBe(false);
});

test('a new phone lists a placeholder, and waits for its file', async () => {
  addPlaceholder(5);
  expect(await cloud.lastModified()).toBe(5);
  await Promise.all([download(), jest.runAllTimersAsync()]);
  expect(mockPhone.downloads).toEqual(['900 bytes to /cache/bundle.tar']);
});

test('the wait has an end, and its own message', async () => {
  addPlaceholder(5);
  mockPhone.syncsUntilArrival = Infinity;
  await Promise.all([
    expect(download()).rejects.toThrow('still downloading'),
    jest.runAllTimersAsync(),
  ]);
});

test('pruning removes old placeholders and half-copied files', async () => {
  [1, 2].forEach(addPlaceholder);
  mockPhone.container.set('stampwell-3-3-900.tar', 450).set('Documents', 64);
  await upload(4);
  expect([...mockPhone.container.keys()]).toEqual([
    '.stampwell-2-2-900.tar.icloud',
    'Documents',
    'stampwell-4-4-900.tar',
  ]);
});

test('a short copy is removed, and prunes nothing', async () => {
  [1, 2].forEach(addPlaceholder);
  const before = new Map(mockPhone.container);
  mockPhone.bytesLost = 1;
  await expect(upload(3)).rejects.toThrow('intact');
  expect(mockPhone.container).toEqual(before);
});
