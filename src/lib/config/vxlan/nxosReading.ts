import { type ConfigNode, findValue, hasLine, matchNodes } from '../../drivers/nxos/configTree';
import { sortNaturally } from '../../model/naturalSort';
import { parseEnabledFeatures } from '../shared/nxos/features';
import { planMode } from '../shared/nxos/planning';
import {
  type EvpnSettings,
  isVniInRanges,
  type Layer2Vni,
  NVE_NAME,
  type NveSettings,
  type Replication,
  type TenantVrf,
  type VxlanConfig,
} from './schema';

const MODELLED_NVE_LINE_PATTERN =
  /^((no )?shutdown|host-reachability protocol bgp|source-interface \S+|member vni \d+( associate-vrf)?)$/;

/** The lines of each matching block, by the pattern's first group. A block can be printed in several parts. */
function indexBlocks(nodes: ConfigNode[], pattern: RegExp): Map<string, ConfigNode[]> {
  const linesByKey = new Map<string, ConfigNode[]>();
  for (const {
    groups: [key = ''],
    children,
  } of matchNodes(nodes, pattern))
    linesByKey.set(key, [...(linesByKey.get(key) ?? []), ...children]);
  return linesByKey;
}

function listBlockLines(nodes: ConfigNode[], modeLine: string): ConfigNode[] {
  return nodes.filter(({ line }) => line === modeLine).flatMap(({ children }) => children);
}

function hasDescendant(nodes: ConfigNode[], expectedLine: string): boolean {
  return nodes.some(({ line, children }) => line === expectedLine || hasDescendant(children, expectedLine));
}

function parseEvpnSettings(
  lines: ConfigNode[],
  targetLines: ConfigNode[],
  targetPattern: RegExp,
): EvpnSettings {
  const targets = matchNodes(targetLines, targetPattern);
  const listTargets = (expectedDirection: string) =>
    sortNaturally([
      ...new Set(
        targets.flatMap(({ groups: [direction, target = ''] }) =>
          direction === expectedDirection || direction === 'both' ? target : [],
        ),
      ),
    ]);
  return {
    routeDistinguisher: findValue(lines, 'rd'),
    importTargets: listTargets('import'),
    exportTargets: listTargets('export'),
  };
}

function parseReplication(memberLines: ConfigNode[] | undefined): Replication | null {
  if (!memberLines) return null;
  const group = findValue(memberLines, 'mcast-group');
  if (group) return { type: 'multicast', group };
  const protocol = findValue(memberLines, 'ingress-replication protocol');
  if (protocol !== 'static') return { type: protocol === 'bgp' ? 'bgp' : 'inherited' };
  const peers = matchNodes(
    listBlockLines(memberLines, 'ingress-replication protocol static'),
    /^peer-ip (\S+)$/,
  );
  return { type: 'static', peerAddresses: sortNaturally(peers.flatMap(({ groups }) => groups)) };
}

function parseNve(lines: ConfigNode[]): NveSettings {
  return {
    sourceInterfaceName: matchNodes(lines, /^source-interface (loopback\d+)/)[0]?.groups[0] ?? null,
    isEnabled: hasLine(lines, 'no shutdown'),
    usesEvpn: hasLine(lines, 'host-reachability protocol bgp'),
  };
}

function findVrfVni(lines: ConfigNode[]): string | undefined {
  return matchNodes(lines, /^vni (\d+)/)[0]?.groups[0];
}

/** A VNI counts only once the NVE has it, which is the last step, so an interrupted creation can be repeated. */
function parseVrf(lines: ConfigNode[], vlanIdsByVni: Map<string, number>, memberVnis: string[]): TenantVrf {
  const vni = findVrfVni(lines);
  return {
    layer3Vni:
      vni && isVniInRanges(Number(vni), memberVnis)
        ? { vni: Number(vni), vlanId: vlanIdsByVni.get(vni) ?? null }
        : null,
    evpn: parseEvpnSettings(
      lines,
      listBlockLines(lines, 'address-family ipv4 unicast'),
      /^route-target (\w+) (\S+) evpn$/,
    ),
  };
}

function parseVlanMappings(runningConfig: ConfigNode[]): Map<string, number> {
  return new Map(
    matchNodes(runningConfig, /^vlan (\d+)$/).flatMap(({ groups: [vlanId], children }) => {
      const vni = findValue(children, 'vn-segment');
      return vni ? [[vni, Number(vlanId)] as const] : [];
    }),
  );
}

function listUnmodelledLines(nveLines: ConfigNode[]): string[] {
  return nveLines.flatMap(({ line, children }) => {
    const childLines = children.map((child) => child.line);
    if (!MODELLED_NVE_LINE_PATTERN.test(line))
      return children.length > 0 ? planMode(line, childLines) : [line];
    return planMode(
      line,
      childLines.filter((childLine) => !/^(mcast-group|ingress-replication) /.test(childLine)),
    );
  });
}

export function parseVxlanConfig(runningConfig: ConfigNode[]): VxlanConfig {
  const nveLines = listBlockLines(runningConfig, `interface ${NVE_NAME}`);
  const vlanIdsByVni = parseVlanMappings(runningConfig);
  const vrfBlocks = [...indexBlocks(runningConfig, /^vrf context (?!management$)(\S+)$/)];
  const layer3MemberVnis = matchNodes(nveLines, /^member vni ([\d-]+) associate-vrf$/).flatMap(
    ({ groups }) => groups,
  );
  const vrfs = Object.fromEntries(
    vrfBlocks.map(([name, lines]) => [name, parseVrf(lines, vlanIdsByVni, layer3MemberVnis)]),
  );
  const layer3Vnis = new Set(vrfBlocks.map(([, lines]) => findVrfVni(lines)));
  const memberBlocks = indexBlocks(nveLines, /^member vni (\d+)$/);
  const evpnBlocks = indexBlocks(listBlockLines(runningConfig, 'evpn'), /^vni (\d+) l2$/);

  function parseLayer2Vni(vni: string): Layer2Vni {
    const evpnLines = evpnBlocks.get(vni) ?? [];
    return {
      vlanId: vlanIdsByVni.get(vni) ?? null,
      replication: parseReplication(memberBlocks.get(vni)),
      evpn: parseEvpnSettings(evpnLines, evpnLines, /^route-target (\w+) (\S+)$/),
    };
  }

  const fixedVnis = [
    // Ranges, and the one-line `member vni 10010 mcast-group …` of older releases.
    ...matchNodes(nveLines, /^member vni (\d+-\d+|\d+(?= mcast-group))/),
    // A layer 3 VNI that has no VLAN, or no VRF.
    ...vrfBlocks.flatMap(([, lines]) => matchNodes(lines, /^vni (\d+) l3$/i)),
    ...matchNodes(nveLines, /^member vni (\d+) associate-vrf$/).filter(
      ({ groups: [vni = ''] }) => !layer3Vnis.has(vni),
    ),
  ].flatMap(({ groups }) => groups);

  return {
    endpoints: hasLine(runningConfig, `interface ${NVE_NAME}`) ? { [NVE_NAME]: parseNve(nveLines) } : {},
    layer2Vnis: Object.fromEntries(
      [...new Set([...vlanIdsByVni.keys(), ...memberBlocks.keys()])]
        .filter((vni) => !layer3Vnis.has(vni))
        .map((vni) => [vni, parseLayer2Vni(vni)]),
    ),
    vrfs,
    context: {
      isEvpnRunning:
        hasLine(runningConfig, 'nv overlay evpn') &&
        hasDescendant(matchNodes(runningConfig, /^router bgp /), 'address-family l2vpn evpn'),
      minVni: 1,
      maxVni: 16_777_214,
      hasAutoValue: true,
      canChangeVrfDistinguisher: true,
      fixedVnis,
      addressedVlanIds: matchNodes(runningConfig, /^interface Vlan(\d+)$/)
        .filter(({ children }) => matchNodes(children, /^ip(v6)? address /).length > 0)
        .map(({ groups: [vlanId] }) => Number(vlanId)),
      unmodelledLines: listUnmodelledLines(nveLines),
      enabledFeatures: parseEnabledFeatures(runningConfig),
      evpnInstances: [],
    },
  };
}
