import type { Instant } from './time';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['en', 'zh', 'es', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The user's choices, which a backup carries to another phone. */
export interface Preferences {
  /** Null follows the phone's region. */
  currency: string | null;
  smartReminders: boolean;
  leadDays: number;
  expiryAlerts: boolean;
  theme: (typeof THEME_CHOICES)[number];
  language: Language | 'system';
}

/** What belongs to this install alone, and stays out of backups. */
export interface InstallState {
  appLock: boolean;
  askedToNotify: boolean;
  autoBackup: boolean;
  lastBackupAt: Instant | null;
  /** The cloud backups that this install wrote or restored, by when they were made. */
  knownBackups: Instant[];
  backupHintDismissedAt: Instant | null;
}

export type Settings = Preferences & InstallState;

/** What the phone's own settings say. */
export interface PhoneLocale {
  /** BCP 47 tags, the preferred one first. Never empty. */
  languageTags: string[];
  currency: string | null;
  uses24HourClock: boolean;
}
