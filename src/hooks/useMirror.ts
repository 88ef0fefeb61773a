import { useEffect } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

/** Keeps one field equal to another for as long as the user leaves them equal. */
export const useMirror = <Values extends FieldValues>(
  { getValues, setValue, subscribe }: UseFormReturn<Values>,
  source: Path<Values>,
  copy: Path<Values>,
  isOn = true,
) =>
  useEffect(() => {
    if (!isOn) return;
    let previous = getValues(source);
    return subscribe({
      name: source,
      formState: { values: true },
      callback: () => {
        const [before, now] = [previous, getValues(source)];
        previous = now;
        if (now !== before && getValues(copy) === before) {
          setValue(copy, now, { shouldValidate: true });
        }
      },
    });
  }, [getValues, setValue, subscribe, source, copy, isOn]);
