import { newBookingForm, slotFor } from '../../src/rules/forms/booking';
import {
  dismissSuggestion,
  saveBooking,
  setBookingOutcome,
} from '../../src/store/bookings';
import { archiveCard } from '../../src/store/cards';
import { setPreferences } from '../../src/store/preferences';
import {
  addHabitCard,
  editCard,
  pause,
  SINCE_JANUARY,
  visitOn,
} from '../store/actions';
import {
  notifications,
  notificationTimes,
  suggestions,
} from '../store/readings';
import { startApp, type App } from '../support/app';
import { addCard, book, logVisit } from '../support/builders';

const suggestedDays = (app: App) => suggestions(app).map(({ day }) => day);

test.each([
  ['two visits are no habit', ['02-15', '03-01'], []],
  ['visits on one day count as one', ['02-15', '03-01', '03-01'], []],
  ['gaps of 14 and 21 give 18', ['01-25', '02-08', '03-01'], ['2027-03-17']],
  [
    'one long gap does not move the median',
    ['01-01', '02-15', '02-22', '03-01'],
    ['2027-03-06'],
  ],
  // The last five would give 6, and all seven 7.
  [
    'only the last six count',
    ['01-20', '01-21', '02-02', '02-14', '02-24', '02-26', '03-01'],
    ['2027-03-09'],
  ],
  [
    'a busy day leaves room for the others',
    ['02-01', '02-15', ...Array(6).fill('03-01')],
    ['2027-03-13'],
  ],
])('%s', async (_, days, expected) => {
  const app = await startApp();
  await visitOn(
    app,
    await addCard(app, SINCE_JANUARY),
    days.map(day => `2027-${day}`),
  );
  expect(suggestedDays(app)).toEqual(expected);
});

test('a pair pools its cards, and suggests the active one that ends soonest', async () => {
  const app = await startApp();
  const add = (storeName: string, expiresAt: string) =>
    addCard(app, { ...SINCE_JANUARY, storeName, expiresAt });
  await visitOn(app, await add('Élan Spa', '2027-02-10'), ['2027-02-01']);
  await visitOn(app, await add(' élan  SPA ', ''), ['2027-02-15']);
  await visitOn(app, await add('ÉLAN SPA', '2027-12-31'), ['2027-03-01']);
  const soonest = await add('élan spa', '2027-06-30');
  await addCard(app, {
    storeName: 'Élan Spa',
    serviceName: 'Facial',
    expiresAt: '2027-04-30',
  });
  expect(suggestions(app)).toMatchObject([
    { card: { id: soonest }, day: '2027-03-13', everyDays: 14 },
  ]);
});

test('the reminder comes only if the pair still has a card to use on its day', async () => {
  const app = await startApp();
  await app.run(setPreferences({ expiryAlerts: false }));
  await addHabitCard(app, { expiresAt: '2027-03-10' });
  expect(notifications(app)).toEqual([]);
  const next = await addCard(app);
  expect(notificationTimes(app)).toEqual(['2027-03-13T10:00']);
  expect(notifications(app)[0]?.target).toEqual({
    kind: 'suggestion',
    id: next,
  });
});

test.each<[string, (app: App, id: string) => Promise<unknown>]>([
  ['the card is archived', (app, id) => app.run(archiveCard(id))],
  ['the card is used up', (app, id) => editCard(app, id, { totalVisits: '3' })],
  [
    'the card is paused',
    (app, id) => pause(app, id, '2027-03-02', '2027-03-05'),
  ],
  [
    'smart reminders are off',
    app => app.run(setPreferences({ smartReminders: false })),
  ],
  [
    'another card of the pair is booked',
    async app => book(app, await addCard(app), { reminder: 'none' }),
  ],
])('nothing is suggested or sent when %s', async (_, act) => {
  const app = await startApp();
  await act(app, await addHabitCard(app));
  expect([...suggestions(app), ...notifications(app)]).toEqual([]);
});

test('a booking that is cancelled or has passed holds nothing back', async () => {
  const app = await startApp();
  const id = await addHabitCard(app);
  await app.run(setBookingOutcome(await book(app, id), 'cancelled'));
  await book(app, id, { day: '2027-03-02', time: '11:00' });
  expect(suggestedDays(app)).toEqual(['2027-03-13']);
});

test('the lead time moves the suggestion and its reminder', async () => {
  const app = await startApp();
  await addHabitCard(app);
  await app.run(setPreferences({ leadDays: 0 }));
  expect(suggestedDays(app)).toEqual(['2027-03-15']);
  expect(notificationTimes(app)).toEqual(['2027-03-15T10:00']);
});

test('an overdue suggestion stays listed, sends nothing, and books tomorrow', async () => {
  const app = await startApp();
  await addHabitCard(app);
  await app.comeBack('2027-03-20T08:00Z');
  expect(suggestedDays(app)).toEqual(['2027-03-13']);
  expect(notifications(app)).toEqual([]);
  expect(slotFor(suggestions(app)[0]!, app.now().today).day).toBe('2027-03-21');
});

test('dismissing hides it until the pair’s next visit', async () => {
  const app = await startApp();
  const id = await addHabitCard(app);
  await app.run(dismissSuggestion(suggestions(app)[0]!));
  const other = await addCard(app, { expiresAt: '2027-03-05' });
  await visitOn(app, id, ['2027-01-18']);
  await app.restart();
  expect([...suggestions(app), ...notifications(app)]).toEqual([]);
  await logVisit(app, other);
  expect(suggestedDays(app)).toEqual(['2027-03-14']);
});

test('booking from it takes the due day, and the last visit’s time and specialist', async () => {
  const app = await startApp();
  const id = await addHabitCard(app);
  await visitOn(app, id, ['2027-03-01'], { time: '18:30', specialist: 'Mia' });
  const slot = slotFor(suggestions(app)[0]!, app.now().today);
  await app.run(
    saveBooking(newBookingForm(app.card(id), app.now(), slot), {
      source: 'suggestion',
    }),
  );
  expect(await app.rows('bookings')).toMatchObject([
    {
      scheduledAt: Date.parse('2027-03-15T18:30Z'),
      specialist: 'Mia',
      source: 'suggestion',
    },
  ]);
  expect(suggestions(app)).toEqual([]);
});
