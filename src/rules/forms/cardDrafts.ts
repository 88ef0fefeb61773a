import type { Format } from '../../i18n/format';
import type { CardForm } from '../../types/forms';
import type { Units } from '../../types/records';
import type { Day } from '../../types/time';
import type { CardTotals } from '../../types/views';
import { monthsFrom, repeatFrom } from '../../utils/calendar';
import type { Categorised } from '../categories';
import { expiryOf } from '../validity';
import { typedUnits } from './fields';

export const newCardForm = (
  today: Day,
  currency: string,
  like?: Categorised,
): CardForm => ({
  storeName: '',
  serviceName: '',
  category: like?.category ?? 'nails',
  customCategory: like?.customCategory ?? '',
  kind: 'count',
  currency,
  openedAt: today,
  paidAmount: '',
  expiresAt: '',
  totalVisits: '',
  bonusVisits: '',
  faceValue: '',
  bonusValue: '',
  termStart: today,
  termEnd: monthsFrom(today, 1).lastDay,
  alreadyUsed: '',
  memberNumber: '',
  note: '',
});

export const cardFormOf = (card: CardTotals, format: Format): CardForm => {
  const { kind, currency, opening } = card;
  const blank = newCardForm(card.openedAt, currency, card);
  const added = typedUnits(card, opening.addedUnits, format);
  const ifAny = (amount?: Units) =>
    amount ? typedUnits(card, amount, format) : '';
  const bonus = ifAny(opening.bonusUnits);
  return {
    ...blank,
    ...(kind === 'count' && { totalVisits: added, bonusVisits: bonus }),
    ...(kind === 'value' && { faceValue: added, bonusValue: bonus }),
    kind,
    storeName: card.storeName,
    serviceName: card.serviceName,
    paidAmount: format.typedMoney(opening.paidAmount, currency),
    expiresAt: expiryOf(card) ?? '',
    termStart: opening.termStart ?? blank.termStart,
    termEnd: opening.termEnd ?? blank.termEnd,
    alreadyUsed: ifAny(card.alreadyUsed?.units),
    memberNumber: card.memberNumber ?? '',
    note: card.note ?? '',
  };
};

/** The same purchase made today, and good for as long. */
export const buyAgainForm = (
  card: CardTotals,
  today: Day,
  format: Format,
): CardForm => {
  const { openedAt, expiresAt } = card;
  const term = card.terms.find(each => each.topUpId === card.opening.id);
  return {
    ...cardFormOf(card, format),
    openedAt: today,
    expiresAt: expiresAt
      ? repeatFrom(today, { firstDay: openedAt, lastDay: expiresAt }).lastDay
      : '',
    termStart: today,
    termEnd: (term ? repeatFrom(today, term) : monthsFrom(today, 1)).lastDay,
    alreadyUsed: '',
  };
};
