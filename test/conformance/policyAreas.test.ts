import { listAcls } from '../../src/lib/config/acl/aclObjects';
import { aclArea } from '../../src/lib/config/acl/area';
import { isEntryEditable } from '../../src/lib/config/acl/entryText';
import { parseIosxeAclConfig } from '../../src/lib/config/acl/iosxeReading';
import { parseNxosAclConfig } from '../../src/lib/config/acl/nxosReading';
import { getHitCountsPath, parseNxosHitCounts } from '../../src/lib/config/acl/status';
import { parseNxosQosConfig } from '../../src/lib/config/qos/nxosReading';
import { parseConfigTree } from '../../src/lib/drivers/nxos/configTree';
import { applyConfigChange } from '../applyConfigChange';
import { aclScenarios, extendedAclScenario, ipv6AclScenario } from '../areas/aclScenarios';
import { qosScenario } from '../areas/qosScenarios';
import { createTestConnection } from '../createTestEnvironment';
import { parseWithAnsible } from './ansibleParse';
import { PLAYBOOK_TIMEOUT_MS } from './ansiblePlaybook';
import { describeAreaYang } from './describeAreaYang';
import { readCapture } from './nxosCaptures';
import { validateYang } from './validateYang';

const VALIDATION_TIMEOUT_MS = 120_000;

describeAreaYang([...aclScenarios, qosScenario]);

it.each(['17.12.1', '17.15.1', '17.18.1'])(
  'requests and simulates valid hit counts on IOS-XE %s',
  async (release) => {
    const { connection } = await createTestConnection('hq-floor2', { definition: { osVersion: release } });
    const path = getHitCountsPath('PRINTER-IN');
    const body = {
      'Cisco-IOS-XE-acl-oper:access-list': [await connection.driver.configReader.readNode(path)].flat(),
    };
    expect(validateYang({ mode: 'state', release, documents: [{ method: 'GET', path, body }] })).toEqual([]);
  },
  VALIDATION_TIMEOUT_MS,
);

describe('IOS-XE references to an ACL', () => {
  const native = {
    ip: { 'Cisco-IOS-XE-http:http': { 'access-class-group': { ipv4: { word: 'ADMINS' } } } },
    line: {
      vty: [{ first: 0, 'access-class': { 'acccess-list': [{ direction: 'in', 'access-list': 'ADMINS' }] } }],
    },
    'snmp-server': {
      'Cisco-IOS-XE-snmp:community-config': [{ name: 'monitor', 'access-list-name': 'ADMINS' }],
    },
    policy: {
      'Cisco-IOS-XE-policy:class-map': [
        { name: 'MGMT', prematch: 'match-any', match: { 'access-group': { name: ['ADMINS'] } } },
      ],
    },
    'route-map': [
      {
        name: 'PBR',
        'Cisco-IOS-XE-route-map:route-map-without-order-seq': [
          { seq_no: 10, operation: 'permit', match: { ip: { address: { 'access-list': ['ADMINS'] } } } },
        ],
      },
    ],
  };

  it(
    'are valid native configuration',
    () => {
      const documents = [{ 'Cisco-IOS-XE-native:native': native }];
      expect(validateYang({ mode: 'config', release: '17.15.1', documents })).toEqual([]);
    },
    VALIDATION_TIMEOUT_MS,
  );

  it('are all found', () => {
    expect(parseIosxeAclConfig(native).context.references.map(({ location }) => location)).toEqual([
      'ip http',
      'line vty',
      'snmp-server',
      'class-map MGMT',
      'route-map PBR',
    ]);
  });
});

describe('the captured NX-OS access lists', () => {
  const captureText = readCapture('show_access-lists/netops-9.3.12.txt');
  // The command prints each entry as the configuration does, under another heading.
  const config = parseNxosAclConfig(
    parseConfigTree(captureText.replaceAll('IP access list', 'ip access-list')),
    [],
  );

  it('have canonical ports and hosts', () => {
    expect(config.entries).toMatchObject({
      'copp-system-p-acl-auto-rp 10': 'permit ip any host 224.0.1.39',
      'copp-system-p-acl-bgp 10': 'permit tcp any gt 1023 any eq 179',
      'copp-system-p-acl-dhcp 20': 'permit udp any neq 67 any eq 67',
      'copp-system-p-acl-igmp 10': 'permit igmp any 224.0.0.0/3',
    });
  });

  it('are editable, except for entries with an ICMP message type', () => {
    const texts = listAcls(config).flatMap(({ entries }) => entries.map(({ text }) => text));
    expect(texts.filter((text) => !isEntryEditable(text, 'extended'))).toEqual(
      ['echo', 'echo-reply', 'ttl-exceeded', 'port-unreachable'].map((type) => `permit icmp any any ${type}`),
    );
  });

  it('have no hit counts without statistics per-entry', () => {
    expect(parseNxosHitCounts(captureText)).toEqual({});
  });
});

describe('the captured NX-OS configuration', () => {
  const runningConfig = parseConfigTree(readCapture('show_running-config/suzieq-evpn_leaf.txt'));

  it('has TCAM settings that are neither ACLs nor references', () => {
    const { lists, context } = parseNxosAclConfig(runningConfig, []);
    expect([lists, context.references]).toEqual([{}, []]);
  });

  it('offers a policy-map on a port-channel and not on its members', () => {
    const interfaceNames = parseNxosQosConfig(runningConfig).context.attachableInterfaces.in;
    expect(interfaceNames).toContain('port-channel1');
    expect(interfaceNames).not.toContain('Ethernet1/5');
  });
});

it(
  'produces NX-OS ACLs and bindings that Ansible parses to the same values',
  async () => {
    const testConnection = await createTestConnection('dc1-leaf-01');
    for (const { steps } of [extendedAclScenario, ipv6AclScenario])
      await applyConfigChange(testConnection, aclArea, (config) => steps[0].editConfig(config, 'nxos'));
    const configText = testConnection.simulatedSwitch.device.getRunningConfig();

    const parsed = await parseWithAnsible({
      nxos_acls: configText.match(/^ip(v6)? access-list .*\n( .*\n)*/gm).join(''),
      nxos_acl_interfaces: configText.match(/^interface .*\n( .*\n)*/gm).join(''),
    });

    const findEntries = (aclName) =>
      parsed.nxos_acls.flatMap(({ acls }) => acls).find(({ name }) => name === aclName).aces;
    expect(findEntries('WEB').filter(({ sequence }) => sequence)).toMatchObject([
      { sequence: 5, remark: 'Web servers' },
      {
        sequence: 10,
        grant: 'permit',
        protocol: 'tcp',
        source: { any: true },
        destination: { prefix: '192.0.2.0/24', port_protocol: { eq: 'www' } },
      },
      {
        sequence: 20,
        protocol: 'udp',
        source: { host: '198.51.100.7', port_protocol: { range: { start: 'bootps', end: 'bootpc' } } },
        destination: { address: '10.0.0.1', wildcard_bits: '0.255.0.0', port_protocol: { gt: '1023' } },
      },
      {
        sequence: 30,
        source: { port_protocol: { neq: '22' } },
        protocol_options: { tcp: { established: true } },
      },
      { sequence: 40, grant: 'deny', protocol: '112', log: true },
    ]);
    expect(findEntries('WEB6')[1]).toMatchObject({
      source: { prefix: '2001:db8:a::/48' },
      destination: { host: '2001:db8::80', port_protocol: { eq: '443' } },
    });
    expect(parsed.nxos_acl_interfaces.find(({ name }) => name === 'Ethernet1/12').access_groups).toEqual([
      { afi: 'ipv4', acls: [{ name: 'WEB', direction: 'in', port: true }] },
      { afi: 'ipv6', acls: [{ name: 'WEB6', direction: 'in', port: true }] },
    ]);
  },
  PLAYBOOK_TIMEOUT_MS,
);
