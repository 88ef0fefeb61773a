import { weakMapMemoize } from '@reduxjs/toolkit';
import { z } from 'zod';
import { CURRENCIES } from '../../config/currencies';
import { t, translatorFor } from '../../i18n';
import type { Format } from '../../i18n/format';
import type { CardForm } from '../../types/forms';
import { CATEGORIES, type CardKind } from '../../types/records';
import type { Language } from '../../types/settings';
import type { Day } from '../../types/time';
import type { CardTotals } from '../../types/views';
import { refusalAt } from '../../utils/refusal';
import { matchKey } from '../../utils/text';
import { balanceAfter, hasBalance } from '../balance';
import type { Categorised } from '../categories';
import {
  day,
  money,
  name,
  note,
  optional,
  peek,
  readForm,
  required,
  units,
  unused,
} from './fields';
import { checkTerm, termFields } from './term';

// Kept, because a sheet reads thousands of cards with the same few schemas.
const schemaFor = weakMapMemoize(
  (kind: CardKind, currency: string, format: Format) => {
    const amount = (fewest: number) =>
      units({ kind, currency }, fewest, format);
    const onlyOn = (its: CardKind) =>
      kind === its ? optional(amount(0)) : unused;
    return z.object({
      storeName: required(name),
      serviceName: required(name),
      customCategory: optional(name),
      paidAmount: required(money(currency, format)),
      totalVisits: kind === 'count' ? required(amount(1)) : unused,
      bonusVisits: onlyOn('count'),
      faceValue: onlyOn('value'),
      bonusValue: onlyOn('value'),
      ...termFields(kind),
      openedAt: required(day),
      expiresAt: optional(day),
      alreadyUsed: optional(amount(0)),
      memberNumber: optional(name),
      note: optional(note),
    });
  },
);

const categoriesByName = weakMapMemoize((language: Language) => {
  const translate = translatorFor(language);
  return new Map(
    CATEGORIES.map(each => [matchKey(translate(`categories.${each}`)), each]),
  );
});

/** A custom name that is a built-in category's means that category. */
const categoryNamed = (customCategory: string, format: Format): Categorised => {
  const builtIn = categoriesByName(format.language).get(
    matchKey(customCategory),
  );
  return builtIn
    ? { category: builtIn, customCategory: null }
    : { category: 'other', customCategory };
};

export const readCardForm = (form: CardForm, format: Format) => {
  const { kind, currency, category } = form;
  if (!CURRENCIES.has(currency))
    throw refusalAt('currency', t('invalid.currency'));
  const typed = readForm(schemaFor(kind, currency, format), {
    ...form,
    customCategory: category === 'other' ? form.customCategory : '',
  });
  const { openedAt, expiresAt, paidAmount, customCategory } = typed;
  checkTerm(typed, [], format);
  if (expiresAt && expiresAt < openedAt) {
    throw refusalAt('expiresAt', t('invalid.expiryBeforeOpening'));
  }
  return {
    card: {
      storeName: typed.storeName,
      serviceName: typed.serviceName,
      ...(customCategory
        ? categoryNamed(customCategory, format)
        : { category, customCategory }),
      kind,
      currency,
      openedAt,
      expiresAt,
      memberNumber: typed.memberNumber,
      note: typed.note,
    },
    opening: {
      day: openedAt,
      paidAmount,
      addedUnits:
        kind === 'value'
          ? (typed.faceValue ?? paidAmount)
          : (typed.totalVisits ?? 0),
      bonusUnits: typed.bonusVisits ?? typed.bonusValue ?? 0,
      termStart: typed.termStart,
      termEnd: typed.termEnd,
    },
    alreadyUsed: typed.alreadyUsed ?? 0,
  };
};

export type CardInput = ReturnType<typeof readCardForm>;

/** Refuses an edit that the card's later entries contradict. */
export const checkCardEdit = (
  before: CardTotals,
  { card, opening }: CardInput,
  firstEntryDay: Day | null,
  format: Format,
) => {
  for (const fixed of ['kind', 'currency'] as const) {
    if (before.hasHistory && card[fixed] !== before[fixed]) {
      throw refusalAt(fixed, t('invalid.fixedByHistory'));
    }
  }
  if (firstEntryDay && card.openedAt > firstEntryDay) {
    const first = format.day(firstEntryDay);
    throw refusalAt('openedAt', t('invalid.openingAfterEntry', { day: first }));
  }
  const renewals = before.terms.filter(
    term => term.topUpId !== before.opening.id,
  );
  checkTerm(opening, renewals, format);
};

/** What saving the form would leave on the card, as soon as its amounts can be read. */
export const previewCard = (
  form: CardForm,
  before: CardTotals | undefined,
  format: Format,
) => {
  const amount = (text: string) => peek(units(form, 0, format), text);
  const isValue = form.kind === 'value';
  const added = amount(
    isValue ? form.faceValue.trim() || form.paidAmount : form.totalVisits,
  );
  const bonus = amount(isValue ? form.bonusValue : form.bonusVisits);
  const used = amount(form.alreadyUsed);
  if (!hasBalance(form) || typeof added !== 'number') return null;
  if (bonus === undefined || used === undefined) return null;

  const { addedUnits = 0, bonusUnits = 0 } = before?.opening ?? {};
  const fromOldForm =
    addedUnits + bonusUnits - (before?.alreadyUsed?.units ?? 0);
  const fromForm = added + (bonus ?? 0) - (used ?? 0);
  const paid = isValue ? amount(form.paidAmount) : null;
  return {
    balance: before ? balanceAfter(before, fromForm - fromOldForm) : fromForm,
    bonus: bonus ?? 0,
    /** By how much the face value exceeds the amount paid. */
    surplus: Math.max(0, added - (paid ?? added)),
  };
};
