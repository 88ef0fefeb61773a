import pLimit from 'p-limit';
import { openDatabase, type Database } from '../database/open';
import type { Services } from '../services';
import { createPhotoFolder } from '../services/photoFolder';
import { createScratch } from '../services/scratch';
import { once } from '../utils/promises';
import { createOutings } from './outings';

/** What each thunk gets as its third argument. */
export const createContext = (services: Services) => {
  const connect = once(async () => openDatabase(await services.openSqlite()));
  const db: Database = {
    read: async work => (await connect()).read(work),
    write: async (work, committed) => (await connect()).write(work, committed),
  };
  return {
    ...services,
    db,
    photoFolder: createPhotoFolder(services.files, db),
    scratch: createScratch(services.files),
    outings: createOutings(services.clock),
    inTurn: { settings: pLimit(1), reminders: pLimit(1) },
  };
};

export type Context = ReturnType<typeof createContext>;
