import { encodeKeys, NATIVE_PATH } from '../../drivers/iosxe/paths';
import type { IosxeRelease } from '../../drivers/iosxe/release';
import type { RestconfWrite } from '../../drivers/operation';
import type { IosxePlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { type Leaves, nestLeaves } from '../shared/iosxe/leaves';
import { EMPTY_LEAF, planMerge, planNativeMerge } from '../shared/iosxe/planning';
import { listEntryChanges } from '../shared/policyEntries';
import { readReferencingNodes } from '../shared/policyReferences';
import { type ClauseStep, listClauseSteps, splitWords } from './clauses';
import { CLAUSE_NODES, ENTRY_LIST, getAdditivePath, getClausePath } from './iosxeModel';
import { parseIosxeRouteMaps } from './iosxeReading';
import { createRouteMapConfig, type RouteMapConfig, type RouteMapEntry } from './schema';

function getStepLeaves({ clauseId, value }: ClauseStep, release: IosxeRelease): Leaves {
  const path = getClausePath(clauseId, release);
  const isAdditive = clauseId === 'setCommunities' && value.endsWith(' additive');
  const words = splitWords(value).slice(0, isAdditive ? -1 : undefined);
  const encodings = {
    number: Number(value),
    string: value,
    numberList: words.map(Number),
    stringList: words,
  };
  return {
    [path]: encodings[CLAUSE_NODES[clauseId].encoding],
    ...(isAdditive && { [getAdditivePath(path)]: EMPTY_LEAF }),
  };
}

/** RESTCONF addresses a leaf-list by its items. `additive` goes first, because it cannot exist without them. */
function listDeletionPaths(leaves: Leaves): string[] {
  return Object.entries(leaves)
    .reverse()
    .flatMap(([path, value]) =>
      Array.isArray(value) && value !== EMPTY_LEAF
        ? value.map((item) => `${path}=${encodeKeys(String(item))}`)
        : path,
    );
}

function getDescriptionLeaves(description: string | null): Leaves {
  return { descriptions: description && [{ 'description-leaf': description }] };
}

/** One request, so that the entry is never without its match clauses. */
function planCreation(
  name: string,
  sequence: number,
  entry: RouteMapEntry,
  release: IosxeRelease,
): RestconfWrite {
  const leaves: Leaves = {
    seq_no: sequence,
    operation: entry.action,
    ...getDescriptionLeaves(entry.description),
  };
  for (const step of listClauseSteps({}, entry.clauses)) Object.assign(leaves, getStepLeaves(step, release));
  return planNativeMerge(`${NATIVE_PATH}/route-map`, [{ name, [ENTRY_LIST]: [nestLeaves(leaves)] }]);
}

function planEntry(
  name: string,
  { key, before, after }: ObjectChange<RouteMapEntry>,
  release: IosxeRelease,
): RestconfWrite[] {
  const entryPath = `${NATIVE_PATH}/route-map=${encodeKeys(name)}/${ENTRY_LIST}=${encodeKeys(key)}`;
  if (!after) return [{ method: 'DELETE', path: entryPath }];
  if (!before) return [planCreation(name, Number(key), after, release)];

  const writes: RestconfWrite[] = [];
  const mergeLeaves = (leaves: Leaves) =>
    writes.push(planMerge(entryPath, { seq_no: Number(key), ...leaves }));
  const deleteNode = (path: string) => writes.push({ method: 'DELETE', path: `${entryPath}/${path}` });

  for (const step of listClauseSteps(before.clauses, after.clauses)) {
    // This clause is a single leaf, so its new value has already replaced the old one.
    const isReplaced = step.clauseId === 'matchIpv6PrefixList' && after.clauses.matchIpv6PrefixList;
    if (step.type === 'add') mergeLeaves(getStepLeaves(step, release));
    else if (!isReplaced) listDeletionPaths(getStepLeaves(step, release)).forEach(deleteNode);
  }
  if (before.action !== after.action) mergeLeaves({ operation: after.action });
  if (before.description !== after.description) {
    if (before.description) deleteNode(`descriptions=${encodeKeys(before.description)}`);
    if (after.description) mergeLeaves(getDescriptionLeaves(after.description));
  }
  return writes;
}

export const iosxeRouteMapPlanner: IosxePlanner<RouteMapConfig> = {
  async readConfig(reader) {
    const [release, { native, outline }] = await Promise.all([
      reader.getRelease(),
      readReferencingNodes(reader),
    ]);
    return createRouteMapConfig(parseIosxeRouteMaps(native['route-map'], release), outline);
  },

  planChange(currentConfig, desiredConfig, release) {
    return listObjectChanges(currentConfig.routeMaps, desiredConfig.routeMaps).flatMap(
      (change): RestconfWrite[] =>
        change.after
          ? listEntryChanges(change).flatMap((entryChange) => planEntry(change.key, entryChange, release))
          : [{ method: 'DELETE', path: `${NATIVE_PATH}/route-map=${encodeKeys(change.key)}` }],
    );
  },
};
