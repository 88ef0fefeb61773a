import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CATEGORY_EMBLEMS } from '../../config/icons';
import RestoreButton from '../backup/RestoreButton';
import Button from '../Button';
import EmptyState from '../EmptyState';
import IconCircle from '../IconCircle';
import Logo from '../Logo';
import { PAGE_SCROLL } from '../Page';
import ImportButton from '../sheets/ImportButton';

const AROUND_THE_LOGO = [
  { category: 'nails', size: 48, left: 28, top: 0 },
  { category: 'gym', size: 56, left: 0, top: 68 },
  { category: 'footcare', size: 40, left: 44, top: 140 },
  { category: 'swim', size: 56, right: 20, top: 4 },
  { category: 'lashes', size: 40, right: 0, top: 80 },
  { category: 'beauty', size: 48, right: 36, top: 132 },
] as const;

/** What a new user sees in place of the list. */
const Welcome = ({ onAdd }: { onAdd(): void }) => {
  const { t } = useTranslation();
  const picture = (
    <View style={styles.picture}>
      <Logo size={104} />
      {AROUND_THE_LOGO.map(({ category, size, ...place }) => (
        <View key={category} style={[styles.satellite, place]}>
          <IconCircle {...CATEGORY_EMBLEMS[category]} size={size} />
        </View>
      ))}
    </View>
  );
  return (
    <ScrollView {...PAGE_SCROLL}>
      <EmptyState
        picture={picture}
        title={t('cards.none')}
        hint={t('cards.noneHint')}
      >
        <Button icon="plus" label={t('cards.add')} onPress={onAdd} />
        <ImportButton />
        <RestoreButton />
      </EmptyState>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  picture: {
    width: 260,
    height: 184,
    alignItems: 'center',
    justifyContent: 'center',
  },
  satellite: { position: 'absolute' },
});

export default Welcome;
