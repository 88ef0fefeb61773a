import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import { namesInUse } from '../../rules/cardList';
import { selectCards } from '../../store/selectors';
import type { CardForm } from '../../types/forms';
import { CATEGORIES } from '../../types/records';
import type { FieldProps } from '../form/Field';
import SelectField from '../form/SelectField';
import TextField from '../form/TextField';

type NameProps = Omit<FieldProps, 'label'> & {
  name: Parameters<typeof namesInUse>[1];
};

const NameField = ({ name, ...props }: NameProps) => {
  const { t } = useTranslation();
  const cards = useAppSelector(selectCards);
  const names = useMemo(() => namesInUse(cards, name), [cards, name]);
  return (
    <TextField
      {...props}
      name={name}
      label={t(`fields.${name}`)}
      suggestions={names}
    />
  );
};

/** The card form's first part: what the card is for. */
const NameFields = () => {
  const { t } = useTranslation();
  const category = useWatch<CardForm, 'category'>({ name: 'category' });
  return (
    <>
      <NameField name="storeName" />
      <NameField name="serviceName" />
      <SelectField
        name="category"
        label={t('fields.category')}
        values={CATEGORIES}
        labelOf={each => t(`categories.${each}`)}
      />
      {category === 'other' && (
        <NameField
          optional
          name="customCategory"
          hint={t('cardForm.customCategoryHint')}
        />
      )}
    </>
  );
};

export default NameFields;
