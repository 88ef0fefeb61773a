import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform } from 'react-native';
import Button from '../components/Button';
import Logo from '../components/Logo';
import Cover from '../components/shell/Cover';
import { useAppDispatch } from '../hooks/store';
import { useAttempt } from '../hooks/useAttempt';
import { unlock } from '../store/lock';

const leaveApp = () => {
  BackHandler.exitApp();
  return true;
};

const LockScreen = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();

  // Neither the keyboard nor the back button may reach the screens underneath.
  useEffect(() => {
    Keyboard.dismiss();
    const watching =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', leaveApp)
        : null;
    return () => watching?.remove();
  }, []);

  return (
    <Cover
      picture={<Logo size={96} />}
      title={t('lock.title')}
      hint={t('lock.hint')}
    >
      <Button
        icon="unlock"
        label={t('lock.unlock')}
        onPress={() => attempt(() => dispatch(unlock()))}
      />
    </Cover>
  );
};

export default LockScreen;
