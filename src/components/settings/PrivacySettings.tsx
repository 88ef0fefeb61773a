import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { useDeletion } from '../../hooks/useDeletion';
import { useStack } from '../../hooks/useStack';
import { deleteAllData } from '../../store/allData';
import { setAppLock } from '../../store/lock';
import SettingGroup from '../SettingGroup';
import SettingRow from '../SettingRow';

const PrivacySettings = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const stack = useStack();
  const attempt = useAttempt();
  const askToDelete = useDeletion();
  const appLock = useAppSelector(state => state.settings.appLock);

  const deleteAll = () =>
    askToDelete(
      t('settings.deleteAllTitle'),
      t('settings.deleteAllWarning'),
      deleteAllData(),
    );
  return (
    <SettingGroup title={t('settings.privacy')}>
      <SettingRow
        icon="lock"
        title={t('settings.appLock')}
        detail={t('settings.appLockHint')}
        on={appLock}
        onPress={() => attempt(() => dispatch(setAppLock(!appLock)))}
      />
      <SettingRow
        icon="info"
        title={t('settings.about')}
        detail={t('settings.version', { version })}
        onPress={() => stack.navigate('About')}
      />
      <SettingRow
        icon="trash-2"
        tone="bad"
        title={t('settings.deleteAll')}
        detail={t('settings.deleteAllHint')}
        onPress={() => attempt(deleteAll)}
      />
    </SettingGroup>
  );
};

export default PrivacySettings;
