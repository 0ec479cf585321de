import type { CliCommand } from '../../drivers/operation';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import type { NxosPlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { indentLines, joinKeywords } from '../shared/commandText';
import { planWithFeature, readFeatureConfig } from '../shared/nxos/features';
import { planMode } from '../shared/nxos/planning';
import { parseNxosIpSlaConfig } from './nxosReading';
import {
  getDefaultSettings,
  type IpSlaConfig,
  type SlaOperation,
  type SlaProbe,
  type SlaSchedule,
  type SlaSettings,
} from './schema';

/** From the outer limit to the inner one. */
const TIMERS = [
  { keyword: 'frequency', name: 'frequencySeconds' },
  { keyword: 'timeout', name: 'timeoutMs' },
  { keyword: 'threshold', name: 'thresholdMs' },
] as const;

function formatProbeCommand({ type, target, port, sourceAddress, usesResponder }: SlaProbe): CliCommand {
  const control = type !== 'icmp-echo' && !usesResponder && 'control disable';
  return joinKeywords(type, target, port, sourceAddress && `source-ip ${sourceAddress}`, control);
}

/** Each command must keep threshold <= timeout <= frequency, so timers rise outside in and fall inside out. */
function planSettings(before: SlaSettings, after: SlaSettings): CliCommand[] {
  const timers = [
    ...TIMERS.filter(({ name }) => after[name] > before[name]),
    ...TIMERS.filter(({ name }) => after[name] < before[name]).reverse(),
  ];
  const commands = timers.map(({ keyword, name }) => `${keyword} ${after[name]}`);
  if (after.vrfName === before.vrfName) return commands;
  return [after.vrfName === DEFAULT_VRF_NAME ? 'no vrf' : `vrf ${after.vrfName}`, ...commands];
}

function planSchedule(id: string, schedule: SlaSchedule): CliCommand[] {
  if (schedule.type === 'stopped') return [];
  if (schedule.type === 'custom') return [`ip sla schedule ${id} ${schedule.text}`.trimEnd()];
  return [
    `ip sla schedule ${id} life ${schedule.type === 'limited' ? schedule.lifeSeconds : 'forever'} start-time now`,
  ];
}

/** A scheduled operation refuses every edit. Entering an existing one opens its settings directly. */
export function planOperation({ key: id, before, after }: ObjectChange<SlaOperation>): CliCommand[] {
  const stopCommands = before && before.schedule.type !== 'stopped' ? [`no ip sla schedule ${id}`] : [];
  if (!after) return [...stopCommands, `no ip sla ${id}`];
  const subcommands = before
    ? planSettings(before.settings, after.settings)
    : [
        formatProbeCommand(after.probe),
        ...indentLines(planSettings(getDefaultSettings(after.probe.type), after.settings)),
      ];
  return [...stopCommands, ...planMode(`ip sla ${id}`, subcommands), ...planSchedule(id, after.schedule)];
}

export const nxosIpSlaPlanner: NxosPlanner<IpSlaConfig> = {
  readConfig: async (reader) => parseNxosIpSlaConfig(await readFeatureConfig(reader, ['sla sender'])),

  planChange({ operations, context }, desiredConfig) {
    const commands = listObjectChanges(operations, desiredConfig.operations).flatMap(planOperation);
    return planWithFeature(context.enabledFeatures, 'sla sender', commands);
  },
};
