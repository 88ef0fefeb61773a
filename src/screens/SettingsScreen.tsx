import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import BackupSettings from '../components/backup/BackupSettings';
import Heading from '../components/Heading';
import Page, { PAGE_SCROLL } from '../components/Page';
import GeneralSettings from '../components/settings/GeneralSettings';
import PrivacySettings from '../components/settings/PrivacySettings';
import ReminderSettings from '../components/settings/ReminderSettings';
import SheetSettings from '../components/sheets/SheetSettings';

const SettingsScreen = () => {
  const { t } = useTranslation();
  return (
    <Page>
      <ScrollView {...PAGE_SCROLL}>
        <Heading title={t('tabs.Settings')} subtitle={t('settings.subtitle')} />
        <GeneralSettings />
        <ReminderSettings />
        <BackupSettings />
        <SheetSettings />
        <PrivacySettings />
      </ScrollView>
    </Page>
  );
};

export default SettingsScreen;
