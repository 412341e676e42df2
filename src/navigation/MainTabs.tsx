import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui/Icon';
import { useNoticeTaps } from '../hooks/useNoticeTaps';
import { HomeScreen } from '../screens/HomeScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TripsScreen } from '../screens/TripsScreen';
import { useTheme } from '../theme/ThemeContext';
import type { TabRoutes } from '../types/routes';

const Tabs = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 60;

function tab(title: string, icon: 'home' | 'map' | 'settings'): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) =>
      focused ? <Icon name={icon} /> : <Icon name={`${icon}-outline`} colour="muted" />,
  };
}

export function MainTabs(): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { bottom } = useSafeAreaInsets();
  useNoticeTaps();

  return (
    <Tabs.Navigator
      screenOptions={{
        tabBarActiveTintColor: colours.primary,
        tabBarInactiveTintColor: colours.muted,
        tabBarLabelStyle: { fontSize: 13, fontWeight: '600' },
        tabBarStyle: {
          backgroundColor: colours.card,
          borderColor: colours.line,
          height: BAR_HEIGHT + bottom,
        },
      }}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={{ ...tab(t('home.title'), 'home'), headerTitle: t('appName') }}
      />
      <Tabs.Screen name="Trips" component={TripsScreen} options={tab(t('history.title'), 'map')} />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(t('settings.title'), 'settings')}
      />
    </Tabs.Navigator>
  );
}
