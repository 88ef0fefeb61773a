import { z } from 'zod';
import { LIMITS } from '../../config/limits';
import { t } from '../../i18n';
import type { Format } from '../../i18n/format';
import type { AdjustmentForm } from '../../types/forms';
import type { AdjustmentReason } from '../../types/records';
import type { CardTotals } from '../../types/views';
import { refusalAt } from '../../utils/refusal';
import { balanceOf, hasBalance, receivedBy } from '../balance';
import {
  money,
  note,
  optional,
  peek,
  readForm,
  required,
  units,
  wholeNumber,
} from './fields';
import { checkNotClosed } from './opening';

/** "Already used" is entered on the card form. */
export type LaterReason = Exclude<AdjustmentReason, 'alreadyUsed'>;

/** For each reason: how its one figure is read, and what that does to the balance. */
const mechanismOf = (reason: LaterReason, card: CardTotals, format: Format) => {
  const balance = hasBalance(card) ? balanceOf(card) : 0;
  const mostVisits = Math.max(LIMITS.visitsPerEntry, receivedBy(card));
  return {
    matched: {
      read:
        card.kind === 'value'
          ? money(card.currency, format)
          : wholeNumber(0, mostVisits, format),
      effect: (theirs: number) => ({
        units: theirs - balance,
        refundAmount: 0,
      }),
    },
    noShow: {
      read: units(card, 1, format),
      effect: (charge: number) => ({ units: 0 - charge, refundAmount: 0 }),
    },
    closed: {
      read: money(card.currency, format),
      effect: (refundAmount: number) => ({ units: 0 - balance, refundAmount }),
    },
  }[reason];
};

export const readAdjustmentForm = (
  form: AdjustmentForm,
  reason: LaterReason,
  card: CardTotals,
  format: Format,
) => {
  const { read, effect } = mechanismOf(reason, card, format);
  const typed = readForm(
    z.object({ figure: required(read), note: optional(note) }),
    form,
  );
  const adjustment = { reason, note: typed.note, ...effect(typed.figure) };
  checkNotClosed(card, 'figure');
  if (reason !== 'closed' && (adjustment.units === 0 || !hasBalance(card))) {
    throw refusalAt('figure', t('invalid.changesNothing'));
  }
  if (adjustment.refundAmount > card.paid) {
    const paid = format.money(card.paid, card.currency);
    throw refusalAt('figure', t('invalid.refundOverPaid', { paid }));
  }
  return adjustment;
};

/** What saving the form would do, as soon as its figure can be read. */
export const previewAdjustment = (
  figure: string,
  reason: LaterReason,
  card: CardTotals,
  format: Format,
) => {
  const { read, effect } = mechanismOf(reason, card, format);
  const value = peek(read, figure);
  return typeof value === 'number' ? effect(value) : null;
};
