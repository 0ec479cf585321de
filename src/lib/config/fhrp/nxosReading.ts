import { type ConfigNode, hasLine, matchNodes } from '../../drivers/nxos/configTree';
import { redactConfigText } from '../../drivers/redactConfigText';
import { readNumber } from '../../drivers/replyValues';
import { parseEnabledFeatures } from '../shared/nxos/features';
import { listNxosTransitInterfaces } from '../shared/transitInterfaces';
import {
  createDefaultGroup,
  createFhrpConfig,
  FHRP_PROTOCOLS,
  type FhrpConfig,
  type FhrpGroup,
  type FhrpProtocol,
  type GroupIdentity,
} from './schema';

const GROUP_PATTERNS: Record<FhrpProtocol, RegExp> = {
  hsrp: /^hsrp (\d+)(?: ipv4)?$/,
  vrrp: /^vrrp (\d+)$/,
  vrrpv3: /^vrrpv3 (\d+) address-family ipv4$/,
};

/** The switch pads HSRP timers with spaces: `timers  1  3`. */
const SETTING_PATTERNS = {
  address: /^(?:ip|address) ([\d.]+)(?: primary)?$/,
  // Some releases print the default vPC thresholds, which follow the priority.
  priority: /^priority (\d+)(?: forwarding-threshold lower [01] upper \1$)? ?/,
  hsrpTimers: /^timers +(msec +)?(\d+) +(msec +)?(\d+)$/,
  vrrpInterval: /^advertisement-interval (\d+)$/,
  vrrpv3Interval: /^timers advertise (\d+)$/,
  flag: /^(no )?(preempt|shutdown)$/,
};

function parseTimers(findSetting: (pattern: RegExp) => string[]): Partial<FhrpGroup> {
  const [helloUnit, hello, holdUnit, hold] = findSetting(SETTING_PATTERNS.hsrpTimers);
  if (hello)
    return {
      helloIntervalMs: Number(hello) * (helloUnit ? 1 : 1000),
      holdTimeMs: Number(hold) * (holdUnit ? 1 : 1000),
    };
  const [intervalSeconds] = findSetting(SETTING_PATTERNS.vrrpInterval);
  if (intervalSeconds) return { helloIntervalMs: Number(intervalSeconds) * 1000 };
  const [intervalMs] = findSetting(SETTING_PATTERNS.vrrpv3Interval);
  return intervalMs ? { helloIntervalMs: Number(intervalMs) } : {};
}

function parseGroup(identity: GroupIdentity, nodes: ConfigNode[]): FhrpGroup {
  const defaults = createDefaultGroup(identity);
  const findSetting = (pattern: RegExp) => matchNodes(nodes, pattern)[0]?.groups ?? [];
  return {
    ...defaults,
    ...parseTimers(findSetting),
    virtualAddress: findSetting(SETTING_PATTERNS.address)[0] ?? null,
    priority: readNumber(findSetting(SETTING_PATTERNS.priority)[0]) ?? defaults.priority,
    isPreemptEnabled: defaults.isPreemptEnabled
      ? !hasLine(nodes, 'no preempt')
      : nodes.some(({ line }) => line.startsWith('preempt')),
    // A version 2 group starts shut down.
    isShutdown:
      identity.protocol === 'vrrp'
        ? !hasLine(nodes, 'no shutdown')
        : identity.protocol === 'vrrpv3' && hasLine(nodes, 'shutdown'),
    unmodelledLines: nodes
      .map(({ line }) =>
        Object.values(SETTING_PATTERNS).reduce((text, pattern) => text.replace(pattern, ''), line),
      )
      .filter(Boolean)
      .map(redactConfigText),
  };
}

export function parseNxosFhrpConfig(runningConfig: ConfigNode[]): FhrpConfig {
  const enabledFeatures = parseEnabledFeatures(runningConfig);
  const runningVrrpVersion = FHRP_PROTOCOLS.find(
    (protocol) => protocol !== 'hsrp' && enabledFeatures.includes(protocol),
  );
  return createFhrpConfig(
    listNxosTransitInterfaces(runningConfig).map(({ interfaceName, ipv4Addresses, nodes }) => ({
      interfaceName,
      addresses: ipv4Addresses,
      hsrpVersion: hasLine(nodes, 'hsrp version 2') ? 2 : 1,
      groups: FHRP_PROTOCOLS.flatMap((protocol) =>
        matchNodes(nodes, GROUP_PATTERNS[protocol]).map(({ groups: [groupId], children }) =>
          parseGroup({ protocol, interfaceName, groupId: Number(groupId) }, children),
        ),
      ),
    })),
    {
      protocols: runningVrrpVersion ? ['hsrp', runningVrrpVersion] : [...FHRP_PROTOCOLS],
      minHsrpHelloMs: 250,
      minHsrpHoldMs: 750,
      enabledFeatures,
    },
  );
}
