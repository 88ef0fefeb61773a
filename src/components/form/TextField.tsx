import { useController } from 'react-hook-form';
import InputBox, { type InputProps } from '../InputBox';
import Field, { type FieldProps } from './Field';
import Suggestions from './Suggestions';

type Props = FieldProps & InputProps & { suggestions?: string[] };

const TextField = ({
  name,
  label,
  hint,
  optional,
  suggestions,
  ...input
}: Props) => {
  const {
    field,
    fieldState: { error },
  } = useController({ name });
  return (
    <Field label={label} hint={hint} optional={optional} error={error}>
      <InputBox
        autoComplete="off"
        {...(suggestions && { autoCapitalize: 'words', autoCorrect: false })}
        {...input}
        ref={field.ref}
        aria-label={label}
        accessibilityHint={error?.message ?? hint}
        invalid={Boolean(error)}
        value={field.value}
        onChangeText={field.onChange}
      />
      {suggestions && (
        <Suggestions
          names={suggestions}
          typed={field.value}
          onPick={field.onChange}
        />
      )}
    </Field>
  );
};

export default TextField;
