import type { ConfigNode } from '../../drivers/nxos/configTree';
import { getObject, removeObject, setObject } from '../objectChanges';
import { type PolicyAction, removePolicyEntry, type RoutingPolicy } from '../shared/policyEntries';
import { findPolicyReferences, type PolicyReference } from '../shared/policyReferences';
import { type ClauseId, type Clauses, formatClauseLines } from './clauses';

export interface RouteMapEntry {
  action: PolicyAction;
  description: string | null;
  clauses: Clauses;
  unmodelledLines: string[];
  /** Clauses whose value is among `unmodelledLines`, such as `set metric +10`. The form must not overwrite them. */
  readOnlyClauseIds: ClauseId[];
}

export type RouteMap = RoutingPolicy<RouteMapEntry>;

export interface RouteMapConfig {
  /** Keyed by name. */
  routeMaps: Record<string, RouteMap>;
  context: { references: PolicyReference[] };
}

export interface RouteMapEntryValues extends Pick<RouteMapEntry, 'action' | 'description' | 'clauses'> {
  name: string;
  sequence: number;
}

/** Also `import map`, `table-map` and PIM's `jp-policy`. QoS has maps and policies of its own. */
const REFERENCE_PATTERN =
  /(?:^| )(?!class-map|policy-map|service-policy)(?:[\w-]*map(?:-name)?|\S+-policy) (.+)/;

export function createRouteMapConfig(routeMaps: RouteMap[], rootNodes: ConfigNode[]): RouteMapConfig {
  return {
    routeMaps: Object.fromEntries(routeMaps.map((routeMap) => [routeMap.name, routeMap])),
    context: { references: findPolicyReferences(rootNodes, REFERENCE_PATTERN) },
  };
}

export function listEntryLines({ clauses, unmodelledLines }: RouteMapEntry): string[] {
  return [...formatClauseLines(clauses), ...unmodelledLines];
}

export function matchesEveryRoute(entry: RouteMapEntry): boolean {
  return !listEntryLines(entry).some((line) => line.startsWith('match'));
}

export function setRouteMapEntry(
  config: RouteMapConfig,
  { name, sequence, ...settings }: RouteMapEntryValues,
): RouteMapConfig {
  const routeMap = getObject(config.routeMaps, name) ?? { name, entries: {} };
  const entry = { unmodelledLines: [], readOnlyClauseIds: [], ...routeMap.entries[sequence], ...settings };
  return setObject(config, 'routeMaps', name, setObject(routeMap, 'entries', String(sequence), entry));
}

export function removeRouteMapEntry(
  config: RouteMapConfig,
  routeMap: RouteMap,
  sequence: number,
): RouteMapConfig {
  const editedMap = removePolicyEntry(routeMap, sequence);
  return editedMap
    ? setObject(config, 'routeMaps', routeMap.name, editedMap)
    : removeObject(config, 'routeMaps', routeMap.name);
}
