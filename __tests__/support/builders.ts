import { newBookingForm } from '../../src/rules/forms/booking';
import { newCardForm } from '../../src/rules/forms/cardDrafts';
import { newTopUpForm } from '../../src/rules/forms/topUp';
import { newVisitForm } from '../../src/rules/forms/visit';
import { saveBooking } from '../../src/store/bookings';
import { saveCard } from '../../src/store/cards';
import { pickPhotos } from '../../src/store/photos';
import { selectCurrency } from '../../src/store/selectors';
import { saveTopUp } from '../../src/store/topUps';
import { saveVisit, type VisitOptions } from '../../src/store/visits';
import type {
  BookingForm,
  CardForm,
  TopUpForm,
  VisitForm,
} from '../../src/types/forms';
import type { App } from './app';

// Each opens a form as its screen does, types over some fields, and saves.

/** Untyped, a count card of 10 visits for 300. Resolves to its id. */
export const addCard = (app: App, typed: Partial<CardForm> = {}) =>
  app.run(
    saveCard({
      ...newCardForm(app.now().today, selectCurrency(app.state())),
      storeName: 'Juniper Nail Bar',
      serviceName: 'Manicure',
      paidAmount: '300',
      totalVisits: '10',
      ...typed,
    }),
  );

export const topUp = (
  app: App,
  cardId: string,
  typed: Partial<TopUpForm> = {},
) => {
  const form = newTopUpForm(app.card(cardId), app.now().today, app.format());
  return app.run(saveTopUp({ ...form, ...typed }, { cardId }));
};

/** Untyped, one visit now. Resolves to its id. */
export const logVisit = (
  app: App,
  cardId: string,
  typed: Partial<VisitForm> = {},
  options?: VisitOptions,
) => {
  const form = newVisitForm(app.card(cardId), app.now(), app.format());
  return app.run(saveVisit({ ...form, ...typed }, options));
};

/** Untyped, tomorrow at 10:00 with a reminder. Resolves to the first booking's id. */
export const book = async (
  app: App,
  cardId: string,
  typed: Partial<BookingForm> = {},
) => {
  const form = newBookingForm(app.card(cardId), app.now());
  const [first] = await app.run(saveBooking({ ...form, ...typed }));
  return first!;
};

/** For a visit's `photos`. */
export const choosePhotos = async (app: App, count = 1) => {
  app.device.controls.phone.set({ photosToPick: count });
  const picked = await app.run(pickPhotos('library', count));
  if (typeof picked === 'string') throw new Error(`The library is ${picked}`);
  return picked;
};
