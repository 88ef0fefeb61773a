import { fromByteArray, toByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import { toFileUri } from './fileUri';

/** Paths are absolute and have no `file://`. A file's folder must exist before it is written. */
export interface Files {
  documentsDir: string;
  /** The system may empty it while the app is not running. */
  cacheDir: string;
  /** The address from which an Image can show the file. */
  imageUri(path: string): Promise<string>;
  /** Null if there is no such file. */
  size(path: string): Promise<number | null>;
  /** The names in a folder, in no set order; none if there is no such folder. */
  list(folder: string): Promise<string[]>;
  /** Also makes its parents. Does nothing if the folder exists. */
  makeFolder(folder: string): Promise<void>;
  /** Copies a file. The destination must not exist. */
  copy(from: string, to: string): Promise<void>;
  /** Renames a file or a folder in one step. The destination must not exist. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, if it exists. */
  remove(path: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Writes UTF-8, replacing the file. */
  writeText(path: string, text: string): Promise<void>;
  /** Creates the file if need be. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file if need be. The bytes never pass through JavaScript. */
  appendFile(path: string, from: string): Promise<void>;
  /** Replaces `to` with the bytes from `start` up to `end`. Rejects if `from` ends sooner. */
  slice(from: string, to: string, start: number, end: number): Promise<void>;
  /** In lower-case hex. */
  sha256(path: string): Promise<string>;
  /** The bytes that the phone can still store. */
  freeSpace(): Promise<number>;
}

const { fs } = BlobUtil;

const sizeOf = async (path: string) => (await fs.stat(path)).size;

const sizeIfAny = async (path: string) =>
  (await fs.exists(path)) ? sizeOf(path) : null;

/** On iOS, copying between streams reports success even when the disk is full. */
const expectSize = async (path: string, expected: number) => {
  const size = await sizeOf(path);
  if (size !== expected) {
    throw new Error(`${path} has ${size} bytes instead of ${expected}`);
  }
};

/** Android would overwrite what iOS refuses to. */
const expectVacant = async (path: string) => {
  if (await fs.exists(path)) throw new Error(`${path} already exists`);
};

export const phoneFiles: Files = {
  documentsDir: fs.dirs.DocumentDir,
  cacheDir: fs.dirs.CacheDir,
  imageUri: async path => toFileUri(path),
  size: sizeIfAny,
  list: async folder => ((await fs.exists(folder)) ? fs.ls(folder) : []),
  // Trying first and looking afterwards stays right when two calls overlap.
  makeFolder: async folder => {
    try {
      await fs.mkdir(folder);
    } catch (error) {
      if (!(await fs.isDir(folder))) throw error;
    }
  },
  remove: async path => {
    try {
      await fs.unlink(path);
    } catch (error) {
      if (await fs.exists(path)) throw error;
    }
  },
  copy: async (from, to) => {
    await expectVacant(to);
    await fs.cp(from, to);
  },
  move: async (from, to) => {
    await expectVacant(to);
    await fs.mv(from, to);
  },
  readBytes: async path => toByteArray(await fs.readFile(path, 'base64')),
  writeText: async (path, text) => {
    await fs.writeFile(path, text, 'utf8');
  },
  appendBytes: async (path, bytes) => {
    await fs.appendFile(path, fromByteArray(bytes), 'base64');
  },
  appendFile: async (path, from) => {
    const [before, added] = await Promise.all([sizeIfAny(path), sizeOf(from)]);
    await fs.appendFile(path, from, 'uri');
    await expectSize(path, (before ?? 0) + added);
  },
  slice: async (from, to, start, end) => {
    // Starting past the end would make iOS read a negative length.
    if (start < 0 || end < start || end > (await sizeOf(from))) {
      throw new RangeError(`${from} has no bytes ${start} to ${end}`);
    }
    await fs.slice(from, to, start, end);
    await expectSize(to, end - start);
  },
  sha256: path => fs.hash(path, 'sha256'),
  freeSpace: async () => {
    const { free: onIos, internal_free: onAndroid } = await fs.df();
    return Number(onIos ?? onAndroid);
  },
};
