import isEqual from 'fast-deep-equal';
import { type ConfigNode, findValue, hasLine, matchNodes } from '../../drivers/nxos/configTree';
import { readKeyword } from '../../drivers/nxos/nxosValues';
import type { CliCommand } from '../../drivers/operation';
import { getMember, readNumber } from '../../drivers/replyValues';
import { getInterfaceKind } from '../../model/interfaceName';
import type { NxosPlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { joinKeywords } from '../shared/commandText';
import { parseEnabledFeatures, planFeatures, readFeatureConfig } from '../shared/nxos/features';
import { planFlag, planMode, planValue, suppressPrompts } from '../shared/nxos/planning';
import { DEFAULT_KEEPALIVE_VRF, type VpcConfig, type VpcDomain, type VpcKeepalive } from './schema';

const KEEPALIVE_ARGUMENT_PATTERN = / ?\b(destination|source|vrf) (\S+)/g;
const MODELLED_LINE_PATTERN = /^(role priority |peer-keepalive |peer-gateway$|(no )?auto-recovery$)/;

function parseKeepalive(argumentText: string): VpcKeepalive | null {
  const values = new Map(
    [...argumentText.matchAll(KEEPALIVE_ARGUMENT_PATTERN)].map(([, name, value]) => [name, value]),
  );
  const destination = values.get('destination');
  if (!destination) return null;
  return {
    destination,
    source: values.get('source') ?? null,
    vrfName: values.get('vrf') ?? DEFAULT_KEEPALIVE_VRF,
  };
}

/** `statusBody` is that of `show vpc`. Auto-recovery is on by default on some models, which then print no line. */
export function parseVpcConfig(runningConfig: ConfigNode[], statusBody: unknown): VpcConfig {
  const interfaces = matchNodes(runningConfig, /^interface (\S+)$/).map(
    ({ groups: [name = ''], children }) => ({
      name,
      vpcArgument: findValue(
        children.filter(({ line }) => /^vpc (\d+|peer-link)$/.test(line)),
        'vpc',
      ),
      isTrunk: hasLine(children, 'switchport mode trunk'),
    }),
  );
  const channels = interfaces.filter(({ name }) => getInterfaceKind(name) === 'portChannel');
  const [domainNode] = matchNodes(runningConfig, /^vpc domain (\d+)$/);
  const lines = domainNode?.children ?? [];
  const keepaliveArguments = findValue(lines, 'peer-keepalive') ?? '';
  const domain: VpcDomain = {
    rolePriority: readNumber(findValue(lines, 'role priority')),
    keepalive: parseKeepalive(keepaliveArguments),
    peerLinkName: channels.find(({ vpcArgument }) => vpcArgument === 'peer-link')?.name ?? null,
    hasPeerGateway: lines.some(({ line }) => line.startsWith('peer-gateway')),
    hasAutoRecovery:
      lines.some(({ line }) => line.startsWith('auto-recovery')) ||
      readKeyword(getMember(statusBody, 'vpc-auto-recovery-status')).startsWith('enabled'),
  };

  return {
    domains: domainNode ? { [Number(domainNode.groups[0])]: domain } : {},
    members: Object.fromEntries(
      interfaces
        .filter(({ vpcArgument }) => readNumber(vpcArgument) !== null)
        .map(({ name, vpcArgument }) => [Number(vpcArgument), { interfaceName: name }]),
    ),
    context: {
      enabledFeatures: parseEnabledFeatures(runningConfig),
      channelNames: channels.map(({ name }) => name),
      trunkChannelNames: channels.filter(({ isTrunk }) => isTrunk).map(({ name }) => name),
      keepaliveOptions: keepaliveArguments.replace(KEEPALIVE_ARGUMENT_PATTERN, '').trim(),
      unmodelledLines: lines.map(({ line }) => line).filter((line) => !MODELLED_LINE_PATTERN.test(line)),
    },
  };
}

export function formatKeepalive({ destination, source, vrfName }: VpcKeepalive, options: string): string {
  return joinKeywords(
    `peer-keepalive destination ${destination}`,
    source && `source ${source}`,
    `vrf ${vrfName}`,
    options,
  );
}

function planChannel(interfaceName: string | null | undefined, command: CliCommand): CliCommand[] {
  return interfaceName ? planMode(`interface ${interfaceName}`, [command]) : [];
}

function planDomain(
  { key: domainId, before, after }: ObjectChange<VpcDomain>,
  keepaliveOptions: string,
): CliCommand[] {
  const modeCommand = `vpc domain ${domainId}`;
  if (!after) return [`no ${modeCommand}`];
  const subcommands = [
    ...planValue('role priority', before?.rolePriority ?? null, after.rolePriority),
    ...(after.keepalive && !isEqual(before?.keepalive, after.keepalive)
      ? [formatKeepalive(after.keepalive, keepaliveOptions)]
      : []),
    ...planFlag('peer-gateway', before?.hasPeerGateway ?? false, after.hasPeerGateway),
    // The default depends on the model, so a new domain always states it.
    ...planFlag('auto-recovery', before?.hasAutoRecovery ?? !after.hasAutoRecovery, after.hasAutoRecovery),
  ];
  return planMode(modeCommand, subcommands);
}

export const nxosVpcPlanner: NxosPlanner<VpcConfig> = {
  async readConfig(reader) {
    const runningConfig = await readFeatureConfig(reader, ['vpc']);
    const isEnabled = parseEnabledFeatures(runningConfig).includes('vpc');
    const [statusResult] = isEnabled ? await reader.readStructuredResults(['show vpc']) : [];
    return parseVpcConfig(runningConfig, statusResult?.data);
  },

  planChange({ domains, members, context }, desiredConfig) {
    const domainChanges = listObjectChanges(domains, desiredConfig.domains);
    const peerLinkChanges = domainChanges.filter(
      ({ before, after }) => before?.peerLinkName !== after?.peerLinkName,
    );
    const memberChanges = listObjectChanges(members, desiredConfig.members);
    const commands = [
      ...memberChanges.flatMap(({ before }) => planChannel(before?.interfaceName, 'no vpc')),
      ...peerLinkChanges.flatMap(({ before }) => planChannel(before?.peerLinkName, 'no vpc peer-link')),
      ...domainChanges.flatMap((change) => planDomain(change, context.keepaliveOptions)),
      ...peerLinkChanges.flatMap(({ after }) => planChannel(after?.peerLinkName, 'vpc peer-link')),
      ...memberChanges.flatMap(({ key: vpcId, after }) => planChannel(after?.interfaceName, `vpc ${vpcId}`)),
    ];
    if (domainChanges.length === 0) return commands;
    return [...planFeatures(context.enabledFeatures, ['vpc']), ...suppressPrompts(commands)];
  },
};
