import { t } from '../../i18n/i18n';
import { abbreviateInterfaceName } from '../../model/interfaceName';
import { parseVlanList } from '../../model/vlanList';
import { subtractVlans } from './allowedVlans';
import type { InterfaceChange } from './interfaceChanges';

function formatTrunkTitle(name: string, { before, after }: InterfaceChange): string | null {
  const addedIds = parseVlanList(subtractVlans(after.allowedVlans, before.allowedVlans)) ?? [];
  const removedIds = parseVlanList(subtractVlans(before.allowedVlans, after.allowedVlans)) ?? [];
  const [vlanId, ...otherIds] = [...addedIds, ...removedIds];
  if (vlanId === undefined || otherIds.length > 0) return null;
  return t(`portAreas.interface.titles.${addedIds.length > 0 ? 'addVlan' : 'removeVlan'}`, { name, vlanId });
}

/** Names a common edit of one field of one interface, such as `Shut down Eth1/3`. Null for any other change. */
export function formatInterfaceTitle([change, ...otherChanges]: InterfaceChange[]): string | null {
  if (!change || otherChanges.length > 0) return null;
  if (change.isCreated || change.isDeleted || change.fields.length !== 1) return null;

  const name = abbreviateInterfaceName(change.name);
  switch (change.fields[0]) {
    case 'adminState':
      return t(`portAreas.interface.titles.${change.after.adminState}`, { name });
    case 'accessVlanId':
      return t('portAreas.interface.titles.moveToVlan', { name, vlanId: change.after.accessVlanId });
    case 'allowedVlans':
      return formatTrunkTitle(name, change);
    default:
      return null;
  }
}
