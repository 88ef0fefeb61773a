import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { useDialogs } from '../../hooks/useDialogs';
import type { OpenSheet } from '../../hooks/useSheetPreview';
import { selectCurrency } from '../../store/selectors';
import { joinParts } from '../../utils/text';
import { currencyDialog } from '../currencyDialog';
import SettingRow from '../SettingRow';
import Surface from '../Surface';

const SheetCurrency = ({ sheet }: { sheet: OpenSheet }) => {
  const { t } = useTranslation();
  const usual = useAppSelector(selectCurrency);
  const dialogs = useDialogs();
  const attempt = useAttempt();
  const selected = sheet.choices.currency ?? usual;
  const pick = async () => {
    const currency = await dialogs.choose(currencyDialog(selected));
    if (currency) sheet.choose({ currency });
  };
  return (
    <Surface>
      <SettingRow
        icon="dollar-sign"
        tone="good"
        title={t('fields.currency')}
        detail={joinParts(selected, t('sheets.currencyHint'))}
        onPress={() => attempt(pick)}
      />
    </Surface>
  );
};

export default SheetCurrency;
