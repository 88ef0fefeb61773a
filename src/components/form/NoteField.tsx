import { useTranslation } from 'react-i18next';
import TextField from './TextField';

const NoteField = ({ name = 'note' }: { name?: 'note' | 'notes' }) => {
  const { t } = useTranslation();
  return (
    <TextField optional multiline name={name} label={t(`fields.${name}`)} />
  );
};

export default NoteField;
