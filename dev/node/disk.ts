import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import type { Disk } from '../standIns/files';

const chunk = new Uint8Array(1024 * 1024);

const stat = (path: string) => fs.statSync(path, { throwIfNoEntry: false });

/** Keeps memory flat and the event loop turning, as native file work does. */
const eachChunk = async (
  path: string,
  take: (bytes: Uint8Array) => void,
  start = 0,
  end = Infinity,
) => {
  const file = fs.openSync(path, 'r');
  try {
    const stop = Math.min(end, fs.fstatSync(file).size);
    for (let at = start; at < stop; at += chunk.length) {
      const wanted = Math.min(chunk.length, stop - at);
      take(chunk.subarray(0, fs.readSync(file, chunk, 0, wanted, at)));
      await nextTurn();
    }
  } finally {
    fs.closeSync(file);
  }
};

const appendTo = (path: string) => (bytes: Uint8Array) =>
  fs.appendFileSync(path, bytes);

/** Real folders, `documents` and `cache`, inside the given one. */
export const createNodeDisk = (root: string): Disk => {
  const documentsDir = `${root}/documents`;
  const cacheDir = `${root}/cache`;
  fs.mkdirSync(documentsDir, { recursive: true });
  fs.mkdirSync(cacheDir, { recursive: true });

  return {
    documentsDir,
    cacheDir,
    kindOf: async path => {
      const found = stat(path);
      if (!found) return null;
      return found.isDirectory() ? 'folder' : 'file';
    },
    imageUri: async path => pathToFileURL(path).href,
    size: async path => stat(path)?.size ?? null,
    // Array.from and Uint8Array give Jest values of its own realm, which it can compare.
    list: async folder =>
      stat(folder) ? Array.from(await fs.promises.readdir(folder)) : [],
    readBytes: async path => new Uint8Array(await fs.promises.readFile(path)),
    makeFolder: async folder => {
      await fs.promises.mkdir(folder, { recursive: true });
    },
    copy: (from, to) => fs.promises.copyFile(from, to),
    move: (from, to) => fs.promises.rename(from, to),
    remove: path => fs.promises.rm(path, { recursive: true, force: true }),
    writeText: (path, text) => fs.promises.writeFile(path, text),
    appendBytes: async (path, bytes) => {
      fs.appendFileSync(path, bytes);
      await nextTurn();
    },
    appendFile: async (path, from) => {
      fs.appendFileSync(path, '');
      await eachChunk(from, appendTo(path));
    },
    slice: async (from, to, start, end) => {
      fs.writeFileSync(to, '');
      await eachChunk(from, appendTo(to), start, end);
    },
    sha256: async path => {
      const hash = createHash('sha256');
      await eachChunk(path, bytes => hash.update(bytes));
      return hash.digest('hex');
    },
    freeSpace: async () => {
      const { bavail, bsize } = await fs.promises.statfs(root);
      return bavail * bsize;
    },
  };
};
