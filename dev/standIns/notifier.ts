import type { Clock } from '../../src/services/clock';
import { createMailbox } from '../../src/services/mailbox';
import type { Notifier } from '../../src/services/notifier';
import type {
  NotificationTarget,
  ScheduledNotification,
} from '../../src/types/notifications';
import { createCell } from './cell';

/** Android's limit; iOS holds 64. */
const MOST_PENDING = 50;

export interface NotifierState {
  /** Nothing is allowed until the user has been asked. */
  asked: boolean;
  /** The user's answer, given or to come. */
  denied: boolean;
  scheduled: ScheduledNotification[];
}

export const createNotifierStandIn = (clock: Pick<Clock, 'now'>) => {
  const state = createCell<NotifierState>({
    asked: false,
    denied: false,
    scheduled: [],
  });
  let taps = createMailbox<NotificationTarget>();

  const isAllowed = () => state.get().asked && !state.get().denied;
  const pending = () =>
    state
      .get()
      .scheduled.filter(({ at }) => at > clock.now())
      .sort((a, b) => a.at - b.at);
  const pendingExcept = (ids: string[]) =>
    pending().filter(({ id }) => !ids.includes(id));

  const service: Notifier = {
    isAllowed: async () => isAllowed(),
    askPermission: async () => {
      state.set({ asked: true });
      return isAllowed();
    },
    pending: async () => pending(),
    schedule: async ({ id, at, title, body, target }) => {
      const others = pendingExcept([id]);
      if (!id) throw new Error('A notification needs an id');
      if (!(at > clock.now())) throw new Error(`The time of ${id} has passed`);
      if (others.length >= MOST_PENDING) {
        throw new Error(`At most ${MOST_PENDING} notifications can be pending`);
      }
      state.set({
        scheduled: [...others, { id, at, title, body, target: { ...target } }],
      });
    },
    cancel: async ids => state.set({ scheduled: pendingExcept(ids) }),
    onOpened: listener => taps.listen(listener),
  };

  const controls = {
    state,
    /** The soonest first. */
    pending,
    /** As with the switch in the system settings. */
    allow: (allowed: boolean) => state.set({ asked: true, denied: !allowed }),
    /** As Android does when an app is force-stopped. */
    dropAll: () => state.set({ scheduled: [] }),
    /** Delivers a notification now, and taps it. */
    fire: (id: string) => {
      const fired = state.get().scheduled.find(each => each.id === id);
      if (!fired) throw new Error(`${id} is not scheduled`);
      state.set({ scheduled: pendingExcept([id]) });
      taps.post(fired.target);
    },
    /** An app that was killed no longer listens. */
    dropListeners: () => {
      taps = createMailbox();
    },
  };

  return { service, controls };
};
