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
