import { openExpoSqlite, type OpenSqlite } from '../../src/services/sqlite';

/** Starts opening now. The first call gets that connection, or its error. */
export const openEarly = (): OpenSqlite => {
  const start = performance.now();
  const opening = openExpoSqlite();
  const measure = () => performance.measure('sqlite-start', { start });
  opening.then(measure, measure);
  const unclaimed = [opening];
  return () => unclaimed.pop() ?? openExpoSqlite();
};
