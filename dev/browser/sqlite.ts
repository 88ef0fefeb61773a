import { openExpoSqlite, type OpenSqlite } from '../../src/services/sqlite';

/** Starts opening now. The first call gets that connection. */
export const openEarly = (): OpenSqlite => {
  const start = performance.now();
  const opening = openExpoSqlite();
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
