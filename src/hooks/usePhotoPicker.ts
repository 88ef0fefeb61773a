import { useEffect, useState } from 'react';
import { t } from '../i18n';
import { discardPicked, pickPhotos } from '../store/photos';
import type { PhotoSource, PickedPhoto } from '../types/photos';
import { useAppDispatch } from './store';

/** Picks photos for a form, and removes their temporary files when it closes. */
export const usePhotoPicker = () => {
  const dispatch = useAppDispatch();
  const [obstacle, setObstacle] = useState<{
    message: string;
    isDenial: boolean;
  } | null>(null);
  const [form] = useState({ isOpen: true, picked: [] as PickedPhoto[] });

  useEffect(() => {
    form.isOpen = true;
    return () => {
      form.isOpen = false;
      dispatch(discardPicked(form.picked));
    };
  }, [dispatch, form]);

  const pick = async (source: PhotoSource, most: number) => {
    const picked = await dispatch(pickPhotos(source, most));
    if (typeof picked === 'string') {
      const isDenial = picked === 'denied';
      setObstacle({
        isDenial,
        message: t(isDenial ? `photos.denied.${source}` : 'photos.unavailable'),
      });
      return [];
    }
    setObstacle(null);
    form.picked.push(...picked);
    // Resizing takes a moment, in which the user may have left.
    if (!form.isOpen) await dispatch(discardPicked(picked));
    return picked;
  };
  return { pick, obstacle };
};
