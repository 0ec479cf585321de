import type { ScreenComponents } from '../navigation/routeParams';

export const interfaceScreens: ScreenComponents = {};
