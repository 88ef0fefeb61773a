import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { memo, useMemo } from 'react';
import { layout } from '../components/Row';
import { PALETTES } from '../config/palette';
import { useSurroundings } from '../hooks/surroundings';
import AboutScreen from '../screens/AboutScreen';
import AdjustmentFormScreen from '../screens/AdjustmentFormScreen';
import BookingFormScreen from '../screens/BookingFormScreen';
import CardDetailScreen from '../screens/CardDetailScreen';
import CardFormScreen from '../screens/CardFormScreen';
import ImportScreen from '../screens/ImportScreen';
import LanguageScreen from '../screens/LanguageScreen';
import PauseFormScreen from '../screens/PauseFormScreen';
import PhotoViewerScreen from '../screens/PhotoViewerScreen';
import TopUpFormScreen from '../screens/TopUpFormScreen';
import VisitFormScreen from '../screens/VisitFormScreen';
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
            getComponent={() => CardDetailScreen}
          />
          <Screen name="CardForm" getComponent={() => CardFormScreen} />
          <Screen name="TopUpForm" getComponent={() => TopUpFormScreen} />
          <Screen name="VisitForm" getComponent={() => VisitFormScreen} />
          <Screen name="BookingForm" getComponent={() => BookingFormScreen} />
          <Screen
            name="AdjustmentForm"
            getComponent={() => AdjustmentFormScreen}
          />
          <Screen name="PauseForm" getComponent={() => PauseFormScreen} />
          <Screen name="PhotoViewer" getComponent={() => PhotoViewerScreen} />
          <Screen name="Import" getComponent={() => ImportScreen} />
          <Screen name="Language" getComponent={() => LanguageScreen} />
          <Screen name="About" getComponent={() => AboutScreen} />
        </Group>
      </Navigator>
    </NavigationContainer>
  );
};

export default memo(RootStack);
