import { phoneFiles } from '../../src/services/files';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
    // Every path holds ten bytes, whatever is written to it.
    exists: async () => true,
    stat: async () => ({ size: 10 }),
    appendFile: jest.fn(),
    slice: jest.fn(),
    df: jest.fn(),
  },
}));
const { df } = jest.requireMock<{ fs: { df: jest.Mock } }>(
  'react-native-blob-util',
).fs;

test.each(['copy', 'move'] as const)('%s never overwrites', async method => {
  await expect(phoneFiles[method]('/a', '/b')).rejects.toThrow(
    '/b already exists',
  );
});

test('notices a write that iOS reported but did not make', async () => {
  await expect(phoneFiles.appendFile('/a', '/b')).rejects.toThrow(
    '10 bytes instead of 20',
  );
  await expect(phoneFiles.slice('/a', '/b', 2, 6)).rejects.toThrow(
    '10 bytes instead of 4',
  );
});

test('refuses a slice past the end', async () => {
  await expect(phoneFiles.slice('/a', '/b', 5, 15)).rejects.toThrow(RangeError);
});

test.each([{ free: 4096 }, { internal_free: '4096' }])(
  'reads the free space from %j',
  async report => {
    df.mockResolvedValue(report);
    expect(await phoneFiles.freeSpace()).toBe(4096);
  },
);
