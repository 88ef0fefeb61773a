import { ianaZone } from '../../dev/node/clock';
import type { ScheduledNotification } from '../../src/types/notifications';
import { newDevice } from '../support/device';

const SHA256_OF_ABC =
  'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

describe('files', () => {
  test('appends, slices, hashes and moves', async () => {
    const { files } = newDevice().services;
    const at = (name: string) => `${files.cacheDir}/${name}`;
    await files.writeText(at('tail'), 'bcd');
    await files.appendBytes(at('whole'), Buffer.from('_a'));
    await files.appendFile(at('whole'), at('tail'));
    await files.slice(at('whole'), at('part'), 1, 4);
    await files.move(at('part'), at('moved'));

    expect(await files.sha256(at('moved'))).toBe(SHA256_OF_ABC);
    expect(await files.size(at('whole'))).toBe(5);
    expect(await files.size(at('part'))).toBeNull();
  });

  test('refuses what iOS refuses', async () => {
    const { files } = newDevice().services;
    const at = (name: string) => `${files.cacheDir}/${name}`;
    await files.writeText(at('a'), 'a');
    await files.writeText(at('b'), 'b');

    await expect(files.copy(at('a'), at('b'))).rejects.toThrow('exists');
    await expect(files.move(at('a'), at('b'))).rejects.toThrow('exists');
    await expect(files.copy(at('a'), at('c/a'))).rejects.toThrow('folder');
    await expect(files.size(`file://${at('a')}`)).rejects.toThrow('absolute');
    await expect(files.slice(at('a'), at('c'), 0, 2)).rejects.toThrow('bytes');
  });
});

describe('notifier', () => {
  const reminder = (id: string, at: number): ScheduledNotification => ({
    id,
    at,
    title: 'Title',
    body: 'Body',
    target: { kind: 'booking', id },
  });

  test('rejects a past time and a 51st notification', async () => {
    const { notifier, clock } = newDevice().services;
    const soon = clock.now() + 1;
    await expect(
      notifier.schedule(reminder('past', clock.now())),
    ).rejects.toThrow('has passed');
    for (let n = 0; n < 50; n++)
      await notifier.schedule(reminder(`${n}`, soon));
    await notifier.schedule(reminder('0', soon + 1));

    await expect(notifier.schedule(reminder('50', soon))).rejects.toThrow('50');
    expect(await notifier.pending()).toHaveLength(50);
  });

  test('reports a tap that starts the app once', async () => {
    const device = newDevice();
    const [before, first, second] = [jest.fn(), jest.fn(), jest.fn()];
    device.services.notifier.onOpened(before);
    await device.services.notifier.schedule(reminder('a', Infinity));
    await device.restart();
    device.controls.notifier.fire('a');
    device.services.notifier.onOpened(first);
    device.services.notifier.onOpened(second);

    expect(first.mock.calls).toEqual([[{ kind: 'booking', id: 'a' }]]);
    expect(before).not.toHaveBeenCalled();
    expect(second).not.toHaveBeenCalled();
  });
});

describe('faults', () => {
  test('a failing call does nothing, and works again once cleared', async () => {
    const { services, faults } = newDevice();
    faults.fail('settingsStorage.write');
    await expect(services.settingsStorage.write('1')).rejects.toThrow('fail');
    expect(await services.settingsStorage.read()).toBeNull();

    faults.clear();
    await services.settingsStorage.write('2');
    expect(await services.settingsStorage.read()).toBe('2');
  });

  test('a sudden stop loses the open transaction and keeps the rest', async () => {
    const device = newDevice();
    const sql = await device.services.openSqlite();
    await sql.exec('CREATE TABLE t (n); INSERT INTO t VALUES (1); BEGIN');
    await sql.run('INSERT INTO t VALUES (?)', [2]);
    const stopped = device.faults.stopWhen(call => call === 'sql.exec');
    await Promise.race([sql.exec('COMMIT'), stopped]);

    await device.restart();
    const reopened = await device.services.openSqlite();
    expect(await reopened.all('SELECT n FROM t')).toEqual([{ n: 1 }]);
  });
});

test.each([
  ['America/New_York', '2027-03-14T06:59Z', -300],
  ['America/New_York', '2027-03-14T07:00Z', -240],
  ['Asia/Kolkata', '2027-01-01T00:00Z', 330],
  ['Europe/London', '2027-01-01T00:00Z', 0],
])('%s at %s is %i minutes east', (name, time, offset) => {
  expect(ianaZone(name)(Date.parse(time))).toBe(offset);
});
