import { useTranslation } from 'react-i18next';
import { useSheetPicker } from '../../hooks/useSheetPicker';
import Button from '../Button';

const ImportButton = () => {
  const { t } = useTranslation();
  const pick = useSheetPicker();
  return (
    <Button
      look="soft"
      icon="file-plus"
      label={t('sheets.import')}
      onPress={pick}
    />
  );
};

export default ImportButton;
