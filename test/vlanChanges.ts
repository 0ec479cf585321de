import type { ChangeContext } from '../src/lib/changes/ChangeDefinition';
import { removeObject, setObject } from '../src/lib/config/objectChanges';
import { vlanArea } from '../src/lib/config/vlan/area';
import { applyPlan, prepareConfigChange } from './applyConfigChange';

/** Plans one change that gives each VLAN ID its name, or deletes it for null. */
export function prepareVlanChange(context: ChangeContext, namesById: Record<number, string | null>) {
  return prepareConfigChange(context, vlanArea, (currentConfig) =>
    Object.entries(namesById).reduce(
      (config, [vlanId, name]) =>
        name === null
          ? removeObject(config, 'vlans', vlanId)
          : setObject(config, 'vlans', vlanId, { name, state: 'active' }),
      currentConfig,
    ),
  );
}

export async function applyVlanChange(context: ChangeContext, namesById: Record<number, string | null>) {
  return (await applyPlan(context, await prepareVlanChange(context, namesById))).record;
}

export async function readVlanName({ connection }: ChangeContext, vlanId: number) {
  return (await connection.driver.getVlans()).find(({ id }) => id === vlanId)?.name;
}

/** Newest first. */
export function listRecords({ runtime, connection }: ChangeContext) {
  return runtime.changeStore.records.listDocuments(connection.profileId);
}
