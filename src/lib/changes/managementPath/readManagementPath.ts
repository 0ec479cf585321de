import type { ChangeScope, LiveState } from '../../config/impact';
import type { SwitchConnection } from '../../connection/createSwitchConnection';
import { t } from '../../i18n/i18n';
import { getAddressFamily } from '../../model/ipAddress';
import { readOptional } from '../readOptional';
import {
  affectsForwarding,
  affectsOwnLogin,
  assessManagementPath,
  type PathAssessment,
} from './assessManagementPath';
import { readLoginVrfNames } from './readLoginVrfNames';
import { findEntryInterfaces, listAddressedInterfaces } from './tracePath';

/** Reads what the assessment needs beyond LiveState. It takes a promise, so that its reads run alongside those. */
export async function readManagementPath(
  { driver, endpoint: { host }, username }: SwitchConnection,
  scope: ChangeScope,
  pendingLiveState: Promise<LiveState>,
): Promise<PathAssessment> {
  if (affectsOwnLogin(scope, username))
    return { status: 'onPath', detail: t('changes.path.login', { username }) };
  if (!affectsForwarding(scope)) return { status: 'notApplicable', detail: '' };

  const [liveState, loginVrfNames] = await Promise.all([
    pendingLiveState,
    readOptional(readLoginVrfNames(driver)),
  ]);
  const entryVrfNames = findEntryInterfaces(host, liveState.ipInterfaces).map(({ vrfName }) => vrfName);
  const addressedInterfaces = listAddressedInterfaces(liveState.ipInterfaces);
  // A VRF with one addressed interface has one egress path, whatever its routes are.
  const routedVrfNames = [...new Set([...entryVrfNames, ...(loginVrfNames ?? [])])].filter(
    (vrfName) => addressedInterfaces.filter((ipInterface) => ipInterface.vrfName === vrfName).length > 1,
  );
  const routeTables = await Promise.all(
    routedVrfNames.map(
      async (vrfName) =>
        [vrfName, await readOptional(driver.getRoutes(vrfName, getAddressFamily(host)))] as const,
    ),
  );
  return assessManagementPath(scope, {
    ...liveState,
    host,
    loginVrfNames,
    routesByVrf: new Map(routeTables),
  });
}
