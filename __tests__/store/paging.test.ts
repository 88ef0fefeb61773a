import { agendaOf } from '../../src/rules/bookings';
import {
  loadList,
  PAGE_SIZE,
  selectList,
  timelineKey,
} from '../../src/store/lists';
import type { ListKey } from '../../src/store/slices/lists';
import { checkIn } from '../../src/store/visits';
import { startApp, type App } from '../support/app';
import { addCard, book } from '../support/builders';
import { addHabitCard } from './actions';
import { listed, suggestions } from './readings';

const idsIn = (app: App, key: ListKey) =>
  selectList(app.state(), key)!.rows.map(({ id }) => id);
const more = (app: App, key: ListKey) => app.run(loadList(key, { more: true }));

/** All its visits are made in the same millisecond. */
const startWithEntries = async (count: number) => {
  const app = await startApp();
  const id = await addCard(app, { totalVisits: '999' });
  await Promise.all(
    Array.from({ length: count - 1 }, () => app.run(checkIn(id))),
  );
  const key = timelineKey(id);
  await app.run(loadList(key));
  app.device.controls.clock.advance(1000);
  return { app, id, key };
};

test.each([
  [PAGE_SIZE, false],
  [PAGE_SIZE + 1, true],
])(
  'with %d entries, one page is read and hasMore is %s',
  async (count, hasMore) => {
    const { app, key } = await startWithEntries(count);
    expect(idsIn(app, key)).toHaveLength(PAGE_SIZE);
    expect(selectList(app.state(), key)?.hasMore).toBe(hasMore);
  },
);

test('the pages hold each entry once, and reading again keeps the place', async () => {
  const { app, id, key } = await startWithEntries(2 * PAGE_SIZE + 5);
  await more(app, key);
  const visitId = await app.run(checkIn(id));
  expect(await listed(app, key)).toHaveLength(2 * PAGE_SIZE);
  expect(idsIn(app, key)[0]).toBe(visitId);
  await Promise.all([more(app, key), more(app, key)]);
  expect(idsIn(app, key)).toHaveLength(2 * PAGE_SIZE + 6);
  expect(new Set(idsIn(app, key)).size).toBe(2 * PAGE_SIZE + 6);
});

test('a page that is asked for during a save repeats no entry', async () => {
  const { app, id, key } = await startWithEntries(PAGE_SIZE + 5);
  await Promise.all([app.run(checkIn(id)), more(app, key)]);
  expect(new Set(idsIn(app, key)).size).toBe(PAGE_SIZE + 6);
});

test('a booking that becomes missed between two pages makes none be skipped', async () => {
  const app = await startApp();
  await book(app, await addCard(app), { repeats: true, weeks: '40' });
  await app.comeBack('2027-03-04T09:59Z');
  await app.run(loadList('upcoming'));
  app.device.controls.clock.advance(60_000);
  await more(app, 'upcoming');
  const [, ...toCome] = await app.rows('bookings');
  expect(idsIn(app, 'upcoming')).toEqual(
    expect.arrayContaining(toCome.map(({ id }) => id)),
  );
});

test('a suggestion takes its place among the bookings, once those before it are read', async () => {
  const app = await startApp();
  await addHabitCard(app);
  await book(app, await addCard(app, { storeName: 'Other' }), {
    repeats: true,
    weeks: '3',
  });
  const rows = await listed(app, 'upcoming');
  const agenda = (count: number) =>
    agendaOf(
      { rows: rows.slice(0, count), hasMore: count < 3 },
      suggestions(app),
      app.now(),
    ).map(item => ('scheduledAt' in item ? 'booked' : 'suggested'));
  expect(agenda(1)).toEqual(['booked']);
  expect(agenda(3)).toEqual(['booked', 'booked', 'suggested', 'booked']);
});
