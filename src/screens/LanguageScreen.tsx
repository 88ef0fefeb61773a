import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import ChoiceRow from '../components/ChoiceRow';
import Page, { PAGE_SCROLL } from '../components/Page';
import Surface from '../components/Surface';
import Text from '../components/Text';
import { LANGUAGE_NAMES } from '../config/languages';
import { usePreferences } from '../hooks/usePreferences';
import { LANGUAGES } from '../types/settings';

const CHOICES = ['system', ...LANGUAGES] as const;

const LanguageScreen = () => {
  const { t } = useTranslation();
  const { settings, set } = usePreferences();
  const names = { ...LANGUAGE_NAMES, system: t('settings.followPhone') };
  return (
    <Page title={t('settings.language')}>
      <ScrollView {...PAGE_SCROLL}>
        <Text colour="quiet">{t('settings.languageHint')}</Text>
        <Surface panel role="radiogroup" aria-label={t('settings.language')}>
          {CHOICES.map(language => (
            <ChoiceRow
              key={language}
              label={names[language]}
              checked={language === settings.language}
              onPress={() => set({ language })}
            />
          ))}
        </Surface>
      </ScrollView>
    </Page>
  );
};

export default LanguageScreen;
