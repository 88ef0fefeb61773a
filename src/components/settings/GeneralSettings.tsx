import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../config/languages';
import { useAppSelector } from '../../hooks/store';
import { usePreferences } from '../../hooks/usePreferences';
import { useStack } from '../../hooks/useStack';
import { selectCurrency } from '../../store/selectors';
import { THEME_CHOICES } from '../../types/settings';
import { joinParts } from '../../utils/text';
import { choiceDialog } from '../choiceDialog';
import { currencyDialog } from '../currencyDialog';
import SettingGroup from '../SettingGroup';
import SettingRow from '../SettingRow';

const GeneralSettings = () => {
  const { t } = useTranslation();
  const stack = useStack();
  const currency = useAppSelector(selectCurrency);
  const {
    settings: { theme, language },
    ask,
  } = usePreferences();
  const themes = THEME_CHOICES.map(value => ({
    value,
    label: t(`settings.themes.${value}`),
  }));
  return (
    <SettingGroup title={t('settings.general')}>
      <SettingRow
        icon="dollar-sign"
        tone="good"
        title={t('fields.currency')}
        detail={joinParts(currency, t('settings.currencyHint'))}
        onPress={() => ask('currency', currencyDialog(currency))}
      />
      <SettingRow
        icon="globe"
        title={t('settings.language')}
        detail={
          language === 'system'
            ? t('settings.followPhone')
            : LANGUAGE_NAMES[language]
        }
        onPress={() => stack.navigate('Language')}
      />
      <SettingRow
        icon="moon"
        tone="caution"
        title={t('settings.theme')}
        detail={t(`settings.themes.${theme}`)}
        onPress={() =>
          ask(
            'theme',
            choiceDialog(t('settings.theme'), {
              choices: themes,
              selected: theme,
            }),
          )
        }
      />
    </SettingGroup>
  );
};

export default GeneralSettings;
