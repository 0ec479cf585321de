import { t } from '../../i18n/i18n';
import { isVlanInList } from '../../model/vlanList';
import type { Impact, LiveState } from '../impact';
import { formatInterfaceNames } from '../impactText';
import type { VlanConfig } from './schema';

/** The ports and MAC addresses that lose service when a VLAN is deleted or suspended. */
export function assessActivePorts(
  vlanId: number,
  { interfaces, switchports, macEntries }: LiveState,
): Impact[] {
  if (!interfaces || !switchports) {
    return [
      {
        severity: 'warning',
        title: t('vlans.impact.portsUnknown'),
        detail: t('vlans.impact.portsUnknownDetail', { vlanId }),
      },
    ];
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
  return [
    {
      severity: 'warning',
      title: t('vlans.impact.svi', { vlanId }),
      detail: t('vlans.impact.sviDetail', { address }),
    },
  ];
}

export function assessReservedId(vlanId: number, { reservedVlans }: VlanConfig['context']): Impact[] {
  if (!isVlanInList(vlanId, reservedVlans)) return [];
  return [
    {
      severity: 'warning',
      title: t('vlans.impact.reserved', { vlanId }),
      detail: t('vlans.impact.reservedDetail', { reservedVlans }),
    },
  ];
}

export function assessVtpPropagation({ vtpMode }: VlanConfig['context']): Impact[] {
  if (vtpMode === 'server')
    return [
      { severity: 'warning', title: t('vlans.impact.vtpServer'), detail: t('vlans.impact.vtpServerDetail') },
    ];
  if (vtpMode === null)
    return [
      {
        severity: 'warning',
        title: t('vlans.impact.vtpUnknown'),
        detail: t('vlans.impact.vtpUnknownDetail'),
      },
    ];
  return [];
}
