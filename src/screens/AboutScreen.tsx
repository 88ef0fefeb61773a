import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { version } from '../../package.json';
import EmptyState from '../components/EmptyState';
import Logo from '../components/Logo';
import Page, { PAGE_SCROLL } from '../components/Page';
import SettingRow from '../components/SettingRow';
import Surface from '../components/Surface';
import Text from '../components/Text';

const PROMISES = [
  { key: 'onPhone', icon: 'smartphone' },
  { key: 'noTracking', icon: 'eye-off' },
  { key: 'leaves', icon: 'upload-cloud' },
] as const;

const AboutScreen = () => {
  const { t } = useTranslation();
  return (
    <Page title={t('settings.about')}>
      {/* With nothing in it to focus, a keyboard could not scroll it. */}
      <ScrollView {...PAGE_SCROLL} tabIndex={0}>
        <EmptyState
          picture={<Logo size={80} />}
          title={t('app.name')}
          hint={`${t('app.tagline')}\n${t('settings.version', { version })}`}
        />
        <Surface panel>
          {PROMISES.map(({ key, icon }) => (
            <SettingRow
              key={key}
              icon={icon}
              tone="good"
              title={t(`about.${key}.title`)}
              detail={t(`about.${key}.body`)}
            />
          ))}
        </Surface>
        <Text centred variant="caption" colour="quiet">
          {t('about.credits')}
        </Text>
      </ScrollView>
    </Page>
  );
};

export default AboutScreen;
