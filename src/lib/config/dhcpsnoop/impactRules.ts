import { t } from '../../i18n/i18n';
import { formatVlanList, subtractVlanIds } from '../../model/vlanList';
import type { Impact, LiveState } from '../impact';
import { formatInterfaceNames } from '../impactText';
import { listObjectChanges } from '../objectChanges';
import { createImpact } from '../shared/findings';
import { type DhcpSnoopingConfig, listSnoopedVlanIds, listTrustedPortNames } from './schema';

type Config = DhcpSnoopingConfig;

/** Ports that lead to the STP root or, on the root itself, to another switch or a router. */
function listUplinkNames({ spanningTree, neighbours, portChannels }: LiveState): string[] {
  const rootPathNames = (spanningTree?.instances ?? [])
    .flatMap(({ ports }) => ports)
    .filter(({ role }) => role === 'root' || role === 'alternate')
    .map(({ interfaceName }) => interfaceName);
  if (rootPathNames.length > 0) return rootPathNames;
  return (neighbours ?? [])
    .filter(
      ({ capabilities }) =>
        capabilities.length > 0 && capabilities.every((name) => name === 'switch' || name === 'router'),
    )
    .map(({ localInterfaceName: portName }) => {
      const channel = portChannels?.find(({ members }) =>
        members.some(({ interfaceName }) => interfaceName === portName),
      );
      return channel?.name ?? portName;
    });
}

function startsSnooping(currentConfig: Config, desiredConfig: Config): boolean {
  return subtractVlanIds(listSnoopedVlanIds(desiredConfig), listSnoopedVlanIds(currentConfig)).length > 0;
}

export function listPortsLosingTrust(currentConfig: Config, desiredConfig: Config): string[] {
  if (listSnoopedVlanIds(desiredConfig).length === 0) return [];
  return listTrustedPortNames(currentConfig).filter((name) => !desiredConfig.ports[name]?.isTrusted);
}

export function listLimitedPortNames(currentConfig: Config, desiredConfig: Config): string[] {
  return listObjectChanges(currentConfig.ports, desiredConfig.ports)
    .filter(({ before, after }) => (after?.rateLimit ?? Infinity) < (before?.rateLimit ?? Infinity))
    .map(({ key }) => key);
}

export function listStoppedVlanIds(currentConfig: Config, desiredConfig: Config): number[] {
  return subtractVlanIds(listSnoopedVlanIds(currentConfig), listSnoopedVlanIds(desiredConfig));
}

export function assessUplinkTrust(
  currentConfig: Config,
  desiredConfig: Config,
  liveState: LiveState,
): Impact[] {
  const losesTrust = listPortsLosingTrust(currentConfig, desiredConfig).length > 0;
  if (!losesTrust && !startsSnooping(currentConfig, desiredConfig)) return [];

  const trustedNames = listTrustedPortNames(desiredConfig);
  const uplinkNames = [...new Set(listUplinkNames(liveState))].filter((name) => name in desiredConfig.ports);
  if (uplinkNames.length === 0) {
    return [
      trustedNames.length === 0
        ? createImpact('danger', 'layer2Areas.dhcp.impact.noTrustedPort')
        : createImpact('warning', 'layer2Areas.dhcp.impact.uplinksUnknown'),
    ];
  }

  const untrustedNames = uplinkNames.filter((name) => !trustedNames.includes(name));
  if (untrustedNames.length === 0) return [];
  const detail = t('layer2Areas.dhcp.impact.untrustedDetail', {
    portNames: formatInterfaceNames(untrustedNames),
  });
  return untrustedNames.length === uplinkNames.length
    ? [{ severity: 'danger', title: t('layer2Areas.dhcp.impact.noTrustedUplink'), detail }]
    : [{ severity: 'warning', title: t('layer2Areas.dhcp.impact.untrustedUplink'), detail }];
}

export function assessOption82(currentConfig: Config, desiredConfig: Config): Impact[] {
  const { isEnabled, insertsOption82 } = desiredConfig.settings.global;
  const isNew =
    !currentConfig.settings.global.insertsOption82 || startsSnooping(currentConfig, desiredConfig);
  if (!isEnabled || !insertsOption82 || !isNew) return [];
  return [createImpact('warning', 'layer2Areas.dhcp.impact.option82')];
}

export function assessStoppedVlans(vlanIds: number[]): Impact[] {
  if (vlanIds.length === 0) return [];
  return [createImpact('warning', 'layer2Areas.dhcp.impact.stopped', { vlanList: formatVlanList(vlanIds) })];
}

/** An uplink carries every client's DHCP packets, and the switch is unreachable when it is err-disabled. */
export function assessRateLimits(interfaceNames: string[], liveState: LiveState): Impact[] {
  if (interfaceNames.length === 0) return [];
  const portNames = formatInterfaceNames(interfaceNames);
  const limitsUplink = listUplinkNames(liveState).some((name) => interfaceNames.includes(name));
  return [createImpact(limitsUplink ? 'danger' : 'info', 'layer2Areas.dhcp.impact.rateLimit', { portNames })];
}
