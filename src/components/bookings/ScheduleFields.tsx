import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat, useNow } from '../../hooks/surroundings';
import { useTyped } from '../../hooks/useTyped';
import { bookingWarnings } from '../../rules/forms/booking';
import {
  REMINDER_CHOICES,
  REMINDER_UNITS,
  type BookingForm,
} from '../../types/forms';
import type { CardTotals } from '../../types/views';
import AmountField from '../form/AmountField';
import FieldPair from '../form/FieldPair';
import SelectField from '../form/SelectField';
import Notice from '../Notice';
import SettingRow from '../SettingRow';

/** A booking's reminder and repeats, with whatever they give cause to warn of. */
const ScheduleFields = ({
  card,
  canRepeat,
}: {
  card: CardTotals;
  canRepeat: boolean;
}) => {
  const { t } = useTranslation();
  const typed = useTyped<BookingForm>();
  const warnings = bookingWarnings(typed, card, useNow(), useFormat());
  const { field: repeats } = useController<BookingForm, 'repeats'>({
    name: 'repeats',
  });
  return (
    <>
      <SelectField
        name="reminder"
        label={t('bookingForm.reminder')}
        values={REMINDER_CHOICES}
        labelOf={each => t(`bookingForm.reminders.${each}`)}
      />
      {typed.reminder === 'custom' && (
        <FieldPair>
          <AmountField
            name="reminderCount"
            label={t('bookingForm.reminderCount')}
          />
          <SelectField
            name="reminderUnit"
            label={t('bookingForm.reminderUnit')}
            values={REMINDER_UNITS}
            labelOf={each => t(`bookingForm.units.${each}`)}
          />
        </FieldPair>
      )}
      {warnings.map(message => (
        <Notice key={message} tone="caution" message={message} />
      ))}
      {canRepeat && (
        <SettingRow
          icon="repeat"
          title={t('bookingForm.repeats')}
          on={repeats.value}
          onPress={() => repeats.onChange(!repeats.value)}
        />
      )}
      {repeats.value && (
        <AmountField
          name="weeks"
          label={t('bookingForm.weeks')}
          hint={t('bookingForm.weeksHint')}
        />
      )}
    </>
  );
};

export default ScheduleFields;
