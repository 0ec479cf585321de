import { parseNxosHitCounts } from '../../src/lib/config/acl/status';
import { parseNxosBfdSessions } from '../../src/lib/config/bfd/status';
import { parseNxosFhrpStatus } from '../../src/lib/config/fhrp/status';
import { parseNxosSlaResults } from '../../src/lib/config/ipsla/status';
import { parseExtenderStatuses } from '../../src/lib/config/fex/status';
import { parseNxosPimInterfaces, parseNxosRendezvousPoints } from '../../src/lib/config/multicast/status';
import { parseServerVrfNames } from '../../src/lib/config/logging/nxos';
import { parseNxosNtpPeers } from '../../src/lib/config/ntp/status';
import { parseNxosNve, parseNxosPeers, parseNxosVnis } from '../../src/lib/config/vxlan/status';
import { parseSessionStates } from '../../src/lib/config/span/status';
import { assertActionSucceeded } from '../../src/lib/drivers/nxos/actions';
import { createCommandError, isFailureText } from '../../src/lib/drivers/nxos/commandErrors';
import {
  parseEnvelope,
  parseNxapiJson,
  parseRpcReply,
  parseShowReply,
  readBodyText,
} from '../../src/lib/drivers/nxos/nxapiReplies';
import { parseArpEntries } from '../../src/lib/drivers/nxos/parsers/parseArpEntries';
import { parseBootVariables, parseRunningImages } from '../../src/lib/drivers/nxos/parsers/parseBootInfo';
import { parseCheckpoints } from '../../src/lib/drivers/nxos/parsers/parseCheckpoints';
import {
  parseRollbackPatch,
  parseRunningConfig,
  parseUnsavedDiff,
} from '../../src/lib/drivers/nxos/parsers/parseConfigText';
import { parseEnvironment } from '../../src/lib/drivers/nxos/parsers/parseEnvironment';
import { parseFlashListing } from '../../src/lib/drivers/nxos/parsers/parseFlashListing';
import { parseInterfaces } from '../../src/lib/drivers/nxos/parsers/parseInterfaces';
import { parseInventory } from '../../src/lib/drivers/nxos/parsers/parseInventory';
import { parseIpInterfaces } from '../../src/lib/drivers/nxos/parsers/parseIpInterfaces';
import { parseLogs } from '../../src/lib/drivers/nxos/parsers/parseLogs';
import { parseMacEntries } from '../../src/lib/drivers/nxos/parsers/parseMacEntries';
import { parseCdpNeighbours, parseLldpNeighbours } from '../../src/lib/drivers/nxos/parsers/parseNeighbours';
import { parsePlatformInfo } from '../../src/lib/drivers/nxos/parsers/parsePlatformInfo';
import { parsePortChannels } from '../../src/lib/drivers/nxos/parsers/parsePortChannels';
import { parseProcesses } from '../../src/lib/drivers/nxos/parsers/parseProcesses';
import { parseRoutes } from '../../src/lib/drivers/nxos/parsers/parseRoutes';
import { parseSpanningTree } from '../../src/lib/drivers/nxos/parsers/parseSpanningTree';
import { parseSwitchports } from '../../src/lib/drivers/nxos/parsers/parseSwitchports';
import { parseSystemResources } from '../../src/lib/drivers/nxos/parsers/parseSystemResources';
import { parseTransceivers } from '../../src/lib/drivers/nxos/parsers/parseTransceivers';
import { parseVlans } from '../../src/lib/drivers/nxos/parsers/parseVlans';
import { parseKeepaliveAddress, parseVpcStatus } from '../../src/lib/drivers/nxos/parsers/parseVpcStatus';
import { parseVrfMembership, parseVrfs } from '../../src/lib/drivers/nxos/parsers/parseVrfs';
import { redactConfigText } from '../../src/lib/drivers/redactConfigText';
import { getMember } from '../../src/lib/drivers/replyValues';

type CaptureParser = (text: string, fileName: string) => unknown;

/** A capture does not record its command; errors are classified as those of a read. */
const CAPTURED_COMMAND = 'show capture';

/** Returns the command's output from a capture of that output alone, or of a whole envelope. */
function extractBody(text: string, fileName: string): unknown {
  const isJson = fileName.endsWith('.json') || /^\s*(\{|\[\s*\{|<)/.test(text);
  if (text.trim() === '') return {};
  if (!isJson) return text;
  const reply = parseNxapiJson(text);
  if (getMember(reply, 'ins_api')) {
    const result = parseShowReply(reply, [CAPTURED_COMMAND]).get(CAPTURED_COMMAND);
    if (result?.error) throw result.error;
    return result?.data;
  }
  const [element] = [reply].flat();
  if (!getMember(element, 'jsonrpc')) return reply ?? {};
  const { outputs, failure } = parseRpcReply({ ...(element as object), id: 1 }, [CAPTURED_COMMAND]);
  if (failure) throw failure;
  return getMember(element, 'result', 'body') || outputs[0] || {};
}

/** For a command that the app requests as structured output. */
function createStructuredParser(parseBody: (body: unknown) => unknown): CaptureParser {
  return (text, fileName) => {
    const body = extractBody(text, fileName);
    return typeof body === 'string' ? undefined : parseBody(body);
  };
}

/** For a command that the app requests as text. */
function createTextParser(parseText: (text: string) => unknown): CaptureParser {
  return (text, fileName) => {
    const body = extractBody(text, fileName);
    const isStructured = typeof body !== 'string' && JSON.stringify(body) !== '{}';
    return isStructured ? undefined : parseText(readBodyText(body));
  };
}

function createWriteParser(assertSucceeded: (output: string) => void): CaptureParser {
  return createTextParser((output) => {
    assertSucceeded(output);
    return { isSuccessful: true };
  });
}

function parseEnvelopeCapture(text: string, fileName: string): unknown {
  if (text.includes('<ins_api>')) return undefined;
  // Headers were not recorded, but nginx's pages state their status.
  const status = Number(/<title>(\d{3}) /.exec(text)?.[1] ?? 200);
  parseEnvelope({ status, headers: {}, body: text });
  return extractBody(text, fileName);
}

export const nxosCaptureParsers: Record<string, CaptureParser> = {
  show_bfd_ipv6_neighbors: createStructuredParser(parseNxosBfdSessions),
  show_bfd_neighbors: createStructuredParser(parseNxosBfdSessions),
  show_cdp_neighbors_detail: createStructuredParser(parseCdpNeighbours),
  show_environment: createStructuredParser(parseEnvironment),
  // The login probe, whose body the app does not interpret.
  show_hostname: createStructuredParser((body) => body),
  show_hsrp: createStructuredParser((body) => parseNxosFhrpStatus(body, 'hsrp')),
  show_interface: createStructuredParser(parseInterfaces),
  show_interface_switchport: createStructuredParser(parseSwitchports),
  show_interface_transceiver_details: createStructuredParser(parseTransceivers),
  show_inventory: createStructuredParser(parseInventory),
  show_ip_arp: createStructuredParser(parseArpEntries),
  show_ip_arp_detail: createStructuredParser(parseArpEntries),
  show_ip_interface: createStructuredParser((body) => parseIpInterfaces(body, {})),
  show_ip_route: createStructuredParser(parseRoutes),
  show_ip_sla_statistics_details: createStructuredParser(parseNxosSlaResults),
  show_ipv6_interface: createStructuredParser((body) => parseIpInterfaces({}, body)),
  show_ipv6_neighbor: createStructuredParser(parseArpEntries),
  show_ipv6_route: createStructuredParser(parseRoutes),
  show_lldp_neighbors_detail: createStructuredParser(parseLldpNeighbours),
  'show_mac_address-table': createStructuredParser(parseMacEntries),
  show_monitor_session_all: createStructuredParser(parseSessionStates),
  'show_ntp_peer-status': createStructuredParser(parseNxosNtpPeers),
  'show_port-channel_summary': createStructuredParser(parsePortChannels),
  show_processes_cpu: createStructuredParser(parseProcesses),
  'show_spanning-tree_detail': createStructuredParser(parseSpanningTree),
  show_system_resources: createStructuredParser(parseSystemResources),
  show_vlan_brief: createStructuredParser(parseVlans),
  show_vpc: createStructuredParser(parseVpcStatus),
  'show_vpc_peer-keepalive': createStructuredParser(parseKeepaliveAddress),
  show_vrf_detail: createStructuredParser(parseVrfs),
  show_vrf_interface: createStructuredParser((body) => Object.fromEntries(parseVrfMembership(body))),

  show_fex: createTextParser(parseExtenderStatuses),
  show_ip_pim_interface: createStructuredParser(parseNxosPimInterfaces),
  show_ip_pim_rp: createStructuredParser(parseNxosRendezvousPoints),
  show_nve_interface: createStructuredParser(parseNxosNve),
  show_nve_peers: createStructuredParser(parseNxosPeers),
  show_nve_vni: createStructuredParser(parseNxosVnis),
  show_vrrp_detail: createStructuredParser((body) => parseNxosFhrpStatus(body, 'vrrp')),
  show_vrrpv3: createStructuredParser((body) => parseNxosFhrpStatus(body, 'vrrpv3')),

  // These print the same tables as a requested command.
  show_vrrp: createStructuredParser((body) => parseNxosFhrpStatus(body, 'vrrp')),
  show_environment_fan_detail: createStructuredParser(parseEnvironment),
  show_environment_power_detail: createStructuredParser(parseEnvironment),
  show_environment_temperature: createStructuredParser(parseEnvironment),
  show_interface_transceiver: createStructuredParser(parseTransceivers),
  'show_spanning-tree': createStructuredParser(parseSpanningTree),
  show_vlan: createStructuredParser(parseVlans),
  show_vrf: createStructuredParser(parseVrfs),

  'show_access-lists': createTextParser(parseNxosHitCounts),
  dir_bootflash: createTextParser(parseFlashListing),
  show_boot: createTextParser(parseBootVariables),
  show_checkpoint_summary: createTextParser(parseCheckpoints),
  'show_diff_rollback-patch': createTextParser(parseRollbackPatch),
  show_logging: createTextParser(parseLogs),
  show_logging_server: createTextParser(parseServerVrfNames),
  show_rollback_log: createTextParser(redactConfigText),
  'show_running-config': createTextParser(parseRunningConfig),
  'show_running-config_diff': createTextParser(parseUnsavedDiff),
  show_version(text, fileName) {
    const body = extractBody(text, fileName);
    return typeof body === 'string' ? parseRunningImages(body) : parsePlatformInfo(body);
  },

  checkpoint: createWriteParser((output) => {
    if (isFailureText(output)) throw createCommandError('checkpoint', output);
  }),
  'copy_running-config_startup-config': createWriteParser((output) =>
    assertActionSucceeded({ type: 'saveConfig' }, output),
  ),
  'rollback_running-config': createWriteParser((output) =>
    assertActionSucceeded({ type: 'rollback', checkpointName: 'capture' }, output),
  ),

  cli_error(text) {
    throw createCommandError(CAPTURED_COMMAND, text);
  },
  envelope_error: parseEnvelopeCapture,
  envelope_success: parseEnvelopeCapture,
};

/** Reduces `show_ip_route_vrf_all` or `show logging last 500` to its key in nxosCaptureParsers. */
export function removeCommandArguments(directoryName: string): string {
  return directoryName
    .replaceAll(' ', '_')
    .replace(/(?<!^show)_vrf_.+$|_last(_\d+)?$|:$/, '')
    .replace(/^(show_ip_arp)_\d.*/, '$1')
    .replace(
      /^(show_mac_address-table(?!_count|_aging)|show_diff_rollback-patch|show_rollback_log|rollback_running-config|checkpoint)_.*/,
      '$1',
    );
}
