import type { ChangeScope, LiveState } from '../config/impact';
import { formatInterfaceNames } from '../config/impactText';
import type { SwitchDriver } from '../drivers/SwitchDriver';
import { t } from '../i18n/i18n';
import type { VpcStatus } from '../model/layer2';
import { readOptional } from './readOptional';

type HealthSnapshot = Pick<LiveState, 'interfaces' | 'portChannels' | 'spanningTree' | 'vpcStatus'>;

type HealthBaseline = HealthSnapshot & Pick<LiveState, 'switchports'>;

interface HealthFinding {
  text: string;
  /** True for a recovery, and for an effect on something that the change named. */
  isExpected: boolean;
}

type InterfaceEvent = 'wentDown' | 'errDisabled' | 'leftChannel' | 'blocked' | 'vpcDegraded' | 'cameUp';

const VPC_CHECKS = ['isPeerUp', 'isKeepaliveUp', 'isConsistent'] as const satisfies (keyof VpcStatus)[];

/** Reads again what the baseline has. Rejects when the interfaces cannot be read. */
export async function readHealth(driver: SwitchDriver, baseline: HealthSnapshot): Promise<HealthSnapshot> {
  const [interfaces, portChannels, spanningTree, vpcStatus] = await Promise.all([
    driver.getInterfaces(),
    baseline.portChannels && readOptional(driver.getPortChannels()),
    baseline.spanningTree && readOptional(driver.getSpanningTree()),
    baseline.vpcStatus && readOptional(driver.getVpcStatus()),
  ]);
  return { interfaces, portChannels, spanningTree, vpcStatus };
}

/** Each list is undefined when its source could not be read. */
function listNamesByCondition({ interfaces, portChannels, vpcStatus }: HealthSnapshot) {
  return {
    up: interfaces?.filter(({ status }) => status === 'up').map(({ name }) => name),
    errDisabled: interfaces?.filter(({ status }) => status === 'errDisabled').map(({ name }) => name),
    bundled: portChannels
      ?.flatMap(({ members }) => members)
      .filter(({ state }) => state === 'bundled')
      .map(({ interfaceName }) => interfaceName),
    healthyVpc: vpcStatus?.vpcs
      .filter(({ isUp, isConsistent }) => isUp && isConsistent)
      .map(({ interfaceName }) => interfaceName),
  };
}

function subtractNames(names: string[] | undefined, otherNames: string[] | undefined): string[] {
  return names && otherNames ? names.filter((name) => !otherNames.includes(name)) : [];
}

function compareSpanningTree(before: HealthSnapshot, after: HealthSnapshot) {
  const previousInstances = new Map(
    before.spanningTree?.instances.map((instance) => [instance.name, instance]),
  );
  const blockedNames = new Set<string>();
  const rerootedInstances = [];
  for (const instance of after.spanningTree?.instances ?? []) {
    const previous = previousInstances.get(instance.name);
    if (!previous) continue;
    if (previous.rootMacAddress !== instance.rootMacAddress) rerootedInstances.push(instance);
    for (const { interfaceName } of instance.ports.filter(
      ({ state }) => state === 'blocking' || state === 'broken',
    )) {
      if (previous.ports.some((port) => port.interfaceName === interfaceName && port.state === 'forwarding'))
        blockedNames.add(interfaceName);
    }
  }
  return { blockedNames: [...blockedNames], rerootedInstances };
}

/** The interfaces that a change names, the access ports and SVIs of its VLANs, and the members of those channels. */
function listScopeNames(
  { interfaceNames = [], vlanIds = [] }: ChangeScope,
  { portChannels, switchports }: HealthBaseline,
): string[] {
  const accessPortNames = (switchports ?? [])
    .filter(
      ({ mode, accessVlanId }) =>
        mode === 'access' && accessVlanId !== null && vlanIds.includes(accessVlanId),
    )
    .map(({ interfaceName }) => interfaceName);
  const names = [...interfaceNames, ...accessPortNames, ...vlanIds.map((vlanId) => `Vlan${vlanId}`)];
  const members =
    portChannels?.filter(({ name }) => names.includes(name)).flatMap((channel) => channel.members) ?? [];
  return [...names, ...members.map(({ interfaceName }) => interfaceName)];
}

/** Lists what differs in ports, channel members, STP and vPC. Only a destructive change is expected to take anything down. */
export function compareHealth(
  before: HealthBaseline,
  after: HealthSnapshot,
  change: { scope: ChangeScope; isDestructive: boolean },
): HealthFinding[] {
  const scope = change.isDestructive ? change.scope : {};
  const scopeNames = listScopeNames(scope, before);

  function describeEvent(event: InterfaceEvent, names: string[], isExpected: boolean): HealthFinding[] {
    return names.length > 0
      ? [{ text: t(`changes.health.${event}`, { names: formatInterfaceNames(names) }), isExpected }]
      : [];
  }
  function describeLoss(event: InterfaceEvent, names: string[]): HealthFinding[] {
    const unexpectedNames = subtractNames(names, scopeNames);
    return [
      ...describeEvent(event, unexpectedNames, false),
      ...describeEvent(event, subtractNames(names, unexpectedNames), true),
    ];
  }

  const previous = listNamesByCondition(before);
  const current = listNamesByCondition(after);
  const downNames = subtractNames(previous.up, current.up);
  const errDisabledNames = subtractNames(current.errDisabled, previous.errDisabled);
  const { blockedNames, rerootedInstances } = compareSpanningTree(before, after);
  const rootFinding = {
    text: t('changes.health.rootChanged', {
      count: rerootedInstances.length,
      name: rerootedInstances[0]?.name ?? '',
    }),
    isExpected: rerootedInstances.every(({ vlanId }) => vlanId !== null && scope.vlanIds?.includes(vlanId)),
  };
  const failedVpcChecks = VPC_CHECKS.filter(
    (check) => before.vpcStatus?.[check] && after.vpcStatus?.[check] === false,
  );

  return [
    ...failedVpcChecks.map((check) => ({ text: t(`changes.health.vpcFailure.${check}`), isExpected: false })),
    ...describeEvent('errDisabled', errDisabledNames, false),
    ...describeLoss('wentDown', subtractNames(downNames, errDisabledNames)),
    ...describeLoss(
      'leftChannel',
      subtractNames(subtractNames(previous.bundled, current.bundled), downNames),
    ),
    ...describeLoss(
      'vpcDegraded',
      subtractNames(subtractNames(previous.healthyVpc, current.healthyVpc), downNames),
    ),
    ...describeEvent('blocked', blockedNames, false),
    ...(rerootedInstances.length > 0 ? [rootFinding] : []),
    ...describeEvent('cameUp', subtractNames(current.up, previous.up), true),
  ];
}

/** `38 ports up; STP and vPC unchanged`, naming only what was compared. For a comparison without findings. */
export function summarizeHealth({ interfaces, spanningTree, vpcStatus }: HealthSnapshot): string {
  const count = interfaces?.filter(({ kind, status }) => kind === 'physical' && status === 'up').length ?? 0;
  const ports = t('changes.health.portsUp', { count });
  if (!spanningTree) return ports;
  return t(vpcStatus ? 'changes.health.stpAndVpcUnchanged' : 'changes.health.stpUnchanged', { ports });
}
