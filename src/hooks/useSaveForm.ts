import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import {
  useFormState,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { t } from '../i18n';
import { messageOf, Refusal } from '../utils/refusal';
import { showToast } from './toasts';
import { useAttempt } from './useAttempt';
import { useDialogs } from './useDialogs';
import { useRemedies, type Agreed } from './useRemedies';
import { useStack } from './useStack';

export interface Saving<Values extends FieldValues, Saved> {
  form: UseFormReturn<Values>;
  /** Resolves to false if the user backs out on the way. */
  save(values: Values, agreed: Agreed): Promise<Saved | false>;
  savedMessage(saved: Saved): string | null;
  /** Where to go after saving. Back is the default. */
  leave?(saved: Saved): void;
  /** The label of the button that saves despite a warning. */
  anyway?: string;
}

/** Saves a form at most once, shows why it could not, and guards what was typed. */
export const useSaveForm = <Values extends FieldValues, Saved>(
  saving: Saving<Values, Saved>,
) => {
  const stack = useStack();
  const {
    form,
    save,
    savedMessage,
    leave = () => stack.goBack(),
    anyway = t('form.saveAnyway'),
  } = saving;
  const { isDirty, errors } = useFormState({ control: form.control });
  const { confirm } = useDialogs();
  const attempt = useAttempt();
  const withRemedies = useRemedies();
  const isDone = useRef(false);
  const [failure, setFailure] = useState<string | null>(null);

  usePreventRemove(isDirty, async ({ data }) => {
    const question = {
      title: t('form.discardTitle'),
      message: t('form.discardHint'),
      action: t('form.discard'),
      danger: true,
    };
    if (isDone.current || (await confirm(question)))
      stack.dispatch(data.action);
  });

  const showFailure = (error: unknown) => {
    const fields = Object.entries(error instanceof Refusal ? error.fields : {});
    fields.forEach(([name, message], index) =>
      form.setError(
        name as Path<Values>,
        { message },
        { shouldFocus: index === 0 },
      ),
    );
    if (fields.length === 0) setFailure(messageOf(error));
  };

  const submit = () =>
    attempt(async () => {
      if (isDone.current) return;
      setFailure(null);
      form.clearErrors();
      const trySaving = form.handleSubmit(async values => {
        const saved = await withRemedies(
          agreed => save(values, agreed),
          anyway,
        );
        if (!saved || saved.result === false) return;
        isDone.current = true;
        leave(saved.result);
        const message = savedMessage(saved.result);
        if (message) showToast(message);
      });
      await trySaving().catch(showFailure);
    });

  /** For an action that, if it goes through, leaves nothing to save. */
  const leaveAfter = (action: () => Promise<boolean>) =>
    attempt(async () => {
      isDone.current = await action();
      if (isDone.current) stack.goBack();
    });

  const hasErrors = Object.keys(errors).length > 0;
  return {
    submit,
    leaveAfter,
    problem: hasErrors ? t('invalid.form') : failure,
  };
};
