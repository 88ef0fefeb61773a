import {
  CloudStorage,
  CloudStorageProvider,
  CloudStorageScope,
} from 'react-native-cloud-storage';
import { t } from '../../i18n';
import { quietly } from '../../utils/promises';
import { Refusal } from '../../utils/refusal';
import type { CloudFolder } from './folder';
import type { Sleep } from './sleep';

/** What stands in a file's place until the phone has downloaded it. */
const PLACEHOLDER = /^\.(.+)\.icloud$/;

const POLL_MS = 1000;

/** iCloud goes on downloading afterwards, so a later try finds the file. */
const LONGEST_WAIT_MS = 5 * 60_000;

/** The app's iCloud container: a folder on the phone, which the system keeps in step. */
export const createICloudFolder = (sleep: Sleep): CloudFolder => {
  const storage = new CloudStorage(CloudStorageProvider.ICloud, {
    scope: CloudStorageScope.AppData,
  });
  const sizeOf = async (name: string) => (await storage.stat(name)).size;

  const awaitArrival = async (name: string) => {
    for (let waited = 0; !(await storage.exists(name)); waited += POLL_MS) {
      if (waited >= LONGEST_WAIT_MS)
        throw new Refusal(t('backup.problems.stillDownloading'));
      // This only starts the download, and fails until iCloud knows the file.
      await quietly(storage.triggerSync(name));
      await sleep(POLL_MS);
    }
  };

  return {
    connect: async () => {
      if (!(await storage.isCloudAvailable())) throw new Error('Signed out');
    },
    canDisconnect: async () => false,
    // The account is the phone's, and only its settings can sign out.
    disconnect: async () => {},
    list: async () =>
      Promise.all(
        (await storage.readdir('/')).map(async found => {
          const name = found.replace(PLACEHOLDER, '$1');
          return {
            id: name,
            name,
            size: name === found ? await sizeOf(name) : null,
          };
        }),
      ),
    put: async (name, { path, bytes }) => {
      await storage.uploadFile(name, path, { mimeType: 'application/x-tar' });
      return { id: name, intact: (await sizeOf(name)) === bytes };
    },
    download: async ({ id }, to) => {
      await awaitArrival(id);
      await storage.downloadFile(id, to);
    },
    remove: async id =>
      storage.unlink((await storage.exists(id)) ? id : `.${id}.icloud`),
  };
};
