import { t } from '../../i18n/i18n';
import { isVlanInList } from '../../model/vlanList';
import type { Impact, LiveState } from '../impact';
import { formatInterfaceNames } from '../impactText';
import { createImpact } from '../shared/findings';
import type { VlanConfig } from './schema';

/** The ports and MAC addresses that lose service when a VLAN is deleted or suspended. */
export function assessActivePorts(
  vlanId: number,
  { interfaces, switchports, macEntries }: LiveState,
): Impact[] {
  if (!interfaces || !switchports) {
    return [createImpact('warning', 'vlans.impact.portsUnknown', { vlanId })];
  }
  const upNames = new Set(interfaces.filter(({ status }) => status === 'up').map(({ name }) => name));
  const portNames = switchports
    .filter((port) => port.mode === 'access' && (port.accessVlanId === vlanId || port.voiceVlanId === vlanId))
    .map((port) => port.interfaceName)
    .filter((name) => upNames.has(name));
  const macCount = macEntries?.filter((entry) => entry.vlanId === vlanId).length ?? 0;

  if (portNames.length > 0) {
    const count = portNames.length;
    const ports = t('vlans.impact.activePortsDetail', {
      count,
      vlanId,
      portNames: formatInterfaceNames(portNames),
    });
    const detail = macCount > 0 ? `${ports} ${t('vlans.impact.macCount', { count: macCount })}` : ports;
    return [{ severity: 'warning', title: t('vlans.impact.activePorts', { count }), detail }];
  }
  if (macCount === 0) return [];
  return [
    {
      severity: 'warning',
      title: t('vlans.impact.trunkTraffic', { vlanId }),
      detail: t('vlans.impact.macCount', { count: macCount }),
    },
  ];
}

export function assessRoutedInterface(vlanId: number, { ipInterfaces }: LiveState): Impact[] {
  const svi = ipInterfaces?.find(({ interfaceName }) => interfaceName === `Vlan${vlanId}`);
  const address = svi?.ipv4Addresses[0] ?? svi?.ipv6Addresses[0];
  if (!address) return [];
  return [createImpact('warning', 'vlans.impact.svi', { vlanId, address })];
}

export function assessReservedId(vlanId: number, { reservedVlans }: VlanConfig['context']): Impact[] {
  if (!isVlanInList(vlanId, reservedVlans)) return [];
  return [createImpact('warning', 'vlans.impact.reserved', { vlanId, reservedVlans })];
}

export function assessVtpPropagation({ vtpMode }: VlanConfig['context']): Impact[] {
  if (vtpMode === 'server') return [createImpact('warning', 'vlans.impact.vtpServer')];
  if (vtpMode === null) return [createImpact('warning', 'vlans.impact.vtpUnknown')];
  return [];
}
