import type { Thunk } from '.';
import {
  clearOutcome,
  readCharge,
  readNearestBooking,
} from '../database/bookings';
import { deleteOtherPhotos } from '../database/photos';
import { deleteRow, insertRows, updateRow } from '../database/tables';
import { checkOpenedBy } from '../rules/forms/opening';
import { readVisitForm } from '../rules/forms/visit';
import { visitWarning } from '../rules/visitWarning';
import type { VisitForm } from '../types/forms';
import type { Visit } from '../types/records';
import type { CardTotals } from '../types/views';
import { addDays, instantOf } from '../utils/days';
import { newId } from '../utils/ids';
import { Refusal } from '../utils/refusal';
import { uncompletedBooking } from './bookings';
import { change, type Change } from './change';
import { isPicked, keepPicked } from './photos';

export interface VisitOptions {
  /** The visit to edit. */
  visitId?: string;
  /** The booking that it completes. */
  bookingId?: string;
  /** The user has seen the warning. */
  confirmed?: boolean;
  /** A visit before the opening date moves that date back. */
  moveOpening?: boolean;
}

type VisitFacts = Omit<Visit, 'id' | 'cardId' | 'bookingId' | 'createdAt'>;

/** The booking that a new visit completes: the one named, or else one of that day. */
const bookingFor = async (
  tools: Change,
  cardId: string,
  visit: VisitFacts,
  named?: string,
) => {
  if (named) return (await uncompletedBooking(tools, named)).id;
  const { sql, now } = tools;
  const startOf = (day: string) => instantOf(day, '00:00', now.zone);
  const thatDay = {
    from: startOf(visit.day),
    until: startOf(addDays(visit.day, 1)),
  };
  return readNearestBooking(sql, cardId, thatDay, visit.visitedAt);
};

const writeVisit = async (
  tools: Change,
  card: CardTotals,
  visit: VisitFacts,
  options: VisitOptions & { before?: Visit },
) => {
  const { sql, now, format } = tools;
  const { before } = options;
  const cardId = card.id;
  if (options.moveOpening && visit.day < card.openedAt) {
    await updateRow(sql, 'cards', cardId, {
      openedAt: visit.day,
      updatedAt: now.at,
    });
    await updateRow(sql, 'topUps', card.opening.id, { day: visit.day });
  } else {
    checkOpenedBy(
      card,
      { field: 'day', day: visit.day, remedy: 'moveOpening' },
      format,
    );
  }
  const bookingId = before
    ? before.bookingId
    : await bookingFor(tools, cardId, visit, options.bookingId);
  // The visit takes the place of any charge for missing its booking.
  const charge = bookingId ? await readCharge(sql, bookingId, cardId) : 0;
  const uncharged = { ...card, adjusted: card.adjusted + charge };
  const warning =
    !options.confirmed &&
    visitWarning(uncharged, visit, before, now.today, format);
  if (warning) throw new Refusal(warning, { remedy: 'confirm' });

  if (bookingId) {
    const booking = await tools.row('bookings', bookingId);
    if (booking.outcome) await clearOutcome(sql, bookingId);
    if (booking.cardId !== cardId)
      await updateRow(sql, 'bookings', bookingId, { cardId });
  }
  const id = before?.id ?? newId();
  if (before) await updateRow(sql, 'visits', id, { ...visit, cardId });
  else
    await insertRows(sql, 'visits', [
      { ...visit, id, cardId, bookingId, createdAt: now.at },
    ]);
  return id;
};

/** Logs a visit, or edits the one named. Resolves to its id. */
export const saveVisit =
  (form: VisitForm, options: VisitOptions = {}): Thunk<Promise<string>> =>
  (dispatch, _, { photoFolder }) =>
    photoFolder.hold(async () => {
      const added = await dispatch(keepPicked(form.photos.filter(isPicked)));
      const keptIds = form.photos.flatMap(photo =>
        isPicked(photo) ? [] : photo.id,
      );
      const save = change(async tools => {
        const { sql, now, format } = tools;
        const card = tools.card(form.cardId);
        const before = options.visitId
          ? await tools.row('visits', options.visitId)
          : undefined;
        const visit = readVisitForm(form, card, before, now, format);
        const visitId = await writeVisit(tools, card, visit, {
          ...options,
          before,
        });
        // The hold puts this sweep off until after the commit.
        if (before && (await deleteOtherPhotos(sql, visitId, keptIds)))
          await photoFolder.sweep();
        await insertRows(
          sql,
          'photos',
          added.map(photo => ({ ...photo, visitId, createdAt: now.at })),
        );
        return visitId;
      });
      return dispatch(save);
    });

/** Logs one visit now, with the last specialist. Resolves to its id. */
export const checkIn = (
  cardId: string,
  options: Pick<VisitOptions, 'confirmed' | 'moveOpening'> = {},
) =>
  change(tools => {
    const { at, today, zone } = tools.now;
    const card = tools.card(cardId);
    if (card.kind === 'value') throw new Error('A value card needs an amount');
    const visit = {
      visitedAt: at,
      utcOffsetMin: zone(at),
      day: today,
      specialist: card.lastVisit?.specialist ?? null,
      usedUnits: 1,
      rating: null,
      notes: null,
    };
    return writeVisit(tools, card, visit, options);
  });

/** Its booking, having lost its visit, is scheduled again. */
export const deleteVisit =
  (visitId: string): Thunk =>
  async (dispatch, _, { photoFolder }) => {
    const photosDeleted = await dispatch(
      change(async ({ sql, row }) => {
        const photos = await deleteOtherPhotos(sql, visitId, []);
        await deleteRow(sql, 'visits', (await row('visits', visitId)).id);
        return photos;
      }),
    );
    if (photosDeleted > 0) await photoFolder.sweep();
  };
