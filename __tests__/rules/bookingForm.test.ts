import {
  bookingFormOf,
  bookingWarnings,
  newBookingForm,
} from '../../src/rules/forms/booking';
import type { BookingForm } from '../../src/types/forms';
import { fieldErrors, notificationTimes } from '../store/readings';
import { startApp } from '../support/app';
import { addCard, book } from '../support/builders';

const custom = (
  reminderUnit: BookingForm['reminderUnit'],
  reminderCount = '',
) => ({ reminder: 'custom', reminderUnit, reminderCount }) as const;

test('the form opens on tomorrow, with a reminder that is still to come', async () => {
  const app = await startApp();
  await book(app, await addCard(app));
  expect(notificationTimes(app)).toEqual(['2027-03-03T09:00']);
});

test.each<[Partial<BookingForm>, string[]]>([
  [{ reminder: 'none' }, []],
  [{ reminder: 'hour' }, ['2027-03-10T09:00']],
  [{ reminder: 'day' }, ['2027-03-09T10:00']],
  [custom('minutes', '90'), ['2027-03-10T08:30']],
  [custom('hours', '3'), ['2027-03-10T07:00']],
  [custom('days', '7'), ['2027-03-03T10:00']],
  [custom('days', '8'), []],
])(
  'for 10 March at 10:00, %j reminds at %j and reopens as typed',
  async (typed, times) => {
    const app = await startApp();
    const id = await addCard(app);
    await book(app, id, { day: '2027-03-10', time: '10:00', ...typed });
    const [booking] = await app.rows('bookings');
    expect(notificationTimes(app)).toEqual(times);
    expect(bookingFormOf(app.card(id), booking!, app.now())).toMatchObject(
      typed,
    );
  },
);

test.each<[keyof BookingForm, string, string, string, Partial<BookingForm>]>([
  ['weeks', '2 to 52', '2', '1', { repeats: true }],
  ['weeks', '2 to 52', '52', '53', { repeats: true }],
  ['weeks', '2099', '2', '3', { repeats: true, day: '2099-12-24' }],
  ['reminderCount', '1 to 30', '1', '0', custom('days')],
  ['reminderCount', '30', '30', '31', custom('days')],
  ['reminderCount', '720', '720', '721', custom('hours')],
  ['reminderCount', '43,200', '43200', '43201', custom('minutes')],
  ['note', '1,000', 'x'.repeat(1000), 'x'.repeat(1001), {}],
  ['day', '2 March', '2027-03-02', '2027-03-01', {}],
])(
  '%s is taken up to its limit, and past it the error says "%s"',
  async (field, reason, within, past, rest) => {
    const app = await startApp();
    const id = await addCard(app);
    await book(app, id, { ...rest, [field]: within });
    expect(
      await fieldErrors(book(app, id, { ...rest, [field]: past })),
    ).toEqual({ [field]: expect.stringContaining(reason) });
  },
);

test('the form warns of a date after the card ends, and of a reminder that has passed', async () => {
  const app = await startApp();
  const card = app.card(await addCard(app, { expiresAt: '2027-03-10' }));
  const warnings = (typed: Partial<BookingForm>) =>
    bookingWarnings(
      { ...newBookingForm(card, app.now()), ...typed },
      card,
      app.now(),
      app.format(),
    ).join();
  expect(warnings({ day: '2027-03-10' })).toBe('');
  expect(warnings({ day: '2027-03-11' })).toContain('last day, 10 March');
  expect(warnings({ repeats: true, weeks: '3' })).toContain(
    'last day, 10 March',
  );
  expect(warnings({ reminder: 'day' })).toContain(
    'reminder time has already passed',
  );
});
