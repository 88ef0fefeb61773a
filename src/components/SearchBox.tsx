import { useTranslation } from 'react-i18next';
import InputBox, { type InputProps } from './InputBox';

const SearchBox = (props: InputProps) => {
  const { t } = useTranslation();
  return (
    <InputBox
      aria-label={t('common.search')}
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="always"
      enterKeyHint="search"
      {...props}
    />
  );
};

export default SearchBox;
