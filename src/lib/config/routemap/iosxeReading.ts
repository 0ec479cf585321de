import { requireNumber, requireString } from '../../drivers/iosxe/parsers/leafValues';
import type { IosxeRelease } from '../../drivers/iosxe/release';
import { readRows, readString, readStrings, type ReplyObject } from '../../drivers/replyValues';
import { formatUnmodelledLeaves, getLeaf } from '../shared/iosxe/leaves';
import { readPolicyAction } from '../shared/policyEntries';
import {
  CLAUSE_IDS,
  CLAUSE_SYNTAXES,
  type ClauseId,
  type Clauses,
  formatClauseValue,
  splitWords,
} from './clauses';
import {
  CLAUSE_NODES,
  DEPRECATED_COMMUNITIES_PATH,
  ENTRY_LIST,
  getAdditivePath,
  getClausePath,
} from './iosxeModel';
import type { RouteMap, RouteMapEntry } from './schema';

/** A reply can hold both a deprecated node and its replacement. The one that this release writes has priority. */
function readClause(
  row: ReplyObject,
  clauseId: ClauseId,
  release: IosxeRelease,
): { value: string; paths: string[] } {
  const { path, legacy } = CLAUSE_NODES[clauseId];
  const valuePaths = [getClausePath(clauseId, release), path, legacy?.path ?? path];
  const additivePaths = clauseId === 'setCommunities' ? valuePaths.map(getAdditivePath) : [];
  const leaf = valuePaths.map((valuePath) => getLeaf(row, valuePath)).find((value) => value !== undefined);
  const words = readStrings(leaf).flatMap((text) => splitWords(text));
  if (additivePaths.some((additivePath) => getLeaf(row, additivePath))) words.push('additive');
  return { value: formatClauseValue(clauseId, words), paths: [...valuePaths, ...additivePaths] };
}

function parseEntry(row: ReplyObject, release: IosxeRelease): RouteMapEntry {
  const clauses: Clauses = {};
  const readOnlyClauseIds: ClauseId[] = [];
  const modelledPaths = ['seq_no', 'operation', 'description', 'descriptions'];
  for (const id of CLAUSE_IDS) {
    const { value, paths } = readClause(row, id, release);
    const hasOtherForm = CLAUSE_NODES[id].otherFormPaths?.some((path) => getLeaf(row, path) !== undefined);
    if (!hasOtherForm && CLAUSE_SYNTAXES[id].valuePattern.test(value)) {
      clauses[id] = value;
      modelledPaths.push(...paths);
    } else if (hasOtherForm || value) {
      readOnlyClauseIds.push(id);
    }
  }
  if (clauses.setCommunities) modelledPaths.push(DEPRECATED_COMMUNITIES_PATH);

  const [description = readString(row.description), ...otherDescriptions] = readRows(
    row.descriptions,
    'descriptions',
  ).map((entry) => requireString(entry['description-leaf'], 'description-leaf'));
  return {
    action: readPolicyAction(row.operation),
    description,
    clauses,
    readOnlyClauseIds,
    unmodelledLines: [
      ...otherDescriptions.map((text) => `description ${text}`),
      ...formatUnmodelledLeaves(row, modelledPaths),
    ],
  };
}

export function parseIosxeRouteMaps(routeMapRows: unknown, release: IosxeRelease): RouteMap[] {
  return readRows(routeMapRows, 'route-map').map((routeMap) => ({
    name: requireString(routeMap.name, 'route-map/name'),
    entries: Object.fromEntries(
      readRows(routeMap[ENTRY_LIST], ENTRY_LIST).map((row) => [
        requireNumber(row.seq_no, 'seq_no'),
        parseEntry(row, release),
      ]),
    ),
  }));
}
