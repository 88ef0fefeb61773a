import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Page from '../components/Page';
import { keyOf } from '../components/photos/PhotoImage';
import ZoomablePhoto from '../components/photos/ZoomablePhoto';
import RoundButton from '../components/RoundButton';
import Row from '../components/Row';
import { SPACE } from '../config/layout';
import { useAttempt } from '../hooks/useAttempt';
import { useDeletion } from '../hooks/useDeletion';
import { deletePhoto, isPicked } from '../store/photos';
import type { ScreenProps } from '../types/routes';
import { clamp } from '../utils/math';

const PhotoViewerScreen = ({
  route: { params },
  navigation,
}: ScreenProps<'PhotoViewer'>) => {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const askToDelete = useDeletion();
  const [{ photos, index, zoomed }, setView] = useState({
    ...params,
    zoomed: false,
  });
  const photo = photos[index];
  if (!photo) return null;

  const show = (wanted: number, among = photos) =>
    setView({
      photos: among,
      index: clamp(wanted, 0, among.length - 1),
      zoomed: false,
    });
  const remove = async () => {
    const isStored = !params.inForm && !isPicked(photo);
    const deletion = isStored ? deletePhoto(photo.id) : undefined;
    if (
      !(await askToDelete(t('photos.delete'), t('photos.deleteHint'), deletion))
    )
      return;
    const others = photos.filter(each => each !== photo);
    if (!isStored) {
      navigation.dispatch(
        StackActions.popTo(
          'VisitForm',
          { removedPhoto: photo },
          { merge: true },
        ),
      );
    } else if (others.length === 0) {
      navigation.goBack();
    } else {
      show(index, others);
    }
  };

  return (
    <Page
      title={t('photos.position', { number: index + 1, total: photos.length })}
      action={{
        icon: 'trash-2',
        tone: 'bad',
        label: t('common.delete'),
        onPress: () => attempt(remove),
      }}
    >
      <ZoomablePhoto
        key={keyOf(photo) + zoomed}
        photo={photo}
        initialZoom={zoomed ? 2.5 : 1}
        onSwipe={pages => show(index + pages)}
      />
      <Row spread style={styles.controls}>
        <RoundButton
          icon="chevron-left"
          label={t('photos.previous')}
          disabled={index === 0}
          onPress={() => show(index - 1)}
        />
        <RoundButton
          icon={zoomed ? 'zoom-out' : 'zoom-in'}
          label={t(zoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
          onPress={() => setView({ photos, index, zoomed: !zoomed })}
        />
        <RoundButton
          icon="chevron-right"
          label={t('photos.next')}
          disabled={index === photos.length - 1}
          onPress={() => show(index + 1)}
        />
      </Row>
    </Page>
  );
};

const styles = StyleSheet.create({ controls: { padding: SPACE.card } });

export default PhotoViewerScreen;
