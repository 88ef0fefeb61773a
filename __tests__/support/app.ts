import { loadSample } from '../../dev/node/sample';
import type { Sample } from '../../dev/sample';
import type { Table } from '../../src/database/tables';
import { createStore, type Thunk } from '../../src/store';
import { cameToFront, start, wentToBack } from '../../src/store/lifecycle';
import { selectFormat } from '../../src/store/selectors';
import type { Records } from '../../src/types/records';
import type { Instant } from '../../src/types/time';
import { nowOn } from '../../src/utils/days';
import { newDevice, type Device } from './device';

/** The real store on a device. Set the device's clock or locale first, if need be. */
export const startApp = async (device: Device = newDevice()) => {
  let store = createStore(device.services);

  const { settle } = device;
  const launch = async () => {
    await store.dispatch(start());
    await settle();
  };
  await launch();

  return {
    device,
    settle,
    get store() {
      return store;
    },
    state: () => store.getState(),
    now: () => nowOn(device.services.clock),
    format: () => selectFormat(store.getState()),
    /** Dispatches a thunk, then settles. */
    run: async <Result>(thunk: Thunk<Result>): Promise<Awaited<Result>> => {
      try {
        return await store.dispatch(thunk);
      } finally {
        await settle();
      }
    },
    card: (id: string) => {
      const card = store.getState().cards[id];
      if (!card) throw new Error(`The store has no card ${id}`);
      return card;
    },
    /** A whole table, in the order in which it was written. */
    rows: <Name extends Table>(table: Name) =>
      store.dispatch((_, __, { db }) =>
        db.read(async sql => {
          const rows = await sql.all<Records[Name]>(
            `SELECT * FROM ${table} ORDER BY rowid`,
          );
          // Copies belong to Jest's realm, so toStrictEqual can compare them.
          return Array.from(rows, row => ({ ...row }));
        }),
      ),
    /** Kills the app and starts it again. */
    restart: async () => {
      await device.restart();
      store = createStore(device.services);
      await launch();
    },
    /** Leaves the app and returns to it, at a later time if one is given. */
    comeBack: async (at?: Instant | string) => {
      store.dispatch(wentToBack());
      if (at !== undefined) device.controls.clock.set(at);
      await store.dispatch(cameToFront());
      await settle();
    },
  };
};

export type App = Awaited<ReturnType<typeof startApp>>;

export const startWithSample = async (sample: Sample, device = newDevice()) => {
  await loadSample(device.services, sample);
  return startApp(device);
};
