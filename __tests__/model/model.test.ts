import { startApp } from '../support/app';
import { newDevice } from '../support/device';
import { createDice } from './dice';
import { ALL_STEPS, createJourney, type Performed } from './journey';

const STEPS_PER_JOURNEY = 100;
const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1);
const STEPS = Number(process.env.MODEL_STEPS ?? 1000);

const seeds = Array.from(
  { length: Math.ceil(STEPS / STEPS_PER_JOURNEY) },
  (_, index) => FIRST_SEED + index,
);
const namesDone = new Set<string>();

const reportOf = (history: Performed[][]) =>
  history
    .flatMap((steps, index) =>
      steps.map(
        ({ name, input, outcome }) =>
          `${index + 1} ${name} ${JSON.stringify(input)} ${outcome}`,
      ),
    )
    .slice(-8)
    .join('\n');

afterEach(() => jest.restoreAllMocks());

test.each(seeds)(
  'the app agrees with the reference at each step of journey %d',
  async seed => {
    // Ids come from here, and settle ties.
    jest
      .spyOn(Math, 'random')
      .mockImplementation(createDice(seed + 1e9).fraction);
    const device = newDevice();
    device.controls.phone.set({ uses24HourClock: true });
    // Each starts in another month, to meet every clock change and the year's end.
    device.controls.clock.set(Date.UTC(2027, seed % 14, 20, 12));
    const { history, takeStep } = createJourney(
      await startApp(device),
      createDice(seed),
    );
    try {
      while (history.length < STEPS_PER_JOURNEY) await takeStep();
    } catch (cause) {
      const repeat = `MODEL_SEED=${seed} MODEL_STEPS=${STEPS_PER_JOURNEY} npx jest model`;
      throw new Error(`The last steps of ${repeat}\n${reportOf(history)}`, {
        cause,
      });
    }
    for (const { name, outcome } of history.flat())
      if (outcome === 'done') namesDone.add(name);
  },
  120_000,
);

if (STEPS >= 1000) {
  test('the journeys have taken every kind of step', () => {
    expect([...namesDone].sort()).toEqual(Object.keys(ALL_STEPS).sort());
  });
}
