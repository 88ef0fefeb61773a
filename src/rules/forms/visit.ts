import { z } from 'zod';
import { LIMITS } from '../../config/limits';
import { t } from '../../i18n';
import type { Format } from '../../i18n/format';
import type { VisitForm } from '../../types/forms';
import type { Booking, Visit } from '../../types/records';
import type { Day, Now, TimeOfDay } from '../../types/time';
import type { CardTotals, PhotoView } from '../../types/views';
import { instantOf, localTime, MINUTE_MS, timeAt } from '../../utils/days';
import { refusalAt } from '../../utils/refusal';
import { hasBalance } from '../balance';
import { balanceAfterVisit } from '../visitWarning';
import {
  day,
  name,
  note,
  optional,
  peek,
  readForm,
  required,
  time,
  typedUnits,
  units,
  unused,
} from './fields';

/** One visit, or on a value card what the last one cost. */
export const usualCharge = (card: CardTotals, format: Format) => {
  const charge = card.kind === 'value' ? card.recentCharges[0] : 1;
  return charge === undefined ? '' : typedUnits(card, charge, format);
};

/** A booking that is completed before its time gets now as its visit's time. */
export const newVisitForm = (
  card: CardTotals,
  now: Now,
  format: Format,
  booking?: Booking,
): VisitForm => ({
  cardId: card.id,
  ...localTime(Math.min(now.at, booking?.scheduledAt ?? now.at), now.zone),
  specialist: booking?.specialist ?? card.lastVisit?.specialist ?? '',
  usedUnits: usualCharge(card, format),
  rating: null,
  notes: booking?.note ?? '',
  photos: [],
});

export const visitFormOf = (
  card: CardTotals,
  visit: Visit,
  photos: PhotoView[],
  format: Format,
): VisitForm => ({
  cardId: card.id,
  day: visit.day,
  time: timeAt(visit.visitedAt, visit.utcOffsetMin),
  specialist: visit.specialist ?? '',
  usedUnits: typedUnits(card, visit.usedUnits, format),
  rating: visit.rating,
  notes: visit.notes ?? '',
  photos,
});

const whenVisited = (
  typed: { day: Day; time: TimeOfDay },
  now: Now,
  before?: Visit,
) => {
  // An unchanged minute keeps its seconds, which order the entries within it.
  const { visitedAt, utcOffsetMin } = before ?? {
    visitedAt: now.at,
    utcOffsetMin: now.zone(now.at),
  };
  const sameOffset = () => utcOffsetMin;
  const minute = instantOf(typed.day, typed.time, sameOffset);
  if (visitedAt >= minute && visitedAt < minute + MINUTE_MS) {
    return { visitedAt, utcOffsetMin };
  }
  // A visit that was made in another zone stays there.
  const zone = now.zone(visitedAt) === utcOffsetMin ? now.zone : sameOffset;
  const moved = instantOf(typed.day, typed.time, zone);
  if (moved > now.at) throw refusalAt('day', t('invalid.futureVisit'), 'book');
  return { visitedAt: moved, utcOffsetMin: zone(moved) };
};

export const readVisitForm = (
  form: VisitForm,
  card: CardTotals,
  before: Visit | undefined,
  now: Now,
  format: Format,
) => {
  const typed = readForm(
    z.object({
      day: required(day),
      time: required(time),
      specialist: optional(name),
      usedUnits: hasBalance(card) ? required(units(card, 1, format)) : unused,
      rating: z.literal([1, 2, 3, 4, 5, null], t('invalid.rating')),
      notes: optional(note),
      photos: z
        .array(z.unknown())
        .max(
          LIMITS.photosPerVisit,
          t('photos.most', { most: LIMITS.photosPerVisit }),
        ),
    }),
    form,
  );
  const when = whenVisited(typed, now, before);
  return {
    ...when,
    day: localTime(when.visitedAt, () => when.utcOffsetMin).day,
    specialist: typed.specialist,
    usedUnits: typed.usedUnits ?? 1,
    rating: typed.rating,
    notes: typed.notes,
  };
};

/** The balance that saving the form would leave, as soon as its amount can be read. */
export const previewVisit = (
  usedUnits: string,
  card: CardTotals,
  before: Visit | undefined,
  format: Format,
) => {
  const used = peek(units(card, 1, format), usedUnits);
  return hasBalance(card) && typeof used === 'number'
    ? balanceAfterVisit(card, used, before)
    : null;
};
