import { hasLine, matchNodes } from '../../drivers/nxos/configTree';
import { formatVlanList, parseVlanList, subtractVlanIds } from '../../model/vlanList';
import type { NxosPlanner } from '../ConfigArea';
import { indexPorts, readNxosPorts } from '../shared/layer2Ports';
import { parseEnabledFeatures, planWithFeature } from '../shared/nxos/features';
import { planFlag, planMode } from '../shared/nxos/planning';
import { orderOperations } from './orderOperations';
import type { DhcpSnoopingConfig } from './schema';

export const SNOOPING_COMMAND = 'ip dhcp snooping';
export const OPTION_82_COMMAND = `${SNOOPING_COMMAND} information option`;
export const TRUST_COMMAND = `${SNOOPING_COMMAND} trust`;

export function formatVlanLines(vlanIds: number[]): string[] {
  return vlanIds.length > 0 ? [`${SNOOPING_COMMAND} vlan ${formatVlanList(vlanIds)}`] : [];
}

export const nxosSnoopingPlanner: NxosPlanner<DhcpSnoopingConfig> = {
  async readConfig(reader) {
    const { runningConfig, ports } = await readNxosPorts(reader);
    const vlanLists = matchNodes(runningConfig, /^ip dhcp snooping vlan ([\d, -]+)$/).flatMap(
      ({ groups }) => groups,
    );
    const otherNodes = matchNodes(
      runningConfig,
      /^(no )?ip dhcp snooping (?!vlan |information option$)|^ip arp inspection vlan /,
    );
    return {
      settings: {
        global: {
          isEnabled: hasLine(runningConfig, SNOOPING_COMMAND),
          vlanIds: parseVlanList(vlanLists.join(',')) ?? [],
          insertsOption82: hasLine(runningConfig, OPTION_82_COMMAND),
        },
      },
      ports: indexPorts(ports, (portLines) => ({
        isTrusted: hasLine(portLines, TRUST_COMMAND),
        rateLimit: null,
      })),
      context: {
        enabledFeatures: parseEnabledFeatures(runningConfig),
        supportsRateLimit: false,
        vlanListKeys: [],
        unmodelledLines: otherNodes.map(({ line }) => line),
      },
    };
  },

  planChange(currentConfig, desiredConfig) {
    const before = currentConfig.settings.global;
    const after = desiredConfig.settings.global;
    const commands = orderOperations(currentConfig, desiredConfig, {
      planPort: (interfaceName, portBefore, portAfter) => [
        ...planMode(
          `interface ${interfaceName}`,
          planFlag(TRUST_COMMAND, portBefore.isTrusted, portAfter.isTrusted),
        ),
        // In interface mode, the global `ip dhcp snooping` would be read as an incomplete command.
        'exit',
      ],
      settingOperations: [
        ...planFlag(OPTION_82_COMMAND, before.insertsOption82, after.insertsOption82),
        ...formatVlanLines(subtractVlanIds(before.vlanIds, after.vlanIds)).map((line) => `no ${line}`),
        ...formatVlanLines(subtractVlanIds(after.vlanIds, before.vlanIds)),
      ],
      stateOperations: planFlag(SNOOPING_COMMAND, before.isEnabled, after.isEnabled),
    });
    return planWithFeature(currentConfig.context.enabledFeatures, 'dhcp', commands);
  },
};
