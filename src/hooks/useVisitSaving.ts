import { t } from '../i18n';
import { saveVisit, type VisitOptions } from '../store/visits';
import type { VisitForm } from '../types/forms';
import type { Routes } from '../types/routes';
import { Refusal } from '../utils/refusal';
import { useAppDispatch } from './store';
import { useDialogs } from './useDialogs';
import type { Saving } from './useSaveForm';
import { useStack } from './useStack';

type Outcome = { bookInstead?: Routes['BookingForm'] };

/** Saves a visit. A new one in the future can become a booking instead. */
export const useVisitSaving = (
  options: VisitOptions,
): Omit<Saving<VisitForm, Outcome>, 'form'> => {
  const dispatch = useAppDispatch();
  const stack = useStack();
  const { confirm } = useDialogs();

  const wantsToBook = async (error: unknown) =>
    error instanceof Refusal &&
    error.remedy === 'book' &&
    !options.visitId &&
    !options.bookingId &&
    confirm({
      title: t('visitForm.futureTitle'),
      message: error.message,
      action: t('visitForm.bookInstead'),
    });

  return {
    anyway: t('visitForm.logAnyway'),
    save: async (typed, agreed) => {
      try {
        await dispatch(saveVisit(typed, { ...options, ...agreed }));
        return {};
      } catch (error) {
        if (!(await wantsToBook(error))) throw error;
        const { cardId, day, time, specialist, notes } = typed;
        return {
          bookInstead: { cardId, slot: { day, time, specialist }, note: notes },
        };
      }
    },
    savedMessage: ({ bookInstead }) =>
      bookInstead ? null : t('visitForm.saved'),
    leave: ({ bookInstead }) =>
      bookInstead ? stack.replace('BookingForm', bookInstead) : stack.goBack(),
  };
};
