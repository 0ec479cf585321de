import { t } from '../../i18n/i18n';
import { abbreviateInterfaceName } from '../../model/interfaceName';
import type { ConfigArea } from '../ConfigArea';
import { formatChangeTitle, listObjectChanges, type ObjectChange } from '../objectChanges';
import { indentLines } from '../shared/commandText';
import { planMode } from '../shared/nxos/planning';
import { assessDomainChange, assessMemberChange, removesPeerLink } from './impactRules';
import { formatKeepalive, nxosVpcPlanner } from './nxos';
import type { VpcConfig, VpcDomain } from './schema';
import { listVpcProblems } from './status';

function disablesDomainFeature({ before, after }: ObjectChange<VpcDomain>): boolean {
  if (!before || !after) return !after;
  return (
    (before.hasPeerGateway && !after.hasPeerGateway) || (before.hasAutoRecovery && !after.hasAutoRecovery)
  );
}

export function listUsedChannelNames({ domains, members }: VpcConfig): string[] {
  return [
    ...Object.values(domains).flatMap(({ peerLinkName }) => peerLinkName ?? []),
    ...Object.values(members).map(({ interfaceName }) => interfaceName),
  ];
}

function findChannelRefusal(currentConfig: VpcConfig, desiredConfig: VpcConfig): string | null {
  const existingNames = [...currentConfig.context.channelNames, ...listUsedChannelNames(currentConfig)];
  const usedNames = listUsedChannelNames(desiredConfig);
  for (const [index, name] of usedNames.entries()) {
    const channelName = abbreviateInterfaceName(name);
    if (!existingNames.includes(name)) return t('fabricAreas.vpc.refusal.missingChannel', { channelName });
    if (usedNames.indexOf(name) !== index) return t('fabricAreas.vpc.refusal.channelInUse', { channelName });
  }
  for (const { before, after } of listObjectChanges(currentConfig.domains, desiredConfig.domains)) {
    const name = after?.peerLinkName;
    if (name && name !== before?.peerLinkName && !currentConfig.context.trunkChannelNames.includes(name))
      return t('fabricAreas.vpc.refusal.peerLinkNotTrunk', { channelName: abbreviateInterfaceName(name) });
  }
  return null;
}

export const vpcArea: ConfigArea<VpcConfig> = {
  id: 'vpc',
  nxos: nxosVpcPlanner,
  iosxe: null,

  formatConfig({ domains, members, context }) {
    return [
      ...Object.entries(domains).flatMap(([domainId, domain]) => [
        `vpc domain ${domainId}`,
        ...indentLines([
          ...(domain.rolePriority ? [`role priority ${domain.rolePriority}`] : []),
          ...(domain.keepalive ? [formatKeepalive(domain.keepalive, context.keepaliveOptions)] : []),
          ...(domain.hasPeerGateway ? ['peer-gateway'] : []),
          ...(domain.hasAutoRecovery ? ['auto-recovery'] : []),
        ]),
        ...(domain.peerLinkName ? planMode(`interface ${domain.peerLinkName}`, ['vpc peer-link']) : []),
      ]),
      ...Object.entries(members).flatMap(([vpcId, { interfaceName }]) =>
        planMode(`interface ${interfaceName}`, [`vpc ${vpcId}`]),
      ),
    ];
  },

  describeChange(currentConfig, desiredConfig) {
    const domainChanges = listObjectChanges(currentConfig.domains, desiredConfig.domains);
    const memberChanges = listObjectChanges(currentConfig.members, desiredConfig.members);
    const objectName = domainChanges[0]
      ? t('fabricAreas.vpc.domainName', { domainId: domainChanges[0].key })
      : t('fabricAreas.vpc.memberName', { vpcId: memberChanges.map(({ key }) => key).join(',') });
    const changesPeerLink = domainChanges.some(
      ({ before, after }) => (before?.peerLinkName ?? null) !== (after?.peerLinkName ?? null),
    );
    // The secondary switch suspends every vPC while the peer link is down.
    const interfaceNames = changesPeerLink
      ? [currentConfig, desiredConfig].flatMap(listUsedChannelNames)
      : memberChanges.flatMap(({ before, after }) =>
          [before, after].flatMap((member) => member?.interfaceName ?? []),
        );
    return {
      title: formatChangeTitle([...domainChanges, ...memberChanges], objectName),
      objectName,
      isDestructive:
        domainChanges.some((change) => disablesDomainFeature(change) || removesPeerLink(change)) ||
        memberChanges.some(({ before }) => before),
      scope: { interfaceNames: [...new Set(interfaceNames)] },
    };
  },

  findRefusal(currentConfig, desiredConfig) {
    const domainCount = Object.keys(desiredConfig.domains).length;
    if (domainCount > 1) return t('fabricAreas.vpc.refusal.secondDomain');
    if (domainCount === 0 && Object.keys(desiredConfig.members).length > 0) {
      const isDomainDeleted = Object.keys(currentConfig.domains).length > 0;
      return t(`fabricAreas.vpc.refusal.${isDomainDeleted ? 'domainInUse' : 'noDomain'}`);
    }
    return findChannelRefusal(currentConfig, desiredConfig);
  },

  assessImpact({ domains, members }, desiredConfig, liveState) {
    return [
      ...listObjectChanges(domains, desiredConfig.domains).flatMap((change) =>
        assessDomainChange(change, liveState),
      ),
      ...listObjectChanges(members, desiredConfig.members).flatMap((change) =>
        assessMemberChange(change, liveState),
      ),
    ];
  },

  async readProblems(driver) {
    const status = await driver.getVpcStatus();
    return status ? listVpcProblems(status) : [];
  },
};
