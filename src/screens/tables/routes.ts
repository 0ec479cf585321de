import type { ScreenComponents } from '../navigation/routeParams';

export const tableScreens: ScreenComponents = {};
