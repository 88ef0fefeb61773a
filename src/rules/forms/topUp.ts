import { z } from 'zod';
import { t } from '../../i18n';
import type { Format } from '../../i18n/format';
import type { TopUpForm } from '../../types/forms';
import type { TopUp } from '../../types/records';
import type { Day } from '../../types/time';
import type { CardTotals } from '../../types/views';
import { repeatFrom } from '../../utils/calendar';
import { addDays, later } from '../../utils/days';
import { refusalAt } from '../../utils/refusal';
import { balanceAfter, hasBalance } from '../balance';
import { expiryOf, termEndOf } from '../validity';
import {
  day,
  money,
  note,
  optional,
  peek,
  readForm,
  required,
  typedUnits,
  units,
  unused,
} from './fields';
import { checkNotClosed, checkOpenedBy } from './opening';
import { checkTerm, termFields } from './term';

/** A renewal starts the day after the old term ends, or today if that has passed. */
export const newTopUpForm = (
  card: CardTotals,
  today: Day,
  format: Format,
): TopUpForm => {
  const lastTerm = card.terms.at(-1);
  const oldEnd = termEndOf(card);
  const term =
    lastTerm && oldEnd
      ? repeatFrom(later(addDays(oldEnd, 1), today), lastTerm)
      : null;
  return {
    day: later(today, card.openedAt),
    paidAmount: lastTerm
      ? format.typedMoney(lastTerm.price, card.currency)
      : '',
    addedUnits: '',
    bonusUnits: '',
    termStart: term?.firstDay ?? '',
    termEnd: term?.lastDay ?? '',
    expiresAt: '',
    note: '',
  };
};

export const topUpFormOf = (
  card: CardTotals,
  topUp: TopUp,
  format: Format,
): TopUpForm => ({
  day: topUp.day,
  paidAmount: format.typedMoney(topUp.paidAmount, card.currency),
  addedUnits: typedUnits(card, topUp.addedUnits, format),
  bonusUnits: topUp.bonusUnits
    ? typedUnits(card, topUp.bonusUnits, format)
    : '',
  termStart: topUp.termStart ?? '',
  termEnd: topUp.termEnd ?? '',
  expiresAt: '',
  note: topUp.note ?? '',
});

const schemaFor = (card: CardTotals, format: Format) => {
  const amount = units(card, 0, format);
  const added = {
    count: required(amount),
    value: optional(amount),
    period: unused,
  };
  return z.object({
    day: required(day),
    paidAmount: required(money(card.currency, format)),
    addedUnits: added[card.kind],
    bonusUnits: hasBalance(card) ? optional(amount) : unused,
    ...termFields(card.kind),
    expiresAt: optional(day),
    note: optional(note),
  });
};

export const readTopUpForm = (
  form: TopUpForm,
  card: CardTotals,
  topUpId: string | undefined,
  format: Format,
) => {
  const { expiresAt, ...typed } = readForm(schemaFor(card, format), form);
  const addedUnits =
    typed.addedUnits ?? (card.kind === 'value' ? typed.paidAmount : 0);
  const topUp = { ...typed, addedUnits, bonusUnits: typed.bonusUnits ?? 0 };

  if (!topUpId) checkNotClosed(card, 'paidAmount');
  checkOpenedBy(card, { field: 'day', day: topUp.day }, format);
  checkTerm(
    topUp,
    card.terms.filter(term => term.topUpId !== topUpId),
    format,
  );
  if (hasBalance(card) && addedUnits + topUp.bonusUnits === 0) {
    throw refusalAt('addedUnits', t('invalid.addsNothing'));
  }
  const usableFrom = topUp.termStart
    ? later(topUp.termStart, topUp.day)
    : topUp.day;
  const oldExpiry = expiryOf(card);
  if (expiresAt && expiresAt < usableFrom) {
    throw refusalAt(
      'expiresAt',
      t('invalid.expiryTooEarly', { day: format.day(usableFrom) }),
    );
  }
  if (!topUpId && !expiresAt && oldExpiry && oldExpiry < usableFrom) {
    throw refusalAt(
      'expiresAt',
      t('invalid.needsNewExpiry', { day: format.day(oldExpiry) }),
    );
  }
  return { topUp, expiresAt };
};

/** The balance that saving the form would give, as soon as its amounts can be read. */
export const previewTopUp = (
  form: TopUpForm,
  card: CardTotals,
  before: TopUp | undefined,
  format: Format,
) => {
  const amount = (text: string) => peek(units(card, 0, format), text);
  const added = amount(
    form.addedUnits.trim() || (card.kind === 'value' ? form.paidAmount : ''),
  );
  const bonus = amount(form.bonusUnits);
  if (!hasBalance(card) || typeof added !== 'number' || bonus === undefined)
    return null;
  const replaced = before ? before.addedUnits + before.bonusUnits : 0;
  return balanceAfter(card, added + (bonus ?? 0) - replaced);
};
