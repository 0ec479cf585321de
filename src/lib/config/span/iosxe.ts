import { encodeKeys } from '../../drivers/iosxe/paths';
import { VLAN_CONFIG_PATH } from '../../drivers/iosxe/readPaths';
import type { IosxeRelease } from '../../drivers/iosxe/release';
import type { RestconfWrite } from '../../drivers/operation';
import { abbreviateInterfaceName } from '../../model/interfaceName';
import { subtractVlanIds } from '../../model/vlanList';
import type { IosxePlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { planEmptyLeaf, planNode, planPut } from '../shared/iosxe/planning';
import { hasSourceVlanList, readIosxeSpan, SESSION_LIST_PATH } from './iosxeReading';
import type { SpanConfig, SpanSession } from './schema';

/** Ports have their short names, as in the running configuration. */
function createSourceNode(
  { type, sourcePorts, sourceVlans, remoteVlanId }: SpanSession,
  release: IosxeRelease,
): object | null {
  if (type === 'rspanDestination') return { remote: { vlan: remoteVlanId } };
  const ports = Object.entries(sourcePorts).map(([name, direction]) => ({
    name: abbreviateInterfaceName(name),
    direction,
  }));
  if (ports.length > 0) return { interface: ports };
  const vlans = Object.entries(sourceVlans).map(([vlanId, direction]) => ({
    vlan: Number(vlanId),
    direction,
  }));
  if (vlans.length === 0) return null;
  return hasSourceVlanList(release)
    ? { 'vlan-list': vlans.map(({ vlan, direction }) => ({ vlan_set: vlan, direction_set: direction })) }
    : { vlan: vlans[0] };
}

function createSessionNode(sessionId: string, session: SpanSession, release: IosxeRelease): object {
  const destination =
    session.type === 'rspanSource'
      ? { remote: { vlan: session.remoteVlanId } }
      : { interface: session.destinationPortNames.map((name) => ({ name: abbreviateInterfaceName(name) })) };
  return { id: Number(sessionId), destination, source: createSourceNode(session, release) ?? {} };
}

/** IOS refuses a VLAN source while a port source exists, and the reverse. */
function changesSourceKind(before: SpanSession, after: SpanSession): boolean {
  const hasPorts = ({ sourcePorts }: SpanSession) => Object.keys(sourcePorts).length > 0;
  return hasPorts(before) !== hasPorts(after);
}

/**
 * Entries are edited one by one, because they can have options that the form does not model. A range can only be
 * deleted whole, so its remaining ports are added again with those options.
 */
function planDestinations(
  sessionPath: string,
  currentNames: string[],
  desiredNames: string[],
  { destinationNodes }: SpanConfig['context'],
): RestconfWrite[] {
  const getCurrentKey = (name: string) =>
    String(destinationNodes[name]?.name ?? abbreviateInterfaceName(name));
  const getEntryPath = (key: string) => `${sessionPath}/destination/interface=${encodeKeys(key)}`;
  const deletedKeys = new Set(currentNames.filter((name) => !desiredNames.includes(name)).map(getCurrentKey));
  const addedNodes = desiredNames
    .filter((name) => !currentNames.includes(name) || deletedKeys.has(getCurrentKey(name)))
    .map((name) => ({ ...destinationNodes[name], name: abbreviateInterfaceName(name) }));
  return [
    ...Array.from(deletedKeys, (key): RestconfWrite => ({ method: 'DELETE', path: getEntryPath(key) })),
    ...addedNodes.map((node) => planPut(getEntryPath(node.name), node)),
  ];
}

function planSession(
  { key, before, after }: ObjectChange<SpanSession>,
  context: SpanConfig['context'],
  release: IosxeRelease,
): RestconfWrite[] {
  const path = `${SESSION_LIST_PATH}=${encodeKeys(key)}`;
  if (!before || before.type !== after?.type) {
    return [
      ...planNode(path, before ?? null, null),
      ...planNode(path, null, after ? createSessionNode(key, after, release) : null),
    ];
  }

  const currentSource = createSourceNode(before, release);
  const keptSource = changesSourceKind(before, after) ? null : currentSource;
  return [
    ...planNode(`${path}/source`, currentSource, keptSource),
    ...planNode(`${path}/source`, keptSource, createSourceNode(after, release)),
    ...planDestinations(path, before.destinationPortNames, after.destinationPortNames, context),
    ...(after.type === 'rspanSource'
      ? planNode(`${path}/destination/remote/vlan`, before.remoteVlanId, after.remoteVlanId)
      : []),
  ];
}

function planRemoteSpan(vlanIds: number[], isSet: boolean): RestconfWrite[] {
  return vlanIds.flatMap((vlanId) =>
    planEmptyLeaf(`${VLAN_CONFIG_PATH}=${vlanId}/remote-span`, !isSet, isSet),
  );
}

export const iosxeSpanPlanner: IosxePlanner<SpanConfig> = {
  readConfig: readIosxeSpan,

  planChange({ sessions, settings, context }, desiredConfig, release) {
    const desiredVlanIds = desiredConfig.settings.remoteVlanIds;
    return [
      ...planRemoteSpan(subtractVlanIds(desiredVlanIds, settings.remoteVlanIds), true),
      ...listObjectChanges(sessions, desiredConfig.sessions).flatMap((change) =>
        planSession(change, context, release),
      ),
      ...planRemoteSpan(subtractVlanIds(settings.remoteVlanIds, desiredVlanIds), false),
    ];
  },
};
