import type { Services } from '.';
import { systemClock } from './clock';
import { phoneCloudBackup } from './cloud';
import { createPhoneDatePicker } from './datePicker';
import { phoneDeviceLock } from './deviceLock';
import { phoneFiles } from './files';
import { createPhoneNotifier } from './notifier';
import { systemPhone } from './phone';
import { createPhonePhotoPicker } from './photoPicker';
import { asyncSettingsStorage } from './settingsStorage';
import { phoneSharing } from './sharing';
import { openExpoSqlite } from './sqlite';

export const createPhoneServices = (): Services => ({
  clock: systemClock,
  cloud: phoneCloudBackup(phoneFiles),
  datePicker: createPhoneDatePicker(),
  deviceLock: phoneDeviceLock,
  files: phoneFiles,
  notifier: createPhoneNotifier(),
  openSqlite: openExpoSqlite,
  phone: systemPhone,
  photoPicker: createPhonePhotoPicker(phoneFiles),
  settingsStorage: asyncSettingsStorage,
  sharing: phoneSharing,
});
