import { deleteAdjustment } from '../../../src/store/adjustments';
import { deletePause, endPause } from '../../../src/store/pauses';
import { adjust, pause } from '../../store/actions';
import * as reference from '../reference/adjustments';
import * as referenceCards from '../reference/cards';
import { dayText } from '../reference/time';
import { of, refuseIf } from '../reference/world';
import { anyBooking } from './bookings';
import { anyAmount, dayNear, type Makers, type Scene, type Step } from './step';

const adjustmentStep = (
  { app, dice, label }: Scene,
  request: reference.Request,
  most: number,
): Step => {
  const figure = anyAmount(dice, most);
  return {
    input: [request, figure],
    run: () => adjust(app, request, `${figure}`, label),
    apply: ({ data }, now, idOf) =>
      reference.adjust(data, request, figure, now, idOf(label)),
  };
};

const anyPause = ({ card, data, dice }: Scene) =>
  card && dice.pick(of(card, data.pauses));

export const ADJUSTMENT_STEPS: Makers = {
  matchBalance: [
    6,
    scene =>
      scene.card &&
      adjustmentStep(scene, { reason: 'matched', cardId: scene.card.id }, 20),
  ],
  closeCard: [
    3,
    scene => {
      const cancelBookings = scene.dice.chance(50);
      return (
        scene.card &&
        adjustmentStep(
          scene,
          { reason: 'closed', cardId: scene.card.id, cancelBookings },
          100,
        )
      );
    },
  ],
  chargeNoShow: [
    14,
    scene => {
      const booking = anyBooking(scene);
      return (
        booking &&
        adjustmentStep(
          scene,
          { reason: 'noShow', cardId: booking.cardId, bookingId: booking.id },
          3,
        )
      );
    },
  ],
  deleteAdjustment: [
    6,
    ({ app, card, data, dice }) => {
      const entry = card && dice.pick(of(card, data.adjustments));
      return (
        entry && {
          input: entry.id,
          run: () => app.run(deleteAdjustment(entry.id)),
          apply: world => reference.deleteAdjustment(world.data, entry.id),
        }
      );
    },
  ],
  addPause: [
    10,
    ({ app, card, dice, now }) => {
      const from = dayNear(dice, now.today, 30, 30);
      const to = from + dice.between(-1, 25);
      return (
        card && {
          input: [card.id, from, to],
          run: () => pause(app, card.id, dayText(from), dayText(to)),
          apply: ({ data }, _, idOf) =>
            referenceCards.addPause(
              data,
              card.id,
              { from, to },
              idOf(`${dayText(from)} ${card.id}`),
            ),
        }
      );
    },
  ],
  endPause: [
    6,
    scene => {
      const chosen = anyPause(scene);
      return (
        chosen && {
          input: chosen.id,
          run: () => scene.app.run(endPause(chosen.id)),
          apply: ({ data }, now) =>
            referenceCards.endPause(data, chosen.id, now.today),
        }
      );
    },
  ],
  deletePause: [
    4,
    scene => {
      const chosen = anyPause(scene);
      return (
        chosen && {
          input: chosen.id,
          run: () => scene.app.run(deletePause(chosen.id)),
          apply: ({ data }) => refuseIf(!data.pauses.delete(chosen.id)),
        }
      );
    },
  ],
};
