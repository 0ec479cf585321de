import { readVrfName, requireString } from '../../drivers/iosxe/parsers/leafValues';
import { encodeKeys, NATIVE_PATH } from '../../drivers/iosxe/paths';
import { type IosxeRelease, isReleaseAtLeast } from '../../drivers/iosxe/release';
import type { RestconfWrite } from '../../drivers/operation';
import {
  getMember,
  readNumber,
  readRows,
  readString,
  type ReplyObject,
  requireObject,
} from '../../drivers/replyValues';
import { getAddressFamily } from '../../model/ipAddress';
import { type AddressFamily, DEFAULT_VRF_NAME } from '../../model/layer3';
import type { IosxePlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { planNativeLeaf, planNativeMerge } from '../shared/iosxe/planning';
import { indexServers, suggestVrfName } from '../shared/remoteServers';
import { formatNativeLines, keepLeaves } from '../shared/unmodelledOptions';
import { type LoggingConfig, type LoggingServer, type LoggingSettings, readSeverity } from './schema';

const LOGGING_PATH = `${NATIVE_PATH}/logging`;
const SOURCE_PATH = `${LOGGING_PATH}/source-interface-conf`;
const DEFAULTS = { bufferBytes: null, historySize: 1, historySeverity: 'warnings' } as const;
const MAX_BUFFER_BYTES = 2_147_483_647;

/** Hosts with another transport or port are in further lists, which are returned as `otherLists`. */
function parseHostLists(container: unknown, family: AddressFamily) {
  const {
    [`${family}-host-list`]: globalList,
    [`${family}-host-vrf-list`]: vrfList,
    ...otherLists
  } = requireObject(container ?? {}, 'logging/host');
  const servers = [globalList, vrfList]
    .flatMap((list) => readRows(list, 'A logging host list'))
    .map(({ [`${family}-host`]: host, vrf, ...otherLeaves }): LoggingServer => ({
      host: requireString(host, `${family}-host`),
      vrfName: readVrfName(vrf),
      severity: null,
      ...keepLeaves(otherLeaves),
    }));
  return { servers, otherLists };
}

/** Each VRF has its own source interface. */
function parseSources(container: unknown): Record<string, string> {
  const entries = readRows(getMember(container, 'source-interface-vrf'), 'source-interface-vrf').map(
    (row) => [readVrfName(row.vrf), requireString(row['interface-name'], 'interface-name')] as const,
  );
  const globalSource = readString(getMember(container, 'interface-name-non-vrf'));
  return { ...Object.fromEntries(entries), ...(globalSource && { [DEFAULT_VRF_NAME]: globalSource }) };
}

export function parseIosxeLoggingConfig(loggingNode: unknown): LoggingConfig {
  const {
    host,
    trap,
    history,
    buffered,
    'buffered-config': bufferConfig,
    'source-interface-conf': sources,
    ...otherNodes
  } = requireObject(loggingNode ?? {}, 'logging');
  const ipv4 = parseHostLists(host, 'ipv4');
  const ipv6 = parseHostLists(getMember(host, 'ipv6'), 'ipv6');
  const buffer = getMember(bufferConfig, 'common-config', 'buffered') ?? buffered;
  const servers = indexServers([...ipv4.servers, ...ipv6.servers]);
  const sourceVrfName = suggestVrfName(servers);
  const { [sourceVrfName]: sourceInterface = null, ...otherSources } = parseSources(sources);
  return {
    servers,
    settings: {
      serverSeverity: readSeverity(getMember(trap, 'severity')) ?? 'informational',
      sourceInterface,
      isBufferEnabled: getMember(bufferConfig, 'buffered') !== false,
      bufferBytes: readNumber(getMember(buffer, 'size-value')),
      bufferSeverity: readSeverity(getMember(buffer, 'severity-level')) ?? 'debugging',
      historySize: readNumber(getMember(history, 'size')) ?? DEFAULTS.historySize,
      historySeverity: readSeverity(getMember(history, 'severity-level')) ?? DEFAULTS.historySeverity,
    },
    context: {
      maxBufferBytes: MAX_BUFFER_BYTES,
      defaults: DEFAULTS,
      isHistoryLogSource: true,
      sourceVrfName,
      unmodelledLines: [
        ...Object.entries(otherSources).map(([vrfName, name]) => `source-interface ${name} vrf ${vrfName}`),
        ...formatNativeLines({ ...ipv4.otherLists, ipv6: undefined, ...ipv6.otherLists, ...otherNodes }),
      ],
    },
  };
}

function locateServer({ host, vrfName }: LoggingServer): { listPath: string; keys: Record<string, string> } {
  const family = getAddressFamily(host);
  const containerPath = `${LOGGING_PATH}/host${family === 'ipv6' ? '/ipv6' : ''}`;
  const keys = { [`${family}-host`]: host };
  return vrfName === DEFAULT_VRF_NAME
    ? { listPath: `${containerPath}/${family}-host-list`, keys }
    : { listPath: `${containerPath}/${family}-host-vrf-list`, keys: { ...keys, vrf: vrfName } };
}

/** A server has only its keys to edit, so every change is a creation or a deletion. */
function planServer({ before, after }: ObjectChange<LoggingServer>): RestconfWrite[] {
  const server = after ?? before;
  if (!server) return [];
  const { listPath, keys } = locateServer(server);
  return after
    ? [planNativeMerge(listPath, [{ ...keys, ...after.otherLeaves }])]
    : [{ method: 'DELETE', path: `${listPath}=${encodeKeys(...Object.values(keys))}` }];
}

function planSource(
  { settings, context: { sourceVrfName } }: LoggingConfig,
  interfaceName: string | null,
): RestconfWrite[] {
  if (interfaceName === settings.sourceInterface) return [];
  if (!sourceVrfName || sourceVrfName === DEFAULT_VRF_NAME)
    return [planNativeLeaf(`${SOURCE_PATH}/interface-name-non-vrf`, interfaceName)];
  const listPath = `${SOURCE_PATH}/source-interface-vrf`;
  return interfaceName
    ? [planNativeMerge(listPath, [{ vrf: sourceVrfName, 'interface-name': interfaceName }])]
    : [{ method: 'DELETE', path: `${listPath}=${encodeKeys(sourceVrfName)}` }];
}

function indexLeaves(settings: LoggingSettings, release: IosxeRelease): ReplyObject {
  const bufferPath = isReleaseAtLeast(release, 17, 15)
    ? 'buffered-config/common-config/buffered'
    : 'buffered';
  return {
    'trap/severity': settings.serverSeverity,
    'buffered-config/buffered': settings.isBufferEnabled ? null : false,
    [`${bufferPath}/size-value`]: settings.bufferBytes,
    [`${bufferPath}/severity-level`]: settings.bufferSeverity,
    'history/size': settings.historySize,
    'history/severity-level': settings.historySeverity,
  };
}

export const iosxeLoggingPlanner: IosxePlanner<LoggingConfig> = {
  readConfig: async (reader) => parseIosxeLoggingConfig(await reader.readNode(LOGGING_PATH)),

  planChange: (currentConfig, desiredConfig, release) => [
    ...listObjectChanges(currentConfig.servers, desiredConfig.servers).flatMap(planServer),
    ...planSource(currentConfig, desiredConfig.settings.sourceInterface),
    ...listObjectChanges(
      indexLeaves(currentConfig.settings, release),
      indexLeaves(desiredConfig.settings, release),
    ).map(({ key, after }) => planNativeLeaf(`${LOGGING_PATH}/${key}`, after)),
  ],
};
