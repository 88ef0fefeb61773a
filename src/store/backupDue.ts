import type { State } from '.';
import type { Instant } from '../types/time';
import { DAY_MS } from '../utils/days';
import { selectCards } from './selectors';

const AUTO_BACKUP_DAYS = 7;
const HINT_DAYS = 30;

// Either way, so that a time from a clock that ran ahead does not put things off for good.
const isWithin = (days: number, at: Instant | null, now: Instant) =>
  at !== null && Math.abs(now - at) < days * DAY_MS;

export const selectHasCards = (state: State) => selectCards(state).length > 0;

export const selectAutoBackupIsDue = (state: State) => {
  const { backup, clock, settings } = state;
  return (
    settings.autoBackup &&
    selectHasCards(state) &&
    !backup.job &&
    clock.at >= (backup.autoFailure?.retryAt ?? 0) &&
    !isWithin(AUTO_BACKUP_DAYS, settings.lastBackupAt, clock.at)
  );
};

export const selectBackupHintIsDue = (state: State) => {
  const { clock, settings } = state;
  return (
    selectHasCards(state) &&
    !isWithin(HINT_DAYS, settings.lastBackupAt, clock.at) &&
    !isWithin(HINT_DAYS, settings.backupHintDismissedAt, clock.at)
  );
};
