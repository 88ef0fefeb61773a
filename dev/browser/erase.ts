import { clear } from 'idb-keyval';
import { fileStore } from './fileStore';

const ASKED = 'stampwell.dev.erase';

/** SQLite holds its files until the page closes, so the next start erases them. */
export const eraseAndReload = () => {
  sessionStorage.setItem(ASKED, 'yes');
  location.reload();
};

export const eraseIfAsked = async () => {
  if (!sessionStorage.getItem(ASKED)) return;
  sessionStorage.removeItem(ASKED);
  const root = await navigator.storage.getDirectory();
  for await (const name of root.keys()) {
    await root.removeEntry(name, { recursive: true });
  }
  await clear(fileStore);
  localStorage.clear();
};
