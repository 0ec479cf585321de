import { MONITORING_ADDRESS } from '../../managementServers';
import { type ConfigNode, matchChildren } from '../engine/configTree';
import type { NxosModule } from '../engine/NxosModule';
import { joinLines } from '../formatting';

const SERVER_PATTERN =
  /^logging server (\S+)(?: ([0-7]))?(?: port (\d+))?(?: facility (\S+))?(?: use-vrf (\S+))?$/;
const SEVERITY_NAMES = [
  'emergencies',
  'alerts',
  'critical',
  'errors',
  'warnings',
  'notifications',
  'information',
  'debugging',
];

function formatServers(root: ConfigNode): string {
  const servers = matchChildren(root, SERVER_PATTERN);
  return joinLines([
    `Logging server:\t\t\t${servers.length > 0 ? 'enabled' : 'disabled'}`,
    ...servers.flatMap(({ values: [host, severity, port, facility, vrfName] }) => [
      `{${host}}`,
      `\tserver severity:\t${SEVERITY_NAMES[Number(severity || 5)]}`,
      `\tserver facility:\t${facility || 'local7'}`,
      `\tserver VRF:     \t${vrfName || 'default'}`,
      `\tserver port:    \t${port || 514}`,
    ]),
  ]);
}

export const loggingModule: NxosModule = {
  section: 'logging',
  rules: [
    {
      mode: 'config',
      pattern: /^logging logfile (\S+) ([0-7])(?: size (\d+))?( persistent threshold \d+)?$/,
      key: 'logging logfile',
      ranges: [null, null, [4096, 4_194_304]],
      normalize: ({ line }) => line.replace(' size 4194304', ''),
      defaultLine: 'logging logfile messages 5',
    },
    {
      mode: 'config',
      pattern: SERVER_PATTERN,
      key: 'logging server $1',
      normalize: ({ line }) => line.replace(/ use-vrf default$/, ''),
    },
    { mode: 'config', pattern: /^logging source-interface (\S+)$/, key: 'logging source-interface' },
    {
      mode: 'config',
      pattern: /^logging history size (\d+)$/,
      key: 'logging history size',
      ranges: [[0, 500]],
    },
    { mode: 'config', pattern: /^logging history ([0-7])$/, key: 'logging history' },
  ],
  showCommands: [{ pattern: /^show logging server$/, getText: ({ state }) => formatServers(state.config) }],
  createInitialConfig: () => [`logging server ${MONITORING_ADDRESS} 6 use-vrf management`],
};
