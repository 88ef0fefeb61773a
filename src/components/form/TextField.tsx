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
  const { field, fieldState } = useController({ name });
  const { error } = fieldState;
  return (
    <Field
      {...{ label, hint, optional, error }}
      below={
        suggestions && (
          <Suggestions
            names={suggestions}
            typed={field.value}
            onPick={field.onChange}
          />
        )
      }
    >
      <InputBox
        autoComplete="off"
        // A filled-in number is usually replaced, not edited.
        selectTextOnFocus={Boolean(input.inputMode && field.value)}
        {...(suggestions && { autoCapitalize: 'words', autoCorrect: false })}
        {...input}
        ref={field.ref}
        aria-label={label}
        accessibilityHint={error?.message ?? hint}
        invalid={Boolean(error)}
        value={field.value}
        onChangeText={field.onChange}
      />
    </Field>
  );
};

export default TextField;
