import { t } from '../../i18n/i18n';
import { setObject } from '../objectChanges';

export const FHRP_PROTOCOLS = ['hsrp', 'vrrp', 'vrrpv3'] as const;
/** Also the name of the NX-OS feature. */
export type FhrpProtocol = (typeof FHRP_PROTOCOLS)[number];
export type HsrpVersion = 1 | 2;

export const MAX_HSRP_V1_GROUP_ID = 255;

export interface GroupIdentity {
  protocol: FhrpProtocol;
  interfaceName: string;
  groupId: number;
}

/** An IPv4 group. */
export interface FhrpGroup extends GroupIdentity {
  /** null while the group has none, or learns it from its peer. */
  virtualAddress: string | null;
  priority: number;
  isPreemptEnabled: boolean;
  /** VRRP calls it the advertisement interval. */
  helloIntervalMs: number;
  /** null for VRRP, which derives it. */
  holdTimeMs: number | null;
  /** VRRP only. */
  isShutdown: boolean;
  unmodelledLines: string[];
}

export interface FhrpConfig {
  /** Keyed by getGroupKey. */
  groups: Record<string, FhrpGroup>;
  /** Keyed by interface name, because the groups of one interface share a version. */
  hsrpVersions: Record<string, HsrpVersion>;
  context: {
    /** The IPv4 addresses of each interface that can hold a group, with their prefix lengths. */
    interfaceAddresses: Record<string, string[]>;
    /** A switch runs one VRRP version at a time. HSRP is absent where the licence lacks it. */
    protocols: FhrpProtocol[];
    minHsrpHelloMs: number;
    minHsrpHoldMs: number;
    enabledFeatures: string[];
  };
}

/** What a reader finds on one interface. */
export interface FhrpInterface {
  interfaceName: string;
  addresses: string[];
  hsrpVersion: HsrpVersion;
  groups: FhrpGroup[];
}

export function getGroupKey({ protocol, interfaceName, groupId }: GroupIdentity): string {
  return `${interfaceName} ${protocol} ${groupId}`;
}

/** `HSRP 10`. */
export function formatGroupName({ protocol, groupId }: GroupIdentity): string {
  return `${t(`routingAreas.fhrp.protocols.${protocol}`)} ${groupId}`;
}

export function createDefaultGroup({ protocol, interfaceName, groupId }: GroupIdentity): FhrpGroup {
  const isHsrp = protocol === 'hsrp';
  return {
    protocol,
    interfaceName,
    groupId,
    virtualAddress: null,
    priority: 100,
    isPreemptEnabled: !isHsrp,
    helloIntervalMs: isHsrp ? 3000 : 1000,
    holdTimeMs: isHsrp ? 10_000 : null,
    isShutdown: false,
    unmodelledLines: [],
  };
}

/** HSRP takes milliseconds only for a sub-second hello, and then for a hold time of up to 3 s. */
export function getHsrpTimers({
  helloIntervalMs,
  holdTimeMs,
}: Pick<FhrpGroup, 'helloIntervalMs' | 'holdTimeMs'>) {
  const createTimer = (durationMs: number, isMsec: boolean) =>
    isMsec ? { unit: 'msec', value: durationMs } : { unit: 'seconds', value: durationMs / 1000 };
  const holdMs = holdTimeMs ?? 10_000;
  const isSubSecond = helloIntervalMs < 1000;
  return {
    hello: createTimer(helloIntervalMs, isSubSecond),
    hold: createTimer(holdMs, isSubSecond && holdMs <= 3000),
  };
}

export function createFhrpConfig(
  allInterfaces: FhrpInterface[],
  context: Omit<FhrpConfig['context'], 'interfaceAddresses'>,
): FhrpConfig {
  const interfaces = allInterfaces.filter(({ addresses, groups }) => addresses.length + groups.length > 0);
  const indexByName = <Value>(getValue: (item: FhrpInterface) => Value) =>
    Object.fromEntries(interfaces.map((item) => [item.interfaceName, getValue(item)]));
  return {
    groups: Object.fromEntries(
      interfaces.flatMap(({ groups }) => groups).map((group) => [getGroupKey(group), group]),
    ),
    hsrpVersions: indexByName(({ hsrpVersion }) => hsrpVersion),
    context: { ...context, interfaceAddresses: indexByName(({ addresses }) => addresses) },
  };
}

/** A switch discards a group's preempt delay, with any lines below it, when preemption is turned off. */
function removeUnusedPreemptDelay(group: FhrpGroup): FhrpGroup {
  if (group.isPreemptEnabled) return group;
  const remainingText = group.unmodelledLines.join('\n').replace(/^preempt.*(\n .*)*/gm, '');
  return { ...group, unmodelledLines: remainingText.split('\n').filter(Boolean) };
}

export function setFhrpGroup(
  config: FhrpConfig,
  { hsrpVersion, ...values }: GroupIdentity & Partial<FhrpGroup> & { hsrpVersion?: HsrpVersion },
): FhrpConfig {
  const key = getGroupKey(values);
  const group = removeUnusedPreemptDelay({ ...createDefaultGroup(values), ...config.groups[key], ...values });
  const editedConfig = setObject(config, 'groups', key, group);
  return values.protocol === 'hsrp' && hsrpVersion
    ? setObject(editedConfig, 'hsrpVersions', values.interfaceName, hsrpVersion)
    : editedConfig;
}
