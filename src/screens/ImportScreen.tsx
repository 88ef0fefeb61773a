import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Loading from '../components/Loading';
import Page, { PAGE_SCROLL } from '../components/Page';
import ImportBar from '../components/sheets/ImportBar';
import PreviewList from '../components/sheets/PreviewList';
import { useSheetPicker } from '../hooks/useSheetPicker';
import { useSheetPreview } from '../hooks/useSheetPreview';
import type { ScreenProps } from '../types/routes';

const Sheet = ({ path }: { path: string }) => {
  const { t } = useTranslation();
  const { sheet, failure } = useSheetPreview(path);
  const pick = useSheetPicker();
  if (failure) {
    return (
      <ScrollView {...PAGE_SCROLL}>
        <EmptyState
          picture="file-text"
          title={t('sheets.unreadable')}
          hint={failure}
        >
          <Button label={t('sheets.chooseAnother')} onPress={pick} />
        </EmptyState>
      </ScrollView>
    );
  }
  if (!sheet) return <Loading />;
  return (
    <>
      <PreviewList sheet={sheet} />
      <ImportBar sheet={sheet} />
    </>
  );
};

const ImportScreen = ({ route }: ScreenProps<'Import'>) => {
  const { t } = useTranslation();
  const { path } = route.params;
  return (
    <Page title={t('sheets.import')}>
      <Sheet key={path} path={path} />
    </Page>
  );
};

export default ImportScreen;
