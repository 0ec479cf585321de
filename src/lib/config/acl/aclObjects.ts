import { getObject, listObjectChanges, type ObjectChange, removeObject, setObject } from '../objectChanges';
import { flattenDirections, type InterfacesByDirection } from '../shared/direction';
import { type Acl, type AclBinding, type AclConfig, getAclFamily } from './schema';

function getAclName(entryKey: string): string {
  return entryKey.slice(0, entryKey.lastIndexOf(' '));
}

export function indexAcls(acls: Acl[]): Pick<AclConfig, 'lists' | 'entries'> {
  const entryTexts: AclConfig['entries'] = {};
  for (const { name, entries } of acls) {
    for (const { sequence, text } of entries) entryTexts[`${name} ${sequence}`] = text;
  }
  return {
    lists: Object.fromEntries(acls.map(({ name, entries, ...settings }) => [name, settings])),
    entries: entryTexts,
  };
}

export function getBindingKey({ interfaceName, family, direction }: Omit<AclBinding, 'aclName'>): string {
  return `${interfaceName} ${family} ${direction}`;
}

export function indexBindings(bindings: AclBinding[]): AclConfig['bindings'] {
  return Object.fromEntries(bindings.map((binding) => [getBindingKey(binding), binding]));
}

export function findAcl(config: AclConfig, name: string): Acl | undefined {
  const settings = getObject(config.lists, name);
  if (!settings) return undefined;
  const entries = Object.keys(config.entries)
    .filter((key) => key.startsWith(name) && getAclName(key) === name)
    .map((key) => ({ sequence: Number(key.slice(name.length)), text: config.entries[key] ?? '' }));
  return { name, ...settings, entries: entries.sort((left, right) => left.sequence - right.sequence) };
}

export function listAcls(config: AclConfig): Acl[] {
  return Object.keys(config.lists).flatMap((name) => findAcl(config, name) ?? []);
}

export function listBindings({ bindings }: AclConfig, aclName: string): AclBinding[] {
  return Object.values(bindings).filter((binding) => binding.aclName === aclName);
}

export function listReferenceLocations({ context }: AclConfig, aclName: string): string[] {
  const references = context.references.filter((reference) => reference.aclName === aclName);
  return [...new Set(references.map(({ location }) => location))];
}

export function isAclInUse(config: AclConfig, aclName: string): boolean {
  return listBindings(config, aclName).length > 0 || listReferenceLocations(config, aclName).length > 0;
}

/** The ACLs whose settings or entries differ, keyed by name. */
export function listAclChanges(currentConfig: AclConfig, desiredConfig: AclConfig): ObjectChange<Acl>[] {
  const names = new Set([
    ...listObjectChanges(currentConfig.lists, desiredConfig.lists).map(({ key }) => key),
    ...listObjectChanges(currentConfig.entries, desiredConfig.entries).map(({ key }) => getAclName(key)),
  ]);
  return [...names].map((name) => ({
    key: name,
    before: findAcl(currentConfig, name),
    after: findAcl(desiredConfig, name),
  }));
}

function omitEntries({ entries }: AclConfig, aclName: string): AclConfig['entries'] {
  return Object.fromEntries(Object.entries(entries).filter(([key]) => getAclName(key) !== aclName));
}

function listOtherBindings({ bindings }: AclConfig, aclName: string): AclBinding[] {
  return Object.values(bindings).filter((binding) => binding.aclName !== aclName);
}

/** Returns a copy of `config` without the ACL, its entries and its bindings. */
export function removeAcl(config: AclConfig, aclName: string): AclConfig {
  return {
    ...removeObject(config, 'lists', aclName),
    entries: omitEntries(config, aclName),
    bindings: indexBindings(listOtherBindings(config, aclName)),
  };
}

/** Returns a copy of `config` with the ACL created or replaced, and bound to exactly `interfaceNames`. */
export function setAcl(config: AclConfig, acl: Acl, interfaceNames: InterfacesByDirection): AclConfig {
  const { name, entries, ...settings } = acl;
  const family = getAclFamily(acl.kind);
  const bindings = flattenDirections(interfaceNames).map((target) => ({ ...target, family, aclName: name }));
  return {
    ...setObject(config, 'lists', name, settings),
    entries: { ...omitEntries(config, name), ...indexAcls([acl]).entries },
    bindings: indexBindings([...listOtherBindings(config, name), ...bindings]),
  };
}
