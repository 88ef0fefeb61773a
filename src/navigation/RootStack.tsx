import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { memo, useMemo } from 'react';
import { layout } from '../components/Row';
import { PALETTES } from '../config/palette';
import { useSurroundings } from '../hooks/surroundings';
import type { Routes } from '../types/routes';
import HomeTabs from './HomeTabs';
import { whileInView } from './whileInView';

const { Navigator, Group, Screen } = createStackNavigator<Routes>();

const themeOf = (scheme: keyof typeof PALETTES) => {
  const { brand, page, bar, strong, border, bad } = PALETTES[scheme];
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: brand,
      background: page,
      card: bar,
      text: strong,
      border,
      notification: bad,
    },
  };
};

/** With `getComponent`, a screen's code is evaluated when it is first opened. */
const RootStack = () => {
  const { scheme } = useSurroundings();
  const theme = useMemo(() => themeOf(scheme), [scheme]);
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Navigator screenOptions={{ headerShown: false, cardStyle: layout.fill }}>
        <Screen name="Tabs" component={HomeTabs} />
        <Group screenLayout={whileInView}>
          <Screen
            name="CardDetail"
            getId={({ params }) => params.cardId}
            getComponent={() => require('../screens/CardDetailScreen').default}
          />
          <Screen
            name="CardForm"
            getComponent={() => require('../screens/CardFormScreen').default}
          />
          <Screen
            name="TopUpForm"
            getComponent={() => require('../screens/TopUpFormScreen').default}
          />
          <Screen
            name="VisitForm"
            getComponent={() => require('../screens/VisitFormScreen').default}
          />
          <Screen
            name="BookingForm"
            getComponent={() => require('../screens/BookingFormScreen').default}
          />
          <Screen
            name="AdjustmentForm"
            getComponent={() =>
              require('../screens/AdjustmentFormScreen').default
            }
          />
          <Screen
            name="PauseForm"
            getComponent={() => require('../screens/PauseFormScreen').default}
          />
          <Screen
            name="PhotoViewer"
            getComponent={() => require('../screens/PhotoViewerScreen').default}
          />
          <Screen
            name="Import"
            getComponent={() => require('../screens/ImportScreen').default}
          />
          <Screen
            name="Language"
            getComponent={() => require('../screens/LanguageScreen').default}
          />
          <Screen
            name="About"
            getComponent={() => require('../screens/AboutScreen').default}
          />
        </Group>
      </Navigator>
    </NavigationContainer>
  );
};

export default memo(RootStack);
