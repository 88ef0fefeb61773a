import { useController } from 'react-hook-form';
import Select from '../Select';
import Field, { type FieldProps } from './Field';

interface Props<Value> extends FieldProps {
  values: readonly Value[];
  labelOf(value: Value): string;
  disabled?: boolean;
}

const SelectField = <Value extends string>({
  name,
  values,
  labelOf,
  disabled,
  ...words
}: Props<Value>) => {
  const {
    field,
    fieldState: { error },
  } = useController({ name });
  return (
    <Field {...words} error={error}>
      <Select<Value>
        label={words.label}
        choices={values.map(value => ({ value, label: labelOf(value) }))}
        value={field.value}
        invalid={Boolean(error)}
        disabled={disabled}
        onChange={field.onChange}
      />
    </Field>
  );
};

export default SelectField;
