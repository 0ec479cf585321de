import { t } from '../../i18n/i18n';
import { abbreviateInterfaceName } from '../../model/interfaceName';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import type { ConfigArea } from '../ConfigArea';
import type { Impact, LiveState } from '../impact';
import { createVpcPeerImpact, formatInterfaceNames } from '../impactText';
import { assessAccessPoints, assessLastMembers, assessUplink } from '../interface/impactRules';
import { listAddresses } from '../interface/schema';
import { formatChangeTitle, listObjectChanges } from '../objectChanges';
import { createImpact } from '../shared/findings';
import { filterByStatus } from '../shared/liveState';
import { type ChannelChange, describeMismatch, listChannelChanges } from './channelChanges';
import { iosxePortChannelPlanner } from './iosxe';
import { nxosPortChannelPlanner } from './nxos';
import { findChannelIds, type PortChannelConfig } from './schema';

function listJoiningNames({ joiningMembers }: ChannelChange): string[] {
  return joiningMembers.map(({ name }) => name);
}

function findMemberRefusal(
  member: ChannelChange['joiningMembers'][number],
  desiredConfig: PortChannelConfig,
): string | null {
  const { settings } = member;
  const name = abbreviateInterfaceName(member.name);
  if (!desiredConfig.context.ports[member.name]) return t('portAreas.interface.refusal.missing', { name });
  if (findChannelIds(desiredConfig, member.name).length > 1)
    return t('portAreas.channel.refusal.otherChannel', { name });
  if (listAddresses(settings).length > 0 || settings.vrfName !== DEFAULT_VRF_NAME)
    return t('portAreas.channel.refusal.addressed', { name });
  if (desiredConfig.context.filteredNames.includes(member.name))
    return t('portAreas.channel.refusal.filtered', { name });
  return member.canTakeMode ? null : t('portAreas.channel.refusal.otherMode', { name });
}

function assessJoiningPorts(names: string[], liveState: LiveState): Impact[] {
  const upNames = filterByStatus(names, 'up', liveState);
  if (upNames.length === 0) return [];
  return [
    {
      severity: 'warning',
      title: t('portAreas.impact.active', { count: upNames.length, names: formatInterfaceNames(upNames) }),
      detail: t('portAreas.channel.joiningDetail'),
    },
  ];
}

function assessReleasedPorts(names: string[]): Impact[] {
  if (names.length === 0) return [];
  return [
    createImpact('warning', 'portAreas.channel.released', {
      count: names.length,
      names: formatInterfaceNames(names),
    }),
  ];
}

/** A member's own trust setting has no effect, because the channel's applies. */
function assessLostTrust(channelName: string, addedNames: string[], trustedNames: string[]): Impact[] {
  const names = addedNames.filter((name) => trustedNames.includes(name));
  if (names.length === 0 || trustedNames.includes(channelName)) return [];
  return [
    createImpact('danger', 'portAreas.channel.untrusted', {
      name: abbreviateInterfaceName(channelName),
      names: formatInterfaceNames(names),
    }),
  ];
}

function assessChannel(
  change: ChannelChange,
  { context }: PortChannelConfig,
  liveState: LiveState,
): Impact[] {
  const { name, leavingNames } = change;
  const joiningNames = listJoiningNames(change);
  const addedNames = joiningNames.filter((memberName) => !leavingNames.includes(memberName));
  const affectedNames = [...(leavingNames.length > 0 ? [name] : []), ...addedNames];
  const mismatch = describeMismatch(change);
  // The peers may have different members, but need the same channels and protocol.
  const needsPeerChange =
    context.vpcNames.includes(name) && (change.isDeleted || addedNames.length < joiningNames.length);
  return [
    ...(mismatch ? [{ severity: 'warning' as const, ...mismatch }] : []),
    ...assessLastMembers(leavingNames, liveState),
    ...assessLostTrust(name, addedNames, context.trustedNames),
    ...affectedNames.flatMap((affectedName) => assessUplink(affectedName, liveState)),
    ...assessAccessPoints(affectedNames, liveState),
    ...assessJoiningPorts(joiningNames, liveState),
    ...assessReleasedPorts(leavingNames.filter((memberName) => !joiningNames.includes(memberName))),
    ...(needsPeerChange ? [createVpcPeerImpact()] : []),
  ];
}

export const portChannelArea: ConfigArea<PortChannelConfig> = {
  id: 'portchannel',
  nxos: nxosPortChannelPlanner,
  iosxe: iosxePortChannelPlanner,

  formatConfig(config) {
    const { namePrefix, ports } = config.context;
    const formatPort = (name: string) => [
      `interface ${name}`,
      ...findChannelIds(config, name).map(
        (id) => `  channel-group ${id} mode ${config.channels[id]?.members[name]}`,
      ),
    ];
    return [
      ...Object.keys(config.channels).map((id) => `interface ${namePrefix}${id}`),
      ...Object.keys(ports)
        .filter((name) => !name.startsWith(namePrefix))
        .flatMap(formatPort),
    ];
  },

  describeChange(currentConfig, desiredConfig) {
    const changes = listChannelChanges(currentConfig, desiredConfig);
    const names = changes.map(({ name }) => name);
    return {
      title: formatChangeTitle(
        listObjectChanges(currentConfig.channels, desiredConfig.channels),
        names.join(', '),
      ),
      objectName: names.map(abbreviateInterfaceName).join(', '),
      isDestructive: changes.some(
        (change) => change.isDeleted || change.leavingNames.length > 0 || describeMismatch(change) !== null,
      ),
      scope: {
        interfaceNames: changes.flatMap((change) => [
          ...new Set([
            ...(change.isDeleted ? [change.name] : []),
            ...change.leavingNames,
            ...listJoiningNames(change),
          ]),
          // Without LACP, a miscabled new member takes its share of the channel's traffic and drops it.
          ...(change.joiningMembers.some(({ mode }) => mode === 'on') ? [change.name] : []),
        ]),
      },
    };
  },

  findRefusal(currentConfig, desiredConfig) {
    const members = listChannelChanges(currentConfig, desiredConfig).flatMap(
      ({ joiningMembers }) => joiningMembers,
    );
    return members.map((member) => findMemberRefusal(member, desiredConfig)).find(Boolean) ?? null;
  },

  assessImpact(currentConfig, desiredConfig, liveState) {
    return listChannelChanges(currentConfig, desiredConfig).flatMap((change) =>
      assessChannel(change, currentConfig, liveState),
    );
  },
};
