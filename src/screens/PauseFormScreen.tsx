import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CardCaption from '../components/form/CardCaption';
import DateField from '../components/form/DateField';
import FieldPair from '../components/form/FieldPair';
import FormPage from '../components/form/FormPage';
import Notice from '../components/Notice';
import Text from '../components/Text';
import { useAppDispatch, useToday } from '../hooks/store';
import { useFormat } from '../hooks/surroundings';
import { useCard } from '../hooks/useCard';
import { lastDayWithPause } from '../rules/forms/pause';
import { addPause } from '../store/pauses';
import type { ScreenProps } from '../types/routes';
import { monthsFrom } from '../utils/calendar';
import { lengthOf } from '../utils/days';
import { joinParts } from '../utils/text';

const PauseFormScreen = ({ route }: ScreenProps<'PauseForm'>) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const card = useCard(route.params.cardId);
  const format = useFormat();
  const form = useForm({ defaultValues: monthsFrom(useToday(), 1) });
  const [firstDay, lastDay] = useWatch({
    control: form.control,
    name: ['firstDay', 'lastDay'],
  });
  const count = lengthOf({ firstDay, lastDay });
  const end = lastDayWithPause(card, { firstDay, lastDay });

  return (
    <FormPage
      title={t('pauseForm.title')}
      form={form}
      save={typed => dispatch(addPause(typed, card.id))}
      savedMessage={() => t('pauseForm.saved')}
    >
      <CardCaption card={card} />
      <Text colour="quiet">{t('pauseForm.hint')}</Text>
      <FieldPair>
        <DateField name="firstDay" label={t('fields.firstDay')} />
        <DateField name="lastDay" label={t('fields.lastDay')} />
      </FieldPair>
      {count > 0 && (
        <Notice
          icon="pause"
          message={joinParts(
            t('pauseForm.length', { count }),
            end && t('card.goodThrough', { day: format.day(end) }),
          )}
        />
      )}
    </FormPage>
  );
};

export default PauseFormScreen;
