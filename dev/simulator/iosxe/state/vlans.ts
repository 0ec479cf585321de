import { getEntries, getText, hasNode, type JsonObject } from '../datastore/json';

export const VLAN_LIST_PATH = 'vlan/Cisco-IOS-XE-vlan:vlan-list';

export interface Vlan {
  id: number;
  name: string;
  isActive: boolean;
}

/** They exist without being configured. */
export const DEFAULT_VLANS: Vlan[] = [
  { id: 1, name: 'default', isActive: true },
  { id: 1002, name: 'fddi-default', isActive: false },
  { id: 1003, name: 'token-ring-default', isActive: false },
  { id: 1004, name: 'fddinet-default', isActive: false },
  { id: 1005, name: 'trnet-default', isActive: false },
];

export function listVlans(config: JsonObject): Vlan[] {
  const configuredVlans = getEntries(config, VLAN_LIST_PATH)
    .map((entry) => ({
      id: Number(entry.id),
      name: getText(entry, 'name') ?? `VLAN${String(entry.id).padStart(4, '0')}`,
      isActive: entry.state !== 'suspend' && !hasNode(entry, 'shutdown'),
    }))
    .filter(({ id }) => !DEFAULT_VLANS.some((defaultVlan) => defaultVlan.id === id));
  return [...DEFAULT_VLANS, ...configuredVlans].sort((left, right) => left.id - right.id);
}

/** The entries of `vlan-v2`, which replaces `vlan` in 17.18, come first. */
export function listStpVlanEntries(config: JsonObject): JsonObject[] {
  return ['vlan-v2/vlan-v2', 'vlan'].flatMap((listPath) => getEntries(config, `spanning-tree/${listPath}`));
}
