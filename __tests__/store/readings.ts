import { readdirSync, statSync } from 'node:fs';
import type { Call } from '../../dev/standIns/faults';
import { TABLES } from '../../src/database/tables';
import { balanceOf } from '../../src/rules/balance';
import { bookingStatus } from '../../src/rules/bookings';
import { remainingText, usageText } from '../../src/rules/cardWording';
import { categoryName } from '../../src/rules/categories';
import type { CategoryTotal, StatsSpan } from '../../src/rules/stats';
import { cardStatus, flagsOf } from '../../src/rules/status';
import { usageOf } from '../../src/rules/usage';
import { lastDayOf } from '../../src/rules/validity';
import { prepaidLeft } from '../../src/rules/worth';
import { loadList, selectList, timelineKey } from '../../src/store/lists';
import { findBooking } from '../../src/store/lookups';
import { selectSuggestions } from '../../src/store/selectors';
import type { ListKey } from '../../src/store/slices/lists';
import { shareStatement } from '../../src/store/statement';
import { loadStats } from '../../src/store/stats';
import { Refusal } from '../../src/utils/refusal';
import type { App } from '../support/app';

/** What the screens say of a card. */
export const shown = (app: App, cardId: string) => {
  const card = app.card(cardId);
  const { today } = app.state().clock;
  return {
    balance: balanceOf(card),
    status: cardStatus(card, today),
    flags: flagsOf(card, today),
    remaining: remainingText(card, today, app.format()),
    usage: usageText(usageOf(card, today), app.format()),
    lastDay: lastDayOf(card),
    prepaidLeft: prepaidLeft(card, today),
  };
};

export const listed = async <Key extends ListKey>(app: App, key: Key) => {
  await app.run(loadList(key));
  return selectList(app.state(), key)!.rows;
};

export const timeline = (app: App, cardId: string) =>
  listed(app, timelineKey(cardId));

export const statusOfBooking = async (app: App, bookingId: string) =>
  bookingStatus((await app.run(findBooking(bookingId)))!, app.now().at);

export const stats = async (
  app: App,
  span: StatsSpan = 'all',
  day = app.now().today,
) => {
  await app.run(loadStats(span, day));
  return app.state().stats!;
};

export type Figure = [name: string, value: number];

const bars = (of: string, totals: CategoryTotal[]) =>
  totals.map((bar): Figure => [
    `${of} ${categoryName(bar).toLowerCase()}`,
    bar.total,
  ]);

/** Every figure in Stats that is not zero, for a period such as '2027-03', '2027' or ''. */
export const figuresIn = async (app: App, period: string) => {
  const span = period.includes('-') ? 'month' : 'year';
  const { visits, visitsByCategory, money } = period
    ? await stats(app, span, `${period}-01-01`.slice(0, 10))
    : await stats(app);
  const figures: Figure[] = [
    ['visits', visits],
    ...bars('visits', visitsByCategory),
    ...money.flatMap(({ currency, ...its }): Figure[] => [
      [`${currency} paid`, its.paid],
      [`${currency} lost`, its.lost],
      [`${currency} refunded`, its.refunded],
      ...bars(currency, its.paidByCategory),
      ...its.paidByMonth.map(({ month, total }): Figure => [
        `${currency} ${month}`,
        total,
      ]),
    ]),
  ];
  return figures.filter(([, value]) => value !== 0).sort();
};

export const statement = async (app: App, cardId: string) => {
  await app.run(shareStatement(cardId));
  return app.device.controls.sharing.texts.pop()!.split('\n');
};

export const suggestions = (app: App) => selectSuggestions(app.state());

export const notifications = (app: App) =>
  app.device.controls.notifier.pending();

/** In UTC, to the minute. */
export const notificationTimes = (app: App) =>
  notifications(app).map(({ at }) => new Date(at).toISOString().slice(0, 16));

export const allRows = (app: App) =>
  Promise.all(TABLES.map(table => app.rows(table)));

/** The paths of all files in the folder, relative to it. */
export const filesIn = (app: App, folder: 'documents' | 'cache') => {
  const root = `${app.device.folder}/${folder}`;
  return Array.from(readdirSync(root, { recursive: true, encoding: 'utf8' }))
    .filter(path => statSync(`${root}/${path}`).isFile())
    .sort();
};

/** Fills with the calls that the app makes to the phone from now on. */
export const watchCalls = (app: App) => {
  const calls: Call[] = [];
  app.device.faults.failWhen(call => {
    calls.push(call);
    return false;
  });
  return calls;
};

export const refusalOf = async (action: Promise<unknown>) => {
  try {
    await action;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { message, fields, remedy } = error;
    return { message, fields, remedy };
  }
  throw new Error('The action was not refused');
};

export const fieldErrors = async (action: Promise<unknown>) =>
  (await refusalOf(action)).fields;
