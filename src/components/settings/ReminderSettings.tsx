import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { usePreferences } from '../../hooks/usePreferences';
import { LEAD_DAY_CHOICES } from '../../rules/settings';
import { manageNotifications } from '../../store/reminders';
import { choiceDialog } from '../choiceDialog';
import SettingGroup from '../SettingGroup';
import SettingRow from '../SettingRow';

const ReminderSettings = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const allowed = useAppSelector(state => state.app.notificationsAllowed);
  const { settings, set, ask } = usePreferences();
  const { smartReminders, expiryAlerts, leadDays, askedToNotify } = settings;

  const leadText = (count: number) =>
    count > 0 ? t('settings.lead', { count }) : t('settings.leadSameDay');
  const askLead = () => {
    const choices = LEAD_DAY_CHOICES.map(value => ({
      value,
      label: leadText(value),
    }));
    return ask(
      'leadDays',
      choiceDialog(t('settings.leadDays'), { choices, selected: leadDays }),
    );
  };
  const whyNot = askedToNotify
    ? 'settings.notificationsOff'
    : 'settings.notificationsUnasked';

  return (
    <SettingGroup title={t('settings.reminders')}>
      <SettingRow
        icon="zap"
        title={t('settings.smartReminders')}
        detail={t('settings.smartRemindersHint')}
        on={smartReminders}
        onPress={() => set({ smartReminders: !smartReminders })}
      />
      <SettingRow
        icon="clock"
        title={t('settings.leadDays')}
        detail={leadText(leadDays)}
        disabled={!smartReminders}
        onPress={askLead}
      />
      <SettingRow
        icon="alert-circle"
        tone="caution"
        title={t('settings.expiryAlerts')}
        detail={t('settings.expiryAlertsHint')}
        on={expiryAlerts}
        onPress={() => set({ expiryAlerts: !expiryAlerts })}
      />
      <SettingRow
        icon={allowed ? 'bell' : 'bell-off'}
        tone={allowed ? 'good' : 'caution'}
        title={t('settings.notifications')}
        detail={t(allowed ? 'settings.notificationsOn' : whyNot)}
        onPress={() => attempt(() => dispatch(manageNotifications()))}
      />
    </SettingGroup>
  );
};

export default ReminderSettings;
