import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../config/layout';
import { usePalette } from '../../hooks/surroundings';
import { useStack } from '../../hooks/useStack';
import type { FormPhoto } from '../../types/forms';
import Icon from '../Icon';
import RoundButton from '../RoundButton';
import Row from '../Row';
import Tap from '../Tap';
import PhotoImage, { keyOf } from './PhotoImage';

interface Props {
  photos: FormPhoto[];
  /** Given in a form, where removing a photo takes effect on saving. */
  onRemove?(photo: FormPhoto): void;
}

const Thumbnails = ({ photos, onRemove }: Props) => {
  const { t } = useTranslation();
  const stack = useStack();
  const { border, quietTint } = usePalette();
  return (
    <Row wrap>
      {photos.map((photo, index) => (
        <View key={keyOf(photo)}>
          <Tap
            aria-label={t('photos.numbered', { number: index + 1 })}
            onPress={() =>
              stack.navigate('PhotoViewer', {
                photos,
                index,
                inForm: Boolean(onRemove),
              })
            }
            style={[
              styles.thumbnail,
              { borderColor: border, backgroundColor: quietTint },
            ]}
          >
            <PhotoImage
              photo={photo}
              fit="cover"
              whenMissing={<Icon name="camera-off" />}
            />
          </Tap>
          {onRemove && (
            <RoundButton
              icon="x"
              tone="quiet"
              label={t('photos.remove', { number: index + 1 })}
              onPress={() => onRemove(photo)}
            />
          )}
        </View>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  thumbnail: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.row,
    overflow: 'hidden',
  },
});

export default Thumbnails;
