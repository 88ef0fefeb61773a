import { setImmediate as nextTurn } from 'node:timers/promises';
import { Refusal } from '../../src/utils/refusal';
import type { App } from '../support/app';
import type { IdOf } from './reference/world';
import type { Step } from './steps/step';

/** A step that failed has changed nothing. One that was killed may or may not have happened. */
export type Outcome = 'done' | 'failed' | 'killed' | `refused: ${string}`;

export const perform = async (step: Step, turnsLater = 0): Promise<Outcome> => {
  for (let turn = 0; turn < turnsLater; turn++) await nextTurn();
  try {
    await step.run();
    return 'done';
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return `refused: ${error.message} ${Object.keys(error.fields)}`;
  }
};

/** The loser of a race may fail without a message of its own. */
export const performBoth = async (
  first: Step,
  second: Step,
  turnsApart: number,
) => {
  const against = async (
    rival: Step,
    attempt: Promise<Outcome>,
  ): Promise<Outcome> => {
    const outcome = await attempt.catch(
      (error): Outcome => `refused: ${error}`,
    );
    return outcome !== 'done' && rival.breaksOffOthers ? 'failed' : outcome;
  };
  return Promise.all([
    against(second, perform(first)),
    against(first, perform(second, turnsApart)),
  ]);
};

/** The step's nth call to the phone fails, or kills the app. Then the app starts again. */
export const performWithMishap = async (
  app: App,
  step: Step,
  mishap: 'failed' | 'killed',
  nth: number,
) => {
  const { faults } = app.device;
  let calls = 0;
  const isDue = () => ++calls === nth;
  let outcome: Outcome;
  if (mishap === 'killed') {
    outcome = await Promise.race([
      faults.stopWhen(isDue).then(() => mishap),
      perform(step),
    ]);
  } else {
    faults.failWhen(isDue);
    outcome = await perform(step).catch(error =>
      calls >= nth ? mishap : Promise.reject(error),
    );
    if (calls >= nth && outcome !== 'done') outcome = mishap;
  }
  await app.restart();
  return outcome;
};

const NEW_RECORDS = `SELECT id, label FROM (
  SELECT id, createdAt, rowid, note AS label FROM cards
  UNION ALL SELECT id, createdAt, rowid, note FROM topUps
  UNION ALL SELECT id, createdAt, rowid, note FROM bookings
  UNION ALL SELECT id, createdAt, rowid, coalesce(notes, 'checkIn ' || cardId) FROM visits
  UNION ALL SELECT id, createdAt, rowid, coalesce(note, reason || ' ' || cardId) FROM adjustments
  UNION ALL SELECT id, createdAt, rowid, firstDay || ' ' || cardId FROM pauses
) WHERE createdAt = ? ORDER BY rowid`;

/** Ids are all that the reference learns from the app. */
export const readNewIds = async (app: App): Promise<IdOf> => {
  const records = await app.run((_, __, { db }) =>
    db.read(sql =>
      sql.all<{ id: string; label: string }>(NEW_RECORDS, [app.now().at]),
    ),
  );
  return (label, index = 0) =>
    records.filter(each => each.label === label)[index]?.id ??
    `missing ${label} ${index}`;
};
