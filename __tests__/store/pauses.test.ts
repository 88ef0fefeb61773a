import { deletePause, endPause } from '../../src/store/pauses';
import type { CardForm } from '../../src/types/forms';
import { startApp } from '../support/app';
import { addCard, topUp } from '../support/builders';
import { addPeriodCard, editCard, pause, SINCE_JANUARY } from './actions';
import { fieldErrors, notificationTimes, shown } from './readings';

describe.each<[string, Partial<CardForm>]>([
  ['an expiry', { expiresAt: '2027-12-31' }],
  [
    'a term end',
    { kind: 'period', termStart: '2027-01-01', termEnd: '2027-12-31' },
  ],
])('a pause from 1 March to 11 April, with %s on 31 December', (_, typed) => {
  const startPaused = async () => {
    const app = await startApp();
    const id = await addCard(app, { ...SINCE_JANUARY, ...typed });
    return {
      app,
      id,
      pauseId: await pause(app, id, '2027-03-01', '2027-04-11'),
    };
  };

  test('moves the end and its alerts by 42 days, once', async () => {
    const { app, id, pauseId } = await startPaused();
    await editCard(app, id, { note: 'Edited' });
    expect(shown(app, id).lastDay).toBe('2028-02-11');
    expect(notificationTimes(app)).toEqual([
      '2028-01-12T10:00',
      '2028-02-04T10:00',
    ]);
    await app.run(deletePause(pauseId));
    expect(shown(app, id).lastDay).toBe('2027-12-31');
  });

  test('reads Paused through its last day, and costs nothing meanwhile', async () => {
    const { app, id } = await startPaused();
    const { prepaidLeft } = shown(app, id);
    await app.comeBack('2027-04-11T23:59Z');
    expect(shown(app, id)).toMatchObject({ flags: ['paused'], prepaidLeft });
    await app.comeBack('2027-04-12T00:00Z');
    expect(shown(app, id).flags).toEqual([]);
  });

  test('can be ended early', async () => {
    const { app, id, pauseId } = await startPaused();
    await app.comeBack('2027-03-11T12:00Z');
    await app.run(endPause(pauseId));
    expect(shown(app, id)).toMatchObject({ flags: [], lastDay: '2028-01-10' });
  });

  test('takes others beside it within the card’s life, and none that overlaps', async () => {
    const { app, id } = await startPaused();
    for (const [firstDay, lastDay, field] of [
      ['2027-04-11', '2027-04-20', 'firstDay'],
      ['2027-02-01', '2027-05-01', 'firstDay'],
      ['2026-12-31', '2027-01-05', 'firstDay'],
      ['2028-02-12', '2028-02-20', 'firstDay'],
      ['2027-05-02', '2027-05-01', 'lastDay'],
      ['2027-05-01', '2099-12-31', 'lastDay'],
    ] as const) {
      expect(
        await fieldErrors(pause(app, id, firstDay, lastDay)),
      ).toHaveProperty(field);
    }
    await pause(app, id, '2028-02-11', '2028-02-12');
    await pause(app, id, '2027-04-12', '2027-04-12');
    expect(shown(app, id).lastDay).toBe('2028-02-14');
  });
});

test('a pause pushes a renewal that was already bought', async () => {
  const app = await startApp();
  const id = await addPeriodCard(app, '2027-03-01', '2027-03-31');
  await topUp(app, id);
  await pause(app, id, '2027-03-27', '2027-04-05');
  expect(shown(app, id).lastDay).toBe('2027-05-10');
});

test('a renewal after a pause starts after the moved end, and is not moved again', async () => {
  const app = await startApp();
  const id = await addPeriodCard(app, '2027-03-01', '2027-03-31');
  await pause(app, id, '2027-03-11', '2027-03-20');
  await topUp(app, id);
  expect((await app.rows('topUps'))[1]?.termStart).toBe('2027-04-11');
  expect(shown(app, id).lastDay).toBe('2027-05-10');
});

test('an expiry that is typed after a pause is final', async () => {
  const app = await startApp();
  const id = await addCard(app, { ...SINCE_JANUARY, expiresAt: '2027-06-30' });
  await pause(app, id, '2027-02-01', '2027-02-10');
  await topUp(app, id, {
    paidAmount: '30',
    addedUnits: '1',
    expiresAt: '2027-12-31',
  });
  expect(shown(app, id).lastDay).toBe('2027-12-31');
  await pause(app, id, '2027-02-11', '2027-02-20');
  await editCard(app, id, { expiresAt: '2027-12-31' });
  expect(shown(app, id).lastDay).toBe('2027-12-31');
});

test('a pause that is ended on its first day never was', async () => {
  const app = await startApp();
  await app.run(
    endPause(await pause(app, await addCard(app), '2027-03-02', '2027-03-09')),
  );
  expect(await app.rows('pauses')).toEqual([]);
});
