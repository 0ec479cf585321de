import type { ScreenComponents } from '../navigation/routeParams';
import { InterfaceDetailScreen } from './detail/InterfaceDetailScreen';
import { FrontPanelScreen } from './frontPanel/FrontPanelScreen';

export const interfaceScreens: ScreenComponents = {
  InterfaceDetail: InterfaceDetailScreen,
  FrontPanel: FrontPanelScreen,
};
