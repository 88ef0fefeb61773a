import type { App, Fields } from './app';
import { comeToFront } from './phone';

export const NAILS = {
  Store: 'Juniper',
  Service: 'Manicure',
  'Amount paid': '300.00',
  'Total visits': '10',
  'Bonus visits': '1',
};

export const LASHES = {
  Store: 'Fern',
  Service: 'Lash refill',
  Category: 'Lashes',
  Kind: 'Value',
  'Amount paid': '100',
};

/** Its term is the month from today. */
export const GYM = {
  Store: 'Ironbark',
  Service: 'Membership',
  Category: 'Gym',
  Kind: 'Period',
  'Amount paid': '60',
};

export const SINCE_JANUARY = { 'Opening date': '2027-01-01' };

/** From Cards to the new card's detail. */
export const addCard = async (app: App, fields: Fields) => {
  await app.tap('Add card');
  await app.save(fields);
};

/** From a fresh install to its first card's detail. */
export const startWith = async (app: App, card: Fields, parameters = '') => {
  await app.open(parameters);
  await addCard(app, card);
};

export const logVisit = async (app: App, fields: Fields = {}) => {
  await app.tap('Log visit');
  await app.save(fields);
};

export const book = async (app: App, fields: Fields = {}) => {
  await app.tap('Book');
  await app.save(fields);
};

export const chooseUnderMore = async (app: App, action: string) => {
  await app.tap('More');
  await app.answer(action);
};

/** Deletes whatever the screen shows. */
export const deleteShown = async (app: App) => {
  await app.tap('Delete');
  await app.answer('Delete');
};

export const deleteEntry = async (app: App, entry: 'Visit' | 'Top-up') => {
  await app.row(entry).click();
  // Until the form opens, Delete is the card's.
  await app.button('Save').waitFor();
  await deleteShown(app);
};

/** From a card's detail. */
export const leaveFor = async (app: App, ...tabs: string[]) => {
  await app.tap('Back');
  await app.goTo(...tabs);
};

/** The app sleeps until this time, and is then brought to the front. */
export const comeBackAt = async ({ page }: App, time: string) => {
  await page.clock.setSystemTime(time);
  await comeToFront(page);
};

/** The user goes to another app, and comes back. */
export const switchAwayAndBack = ({ page }: App) =>
  page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
