import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Services } from '../../src/services';
import type { PhoneLocale, Preferences } from '../../src/types/settings';
import type { SqlConnection } from '../../src/types/sql';
import { createCell } from '../standIns/cell';
import { createCloudStandIn } from '../standIns/cloud';
import { createDeviceLockStandIn } from '../standIns/deviceLock';
import { withFaults } from '../standIns/faults';
import { strictFiles } from '../standIns/files';
import { createNotifierStandIn } from '../standIns/notifier';
import { createPhotoPickerStandIn } from '../standIns/photoPicker';
import { createClockStandIn } from './clock';
import { createNodeDisk } from './disk';
import { blankJpeg } from './jpeg';
import { createSharingStandIn } from './sharing';
import { openNodeSqlite } from './sqlite';

export interface PhoneState extends PhoneLocale {
  colorScheme: Preferences['theme'];
  /** How often the app has opened the system settings. */
  settingsOpened: number;
  /** What the settings storage holds. */
  settingsJson: string | null;
  /** Null reports the real disk's. */
  freeSpace: number | null;
  /** How many photos the user chooses each time, if that many are allowed. */
  photosToPick: number;
}

/**
 * A phone in a folder. The database and the files are on disk; the rest is in
 * memory, and lasts through `restart`.
 */
export const createNodeServices = (folder: string) => {
  const phone = createCell<PhoneState>({
    languageTags: ['en-US'],
    currency: 'USD',
    uses24HourClock: false,
    colorScheme: 'system',
    settingsOpened: 0,
    settingsJson: null,
    freeSpace: null,
    photosToPick: 1,
  });
  const disk = createNodeDisk(folder);
  const files = strictFiles({
    ...disk,
    freeSpace: async () => phone.get().freeSpace ?? disk.freeSpace(),
  });
  const clock = createClockStandIn();
  const cloud = createCloudStandIn(files, `${folder}/cloud`);
  const deviceLock = createDeviceLockStandIn();
  const notifier = createNotifierStandIn(clock.service);
  const sharing = createSharingStandIn(files, `${folder}/shared`);
  let photosTaken = 0;
  const photoPicker = createPhotoPickerStandIn(files, async most =>
    Array.from({ length: Math.min(most, phone.get().photosToPick) }, () =>
      blankJpeg(`Photo ${++photosTaken}`),
    ),
  );
  const databasePath = `${folder}/stampwell.db`;
  const connections: SqlConnection[] = [];

  const sound: Services = {
    clock: clock.service,
    cloud: cloud.service,
    datePicker: { open: async () => null },
    deviceLock: deviceLock.service,
    files,
    notifier: notifier.service,
    openSqlite: async () => {
      const connection = openNodeSqlite(databasePath);
      connections.push(connection);
      return connection;
    },
    phone: {
      locale: () => {
        const { languageTags, currency, uses24HourClock } = phone.get();
        return { languageTags, currency, uses24HourClock };
      },
      openSettings: async () =>
        phone.set({ settingsOpened: phone.get().settingsOpened + 1 }),
      setColorScheme: colorScheme => phone.set({ colorScheme }),
      afterPaint: () => nextTurn(),
    },
    photoPicker: photoPicker.service,
    settingsStorage: {
      read: async () => phone.get().settingsJson,
      write: async settingsJson => phone.set({ settingsJson }),
    },
    sharing: sharing.service,
  };

  const device = {
    ...withFaults(sound),
    controls: {
      clock: clock.controls,
      cloud: cloud.state,
      databasePath,
      deviceLock: deviceLock.state,
      /** Untouched by faults. */
      files,
      notifier: notifier.controls,
      phone,
      photoPicker: photoPicker.state,
      sharing: sharing.controls,
    },
    /** Waits for the work that an action put off, such as planning reminders. */
    settle: async () => {
      do await nextTurn();
      while (device.faults.isBusy());
    },
    /** Kills the app: its calls no longer return, and an open transaction is lost. */
    stop: async () => {
      await device.faults.stop();
      notifier.controls.dropListeners();
      await Promise.all(connections.splice(0).map(each => each.close()));
    },
    /** Kills the app, then replaces `services` and `faults` for its next start. */
    restart: async () => {
      await device.stop();
      Object.assign(device, withFaults(sound));
    },
  };
  return device;
};

export type NodeServices = ReturnType<typeof createNodeServices>;
