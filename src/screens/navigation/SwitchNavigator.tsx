import { changeScreens } from '../changes/routes';
import { areaFormScreens } from '../configure/areaGroups';
import { ConfigAreaScreen } from '../configure/ConfigAreaScreen';
import { healthScreens } from '../health/routes';
import { interfaceScreens } from '../interfaces/routes';
import { tableScreens } from '../tables/routes';
import { VlansScreen } from '../vlans/VlansScreen';
import { AppStack } from './AppStack';
import type { ScreenComponents } from './routeParams';
import { SwitchTabs } from './SwitchTabs';

const screens: ScreenComponents = {
  SwitchTabs,
  Vlans: VlansScreen,
  ConfigArea: ConfigAreaScreen,
  ...interfaceScreens,
  ...tableScreens,
  ...healthScreens,
  ...areaFormScreens,
  ...changeScreens,
};

export function SwitchNavigator() {
  return <AppStack initialRouteName="SwitchTabs" screens={screens} />;
}
