import { removeModulePrefix } from '../../drivers/iosxe/paths';
import { isReplyObject, readString } from '../../drivers/replyValues';
import type { AclConfig } from './schema';

/** ACL definitions, and the interface bindings that the area models. Paths have no module prefixes or keys. */
const MODELLED_PATH_PATTERN =
  /^\/(ip|ipv6|mac)\/access-list$|^\/interface\/(\w+(Ethernet|GigE)|Port-channel|Vlan|Loopback|Tunnel)\/(ip\/access-group\/(in|out)\/acl|ipv6\/traffic-filter\/access-list)$/;

/** The native model has no leafrefs to ACLs, so a reference is recognised by the names of its nodes. */
const REFERENCE_PATH_PATTERN =
  /acl|access-?(list|class|group)|traffic-filter|(distribute|group|redirect)-list|access-map\/match|nat\/.*list|ssm\/range|boundary/;

/** The part of a path that names a reference's owner, such as `line/vty`, `ip/http` or `class-map`. */
const OWNER_PATTERN = /^\/(?:policy\/)?((?:(?:ip|ipv6|line|router|vlan)\/)?[^/]+)/;

export function findIosxeReferences(native: unknown): AclConfig['context']['references'] {
  const references: AclConfig['context']['references'] = [];

  // Only maps are identified by name, because the key of an SNMP community is its secret.
  function visitNode(value: unknown, path: string, mapName: string): void {
    if (Array.isArray(value)) {
      for (const entry of value) visitNode(entry, path, mapName);
    } else if (isReplyObject(value)) {
      const ownName = path.endsWith('-map') ? readString(value.name) : null;
      for (const [memberName, member] of Object.entries(value)) {
        const memberPath = `${path}/${removeModulePrefix(memberName)}`;
        if (!MODELLED_PATH_PATTERN.test(memberPath)) visitNode(member, memberPath, ownName ?? mapName);
      }
    } else if (REFERENCE_PATH_PATTERN.test(path) && !path.endsWith('/direction')) {
      const aclName = readString(value);
      const owner = OWNER_PATTERN.exec(path)?.[1]?.replace('/', ' ');
      if (aclName) references.push({ aclName, location: `${owner} ${mapName}`.trim() });
    }
  }

  visitNode(native, '', '');
  return references;
}
