import { useEffect, useMemo, useState } from 'react';
import type { Choices } from '../sheets/preview';
import type { Column } from '../sheets/table';
import { openSheet, previewSheet, type SheetPreview } from '../store/sheets';
import { once } from '../utils/promises';
import { messageOf } from '../utils/refusal';
import { useAppDispatch } from './store';

interface Shown {
  columns: Column[];
  preview: SheetPreview;
  choices: Choices;
}

/** Reads the file once, and works its preview out again after each choice. */
export const useSheetPreview = (path: string) => {
  const dispatch = useAppDispatch();
  const open = useMemo(
    () => once(() => dispatch(openSheet(path))),
    [dispatch, path],
  );
  const [choices, setChoices] = useState<Choices>({});
  const [shown, setShown] = useState<Shown | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  useEffect(() => {
    const wanted = new AbortController();
    const { signal } = wanted;
    const show = async () => {
      const table = await open();
      const preview = await dispatch(previewSheet(table, choices, signal));
      if (!signal.aborted)
        setShown({ columns: table.columns, preview, choices });
    };
    show().catch(error => signal.aborted || setFailure(messageOf(error)));
    return () => wanted.abort();
  }, [dispatch, open, choices]);

  return {
    failure,
    sheet: shown && {
      ...shown,
      choices,
      /** The preview is still the one from before the last choice. */
      isStale: shown.choices !== choices,
      choose: (more: Choices) =>
        setChoices(old => ({
          ...old,
          ...more,
          fields: { ...old.fields, ...more.fields },
        })),
    },
  };
};

export type OpenSheet = NonNullable<
  ReturnType<typeof useSheetPreview>['sheet']
>;
