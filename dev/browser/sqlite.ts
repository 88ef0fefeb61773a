import { openExpoSqlite, type OpenSqlite } from '../../src/services/sqlite';

const HAD_IT_OPEN = 'stampwell.dev.hadDatabase';

/** After a reload, Chromium lets a busy worker hold its files for two more seconds. */
const OLD_WORKER_GONE_MS = 2500;

const openOrComeBack: OpenSqlite = async () => {
  try {
    const connection = await openExpoSqlite();
    sessionStorage.setItem(HAD_IT_OPEN, 'yes');
    return connection;
  } catch (error) {
    if (!sessionStorage.getItem(HAD_IT_OPEN)) throw error;
    sessionStorage.removeItem(HAD_IT_OPEN);
    setTimeout(() => location.reload(), OLD_WORKER_GONE_MS);
    return new Promise(() => {});
  }
};

/** Starts opening now. The first call gets that connection. */
export const openEarly = (): OpenSqlite => {
  const start = performance.now();
  const opening = openOrComeBack();
  const measure = () => performance.measure('sqlite-start', { start });
  opening.then(measure, measure);
  const unclaimed = [opening];

  // A worker that failed to start stays broken, so the user's "Try again" needs a new page.
  const reloadOnRetry = (error: unknown) => {
    if (navigator.userActivation.isActive) location.reload();
    throw error;
  };
  return () => unclaimed.pop() ?? opening.then(openExpoSqlite, reloadOnRetry);
};
