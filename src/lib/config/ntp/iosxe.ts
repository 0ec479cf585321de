import { requireString } from '../../drivers/iosxe/parsers/leafValues';
import { encodeKeys, NATIVE_PATH } from '../../drivers/iosxe/paths';
import type { RestconfWrite } from '../../drivers/operation';
import { readRows, type ReplyObject, requireObject } from '../../drivers/replyValues';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import type { IosxePlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { formatInterfaceChoice, readInterfaceChoice } from '../shared/iosxe/interfaceChoice';
import { EMPTY_LEAF, planEmptyLeaf, planNativeMerge, planNode } from '../shared/iosxe/planning';
import { indexServers } from '../shared/remoteServers';
import { formatNativeLines, keepLeaves } from '../shared/unmodelledOptions';
import type { NtpConfig, NtpServer } from './schema';

const NTP_PATH = `${NATIVE_PATH}/ntp`;
const SERVER_NODE = 'Cisco-IOS-XE-ntp:server';
const SOURCE_NODE = 'Cisco-IOS-XE-ntp:source';

function parseServers(parent: ReplyObject, vrfName: string): NtpServer[] {
  return readRows(parent['server-list'], 'server-list').map(
    ({ 'ip-address': host, prefer, ...otherLeaves }) => ({
      host: requireString(host, 'server-list/ip-address'),
      vrfName,
      isPreferred: prefer !== undefined,
      ...keepLeaves(otherLeaves),
    }),
  );
}

export function parseIosxeNtpConfig(ntpNode: unknown): NtpConfig {
  const {
    [SERVER_NODE]: serverNode,
    [SOURCE_NODE]: source,
    ...otherNodes
  } = requireObject(ntpNode ?? {}, 'ntp');
  const globalNode = requireObject(serverNode ?? {}, 'ntp/server');
  const vrfNodes = readRows(globalNode.vrf, 'ntp/server/vrf');
  // `ntp server ip NAME` and `ntp server ipv6 NAME` have lists of their own.
  const namedServerLines = [globalNode, ...vrfNodes].flatMap(({ ip, ipv6 }) =>
    formatNativeLines({ 'server ip': ip, 'server ipv6': ipv6 }),
  );
  return {
    servers: indexServers([
      ...parseServers(globalNode, DEFAULT_VRF_NAME),
      ...vrfNodes.flatMap((vrf) => parseServers(vrf, requireString(vrf.name, 'vrf/name'))),
    ]),
    settings: { sourceInterface: readInterfaceChoice(source) },
    context: { unmodelledLines: [...namedServerLines, ...formatNativeLines(otherNodes)] },
  };
}

function planCreation({ host, vrfName, isPreferred, otherLeaves }: NtpServer): RestconfWrite {
  const list = {
    'server-list': [{ 'ip-address': host, ...otherLeaves, ...(isPreferred && { prefer: EMPTY_LEAF }) }],
  };
  return planNativeMerge(
    `${NTP_PATH}/${SERVER_NODE}`,
    vrfName === DEFAULT_VRF_NAME ? list : { vrf: [{ name: vrfName, ...list }] },
  );
}

function planServer({ before, after }: ObjectChange<NtpServer>): RestconfWrite[] {
  if (!before) return after ? [planCreation(after)] : [];
  const vrfSegment = before.vrfName === DEFAULT_VRF_NAME ? '' : `/vrf=${encodeKeys(before.vrfName)}`;
  const path = `${NTP_PATH}/${SERVER_NODE}${vrfSegment}/server-list=${encodeKeys(before.host)}`;
  return after
    ? planEmptyLeaf(`${path}/prefer`, before.isPreferred, after.isPreferred)
    : [{ method: 'DELETE', path }];
}

function formatSource({ settings: { sourceInterface } }: NtpConfig): ReplyObject | null {
  return sourceInterface ? formatInterfaceChoice(sourceInterface) : null;
}

export const iosxeNtpPlanner: IosxePlanner<NtpConfig> = {
  readConfig: async (reader) => parseIosxeNtpConfig(await reader.readNode(NTP_PATH)),

  planChange: (currentConfig, desiredConfig) => [
    // Reversed, so that a server that moves to another VRF is added before it is removed.
    ...listObjectChanges(currentConfig.servers, desiredConfig.servers).reverse().flatMap(planServer),
    ...planNode(`${NTP_PATH}/${SOURCE_NODE}`, formatSource(currentConfig), formatSource(desiredConfig)),
  ],
};
