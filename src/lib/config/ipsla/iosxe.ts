import { encodeKeys, NATIVE_PATH } from '../../drivers/iosxe/paths';
import type { RestconfWrite } from '../../drivers/operation';
import type { IosxePlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { nestLeaves, pickChangedLeaves } from '../shared/iosxe/leaves';
import { EMPTY_LEAF, planEntryEdit, planNode } from '../shared/iosxe/planning';
import { getSettingLeaves, PROBE_LEAF_NAMES, SLA_CONTAINER } from './iosxeModel';
import { readIosxeIpSlaConfig } from './iosxeReading';
import { getDefaultSettings, type IpSlaConfig, type SlaOperation, type SlaSchedule } from './schema';

function createEntryNode(id: number, { probe, settings }: SlaOperation): object {
  const { target, port } = PROBE_LEAF_NAMES[probe.type];
  const probeNode = nestLeaves({
    [target]: probe.target,
    ...(port && { [port]: probe.port }),
    'source-ip': probe.sourceAddress,
    control: port && !probe.usesResponder ? 'disable' : null,
    ...pickChangedLeaves(getSettingLeaves(getDefaultSettings(probe.type)), getSettingLeaves(settings)),
  });
  return { number: id, [probe.type]: probeNode };
}

function createScheduleNode(id: number, schedule: SlaSchedule | undefined): object | null {
  if (!schedule || schedule.type === 'stopped') return null;
  if (schedule.type === 'custom') return schedule.node ?? null;
  const life = schedule.type === 'limited' ? schedule.lifeSeconds : 'forever';
  return { 'entry-number': id, life, 'start-time': { 'now-config': EMPTY_LEAF } };
}

function planEntry({ key, before, after }: ObjectChange<SlaOperation>): RestconfWrite[] {
  const path = `${NATIVE_PATH}/${SLA_CONTAINER}/entry=${encodeKeys(key)}`;
  if (!after) return [{ method: 'DELETE', path }];
  if (!before) return planNode(path, null, createEntryNode(Number(key), after));
  return planEntryEdit(
    `${path}/${after.probe.type}`,
    {},
    getSettingLeaves(before.settings),
    getSettingLeaves(after.settings),
  );
}

/** IOS refuses every edit of a scheduled operation. */
function planOperation(change: ObjectChange<SlaOperation>): RestconfWrite[] {
  const { key, before, after } = change;
  const schedulePath = `${NATIVE_PATH}/${SLA_CONTAINER}/schedule=${encodeKeys(key)}`;
  return [
    ...planNode(schedulePath, createScheduleNode(Number(key), before?.schedule), null),
    ...planEntry(change),
    ...planNode(schedulePath, null, createScheduleNode(Number(key), after?.schedule)),
  ];
}

export const iosxeIpSlaPlanner: IosxePlanner<IpSlaConfig> = {
  readConfig: readIosxeIpSlaConfig,
  // Network Essentials has only the responder.
  needsLicenceCheck: ({ operations, context }) =>
    Object.keys({ ...operations, ...context.otherOperations }).length === 0,
  planChange: (currentConfig, desiredConfig) =>
    listObjectChanges(currentConfig.operations, desiredConfig.operations).flatMap(planOperation),
};
