import { endText } from '../../src/rules/cardWording';
import { tick } from '../../src/store/clock';
import { addCard, book, logVisit } from '../support/builders';
import {
  addHabitCard,
  editBooking,
  editCard,
  editVisit,
  SINCE_JANUARY,
  startAt,
  visitOn,
} from './actions';
import { notificationTimes, shown, stats } from './readings';

describe('a card that expires on 30 June, in Los Angeles', () => {
  const startOnLastMinute = async () => {
    const app = await startAt('2027-06-30T23:59-07:00', 'America/Los_Angeles');
    return { app, id: await addCard(app, { expiresAt: '2027-06-30' }) };
  };

  test('is on its last day at 23:59', async () => {
    const { app, id } = await startOnLastMinute();
    expect(shown(app, id).status).toBe('active');
    expect(endText(app.card(id), app.state().clock.today, app.format())).toBe(
      'Last day',
    );
  });

  test('has expired when the app comes back at 00:05', async () => {
    const { app, id } = await startOnLastMinute();
    await app.comeBack('2027-07-01T00:05-07:00');
    expect(shown(app, id).status).toBe('expired');
  });

  test('expires at midnight while the app stays open', async () => {
    const { app, id } = await startOnLastMinute();
    app.device.controls.clock.advance(60_000);
    await app.run(tick());
    expect(shown(app, id).status).toBe('expired');
  });
});

test('a smart reminder set in Tokyo comes at 10:00 in London', async () => {
  const app = await startAt('2027-03-02T12:00+09:00', 'Asia/Tokyo');
  await addHabitCard(app);
  expect(notificationTimes(app)).toEqual(['2027-03-13T01:00']);
  app.device.controls.clock.setZone('Europe/London');
  await app.comeBack('2027-03-04T12:00Z');
  expect(notificationTimes(app)).toEqual(['2027-03-13T10:00']);
});

test('late visits in New York give 15 March at 10:00, across the clock change', async () => {
  const app = await startAt('2027-03-04T09:00-05:00', 'America/New_York');
  const id = await addCard(app, SINCE_JANUARY);
  await visitOn(app, id, ['2027-02-03', '2027-02-17', '2027-03-03'], {
    time: '23:30',
  });
  expect(notificationTimes(app)).toEqual(['2027-03-15T14:00']);
});

test('weekly bookings keep their wall-clock time across the clock change', async () => {
  const app = await startAt('2027-03-04T09:00-05:00', 'America/New_York');
  await book(app, await addCard(app), {
    day: '2027-03-08',
    time: '17:00',
    reminder: 'hour',
    repeats: true,
    weeks: '2',
  });
  expect(notificationTimes(app)).toEqual([
    '2027-03-08T21:00',
    '2027-03-15T20:00',
  ]);
});

test('a visit moved back across the clock change gets the offset of its new day', async () => {
  const app = await startAt('2027-03-20T09:00-04:00', 'America/New_York');
  const visitId = await logVisit(app, await addCard(app, SINCE_JANUARY));
  await editVisit(app, visitId, { day: '2027-03-01' });
  expect(await app.rows('visits')).toMatchObject([
    { visitedAt: Date.parse('2027-03-01T09:00-05:00'), utcOffsetMin: -300 },
  ]);
});

describe('after flying from Tokyo to Los Angeles', () => {
  const startAndFly = async () => {
    const app = await startAt('2027-03-01T00:30:20+09:00', 'Asia/Tokyo');
    const id = await addCard(app, { ...SINCE_JANUARY, alreadyUsed: '2' });
    const visitId = await logVisit(app, id);
    // The second 01:30 of the night when the clocks go back in Los Angeles.
    const bookingId = await book(app, id, { day: '2027-11-07', time: '18:30' });
    app.device.controls.clock.setZone('America/Los_Angeles');
    await app.comeBack('2027-02-28T20:00-08:00');
    return { app, id, visitId, bookingId };
  };

  test('a visit stays in its month', async () => {
    const { app } = await startAndFly();
    expect((await stats(app, 'month', '2027-02-01')).visits).toBe(0);
    expect((await stats(app, 'month', '2027-03-01')).visits).toBe(1);
  });

  test('a visit is edited in Tokyo time', async () => {
    const { app, visitId } = await startAndFly();
    const before = await app.rows('visits');
    await editVisit(app, visitId, {});
    expect(await app.rows('visits')).toEqual(before);
    await editVisit(app, visitId, { time: '00:10' });
    expect(await app.rows('visits')).toMatchObject([
      {
        visitedAt: Date.parse('2027-03-01T00:10+09:00'),
        utcOffsetMin: 540,
        day: '2027-03-01',
      },
    ]);
  });

  test('editing a card does not move the day of what was already used', async () => {
    const { app, id } = await startAndFly();
    await editCard(app, id, { alreadyUsed: '3' });
    expect(await app.rows('adjustments')).toMatchObject([
      { day: '2027-03-01', units: -3 },
    ]);
  });

  test('editing a booking’s note does not move its time', async () => {
    const { app, bookingId } = await startAndFly();
    await editBooking(app, bookingId, { note: 'Bring a towel' });
    expect(await app.rows('bookings')).toMatchObject([
      { scheduledAt: Date.parse('2027-11-07T18:30+09:00') },
    ]);
  });
});
