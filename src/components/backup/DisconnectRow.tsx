import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/store';
import { showToast } from '../../hooks/toasts';
import { useAttempt } from '../../hooks/useAttempt';
import { canDisconnectCloud, disconnectCloud } from '../../store/backupAccount';
import { quietly } from '../../utils/promises';
import SettingRow from '../SettingRow';

const DisconnectRow = ({ busy }: { busy: boolean }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const [connected, setConnected] = useState(false);

  // Any job may have signed in or out.
  useEffect(() => {
    if (!busy) quietly(dispatch(canDisconnectCloud()).then(setConnected));
  }, [busy, dispatch]);

  const disconnect = async () => {
    await dispatch(disconnectCloud());
    showToast(t('backup.disconnected'));
  };
  return (
    connected && (
      <SettingRow
        icon="log-out"
        tone="caution"
        title={t('backup.disconnect')}
        detail={t('backup.disconnectHint')}
        disabled={busy}
        onPress={() => attempt(disconnect)}
      />
    )
  );
};

export default DisconnectRow;
