import type { ScreenComponents } from '../navigation/routeParams';

export type ChangeRouteParams = Record<never, never>;

export const changeScreens: ScreenComponents = {};
