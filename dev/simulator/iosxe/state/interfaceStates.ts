import isDeepEqual from 'fast-deep-equal';
import { getInterfaceKind, type InterfaceKind } from '../../../../src/lib/model/interfaceName';
import { isVlanInList } from '../../../../src/lib/model/vlanList';
import type { Traffic } from '../../counters';
import type { LinkDefinition } from '../../SwitchDefinition';
import { getObject, getText, hasNode, type JsonObject } from '../datastore/json';
import type { DeviceState } from './DeviceState';
import {
  isLayer2Interface,
  isPoeDisabled,
  listInterfaceEntries,
  readAddresses,
  readChannelGroupId,
  readSwitchport,
  readVrfName,
  type Switchport,
} from './interfaceConfig';
import { listVlans } from './vlans';

export interface InterfaceState {
  name: string;
  kind: InterfaceKind;
  ifIndex: number;
  /** The interface's entry in the running configuration. */
  config: JsonObject;
  link: LinkDefinition | undefined;
  isShutdown: boolean;
  isUp: boolean;
  /** A cabled channel member that is down because its settings differ from the port-channel's. */
  isSuspended: boolean;
  /** Meaningful while the interface is up. */
  speedMbps: number;
  isHalfDuplex: boolean;
  /** Undefined while the interface is down. */
  traffic: Traffic | undefined;
  /** null on a layer 3 interface. */
  switchport: Switchport | null;
  /** The active VLANs that the port bridges now. A channel member has none; its port-channel does. */
  vlanIds: number[];
  channelGroupId: number | undefined;
  vrfName: string;
  addresses: string[];
}

const DEFAULT_SPEED_MBPS = 1000;

function readForcedSpeed(entry: JsonObject): number | undefined {
  const speedLeaf = Object.keys(getObject(entry, 'speed') ?? {}).find((name) => name.startsWith('value-'));
  return speedLeaf ? Number(speedLeaf.slice('value-'.length)) : undefined;
}

/** Port-channels and SVIs are provisionally up; they depend on the other interfaces. */
function deriveOwnState(
  state: DeviceState,
  name: string,
  config: JsonObject,
  ifIndex: number,
): InterfaceState {
  const kind = getInterfaceKind(name);
  const link = state.definition.interfaces.find((definition) => definition.name === name)?.link;
  const isShutdown = hasNode(config, 'shutdown');
  const speedMbps = readForcedSpeed(config) ?? link?.speedMbps ?? DEFAULT_SPEED_MBPS;
  const hasSignal =
    link !== undefined && speedMbps <= link.speedMbps && !(link.poeWatts && isPoeDisabled(config));
  const needsSignal = kind === 'physical' || kind === 'management';
  const duplex = getText(config, 'duplex') ?? 'auto';
  return {
    name,
    kind,
    ifIndex,
    config,
    link,
    isShutdown,
    isUp: !isShutdown && !state.errDisabledNames.has(name) && (hasSignal || !needsSignal),
    isSuspended: false,
    speedMbps,
    isHalfDuplex: duplex === 'auto' ? link?.isHalfDuplex === true : duplex === 'half',
    traffic: link,
    switchport: isLayer2Interface(name, config) ? readSwitchport(config) : null,
    vlanIds: [],
    channelGroupId: readChannelGroupId(config),
    vrfName: readVrfName(config),
    addresses: readAddresses(config),
  };
}

export function listInterfaces(state: DeviceState): InterfaceState[] {
  return [...state.interfaces.values()];
}

export function listChannelMembers(channel: InterfaceState, interfaces: InterfaceState[]): InterfaceState[] {
  return interfaces.filter(({ channelGroupId }) => channelGroupId === Number(channel.config.name));
}

function bundleMembers(channel: InterfaceState, members: InterfaceState[]): void {
  const traffic = { inBitsPerSecond: 0, outBitsPerSecond: 0 };
  let speedMbps = 0;
  for (const member of members) {
    member.isSuspended = member.isUp && !isDeepEqual(member.switchport, channel.switchport);
    member.isUp &&= !member.isSuspended && !channel.isShutdown;
    if (!member.isUp || !member.link) continue;
    speedMbps += member.speedMbps;
    traffic.inBitsPerSecond += member.link.inBitsPerSecond;
    traffic.outBitsPerSecond += member.link.outBitsPerSecond;
  }
  Object.assign(channel, { isUp: speedMbps > 0, speedMbps, traffic });
}

function isVlanCarried(
  { mode, allowedVlans, accessVlanId, voiceVlanId }: Switchport,
  vlanId: number,
): boolean {
  return mode === 'trunk'
    ? isVlanInList(vlanId, allowedVlans)
    : vlanId === accessVlanId || vlanId === voiceVlanId;
}

/** Derives each interface's state from `state.config` and the cabling. Existing interfaces keep their ifIndex. */
export function deriveInterfaceStates(state: DeviceState): Map<string, InterfaceState> {
  let lastIfIndex = Math.max(0, ...listInterfaces(state).map(({ ifIndex }) => ifIndex));
  const interfaces = [...listInterfaceEntries(state.config)].map(([name, entry]) =>
    deriveOwnState(state, name, entry, state.interfaces.get(name)?.ifIndex ?? ++lastIfIndex),
  );
  for (const channel of interfaces.filter(({ kind }) => kind === 'portChannel')) {
    bundleMembers(channel, listChannelMembers(channel, interfaces));
  }

  const activeVlanIds = listVlans(state.config).flatMap(({ id, isActive }) => (isActive ? id : []));
  for (const port of interfaces) {
    const { switchport, isUp, channelGroupId } = port;
    if (!isUp) port.traffic = undefined;
    if (isUp && switchport && channelGroupId === undefined) {
      port.vlanIds = activeVlanIds.filter((vlanId) => isVlanCarried(switchport, vlanId));
    }
  }
  for (const svi of interfaces.filter(({ kind }) => kind === 'svi')) {
    svi.isUp &&= interfaces.some(({ vlanIds }) => vlanIds.includes(Number(svi.config.name)));
  }
  return new Map(interfaces.map((interfaceState) => [interfaceState.name, interfaceState]));
}
