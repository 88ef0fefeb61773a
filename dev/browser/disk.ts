import { get, keys, promisifyRequest } from 'idb-keyval';
import { folderOf, type Disk } from '../standIns/files';
import { fileStore } from './fileStore';

const documentsDir = '/documents';
const cacheDir = '/cache';
const FOLDER = new Blob();

// A phone may empty its cache while the app is not running. This one always does.
const isKept = (path: string) => !path.startsWith(`${cacheDir}/`);

export interface BrowserDisk extends Disk {
  find(path: string): Promise<Blob | undefined>;
  write(path: string, contents: Blob): Promise<void>;
}

export const createBrowserDisk = (): BrowserDisk => {
  let loading: Promise<Map<string, Blob | null>> | undefined;
  /** Every path, with null for a blob that is in the store. */
  const index = () =>
    (loading ??= keys<string>(fileStore).then(
      kept =>
        new Map(
          [...kept, `${documentsDir}/`, `${cacheDir}/`].map(path => [
            path,
            null,
          ]),
        ),
    ));
  const uris = new Map<string, string>();

  const find = async (path: string) => {
    const blob = (await index()).get(path);
    return blob === null ? get<Blob>(path, fileStore) : blob;
  };
  const read = async (path: string) => (await find(path)) ?? new Blob();
  const treeOf = async (path: string) => {
    const paths = await index();
    if (paths.has(path)) return [path];
    return [...paths.keys()].filter(each => each.startsWith(`${path}/`));
  };

  /** One transaction, so that a reload never finds half of a move. */
  const change = async (written: [string, Blob][], removed: string[] = []) => {
    const paths = await index();
    const touched = [...removed, ...written.map(([path]) => path)];
    if (touched.some(isKept)) {
      await fileStore('readwrite', store => {
        removed.forEach(path => store.delete(path));
        written.forEach(
          ([path, blob]) => isKept(path) && store.put(blob, path),
        );
        return promisifyRequest(store.transaction);
      });
    }
    removed.forEach(path => paths.delete(path));
    written.forEach(([path, blob]) =>
      paths.set(path, isKept(path) ? null : blob),
    );
    touched.forEach(path => {
      URL.revokeObjectURL(uris.get(path) ?? '');
      uris.delete(path);
    });
  };
  const write = (path: string, ...parts: BlobPart[]) =>
    change([[path, new Blob(parts)]]);

  return {
    documentsDir,
    cacheDir,
    find,
    write,
    kindOf: async path => {
      const paths = await index();
      if (paths.has(path)) return 'file';
      return paths.has(`${path}/`) ? 'folder' : null;
    },
    imageUri: async path => {
      const blob = await read(path);
      const uri = uris.get(path) ?? URL.createObjectURL(blob);
      uris.set(path, uri);
      return uri;
    },
    size: async path => (await find(path))?.size ?? null,
    list: async folder =>
      (await treeOf(folder))
        .map(path => path.replace(/\/$/, ''))
        .filter(path => folderOf(path) === folder)
        .map(path => path.slice(folder.length + 1)),
    makeFolder: async folder => {
      const paths = await index();
      const missing: [string, Blob][] = [];
      for (let at = folder; at && !paths.has(`${at}/`); at = folderOf(at)) {
        missing.push([`${at}/`, FOLDER]);
      }
      await change(missing);
    },
    copy: async (from, to) => write(to, await read(from)),
    move: async (from, to) => {
      const tree = await treeOf(from);
      const moved = tree.map(async (path): Promise<[string, Blob]> => [
        to + path.slice(from.length),
        await read(path),
      ]);
      await change(await Promise.all(moved), tree);
    },
    remove: async path => change([], await treeOf(path)),
    readBytes: async path =>
      new Uint8Array(await (await read(path)).arrayBuffer()),
    writeText: write,
    appendBytes: async (path, bytes) =>
      write(path, await read(path), new Uint8Array(bytes)),
    appendFile: async (path, from) =>
      write(path, await read(path), await read(from)),
    slice: async (from, to, start, end) =>
      write(to, (await read(from)).slice(start, end)),
    sha256: async path => {
      const bytes = await (await read(path)).arrayBuffer();
      const digest = await crypto.subtle.digest('SHA-256', bytes);
      return Array.from(new Uint8Array(digest), byte =>
        byte.toString(16).padStart(2, '0'),
      ).join('');
    },
    freeSpace: async () => {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
};
