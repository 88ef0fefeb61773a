import AsyncStorage from '@react-native-async-storage/async-storage';

export interface SettingsStorage {
  read(): Promise<string | null>;
  write(json: string): Promise<void>;
}

const KEY = 'stampwell.settings';

export const asyncSettingsStorage: SettingsStorage = {
  read: () => AsyncStorage.getItem(KEY),
  write: json => AsyncStorage.setItem(KEY, json),
};
