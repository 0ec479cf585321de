import { type ConfigNode, matchNodes } from '../../../drivers/nxos/configTree';
import type { CliCommand } from '../../../drivers/operation';
import { DEFAULT_VRF_NAME } from '../../../model/layer3';
import { planMode } from './planning';

export interface VrfBlock {
  vrfName: string;
  nodes: ConfigNode[];
}

/** The default VRF's lines are at the top level, and every other VRF's are below `vrf context`. */
export function listVrfBlocks(runningConfig: ConfigNode[]): VrfBlock[] {
  return [
    { vrfName: DEFAULT_VRF_NAME, nodes: runningConfig },
    ...matchNodes(runningConfig, /^vrf context (\S+)$/).map(({ groups: [vrfName = ''], children }) => ({
      vrfName,
      nodes: children,
    })),
  ];
}

export function formatInVrf(vrfName: string, lines: string[]): string[] {
  return vrfName === DEFAULT_VRF_NAME ? lines : planMode(`vrf context ${vrfName}`, lines);
}

/** Leaves the VRF's mode, where a following command for the default VRF would otherwise be accepted. */
export function planInVrf(vrfName: string, commands: CliCommand[]): CliCommand[] {
  if (vrfName === DEFAULT_VRF_NAME || commands.length === 0) return commands;
  return [...formatInVrf(vrfName, commands), 'exit'];
}
