import fc from 'fast-check';
import { createMutatedJsonArbitrary } from '../../../../../test/arbitraries/mutatedJson';
import { createTable, getSampleOutputs } from '../../../../../test/fakes/nxosSampleBodies';
import {
  createResponse,
  createScriptedSwitch,
  createShowResponse,
} from '../../../../../test/fakes/scriptedNxapi';
import { SwitchError } from '../../../model/switchError';
import { createNxosDriver } from '../createNxosDriver';
import { parseNxapiJson } from '../nxapiReplies';
import { readDurationSeconds } from '../readDurationSeconds';
import { parseUnsavedDiff } from './parseConfigText';
import { parseInterfaces } from './parseInterfaces';
import { parsePlatformInfo } from './parsePlatformInfo';
import { parseSwitchports } from './parseSwitchports';
import { parseSystemResources } from './parseSystemResources';
import { parseVlans } from './parseVlans';

/** Each read, its arguments, and what it makes of the sample outputs. */
const READS = [
  [
    'getOverview',
    [],
    {
      platformInfo: { data: { uptimeSeconds: 86_405 } },
      resources: { data: { cpuPercent: 9.5, memoryUsedBytes: 2048 } },
      environment: {
        data: {
          fans: [{ name: 'Fan1', status: 'failed' }],
          powerSupplies: [{ status: 'unpowered' }, { status: 'failed' }],
          temperatureSensors: [{ status: 'minor' }],
        },
      },
    },
  ],
  [
    'getInterfaces',
    [],
    [
      { speedMbps: 2500, counters: { inOctets: 5n, inErrors: null } },
      { status: 'down', counters: { inOctets: 7n } },
    ],
  ],
  ['getSwitchports', [], [{ interfaceName: 'Ethernet1/1', allowedVlans: '10,20,30-40' }]],
  [
    'getTransceivers',
    [],
    [{ lanes: [{ receiveDbm: { value: -3.2, lowWarning: -9.9 }, transmitDbm: null }] }],
  ],
  [
    'getIpInterfaces',
    [],
    [{ ipv4Addresses: ['192.0.2.1/24'], ipv6Addresses: ['2001:db8::1/64', '2001:db8:1::1/48'] }],
  ],
  ['getPortChannels', [], [{ isUp: false, members: [{ state: 'suspended' }] }]],
  [
    'getVlans',
    [],
    [
      {
        id: 10,
        interfaceNames: [
          'port-channel1',
          'Ethernet1/1',
          'Ethernet1/2',
          'Ethernet101/1/9',
          'Ethernet101/1/10',
        ],
      },
    ],
  ],
  ['getMacEntries', [], [{ interfaceName: 'port-channel1', type: 'dynamic' }]],
  ['getArpEntries', ['ipv4'], [{ ipAddress: '192.0.2.9', ageSeconds: 65 }]],
  ['getArpEntries', ['ipv6'], [{ ipAddress: '2001:db8::9', macAddress: '0000.5e00.5301' }]],
  ['getVrfs', [], [{ name: 'LAB', routeDistinguisher: null, interfaceNames: ['Vlan10'] }]],
  [
    'getRoutes',
    ['LAB', 'ipv6'],
    [{ prefix: '::/0', distance: 110, nextHops: [{ ipAddress: 'fe80::1', interfaceName: 'Ethernet1/1' }] }],
  ],
  [
    'getSpanningTree',
    [],
    {
      mode: 'mst',
      instances: [
        {
          name: 'MST0',
          vlanId: null,
          isRoot: false,
          rootInterfaceName: 'port-channel1',
          ports: [{ role: 'alternate', state: 'blocking' }],
        },
      ],
    },
  ],
  ['getNeighbours', ['lldp'], [{ deviceName: '0000.5e00.5301', managementAddress: null, capabilities: [] }]],
  [
    'getNeighbours',
    ['cdp'],
    [{ deviceName: 'spine', managementAddress: '192.0.2.5', capabilities: ['switch'] }],
  ],
  [
    'getVpcStatus',
    [],
    { isPeerUp: false, peerKeepaliveAddress: '192.0.2.2', vpcs: [{ isUp: false, isConsistent: true }] },
  ],
  ['getProcesses', [], [{ name: 'init', cpuPercent: 0.5 }]],
  ['getInventory', [], { modules: [{ name: 'Chassis' }] }],
  [
    'getLogs',
    [],
    {
      entries: [
        {
          timestamp: '2026 Jan  2 03:04:05.120',
          facility: 'USER-SLOT1',
          severity: 3,
          message: 'tacacs-server key ********',
        },
      ],
    },
  ],
  [
    'getBootInfo',
    [],
    {
      running: { systemImage: 'old.bin' },
      configured: { systemImage: 'new.bin' },
      nextReload: { systemImage: null },
    },
  ],
  [
    'getFlashListing',
    [],
    { freeBytes: 58, files: [{ name: 'old.bin', modifiedAt: Date.UTC(2026, 0, 2, 3, 4, 5) }] },
  ],
  [
    'getCheckpoints',
    [],
    [
      { name: 'app-1', createdAt: Date.UTC(2026, 0, 2, 3, 4, 5), isSystem: false },
      { createdAt: null, isSystem: true },
    ],
  ],
  ['getRollbackPatch', ['app-1'], ['no snmp-server community ********']],
  ['getRunningConfig', [], expect.stringContaining('password 5 ******** role')],
  ['getUnsavedDiff', [], expect.stringMatching(/\+ snmp-server community \*+$/)],
];

function createSampleResponse(request) {
  return createShowResponse(getSampleOutputs(request).bodies.map((body) => ({ body })));
}

describe.each(READS)('%s %j', (methodName, methodArguments, expectedResult) => {
  function runRead(handleRequest) {
    return createNxosDriver(createScriptedSwitch(handleRequest).options)[methodName](...methodArguments);
  }

  it('parses its sample', async () => {
    expect({ result: await runRead(createSampleResponse) }).toMatchObject({ result: expectedResult });
  });

  it('returns data or a SwitchError for a mutated reply', async () => {
    const handleRequest = jest.fn(createSampleResponse);
    await runRead(handleRequest);
    const sampleReply = JSON.parse(handleRequest.mock.results[0].value.body);
    const property = fc.asyncProperty(createMutatedJsonArbitrary(sampleReply), (reply) =>
      runRead(() => createResponse(200, JSON.stringify(reply))).then(
        (result) => result !== undefined,
        (error) => error instanceof SwitchError,
      ),
    );
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

it.each([
  [{ hostname: 'leaf' }],
  ['text'],
  [[]],
  [createTable('vlanbriefxbrief', 'text')],
  [createTable('vlanbriefxbrief', { name: 'no ID' })],
])('refuses the wrong shape %j instead of returning an empty list', (body) => {
  expect(() => parseVlans(body)).toThrow(expect.objectContaining({ kind: 'unexpectedReply' }));
});

it.each([
  [{}, 'active'],
  [{ 'vlanshowbr-vlanstate': 'suspend' }, 'suspended'],
  [{ 'vlanshowbr-shutstate': 'shutdown' }, 'shutdown'],
])('reads a VLAN without ports and with %j as %s', (members, state) => {
  const body = createTable('vlanbriefxbrief', { 'vlanshowbr-vlanid-utf': 30, ...members });
  expect(parseVlans(body)).toEqual([{ id: 30, name: null, state, interfaceNames: [] }]);
});

it.each([
  [{ nxos_ver_str: '9.3(9)', sys_ver_str: '8.4(1)' }, '9.3(9)'],
  [{ nxos_ver_str: '', sys_ver_str: '8.4(1)' }, '8.4(1)'],
  [{}, '7.0(3)'],
])('reads the running version of %j, never the one before the reload', (members, osVersion) => {
  expect(parsePlatformInfo({ kickstart_ver_str: '7.0(3)', rr_sys_ver: '6.1(2)', ...members })).toMatchObject({
    osVersion,
  });
});

it('keeps the memory figures when the CPU figure is missing', () => {
  expect(parseSystemResources({ memory_usage_total: 2, memory_usage_used: 1 })).toEqual({
    cpuPercent: null,
    memoryTotalBytes: 2048,
    memoryUsedBytes: 1024,
  });
});

it.each([
  ['BPDUGuard errDisable', 'errDisabled', 'BPDU guard'],
  ['linkFlapErrDisabled', 'errDisabled', 'Link flapping'],
  ['Error disabled', 'errDisabled', 'Error disabled'],
  ['UDLD empty echo', 'errDisabled', 'One-way link (UDLD)'],
  ['Administratively down', 'disabled', null],
  ['SFP not inserted', 'down', 'No transceiver'],
  ['suspended(no LACP PDUs)', 'down', 'Suspended: no LACP from the other end'],
  ['Hot standby in bundle', 'down', 'Hot standby in bundle'],
])('reads the down reason %j as %s', (reason, status, statusReason) => {
  const body = createTable('interface', { interface: 'Ethernet1/1', state: 'down', state_rsn_desc: reason });
  expect(parseInterfaces(body)).toMatchObject([{ status, statusReason }]);
});

it('finds no unsaved change in a difference of comments', () => {
  expect(parseUnsavedDiff('*** Startup-config\n--- Running-config\n! !Time: Fri Jan  2\n+ \n')).toBe('');
});

it('keeps every digit of a bare 64-bit octet counter', () => {
  const body = parseNxapiJson(
    '{"TABLE_interface":{"ROW_interface":{"interface":"Eth1/1","state":"up","eth_inbytes": 18446744073709551615}}}',
  );
  expect(parseInterfaces(body)[0].counters.inOctets).toBe(18_446_744_073_709_551_615n);
});

it.each([
  ['1-4094', '1-4094'],
  ['none', ''],
  [undefined, null],
])('reads the trunk list %j as %j', (trunkVlans, allowedVlans) => {
  expect(
    parseSwitchports(createTable('interface', { interface: 'Eth1/1', trunk_vlans: trunkVlans })),
  ).toMatchObject([{ allowedVlans }]);
});

it.each([
  ['P7DT12H34S', 648_034],
  ['P1M17DT4H8M2S', 4_075_682],
  ['00:09:43', 583],
  ['0.411797', 0.411797],
  ['5d08h', 460_800],
  ['23w2d', 14_083_200],
  ['26week(s) 6day(s)', 16_243_200],
  ['never', null],
  ['-', null],
])('reads the duration %s', (text, expectedSeconds) => {
  expect(readDurationSeconds(text)).toBe(expectedSeconds);
});
