import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readNxosBfdConfig } from '../../src/lib/config/bfd/nxosReading';
import { parseNxosFhrpConfig } from '../../src/lib/config/fhrp/nxosReading';
import { parseNxosPrefixLists } from '../../src/lib/config/prefixlist/nxos';
import { parseNxosRouteMaps } from '../../src/lib/config/routemap/nxos';
import { parseNxosStaticRoutes } from '../../src/lib/config/staticroute/nxos';
import { parseConfigTree } from '../../src/lib/drivers/nxos/configTree';
import { createStaticRoute } from '../areas/routingScenarios';
import { iosxeCaptureParsers } from './iosxeCaptureParsers';
import { parseCapture, readCapture } from './nxosCaptures';

function parseIosxeCapture(moduleName, fileName) {
  const filePath = path.join(process.env.CONFORMANCE_DATA_DIRECTORY, 'iosxe/captures', moduleName, fileName);
  return iosxeCaptureParsers[moduleName](readFileSync(filePath, 'utf8'));
}

describe('captures', () => {
  const runningConfig = parseConfigTree(readCapture('show_running-config/suzieq-evpn_leaf.txt'));

  it('reads the static route of a VRF', () => {
    expect(parseNxosStaticRoutes(runningConfig)).toEqual([
      createStaticRoute({ vrfName: 'management', prefix: '0.0.0.0/0', nextHop: '10.255.4.1' }),
    ]);
  });

  it('reads a prefix-list and its use', () => {
    expect(parseNxosPrefixLists(runningConfig)).toMatchObject({
      prefixLists: {
        'ipv4 ATTACHED_SVIS': {
          entries: { 10: { prefix: '172.16.0.0/16', minLength: 24, maxLength: null } },
        },
      },
      context: { references: [{ location: 'route-map ADV_SVIS permit 10' }] },
    });
  });

  it('reads an NX-OS route-map and its use', () => {
    expect(parseNxosRouteMaps(runningConfig)).toMatchObject({
      routeMaps: { ADV_SVIS: { entries: { 10: { clauses: { matchIpv4PrefixLists: 'ATTACHED_SVIS' } } } } },
      context: {
        references: [{ location: 'router bgp 64520', line: 'redistribute direct route-map ADV_SVIS' }],
      },
    });
  });

  it('finds the interfaces that can hold a gateway group', () => {
    expect(Object.keys(parseNxosFhrpConfig(runningConfig).context.interfaceAddresses)).toEqual([
      'Vlan10',
      'Vlan30',
      'Vlan3960',
    ]);
  });

  it('finds the VRF of each interface that can run BFD', async () => {
    const { context } = await readNxosBfdConfig({
      readRunningConfig: async () => runningConfig,
      readStructuredResults: async () => [],
    });
    expect(context.interfaceVrfs).toMatchObject({ Vlan10: 'evpn-vrf', 'Ethernet1/1': 'default' });
  });

  it.each([
    [
      'show_hsrp/nxray-9.3.16.json',
      [
        {
          interfaceName: 'Ethernet1/54',
          groupId: 10,
          family: 'ipv4',
          role: 'down',
          virtualAddress: '192.0.2.254',
          priority: 110,
          activeAddress: null,
        },
        { groupId: 20, family: 'ipv6', virtualAddress: 'fe80::5:73ff:fea0:14', standbyAddress: null },
      ],
    ],
    [
      'show_vrrp/nxray-single_row.json',
      [{ groupId: 30, role: 'down', virtualAddress: '192.0.2.253', priority: 120 }],
    ],
    [
      'show_vrrpv3/nxray-9.3.16.json',
      [
        { groupId: 40, role: 'down', virtualAddress: '192.0.2.252', priority: 115 },
        { groupId: 41, family: 'ipv6' },
      ],
    ],
  ])('reads the groups of %s', (capturePath, expectedGroups) => {
    expect(parseCapture(capturePath)).toMatchObject(expectedGroups);
  });

  it.each([
    [9001, null],
    [9008, 0],
  ])('reads IP SLA %i, which has not started', (operationId, successCount) => {
    expect(parseCapture('show_ip_sla_statistics_details/nxray-9.3.16.json')).toContainEqual({
      operationId,
      outcome: 'notRunning',
      roundTripMs: null,
      successCount,
      failureCount: successCount,
    });
  });

  it('reads an IOS-XE VRRP master', () => {
    expect(parseIosxeCapture('Cisco-IOS-XE-vrrp-oper', 'testsuite-all.json')).toMatchObject([
      {
        protocol: 'vrrpv3',
        interfaceName: 'Vlan4',
        groupId: 4,
        role: 'active',
        virtualAddress: '198.18.4.1',
        activeAddress: '198.18.4.2',
      },
    ]);
  });

  it('reads IOS-XE route-maps', () => {
    expect(parseIosxeCapture('Cisco-IOS-XE-native', 'startnow-route-map.json').routeMaps).toMatchObject([
      {
        name: 'CLA_IN_PRI',
        entries: {
          10: {
            clauses: { matchIpv4PrefixLists: 'CLA_IN', setLocalPreference: '3602' },
            unmodelledLines: [],
          },
          65535: { action: 'deny' },
        },
      },
      { name: 'CLA_IN_SEC' },
      { name: 'CLA_OUT_PRI' },
      { entries: { 10: { clauses: { setAsPathPrepend: '345549 345549 345549' } } } },
    ]);
  });
});
