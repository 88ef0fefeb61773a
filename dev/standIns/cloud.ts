import { t } from '../../src/i18n';
import {
  createCloudBackup,
  type CloudFolder,
} from '../../src/services/cloud/folder';
import type { Files } from '../../src/services/files';
import { Refusal } from '../../src/utils/refusal';
import { createCell } from './cell';

export const CLOUD_MODES = [
  'working',
  'offline',
  'signed-out',
  'refusing',
  'breaks-midway',
  'full',
] as const;

export interface CloudState {
  /** When signed out, the user also backs out of any sign-in. */
  mode: (typeof CLOUD_MODES)[number];
  /** Phones that have the same folder share a cloud. */
  folder: string;
  connected: boolean;
  signInsShown: number;
}

/** A cloud in a folder. It needs a sign-in as Drive does, and can be left with half a file as iCloud can. */
export const createCloudStandIn = (files: Files, folder: string) => {
  const state = createCell<CloudState>({
    mode: 'working',
    folder,
    connected: false,
    signInsShown: 0,
  });
  const is = (mode: CloudState['mode']) => state.get().mode === mode;

  const reach = () => {
    if (
      is('offline') ||
      is('signed-out') ||
      is('refusing') ||
      !state.get().connected
    ) {
      throw new Error('The stand-in cloud does not answer');
    }
    return state.get().folder;
  };
  const transfer = async (from: string, to: string, bytes: number) => {
    if (!is('breaks-midway')) return files.copy(from, to);
    await files.slice(from, to, 0, Math.floor(bytes / 2));
    throw new Error('The connection broke off');
  };

  const cloudFolder: CloudFolder = {
    connect: async ({ mayAsk }) => {
      const { connected, signInsShown } = state.get();
      if (mayAsk && (!connected || is('signed-out'))) {
        state.set({
          connected: !is('signed-out'),
          signInsShown: signInsShown + 1,
        });
      }
      reach();
    },
    canDisconnect: async () => state.get().connected,
    disconnect: async () => state.set({ connected: false }),
    list: async () =>
      Promise.all(
        (await files.list(reach())).map(async name => ({
          id: name,
          name,
          size: await files.size(`${reach()}/${name}`),
        })),
      ),
    put: async (name, { path, bytes }) => {
      if (is('full')) throw new Refusal(t('backup.problems.cloudFull'));
      const to = `${reach()}/${name}`;
      await files.makeFolder(reach());
      await transfer(path, to, bytes);
      return { id: name, intact: (await files.size(to)) === bytes };
    },
    download: async ({ id, bytes }, to) =>
      transfer(`${reach()}/${id}`, to, bytes),
    remove: async id => files.remove(`${reach()}/${id}`),
  };

  const service = createCloudBackup(
    'drive',
    () => cloudFolder,
    async () => is('offline'),
  );
  return { service, state };
};
