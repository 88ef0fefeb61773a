import { Appearance, AppState, Linking } from 'react-native';
import {
  getCurrencies,
  getLocales,
  uses24HourClock,
} from 'react-native-localize';
import type { PhoneLocale } from '../types/settings';

export interface Phone {
  locale(): PhoneLocale;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Makes the system's own pickers and keyboard follow the app's theme. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
  /** Resolves once what was just dispatched is on the screen. */
  afterPaint(): Promise<void>;
}

export const systemPhone: Phone = {
  locale: () => ({
    languageTags: getLocales().map(({ languageTag }) => languageTag),
    currency: getCurrencies()[0] ?? null,
    uses24HourClock: uses24HourClock(),
  }),
  openSettings: () => Linking.openSettings(),
  setColorScheme: scheme =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  afterPaint: () =>
    new Promise(resolve => {
      // No frame comes while the app is out of sight.
      if (AppState.currentState === 'background') resolve();
      else requestAnimationFrame(() => setTimeout(resolve, 0));
    }),
};
