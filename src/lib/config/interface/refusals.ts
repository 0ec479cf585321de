import { t } from '../../i18n/i18n';
import { abbreviateInterfaceName } from '../../model/interfaceName';
import { isAddressInPrefix, splitIpPrefix } from '../../model/ipAddress';
import { getChannelName, listOwnFields } from './editableFields';
import { type InterfaceChange, listInterfaceChanges } from './interfaceChanges';
import { type InterfaceConfig, isVirtualInterface, listAddresses } from './schema';

function doPrefixesOverlap(left: string, right: string): boolean {
  return (
    isAddressInPrefix(splitIpPrefix(left).address, right) ||
    isAddressInPrefix(splitIpPrefix(right).address, left)
  );
}

/** A disabled interface may share a subnet, which is how a link is prepared for a move. */
function findOverlap(
  { name, after, addedAddresses }: InterfaceChange,
  { interfaces }: InterfaceConfig,
): string | null {
  if (after.adminState === 'shutdown') return null;
  for (const address of addedAddresses) {
    const [otherName] =
      Object.entries(interfaces).find(
        ([candidateName, settings]) =>
          candidateName !== name &&
          settings.adminState === 'enabled' &&
          settings.vrfName === after.vrfName &&
          listAddresses(settings).some((prefix) => doPrefixesOverlap(prefix, address)),
      ) ?? [];
    if (otherName)
      return t('portAreas.interface.refusal.overlap', { address, name: abbreviateInterfaceName(otherName) });
  }
  return null;
}

/** The form sends only fields that apply, but the port may have changed mode or joined a channel since it opened. */
function findInapplicableEdit(
  { name, before, fields }: InterfaceChange,
  { context }: InterfaceConfig,
): string | null {
  const ownFields = listOwnFields(context, name, before.mode);
  const isModeChange = fields.includes('mode') && ownFields.includes('mode');
  if (isModeChange || fields.every((field) => ownFields.includes(field))) return null;
  const channelName = getChannelName(context, name);
  const shortName = abbreviateInterfaceName(name);
  return channelName
    ? t('portAreas.interface.refusal.member', {
        name: shortName,
        channelName: abbreviateInterfaceName(channelName),
      })
    : t('portAreas.interface.refusal.otherMode', { name: shortName });
}

function findChangeRefusal(change: InterfaceChange, desiredConfig: InterfaceConfig): string | null {
  const { after, isDeleted } = change;
  const name = abbreviateInterfaceName(change.name);
  if (isDeleted)
    return isVirtualInterface(name) && name !== 'Vlan1'
      ? null
      : t('portAreas.interface.refusal.undeletable', { name });
  if (after.secondaryAddresses.length > 0 && !after.ipv4Address)
    return t('portAreas.interface.refusal.secondaryOnly');
  if (after.ipv4Address && after.secondaryAddresses.includes(after.ipv4Address))
    return t('portAreas.interface.refusal.primaryRepeated', { address: after.ipv4Address });
  return findInapplicableEdit(change, desiredConfig) ?? findOverlap(change, desiredConfig);
}

export function findInterfaceRefusal(
  currentConfig: InterfaceConfig,
  desiredConfig: InterfaceConfig,
): string | null {
  for (const [name, settings] of Object.entries(desiredConfig.interfaces)) {
    // A request that holds only some fields edits an interface and cannot create one.
    if (currentConfig.interfaces[name] || (isVirtualInterface(name) && 'mode' in settings)) continue;
    return t('portAreas.interface.refusal.missing', { name: abbreviateInterfaceName(name) });
  }
  const changes = listInterfaceChanges(currentConfig, desiredConfig);
  return changes.map((change) => findChangeRefusal(change, desiredConfig)).find(Boolean) ?? null;
}
