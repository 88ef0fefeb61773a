import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { bookingStatus } from '../../src/rules/bookings';
import { remainingText } from '../../src/rules/cardWording';
import { balancePoints } from '../../src/rules/history';
import { cardStatus, isUnused } from '../../src/rules/status';
import { usageOf } from '../../src/rules/usage';
import { lastDayOf } from '../../src/rules/validity';
import { prepaidLeft } from '../../src/rules/worth';
import { loadList, selectList, timelineKey } from '../../src/store/lists';
import type { ListKey } from '../../src/store/slices/lists';
import type { ScheduledNotification } from '../../src/types/notifications';
import type { CardTotals } from '../../src/types/views';
import {
  figuresIn,
  filesIn,
  notifications,
  statement,
  suggestions,
} from '../store/readings';
import type { App } from '../support/app';
import { soonest, type expectedView } from './reference/view';
import { sum } from './reference/world';

export const digestOf = (path: string) =>
  createHash('sha256').update(readFileSync(path)).digest('hex').slice(0, 12);

export const storedDigestOf = (app: App, path: string) =>
  digestOf(`${app.device.folder}/documents/${path}`);

const wholeList = async <Key extends ListKey>(app: App, key: Key) => {
  await app.store.dispatch(loadList(key));
  while (selectList(app.state(), key)!.hasMore)
    await app.store.dispatch(loadList(key, { more: true }));
  return selectList(app.state(), key)!.rows;
};

/** 1250 for "$12.50 left", and −1 for "Owing −1 visit". */
const unitsIn = (text: string) =>
  Number(text.replace('−', '-').replace(/[^\d-]/g, ''));

const lastStatements = new Map<string, { of: string; lastLine: string }>();

/** Wording a statement is slow, so it is shared again only when its entries have changed. */
const lastLineOf = async (app: App, cardId: string, entries: unknown) => {
  const of = JSON.stringify(entries);
  const known = lastStatements.get(cardId);
  const lastLine =
    known?.of === of ? known.lastLine : (await statement(app, cardId)).at(-1)!;
  lastStatements.set(cardId, { of, lastLine });
  return lastLine;
};

const cardView = async (app: App, card: CardTotals) => {
  const { today } = app.state().clock;
  const entries = await wholeList(app, timelineKey(card.id));
  const balances = async () => ({
    list: unitsIn(remainingText(card, today, app.format())),
    chart: balancePoints(card, entries, today).at(-1)?.balance ?? 0,
    history: sum(entries.map(({ units }) => units)),
    statement: unitsIn(await lastLineOf(app, card.id, entries)),
  });
  return {
    status: cardStatus(card, today),
    unused: isUnused(card, today),
    usage: usageOf(card, today),
    prepaidLeft: prepaidLeft(card, today),
    lastDay: lastDayOf(card),
    balance: card.kind === 'period' ? null : await balances(),
    visits: entries
      .filter(({ kind }) => kind === 'visit')
      .map(
        ({ id, day, at, photos }) =>
          `${id} ${day} ${at} ${photos.map(({ path }) => storedDigestOf(app, path))}`,
      )
      .sort(),
  };
};

const gistOf = ({ at, target, title, body }: ScheduledNotification) => ({
  at,
  opens: `${target.kind} ${target.id}`,
  store: / at (\S+ \w+)/.exec(title)![1]!.toLowerCase(),
  says: {
    booking: body.slice(-'00:00'.length),
    expiry: String(unitsIn(body.split('·')[0]!)),
    suggestion: '',
  }[target.kind],
});

/** What the user can see, in the reference's terms. */
export const actualView = async (
  app: App,
  periods: string[],
): Promise<ReturnType<typeof expectedView>> => {
  const cards = [];
  for (const card of Object.values(app.state().cards))
    cards.push([card.id, await cardView(app, card)] as const);
  const bookings = [];
  for (const list of ['upcoming', 'past'] as const) {
    for (const each of await wholeList(app, list)) {
      const status = bookingStatus(each, app.state().clock.at);
      bookings.push(
        [each.id, each.cardId, each.scheduledAt, status, list].join(' '),
      );
    }
  }
  const stats = [];
  for (const period of periods) stats.push(await figuresIn(app, period));
  const { currency, smartReminders, leadDays, expiryAlerts } =
    app.state().settings;

  return {
    cards: Object.fromEntries(cards),
    bookings: bookings.sort(),
    suggestions: suggestions(app)
      .map(({ card, day }) => `${card.id} ${day}`)
      .sort(),
    stats,
    settings: { currency, smartReminders, leadDays, expiryAlerts },
    allowed: app.state().app.notificationsAllowed!,
    notifications: soonest(notifications(app).map(gistOf)),
    photoFiles: filesIn(app, 'documents')
      .map(path => storedDigestOf(app, path))
      .sort(),
    temporaryFiles: filesIn(app, 'cache'),
  };
};
