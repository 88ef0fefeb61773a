import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { manageNotifications } from '../../store/reminders';
import Notice from '../Notice';

/** Shown beside a reminder for as long as the phone would not deliver it. */
const NotificationsOff = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const isOff = useAppSelector(
    state => state.app.notificationsAllowed === false,
  );
  const onPress = () => attempt(() => dispatch(manageNotifications()));
  return (
    isOff && (
      <Notice
        tone="caution"
        icon="bell-off"
        message={t('bookings.notificationsOff')}
        action={{ label: t('common.openSettings'), onPress }}
      />
    )
  );
};

export default NotificationsOff;
