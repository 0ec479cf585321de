import { t } from '../i18n/i18n';
import type { StpInstance, StpPort } from '../model/layer2';
import { sortNaturally } from '../model/naturalSort';
import type { TableDefinition } from './TableDefinition';

const RECENT_TOPOLOGY_CHANGE_SECONDS = 10 * 60;

export function formatInstanceName({ name, vlanId }: StpInstance): string {
  return vlanId === null ? name : t('vlans.objectName', { vlanId });
}

export function isBlockedPort({ state }: StpPort): boolean {
  return state === 'blocking' || state === 'broken';
}

export function listBlockedPortNames(instances: readonly StpInstance[]): string[] {
  const blockedPorts = instances.flatMap(({ ports }) => ports.filter(isBlockedPort));
  return sortNaturally([...new Set(blockedPorts.map(({ interfaceName }) => interfaceName))]);
}

/** null without a change; the switch's timer then counts from the start of the instance. */
export function getTopologyChangeAge({
  topologyChangeCount,
  secondsSinceTopologyChange,
}: StpInstance): number | null {
  return topologyChangeCount === 0 ? null : secondsSinceTopologyChange;
}

export function isRecentTopologyChange(ageSeconds: number | null): boolean {
  return ageSeconds !== null && ageSeconds < RECENT_TOPOLOGY_CHANGE_SECONDS;
}

export const stpTable: TableDefinition<StpInstance> = {
  tableName: 'spanning-tree',
  getKey: ({ name }) => name,
  sortRows: (instances) => sortNaturally(instances, ({ name }) => name),
  getSearchFields: ({ name, rootMacAddress, ports }) => [
    name,
    rootMacAddress,
    ...ports.map(({ interfaceName }) => interfaceName),
  ],
  isInVlan: (instance, vlanId) => instance.vlanId === vlanId,
  listColumns: () => [
    { header: t('tables.stp.instance'), getValue: ({ name }) => name },
    { header: t('tables.stp.isRoot'), getValue: ({ isRoot }) => t(isRoot ? 'common.yes' : 'common.no') },
    { header: t('tables.stp.rootBridge'), getValue: ({ rootMacAddress }) => rootMacAddress },
    { header: t('tables.stp.rootPriority'), getValue: ({ rootPriority }) => rootPriority },
    { header: t('tables.stp.rootPort'), getValue: ({ rootInterfaceName }) => rootInterfaceName },
    { header: t('tables.stp.rootCost'), getValue: ({ rootCost }) => rootCost },
    {
      header: t('tables.stp.blockedPorts'),
      getValue: (instance) => listBlockedPortNames([instance]).join(', '),
    },
    { header: t('tables.stp.topologyChanges'), getValue: ({ topologyChangeCount }) => topologyChangeCount },
    { header: t('tables.stp.secondsSinceChange'), getValue: getTopologyChangeAge },
  ],
};
