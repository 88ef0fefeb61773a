import { LIMITS } from '../config/limits';
import { t } from '../i18n';
import type { Files } from '../services/files';
import { Refusal } from '../utils/refusal';

/** The file itself is at fault, so an earlier backup may still be good. */
export class BadBundle extends Refusal {}

export const damaged = () => new BadBundle(t('backup.problems.damaged'));

export const foreign = () => new BadBundle(t('backup.problems.foreign'));

/** For decoding and checking, where any error means damage. */
export const orDamaged = <Value>(read: () => Value) => {
  try {
    return read();
  } catch (cause) {
    throw Object.assign(damaged(), { cause });
  }
};

const MEGABYTE = 1_000_000;

const CAPS = {
  bytes: { most: LIMITS.bundleBytes, unit: 1000 * MEGABYTE },
  rows: { most: LIMITS.rows, unit: 1 },
  rowBytes: { most: LIMITS.storedRowBytes, unit: 1024 * 1024 },
  photos: { most: LIMITS.photos, unit: 1 },
  photoBytes: { most: LIMITS.storedPhotoBytes, unit: MEGABYTE },
};

export const checkLimit = (measure: keyof typeof CAPS, amount: number) => {
  const { most, unit } = CAPS[measure];
  if (amount > most)
    throw new Refusal(t(`backup.tooLarge.${measure}`, { most: most / unit }));
};

/** For headers, pieces in transit and the database's log. */
const SPARE_BYTES = 30 * MEGABYTE;

export const checkRoom = async (files: Files, bytes: number) => {
  const lacking = bytes + SPARE_BYTES - (await files.freeSpace());
  if (lacking > 0) {
    throw new Refusal(
      t('backup.problems.phoneFull', {
        megabytes: Math.ceil(lacking / MEGABYTE),
      }),
    );
  }
};
