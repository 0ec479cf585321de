import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import Gauge from 'lucide-react-native/icons/gauge';
import History from 'lucide-react-native/icons/history';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { createTabBarIcon, useTabBarOptions } from '../../components/tabBar';
import { useChangeRecovery } from '../../hooks/useChangeRecords';
import { ChangesScreen } from '../changes/ChangesScreen';
import { ConfigureScreen } from '../configure/ConfigureScreen';
import { DashboardScreen } from '../dashboard/DashboardScreen';
import { InterfacesScreen } from '../interfaces/InterfacesScreen';
import type { SwitchTabParams } from './routeParams';

const Tabs = createBottomTabNavigator<SwitchTabParams>();

export function SwitchTabs() {
  const { t } = useTranslation();
  useChangeRecovery();
  return (
    <Tabs.Navigator screenOptions={useTabBarOptions()} backBehavior="none">
      <Tabs.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={{ title: t('dashboard.title'), tabBarIcon: createTabBarIcon(Gauge) }}
      />
      <Tabs.Screen
        name="Interfaces"
        component={InterfacesScreen}
        options={{ title: t('interfaces.title'), tabBarIcon: createTabBarIcon(EthernetPort) }}
      />
      <Tabs.Screen
        name="Configure"
        component={ConfigureScreen}
        options={{ title: t('configure.title'), tabBarIcon: createTabBarIcon(SlidersHorizontal) }}
      />
      <Tabs.Screen
        name="Changes"
        component={ChangesScreen}
        options={{ title: t('changes.title'), tabBarIcon: createTabBarIcon(History) }}
      />
    </Tabs.Navigator>
  );
}
