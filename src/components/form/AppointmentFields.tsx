import { useMemo, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useToday } from '../../hooks/store';
import { useFormat } from '../../hooks/surroundings';
import { useSpecialists } from '../../hooks/useSpecialists';
import { byName } from '../../rules/cardList';
import { remainingText } from '../../rules/cardWording';
import type { CardTotals } from '../../types/views';
import { groupBy } from '../../utils/lists';
import { joinParts } from '../../utils/text';
import DateField from './DateField';
import FieldPair from './FieldPair';
import SelectField from './SelectField';
import TextField from './TextField';

interface Props {
  card: CardTotals;
  onCardChosen?(card: CardTotals): void;
}

/** What a visit and a booking share: the card, the time and the specialist. */
const AppointmentFields = ({ card, onCardChosen }: Props) => {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext<{ specialist: string }>();
  const cards = useAppSelector(state => state.cards);
  const today = useToday();
  const format = useFormat();
  const [firstCardId] = useState(card.id);

  const labels = useMemo(() => {
    const offered = Object.values(cards).filter(
      ({ id, archivedAt }) => !archivedAt || id === firstCardId,
    );
    const pairs = [...groupBy(byName(offered), ({ pair }) => pair).values()];
    // Cards of one store and service are told apart by what they have left.
    const labelOf = (each: CardTotals, hasTwin: boolean) =>
      joinParts(
        each.storeName,
        each.serviceName,
        hasTwin && remainingText(each, today, format),
      );
    return new Map(
      pairs.flatMap(pair =>
        pair.map(each => [each.id, labelOf(each, pair.length > 1)]),
      ),
    );
  }, [cards, firstCardId, today, format]);

  const changeCard = (id: string) => {
    const chosen = cards[id];
    if (!chosen) return;
    if (getValues('specialist') === (card.lastVisit?.specialist ?? '')) {
      setValue('specialist', chosen.lastVisit?.specialist ?? '');
    }
    onCardChosen?.(chosen);
  };

  return (
    <>
      <SelectField
        name="cardId"
        label={t('fields.card')}
        values={[...labels.keys()]}
        labelOf={id => labels.get(id) ?? ''}
        onChosen={changeCard}
      />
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
