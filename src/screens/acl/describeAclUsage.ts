import { listReferenceLocations } from '../../lib/config/acl/aclObjects';
import type { AclConfig, AclKind } from '../../lib/config/acl/schema';
import { describeDirections, type InterfaceDirection } from '../../lib/config/shared/direction';
import { joinDetails } from '../../lib/format/joinDetails';
import { t } from '../../lib/i18n/i18n';

/** `IPv4 extended · inbound on Vlan30 · used by line vty` */
export function describeAclUsage(
  config: AclConfig,
  aclName: string,
  kind: AclKind,
  bindings: InterfaceDirection[],
): string {
  const locations = listReferenceLocations(config, aclName).join(', ');
  const usage = joinDetails(
    describeDirections(bindings),
    locations && t('policyAreas.acl.usedBy', { locations }),
  );
  return joinDetails(t(`policyAreas.acl.kinds.${kind}`), usage || t('policyAreas.acl.notApplied'));
}
