import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { useSheetPicker } from '../../hooks/useSheetPicker';
import { exportSheets } from '../../store/sheets';
import SettingGroup from '../SettingGroup';
import SettingRow from '../SettingRow';

const SheetSettings = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const pick = useSheetPicker();
  const [exporting, setExporting] = useState(false);
  const share = () => {
    setExporting(true);
    return dispatch(exportSheets()).finally(() => setExporting(false));
  };
  return (
    <SettingGroup title={t('settings.spreadsheets')}>
      <SettingRow
        icon="file-plus"
        tone="good"
        title={t('sheets.import')}
        detail={t('sheets.importHint')}
        onPress={pick}
      />
      <SettingRow
        icon="share"
        tone="good"
        title={t('sheets.export')}
        detail={t(exporting ? 'sheets.exporting' : 'sheets.exportHint')}
        disabled={exporting}
        onPress={() => attempt(share)}
      />
    </SettingGroup>
  );
};

export default SheetSettings;
