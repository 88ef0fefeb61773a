import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSpecialists } from '../../hooks/useSpecialists';
import type { CardTotals } from '../../types/views';
import CardField from './CardField';
import DateField from './DateField';
import FieldPair from './FieldPair';
import TextField from './TextField';

interface Props {
  card: CardTotals;
  onCardChosen?(card: CardTotals): void;
}

/** What a visit and a booking share: the card, the time and the specialist. */
const AppointmentFields = ({ card, onCardChosen }: Props) => {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext<{ specialist: string }>();

  const followCard = (chosen: CardTotals) => {
    if (getValues('specialist') === (card.lastVisit?.specialist ?? '')) {
      setValue('specialist', chosen.lastVisit?.specialist ?? '');
    }
    onCardChosen?.(chosen);
  };

  return (
    <>
      <CardField card={card} onChosen={followCard} />
      <FieldPair>
        <DateField name="day" label={t('fields.day')} />
        <DateField name="time" mode="time" label={t('fields.time')} />
      </FieldPair>
      <TextField
        optional
        name="specialist"
        label={t('fields.specialist')}
        suggestions={useSpecialists(card.storeName)}
      />
    </>
  );
};

export default AppointmentFields;
