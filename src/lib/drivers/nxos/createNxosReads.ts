import { captureReadResult } from '../../model/readResult';
import { hasErrorKind } from '../../model/switchError';
import type { SwitchReads } from '../SwitchDriver';
import type { NxapiClient } from './createNxapiClient';
import { requireArgument } from './nxapiRequests';
import { parseBootVariables, parseRunningImages } from './parsers/parseBootInfo';
import { parseCheckpoints } from './parsers/parseCheckpoints';
import { parseRollbackPatch, parseRunningConfig, parseUnsavedDiff } from './parsers/parseConfigText';
import { FLASH_FILE_SYSTEM, parseFlashListing } from './parsers/parseFlashListing';
import { parseInterfaces } from './parsers/parseInterfaces';
import { parseInventory } from './parsers/parseInventory';
import { parseIpInterfaces } from './parsers/parseIpInterfaces';
import { parseLogs } from './parsers/parseLogs';
import { parseCdpNeighbours, parseLldpNeighbours } from './parsers/parseNeighbours';
import { parsePortChannels } from './parsers/parsePortChannels';
import { parseProcesses } from './parsers/parseProcesses';
import { parseRoutes } from './parsers/parseRoutes';
import { parseSpanningTree } from './parsers/parseSpanningTree';
import { parseSwitchports } from './parsers/parseSwitchports';
import { parseTransceivers } from './parsers/parseTransceivers';
import { parseVlans } from './parsers/parseVlans';
import { parseKeepaliveAddress, parseVpcStatus } from './parsers/parseVpcStatus';
import { parseVrfMembership, parseVrfs } from './parsers/parseVrfs';
import { readArpEntries, readMacEntries } from './readAddressTables';
import { readOverview } from './readOverview';

const LOG_LINE_COUNT = 500;

export function createNxosReads(client: NxapiClient, getCurrentTime: () => number): SwitchReads {
  const { readBody } = client;

  async function readText(command: string): Promise<string> {
    const [text = ''] = await client.readText([command]);
    return text;
  }

  function getUnsavedDiff(): Promise<string> {
    return readText('show running-config diff').then(parseUnsavedDiff);
  }

  return {
    getOverview: () => readOverview(client, getCurrentTime),
    getInterfaces: () => readBody('show interface').then(parseInterfaces),
    getSwitchports: () => readBody('show interface switchport').then(parseSwitchports),
    getTransceivers: () => readBody('show interface transceiver details').then(parseTransceivers),
    // PoE is read on IOS-XE only; data-centre switches do not supply it.
    getPoePorts: async () => [],
    getPortChannels: () => readBody('show port-channel summary').then(parsePortChannels),
    getVlans: () => readBody('show vlan brief').then(parseVlans),
    getMacEntries: (filter) => readMacEntries(client, filter),
    getArpEntries: (family, filter) => readArpEntries(client, family, filter?.ipAddress),
    getSpanningTree: () => readBody('show spanning-tree detail').then(parseSpanningTree),
    getProcesses: () => readBody('show processes cpu').then(parseProcesses),
    getInventory: () => readBody('show inventory').then(parseInventory),
    getLogs: () => readText(`show logging last ${LOG_LINE_COUNT}`).then(parseLogs),
    getRunningConfig: () => readText('show running-config').then(parseRunningConfig),
    getFlashListing: () => readText(`dir ${FLASH_FILE_SYSTEM}`).then(parseFlashListing),
    getCheckpoints: () => readText('show checkpoint summary').then(parseCheckpoints),
    getUnsavedDiff,
    verifyLogin: client.verifyLogin,

    getNeighbours: (protocol) =>
      readBody(`show ${protocol} neighbors detail`).then(
        protocol === 'lldp' ? parseLldpNeighbours : parseCdpNeighbours,
      ),

    async getSavedState() {
      const { data: diff } = await captureReadResult(getUnsavedDiff);
      if (diff === null) return 'unknown';
      return diff === '' ? 'saved' : 'unsaved';
    },

    async getIpInterfaces() {
      const getBody = await client.readIndependently([
        'show ip interface vrf all',
        'show ipv6 interface vrf all',
      ]);
      const ipv6 = await captureReadResult(() => getBody('show ipv6 interface vrf all'));
      // A model without IPv6 rejects the command.
      if (ipv6.error && ipv6.error.kind !== 'featureDisabled') throw ipv6.error;
      return parseIpInterfaces(getBody('show ip interface vrf all'), ipv6.data ?? {});
    },

    async getVrfs() {
      const [detailBody, membershipBody] = await client.readStructured([
        'show vrf detail',
        'show vrf interface',
      ]);
      return parseVrfs(detailBody, parseVrfMembership(membershipBody));
    },

    async getRoutes(vrfName, family) {
      const familyKeyword = family === 'ipv4' ? 'ip' : 'ipv6';
      return parseRoutes(
        await readBody(`show ${familyKeyword} route vrf ${requireArgument(vrfName, 'vrfName')}`),
      );
    },

    async getVpcStatus() {
      const getBody = await client.readIndependently(['show vpc', 'show vpc peer-keepalive']);
      const keepalive = await captureReadResult(() =>
        parseKeepaliveAddress(getBody('show vpc peer-keepalive')),
      );
      try {
        return parseVpcStatus(getBody('show vpc'), keepalive.data);
      } catch (error) {
        if (hasErrorKind(error, 'featureDisabled')) return null;
        throw error;
      }
    },

    async getBootInfo() {
      // Text, because `show boot` has no structured output on 7.x.
      const [bootText = '', versionText = ''] = await client.readText(['show boot', 'show version']);
      return {
        running: parseRunningImages(versionText),
        ...parseBootVariables(bootText),
        isInstallMode: false,
        activePackages: [],
        unconfirmedImageVersion: null,
      };
    },

    async getRollbackPatch(checkpointName) {
      const name = requireArgument(checkpointName, 'checkpointName');
      return parseRollbackPatch(await readText(`show diff rollback-patch running-config checkpoint ${name}`));
    },
  };
}
