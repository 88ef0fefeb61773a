import { t } from '../../i18n';
import { sortBy } from '../../utils/lists';
import { quietly } from '../../utils/promises';
import { Refusal } from '../../utils/refusal';
import type { BundleFile, CloudBackup, OnProgress } from '../cloudBackup';

export interface CloudFile {
  id: string;
  name: string;
  /** Null if the cloud does not tell before a download. */
  size: number | null;
}

/** The little that differs from one cloud to another. */
export interface CloudFolder extends Pick<
  CloudBackup,
  'connect' | 'canDisconnect' | 'disconnect' | 'download'
> {
  list(): Promise<CloudFile[]>;
  /** Stores a new file, and says whether what the cloud now holds matches it. */
  put(
    name: string,
    bundle: BundleFile,
    onProgress: OnProgress,
  ): Promise<{ id: string; intact: boolean }>;
  remove(id: string): Promise<void>;
}

// Rank, time made and size. The size gives away an upload that broke off.
const NAME = /^stampwell-(\d+)-(\d+)-(\d+)\.tar$/;

const survey = async (folder: CloudFolder) => {
  const ours = (await folder.list()).flatMap(({ id, name, size }) => {
    const parts = NAME.exec(name);
    if (!parts) return [];
    const [, rank = 0, madeAt = 0, bytes = 0] = parts.map(Number);
    return { id, rank, madeAt, bytes, isWhole: (size ?? bytes) === bytes };
  });
  return {
    whole: sortBy(
      ours.filter(file => file.isWhole),
      file => -file.rank,
    ),
    broken: ours.filter(file => !file.isWhole),
  };
};

const upload = async (
  folder: CloudFolder,
  bundle: BundleFile,
  onProgress: OnProgress,
) => {
  // The next upload removes whatever this leaves.
  const drop = async (files: { id: string }[]) => {
    for (const { id } of files) await quietly(folder.remove(id));
  };
  const { whole, broken } = await survey(folder);
  const [previous, ...older] = whole;
  await drop(broken);

  // The latest upload ranks first even if a phone's clock is wrong.
  const rank = Math.max(bundle.madeAt, (previous?.rank ?? 0) + 1);
  const name = `stampwell-${rank}-${bundle.madeAt}-${bundle.bytes}.tar`;
  const added = await folder.put(name, bundle, onProgress);
  await drop(added.intact ? older : [added]);
  if (!added.intact) throw new Refusal(t('backup.problems.garbled'));
};

/** `open` is put off until the first call, so that start-up evaluates no cloud's code. */
export const createCloudBackup = (
  provider: CloudBackup['provider'],
  open: () => CloudFolder,
  isOffline: () => Promise<boolean>,
): CloudBackup => {
  let opened: CloudFolder | undefined;
  const inCloud = async <Result>(
    work: (folder: CloudFolder) => Promise<Result>,
  ) => {
    try {
      return await work((opened ??= open()));
    } catch (error) {
      if (error instanceof Refusal) throw error;
      throw Object.assign(new Refusal(t('backup.problems.unavailable')), {
        cause: error,
      });
    }
  };
  const list = async () => (await inCloud(survey)).whole;

  return {
    provider,
    connect: options =>
      inCloud(async folder => {
        if (await isOffline()) throw new Error('Offline');
        await folder.connect(options);
      }),
    canDisconnect: () => inCloud(folder => folder.canDisconnect()),
    disconnect: () => inCloud(folder => folder.disconnect()),
    list,
    lastModified: async () => (await list())[0]?.madeAt ?? null,
    upload: (...args) => inCloud(folder => upload(folder, ...args)),
    download: (...args) => inCloud(folder => folder.download(...args)),
  };
};
