import { previewVisit } from '../../src/rules/forms/visit';
import { deleteAdjustment } from '../../src/store/adjustments';
import { setBookingOutcome } from '../../src/store/bookings';
import { unarchiveCard } from '../../src/store/cards';
import { deleteVisit } from '../../src/store/visits';
import { startApp } from '../support/app';
import { addCard, book, logVisit, topUp } from '../support/builders';
import {
  addHabitCard,
  addValueCard,
  adjust,
  close,
  complete,
  editBooking,
  editCard,
  pause,
} from './actions';
import {
  fieldErrors,
  refusalOf,
  shown,
  stats,
  statusOfBooking,
  suggestions,
  timeline,
} from './readings';

test('10 visits with 4 already used leave 6, at 40%, with no visits in Stats', async () => {
  const app = await startApp();
  const id = await addCard(app, { alreadyUsed: '4' });
  expect(shown(app, id)).toMatchObject({ balance: 6, usage: '40%' });
  expect(await stats(app)).toMatchObject({
    visits: 0,
    money: [{ paid: 30000 }],
  });
});

test('matching the store’s 6 to the app’s 7 makes an entry of −1, which can be deleted', async () => {
  const app = await startApp();
  const cardId = await addCard(app, { totalVisits: '7' });
  expect(
    await fieldErrors(adjust(app, { reason: 'matched', cardId }, '7')),
  ).toHaveProperty('figure');
  const id = await adjust(
    app,
    { reason: 'matched', cardId },
    '6',
    'Per the desk',
  );
  expect((await timeline(app, cardId))[0]).toMatchObject({
    kind: 'matched',
    units: -1,
    note: 'Per the desk',
  });
  expect(shown(app, cardId)).toMatchObject({ balance: 6, usage: '14%' });
  await app.run(deleteAdjustment(id));
  expect(shown(app, cardId).balance).toBe(7);
});

describe('a charged no-show', () => {
  const startCharged = async (totalVisits = '10') => {
    const app = await startApp();
    const cardId = await addHabitCard(app, { totalVisits });
    const bookingId = await book(app, cardId, {
      day: '2027-03-02',
      time: '09:00',
    });
    await adjust(app, { reason: 'noShow', cardId, bookingId }, '1');
    return { app, cardId, bookingId };
  };

  test('costs one visit, and leaves the habit and the visit count alone', async () => {
    const { app, cardId, bookingId } = await startCharged();
    expect(shown(app, cardId).balance).toBe(6);
    expect(await statusOfBooking(app, bookingId)).toBe('missed');
    expect(suggestions(app)).toMatchObject([{ day: '2027-03-13' }]);
    expect((await stats(app)).visits).toBe(3);
  });

  test('is dated the day of its booking, however late it is entered', async () => {
    const { app, cardId, bookingId } = await startCharged();
    await app.comeBack('2027-04-10T12:00Z');
    await adjust(app, { reason: 'noShow', cardId, bookingId }, '1');
    expect(await app.rows('adjustments')).toMatchObject([
      { day: '2027-03-02' },
    ]);
  });

  test('is charged once, and can be taken back', async () => {
    const { app, cardId, bookingId } = await startCharged();
    await adjust(app, { reason: 'noShow', cardId, bookingId }, '1');
    expect(shown(app, cardId).balance).toBe(6);
    await app.run(setBookingOutcome(bookingId, null));
    expect(shown(app, cardId).balance).toBe(7);
  });

  test('gives way to the visit if the user did go, with no false overdraft', async () => {
    const { app, cardId, bookingId } = await startCharged('4');
    await complete(app, bookingId);
    expect(shown(app, cardId).balance).toBe(0);
    expect(await app.rows('adjustments')).toEqual([]);
  });

  test('is taken back from the right card, though the booking moved while its form was open', async () => {
    const { app, cardId, bookingId } = await startCharged();
    await editBooking(app, bookingId, { cardId: await addCard(app) });
    await adjust(app, { reason: 'noShow', cardId, bookingId }, '1');
    await app.run(setBookingOutcome(bookingId, null));
    expect(shown(app, cardId).balance).toBe(6);
  });

  test('stays when the booking is moved and then kept', async () => {
    const { app, cardId, bookingId } = await startCharged();
    await editBooking(app, bookingId, { day: '2027-03-09' });
    await complete(app, bookingId);
    expect(shown(app, cardId).balance).toBe(5);
  });
});

describe('a card of 1,000.00, closed after 400.00 with a refund of 350.00', () => {
  const startClosed = async () => {
    const app = await startApp();
    const id = await addValueCard(app, '1000');
    const visitId = await logVisit(app, id, { usedUnits: '400' });
    return { app, id, visitId, closureId: await close(app, id, '350') };
  };

  test('is empty and archived, with 250.00 lost', async () => {
    const { app, id } = await startClosed();
    expect(shown(app, id)).toMatchObject({ balance: 0, status: 'archived' });
    expect((await stats(app, 'month')).money).toMatchObject([
      { paid: 100000, refunded: 35000, lost: 25000 },
    ]);
  });

  test('stays empty when its history is corrected, and never warns of an overdraft', async () => {
    const { app, id, visitId } = await startClosed();
    expect(previewVisit('50', app.card(id), undefined, app.format())).toBe(0);
    await app.run(deleteVisit(visitId));
    await editCard(app, id, { paidAmount: '900', faceValue: '900' });
    expect(shown(app, id).balance).toBe(0);
    expect((await stats(app)).money).toMatchObject([{ lost: 55000 }]);
  });

  test('takes no top-up, which would vanish, and no pause or second closing', async () => {
    const { app, id } = await startClosed();
    const closed = { message: 'This card is closed.' };
    expect(
      await refusalOf(topUp(app, id, { paidAmount: '100' })),
    ).toMatchObject(closed);
    expect(
      await refusalOf(pause(app, id, '2027-03-03', '2027-03-04')),
    ).toMatchObject(closed);
    expect(await refusalOf(close(app, id))).toMatchObject(closed);
  });

  test('is opened again by unarchiving it, or by deleting the closing entry', async () => {
    const { app, id, closureId } = await startClosed();
    const reopened = { balance: 60000, status: 'active' };
    await app.run(deleteAdjustment(closureId));
    expect(shown(app, id)).toMatchObject(reopened);
    await close(app, id, '350');
    await app.run(unarchiveCard(id));
    expect(shown(app, id)).toMatchObject(reopened);
    expect((await stats(app)).money).toMatchObject([{ refunded: 0, lost: 0 }]);
  });
});

test('a refund can be all that was paid, and no more', async () => {
  const app = await startApp();
  const id = await addCard(app);
  expect(await fieldErrors(close(app, id, '300.01'))).toEqual({
    figure: expect.stringContaining('$300.00'),
  });
  await close(app, id, '300');
});
