import { createContext, useMemo, type ReactNode } from 'react';
import { t } from '../i18n';
import { useProvided } from './surroundings';

export interface DialogSpec<Answer> {
  title: string;
  message?: string;
  body?: (answer: (value: Answer) => void) => ReactNode;
  /** The body is a list that scrolls by itself. */
  scrollsItself?: boolean;
  actions?: {
    label: string;
    value: Answer;
    look?: 'primary' | 'soft' | 'danger';
  }[];
  /** The label of the button that backs out. */
  dismiss?: string;
}

/** Resolves once the dialog has gone: to the answer, or to undefined if the user backed out. */
export type ShowDialog = <Answer>(
  spec: DialogSpec<Answer>,
) => Promise<Answer | undefined>;

export const Dialogs = createContext<ShowDialog | null>(null);

type Wording = Pick<DialogSpec<never>, 'title' | 'message' | 'body'>;

export const useDialogs = () => {
  const choose = useProvided(Dialogs);
  return useMemo(() => {
    const confirm = async ({
      action,
      danger,
      ...wording
    }: Wording & { action: string; danger?: boolean }) => {
      const look = danger ? 'danger' : 'primary';
      return (
        (await choose<true>({
          ...wording,
          actions: [{ label: action, value: true, look }],
        })) ?? false
      );
    };
    return {
      choose,
      confirm,
      tell: (wording: Wording) =>
        choose({ ...wording, dismiss: t('common.close') }),
    };
  }, [choose]);
};
