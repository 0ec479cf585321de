import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Radar from 'lucide-react-native/icons/radar';
import Server from 'lucide-react-native/icons/server';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { createTabBarIcon, useTabBarOptions } from '../../components/tabBar';
import { FindScreen } from '../find/FindScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { SwitchListScreen } from '../switches/SwitchListScreen';
import { useLinkUrls } from '../sync/useLinkUrls';
import type { HomeTabParams } from './routeParams';

const Tabs = createBottomTabNavigator<HomeTabParams>();

export function HomeTabs() {
  const { t } = useTranslation();
  useLinkUrls();
  return (
    <Tabs.Navigator screenOptions={useTabBarOptions()}>
      <Tabs.Screen
        name="Switches"
        component={SwitchListScreen}
        options={{ title: t('switches.title'), tabBarIcon: createTabBarIcon(Server) }}
      />
      <Tabs.Screen
        name="Find"
        component={FindScreen}
        options={{ title: t('find.tab'), tabBarIcon: createTabBarIcon(Radar) }}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('settings.title'), tabBarIcon: createTabBarIcon(Settings) }}
      />
    </Tabs.Navigator>
  );
}
