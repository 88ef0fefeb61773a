import { isDeepStrictEqual } from 'node:util';
import type { App } from '../support/app';
import type { Dice } from './dice';
import {
  perform,
  performBoth,
  performWithMishap,
  readNewIds,
  type Outcome,
} from './perform';
import { remindersOf } from './reference/reminders';
import { dayText, nowAt, type Now } from './reference/time';
import { expectedView } from './reference/view';
import {
  all,
  newWorld,
  Refused,
  type IdOf,
  type World,
} from './reference/world';
import { ADJUSTMENT_STEPS } from './steps/adjustments';
import { CLOUD_STEPS, DATA_STEPS } from './steps/allData';
import { BOOKING_STEPS } from './steps/bookings';
import { CARD_STEPS } from './steps/cards';
import { PHONE_STEPS } from './steps/phone';
import type { Makers, Scene, Step } from './steps/step';
import { VISIT_STEPS } from './steps/visits';
import { actualView } from './view';

const EDITS = {
  ...CARD_STEPS,
  ...VISIT_STEPS,
  ...BOOKING_STEPS,
  ...ADJUSTMENT_STEPS,
  ...DATA_STEPS,
};
export const ALL_STEPS = { ...EDITS, ...CLOUD_STEPS, ...PHONE_STEPS };

type Named = Step & { name: string };
export type Performed = Named & { outcome?: Outcome };

const choose = async (makers: Makers, scene: Scene): Promise<Named> => {
  const names = Object.entries(makers).flatMap(([name, [weight]]) =>
    Array<string>(weight).fill(name),
  );
  for (;;) {
    const name = scene.dice.pick(names)!;
    const step = await makers[name]![1](scene);
    if (step) return { ...step, name };
  }
};

/** One step, or two that overlap, or one with a mishap. Each is added to `steps` before it runs. */
const act = async (scene: Scene, steps: Performed[]) => {
  const { app, data, dice, label } = scene;
  const first: Performed = await choose(ALL_STEPS, scene);
  steps.push(first);
  const length = first.name in CLOUD_STEPS ? 150 : 14;
  const isByUser = !(first.name in PHONE_STEPS);

  if (isByUser && dice.chance(20)) {
    const card = dice.oneOf(scene.card, scene.card, dice.pick(all(data.cards)));
    const second: Performed = await choose(EDITS, {
      ...scene,
      card,
      label: `${label} too`,
    });
    steps.push(second);
    [first.outcome, second.outcome] = await performBoth(
      first,
      second,
      dice.oneOf(0, dice.between(1, length)),
    );
    return { isOrderly: false };
  }
  // A backup that breaks off may have reached the cloud or not, which no screen shows.
  if (isByUser && first.name !== 'backUp' && dice.chance(8)) {
    first.outcome = await performWithMishap(
      app,
      first,
      dice.oneOf('failed', 'killed'),
      dice.between(1, length),
    );
    return { isOrderly: false };
  }
  first.outcome = await perform(first);
  return { isOrderly: true };
};

/** The worlds that the step can lead to: none if the reference disagrees on whether it is refused. */
const after = (
  world: World,
  step: Performed,
  now: Now,
  idOf: IdOf,
): World[] => {
  if (step.outcome === 'failed') return [world];
  const next = structuredClone(world);
  try {
    step.apply(next, now, idOf);
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    return step.outcome === 'done' ? [] : [world];
  }
  if (step.outcome === 'killed') return [world, next];
  return step.outcome === 'done' ? [next] : [];
};

/**
 * Steps that overlap may take effect in either order, so the journey keeps
 * each world that agrees with all that has been seen so far.
 */
export const createJourney = (app: App, dice: Dice) => {
  const { clock } = app.device.services;
  const history: Performed[][] = [];
  let worlds = [newWorld()];

  const takeStep = async () => {
    // The records of each step are told apart by the millisecond of their making.
    app.device.controls.clock.advance(1);
    const { data } = worlds[0]!;
    const steps: Performed[] = [];
    const label = `Step ${history.push(steps)}`;
    const card = dice.pick(all(data.cards));
    const { isOrderly } = await act(
      { app, data, dice, label, card, now: nowAt(clock.now(), clock.zone) },
      steps,
    );

    const now = nowAt(clock.now(), clock.zone);
    const idOf = await readNewIds(app);
    const orders = steps.length > 1 ? [steps, [...steps].reverse()] : [steps];
    const mayAsk = steps.some(
      step => step.mayAsk !== false && step.outcome === 'done',
    );
    const candidates = orders
      .flatMap(order =>
        order.reduce(
          (some, step) => some.flatMap(world => after(world, step, now, idOf)),
          worlds,
        ),
      )
      .flatMap(world => {
        if (world.notifications !== 'unasked') return world;
        const asked: World = { ...world, notifications: 'allowed' };
        if (!isOrderly) return [world, asked];
        return mayAsk && remindersOf(world.data, now).length > 0
          ? asked
          : world;
      });
    if (candidates.length === 0)
      throw new Error('The reference disagrees on what is refused');

    const periods = [
      '',
      dayText(now.today - dice.oneOf(0, 25, 60)).slice(0, dice.oneOf(7, 7, 4)),
    ];
    const actual = await actualView(app, periods);
    worlds = candidates
      .filter(
        (world, index) =>
          !candidates
            .slice(0, index)
            .some(other => isDeepStrictEqual(other, world)),
      )
      .filter(world =>
        isDeepStrictEqual(expectedView(world, now, periods), actual),
      );
    if (worlds.length === 0)
      expect(actual).toStrictEqual(expectedView(candidates[0]!, now, periods));
    expect(worlds.length).toBeGreaterThan(0);
  };

  return { history, takeStep };
};
