import type { ScreenComponents } from '../navigation/routeParams';

export const healthScreens: ScreenComponents = {};
