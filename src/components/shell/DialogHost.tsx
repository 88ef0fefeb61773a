import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { useAppSelector } from '../../hooks/store';
import {
  Dialogs,
  type DialogSpec,
  type ShowDialog,
} from '../../hooks/useDialogs';
import DialogCard from './DialogCard';

interface Waiting {
  spec: DialogSpec<unknown>;
  resolve(answer: unknown): void;
}

/** Shows the app's dialogs one at a time: iOS cannot open one modal while another is up. */
const DialogHost = ({ children }: { children: ReactNode }) => {
  const locked = useAppSelector(state => state.app.locked);
  const [[shown], setQueue] = useState<Waiting[]>([]);
  const [closing, setClosing] = useState<{ answer: unknown } | null>(null);

  const show = useCallback<ShowDialog>(spec => {
    Keyboard.dismiss();
    return new Promise(resolve =>
      setQueue(queue => [...queue, { spec, resolve }]),
    );
  }, []);

  const finish = (answer?: unknown) => {
    setQueue(queue => queue.filter(waiting => waiting !== shown));
    setClosing(null);
    shown?.resolve(answer);
  };
  // What follows an answer may be a share sheet, which iOS drops if the dialog is still closing.
  const close =
    Platform.OS === 'ios'
      ? (answer?: unknown) => setClosing({ answer })
      : finish;

  return (
    <Dialogs value={show}>
      {children}
      {shown && (
        <Modal
          transparent
          aria-label={shown.spec.title}
          animationType={Platform.select({ native: 'fade' })}
          visible={!closing && !locked}
          onRequestClose={() => close()}
          onDismiss={() => closing && finish(closing.answer)}
        >
          <DialogCard
            key={shown.spec.title}
            spec={shown.spec}
            onAnswer={close}
          />
        </Modal>
      )}
    </Dialogs>
  );
};

export default DialogHost;
