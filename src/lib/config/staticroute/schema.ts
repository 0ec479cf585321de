import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { getAddressFamily, getNetworkPrefix, isAddressInPrefix } from '../../model/ipAddress';
import type { AddressFamily } from '../../model/layer3';
import {
  createIntegerSchema,
  createIpAddressSchema,
  createIpPrefixSchema,
  createOptionalSchema,
  createWordSchema,
} from '../../validation/fieldSchemas';
import { reportFieldErrors } from '../../validation/reportFieldErrors';
import { removeObject, setObject } from '../objectChanges';
import { joinKeywords } from '../shared/commandText';

export const DISCARD_INTERFACE_NAME = 'Null0';
export const DEFAULT_DISTANCE = 1;
export const MAX_DISTANCE = 255;
export const FAMILY_KEYWORDS: Record<AddressFamily, string> = { ipv4: 'ip', ipv6: 'ipv6' };

/** One next hop of one prefix. It has an interface, an address or both. */
export interface StaticRoute {
  vrfName: string;
  prefix: string;
  interfaceName: string | null;
  nextHop: string | null;
  distance: number;
  name: string | null;
  tag: number | null;
  /** Options that the form keeps but does not edit, such as `track 1`. */
  unmodelledLines: string[];
}

export type RoutePath = Pick<StaticRoute, 'vrfName' | 'prefix' | 'interfaceName' | 'nextHop'>;

export interface StaticRouteConfig {
  /** Keyed by getRouteKey. */
  routes: Record<string, StaticRoute>;
  context: {
    /** IOS-XE: the forwarding entry of each route, with its list keys spelled as the switch spells them. */
    forwardingPaths: Record<string, string>;
  };
}

export function getRouteKey({ vrfName, prefix, interfaceName, nextHop }: RoutePath): string {
  return joinKeywords(vrfName, prefix, interfaceName, nextHop);
}

export function indexRoutes(routes: StaticRoute[]): StaticRouteConfig['routes'] {
  return Object.fromEntries(routes.map((route) => [getRouteKey(route), route]));
}

export function isSameDestination(left: RoutePath, right: RoutePath): boolean {
  return left.vrfName === right.vrfName && left.prefix === right.prefix;
}

export function losesNameOrTag(before: StaticRoute, after: StaticRoute): boolean {
  return Boolean((before.name && !after.name) || (before.tag && !after.tag));
}

/** Host bits are refused, because either the address or the length is mistyped. */
export function createNetworkPrefixSchema(family?: AddressFamily) {
  return createIpPrefixSchema(family).superRefine((prefix, context) => {
    const network = getNetworkPrefix(prefix);
    if (network !== prefix) context.addIssue(t('routingAreas.staticRoute.form.hostBits', { network }));
  });
}

function findNextHopError({ prefix, interfaceName, nextHop }: RoutePath): string | false {
  if (!nextHop) return !interfaceName && t('routingAreas.staticRoute.form.nextHopRequired');
  if (interfaceName === DISCARD_INTERFACE_NAME) return t('routingAreas.staticRoute.form.discardHasNextHop');
  if (getAddressFamily(nextHop) !== getAddressFamily(prefix))
    return t('routingAreas.staticRoute.form.otherFamily');
  return (
    !interfaceName && isAddressInPrefix(nextHop, 'fe80::/10') && t('routingAreas.staticRoute.form.linkLocal')
  );
}

/** `editedKey` is undefined for a new route. */
export function createStaticRouteFormSchema({ routes }: StaticRouteConfig, editedKey: string | undefined) {
  return z
    .object({
      vrfName: createWordSchema(32),
      prefix: createNetworkPrefixSchema(),
      interfaceName: createOptionalSchema(createWordSchema(64)),
      nextHop: createOptionalSchema(createIpAddressSchema()),
      distance: createOptionalSchema(createIntegerSchema(1, MAX_DISTANCE)).transform(
        (value) => value ?? DEFAULT_DISTANCE,
      ),
      name: createOptionalSchema(createWordSchema(50)),
      tag: createOptionalSchema(createIntegerSchema(1, 4294967295)),
    })
    .transform(
      reportFieldErrors((route) => ({
        prefix:
          getRouteKey(route) !== editedKey &&
          getRouteKey(route) in routes &&
          t('routingAreas.staticRoute.form.exists'),
        nextHop: findNextHopError(route),
      })),
    );
}

/** A different destination or next hop replaces the edited route. */
export function setStaticRoute(
  config: StaticRouteConfig,
  values: Omit<StaticRoute, 'unmodelledLines'>,
  editedKey?: string,
): StaticRouteConfig {
  const key = getRouteKey(values);
  const unmodelledLines = config.routes[key]?.unmodelledLines ?? [];
  return setObject(removeObject(config, 'routes', editedKey ?? key), 'routes', key, {
    ...values,
    unmodelledLines,
  });
}
