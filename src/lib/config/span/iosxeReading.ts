import type { IosxeConfigReader } from '../../drivers/iosxe/IosxeConfigReader';
import { requireInterfaceName, requireString } from '../../drivers/iosxe/parsers/leafValues';
import { NATIVE_PATH } from '../../drivers/iosxe/paths';
import { INTERFACE_CONFIG_PATH, VLAN_CONFIG_PATH } from '../../drivers/iosxe/readPaths';
import { type IosxeRelease, isReleaseAtLeast } from '../../drivers/iosxe/release';
import { getMember, readNumber, readRows, type ReplyObject } from '../../drivers/replyValues';
import { parseInterfaceName } from '../../model/interfaceName';
import { sortNaturally } from '../../model/naturalSort';
import { MAX_VLAN_ID } from '../../model/vlanList';
import { parseIosxePorts } from '../shared/layer2Ports';
import { formatNativeLines } from '../shared/unmodelledOptions';
import {
  EMPTY_SESSION,
  indexDirections,
  parseDirection,
  type SessionType,
  type SpanConfig,
  type SpanSession,
} from './schema';

const MAX_SESSION_ID = 66;
export const SESSION_LIST_PATH = `${NATIVE_PATH}/monitor/session`;

/** Earlier models hold one source VLAN, although the command line accepts several. */
export function hasSourceVlanList(release: IosxeRelease): boolean {
  return isReleaseAtLeast(release, 17, 15);
}

function readPortRows(sessionRow: ReplyObject, role: 'source' | 'destination'): ReplyObject[] {
  return readRows(getMember(sessionRow, role, 'interface'), `session/${role}/interface`);
}

/** The switch joins the ports of a session, so one key can be `Gi1/0/1 - 4 , Gi1/0/7`. */
function readPortNames({ name }: ReplyObject): string[] {
  return requireString(name, 'session interface name')
    .split(',')
    .flatMap((item) => {
      const [, prefix, firstNumber, lastNumber] = /^(.*?)(\d+) ?- ?(\d{1,3})$/.exec(item.trim()) ?? [];
      if (!prefix) return item.trim();
      const length = Number(lastNumber) - Number(firstNumber) + 1;
      return Array.from({ length }, (_, index) => `${prefix}${Number(firstNumber) + index}`);
    })
    .map((portName) => requireInterfaceName(portName, 'session interface name'));
}

function parseSourceVlans({ source }: ReplyObject): SpanSession['sourceVlans'] {
  const rows = readRows(getMember(source, 'vlan-list') ?? getMember(source, 'vlan'), 'session/source/vlan');
  return indexDirections(
    rows.map((row) => [
      requireString(row.vlan_set ?? row.vlan, 'source VLAN ID'),
      parseDirection(row.direction_set ?? row.direction),
    ]),
  );
}

function parseSessionType({ source, destination }: ReplyObject): SessionType {
  if (getMember(source, 'remote')) return 'rspanDestination';
  return getMember(destination, 'remote') ? 'rspanSource' : 'local';
}

/** ERSPAN sessions are below `type`. */
function isModelled(row: ReplyObject): boolean {
  const portRows = [...readPortRows(row, 'source'), ...readPortRows(row, 'destination')];
  return !row.type && portRows.flatMap(readPortNames).every((name) => parseInterfaceName(name));
}

function parseSession(row: ReplyObject): SpanSession {
  return {
    ...EMPTY_SESSION,
    type: parseSessionType(row),
    isEnabled: true,
    sourcePorts: indexDirections(
      readPortRows(row, 'source').flatMap((port) =>
        readPortNames(port).map((name) => [name, parseDirection(port.direction)] as const),
      ),
    ),
    sourceVlans: parseSourceVlans(row),
    destinationPortNames: sortNaturally(readPortRows(row, 'destination').flatMap(readPortNames)),
    remoteVlanId: readNumber(
      getMember(row.source, 'remote', 'vlan') ?? getMember(row.destination, 'remote', 'vlan'),
    ),
  };
}

function listUnmodelledLines(row: ReplyObject): string[] {
  if (!isModelled(row)) return formatNativeLines({ 'monitor session': [row] });
  const portsWithOptions = readPortRows(row, 'destination').filter((port) => Object.keys(port).length > 1);
  return formatNativeLines({ filter: row.filter, 'destination interface': portsWithOptions });
}

export async function readIosxeSpan(reader: IosxeConfigReader): Promise<SpanConfig> {
  const [release, sessionList, vlanList, interfaceNode] = await Promise.all([
    reader.getRelease(),
    reader.readNode(SESSION_LIST_PATH),
    reader.readNode(VLAN_CONFIG_PATH),
    reader.readNode(INTERFACE_CONFIG_PATH),
  ]);
  const rows = readRows(sessionList, 'monitor/session');
  const destinationRows = rows.flatMap((row) => readPortRows(row, 'destination'));
  const remoteVlanRows = readRows(vlanList, 'vlan-list').filter((row) => row['remote-span']);
  return {
    sessions: Object.fromEntries(rows.filter(isModelled).map((row) => [row.id, parseSession(row)])),
    settings: {
      remoteVlanIds: remoteVlanRows.flatMap(({ id }) => readNumber(id) ?? []),
      originAddress: null,
    },
    context: {
      sessionTypes: ['local', 'rspanSource', 'rspanDestination'],
      maxSessionId: MAX_SESSION_ID,
      maxSourceVlanCount: hasSourceVlanList(release) ? MAX_VLAN_ID : 1,
      // Earlier models accept extended-range VLANs only.
      minDestinationVlanId: isReleaseAtLeast(release, 17, 15) ? 2 : 1006,
      canMixSources: false,
      canDisableSessions: false,
      switchportNames: parseIosxePorts(interfaceNode).map(({ interfaceName }) => interfaceName),
      monitorPortNames: [],
      destinationNodes: Object.fromEntries(
        destinationRows.flatMap((port) => readPortNames(port).map((name) => [name, port])),
      ),
      unmodelledLines: Object.fromEntries(rows.map((row) => [row.id, listUnmodelledLines(row)])),
    },
  };
}
