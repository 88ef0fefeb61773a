import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import DialogHost from './src/components/shell/DialogHost';
import SurroundingsProvider from './src/components/shell/SurroundingsProvider';
import { i18n } from './src/i18n';
import Gate from './src/navigation/Gate';
import type { Services } from './src/services';
import { createStore } from './src/store';
import { start } from './src/store/lifecycle';

const App = ({ services }: { services: Services }) => {
  const [store] = useState(() => createStore(services));
  useEffect(() => {
    store.dispatch(start());
  }, [store]);

  return (
    <GestureHandlerRootView>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <SurroundingsProvider services={services}>
              <DialogHost>
                <Gate />
              </DialogHost>
            </SurroundingsProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </Provider>
    </GestureHandlerRootView>
  );
};

export default App;
