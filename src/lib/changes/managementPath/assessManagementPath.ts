import { isSameUsername } from '../../config/aaa/accountRules';
import type { ChangeScope } from '../../config/impact';
import { formatInterfaceNames } from '../../config/impactText';
import { t } from '../../i18n/i18n';
import { abbreviateInterfaceName } from '../../model/interfaceName';
import { splitIpPrefix } from '../../model/ipAddress';
import { findEntryInterfaces, type PathReads, type PathSegment, tracePath } from './tracePath';

export interface PathAssessment {
  /** `notApplicable` is for a change with an empty scope, about which nothing is claimed. */
  status: 'onPath' | 'offPath' | 'undetermined' | 'notApplicable';
  /** The evidence, in the user's words. */
  detail: string;
}

const UNCERTAIN_ROLES: PathSegment['role'][] = ['sameVrf', 'sameVlan', 'accessPoint'];

export function affectsOwnLogin({ affectsLogin, usernames }: ChangeScope, username: string): boolean {
  return Boolean(affectsLogin || usernames?.some((name) => isSameUsername(name, username)));
}

export function affectsForwarding({ interfaceNames, vlanIds, trunkVlans, routes }: ChangeScope): boolean {
  return [interfaceNames, vlanIds, trunkVlans, routes].some((members) => members?.length);
}

function isSegmentInScope({ interfaceName, vlanId }: PathSegment, scope: ChangeScope): boolean {
  const { interfaceNames = [], vlanIds = [], trunkVlans = [] } = scope;
  return (
    interfaceNames.includes(interfaceName) ||
    (vlanId !== null && vlanIds.includes(vlanId)) ||
    trunkVlans.some(
      (trunk) => trunk.interfaceName === interfaceName && (vlanId === null || trunk.vlanIds.includes(vlanId)),
    )
  );
}

function assessSegment({ role, interfaceName, vlanId }: PathSegment, host: string): PathAssessment {
  return {
    status: UNCERTAIN_ROLES.includes(role) ? 'undetermined' : 'onPath',
    detail: t(`changes.path.${role}`, {
      interfaceName: abbreviateInterfaceName(interfaceName),
      vlanId: vlanId ?? '',
      host,
    }),
  };
}

function assessRoute(prefix: string): PathAssessment {
  return splitIpPrefix(prefix).length === 0
    ? { status: 'onPath', detail: t('changes.path.defaultRoute') }
    : { status: 'undetermined', detail: t('changes.path.otherRoute', { prefix }) };
}

function isTraceComplete(reads: PathReads, segments: PathSegment[]): boolean {
  const needsSwitchports = segments.some(({ vlanId }) => vlanId !== null);
  const needsPortChannels = segments.some(({ interfaceName }) => /^port-channel/i.test(interfaceName));
  return (
    reads.loginVrfNames !== null &&
    ![...reads.routesByVrf.values()].includes(null) &&
    (!needsSwitchports || reads.switchports !== null) &&
    (!needsPortChannels || reads.portChannels !== null)
  );
}

/** Compares the interfaces, VLANs and routes of a change with those that carry the session. */
export function assessManagementPath(scope: ChangeScope, reads: PathReads): PathAssessment {
  const unreadable: PathAssessment = { status: 'undetermined', detail: t('changes.path.unreadable') };
  const entryInterfaces = findEntryInterfaces(reads.host, reads.ipInterfaces);
  if (entryInterfaces.length === 0) return unreadable;

  const segments = tracePath(reads, entryInterfaces);
  const vrfNames = [...entryInterfaces.map(({ vrfName }) => vrfName), ...(reads.loginVrfNames ?? [])];
  const findings = [
    ...segments
      .filter((segment) => isSegmentInScope(segment, scope))
      .map((segment) => assessSegment(segment, reads.host)),
    ...(scope.routes ?? [])
      .filter(({ vrfName }) => vrfNames.includes(vrfName))
      .map(({ prefix }) => assessRoute(prefix)),
  ];
  const finding = findings.find(({ status }) => status === 'onPath') ?? findings[0];
  if (finding) return finding;
  if (!isTraceComplete(reads, segments)) return unreadable;

  const interfaceNames = formatInterfaceNames(entryInterfaces.map(({ interfaceName }) => interfaceName));
  return {
    status: 'offPath',
    detail: t('changes.path.connectedThrough', { count: entryInterfaces.length, interfaceNames }),
  };
}
