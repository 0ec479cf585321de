import isEqual from 'fast-deep-equal';
import { formatVlanList } from '../../model/vlanList';
import { listObjectChanges } from '../objectChanges';
import { subtractVlans } from './allowedVlans';
import {
  DEFAULT_SETTINGS,
  INTERFACE_FIELDS,
  type InterfaceConfig,
  type InterfaceField,
  type InterfaceSettings,
  listAddresses,
} from './schema';

/** Fields of which every change can interrupt traffic. The others do so in one direction, or never. */
const INTERRUPTING_FIELDS: InterfaceField[] = [
  'speed',
  'duplex',
  'mtu',
  'mode',
  'accessVlanId',
  'voiceVlanId',
  'nativeVlanId',
  'portType',
  'bpduGuard',
  'vrfName',
  // A first address also replaces `ip address dhcp` or `ip unnumbered`, which the area does not model.
  'ipv4Address',
];

export type InterfaceChange = ReturnType<typeof listInterfaceChanges>[number];

function listChangedFields(before: InterfaceSettings, after: InterfaceSettings): InterfaceField[] {
  return INTERFACE_FIELDS.filter((field) => !isEqual(before[field], after[field]));
}

export function changesAnyField(
  { fields }: { fields: InterfaceField[] },
  candidates: InterfaceField[],
): boolean {
  return fields.some((field) => candidates.includes(field));
}

/** What the change does to each interface that it touches. */
export function listInterfaceChanges(currentConfig: InterfaceConfig, desiredConfig: InterfaceConfig) {
  return listObjectChanges(currentConfig.interfaces, desiredConfig.interfaces).map((change) => {
    const { key: name, before = DEFAULT_SETTINGS, after = DEFAULT_SETTINGS } = change;
    const isCreated = !change.before;
    const isDeleted = !change.after;
    const fields = listChangedFields(before, after);
    const isShutDown = fields.includes('adminState') && after.adminState === 'shutdown';
    const losesPower = fields.includes('poeMode') && after.poeMode === 'never';
    const isStopped = isDeleted || losesPower || (isShutDown && !isCreated);
    const losesAddress = listAddresses(before).some((prefix) => !listAddresses(after).includes(prefix));
    const keptAddresses = before.vrfName === after.vrfName ? listAddresses(before) : [];
    return {
      name,
      before,
      after,
      fields,
      isCreated,
      isDeleted,
      isStopped,
      losesAddress,
      isInterrupted:
        isStopped || losesAddress || (!isCreated && changesAnyField({ fields }, INTERRUPTING_FIELDS)),
      lostVlans: getLostVlans(before, after),
      addedAddresses: listAddresses(after).filter((prefix) => !keptAddresses.includes(prefix)),
    };
  });
}

function getLostVlans(before: InterfaceSettings, after: InterfaceSettings): string {
  if (before.mode === 'access' || before.mode === 'routed') return '';
  if (before.mode === 'trunk' && after.mode === 'routed') return before.allowedVlans;
  if (before.mode === 'trunk' && after.mode === 'access')
    return subtractVlans(
      before.allowedVlans,
      formatVlanList([after.accessVlanId, after.voiceVlanId ?? after.accessVlanId]),
    );
  return subtractVlans(before.allowedVlans, after.allowedVlans);
}
