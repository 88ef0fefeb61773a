import { bookingFormOf } from '../../src/rules/forms/booking';
import { cardFormOf } from '../../src/rules/forms/cardDrafts';
import { topUpFormOf } from '../../src/rules/forms/topUp';
import { newVisitForm, visitFormOf } from '../../src/rules/forms/visit';
import {
  saveAdjustment,
  type AdjustmentRequest,
} from '../../src/store/adjustments';
import { saveBooking } from '../../src/store/bookings';
import { saveCard } from '../../src/store/cards';
import { findBooking, findTopUp, findVisit } from '../../src/store/lookups';
import { addPause } from '../../src/store/pauses';
import { saveTopUp } from '../../src/store/topUps';
import { saveVisit, type VisitOptions } from '../../src/store/visits';
import type {
  BookingForm,
  CardForm,
  TopUpForm,
  VisitForm,
} from '../../src/types/forms';
import type { Day } from '../../src/types/time';
import { startApp, type App } from '../support/app';
import { addCard, logVisit } from '../support/builders';
import { newDevice } from '../support/device';

export const startAt = (time: string, zone = 'UTC') => {
  const device = newDevice();
  device.controls.clock.set(time);
  device.controls.clock.setZone(zone);
  return startApp(device);
};

export const startIn = (languageTag: string, currency: string | null) => {
  const device = newDevice();
  device.controls.phone.set({ languageTags: [languageTag], currency });
  return startApp(device);
};

export const SINCE_JANUARY = { openedAt: '2027-01-01' };

export const addValueCard = (
  app: App,
  paidAmount: string,
  typed: Partial<CardForm> = {},
) => addCard(app, { kind: 'value', paidAmount, ...typed });

export const addPeriodCard = (
  app: App,
  termStart: Day,
  termEnd: Day,
  typed: Partial<CardForm> = {},
) =>
  addCard(app, {
    kind: 'period',
    openedAt: termStart,
    termStart,
    termEnd,
    ...typed,
  });

export const visitOn = async (
  app: App,
  cardId: string,
  days: Day[],
  typed: Partial<VisitForm> = {},
) => {
  for (const day of days) {
    await logVisit(
      app,
      cardId,
      { day, time: '09:00', ...typed },
      { confirmed: true },
    );
  }
};

/** Visited every 14 days until 1 March 2027, so its suggestion falls on 13 March. */
export const addHabitCard = async (app: App, typed: Partial<CardForm> = {}) => {
  const id = await addCard(app, { ...SINCE_JANUARY, ...typed });
  await visitOn(app, id, ['2027-02-01', '2027-02-15', '2027-03-01']);
  return id;
};

export const editCard = (
  app: App,
  cardId: string,
  typed: Partial<CardForm>,
  confirmed = false,
) =>
  app.run(
    saveCard(
      { ...cardFormOf(app.card(cardId), app.format()), ...typed },
      { cardId, confirmed },
    ),
  );

export const editTopUp = async (
  app: App,
  topUpId: string,
  typed: Partial<TopUpForm>,
) => {
  const before = (await app.run(findTopUp(topUpId)))!;
  const { cardId } = before;
  const form = topUpFormOf(app.card(cardId), before, app.format());
  return app.run(saveTopUp({ ...form, ...typed }, { cardId, topUpId }));
};

export const editVisit = async (
  app: App,
  visitId: string,
  typed: Partial<VisitForm>,
  options?: VisitOptions,
) => {
  const visit = (await app.run(findVisit(visitId)))!;
  const form = visitFormOf(
    app.card(visit.cardId),
    visit,
    visit.photos,
    app.format(),
  );
  return app.run(saveVisit({ ...form, ...typed }, { ...options, visitId }));
};

export const editBooking = async (
  app: App,
  bookingId: string,
  typed: Partial<BookingForm>,
) => {
  const booking = (await app.run(findBooking(bookingId)))!;
  const form = bookingFormOf(app.card(booking.cardId), booking, app.now());
  return app.run(saveBooking({ ...form, ...typed }, { bookingId }));
};

export const complete = async (
  app: App,
  bookingId: string,
  typed: Partial<VisitForm> = {},
) => {
  const booking = (await app.run(findBooking(bookingId)))!;
  const form = newVisitForm(
    app.card(booking.cardId),
    app.now(),
    app.format(),
    booking,
  );
  return app.run(saveVisit({ ...form, ...typed }, { bookingId }));
};

export const adjust = (
  app: App,
  request: AdjustmentRequest,
  figure: string,
  note = '',
) => app.run(saveAdjustment({ figure, note }, request));

export const close = (app: App, cardId: string, refund = '0') =>
  adjust(app, { reason: 'closed', cardId }, refund);

export const pause = (app: App, cardId: string, firstDay: Day, lastDay: Day) =>
  app.run(addPause({ firstDay, lastDay }, cardId));
