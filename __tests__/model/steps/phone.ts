import { tick } from '../../../src/store/clock';
import { remindersOf } from '../reference/reminders';
import { standingOf } from '../reference/standing';
import { DAY, DAY_MINUTES, instantAt, MINUTE } from '../reference/time';
import { all } from '../reference/world';
import type { Makers, Scene, Step } from './step';

const ZONES = [
  'UTC',
  'America/Los_Angeles',
  'America/Havana',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const changesNoData = (input: unknown, run: Step['run']): Step => ({
  input,
  run,
  apply: () => {},
  mayAsk: false,
});

/** The next instant at which a booking, a reminder or a card turns. */
const nextTurningPoint = ({ data, dice, now }: Scene) => {
  const cardEnds = all(data.cards)
    .map(card => standingOf(data, card, now.today).lastDay)
    .filter(Number.isFinite)
    .map(day => instantAt((day + 1) * DAY_MINUTES, now.zone));
  const points = dice.oneOf(
    all(data.bookings).flatMap(({ at }) => [at, at + DAY]),
    remindersOf(data, now).map(({ at }) => at),
    cardEnds,
  );
  return Math.min(now.at + 20 * DAY, ...points.filter(at => at > now.at));
};

const comeBackAt = ({ app }: Scene, at: number) =>
  changesNoData(new Date(at), () => app.comeBack(at));

export const PHONE_STEPS: Makers = {
  comeBackLater: [
    14,
    scene => {
      const { dice, now } = scene;
      return comeBackAt(
        scene,
        now.at + MINUTE * dice.between(1, dice.oneOf(600, 3000, 30_000)),
      );
    },
  ],
  comeBackAtTurningPoint: [
    8,
    scene =>
      comeBackAt(scene, nextTurningPoint(scene) - scene.dice.oneOf(0, MINUTE)),
  ],
  setClockBack: [
    2,
    scene =>
      comeBackAt(scene, scene.now.at - MINUTE * scene.dice.between(1, 3000)),
  ],
  stayPastMidnight: [
    4,
    ({ app, now }) =>
      changesNoData(now.today, () => {
        app.device.controls.clock.set(
          instantAt((now.today + 1) * DAY_MINUTES, now.zone),
        );
        return app.run(tick());
      }),
  ],
  travel: [
    6,
    ({ app, dice }) => {
      const zone = dice.pick(ZONES)!;
      return changesNoData(zone, () => {
        app.device.controls.clock.setZone(zone);
        return app.comeBack();
      });
    },
  ],
  restart: [
    4,
    ({ app, dice }) => {
      const dropsNotifications = dice.chance(50);
      return changesNoData({ dropsNotifications }, () => {
        if (dropsNotifications) app.device.controls.notifier.dropAll();
        return app.restart();
      });
    },
  ],
  changePermission: [
    3,
    ({ app, dice }) => {
      const allowed = dice.chance(75);
      return {
        ...changesNoData({ allowed }, () => {
          app.device.controls.notifier.allow(allowed);
          return app.comeBack();
        }),
        apply: world => {
          world.notifications = allowed ? 'allowed' : 'denied';
        },
      };
    },
  ],
};
