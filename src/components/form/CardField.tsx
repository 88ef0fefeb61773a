import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useToday } from '../../hooks/store';
import { useFormat } from '../../hooks/surroundings';
import { useAttempt } from '../../hooks/useAttempt';
import { useDialogs } from '../../hooks/useDialogs';
import { byName } from '../../rules/cardList';
import { remainingText } from '../../rules/cardWording';
import { selectCards } from '../../store/selectors';
import type { CardTotals } from '../../types/views';
import { groupBy } from '../../utils/lists';
import { joinParts } from '../../utils/text';
import { choiceDialog } from '../choiceDialog';
import Select from '../Select';
import Tile from '../Tile';
import Field from './Field';

/** More cards than this are searched instead of scrolled through. */
const MOST_IN_A_PICKER = 40;

interface Props {
  card: CardTotals;
  onChosen(card: CardTotals): void;
}

const CardField = ({ card, onChosen }: Props) => {
  const { t } = useTranslation();
  const { field, formState } = useController<{ cardId: string }>({
    name: 'cardId',
  });
  const today = useToday();
  const format = useFormat();
  const { choose } = useDialogs();
  const attempt = useAttempt();
  const offered = useAppSelector(selectCards).filter(
    ({ id, archivedAt }) =>
      !archivedAt || id === formState.defaultValues?.cardId,
  );
  const label = t('fields.card');

  // Cards of one store and service are told apart by what they have left.
  const nameOf = (each: CardTotals, hasTwin: boolean) =>
    joinParts(
      each.storeName,
      each.serviceName,
      hasTwin && remainingText(each, today, format),
    );
  const listChoices = () =>
    [...groupBy(byName(offered), ({ pair }) => pair).values()].flatMap(pair =>
      pair.map(each => ({
        value: each.id,
        label: nameOf(each, pair.length > 1),
      })),
    );
  const change = (cardId: string | undefined) => {
    const chosen = offered.find(({ id }) => id === cardId);
    if (!chosen) return;
    field.onChange(chosen.id);
    onChosen(chosen);
  };
  const search = async () => {
    const list = {
      choices: listChoices(),
      selected: card.id,
      searchHint: t('common.search'),
    };
    change(await choose(choiceDialog(label, list)));
  };

  return (
    <Field label={label}>
      {offered.length <= MOST_IN_A_PICKER ? (
        <Select
          label={label}
          choices={listChoices()}
          value={card.id}
          onChange={change}
        />
      ) : (
        <Tile
          label={label}
          text={nameOf(card, false)}
          icon="search"
          onPress={() => attempt(search)}
        />
      )}
    </Field>
  );
};

export default CardField;
