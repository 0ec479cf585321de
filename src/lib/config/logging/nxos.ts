import { type ConfigNode, findValue, hasLine, matchNodes } from '../../drivers/nxos/configTree';
import { readInterfaceName } from '../../drivers/nxos/nxosValues';
import type { CliCommand } from '../../drivers/operation';
import { readNumber } from '../../drivers/replyValues';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import type { NxosPlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { joinKeywords } from '../shared/commandText';
import { planValue } from '../shared/nxos/planning';
import { indexServers } from '../shared/remoteServers';
import { keepKeywords } from '../shared/unmodelledOptions';
import {
  type LoggingConfig,
  type LoggingServer,
  type LoggingSettings,
  readSeverity,
  SEVERITIES,
  type Severity,
} from './schema';

const DEFAULT_SEVERITY = 'notifications';
/** The largest size is also the default. */
const MAX_LOG_FILE_BYTES = 4_194_304;

/** Releases differ in which VRF the configuration leaves out, so it is taken from `show logging server`. */
export function parseServerVrfNames(text: string): Record<string, string> {
  const matches = text.matchAll(/^\{(\S+)\}[^{]*?server VRF:\s+(\S+)/gm);
  return Object.fromEntries(Array.from(matches, ([, host = '', vrfName = '']) => [host, vrfName]));
}

export function parseNxosLoggingConfig(nodes: ConfigNode[], vrfNames: Record<string, string>): LoggingConfig {
  const servers = matchNodes(nodes, /^logging server (?!dns-refresh-interval )(\S+)(?: ([0-7])\b)?(.*)$/).map(
    ({ groups: [host = '', severity, options = ''] }): LoggingServer => ({
      host,
      vrfName: / use-vrf (\S+)/.exec(options)?.[1] ?? vrfNames[host] ?? DEFAULT_VRF_NAME,
      severity: readSeverity(severity) ?? DEFAULT_SEVERITY,
      ...keepKeywords(options.replace(/ use-vrf \S+/, '')),
    }),
  );
  const [fileName = 'messages', fileSeverity, fileSize, fileOptions = ''] =
    matchNodes(nodes, /^logging logfile (\S+) ([0-7])(?: size (\d+))?(.*)$/)[0]?.groups ?? [];
  const otherNodes = matchNodes(
    nodes,
    /^(no )?logging (?!server (?!dns-refresh-interval )|source-interface |logfile|history )/,
  );
  return {
    servers: indexServers(servers),
    settings: {
      serverSeverity: null,
      sourceInterface: readInterfaceName(findValue(nodes, 'logging source-interface')),
      isBufferEnabled: !hasLine(nodes, 'no logging logfile'),
      bufferBytes: readNumber(fileSize) ?? MAX_LOG_FILE_BYTES,
      bufferSeverity: readSeverity(fileSeverity) ?? DEFAULT_SEVERITY,
      historySize: readNumber(findValue(nodes, 'logging history size')),
      historySeverity: readSeverity(matchNodes(nodes, /^logging history ([0-7])$/)[0]?.groups[0]),
    },
    context: {
      maxBufferBytes: MAX_LOG_FILE_BYTES,
      defaults: { bufferBytes: MAX_LOG_FILE_BYTES, historySize: null, historySeverity: null },
      isHistoryLogSource: false,
      logFile: { name: fileName, ...keepKeywords(fileOptions) },
      unmodelledLines: otherNodes.map(({ line }) => line),
    },
  };
}

function formatSeverity(severity: Severity | null): string | null {
  return severity && String(SEVERITIES.indexOf(severity));
}

/** A repeated `logging server` adds to the server's options, so an edit removes it first. */
function planServer({ before, after }: ObjectChange<LoggingServer>): CliCommand[] {
  const commands = before ? [`no logging server ${before.host}`] : [];
  if (!after) return commands;
  const { host, severity, otherKeywords, vrfName } = after;
  return [
    ...commands,
    joinKeywords(`logging server ${host}`, formatSeverity(severity), otherKeywords, `use-vrf ${vrfName}`),
  ];
}

function planLogFile(
  { settings: before, context: { logFile } }: LoggingConfig,
  after: LoggingSettings,
): CliCommand[] {
  const fieldNames = ['isBufferEnabled', 'bufferBytes', 'bufferSeverity'] as const;
  if (!after.isBufferEnabled || fieldNames.every((name) => before[name] === after[name])) return [];
  return [
    joinKeywords(
      'logging logfile',
      logFile?.name,
      formatSeverity(after.bufferSeverity),
      `size ${after.bufferBytes ?? MAX_LOG_FILE_BYTES}`,
      logFile?.otherKeywords,
    ),
  ];
}

export const nxosLoggingPlanner: NxosPlanner<LoggingConfig> = {
  async readConfig(reader) {
    const [nodes, [serverText = '']] = await Promise.all([
      reader.readRunningConfig(),
      reader.readText(['show logging server']),
    ]);
    return parseNxosLoggingConfig(nodes, parseServerVrfNames(serverText));
  },

  planChange(currentConfig, { servers, settings: after }) {
    const before = currentConfig.settings;
    return [
      ...listObjectChanges(currentConfig.servers, servers).flatMap(planServer),
      ...planValue('logging source-interface', before.sourceInterface, after.sourceInterface),
      ...planLogFile(currentConfig, after),
      ...planValue('logging history size', before.historySize, after.historySize),
      ...planValue(
        'logging history',
        formatSeverity(before.historySeverity),
        formatSeverity(after.historySeverity),
      ),
    ];
  },
};
