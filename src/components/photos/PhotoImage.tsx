import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useAppDispatch } from '../../hooks/store';
import { isPicked, photoUri } from '../../store/photos';
import type { FormPhoto } from '../../types/forms';

export const keyOf = (photo: FormPhoto) =>
  isPicked(photo) ? photo.temporaryPath : photo.path;

interface Props {
  photo: FormPhoto;
  fit: 'cover' | 'contain';
  whenMissing: ReactNode;
}

/** Fills its parent. Give it the photo's `keyOf` as its key. */
const PhotoImage = ({ photo, fit, whenMissing }: Props) => {
  const dispatch = useAppDispatch();
  const [uri, setUri] = useState<string>();
  const [isMissing, setMissing] = useState(false);
  useEffect(() => {
    dispatch(photoUri(photo)).then(setUri, () => setMissing(true));
  }, [dispatch, photo]);

  if (isMissing) return whenMissing;
  return uri ? (
    <Image
      alt=""
      source={{ uri }}
      resizeMode={fit}
      onError={() => setMissing(true)}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
};

export default PhotoImage;
