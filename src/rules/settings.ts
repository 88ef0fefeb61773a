import { CURRENCIES } from '../config/currencies';
import { LIMITS } from '../config/limits';
import {
  LANGUAGES,
  THEME_CHOICES,
  type InstallState,
  type Preferences,
  type Settings,
} from '../types/settings';

// Plain checks, so that start-up does not have to evaluate the schema library.

type Unchecked<Shape> = Partial<Record<keyof Shape, unknown>>;

const oneOf = <Choice>(choices: Iterable<Choice>, value: unknown) =>
  [...choices].find(choice => choice === value);

const instant = (value: unknown) =>
  typeof value === 'number' && new Date(value).getTime() > 0 ? value : null;

export const LEAD_DAY_CHOICES = [...Array(LIMITS.leadDays + 1).keys()];

/** A value that is missing or invalid gets its default, and costs no other. */
export const preferencesFrom = (
  stored: Unchecked<Preferences>,
): Preferences => ({
  currency: oneOf(CURRENCIES.keys(), stored.currency) ?? null,
  smartReminders: stored.smartReminders !== false,
  leadDays: oneOf(LEAD_DAY_CHOICES, stored.leadDays) ?? 2,
  expiryAlerts: stored.expiryAlerts !== false,
  theme: oneOf(THEME_CHOICES, stored.theme) ?? 'system',
  language: oneOf(LANGUAGES, stored.language) ?? 'system',
});

const installStateFrom = (stored: Unchecked<InstallState>): InstallState => ({
  appLock: stored.appLock === true,
  askedToNotify: stored.askedToNotify === true,
  autoBackup: stored.autoBackup === true,
  lastBackupAt: instant(stored.lastBackupAt),
  knownBackups: [stored.knownBackups]
    .flat()
    .filter(madeAt => typeof madeAt === 'number'),
  backupHintDismissedAt: instant(stored.backupHintDismissedAt),
});

export const settingsFrom = (stored: Unchecked<Settings>): Settings => ({
  ...preferencesFrom(stored),
  ...installStateFrom(stored),
});

export const DEFAULT_SETTINGS = settingsFrom({});

export const parseSettings = (json: string | null): Settings => {
  try {
    return settingsFrom(JSON.parse(json ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
};
