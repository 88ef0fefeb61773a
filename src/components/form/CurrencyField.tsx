import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../hooks/useAttempt';
import { useDialogs } from '../../hooks/useDialogs';
import type { CardForm } from '../../types/forms';
import { currencyDialog } from '../currencyDialog';
import Tile from '../Tile';
import Field from './Field';

const CurrencyField = ({ disabled }: { disabled: boolean }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController<CardForm, 'currency'>({
    name: 'currency',
  });
  const { choose } = useDialogs();
  const attempt = useAttempt();
  const pick = async () =>
    field.onChange((await choose(currencyDialog(field.value))) ?? field.value);
  const label = t('fields.currency');
  return (
    <Field label={label} error={fieldState.error}>
      <Tile
        label={label}
        text={field.value}
        icon="chevron-down"
        disabled={disabled}
        onPress={() => attempt(pick)}
      />
    </Field>
  );
};

export default CurrencyField;
