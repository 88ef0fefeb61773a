import type { Services } from '../../src/services';
import type { SqlConnection } from '../../src/types/sql';

type AsyncMethod<Service> = {
  [Name in keyof Service & string]: Service[Name] extends (
    ...args: never[]
  ) => Promise<unknown>
    ? Name
    : never;
}[keyof Service & string];

type Fallible = Services & { sql: SqlConnection };

/** A call that can be made to fail, such as `files.copy` or `sql.run`. */
export type Call =
  | {
      [Name in keyof Fallible]: `${Name}.${AsyncMethod<Fallible[Name]>}`;
    }[keyof Fallible]
  | 'sql.open';

export type CallTest = (call: Call, args: unknown[]) => boolean;

export interface Faults {
  /** Every call that can be made to fail. */
  calls(): Call[];
  /** From now on these calls, and no others, reject without doing anything. */
  fail(...calls: Call[]): void;
  /** The same, for each call that passes the test. */
  failWhen(test: CallTest): void;
  /**
   * Kills the app at the first call that passes the test: neither it nor any
   * later call runs or returns. Resolves when that has happened.
   */
  stopWhen(test: CallTest): Promise<void>;
  /** Kills the app now. Resolves when the calls under way have ended. */
  stop(): Promise<void>;
  /** Whether any call is under way. */
  isBusy(): boolean;
  clear(): void;
}

const SYNCHRONOUS = [
  'notifier.onOpened',
  'phone.locale',
  'phone.setColorScheme',
];

const never = () => false;
const always = () => true;

/** Puts one switch in front of every call of every service. */
export const withFaults = (sound: Services) => {
  const calls = new Set<Call>();
  let fails: CallTest = never;
  let stops: CallTest = never;
  let onStopped = () => {};
  const underWay = new Set<Promise<unknown>>();

  const track = (result: Promise<unknown>) => {
    underWay.add(result);
    return result.finally(() => underWay.delete(result));
  };

  const wrap = <Service extends object>(name: string, service: Service) => {
    const members = Object.entries(service).map(([key, member]) => {
      const call = `${name}.${key}` as Call;
      if (typeof member !== 'function' || SYNCHRONOUS.includes(call)) {
        return [key, member];
      }
      calls.add(call);
      const switched = (...args: unknown[]) => {
        if (stops(call, args)) {
          stops = always;
          onStopped();
          return new Promise(() => {});
        }
        return fails(call, args)
          ? Promise.reject(new Error(`${call} was made to fail`))
          : track(member.apply(service, args));
      };
      return [key, switched];
    });
    return Object.fromEntries(members) as Service;
  };

  const { open } = wrap('sql', { open: sound.openSqlite });
  const services: Services = {
    ...sound,
    openSqlite: async () => wrap('sql', await open()),
    cloud: wrap('cloud', sound.cloud),
    deviceLock: wrap('deviceLock', sound.deviceLock),
    files: wrap('files', sound.files),
    notifier: wrap('notifier', sound.notifier),
    phone: wrap('phone', sound.phone),
    photoPicker: wrap('photoPicker', sound.photoPicker),
    settingsStorage: wrap('settingsStorage', sound.settingsStorage),
    sharing: wrap('sharing', sound.sharing),
  };

  const faults: Faults = {
    calls: () => [...calls].sort(),
    fail: (...failing) => faults.failWhen(call => failing.includes(call)),
    failWhen: test => {
      fails = test;
    },
    stopWhen: test =>
      new Promise(resolve => {
        stops = test;
        onStopped = resolve;
      }),
    stop: async () => {
      stops = always;
      await Promise.allSettled(underWay);
    },
    isBusy: () => underWay.size > 0,
    clear: () => {
      fails = stops = never;
    },
  };

  return { services, faults };
};
