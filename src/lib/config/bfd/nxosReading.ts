import { type ConfigNode, hasLine, matchNodes, parseConfigTree } from '../../drivers/nxos/configTree';
import type { NxosConfigReader } from '../../drivers/nxos/NxosConfigReader';
import { parseIpAddress } from '../../model/ipAddress';
import { parseEnabledFeatures, readFeatureConfig } from '../shared/nxos/features';
import { listVrfBlocks } from '../shared/nxos/vrfBlocks';
import { listNxosTransitInterfaces } from '../shared/transitInterfaces';
import { parseNxosStaticRoutes } from '../staticroute/nxos';
import { type BfdConfig, type BfdNextHop, type BfdTimers, indexNextHops } from './schema';

const NEXUS_9000_TIMERS: BfdTimers = { transmitMs: 50, receiveMs: 50, multiplier: 3 };

function parseTimers(nodes: ConfigNode[]): BfdTimers | null {
  const [transmitMs, receiveMs, multiplier] =
    matchNodes(nodes, /^bfd interval (\d+) min_rx (\d+) multiplier (\d+)$/)[0]?.groups.map(Number) ?? [];
  return transmitMs && receiveMs && multiplier ? { transmitMs, receiveMs, multiplier } : null;
}

function parseNextHops(runningConfig: ConfigNode[]): BfdNextHop[] {
  return listVrfBlocks(runningConfig).flatMap(({ vrfName, nodes }) =>
    matchNodes(nodes, /^ip(?:v6)? route static bfd (\S+) (\S+)$/).map(
      ({ groups: [interfaceName = '', nextHop = ''] }) => ({
        vrfName,
        interfaceName,
        nextHop: parseIpAddress(nextHop) ?? nextHop,
      }),
    ),
  );
}

/** The default timers differ between models and are printed only with `all`. */
async function readGlobalTimers(
  reader: NxosConfigReader,
  runningConfig: ConfigNode[],
): Promise<BfdTimers | null> {
  const timers = parseTimers(runningConfig);
  if (timers || !hasLine(runningConfig, 'feature bfd')) return timers;
  const [configText = ''] = await reader.readText(['show running-config bfd all']);
  return parseTimers(parseConfigTree(configText));
}

export async function readNxosBfdConfig(reader: NxosConfigReader): Promise<BfdConfig> {
  const runningConfig = await readFeatureConfig(reader, ['bfd']);
  const config: BfdConfig = {
    global: { timers: (await readGlobalTimers(reader, runningConfig)) ?? NEXUS_9000_TIMERS },
    templates: {},
    interfaces: {},
    nextHops: indexNextHops(parseNextHops(runningConfig)),
    hsrpBindings: {},
    context: {
      interfaceVrfs: {},
      staticRoutes: parseNxosStaticRoutes(runningConfig),
      maxIntervalMs: 999,
      minMultiplier: 1,
      enabledFeatures: parseEnabledFeatures(runningConfig),
      redirectingInterfaceNames: [],
    },
  };
  for (const { interfaceName, vrfName, isRouted, nodes } of listNxosTransitInterfaces(runningConfig)) {
    const timers = parseTimers(nodes);
    if (!isRouted && !timers) continue;
    config.context.interfaceVrfs[interfaceName] = vrfName;
    if (timers) config.interfaces[interfaceName] = { timers, templateName: null };
    if (nodes.some(({ line }) => /^hsrp (\d|bfd)/.test(line)))
      config.hsrpBindings[interfaceName] = hasLine(nodes, 'hsrp bfd');
    if (!hasLine(nodes, 'no ip redirects')) config.context.redirectingInterfaceNames.push(interfaceName);
  }
  return config;
}
