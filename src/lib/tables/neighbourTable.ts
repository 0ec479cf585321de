import { t } from '../i18n/i18n';
import { abbreviateInterfaceName } from '../model/interfaceName';
import type { Neighbour, NeighbourCapability } from '../model/layer2';
import { sortNaturally } from '../model/naturalSort';
import type { TableDefinition } from './TableDefinition';

/** Phones and access points also advertise that they bridge, so the more specific kinds come first. */
const DEVICE_KINDS: NeighbourCapability[] = ['phone', 'accessPoint', 'switch', 'router', 'host'];

export function getDeviceKind({ capabilities }: Neighbour): NeighbourCapability | undefined {
  return DEVICE_KINDS.find((kind) => capabilities.includes(kind));
}

/** Only a slotted name is abbreviated: a phone's `Port 1` is not Po1, and a server's `eth0` is not Eth0. */
export function formatRemotePort({ remoteInterfaceName }: Neighbour): string | null {
  return remoteInterfaceName?.includes('/')
    ? abbreviateInterfaceName(remoteInterfaceName)
    : remoteInterfaceName;
}

export function formatCapabilities({ capabilities }: Neighbour): string {
  return capabilities.map((capability) => t(`tables.neighbours.capabilityNames.${capability}`)).join(', ');
}

function getNeighbourKey({ localInterfaceName, deviceName, remoteInterfaceName }: Neighbour): string {
  return `${localInterfaceName} ${deviceName} ${remoteInterfaceName}`;
}

export const neighbourTable: TableDefinition<Neighbour> = {
  tableName: 'neighbours',
  getKey: getNeighbourKey,
  sortRows: (neighbours) => sortNaturally(neighbours, getNeighbourKey),
  // Without the remote port, so that an interface name selects this switch's port only.
  getSearchFields: (neighbour) => [
    neighbour.deviceName,
    neighbour.localInterfaceName,
    neighbour.managementAddress,
    neighbour.description,
    formatCapabilities(neighbour),
  ],
  listColumns: () => [
    { header: t('tables.neighbours.localPort'), getValue: ({ localInterfaceName }) => localInterfaceName },
    { header: t('common.name'), getValue: ({ deviceName }) => deviceName },
    { header: t('tables.neighbours.remotePort'), getValue: ({ remoteInterfaceName }) => remoteInterfaceName },
    {
      header: t('tables.neighbours.managementAddress'),
      getValue: ({ managementAddress }) => managementAddress,
    },
    { header: t('tables.neighbours.capabilities'), getValue: formatCapabilities },
    { header: t('common.description'), getValue: ({ description }) => description },
    { header: t('tables.fields.protocol'), getValue: ({ protocol }) => protocol },
  ],
};
