import { systemClock } from '../../src/services/clock';
import { asyncSettingsStorage } from '../../src/services/settingsStorage';
import type { OpenSqlite } from '../../src/services/sqlite';
import type { Cell } from '../standIns/cell';
import { createCloudStandIn } from '../standIns/cloud';
import { createDeviceLockStandIn } from '../standIns/deviceLock';
import { withFaults } from '../standIns/faults';
import { strictFiles } from '../standIns/files';
import { createNotifierStandIn } from '../standIns/notifier';
import { createPhotoPickerStandIn } from '../standIns/photoPicker';
import { choice, failingCalls, onAddressChange } from './address';
import DateInput from './DateInput';
import { createBrowserDisk } from './disk';
import { browserPhone } from './phone';
import { choosePhotos } from './photos';
import { createBrowserSharing } from './sharing';

const keepThroughReloads = <State>(name: string, cell: Cell<State>) => {
  const key = `stampwell.dev.${name}`;
  cell.set(JSON.parse(localStorage.getItem(key) ?? '{}'));
  cell.subscribe(() => localStorage.setItem(key, JSON.stringify(cell.get())));
};

/** A phone in a browser, whose permissions and faults follow the address. */
export const createBrowserServices = (openSqlite: OpenSqlite) => {
  const disk = createBrowserDisk();
  const files = strictFiles(disk);
  const cloud = createCloudStandIn(files, '/cloud');
  const deviceLock = createDeviceLockStandIn();
  const notifier = createNotifierStandIn(systemClock);
  const photoPicker = createPhotoPickerStandIn(files, choosePhotos);
  keepThroughReloads('cloud', cloud.state);
  keepThroughReloads('deviceLock', deviceLock.state);
  keepThroughReloads('notifier', notifier.controls.state);

  const { services, faults } = withFaults({
    clock: systemClock,
    cloud: cloud.service,
    datePicker: { Wheel: DateInput },
    deviceLock: deviceLock.service,
    files,
    notifier: notifier.service,
    openSqlite,
    phone: browserPhone,
    photoPicker: photoPicker.service,
    settingsStorage: asyncSettingsStorage,
    sharing: createBrowserSharing(disk),
  });

  const followAddress = () => {
    if (choice('notifications') === 'denied') notifier.controls.allow(false);
    else notifier.controls.state.set({ denied: false });
    photoPicker.state.set({ access: choice('camera') });
    cloud.state.set({ mode: choice('cloud') });
    deviceLock.state.set({ outcome: choice('unlock') });
    const failing = failingCalls();
    faults.failWhen(call => failing.includes(call));
  };
  followAddress();
  onAddressChange(() => {
    const { denied } = notifier.controls.state.get();
    followAddress();
    // On a phone, the user would now come back from the system settings.
    if (denied !== notifier.controls.state.get().denied) {
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

  return { services, faults, notifier: notifier.controls };
};

export type BrowserServices = ReturnType<typeof createBrowserServices>;
