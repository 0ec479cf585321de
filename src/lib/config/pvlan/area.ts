import isEqual from 'fast-deep-equal';
import { t } from '../../i18n/i18n';
import { formatVlanList, subtractVlanIds } from '../../model/vlanList';
import { readAreaConfig } from '../areaAccess';
import type { ConfigArea } from '../ConfigArea';
import type { Impact, LiveState } from '../impact';
import { createVpcPeerImpact, formatInterfaceNames } from '../impactText';
import { formatChangeTitle, listObjectChanges, type ObjectChange } from '../objectChanges';
import { createImpact } from '../shared/findings';
import { formatPortsName } from '../shared/layer2Ports';
import { filterByStatus, isVpcInterface } from '../shared/liveState';
import { planMode, planValue } from '../shared/nxos/planning';
import { assessActivePorts, assessRoutedInterface } from '../vlan/impactRules';
import { iosxePrivateVlanPlanner } from './iosxe';
import { formatPortVlanLines, MODE_COMMAND, nxosPrivateVlanPlanner } from './nxos';
import type { PrivatePort, PrivateVlan, PrivateVlanConfig } from './schema';
import { listPrivateVlanProblems, listUnassociatedPortNames } from './status';

/** False for an edit that only adds secondary VLANs. */
function interruptsTraffic({ before, after }: ObjectChange<PrivatePort | PrivateVlan>): boolean {
  if (!before || !after) return true;
  const keptIds = after.secondaryVlanIds.filter((vlanId) => before.secondaryVlanIds.includes(vlanId));
  return !isEqual(before, { ...after, secondaryVlanIds: keptIds });
}

function listInterruptedVlanIds({ key, before, after }: ObjectChange<PrivateVlan>): number[] {
  return before && before.type === after?.type
    ? subtractVlanIds(before.secondaryVlanIds, after.secondaryVlanIds)
    : [Number(key)];
}

function assessMovedPorts(changes: ObjectChange<PrivatePort>[], liveState: LiveState): Impact[] {
  const movedNames = changes.filter(interruptsTraffic).map(({ key }) => key);
  const upNames = filterByStatus(movedNames, 'up', liveState);
  if (upNames.length === 0) return [];
  return [
    createImpact('warning', 'layer2Areas.pvlan.movedPorts', {
      count: upNames.length,
      portNames: formatInterfaceNames(upNames),
    }),
  ];
}

/** Access ports stop forwarding when their VLAN becomes private, and a secondary VLAN's SVI goes down. */
function assessConvertedVlans(changes: ObjectChange<PrivateVlan>[], liveState: LiveState): Impact[] {
  return changes
    .filter(({ before }) => !before)
    .flatMap(({ key, after }) => [
      ...assessActivePorts(Number(key), liveState),
      ...(after?.type === 'primary' ? [] : assessRoutedInterface(Number(key), liveState)),
    ])
    .map((impact) => ({ ...impact, severity: 'danger' }));
}

export const privateVlanArea: ConfigArea<PrivateVlanConfig> = {
  id: 'pvlan',
  nxos: nxosPrivateVlanPlanner,
  iosxe: iosxePrivateVlanPlanner,

  formatConfig({ vlans, ports }) {
    return [
      ...Object.entries(vlans).flatMap(([vlanId, { type, secondaryVlanIds }]) =>
        planMode(`vlan ${vlanId}`, [
          `private-vlan ${type}`,
          ...planValue('private-vlan association', null, formatVlanList(secondaryVlanIds) || null),
        ]),
      ),
      ...Object.entries(ports).flatMap(([name, port]) =>
        planMode(`interface ${name}`, [`${MODE_COMMAND} ${port.mode}`, ...formatPortVlanLines(port)]),
      ),
    ];
  },

  describeChange({ vlans, ports }, desiredConfig) {
    const vlanChanges = listObjectChanges(vlans, desiredConfig.vlans);
    const portChanges = listObjectChanges(ports, desiredConfig.ports);
    const interfaceNames = portChanges.filter(interruptsTraffic).map(({ key }) => key);
    const effects = {
      isDestructive:
        interfaceNames.length > 0 || vlanChanges.some((change) => change.before && interruptsTraffic(change)),
      scope: { interfaceNames, vlanIds: vlanChanges.flatMap(listInterruptedVlanIds) },
    };
    if (vlanChanges.length === 0) {
      const objectName = formatPortsName(portChanges.map(({ key }) => key));
      return { title: t('layer2Areas.pvlan.portChangeTitle', { objectName }), objectName, ...effects };
    }
    const primaryChanges = vlanChanges.filter(({ before, after }) => (after ?? before)?.type === 'primary');
    const namedChanges = primaryChanges.length > 0 ? primaryChanges : vlanChanges;
    const vlanId = formatVlanList(namedChanges.map(({ key }) => Number(key)));
    const title = formatChangeTitle(namedChanges, t('layer2Areas.pvlan.objectName', { vlanId }));
    return { title, objectName: t('vlans.objectName', { vlanId }), ...effects };
  },

  findRefusal(currentConfig, desiredConfig) {
    if (currentConfig.context.vtpEffect === 'refuses' && !isEqual(currentConfig.vlans, desiredConfig.vlans)) {
      return t('layer2Areas.pvlan.vtpRefusal');
    }
    const knownNames = listUnassociatedPortNames(currentConfig);
    const newNames = listUnassociatedPortNames(desiredConfig).filter((name) => !knownNames.includes(name));
    return newNames.length > 0
      ? t('layer2Areas.pvlan.inUse', { portNames: formatInterfaceNames(newNames) })
      : null;
  },

  assessImpact({ vlans, ports, context }, desiredConfig, liveState) {
    const vlanChanges = listObjectChanges(vlans, desiredConfig.vlans);
    const portChanges = listObjectChanges(ports, desiredConfig.ports);
    const needsPeerChange =
      liveState.vpcStatus &&
      (vlanChanges.length > 0 || portChanges.some(({ key }) => isVpcInterface(key, liveState)));
    return [
      ...assessConvertedVlans(vlanChanges, liveState),
      ...assessMovedPorts(portChanges, liveState),
      ...(context.vtpEffect === 'propagates' && vlanChanges.length > 0
        ? [createImpact('warning', 'vlans.impact.vtpServer')]
        : []),
      ...(needsPeerChange ? [createVpcPeerImpact()] : []),
    ];
  },

  readProblems: async (driver) => listPrivateVlanProblems(await readAreaConfig(privateVlanArea, driver)),
};
