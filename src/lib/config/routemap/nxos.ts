import { type ConfigNode, findValue, matchNodes } from '../../drivers/nxos/configTree';
import type { CliCommand } from '../../drivers/operation';
import type { NxosPlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { indentLines } from '../shared/commandText';
import { listEntryChanges, readPolicyAction } from '../shared/policyEntries';
import {
  CLAUSE_IDS,
  CLAUSE_SYNTAXES,
  type ClauseId,
  type Clauses,
  formatClauseValue,
  listClauseSteps,
  splitWords,
} from './clauses';
import { createRouteMapConfig, type RouteMap, type RouteMapConfig, type RouteMapEntry } from './schema';

function findClauseId(line: string): ClauseId | undefined {
  return CLAUSE_IDS.find((id) => line.startsWith(`${CLAUSE_SYNTAXES[id].keywords} `));
}

function parseEntry(action: string | undefined, nodes: ConfigNode[]): RouteMapEntry {
  const lines = nodes.map(({ line }) => ({ line, clauseId: findClauseId(line) }));
  const clauses: Clauses = {};
  const readOnlyClauseIds: ClauseId[] = [];
  for (const id of CLAUSE_IDS) {
    const { keywords, valuePattern } = CLAUSE_SYNTAXES[id];
    const words = lines.flatMap(({ line, clauseId }) =>
      clauseId === id ? splitWords(line.slice(keywords.length)) : [],
    );
    const value = formatClauseValue(id, words);
    if (valuePattern.test(value)) clauses[id] = value;
    else if (value) readOnlyClauseIds.push(id);
  }
  return {
    action: readPolicyAction(action),
    description: findValue(nodes, 'description'),
    clauses,
    readOnlyClauseIds,
    unmodelledLines: lines
      .filter(({ line, clauseId }) => (clauseId ? !clauses[clauseId] : !line.startsWith('description ')))
      .map(({ line }) => line),
  };
}

export function parseNxosRouteMaps(runningConfig: ConfigNode[]): RouteMapConfig {
  const routeMaps = new Map<string, RouteMap>();
  for (const { groups, children } of matchNodes(runningConfig, /^route-map (\S+) (permit|deny) (\d+)$/)) {
    const [name = '', action, sequence = ''] = groups;
    const routeMap = routeMaps.get(name) ?? { name, entries: {} };
    routeMap.entries[sequence] = parseEntry(action, children);
    routeMaps.set(name, routeMap);
  }
  return createRouteMapConfig([...routeMaps.values()], runningConfig);
}

function planDescription(before: string | null, after: string | null): CliCommand[] {
  if (before === after) return [];
  return [after ? `description ${after}` : `no description ${before}`];
}

function planEntry(
  name: string,
  { key: sequence, before, after }: ObjectChange<RouteMapEntry>,
): CliCommand[] {
  if (!after) return before ? [`no route-map ${name} ${before.action} ${sequence}`] : [];
  const clauseCommands = listClauseSteps(before?.clauses ?? {}, after.clauses).map(
    ({ type, clauseId, value }) =>
      `${type === 'remove' ? 'no ' : ''}${CLAUSE_SYNTAXES[clauseId].keywords} ${value}`,
  );
  return [
    `route-map ${name} ${after.action} ${sequence}`,
    ...indentLines([...clauseCommands, ...planDescription(before?.description ?? null, after.description)]),
  ];
}

export const nxosRouteMapPlanner: NxosPlanner<RouteMapConfig> = {
  readConfig: async (reader) => parseNxosRouteMaps(await reader.readRunningConfig()),

  planChange(currentConfig, desiredConfig) {
    return listObjectChanges(currentConfig.routeMaps, desiredConfig.routeMaps).flatMap((change) =>
      change.after
        ? listEntryChanges(change).flatMap((entryChange) => planEntry(change.key, entryChange))
        : [`no route-map ${change.key}`],
    );
  },
};
