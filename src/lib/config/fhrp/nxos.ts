import type { CliCommand } from '../../drivers/operation';
import type { NxosPlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { indentLines } from '../shared/commandText';
import { planFeatures, readFeatureConfig } from '../shared/nxos/features';
import { planFlag, planMode, planValue } from '../shared/nxos/planning';
import { parseNxosFhrpConfig } from './nxosReading';
import { planWithHsrpVersions } from './planWithHsrpVersions';
import { createDefaultGroup, FHRP_PROTOCOLS, type FhrpConfig, type FhrpGroup, getHsrpTimers } from './schema';

const INTERVAL_KEYWORDS = { hsrp: 'timers', vrrp: 'advertisement-interval', vrrpv3: 'timers advertise' };

function formatGroupCommand({ protocol, groupId }: FhrpGroup): CliCommand {
  return `${protocol} ${groupId}${protocol === 'vrrpv3' ? ' address-family ipv4' : ''}`;
}

function formatTimers(group: FhrpGroup): string {
  if (group.protocol !== 'hsrp')
    return String(group.helloIntervalMs / (group.protocol === 'vrrp' ? 1000 : 1));
  const { hello, hold } = getHsrpTimers(group);
  return [hello, hold].map(({ unit, value }) => (unit === 'msec' ? `msec ${value}` : value)).join(' ');
}

/** The vPC thresholds are part of the same command, so omitting them would reset them. */
function formatPriority({ priority, unmodelledLines }: FhrpGroup): string {
  return [priority, ...unmodelledLines.filter((line) => line.startsWith('forwarding-threshold'))].join(' ');
}

function formatAddress({ protocol, virtualAddress }: FhrpGroup): string | null {
  return virtualAddress && (protocol === 'vrrpv3' ? `${virtualAddress} primary` : virtualAddress);
}

/** The address starts the election, so it follows the settings that decide it. */
export function planGroupSettings(currentGroup: FhrpGroup | undefined, after: FhrpGroup): CliCommand[] {
  const before = currentGroup ?? { ...createDefaultGroup(after), isShutdown: after.protocol === 'vrrp' };
  return [
    formatGroupCommand(after),
    ...indentLines([
      ...planValue('priority', formatPriority(before), formatPriority(after)),
      ...planFlag('preempt', before.isPreemptEnabled, after.isPreemptEnabled),
      ...planValue(INTERVAL_KEYWORDS[after.protocol], formatTimers(before), formatTimers(after)),
      ...planValue(after.protocol === 'hsrp' ? 'ip' : 'address', formatAddress(before), formatAddress(after)),
      ...planFlag('shutdown', before.isShutdown, after.isShutdown),
    ]),
  ];
}

function planGroup({ before, after }: ObjectChange<FhrpGroup>): CliCommand[] {
  if (after) return planMode(`interface ${after.interfaceName}`, planGroupSettings(before, after));
  return before ? planMode(`interface ${before.interfaceName}`, [`no ${formatGroupCommand(before)}`]) : [];
}

export const nxosFhrpPlanner: NxosPlanner<FhrpConfig> = {
  readConfig: async (reader) => parseNxosFhrpConfig(await readFeatureConfig(reader, FHRP_PROTOCOLS)),

  planChange(currentConfig, desiredConfig) {
    const changes = listObjectChanges(currentConfig.groups, desiredConfig.groups);
    return [
      ...planFeatures(
        currentConfig.context.enabledFeatures,
        changes.flatMap(({ after }) => after?.protocol ?? []),
      ),
      ...planWithHsrpVersions(
        currentConfig,
        desiredConfig,
        changes.flatMap(planGroup),
        (interfaceName, version) => planMode(`interface ${interfaceName}`, [`hsrp version ${version}`]),
      ),
    ];
  },
};
