import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CardTotals } from '../../types/views';

type CardsById = Record<string, CardTotals>;

// Immer does not walk through what is already frozen.
const byId = (cards: CardTotals[]): CardsById =>
  Object.fromEntries(cards.map(card => [card.id, Object.freeze(card)]));

export const cardsSlice = createSlice({
  name: 'cards',
  initialState: byId([]),
  reducers: {
    cardsLoaded: (_, { payload }: PayloadAction<CardTotals[]>) => byId(payload),
    /** Each id without a card was deleted. */
    cardsChanged: (
      state,
      { payload }: PayloadAction<{ ids: string[]; cards: CardTotals[] }>,
    ) => {
      const changed = byId(payload.cards);
      payload.ids.filter(id => !changed[id]).forEach(id => delete state[id]);
      Object.assign(state, changed);
    },
  },
});

export const { cardsLoaded, cardsChanged } = cardsSlice.actions;
