import isEqual from 'fast-deep-equal';
import { encodeKeys, getInterfacePath } from '../../drivers/iosxe/paths';
import { INTERFACE_CONFIG_PATH } from '../../drivers/iosxe/readPaths';
import type { IosxeRelease } from '../../drivers/iosxe/release';
import type { RestconfWrite } from '../../drivers/operation';
import type { ReplyObject } from '../../drivers/replyValues';
import { splitIpPrefix } from '../../model/ipAddress';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import type { ObjectChange } from '../objectChanges';
import { type Leaves, nestLeaves } from '../shared/iosxe/leaves';
import { EMPTY_LEAF, planNode, planPatch } from '../shared/iosxe/planning';
import { encodeIpv4Address, encodeMergedNodes, encodeReplacedNodes } from './iosxeEncoding';
import { NODES } from './iosxeModel';
import {
  changesLayer,
  DEFAULT_SETTINGS,
  type InterfaceConfig,
  type InterfaceSettings,
  isVirtualInterface,
  ROUTING_DEFAULTS,
} from './schema';

type PlanningContext = Pick<InterfaceConfig['context'], 'details' | 'legacyVrfNames'>;

/** Merges nodes into any number of interfaces with one request, and creates those that do not exist. */
export function planInterfacePatch(patches: { name: string; nodes: Leaves }[]): RestconfWrite[] {
  const lists: Record<string, ReplyObject[]> = {};
  for (const { name, nodes } of patches) {
    const [listName = '', key = ''] = getInterfacePath(name)
      .slice(INTERFACE_CONFIG_PATH.length + 1)
      .split('=');
    const keyValue = /^\d+$/.test(key) ? Number(key) : decodeURIComponent(key);
    (lists[listName] ??= []).push(nestLeaves({ name: keyValue, ...nodes }));
  }
  return patches.length === 0 ? [] : [planPatch(INTERFACE_CONFIG_PATH, lists)];
}

export function planNodeDeletion(name: string, path: string): RestconfWrite {
  return { method: 'DELETE', path: `${getInterfacePath(name)}/${path}` };
}

function listRemovedPaths(before: Leaves, after: Leaves): string[] {
  return Object.keys(before).filter((path) => before[path] !== null && (after[path] ?? null) === null);
}

function pickChangedNodes(before: Leaves, after: Leaves): Leaves {
  return Object.fromEntries(
    Object.entries(after).filter(([path, value]) => value !== null && !isEqual(value, before[path])),
  );
}

function subtractAddresses(prefixes: string[], removedPrefixes: string[]): string[] {
  return prefixes.filter((prefix) => !removedPrefixes.includes(prefix));
}

function encodeVrf({ vrfName }: InterfaceSettings, { legacyVrfNames }: PlanningContext): Leaves {
  if (vrfName === DEFAULT_VRF_NAME) return {};
  return { [legacyVrfNames.includes(vrfName) ? NODES.legacyVrf : NODES.vrf]: vrfName };
}

function encodeAddedAddresses(before: InterfaceSettings, after: InterfaceSettings): Leaves {
  const lists = {
    [NODES.secondaryAddresses]: subtractAddresses(after.secondaryAddresses, before.secondaryAddresses).map(
      (prefix) => ({
        ...encodeIpv4Address(prefix),
        secondary: EMPTY_LEAF,
      }),
    ),
    [NODES.ipv6Addresses]: subtractAddresses(after.ipv6Addresses, before.ipv6Addresses).map((prefix) => ({
      prefix: prefix.toUpperCase(),
    })),
  };
  return Object.fromEntries(Object.entries(lists).filter(([, entries]) => entries.length > 0));
}

function listDeletedPaths(
  before: InterfaceSettings,
  after: InterfaceSettings,
  ipv6Keys: Record<string, string>,
  release: IosxeRelease,
): string[] {
  const paths = [
    ...subtractAddresses(before.secondaryAddresses, after.secondaryAddresses).map(
      (prefix) => `${NODES.secondaryAddresses}=${encodeKeys(splitIpPrefix(prefix).address)}`,
    ),
    ...subtractAddresses(before.ipv6Addresses, after.ipv6Addresses).map(
      (prefix) => `${NODES.ipv6Addresses}=${encodeKeys(ipv6Keys[prefix] ?? prefix)}`,
    ),
    ...listRemovedPaths(encodeMergedNodes(before), encodeMergedNodes(after)),
    // The parent of a VLAN list also holds its deprecated copy.
    ...listRemovedPaths(encodeReplacedNodes(before, release), encodeReplacedNodes(after, release)).map(
      (path) => (path.startsWith(NODES.allowedVlans) ? NODES.allowedVlans : path),
    ),
  ];
  // `no switchport` discards these itself. Deleting them first would briefly open the port to other VLANs.
  return paths.filter((path) => after.mode !== 'routed' || !path.startsWith('switchport-config'));
}

/** Sorts one interface's edits into the steps that IOS needs in order. */
function planSteps(
  name: string,
  before: InterfaceSettings,
  after: InterfaceSettings,
  context: PlanningContext,
  release: IosxeRelease,
) {
  // A change of VRF erases the addresses without telling the datastore, so they are deleted and sent again.
  const erasedSettings = before.vrfName === after.vrfName ? {} : ROUTING_DEFAULTS;
  const remaining = { ...before, ...erasedSettings };
  const [vrfBefore, vrfAfter] = [encodeVrf(before, context), encodeVrf(after, context)];
  return {
    name,
    deletedPaths: [
      ...listDeletedPaths(
        before,
        { ...after, ...erasedSettings },
        context.details[name]?.addressTexts ?? {},
        release,
      ),
      ...listRemovedPaths(vrfBefore, vrfAfter),
    ],
    layerNodes: changesLayer(before, after) ? { [NODES.isSwitchport]: after.mode !== 'routed' } : {},
    vrfNodes: pickChangedNodes(vrfBefore, vrfAfter),
    replacedNodes: pickChangedNodes(
      encodeReplacedNodes(before, release),
      encodeReplacedNodes(after, release),
    ),
    mergedNodes: {
      ...pickChangedNodes(encodeMergedNodes(remaining), encodeMergedNodes(after)),
      ...encodeAddedAddresses(remaining, after),
    },
  };
}

function getInitialSettings(name: string): InterfaceSettings {
  return { ...DEFAULT_SETTINGS, mode: isVirtualInterface(name) ? 'routed' : 'dynamic auto' };
}

export function planIosxeInterfaces(
  changes: ObjectChange<InterfaceSettings>[],
  context: PlanningContext,
  release: IosxeRelease,
): RestconfWrite[] {
  const plans = changes.flatMap(({ key, before = getInitialSettings(key), after }) =>
    after ? planSteps(key, before, after, context, release) : [],
  );
  const planStepPatch = (step: 'layerNodes' | 'vrfNodes' | 'mergedNodes') =>
    planInterfacePatch(
      plans
        .map((plan) => ({ name: plan.name, nodes: plan[step] }))
        .filter(({ nodes }) => Object.keys(nodes).length > 0),
    );
  const planDeletions = (isIncluded: (path: string) => boolean) =>
    plans.flatMap(({ name, deletedPaths }) =>
      deletedPaths.filter(isIncluded).map((path) => planNodeDeletion(name, path)),
    );

  return [
    ...changes
      .filter(({ after }) => !after)
      .map(({ key }): RestconfWrite => ({ method: 'DELETE', path: getInterfacePath(key) })),
    ...planInterfacePatch(
      changes.filter(({ before }) => !before).map(({ key }) => ({ name: key, nodes: {} })),
    ),
    ...planDeletions((path) => path !== NODES.shutdown),
    ...planStepPatch('layerNodes'),
    ...planStepPatch('vrfNodes'),
    // The VLAN list precedes the mode, so that a new trunk never carries every VLAN.
    ...plans.flatMap(({ name, replacedNodes }) =>
      Object.entries(replacedNodes).flatMap(([path, value]) =>
        planNode(`${getInterfacePath(name)}/${path}`, null, value),
      ),
    ),
    ...planStepPatch('mergedNodes'),
    ...planDeletions((path) => path === NODES.shutdown),
  ];
}
