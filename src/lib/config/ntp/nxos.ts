import { type ConfigNode, findValue, matchNodes } from '../../drivers/nxos/configTree';
import { readInterfaceName } from '../../drivers/nxos/nxosValues';
import { redactConfigText } from '../../drivers/redactConfigText';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import type { NxosPlanner } from '../ConfigArea';
import { joinKeywords } from '../shared/commandText';
import { planLines } from '../shared/nxos/planning';
import { indexServers } from '../shared/remoteServers';
import { keepKeywords } from '../shared/unmodelledOptions';
import type { NtpConfig, NtpServer } from './schema';

function parseServer([host = '', options = '']: string[]): NtpServer {
  const otherOptions = options.replace(/ use-vrf \S+/, '');
  return {
    host,
    vrfName: / use-vrf (\S+)/.exec(options)?.[1] ?? DEFAULT_VRF_NAME,
    isPreferred: otherOptions.includes(' prefer'),
    ...keepKeywords(otherOptions.replace(' prefer', '')),
  };
}

export function parseNxosNtpConfig(nodes: ConfigNode[]): NtpConfig {
  const otherNodes = matchNodes(nodes, /^no feature ntp$|^ntp (?!server |source-interface )/);
  return {
    servers: indexServers(
      matchNodes(nodes, /^ntp server (\S+)(.*)$/).map(({ groups }) => parseServer(groups)),
    ),
    settings: { sourceInterface: readInterfaceName(findValue(nodes, 'ntp source-interface')) },
    context: { unmodelledLines: otherNodes.map(({ line }) => redactConfigText(line)) },
  };
}

function formatCommands({ servers, settings: { sourceInterface } }: NtpConfig): string[] {
  return [
    ...Object.values(servers).map(({ host, isPreferred, vrfName, otherKeywords }) =>
      joinKeywords(`ntp server ${host}`, isPreferred && 'prefer', `use-vrf ${vrfName}`, otherKeywords),
    ),
    ...(sourceInterface ? [`ntp source-interface ${sourceInterface}`] : []),
  ];
}

export const nxosNtpPlanner: NxosPlanner<NtpConfig> = {
  readConfig: async (reader) => parseNxosNtpConfig(await reader.readRunningConfig()),

  planChange(currentConfig, desiredConfig) {
    // A repeated `ntp server` adds to the server's options, so an edit removes the old line first.
    const commands = planLines(formatCommands(currentConfig), formatCommands(desiredConfig));
    const isDisabled = currentConfig.context.unmodelledLines.includes('no feature ntp');
    return isDisabled && commands.length > 0 ? ['feature ntp', ...commands] : commands;
  },
};
