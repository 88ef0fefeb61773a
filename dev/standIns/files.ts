import type { Files } from '../../src/services/files';

/** A place to keep files that takes its arguments on trust. */
export interface Disk extends Files {
  kindOf(path: string): Promise<'file' | 'folder' | null>;
}

export const folderOf = (path: string) => path.slice(0, path.lastIndexOf('/'));

const plain = (path: string) => {
  if (!path.startsWith('/')) throw new Error(`${path} is not an absolute path`);
  return path;
};

/** Refuses whatever either phone would. */
export const strictFiles = (disk: Disk): Files => {
  const file = async (path: string) => {
    if ((await disk.kindOf(plain(path))) !== 'file') {
      throw new Error(`No such file: ${path}`);
    }
    return path;
  };
  const writable = async (path: string) => {
    if ((await disk.kindOf(folderOf(plain(path)))) !== 'folder') {
      throw new Error(`No such folder: ${folderOf(path)}`);
    }
    return path;
  };
  const vacant = async (path: string) => {
    if (await disk.kindOf(path)) throw new Error(`${path} already exists`);
    return writable(path);
  };

  return {
    documentsDir: disk.documentsDir,
    cacheDir: disk.cacheDir,
    imageUri: async path => disk.imageUri(plain(path)),
    size: async path => disk.size(plain(path)),
    // Phones promise no order, so code that counts on one should fail here.
    list: async folder => (await disk.list(plain(folder))).sort().reverse(),
    makeFolder: async folder => disk.makeFolder(plain(folder)),
    copy: async (from, to) => disk.copy(await file(from), await vacant(to)),
    move: async (from, to) => {
      if (!(await disk.kindOf(plain(from)))) {
        throw new Error(`No such file or folder: ${from}`);
      }
      return disk.move(from, await vacant(to));
    },
    remove: async path => disk.remove(plain(path)),
    readBytes: async path => disk.readBytes(await file(path)),
    writeText: async (path, text) => disk.writeText(await writable(path), text),
    appendBytes: async (path, bytes) =>
      disk.appendBytes(await writable(path), bytes),
    appendFile: async (path, from) =>
      disk.appendFile(await writable(path), await file(from)),
    slice: async (from, to, start, end) => {
      const size = await disk.size(plain(from));
      if (size === null || start < 0 || end < start || end > size) {
        throw new RangeError(`${from} has no bytes ${start} to ${end}`);
      }
      return disk.slice(from, await writable(to), start, end);
    },
    sha256: async path => disk.sha256(await file(path)),
    freeSpace: () => disk.freeSpace(),
  };
};

export const temporaryPath = ({ cacheDir }: Files) =>
  `${cacheDir}/${crypto.randomUUID()}`;

export const writeTemporary = async (files: Files, bytes: Uint8Array) => {
  const path = temporaryPath(files);
  await files.appendBytes(path, bytes);
  return path;
};
