import { cpSync } from 'node:fs';
import { createCloudStandIn } from '../../dev/standIns/cloud';
import type { CallTest } from '../../dev/standIns/faults';
import type { Thunk } from '../../src/store';
import { backUpNow } from '../../src/store/backup';
import { restoreFromCloud } from '../../src/store/restore';
import { updateSettings } from '../../src/store/settings';
import { startApp, type App } from '../support/app';
import { newDevice } from '../support/device';
import {
  addSomeData,
  AGREE,
  backUp,
  cloudFiles,
  dataOf,
  no,
  restore,
  scratchFiles,
  startWithData,
} from './support';

jest.setTimeout(180_000);

const FAULTS = ['an error', 'a sudden stop'] as const;

/** A stopped phone with two backups in its cloud, and other data and settings since. */
const prepare = async () => {
  const model = await startWithData();
  await backUp(model);
  await backUp(model);
  const inCloud = await dataOf(model);
  await addSomeData(model, 'Harbour Pool');
  await model.run(updateSettings({ leadDays: 9 }));
  const onPhone = await dataOf(model);
  await model.device.stop();
  return { model, inCloud, onPhone };
};

const startCopyOf = ({ device: model }: App) => {
  const device = newDevice();
  cpSync(model.folder, device.folder, { recursive: true });
  device.controls.phone.set(model.controls.phone.get());
  device.controls.notifier.state.set(model.controls.notifier.state.get());
  device.controls.clock.advance(600_000);
  // An upload through the files that fail, so that it can also break off between its own steps.
  const { files, cloud } = device.services;
  const fragile = createCloudStandIn(files, device.controls.cloud.get().folder);
  fragile.state.set({ connected: true });
  cloud.upload = fragile.service.upload;
  return startApp(device);
};

const cloudHashes = async (app: App) =>
  Promise.all((await cloudFiles(app)).map(app.device.controls.files.sha256));

type Outcome = 'done' | 'failed' | 'stopped';

/** Runs the job once for each call that it makes, with the fault at that call. */
const atEachCall = async (
  model: App,
  fault: (typeof FAULTS)[number],
  job: Thunk<Promise<unknown>>,
  check: (app: App, outcome: Outcome) => Promise<void>,
) => {
  const hit: string[] = [];
  for (let turn = 0; hit.length === turn; turn++) {
    const app = await startCopyOf(model);
    const { faults } = app.device;
    let calls = 0;
    const isNow: CallTest = call => calls++ === turn && hit.push(call) > 0;
    const endings: Promise<Outcome>[] = [];
    if (fault === 'an error') faults.failWhen(isNow);
    else endings.push(faults.stopWhen(isNow).then(() => 'stopped'));
    endings.push(
      app.run(job).then(
        () => 'done',
        () => 'failed',
      ),
    );

    const outcome = await Promise.race(endings);
    await app.restart();
    try {
      expect(await scratchFiles(app)).toEqual([]);
      await check(app, outcome);
    } catch (cause) {
      throw new Error(`After ${fault} at call ${turn}, ${hit[turn]}`, {
        cause,
      });
    }
    await app.device.stop();
  }
  return hit;
};

test.each(FAULTS)(
  '%s at any call of a backup leaves the phone as it was and the cloud with a good backup',
  async fault => {
    const { model, inCloud, onPhone } = await prepare();

    const hit = await atEachCall(
      model,
      fault,
      backUpNow(no),
      async (app, outcome) => {
        expect(await dataOf(app)).toEqual(onPhone);
        const { knownBackups, lastBackupAt } = app.state().settings;

        expect(await restore(app, { mayUseEarlier: no })).toBe(true);
        expect(
          outcome === 'done' ? [onPhone] : [inCloud, onPhone],
        ).toContainEqual(await dataOf(app));
        const newest = app.state().settings.lastBackupAt!;
        expect(knownBackups).toContain(newest);
        expect(lastBackupAt).toBeLessThanOrEqual(newest);
      },
    );

    expect(hit).toEqual(
      expect.arrayContaining([
        'cloud.list',
        'sql.all',
        'files.appendFile',
        'files.copy',
        'settingsStorage.write',
      ]),
    );
  },
);

test.each(FAULTS)(
  '%s at any call of a restore leaves all the old data or all the new',
  async fault => {
    const { model, inCloud, onPhone } = await prepare();
    const allowed = {
      done: [inCloud],
      failed: [onPhone],
      stopped: [inCloud, onPhone],
    };

    const hit = await atEachCall(
      model,
      fault,
      restoreFromCloud(AGREE),
      async (app, outcome) => {
        const data = await dataOf(app);
        expect(allowed[outcome]).toContainEqual(data);
        expect(await app.device.services.notifier.pending()).toHaveLength(
          data.rows.bookings!.length,
        );
        expect(await cloudHashes(app)).toEqual(await cloudHashes(model));
      },
    );

    expect(hit).toEqual(
      expect.arrayContaining([
        'sql.exec',
        'sql.run',
        'cloud.download',
        'files.slice',
        'settingsStorage.write',
      ]),
    );
  },
);
