import { readFileSync } from 'node:fs';
import path from 'node:path';
import { aaaArea } from '../../src/lib/config/aaa/area';
import { loggingArea } from '../../src/lib/config/logging/area';
import { ntpArea } from '../../src/lib/config/ntp/area';
import { NTP_STATUS_PATH } from '../../src/lib/config/ntp/status';
import { setObject } from '../../src/lib/config/objectChanges';
import { setServer } from '../../src/lib/config/shared/remoteServers';
import { snmpArea } from '../../src/lib/config/snmp/area';
import { editCommunity } from '../../src/lib/config/snmp/communities';
import { parseConfigTree } from '../../src/lib/drivers/nxos/configTree';
import { applyConfigChange } from '../applyConfigChange';
import { managementScenarios } from '../areas/managementScenarios';
import { createTestConnection } from '../createTestEnvironment';
import { parseWithAnsible } from './ansibleParse';
import { PLAYBOOK_TIMEOUT_MS } from './ansiblePlaybook';
import { describeAreaYang } from './describeAreaYang';
import { iosxeCaptureParsers } from './iosxeCaptureParsers';
import { parseCapture, readCapture, readExpectedResult } from './nxosCaptures';
import { validateYang } from './validateYang';

function parseIosxeCapture(moduleName, fileName) {
  const filePath = path.join(process.env.CONFORMANCE_DATA_DIRECTORY, 'iosxe/captures', moduleName, fileName);
  return iosxeCaptureParsers[moduleName](readFileSync(filePath, 'utf8'), fileName);
}

describeAreaYang(managementScenarios);

it.each(['16.12.1', '17.12.1', '17.15.1', '17.18.1'])(
  'reads a valid NTP status on IOS-XE %s',
  async (release) => {
    const { connection } = await createTestConnection('hq-floor2', { definition: { osVersion: release } });
    const body = {
      'Cisco-IOS-XE-ntp-oper:ntp-status-info': await connection.driver.configReader.readNode(NTP_STATUS_PATH),
    };
    expect(
      validateYang({ mode: 'state', release, documents: [{ method: 'GET', path: NTP_STATUS_PATH, body }] }),
    ).toEqual([]);
  },
);

describe('captures', () => {
  it('reads the NX-OS NTP peers that NAPALM reads', () => {
    const capturePath = 'show_ntp_peer-status/napalm-normal.json';
    expect(
      parseCapture(capturePath).map(({ address, state, stratum }) => [
        address,
        state === 'selected',
        stratum ?? 16,
      ]),
    ).toEqual(
      readExpectedResult(capturePath).map(({ remote, synchronized, stratum }) => [
        remote,
        synchronized,
        stratum,
      ]),
    );
  });

  it('reads the VRF of an NX-OS syslog server', () => {
    expect(parseCapture('show_logging_server/netops-configured.txt')).toEqual({
      '198.51.100.20': 'management',
    });
  });

  it('finds only defaults in an NX-OS configuration without management settings', async () => {
    const nodes = parseConfigTree(readCapture('show_running-config/suzieq-evpn_leaf.txt'));
    const reader = { readRunningConfig: async () => nodes, readText: async () => [''] };
    const lines = await Promise.all(
      [aaaArea, snmpArea, ntpArea, loggingArea].map(async (area) =>
        area.formatConfig(await area.nxos.readConfig(reader)),
      ),
    );
    expect(lines.flat()).toEqual([
      'aaa authentication login default local',
      'logging buffered notifications',
      'logging buffered size 4194304',
    ]);
  });

  it('reads IOS-XE NTP peers', () => {
    expect(parseIosxeCapture('Cisco-IOS-XE-ntp-oper', 'testsuite-all.json')).toEqual([
      { address: '198.18.89.0', vrfName: 'default', state: 'selected', stratum: 1 },
      { address: '192.0.2.1', vrfName: 'default', state: 'reachable', stratum: 3 },
      { address: '198.18.154.28', vrfName: 'default', state: 'reachable', stratum: 1 },
    ]);
  });

  it('reads IOS-XE NTP servers', () => {
    expect(parseIosxeCapture('Cisco-IOS-XE-native', 'startnow-ntp.json').ntp.servers).toEqual({
      '10.111.10.66 default': { host: '10.111.10.66', vrfName: 'default', isPreferred: false },
    });
  });
});

it(
  'produces NX-OS configuration that Ansible parses to the same values',
  async () => {
    const testConnection = await createTestConnection('dc1-leaf-01');
    const server = { host: '192.0.2.40', vrfName: 'management' };
    await applyConfigChange(testConnection, ntpArea, (config) =>
      setServer({ ...config, settings: { sourceInterface: 'mgmt0' } }, { ...server, isPreferred: true }),
    );
    await applyConfigChange(testConnection, loggingArea, (config) => {
      const settings = {
        ...config.settings,
        sourceInterface: 'mgmt0',
        bufferBytes: 8192,
        historySize: 300,
        historySeverity: 'warnings',
      };
      return setServer({ ...config, settings }, { ...server, severity: 'errors' });
    });
    await applyConfigChange(testConnection, snmpArea, (config) => ({
      ...editCommunity(setObject(config, 'settings', 'location', 'Hall 2'), undefined, {
        string: { secret: 'Alpha1' },
        access: 'rw',
        aclName: 'NMS',
      }),
      users: {
        poller: {
          groupName: 'network-operator',
          authAlgorithm: 'sha',
          authPassword: { secret: 'Auth-Phrase-1' },
          privacyAlgorithm: 'aes-128',
          privacyPassword: { secret: 'Privacy-Phrase-1' },
        },
      },
      hosts: {
        '192.0.2.40': {
          version: '3',
          community: null,
          user: { username: 'poller', securityLevel: 'priv' },
          usesInforms: true,
          port: 1162,
          vrfName: 'default',
        },
      },
    }));
    const configText = testConnection.simulatedSwitch.device.getRunningConfig();

    const parsed = await parseWithAnsible({
      nxos_ntp_global: configText,
      nxos_logging_global: configText,
      nxos_snmp_server: configText,
    });

    const containObject = (members) => expect.arrayContaining([expect.objectContaining(members)]);
    expect(parsed).toMatchObject({
      nxos_ntp_global: {
        source_interface: 'mgmt0',
        servers: containObject({ server: '192.0.2.40', prefer: true, vrf: 'management' }),
      },
      nxos_logging_global: {
        source_interface: 'mgmt0',
        logfile: { name: 'messages', size: 8192 },
        history: { size: 300, severity: 'warning' },
        hosts: containObject({ host: '192.0.2.40', severity: 'error', use_vrf: 'management' }),
      },
      nxos_snmp_server: {
        location: 'Hall 2',
        communities: containObject({ name: 'Alpha1', group: 'network-admin' }),
        hosts: [{ host: '192.0.2.40', informs: true, version: '3', priv: 'poller', udp_port: 1162 }],
        users: {
          auth: [
            {
              user: 'poller',
              group: 'network-operator',
              authentication: { algorithm: 'sha', priv: { aes_128: true } },
            },
          ],
        },
      },
    });
  },
  PLAYBOOK_TIMEOUT_MS,
);
