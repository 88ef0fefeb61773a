import { createSelector } from '@reduxjs/toolkit';
import type { State } from '.';
import { CURRENCIES, FALLBACK_CURRENCY } from '../config/currencies';
import { createFormat } from '../i18n/format';
import { languageFor, numberLocaleFor } from '../i18n/locale';
import { worthSummary } from '../rules/forecast';
import { suggestionsFor } from '../rules/habit';

export const selectToday = (state: State) => state.clock.today;

export const selectCards = createSelector(
  [(state: State) => state.cards],
  cards => Object.values(cards),
);

export const selectLanguage = ({ settings, app }: State) =>
  languageFor(settings.language, app.locale.languageTags);

export const selectFormat = createSelector(
  [
    selectLanguage,
    ({ settings, app }: State) =>
      numberLocaleFor(settings.language, app.locale.languageTags),
    ({ app }: State) => app.locale.uses24HourClock,
    ({ clock }: State) => clock.today.slice(0, 4),
  ],
  createFormat,
);

/** The default for new cards. */
export const selectCurrency = ({ settings, app }: State) => {
  const currency = settings.currency ?? app.locale.currency;
  return currency && CURRENCIES.has(currency) ? currency : FALLBACK_CURRENCY;
};

export const selectWorth = createSelector(
  [selectCards, selectToday],
  worthSummary,
);

export const selectSuggestions = createSelector(
  [
    selectCards,
    (state: State) => state.settings,
    (state: State) => state.clock,
  ],
  suggestionsFor,
);
