import type { Clock } from './clock';
import type { CloudBackup } from './cloudBackup';
import type { DatePicker } from './datePicker';
import type { DeviceLock } from './deviceLock';
import type { Files } from './files';
import type { Notifier } from './notifier';
import type { Phone } from './phone';
import type { PhotoPicker } from './photoPicker';
import type { SettingsStorage } from './settingsStorage';
import type { Sharing } from './sharing';
import type { OpenSqlite } from './sqlite';

/** Every phone facility that the app uses. An entry point hands them to `App`. */
export interface Services {
  clock: Clock;
  cloud: CloudBackup;
  datePicker: DatePicker;
  deviceLock: DeviceLock;
  files: Files;
  notifier: Notifier;
  openSqlite: OpenSqlite;
  phone: Phone;
  photoPicker: PhotoPicker;
  settingsStorage: SettingsStorage;
  sharing: Sharing;
}
