import { useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../config/limits';
import { useAppDispatch } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { openSystemSettings } from '../../store/settings';
import type { FormPhoto, VisitForm } from '../../types/forms';
import type { PhotoSource } from '../../types/photos';
import Button from '../Button';
import Field from '../form/Field';
import Notice from '../Notice';
import Row from '../Row';
import { keyOf } from './PhotoImage';
import Thumbnails from './Thumbnails';

const most = LIMITS.photosPerVisit;

const PhotosField = ({ removedInViewer }: { removedInViewer?: FormPhoto }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const { pick, obstacle } = usePhotoPicker();
  const { field, fieldState } = useController<VisitForm, 'photos'>({
    name: 'photos',
  });
  const photos = field.value;
  const room = most - photos.length;

  const add = (source: PhotoSource) =>
    attempt(async () =>
      field.onChange([...photos, ...(await pick(source, room))]),
    );
  const remove = (photo: FormPhoto) =>
    field.onChange(photos.filter(each => keyOf(each) !== keyOf(photo)));
  const onViewerRemoved = useEffectEvent(remove);
  useEffect(() => {
    if (removedInViewer) onViewerRemoved(removedInViewer);
  }, [removedInViewer]);

  const settings = {
    label: t('common.openSettings'),
    onPress: () => attempt(() => dispatch(openSystemSettings())),
  };
  const button = {
    look: 'soft',
    small: true,
    grow: true,
    disabled: room <= 0,
  } as const;
  return (
    <Field
      optional
      label={t('photos.title')}
      error={fieldState.error}
      hint={room > 0 ? undefined : t('photos.most', { most })}
    >
      {obstacle && (
        <Notice
          tone="caution"
          message={obstacle.message}
          action={obstacle.isDenial ? settings : undefined}
        />
      )}
      {photos.length > 0 && <Thumbnails photos={photos} onRemove={remove} />}
      <Row wrap>
        <Button
          {...button}
          icon="camera"
          label={t('photos.take')}
          onPress={() => add('camera')}
        />
        <Button
          {...button}
          icon="image"
          label={t('photos.choose')}
          onPress={() => add('library')}
        />
      </Row>
    </Field>
  );
};

export default PhotosField;
