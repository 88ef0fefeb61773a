import { useState, type ReactNode } from 'react';
import { useDialogs } from '../hooks/useDialogs';
import { t } from '../i18n';

type Draw<Value> = (
  value: Value,
  onChange: (value: Value) => void,
) => ReactNode;

const Wheel = <Value,>({
  setting,
  draw,
}: {
  setting: { value: Value };
  draw: Draw<Value>;
}) => {
  const [value, setValue] = useState(setting.value);
  return draw(value, turned => {
    setting.value = turned;
    setValue(turned);
  });
};

/** Shows a wheel in a dialog. Resolves to its value at Done, or to null. */
export const useWheelDialog = () => {
  const { confirm } = useDialogs();
  return async <Value,>(title: string, value: Value, draw: Draw<Value>) => {
    const setting = { value };
    const body = () => <Wheel setting={setting} draw={draw} />;
    return (await confirm({ title, body, action: t('common.done') }))
      ? setting.value
      : null;
  };
};
