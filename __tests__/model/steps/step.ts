import type { App } from '../../support/app';
import type { Dice } from '../dice';
import type { Now } from '../reference/time';
import type { Card, Data, IdOf, World } from '../reference/world';

/** One thing that a user does: to the app, and to the reference. */
export interface Step {
  /** For the report of a failure. */
  input?: unknown;
  run(): Promise<unknown>;
  apply(world: World, now: Now, idOf: IdOf): void;
  /** False if it never leads to the question about notifications. */
  mayAsk?: boolean;
  /** It removes the temporary files that a step under way may need. */
  breaksOffOthers?: boolean;
}

export interface Scene {
  app: App;
  data: Data;
  now: Now;
  dice: Dice;
  /** Typed as a note, to tell which records the step made. */
  label: string;
  /** Steps that overlap often share it, so that they get in each other's way. */
  card: Card | undefined;
}

/** Gives nothing if there is nothing to do it to. */
export type Maker = (
  scene: Scene,
) => Step | undefined | Promise<Step | undefined>;

/** By name, each with how often it is chosen. */
export type Makers = Record<string, [weight: number, make: Maker]>;

/** Now and then it is one that some or all cards refuse. */
export const anyAmount = (dice: Dice, most: number) =>
  dice.chance(8) ? dice.oneOf(0, 0, 2.5, 0.25, -1) : dice.between(1, most);

/** Mostly within the span, and often at the day itself or next to it. */
export const dayNear = (
  dice: Dice,
  day: number,
  before: number,
  after: number,
) =>
  day + (dice.chance(30) ? dice.between(-1, 1) : dice.between(-before, after));
