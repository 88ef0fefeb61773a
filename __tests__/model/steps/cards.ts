import {
  archiveCard,
  deleteCard,
  saveCard,
  unarchiveCard,
} from '../../../src/store/cards';
import { deleteTopUp, saveTopUp } from '../../../src/store/topUps';
import type { CardForm } from '../../../src/types/forms';
import { archive, unarchive } from '../reference/adjustments';
import * as reference from '../reference/cards';
import { standingOf } from '../reference/standing';
import { dayText } from '../reference/time';
import { of, refuseIf, type Card } from '../reference/world';
import { anyAmount, dayNear, type Makers, type Scene, type Step } from './step';

export const MOST_CARDS = 6;

const anyPurchase = (
  { dice, label }: Scene,
  day: number,
  termNear = day,
): reference.TypedPurchase => {
  const from = dayNear(dice, termNear, 5, 20);
  return {
    label,
    day,
    paid: anyAmount(dice, 300),
    added: anyAmount(dice, 25),
    bonus: dice.oneOf(0, anyAmount(dice, 3)),
    term: { from, to: from + dice.between(0, 120) },
    expires: dice.chance(50) ? null : day + dice.between(-2, 180),
  };
};

export const anyCard = (scene: Scene): reference.TypedCard => {
  const { dice, now } = scene;
  return {
    ...anyPurchase(scene, dayNear(dice, now.today, 70, 2)),
    store: dice.oneOf(
      'Élan Spa',
      ' élan  SPA',
      'Peak Gym',
      'peak gym ',
      'Blue Pool',
    ),
    category: dice.oneOf('Gym', 'Nails', 'Other', 'Hot yoga', 'HOT  YOGA'),
    kind: dice.oneOf('count', 'value', 'period'),
    currency: dice.oneOf('USD', 'USD', 'JPY', 'KWD'),
    alreadyUsed: dice.oneOf(0, 0, anyAmount(dice, 5)),
  };
};

const fieldsOf = ({ label, paid, term, expires }: reference.TypedPurchase) => ({
  paidAmount: `${paid}`,
  termStart: dayText(term.from),
  termEnd: dayText(term.to),
  expiresAt: dayText(expires),
  note: label,
});

const cardStep = (
  { app }: Scene,
  typed: reference.TypedCard,
  cardId?: string,
): Step => {
  const form: CardForm = {
    ...fieldsOf(typed),
    storeName: typed.store,
    serviceName: 'Session',
    category: 'other',
    customCategory: typed.category,
    kind: typed.kind,
    currency: typed.currency,
    openedAt: dayText(typed.day),
    totalVisits: `${typed.added}`,
    faceValue: `${typed.added}`,
    bonusVisits: `${typed.bonus}`,
    bonusValue: `${typed.bonus}`,
    alreadyUsed: `${typed.alreadyUsed}`,
    memberNumber: typed.label,
  };
  return {
    input: { cardId, typed },
    run: () => app.run(saveCard(form, { cardId, confirmed: true })),
    apply: ({ data }, _, idOf) => reference.saveCard(data, typed, cardId, idOf),
  };
};

const editStep = (scene: Scene, card: Card) => {
  const { dice, data } = scene;
  const { expiry } = standingOf(data, card, 0);
  const { term } = data.purchases.get(card.id)!;
  const typed = {
    ...anyCard(scene),
    ...(dice.chance(80) && { kind: card.kind, currency: card.currency }),
    ...(dice.chance(70) && { store: card.store }),
    ...(dice.chance(70) && { day: card.opened }),
    ...(dice.chance(70) && term && { term }),
    ...(dice.chance(60) && { expires: expiry === Infinity ? null : expiry }),
  };
  return cardStep(scene, typed, card.id);
};

const topUpStep = (scene: Scene, card: Card, topUpId?: string): Step => {
  const { app, data, dice, now } = scene;
  const lastTermDay = standingOf(data, card, 0).termDays.at(-1) ?? now.today;
  const typed = anyPurchase(
    scene,
    dayNear(dice, now.today, 20, 0),
    dice.oneOf(lastTermDay + 1, now.today),
  );
  const form = {
    ...fieldsOf(typed),
    day: dayText(typed.day),
    addedUnits: `${typed.added}`,
    bonusUnits: `${typed.bonus}`,
  };
  const to = { cardId: card.id, topUpId };
  return {
    input: { to, typed },
    run: () => app.run(saveTopUp(form, to)),
    apply: (world, _, idOf) => reference.saveTopUp(world.data, typed, to, idOf),
  };
};

const anyTopUp = ({ card, data, dice }: Scene) =>
  card &&
  dice.pick(of(card, data.purchases).filter(({ id }) => id !== card.id));

export const CARD_STEPS: Makers = {
  addCard: [
    12,
    scene =>
      scene.data.cards.size < MOST_CARDS
        ? cardStep(scene, anyCard(scene))
        : undefined,
  ],
  editCard: [10, scene => scene.card && editStep(scene, scene.card)],
  archiveCard: [
    2,
    ({ app, card, dice }) => {
      const cancelBookings = dice.chance(50);
      return (
        card && {
          input: [card.id, cancelBookings],
          run: () => app.run(archiveCard(card.id, { cancelBookings })),
          apply: ({ data }, now) => archive(data, card.id, cancelBookings, now),
        }
      );
    },
  ],
  unarchiveCard: [
    12,
    ({ app, card }) =>
      card?.archived
        ? {
            input: card.id,
            run: () => app.run(unarchiveCard(card.id)),
            apply: ({ data }) => unarchive(data, card.id),
          }
        : undefined,
  ],
  deleteCard: [
    2,
    ({ app, card }) =>
      card && {
        input: card.id,
        run: () => app.run(deleteCard(card.id)),
        apply: ({ data }) => reference.deleteCard(data, card.id),
      },
  ],
  topUp: [14, scene => scene.card && topUpStep(scene, scene.card)],
  editTopUp: [
    8,
    scene => {
      const topUp = anyTopUp(scene);
      return topUp && topUpStep(scene, scene.card!, topUp.id);
    },
  ],
  deleteTopUp: [
    4,
    scene => {
      const topUp = anyTopUp(scene);
      return (
        topUp && {
          input: topUp.id,
          run: () => scene.app.run(deleteTopUp(topUp.id)),
          apply: ({ data }) => refuseIf(!data.purchases.delete(topUp.id)),
        }
      );
    },
  ],
};
