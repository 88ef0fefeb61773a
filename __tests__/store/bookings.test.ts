import { deleteBooking, setBookingOutcome } from '../../src/store/bookings';
import { tick } from '../../src/store/clock';
import { checkIn, deleteVisit } from '../../src/store/visits';
import { startApp } from '../support/app';
import { addCard, book } from '../support/builders';
import { complete, editBooking, startAt } from './actions';
import {
  listed,
  notifications,
  notificationTimes,
  refusalOf,
  shown,
  statusOfBooking,
} from './readings';

const startBooked = async () => {
  const app = await startApp();
  const id = await addCard(app);
  const bookingId = await book(app, id, {
    day: '2027-03-05',
    time: '15:00',
    reminder: 'hour',
    specialist: 'Mia',
  });
  return { app, id, bookingId };
};

test('a booking keeps the id of its notification, which opens it', async () => {
  const { app, bookingId } = await startBooked();
  const [booking] = await app.rows('bookings');
  expect(notifications(app)).toEqual([
    {
      id: booking!.notificationId,
      at: Date.parse('2027-03-05T14:00Z'),
      title: 'Manicure at Juniper Nail Bar',
      body: 'Fri 5 Mar, 3:00 PM · Mia',
      target: { kind: 'booking', id: bookingId },
    },
  ]);
});

test('moving a booking moves its reminder', async () => {
  const { app, bookingId } = await startBooked();
  await editBooking(app, bookingId, { day: '2027-03-06' });
  expect(notificationTimes(app)).toEqual(['2027-03-06T14:00']);
  await editBooking(app, bookingId, { reminder: 'none' });
  expect(notifications(app)).toEqual([]);
});

test('a cancelled booking goes under Past without its reminder, until it is moved', async () => {
  const { app, bookingId } = await startBooked();
  await app.run(setBookingOutcome(bookingId, 'cancelled'));
  await editBooking(app, bookingId, { note: 'Closed that day' });
  expect(await listed(app, 'past')).toMatchObject([{ outcome: 'cancelled' }]);
  expect([...(await listed(app, 'upcoming')), ...notifications(app)]).toEqual(
    [],
  );
  await editBooking(app, bookingId, { time: '16:00' });
  expect(notificationTimes(app)).toEqual(['2027-03-05T15:00']);
});

test('a booking is missed 24 hours after its time, and can still be completed', async () => {
  const { app, bookingId } = await startBooked();
  await app.comeBack('2027-03-06T14:59:59Z');
  expect(await statusOfBooking(app, bookingId)).toBe('scheduled');
  expect(await listed(app, 'past')).toEqual([]);
  await app.comeBack('2027-03-06T15:00Z');
  expect(await statusOfBooking(app, bookingId)).toBe('missed');
  expect(await listed(app, 'upcoming')).toEqual([]);
  await complete(app, bookingId);
  expect(await statusOfBooking(app, bookingId)).toBe('completed');
  expect(await app.rows('visits')).toMatchObject([
    { visitedAt: Date.parse('2027-03-05T15:00Z'), specialist: 'Mia' },
  ]);
});

test('a booking that is missed while the app is open stops being the card’s next', async () => {
  const { app, id, bookingId } = await startBooked();
  await app.comeBack('2027-03-06T14:59Z');
  expect(app.card(id).nextBooking?.id).toBe(bookingId);
  app.device.controls.clock.advance(60_000);
  await app.run(tick());
  expect(app.card(id).nextBooking).toBeNull();
});

test('completing early logs the visit now, and only once', async () => {
  const { app, bookingId } = await startBooked();
  await complete(app, bookingId);
  await refusalOf(complete(app, bookingId));
  await refusalOf(app.run(setBookingOutcome(bookingId, 'cancelled')));
  expect(await app.rows('visits')).toMatchObject([{ visitedAt: app.now().at }]);
  expect(notifications(app)).toEqual([]);
});

test('deleting its visit brings back the balance, the booking and the reminder', async () => {
  const { app, id, bookingId } = await startBooked();
  await app.run(deleteVisit(await complete(app, bookingId)));
  expect(shown(app, id).balance).toBe(10);
  expect(await statusOfBooking(app, bookingId)).toBe('scheduled');
  expect(notificationTimes(app)).toEqual(['2027-03-05T14:00']);
});

test('deleting a completed booking keeps its visit', async () => {
  const { app, bookingId } = await startBooked();
  await complete(app, bookingId);
  await app.run(deleteBooking(bookingId));
  expect(await app.rows('visits')).toMatchObject([{ bookingId: null }]);
});

test('a booking that is paid with another card moves to that card', async () => {
  const { app, id, bookingId } = await startBooked();
  const cardId = await addCard(app);
  await complete(app, bookingId, { cardId });
  expect(await app.rows('bookings')).toMatchObject([{ cardId }]);
  expect(app.card(id)).toMatchObject({ used: 0, nextBooking: null });
});

test('Check in completes the card’s nearest booking of that local day', async () => {
  const app = await startAt('2027-03-02T23:00+09:00', 'Asia/Tokyo');
  const id = await addCard(app);
  const day = '2027-03-02';
  const morning = await book(app, id, { day, time: '00:00' });
  const evening = await book(app, id, { day, time: '19:00' });
  await book(app, id, { day: '2027-03-03', time: '00:00' });
  await book(app, await addCard(app), { day, time: '23:00' });
  await app.run(
    setBookingOutcome(await book(app, id, { day, time: '23:00' }), 'cancelled'),
  );
  for (let tap = 0; tap < 3; tap++) await app.run(checkIn(id));
  expect((await app.rows('visits')).map(visit => visit.bookingId)).toEqual([
    evening,
    morning,
    null,
  ]);
});
