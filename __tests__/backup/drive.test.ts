import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { createDriveFolder } from '../../src/services/cloud/drive';
import { createCloudBackup } from '../../src/services/cloud/folder';
import { send } from '../../src/services/cloud/http';
import { newDevice } from '../support/device';
import { failure, startDriveServer, type DriveServer } from './driveServer';
import { google, resetGoogle } from './nativeDoubles';
import { flipBit, no, sha256, UNAVAILABLE } from './support';

jest.mock('react-native-blob-util', () => require('./nativeDoubles').blobUtil);
jest.mock('@react-native-google-signin/google-signin', () =>
  require('./nativeDoubles'),
);
jest.setTimeout(30_000);

const MIB = 1024 * 1024;

let drive: DriveServer;
beforeEach(async () => {
  resetGoogle();
  drive = await startDriveServer();
});
afterEach(() => drive.close());

const connect = async () => {
  const { files } = newDevice().controls;
  const waits: number[] = [];
  const progress: number[] = [];
  const sleep = async (ms: number) => {
    waits.push(Math.floor(ms / 1000));
  };
  const cloud = createCloudBackup(
    'drive',
    () => createDriveFolder(drive.origin, files, sleep),
    no,
  );
  await cloud.connect({ mayAsk: true });
  return {
    cloud,
    waits,
    progress,
    times: async () => (await cloud.list()).map(({ madeAt }) => madeAt),
    /** Resolves to the hash of what was sent. */
    upload: async (madeAt: number, bytes = 1000) => {
      const path = `${files.cacheDir}/${madeAt}.tar`;
      writeFileSync(path, randomBytes(bytes));
      await cloud.upload({ path, madeAt, bytes }, share =>
        progress.push(share),
      );
      return files.sha256(path);
    },
    download: async () => {
      const [newest] = await cloud.list();
      await cloud.download(newest!, `${files.cacheDir}/down.tar`, () => {});
      return sha256(readFileSync(`${files.cacheDir}/down.tar`));
    },
  };
};

/** Lets a mishap strike one request: the nth of those that match. */
const strikeOnce = (
  pattern: RegExp,
  nth: number,
  mishap: DriveServer['mishap'],
) => {
  let seen = 0;
  drive.mishap = (asked, serve) =>
    pattern.test(`${asked.method} ${asked.url}`) &&
    ++seen === nth &&
    mishap(asked, serve);
};

const rangesSent = () =>
  drive.log.flatMap(
    ({ headers }) => headers['content-range']?.split(/[ /]/)[1] ?? [],
  );

test('an empty folder has no backup', async () => {
  const { cloud } = await connect();
  expect(await cloud.list()).toEqual([]);
  expect(await cloud.lastModified()).toBeNull();
});

test('a large file goes up and comes down in pieces', async () => {
  const { upload, download, progress } = await connect();
  const sent = await upload(1, 20 * MIB);
  expect(progress).toEqual([0.4, 0.8]);
  expect(await download()).toBe(sent);
});

test('over several pages, the newest two are kept and other files are left alone', async () => {
  const { cloud, upload, times } = await connect();
  drive.files.set('other', { name: 'notes.txt', bytes: Buffer.from('x') });
  for (const madeAt of [8, 9, 10, 11]) await upload(madeAt);
  expect(await times()).toEqual([11, 10]);
  expect(await cloud.lastModified()).toBe(11);
  expect(drive.files.size).toBe(3);
});

test('an upload that breaks off goes on from what arrived', async () => {
  const { upload, download } = await connect();
  strikeOnce(/^PUT/, 1, (asked, serve) => {
    serve({
      ...asked,
      body: asked.body.subarray(0, MIB),
      headers: {
        ...asked.headers,
        'content-range': `bytes 0-${MIB - 1}/${3 * MIB}`,
      },
    });
    return 'hang up';
  });
  const sent = await upload(1, 3 * MIB);
  expect(rangesSent()).toEqual([
    `0-${3 * MIB - 1}`,
    '*',
    `${MIB}-${3 * MIB - 1}`,
  ]);
  expect(await download()).toBe(sent);
});

test('a lost last reply makes no second file', async () => {
  const { upload } = await connect();
  strikeOnce(/^PUT/, 1, (asked, serve) => serve(asked) && 'hang up');
  await upload(1);
  expect(rangesSent()).toEqual(['0-999', '*']);
  expect(drive.files.size).toBe(1);
});

test('an expired session is started afresh', async () => {
  const { upload, download } = await connect();
  strikeOnce(/^PUT/, 1, () => failure(404, 'notFound'));
  expect(await upload(1)).toBe(await download());
});

describe.each([/^GET .*spaces/, /^POST/, /^PUT/, /alt=media/, /^DELETE/])(
  '%s',
  request => {
    test.each<[string, DriveServer['mishap']]>([
      [
        'an expired token',
        (asked, serve) =>
          Object.assign(drive, { validToken: 'token-2' }) && serve(asked),
      ],
      ['a rate limit', () => failure(403, 'userRateLimitExceeded')],
      ['a 429', () => failure(429, 'rateLimitExceeded')],
      ['a 503 without JSON', () => [503, Buffer.from('<html>')]],
      ['a dropped connection', () => 'hang up'],
    ])('gets past %s', async (_, mishap) => {
      const { upload, download, times } = await connect();
      const struck = jest.fn(mishap);
      strikeOnce(request, 1, struck);
      await upload(1);
      await upload(2);
      expect(await upload(3)).toBe(await download());
      expect(await times()).toEqual([3, 2]);
      expect(struck).toHaveBeenCalled();
    });
  },
);

test.each<[string, DriveServer['mishap'], string, number[]]>([
  [
    'a full Drive',
    () => failure(403, 'storageQuotaExceeded'),
    'storage is full',
    [],
  ],
  ['a refusal', () => failure(403, 'domainPolicy'), UNAVAILABLE, []],
  [
    'a token that never works',
    () => failure(401, 'authError'),
    UNAVAILABLE,
    [],
  ],
  ['sessions that never last', () => failure(404, 'notFound'), UNAVAILABLE, []],
  [
    'a lasting outage',
    () => failure(500, 'backendError'),
    UNAVAILABLE,
    [1, 2, 4, 8],
  ],
  ['a server that keeps nothing', () => [308], UNAVAILABLE, [1, 2, 4, 8]],
  [
    'a bit changed on the way',
    (asked, serve) => serve({ ...asked, body: flipBit(asked.body, 9) }),
    'intact',
    [],
  ],
])(
  '%s ends the upload and costs no backup',
  async (_, mishap, message, expectedWaits) => {
    const { upload, times, waits } = await connect();
    await upload(1);
    await upload(2);
    drive.mishap = (asked, serve) =>
      asked.method === 'PUT' && mishap(asked, serve);

    await expect(upload(3)).rejects.toThrow(message);
    expect(waits).toEqual(expectedWaits);
    drive.validToken = `token-${google.tokenSerial}`;
    expect(await times()).toEqual([2, 1]);
  },
);

test('a request that stalls for a minute is given up', async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const reply = send({ method: 'GET', url: drive.origin });
  jest.advanceTimersByTime(60_000);
  jest.useRealTimers();
  await expect(reply).rejects.toMatchObject({ name: 'AbortError' });
});

test('sign-in asks only for the app folder, once, and only when it may', async () => {
  const { cloud } = await connect();
  await cloud.connect({ mayAsk: true });
  expect(google.asked).toEqual([
    'https://www.googleapis.com/auth/drive.appdata',
  ]);
  expect(await cloud.canDisconnect()).toBe(true);

  await cloud.disconnect();
  expect(await cloud.canDisconnect()).toBe(false);
  await expect(cloud.connect({ mayAsk: false })).rejects.toThrow(UNAVAILABLE);
  await expect(cloud.list()).rejects.toThrow(UNAVAILABLE);
  expect(google.screensShown).toBe(1);
  expect(drive.log).toEqual([]);
});

test.each(['cancels', 'unticks'] as const)(
  'a user who %s the consent is signed out',
  async answer => {
    google.answer = answer;
    await expect(connect()).rejects.toThrow(UNAVAILABLE);
  },
);
