import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useToday } from '../../hooks/store';
import { useProvided, useSurroundings } from '../../hooks/surroundings';
import { useAttempt } from '../../hooks/useAttempt';
import { Reveal } from '../../hooks/useFormScroll';
import RoundButton from '../RoundButton';
import Row from '../Row';
import Tile from '../Tile';
import { useWheelDialog } from '../wheelDialog';
import Field, { type FieldProps } from './Field';

const DateField = ({
  name,
  mode = 'date',
  ...words
}: FieldProps & { mode?: 'date' | 'time' }) => {
  const { t } = useTranslation();
  const {
    field,
    fieldState: { error },
  } = useController({ name });
  const { datePicker, format, scheme } = useSurroundings();
  const today = useToday();
  const attempt = useAttempt();
  const spin = useWheelDialog();
  const reveal = useProvided(Reveal);
  const view = useRef<View>(null);
  useImperativeHandle(field.ref, () => ({ focus: () => reveal(view.current) }));

  const { label, optional } = words;
  const chosen: string = field.value;
  const pick = async () => {
    const request = {
      mode,
      label,
      value: chosen || today,
      locale: format.numberLocale,
      dark: scheme === 'dark',
    };
    const picked = await ('open' in datePicker
      ? datePicker.open(request)
      : spin(label, request.value, (value, onChange) => (
          <datePicker.Wheel {...request} value={value} onChange={onChange} />
        )));
    if (picked) field.onChange(picked);
  };

  return (
    <Field {...words} ref={view} error={error}>
      <Row>
        <Tile
          label={label}
          text={
            chosen &&
            (mode === 'date' ? format.fullDay(chosen) : format.time(chosen))
          }
          icon={mode === 'date' ? 'calendar' : 'clock'}
          invalid={Boolean(error)}
          onPress={() => attempt(pick)}
        />
        {optional && chosen !== '' && (
          <RoundButton
            icon="x"
            tone="quiet"
            label={t('common.clear', { field: label })}
            onPress={() => field.onChange('')}
          />
        )}
      </Row>
    </Field>
  );
};

export default DateField;
