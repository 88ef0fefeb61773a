import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { useTranslation } from 'react-i18next';
import type { FormPhoto } from '../../types/forms';
import EmptyState from '../EmptyState';
import PhotoImage from './PhotoImage';

const SWIPE_DISTANCE = 60;

interface Props {
  photo: FormPhoto;
  /** A swipe while the whole photo is in view turns the page. */
  onSwipe(pages: 1 | -1): void;
  initialZoom: number;
}

const ZoomablePhoto = ({ photo, onSwipe, initialZoom }: Props) => {
  const { t } = useTranslation();
  return (
    <ReactNativeZoomableView
      initialZoom={initialZoom}
      minZoom={1}
      maxZoom={5}
      zoomStep={1.5}
      disablePanOnInitialZoom
      visualTouchFeedbackEnabled={false}
      onShiftingEnd={(_, { dx }, { zoomLevel }) => {
        if (zoomLevel === 1 && Math.abs(dx) > SWIPE_DISTANCE)
          onSwipe(dx < 0 ? 1 : -1);
      }}
    >
      <PhotoImage
        photo={photo}
        fit="contain"
        whenMissing={
          <EmptyState picture="camera-off" title={t('photos.missing')} />
        }
      />
    </ReactNativeZoomableView>
  );
};

export default ZoomablePhoto;
