import { t } from '../i18n';
import { Refusal } from '../utils/refusal';
import { useDialogs } from './useDialogs';

export interface Agreed {
  confirmed?: boolean;
  moveOpening?: boolean;
}

/**
 * Runs an action. If it is refused with a remedy, offers that and runs it again.
 * Resolves to null if the user heeds a warning.
 */
export const useRemedies = () => {
  const { confirm } = useDialogs();

  const run = async <Result>(
    action: (agreed: Agreed) => Promise<Result>,
    anyway: string,
    agreed: Agreed = {},
  ): Promise<{ result: Result } | null> => {
    try {
      return { result: await action(agreed) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { remedy, message } = error;
      if (remedy === 'confirm') {
        const confirmed = await confirm({
          title: t('form.warning'),
          message,
          action: anyway,
        });
        return confirmed ? run(action, anyway, { ...agreed, confirmed }) : null;
      }
      const offer = {
        title: t('visitForm.openingTitle'),
        message,
        action: t('visitForm.moveOpening'),
      };
      const moveOpening = remedy === 'moveOpening' && (await confirm(offer));
      if (!moveOpening) throw error;
      return run(action, anyway, { ...agreed, moveOpening });
    }
  };
  return run;
};
