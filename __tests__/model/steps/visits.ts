import { findVisit } from '../../../src/store/lookups';
import { deletePhoto, discardPicked } from '../../../src/store/photos';
import { checkIn, deleteVisit, saveVisit } from '../../../src/store/visits';
import { choosePhotos } from '../../support/builders';
import { DAY_MINUTES, wallAt, wallText } from '../reference/time';
import * as reference from '../reference/visits';
import { all, get, of, refuseIf, type Visit } from '../reference/world';
import { digestOf, storedDigestOf } from '../view';
import { anyBooking } from './bookings';
import { anyAmount, type Makers, type Scene, type Step } from './step';

const anyVisit = ({ card, data, dice }: Scene) =>
  card && dice.pick(of(card, data.visits));

const anyAnswers = ({ dice }: Scene) => ({
  confirmed: dice.chance(60),
  moveOpening: dice.chance(60),
});

const anyWall = ({ dice, now }: Scene) =>
  now.wall +
  dice.oneOf(
    0,
    dice.between(-3, 1),
    dice.between(-3 * DAY_MINUTES, 60),
    dice.between(-40 * DAY_MINUTES, 0),
  );

const photosOf = async ({ app }: Scene, visit?: Visit) => {
  const found = visit && (await app.run(findVisit(visit.id)));
  return Array.from(found?.photos ?? [], photo => ({
    ...photo,
    digest: storedDigestOf(app, photo.path),
  }));
};

/** Now and then the user picks another card in the form. */
const visitStep = async (
  scene: Scene,
  wall: number,
  about: { before?: Visit; bookingId?: string } = {},
): Promise<Step> => {
  const { app, data, dice, label } = scene;
  const cardId = (dice.chance(85) ? scene.card : dice.pick(all(data.cards)))!
    .id;
  const kept = (await photosOf(scene, about.before)).filter(() =>
    dice.chance(70),
  );
  const picked = dice.chance(25)
    ? await choosePhotos(app, dice.oneOf(1, 1, 2, 5))
    : [];
  const typed = {
    cardId,
    wall,
    used: anyAmount(dice, 4),
    keptPhotos: kept.map(({ digest }) => digest),
    newPhotos: picked.map(({ temporaryPath }) => digestOf(temporaryPath)),
  };
  const form = {
    ...wallText(wall),
    cardId,
    specialist: '',
    usedUnits: `${typed.used}`,
    rating: null,
    notes: label,
    photos: [...kept, ...picked],
  };
  const options = {
    ...anyAnswers(scene),
    visitId: about.before?.id,
    bookingId: about.bookingId,
  };
  return {
    input: { typed, options },
    run: () =>
      app
        .run(saveVisit(form, options))
        .finally(() => app.run(discardPicked(picked))),
    apply: (world, now, idOf) =>
      reference.saveVisit(world.data, typed, options, now, idOf(label)),
  };
};

export const VISIT_STEPS: Makers = {
  logVisit: [28, scene => scene.card && visitStep(scene, anyWall(scene))],
  editVisit: [
    14,
    scene => {
      const before = anyVisit(scene);
      if (!before) return undefined;
      const wall = wallAt(before.at, () => before.offset);
      return visitStep(
        scene,
        scene.dice.oneOf(wall, wall - 90, anyWall(scene)),
        { before },
      );
    },
  ],
  completeBooking: [
    12,
    scene => {
      const { at, zone } = scene.now;
      const booking = anyBooking(scene);
      return (
        booking &&
        visitStep(scene, wallAt(Math.min(at, booking.at), zone), {
          bookingId: booking.id,
        })
      );
    },
  ],
  checkIn: [
    20,
    scene => {
      const { app, card } = scene;
      if (!card || card.kind === 'value') return undefined;
      const options = anyAnswers(scene);
      return {
        input: [card.id, options],
        run: () => app.run(checkIn(card.id, options)),
        apply: ({ data }, now, idOf) => {
          refuseIf(get(data.cards, card.id).kind === 'value');
          const typed = {
            cardId: card.id,
            wall: now.wall,
            used: 1,
            keptPhotos: [],
            newPhotos: [],
          };
          // It has no note to label it, and two may overlap.
          const ids = [0, 1].map(index => idOf(`checkIn ${card.id}`, index));
          reference.saveVisit(
            data,
            typed,
            options,
            now,
            ids.find(id => !data.visits.has(id))!,
          );
        },
      };
    },
  ],
  deleteVisit: [
    8,
    scene => {
      const visit = anyVisit(scene);
      return (
        visit && {
          input: visit.id,
          run: () => scene.app.run(deleteVisit(visit.id)),
          apply: ({ data }) => refuseIf(!data.visits.delete(visit.id)),
        }
      );
    },
  ],
  deletePhoto: [
    16,
    async scene => {
      const photo = scene.dice.pick(await photosOf(scene, anyVisit(scene)));
      return (
        photo && {
          input: photo.id,
          run: () => scene.app.run(deletePhoto(photo.id)),
          apply: ({ data }) => {
            const visit = get(data.visits, photo.visitId);
            refuseIf(!visit.photos.includes(photo.digest));
            visit.photos = visit.photos.filter(
              digest => digest !== photo.digest,
            );
          },
        }
      );
    },
  ],
};
