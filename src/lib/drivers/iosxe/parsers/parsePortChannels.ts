import type { PortChannel, PortChannelMember, SwitchInterface } from '../../../model/interfaces';
import { getMember, readNumber, readRows, requireObject, type ReplyObject } from '../../replyValues';
import { readEnum, requireInterfaceName, requireNumber } from './leafValues';
import type { InterfaceConfig } from './parseInterfaceConfigs';

type MemberState = PortChannelMember['state'];

interface Membership {
  channelId: number;
  interfaceName: string;
  protocol: PortChannel['protocol'];
  /** null where the switch reports none: outside LACP, and on 17.12 and earlier. */
  reportedState: MemberState | null;
}

const PROTOCOLS: Record<string, PortChannel['protocol']> = {
  active: 'lacp',
  passive: 'lacp',
  auto: 'pagp',
  desirable: 'pagp',
  on: 'static',
};

const LACP_STATES: Record<string, MemberState> = {
  'lacp-bndl': 'bundled',
  'lacp-susp': 'suspended',
  'lacp-hot-sby': 'standby',
  'lacp-indiv': 'individual',
  'lacp-indep': 'individual',
  'lacp-down': 'down',
};

/** Joins three sources, because only the configuration has static and PAgP channels. */
export function parsePortChannels(
  lacpData: unknown,
  interfaceConfigs: InterfaceConfig[],
  interfaces: SwitchInterface[],
): PortChannel[] {
  const lacp = requireObject(lacpData ?? {}, 'lag-oper-data');
  const summaries = readRows(lacp['lag-info'], 'lag-info');
  const linkStates = new Map(interfaces.map(({ name, status }) => [name, status === 'up']));
  const allMemberships = [
    ...interfaceConfigs.flatMap(parseConfiguredMembership),
    ...parseLacpMemberships(lacp),
  ];
  // An LACP entry replaces the configured entry of the same port.
  const memberships = [...new Map(allMemberships.map((entry) => [entry.interfaceName, entry])).values()];
  const channelIds = new Set([
    ...interfaceConfigs.flatMap(
      ({ interfaceName }) => readNumber(/^Port-channel(\d+)$/.exec(interfaceName)?.[1]) ?? [],
    ),
    ...summaries.map((summary) => requireNumber(summary['channel-group'], 'lag-info/channel-group')),
    ...memberships.map(({ channelId }) => channelId),
  ]);

  return [...channelIds]
    .sort((left, right) => left - right)
    .map((id) => {
      const name = `Port-channel${id}`;
      const summary = summaries.find((candidate) => readNumber(candidate['channel-group']) === id);
      const isReportedUp = summary?.['port-channel-up'];
      const members = memberships.filter(({ channelId }) => channelId === id);
      return {
        id,
        name,
        isUp: linkStates.get(name) ?? (typeof isReportedUp === 'boolean' ? isReportedUp : null),
        protocol: members[0]?.protocol ?? null,
        members: members.map((member) => ({
          interfaceName: member.interfaceName,
          state: member.reportedState ?? inferMemberState(member, members, linkStates, summary),
        })),
      };
    });
}

function parseConfiguredMembership({ interfaceName, config }: InterfaceConfig): Membership[] {
  const channelGroup = config['Cisco-IOS-XE-ethernet:channel-group'];
  const channelId = readNumber(getMember(channelGroup, 'number'));
  const protocol = readEnum(getMember(channelGroup, 'mode'), PROTOCOLS);
  return channelId === null ? [] : [{ channelId, interfaceName, protocol, reportedState: null }];
}

function parseLacpMemberships(lacp: ReplyObject): Membership[] {
  return readRows(lacp['lacp-port-channel'], 'lacp-port-channel').flatMap((channel) =>
    readRows(channel['lacp-member-state'], 'lacp-member-state').map((member) => ({
      channelId: requireNumber(channel['channel-group'], 'lacp-port-channel/channel-group'),
      interfaceName: requireInterfaceName(member['if-name'], 'lacp-member-state/if-name'),
      protocol: 'lacp',
      reportedState: readEnum(member.state, LACP_STATES),
    })),
  );
}

/** Uses the channel's totals only where they account for every member with the same link state. */
function inferMemberState(
  member: Membership,
  members: Membership[],
  linkStates: Map<string, boolean>,
  summary: ReplyObject | undefined,
): MemberState {
  const isLinkUp = linkStates.get(member.interfaceName);
  if (isLinkUp === undefined) return 'unknown';
  const sameStateCount = members.filter(
    ({ interfaceName }) => linkStates.get(interfaceName) === isLinkUp,
  ).length;
  const getTotal = (state: string) => readNumber(summary?.[`total-no-of-links-${state}`]);

  if (getTotal('standby') === sameStateCount && !isLinkUp) return 'standby';
  if (!isLinkUp) return getTotal('suspended') === sameStateCount ? 'suspended' : 'down';
  return member.protocol === 'static' || getTotal('bundled') === sameStateCount ? 'bundled' : 'unknown';
}
