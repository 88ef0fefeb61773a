import { useFormContext, useWatch, type FieldValues } from 'react-hook-form';

/** The form as it stands, redrawing only the component that asks. */
export const useTyped = <Values extends FieldValues>() => {
  useWatch();
  return useFormContext<Values>().getValues();
};
