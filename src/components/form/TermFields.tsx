import { useTranslation } from 'react-i18next';
import DateField from './DateField';
import FieldPair from './FieldPair';

const TermFields = () => {
  const { t } = useTranslation();
  return (
    <FieldPair>
      <DateField name="termStart" label={t('fields.termStart')} />
      <DateField name="termEnd" label={t('fields.termEnd')} />
    </FieldPair>
  );
};

export default TermFields;
