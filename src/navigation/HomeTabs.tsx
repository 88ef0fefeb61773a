import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import type { IconName } from '../config/icons';
import { TYPE } from '../config/typography';
import { usePalette } from '../hooks/surroundings';
import { useNotificationTaps } from '../hooks/useNotificationTaps';
import CardsScreen from '../screens/CardsScreen';
import type { TabRoutes } from '../types/routes';
import { whileInView } from './whileInView';

const Tab = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 58;

const ICONS: Record<keyof TabRoutes, IconName> = {
  Cards: 'credit-card',
  Bookings: 'calendar',
  Stats: 'bar-chart-2',
  Settings: 'settings',
};

const iconOf =
  (tab: keyof TabRoutes) =>
  ({ focused }: { focused: boolean }) => (
    <Icon name={ICONS[tab]} size={22} colour={focused ? 'brand' : 'quiet'} />
  );

const HomeTabs = () => {
  const { t } = useTranslation();
  const { quiet } = usePalette();
  const { bottom } = useSafeAreaInsets();
  useNotificationTaps();
  return (
    <Tab.Navigator
      screenLayout={whileInView}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarIcon: iconOf(route.name),
        tabBarInactiveTintColor: quiet,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        // The bar has a fixed height, as the system's own do.
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      })}
    >
      <Tab.Screen name="Cards" component={CardsScreen} />
      <Tab.Screen
        name="Bookings"
        getComponent={() => require('../screens/BookingsScreen').default}
      />
      <Tab.Screen
        name="Stats"
        getComponent={() => require('../screens/StatsScreen').default}
      />
      <Tab.Screen
        name="Settings"
        getComponent={() => require('../screens/SettingsScreen').default}
      />
    </Tab.Navigator>
  );
};

const styles = StyleSheet.create({ label: TYPE.caption });

export default HomeTabs;
