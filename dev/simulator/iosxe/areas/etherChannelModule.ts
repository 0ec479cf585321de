import isDeepEqual from 'fast-deep-equal';
import { getText, type Json, type JsonObject } from '../datastore/json';
import { createInvalidValueError, createRefusalError } from '../datastore/RestconfError';
import type { DeviceModule } from '../DeviceModule';
import { formatMacAddress } from '../operational/leafValues';
import { includeSince } from '../release';
import type { DeviceState } from '../state/DeviceState';
import {
  createInterfaceConfig,
  isLayer2Interface,
  listInterfaceEntries,
  readChannelGroupId,
} from '../state/interfaceConfig';
import { listChannelMembers, listInterfaces, type InterfaceState } from '../state/interfaceStates';

/** IOS repeats a change of these nodes on every member of the port-channel. */
const INHERITED_NODE_NAMES = ['switchport-conf', 'switchport-config', 'switchport', 'mtu'];
const PROTOCOLS_BY_MODE: Record<string, string> = {
  active: 'lacp',
  passive: 'lacp',
  auto: 'pagp',
  desirable: 'pagp',
  on: 'static',
};
const PARTNER_SYSTEM_ID = '00:00:5e:00:53:ff';

function readChannelProtocol(entry: Json): string | undefined {
  return PROTOCOLS_BY_MODE[getText(entry, 'channel-group/mode') ?? ''];
}

function listMemberEntries(config: JsonObject) {
  const entries = listInterfaceEntries(config);
  return [...entries].flatMap(([name, entry]) => {
    const groupId = readChannelGroupId(entry);
    const channelName = `Port-channel${groupId}`;
    return groupId === undefined
      ? []
      : { name, entry, groupId, channelName, channelEntry: entries.get(channelName) };
  });
}

function createMemberState({ definition }: DeviceState, member: InterfaceState): JsonObject {
  const { name, isUp, isSuspended, channelGroupId, ifIndex } = member;
  const downState = isSuspended ? 'lacp-susp' : 'lacp-down';
  return {
    'if-name': name,
    'system-id': formatMacAddress(definition.bridgeMacAddress),
    'partner-id': isUp ? PARTNER_SYSTEM_ID : '00:00:00:00:00:00',
    'partner-key': isUp ? channelGroupId : 0,
    'oper-key': isUp ? channelGroupId : 0,
    'port-num': 256 + ifIndex,
    'partner-port-num': isUp ? ifIndex : 0,
    ...includeSince(definition, '17.13', { state: isUp ? 'lacp-bndl' : downState }),
  };
}

function createLagData(state: DeviceState): JsonObject | undefined {
  const interfaces = listInterfaces(state);
  const channels = interfaces
    .filter(({ kind }) => kind === 'portChannel')
    .map((channel) => ({ channel, members: listChannelMembers(channel, interfaces) }));
  return includeSince(state.definition, '17.7', {
    'lag-info': channels.map(({ channel, members }) => ({
      'channel-group': Number(channel.config.name),
      'total-no-of-links': members.length,
      'total-no-of-links-bundled': members.filter(({ isUp }) => isUp).length,
      'total-no-of-links-standby': 0,
      'total-no-of-links-down': members.filter(({ isUp, isSuspended }) => !isUp && !isSuspended).length,
      'port-channel-up': channel.isUp,
      'layer-type': channel.switchport ? 'l2-etherchannel' : 'l3-etherchannel',
      'total-no-of-links-suspended': members.filter(({ isSuspended }) => isSuspended).length,
    })),
    'lacp-port-channel': channels
      .filter(({ members }) => readChannelProtocol(members[0]?.config) === 'lacp')
      .map(({ channel, members }) => ({
        'channel-group': Number(channel.config.name),
        'lacp-member-state': members.map((member) => createMemberState(state, member)),
      })),
  });
}

export const etherChannelModule: DeviceModule = {
  subtrees: { 'interface/*/Cisco-IOS-XE-ethernet:channel-group': {} },

  createInitialConfig: (definition) =>
    createInterfaceConfig(definition, ({ channelGroupId: number }) =>
      number ? { 'Cisco-IOS-XE-ethernet:channel-group': { number, mode: 'active' } } : undefined,
    ),

  validateChange({ state, config }) {
    const members = listMemberEntries(config);
    for (const { name, entry, groupId, channelName, channelEntry } of members) {
      if (!channelEntry)
        throw createInvalidValueError(
          'Channel-group should be created after Port-channel and deleted before',
        );
      const protocol = readChannelProtocol(entry);
      if (!protocol) throw createRefusalError(`channel-group of ${name} has no mode`);
      if (
        members.some((other) => other.groupId === groupId && readChannelProtocol(other.entry) !== protocol)
      ) {
        throw createRefusalError(`members of ${channelName} use different protocols`);
      }
      const isJoining = state.interfaces.get(name)?.channelGroupId !== groupId;
      if (isJoining && isLayer2Interface(name, entry) !== isLayer2Interface(channelName, channelEntry)) {
        throw createRefusalError(`one of ${name} and ${channelName} is layer 2 and the other is layer 3`);
      }
    }
  },

  applySideEffects({ state, config, isRollback }) {
    if (isRollback) return;
    for (const { entry, channelName, channelEntry } of listMemberEntries(config)) {
      const previousChannelEntry = state.interfaces.get(channelName)?.config;
      if (!channelEntry || !previousChannelEntry) continue;
      for (const nodeName of INHERITED_NODE_NAMES) {
        if (!isDeepEqual(channelEntry[nodeName], previousChannelEntry[nodeName]))
          entry[nodeName] = channelEntry[nodeName];
      }
    }
  },

  operationalData: { 'Cisco-IOS-XE-lacp-oper:lag-oper-data': createLagData },
};
