import { useMemo, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useAppSelector } from '../../hooks/store';
import { Surroundings } from '../../hooks/surroundings';
import type { Services } from '../../services';
import { selectFormat } from '../../store/selectors';

const SurroundingsProvider = ({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}) => {
  const theme = useAppSelector(state => state.settings.theme);
  const format = useAppSelector(selectFormat);
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? phoneScheme : theme;
  const surroundings = useMemo(
    () => ({
      scheme,
      format,
      zone: services.clock.zone,
      datePicker: services.datePicker,
    }),
    [scheme, format, services],
  );
  return (
    <Surroundings value={surroundings}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </Surroundings>
  );
};

export default SurroundingsProvider;
