import { eraseIfAsked } from './erase';
import { openEarly } from './sqlite';

const boot = async () => {
  await eraseIfAsked();
  // SQLite starts in its worker while the app's code loads.
  const openSqlite = openEarly();
  const { showApp } = await import('./showApp');
  await showApp(openSqlite);
};

boot();
