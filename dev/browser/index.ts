import { eraseIfAsked } from './erase';
import { openEarly } from './sqlite';

const boot = async () => {
  // It fails if another tab has the database open, which the app then reports.
  await eraseIfAsked().catch(console.error);
  // SQLite starts in its worker while the app's code loads.
  const openSqlite = openEarly();
  const { showApp } = await import('./showApp');
  await showApp(openSqlite);
};

boot();
