import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/store';
import { showToast } from '../../hooks/toasts';
import { useAttempt } from '../../hooks/useAttempt';
import type { OpenSheet } from '../../hooks/useSheetPreview';
import { useStack } from '../../hooks/useStack';
import { importCards } from '../../store/sheets';
import Button from '../Button';
import PageFoot from '../PageFoot';

const ImportBar = ({ sheet: { preview, isStale } }: { sheet: OpenSheet }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const stack = useStack();
  const [started, setStarted] = useState(false);
  const count = preview.cards.length;

  // After a success the button stays off, so a tap while the screen closes adds nothing.
  const save = async () => {
    setStarted(true);
    await dispatch(importCards(preview.cards)).catch(error => {
      setStarted(false);
      throw error;
    });
    showToast(t('sheets.imported', { count }));
    if (stack.isFocused()) stack.popTo('Tabs', { screen: 'Cards' });
  };

  const label = count
    ? t('sheets.confirmCards', { count })
    : t('sheets.confirm');
  return (
    <PageFoot>
      <Button
        label={started ? t('sheets.importing') : label}
        disabled={started || isStale || count === 0 || preview.noRoom !== null}
        onPress={() => attempt(save)}
      />
    </PageFoot>
  );
};

export default ImportBar;
