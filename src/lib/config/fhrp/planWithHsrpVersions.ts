import { listObjectChanges } from '../objectChanges';
import type { FhrpConfig, HsrpVersion } from './schema';

/** A group above 255 exists only under version 2, so an upgrade precedes the groups and a downgrade follows them. */
export function planWithHsrpVersions<Operation>(
  currentConfig: FhrpConfig,
  desiredConfig: FhrpConfig,
  groupOperations: Operation[],
  planVersion: (interfaceName: string, version: HsrpVersion) => Operation[],
): Operation[] {
  const changes = listObjectChanges(currentConfig.hsrpVersions, desiredConfig.hsrpVersions);
  const planChangesTo = (version: HsrpVersion) =>
    changes.flatMap(({ key, after }) => (after === version ? planVersion(key, version) : []));
  return [...planChangesTo(2), ...groupOperations, ...planChangesTo(1)];
}
