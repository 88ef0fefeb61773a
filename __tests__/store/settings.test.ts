import { setPreferences } from '../../src/store/preferences';
import { selectCurrency } from '../../src/store/selectors';
import { startApp } from '../support/app';
import { newDevice } from '../support/device';
import { startIn } from './actions';

const DEFAULTS = {
  currency: null,
  smartReminders: true,
  leadDays: 2,
  expiryAlerts: true,
  theme: 'system',
  language: 'system',
  appLock: false,
  autoBackup: false,
  lastBackupAt: null,
};

const settingsReadFrom = async (settingsJson: string | null) => {
  const device = newDevice();
  device.controls.phone.set({ settingsJson });
  const { app, settings } = (await startApp(device)).state();
  expect(app.ready).toBe(true);
  return settings;
};

test.each([null, '', '{"leadDays":', 'null', '[]', '7'])(
  'stored settings of %j give the defaults',
  async json => {
    expect(await settingsReadFrom(json)).toMatchObject(DEFAULTS);
  },
);

test('a wrong value gets its default, and costs no other', async () => {
  const stored = {
    currency: 'ABC',
    theme: 'pink',
    language: 'xx',
    appLock: 'yes',
    autoBackup: 1,
    lastBackupAt: 1e99,
    extra: 1,
  };
  const settings = await settingsReadFrom(
    JSON.stringify({ ...stored, leadDays: 5 }),
  );
  expect(settings).toMatchObject({ ...DEFAULTS, leadDays: 5 });
  expect(settings).not.toHaveProperty('extra');
});

test.each([
  [0, 0],
  [-1, 2],
  [30, 30],
  [31, 2],
  [1.5, 2],
  ['3', 2],
])('a stored lead time of %j is read as %d', async (leadDays, expected) => {
  expect((await settingsReadFrom(JSON.stringify({ leadDays }))).leadDays).toBe(
    expected,
  );
});

test.each([
  ['EUR', 'EUR'],
  ['DEM', 'USD'],
  [null, 'USD'],
])(
  'a phone whose currency is %s gives new cards %s',
  async (ofPhone, expected) => {
    expect(selectCurrency((await startIn('de-DE', ofPhone)).state())).toBe(
      expected,
    );
  },
);

test('a choice takes effect at once, and lasts through a restart', async () => {
  const app = await startApp();
  const choices = {
    currency: 'JPY',
    theme: 'dark',
    smartReminders: false,
  } as const;
  await app.run(setPreferences(choices));
  expect(app.device.controls.phone.get().colorScheme).toBe('dark');
  await app.restart();
  expect(app.state().settings).toMatchObject({ ...DEFAULTS, ...choices });
});
