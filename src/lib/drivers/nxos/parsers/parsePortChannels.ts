import type { PortChannel, PortChannelMember } from '../../../model/interfaces';
import { readNumber, readString, type ReplyObject } from '../../replyValues';
import { parseRows, readBodyTable, readInterfaceName, readKeyword, readTable } from '../nxosValues';

/** `r` is a removed module; `M` is below the channel's minimum number of links. */
const MEMBER_STATES = new Map<string | null, PortChannelMember['state']>([
  ['P', 'bundled'],
  ['p', 'bundled'],
  ['D', 'down'],
  ['r', 'down'],
  ['M', 'down'],
  ['s', 'suspended'],
  ['I', 'individual'],
  ['H', 'standby'],
]);

const PROTOCOLS = new Map<string, PortChannel['protocol']>([
  ['lacp', 'lacp'],
  ['none', 'static'],
]);

function parseMember(row: ReplyObject): PortChannelMember | null {
  const interfaceName = readInterfaceName(row.port);
  if (!interfaceName) return null;
  return { interfaceName, state: MEMBER_STATES.get(readString(row['port-status'])) ?? 'unknown' };
}

export function parsePortChannels(body: unknown): PortChannel[] {
  return parseRows(readBodyTable(body, 'channel'), (row) => {
    const id = readNumber(row.group);
    if (id === null) return null;
    const status = readString(row.status);
    return {
      id,
      name: `port-channel${id}`,
      isUp: status === null ? null : status === 'U',
      protocol: PROTOCOLS.get(readKeyword(row.prtcl)) ?? null,
      members: readTable(row, 'member').flatMap((member) => parseMember(member) ?? []),
    };
  });
}
