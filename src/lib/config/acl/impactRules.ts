import { t } from '../../i18n/i18n';
import type { Impact } from '../impact';
import type { ObjectChange } from '../objectChanges';
import { describeDirections } from '../shared/direction';
import { createImpact } from '../shared/findings';
import { hasRules } from './entryText';
import type { Acl, AclBinding, AclEntry } from './schema';
import { createShadowSearch } from './shadowedEntries';

/** These filter other ways into the switch, or VLANs that the management path analysis is not told about. */
const LOCKOUT_LOCATION_PATTERN = /^(line|ip ssh|vlan access-map)\b/;
const NEIGHBOUR_DISCOVERY_PATTERN = /^permit ((icmp|ipv6) any any( log)?$|icmp .* nd-n[as])/m;

export function isCatchAll({ text }: AclEntry): boolean {
  return /^(permit|deny) ((ip|ipv6) any )?any( log| log-input)?$/m.test(text);
}

/** What happens to traffic that no other rule matches. `explicit` means that a rule matches everything. */
export function getDefaultVerdict(entries: AclEntry[]): 'noRules' | 'explicit' | 'implicitDeny' {
  if (!hasRules(entries)) return 'noRules';
  return entries.some(isCatchAll) ? 'explicit' : 'implicitDeny';
}

/** The entries up to the first one that matches everything. */
function listReachableEntries(entries: AclEntry[]): AclEntry[] {
  const catchAllIndex = entries.findIndex(isCatchAll);
  return catchAllIndex < 0 ? entries : entries.slice(0, catchAllIndex + 1);
}

/** For a bound ACL. A Nexus 9000 has no implicit permit for neighbour discovery, and a final deny overrides one. */
export function assessNeighbourDiscovery({ name, kind, entries }: Acl): Impact[] {
  if (kind !== 'ipv6' || !hasRules(entries)) return [];
  const isPermitted = listReachableEntries(entries).some(({ text }) =>
    NEIGHBOUR_DISCOVERY_PATTERN.test(text),
  );
  return isPermitted ? [] : [createImpact('warning', 'policyAreas.acl.impact.neighbourDiscovery', { name })];
}

/** For an ACL that is in use after the change. */
export function assessUnmatchedTraffic({ name, entries }: Acl): Impact[] {
  const defaultVerdict = getDefaultVerdict(entries);
  if (defaultVerdict === 'noRules') return [createImpact('danger', 'policyAreas.acl.impact.empty', { name })];
  if (!listReachableEntries(entries).some(({ text }) => /^permit /m.test(text)))
    return [createImpact('danger', 'policyAreas.acl.impact.deniesAll', { name })];
  if (defaultVerdict === 'explicit') return [];
  return [createImpact('warning', 'policyAreas.acl.impact.implicitDeny', { name })];
}

export function assessShadowedEntries({ kind, entries }: Acl): Impact[] {
  const findShadowedEntries = createShadowSearch(kind);
  const shadowedEntries = [...findShadowedEntries(entries)];
  if (!shadowedEntries[0]) return [];
  const [sequence, coveringSequence] = shadowedEntries[0];
  return [
    createImpact('warning', 'policyAreas.acl.impact.shadowed', {
      count: shadowedEntries.length,
      sequence,
      coveringSequence,
    }),
  ];
}

export function assessReferences(name: string, locations: string[]): Impact[] {
  if (locations.length === 0) return [];
  const canLockOut = locations.some((location) => LOCKOUT_LOCATION_PATTERN.test(location));
  return [
    {
      severity: canLockOut ? 'danger' : 'warning',
      title: t('policyAreas.acl.impact.referenced', { name, locations: locations.join(', ') }),
      detail: t(
        canLockOut ? 'policyAreas.acl.impact.lockoutDetail' : 'policyAreas.acl.impact.referencedDetail',
      ),
    },
  ];
}

export function assessRemovedBindings(bindingChanges: ObjectChange<AclBinding>[]): Impact[] {
  const removedBindings = bindingChanges.flatMap(({ before }) => before ?? []);
  return [...new Set(removedBindings.map(({ aclName }) => aclName))].map((name) =>
    createImpact('warning', 'policyAreas.acl.impact.unbound', {
      name,
      targets: describeDirections(removedBindings.filter(({ aclName }) => aclName === name)),
    }),
  );
}

export function createTemporaryCopyImpact(name: string): Impact {
  return createImpact('info', 'policyAreas.acl.impact.copy', { name });
}
