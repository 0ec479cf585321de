import isEqual from 'fast-deep-equal';
import { t } from '../../i18n/i18n';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import { sortNaturally } from '../../model/naturalSort';
import type { ConfigArea } from '../ConfigArea';
import { formatChangeTitle, listObjectChanges, type ObjectChange } from '../objectChanges';
import { planMode } from '../shared/nxos/planning';
import { assessDiscardRoute, assessLoadSharing, assessNextHop, assessRemovedRoute } from './impactRules';
import { iosxeStaticRoutePlanner } from './iosxe';
import { formatRouteCommand, nxosStaticRoutePlanner } from './nxos';
import {
  getRouteKey,
  isSameDestination,
  losesNameOrTag,
  MAX_DISTANCE,
  type StaticRoute,
  type StaticRouteConfig,
} from './schema';

/** Removing a name is not a rename, because NX-OS must then remove the route and add it again. */
function isRename({ before, after }: ObjectChange<StaticRoute>): boolean {
  return Boolean(after?.name) && isEqual({ ...before, name: after?.name }, after);
}

/** A route with the highest distance is never installed, and one that loses its name or tag is entered anew. */
function withdrawsRoute({ before, after }: ObjectChange<StaticRoute>): boolean {
  if (!before || !after) return !after;
  return (
    (after.distance === MAX_DISTANCE && before.distance !== MAX_DISTANCE) || losesNameOrTag(before, after)
  );
}

function isAmbiguousPair(left: StaticRoute, right: StaticRoute): boolean {
  return (
    isSameDestination(left, right) &&
    left.interfaceName === right.interfaceName &&
    (left.nextHop === null) !== (right.nextHop === null)
  );
}

export const staticRouteArea: ConfigArea<StaticRouteConfig> = {
  id: 'staticroute',
  nxos: nxosStaticRoutePlanner,
  iosxe: iosxeStaticRoutePlanner,

  formatConfig(config) {
    const routes = sortNaturally(Object.values(config.routes), getRouteKey);
    return [...new Set(routes.map(({ vrfName }) => vrfName))].flatMap((vrfName) => {
      const lines = routes.filter((route) => route.vrfName === vrfName).map(formatRouteCommand);
      return vrfName === DEFAULT_VRF_NAME ? lines : planMode(`vrf ${vrfName}`, lines);
    });
  },

  describeChange(currentConfig, desiredConfig) {
    const changes = listObjectChanges(currentConfig.routes, desiredConfig.routes);
    const objectName = [...new Set(changes.map(({ before, after }) => (before ?? after)?.prefix))].join(', ');
    return {
      title: formatChangeTitle(changes, t('routingAreas.staticRoute.objectName', { prefix: objectName })),
      objectName,
      isDestructive: changes.some(withdrawsRoute),
      scope: {
        routes: changes
          .filter((change) => !isRename(change))
          .flatMap(({ before, after }) => before ?? after ?? [])
          .map(({ vrfName, prefix }) => ({ vrfName, prefix })),
      },
    };
  },

  findRefusal({ routes }, desiredConfig) {
    const desiredRoutes = Object.values(desiredConfig.routes);
    const isAmbiguous = listObjectChanges(routes, desiredConfig.routes).some(
      ({ before, after }) => !before && after && desiredRoutes.some((route) => isAmbiguousPair(route, after)),
    );
    return isAmbiguous ? t('routingAreas.staticRoute.refusal.sameInterface') : null;
  },

  assessImpact({ routes }, desiredConfig, liveState) {
    const desiredRoutes = Object.values(desiredConfig.routes);
    return listObjectChanges(routes, desiredConfig.routes).flatMap(({ before, after }) => {
      if (!after) return before ? assessRemovedRoute(before, desiredRoutes) : [];
      if (before?.distance === after.distance) return [];
      return [
        ...assessDiscardRoute(after),
        ...assessLoadSharing(after, desiredRoutes),
        ...assessNextHop(after, liveState),
      ];
    });
  },
};
