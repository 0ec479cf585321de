import { t } from '../../i18n/i18n';
import { abbreviateInterfaceName } from '../../model/interfaceName';
import type { Neighbour } from '../../model/layer2';
import { isVlanInList, parseVlanList } from '../../model/vlanList';
import type { Impact, LiveState } from '../impact';
import { formatInterfaceNames } from '../impactText';
import { createImpact } from '../shared/findings';
import { filterByStatus } from '../shared/liveState';
import type { InterfaceChange } from './interfaceChanges';

/** An interface together with its port-channel, or with its members. */
function listRelatedNames(name: string, { portChannels }: LiveState): string[] {
  const relatedNames = (portChannels ?? []).flatMap((channel) => {
    const memberNames = channel.members.map(({ interfaceName }) => interfaceName);
    if (channel.name === name) return memberNames;
    return memberNames.includes(name) ? channel.name : [];
  });
  return [name, ...relatedNames];
}

function listNeighbours(name: string, liveState: LiveState): Neighbour[] {
  const relatedNames = listRelatedNames(name, liveState);
  return (liveState.neighbours ?? []).filter(({ localInterfaceName }) =>
    relatedNames.includes(localInterfaceName),
  );
}

function isAccessPoint({ capabilities }: Neighbour): boolean {
  return capabilities.includes('accessPoint');
}

/** Phones and access points advertise their built-in bridge too. */
function isNetworkDevice(neighbour: Neighbour): boolean {
  const { capabilities } = neighbour;
  const isEndDevice = capabilities.includes('phone') || isAccessPoint(neighbour);
  return !isEndDevice && (capabilities.includes('switch') || capabilities.includes('router'));
}

function formatDeviceNames(neighbours: Neighbour[]): string {
  return [...new Set(neighbours.map(({ deviceName }) => deviceName))].join(', ');
}

export function assessUplink(interfaceName: string, liveState: LiveState): Impact[] {
  const name = abbreviateInterfaceName(interfaceName);
  const relatedNames: (string | null | undefined)[] = listRelatedNames(interfaceName, liveState);
  if (relatedNames.includes(liveState.vpcStatus?.peerLinkName)) {
    return [createImpact('danger', 'portAreas.impact.peerLink', { name })];
  }
  const deviceNames = formatDeviceNames(listNeighbours(interfaceName, liveState).filter(isNetworkDevice));
  const isRootPort = liveState.spanningTree?.instances.some(({ rootInterfaceName }) =>
    relatedNames.includes(rootInterfaceName),
  );
  if (!deviceNames && !isRootPort) return [];
  const detail = deviceNames
    ? t('portAreas.impact.uplinkDetail', { deviceNames })
    : t('portAreas.impact.rootPortDetail');
  return [{ severity: 'warning', title: t('portAreas.impact.uplink', { name }), detail }];
}

function receivesBpdus(name: string, liveState: LiveState): boolean {
  const hasSwitchNeighbour = listNeighbours(name, liveState).some(
    (neighbour) => isNetworkDevice(neighbour) && neighbour.capabilities.includes('switch'),
  );
  const leadsToRoot = (liveState.spanningTree?.instances ?? []).some(({ ports }) =>
    ports.some(
      ({ interfaceName, role }) => interfaceName === name && (role === 'root' || role === 'alternate'),
    ),
  );
  return hasSwitchNeighbour || leadsToRoot;
}

/** An edge port takes BPDU guard from a global default, which the area does not read. */
function mayEnableBpduGuard({ fields, after }: InterfaceChange): boolean {
  if (after.bpduGuard !== 'default') return after.bpduGuard === 'enable' && fields.includes('bpduGuard');
  return after.portType.startsWith('edge') && (fields.includes('portType') || fields.includes('bpduGuard'));
}

function changesBridgeAssurance({ before, after }: InterfaceChange): boolean {
  return after.mode !== 'routed' && (before.portType === 'network') !== (after.portType === 'network');
}

/** Spanning-tree settings that take a working link down. */
export function assessStpProtection(changes: InterfaceChange[], liveState: LiveState): Impact[] {
  const listNames = (isIncluded: (change: InterfaceChange) => boolean) =>
    changes.filter(isIncluded).map(({ name }) => name);
  const namesByRisk = {
    bpduGuard: listNames(mayEnableBpduGuard).filter((name) => receivesBpdus(name, liveState)),
    bridgeAssurance: filterByStatus(listNames(changesBridgeAssurance), 'up', liveState),
  };
  return (['bpduGuard', 'bridgeAssurance'] as const)
    .filter((risk) => namesByRisk[risk].length > 0)
    .map((risk) =>
      createImpact('danger', `portAreas.impact.${risk}`, { names: formatInterfaceNames(namesByRisk[risk]) }),
    );
}

export function assessAccessPoints(interfaceNames: string[], liveState: LiveState): Impact[] {
  const portNames = interfaceNames.filter((name) => listNeighbours(name, liveState).some(isAccessPoint));
  if (portNames.length === 0) return [];
  const count = portNames.length;
  return [
    createImpact('warning', 'portAreas.impact.accessPoint', {
      count,
      names: formatInterfaceNames(portNames),
    }),
  ];
}

/** `stoppedNames` are the ports that go down or leave their channel. */
export function assessLastMembers(stoppedNames: string[], { portChannels }: LiveState): Impact[] {
  return (portChannels ?? []).flatMap(({ name, members }): Impact[] => {
    // Some releases do not say which members with a link are bundled.
    const activeNames = members
      .filter(({ state }) => state === 'bundled' || state === 'unknown')
      .map(({ interfaceName }) => interfaceName);
    if (activeNames.length === 0 || !activeNames.every((activeName) => stoppedNames.includes(activeName)))
      return [];
    return [
      createImpact('danger', 'portAreas.impact.lastMember', {
        name: abbreviateInterfaceName(name),
        count: activeNames.length,
        names: formatInterfaceNames(activeNames),
      }),
    ];
  });
}

function assessActiveInterfaces(stoppedNames: string[], liveState: LiveState): Impact[] {
  const upNames = filterByStatus(stoppedNames, 'up', liveState);
  if (upNames.length === 0) return [];
  const count = upNames.length;
  const macCount =
    liveState.macEntries?.filter(({ interfaceName }) => upNames.includes(interfaceName ?? '')).length ?? 0;
  return [
    {
      severity: 'warning',
      title: t('portAreas.impact.active', { count, names: formatInterfaceNames(upNames) }),
      detail:
        macCount > 0
          ? t('portAreas.impact.macCount', { count: macCount })
          : t('portAreas.impact.activeDetail', { count }),
    },
  ];
}

/** Trunks that lose the same VLANs share one impact. A dynamic port that has negotiated no trunk loses none. */
export function assessLostVlans(
  ports: { name: string; lostVlans: string }[],
  { switchports, macEntries }: LiveState,
): Impact[] {
  const accessNames = new Set(
    switchports?.filter(({ mode }) => mode === 'access').map(({ interfaceName }) => interfaceName),
  );
  const trunks = ports.filter(({ name, lostVlans }) => lostVlans !== '' && !accessNames.has(name));
  return [...new Set(trunks.map(({ lostVlans }) => lostVlans))].map((vlans) => {
    const names = trunks.filter(({ lostVlans }) => lostVlans === vlans).map(({ name }) => name);
    const macCount = macEntries?.filter(
      ({ interfaceName, vlanId }) =>
        names.includes(interfaceName ?? '') && vlanId !== null && isVlanInList(vlanId, vlans),
    ).length;
    const count = parseVlanList(vlans)?.length ?? 0;
    return {
      severity: 'warning',
      title: t('portAreas.impact.lostVlans', {
        count,
        names: formatInterfaceNames(names),
        vlans: vlans.replaceAll(',', ', '),
      }),
      detail: macCount
        ? t('portAreas.impact.macCount', { count: macCount })
        : t('portAreas.impact.lostVlansDetail', { count }),
    };
  });
}

/** `affectedNames` are all interfaces whose traffic may be interrupted, and include `stoppedNames`. */
export function assessInterruption(
  affectedNames: string[],
  stoppedNames: string[],
  liveState: LiveState,
): Impact[] {
  return [
    ...assessLastMembers(stoppedNames, liveState),
    ...assessActiveInterfaces(stoppedNames, liveState),
    ...affectedNames.flatMap((name) => assessUplink(name, liveState)),
    ...assessAccessPoints(affectedNames, liveState),
  ];
}
