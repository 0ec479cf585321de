import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { iosxeCaptureParsers } from './iosxeCaptureParsers';

const CAPTURE_DIRECTORY = path.join(process.env.CONFORMANCE_DATA_DIRECTORY, 'iosxe/captures');

function parseCapture(moduleName, fileName) {
  const text = readFileSync(path.join(CAPTURE_DIRECTORY, moduleName, fileName), 'utf8');
  return iosxeCaptureParsers[moduleName](text, fileName);
}

function parseStateCapture(shortName, fileName = 'testsuite-all.json') {
  return parseCapture(`Cisco-IOS-XE-${shortName}-oper`, fileName);
}

function findPort(rows, name) {
  return rows.find(({ interfaceName }) => interfaceName === name);
}

const dataCaptures = readdirSync(CAPTURE_DIRECTORY)
  .filter((moduleName) => moduleName in iosxeCaptureParsers && moduleName !== 'ietf-restconf')
  .flatMap((moduleName) =>
    readdirSync(path.join(CAPTURE_DIRECTORY, moduleName)).map((fileName) => [moduleName, fileName]),
  );

it.each(dataCaptures)('parses %s/%s', (moduleName, fileName) => {
  expect(parseCapture(moduleName, fileName)).toBeTruthy();
});

describe('hardware', () => {
  it('reads the platform', () => {
    expect(parseStateCapture('device-hardware')).toMatchObject({
      platformInfo: {
        model: 'C9300-48UXM',
        osVersion: '17.15.6',
        serial: 'FOC8704M57A',
        uptimeSeconds: 59 * 60 + 9,
      },
      savedState: 'saved',
      modules: [{ model: 'C9300-48UXM' }, { model: 'PWR-C1-1100WAC-P' }, { model: 'C3850-NM-4-1G' }],
      nextReloadImage: 'packages.conf',
    });
  });

  it('reads system data without an inventory', () => {
    expect(parseStateCapture('device-hardware', 'testsuite-system-data.json').platformInfo).toMatchObject({
      model: null,
      uptimeSeconds: 59 * 60 + 25,
      lastReloadReason: 'Image Install',
    });
  });

  it('reads the sensors', () => {
    expect(parseStateCapture('environment')).toMatchObject({
      fans: [{ status: 'ok' }, { status: 'ok' }, { status: 'ok' }],
      powerSupplies: [{ status: 'ok' }, { name: 'Switch 1 Power Supply B', status: 'unpowered' }],
      temperatureSensors: [
        { celsius: 28, minorThresholdCelsius: 46, majorThresholdCelsius: 56 },
        { celsius: 42 },
        { celsius: 66, status: 'ok' },
      ],
    });
  });

  it('reads the same supplies from the components', () => {
    expect(parseStateCapture('platform').powerSupplies).toMatchObject([
      { status: 'ok', capacityWatts: 1100 },
      { status: 'unpowered' },
    ]);
  });

  it('reads the Processor memory pool', () => {
    expect(parseStateCapture('memory', 'gnmic-converted.json')).toEqual({
      memoryUsedBytes: 379881896,
      memoryTotalBytes: 1326519612,
    });
  });

  it('reads a stack member', () => {
    expect(parseStateCapture('stack', 'testsuite-single-member.json')).toEqual([
      { number: 1, role: 'active', isReady: true, serial: 'FOC8704M57A', priority: 15 },
    ]);
  });
});

describe('ports', () => {
  it('counts interfaces without the ports of absent modules', () => {
    const { interfaces } = parseStateCapture('interfaces', 'testsuite-all-fields.json');
    const counts = ['up', 'down', 'disabled'].map(
      (status) => interfaces.filter((row) => row.status === status).length,
    );
    expect(counts).toEqual([10, 48, 1]);
  });

  it('reads a physical port', () => {
    expect(parseStateCapture('interfaces', 'testsuite-trunk-port.json').interfaces).toMatchObject([
      {
        name: 'TenGigabitEthernet1/0/48',
        speedMbps: 2500,
        duplex: 'full',
        macAddress: 'e8b9.c2fb.48c0',
        counters: { outOctets: 2642545n },
        outBitsPerSecond: 2000,
      },
    ]);
  });

  it('reads the address of an SVI', () => {
    expect(parseStateCapture('interfaces', 'testsuite-svi.json').ipInterfaces).toEqual([
      {
        interfaceName: 'Vlan3',
        vrfName: 'default',
        isUp: true,
        ipv4Addresses: ['203.0.113.2/24'],
        ipv6Addresses: [],
      },
    ]);
  });

  it.each([
    ['state', () => parseStateCapture('switchport', 'discover-all.json')],
    [
      'configuration',
      () => parseCapture('Cisco-IOS-XE-native', 'discover-interface-switchport.json').switchports,
    ],
  ])('reads a trunk from its %s', (_source, readSwitchports) => {
    expect(findPort(readSwitchports(), 'TenGigabitEthernet1/0/47')).toMatchObject({
      mode: 'trunk',
      nativeVlanId: 999,
      allowedVlans: '3-4,999',
    });
  });

  it('reads an LACP channel whose members are down', () => {
    expect(parseStateCapture('lacp', 'testsuite-members-down.json')).toMatchObject([
      { id: 1, isUp: false, members: [{ state: 'down' }, { state: 'down' }] },
    ]);
  });

  it('reads channel membership from the configuration', () => {
    expect(
      parseCapture('Cisco-IOS-XE-native', 'discover-interface-channel-group.json').portChannels,
    ).toMatchObject([
      {
        id: 1,
        protocol: 'lacp',
        members: [
          { interfaceName: 'TwoGigabitEthernet1/0/22' },
          { interfaceName: 'TwoGigabitEthernet1/0/23' },
        ],
      },
    ]);
  });

  it('reads the measured PoE draw', () => {
    expect(parseStateCapture('poe')).toEqual([
      {
        interfaceName: 'TwoGigabitEthernet1/0/14',
        status: 'on',
        watts: 6.02,
        powerClass: '4',
        deviceName: 'AIR-CAP3702I-B-K9',
      },
    ]);
  });

  it('reads optical levels', () => {
    expect(
      findPort(parseStateCapture('transceiver', 'cober-sfp.json'), 'GigabitEthernet1/0/1'),
    ).toMatchObject({
      type: '1000BaseSX SFP',
      temperatureCelsius: { value: 23 },
      lanes: [{ receiveDbm: { value: -6.1 }, transmitDbm: { value: -5.4 } }],
    });
  });
});

describe('layer 2', () => {
  it('reads VLANs', () => {
    const vlans = parseStateCapture('vlan');
    expect(vlans.filter(({ state }) => state === 'active').map(({ id }) => id)).toEqual([1, 2, 3, 4, 999]);
    expect(vlans[1]).toMatchObject({
      name: 'home-lab',
      interfaceNames: expect.arrayContaining(['TwoGigabitEthernet1/0/2']),
    });
  });

  it.each([
    ['testsuite-all.json', 80],
    ['testsuite-table-fields.json', 79],
  ])('reads the MAC table of %s', (fileName, expectedCount) => {
    const entries = parseStateCapture('matm', fileName);
    expect(entries).toHaveLength(expectedCount);
    expect(entries.filter(({ vlanId }) => vlanId === 1)).toMatchObject([
      { macAddress: '74f8.083d.c500', interfaceName: 'TwoGigabitEthernet1/0/14', type: 'dynamic' },
      { macAddress: 'a413.b383.5345', interfaceName: 'Vlan1', type: 'static' },
    ]);
  });

  it.each([
    ['testsuite-all.json', 23 * 60 + 59],
    ['testsuite-fields.json', 23 * 60 + 52],
  ])('reads the spanning tree of %s', (fileName, secondsSinceTopologyChange) => {
    const { mode, instances } = parseStateCapture('spanning-tree', fileName);
    expect(mode).toBe('rapidPvst');
    expect(instances[0]).toMatchObject({
      vlanId: 1,
      isRoot: true,
      rootPriority: 61441,
      topologyChangeCount: 5,
      secondsSinceTopologyChange,
    });
  });

  it('reads a CDP neighbour', () => {
    expect(parseStateCapture('cdp')).toMatchObject([
      { deviceName: 'ap-lab-1', managementAddress: '198.18.119.160', capabilities: ['accessPoint'] },
    ]);
  });

  it.each([
    ['details', 'ap-lab-1.lab.example.net'],
    ['entries', 'ap-lab-1.lab.example'],
  ])('reads an LLDP neighbour from the %s', (listName, deviceName) => {
    expect(parseStateCapture('lldp')[listName]).toContainEqual(
      expect.objectContaining({
        localInterfaceName: 'TwoGigabitEthernet1/0/14',
        deviceName,
        remoteInterfaceName: 'Gi0',
        managementAddress: null,
      }),
    );
  });
});

describe('layer 3', () => {
  it('reads each ARP entry once', () => {
    const entries = parseStateCapture('arp');
    expect(entries).toHaveLength(8);
    expect(entries[0]).toMatchObject({
      ipAddress: '203.0.113.2',
      macAddress: 'ac16.f4e6.5950',
      vrfName: 'default',
    });
  });

  it('reads routes', () => {
    const [{ routes }] = parseCapture('ietf-routing', 'testsuite-routing-state.json');
    expect(routes.slice(0, 2)).toMatchObject([
      {
        prefix: '0.0.0.0/0',
        protocol: 'static',
        distance: 254,
        nextHops: [{ ipAddress: '192.0.2.1', interfaceName: null }],
      },
      {
        prefix: '203.0.113.0/24',
        protocol: 'connected',
        nextHops: [{ ipAddress: null, interfaceName: 'Vlan3' }],
      },
    ]);
  });

  it('reads next hops from the forwarding table', () => {
    const [{ entries }] = parseStateCapture('fib', 'testsuite-fields.json');
    expect(entries[0]).toEqual({
      prefix: '0.0.0.0/0',
      nextHops: [{ ipAddress: '192.0.2.1', interfaceName: 'Vlan2' }],
    });
  });

  it('reads a VRF definition', () => {
    expect(parseCapture('Cisco-IOS-XE-native', 'discover-vrf.json').vrfDefinitions).toEqual([
      { name: 'Mgmt-vrf', routeDistinguisher: null },
    ]);
  });
});

it.each([
  ['startnow-ntp.json', 'ntp server server-list 10.111.10.66'],
  ['startnow-route-map.json', '    set local-preference 3602'],
  ['testsuite-ip-dhcp.json', '  pool lab-vlan3'],
])('outlines the configuration of %s', (fileName, expectedLine) => {
  expect(parseCapture('Cisco-IOS-XE-native', fileName).outline.split('\n')).toContain(expectedLine);
});

describe('flash and boot', () => {
  it('finds the flash partition', () => {
    expect(parseStateCapture('platform-software', 'kubelet-partitions.json')).toMatchObject({
      fileSystem: 'flash:',
      locationKeys: ['fru-rp', '0', '0', '-1'],
    });
  });

  it('lists the top directory without the mount point', () => {
    const files = parseStateCapture('platform-software', 'kubelet-flash-listing.json');
    expect(files).toHaveLength(77);
    expect(files.slice(0, 2)).toMatchObject([
      { name: 'bootloader_evt_handle.log', sizeBytes: 481 },
      { name: 'tech_support', isDirectory: true },
    ]);
  });

  it('reads a single file', () => {
    expect(parseStateCapture('platform-software', 'kubelet-single-file.json')).toMatchObject([
      { sizeBytes: 51, isDirectory: false },
    ]);
  });

  it('reads install mode and the active version', () => {
    expect(parseStateCapture('install', 'testsuite-location-fields.json')).toMatchObject({
      isInstallMode: true,
      versions: [{ version: '17.15.06.0.770', isActive: true }, { isActive: false }],
    });
  });
});

describe('RPC and error replies', () => {
  it.each([
    ['cisco-ia', 'wireless-save-config.json', 'Save running-config successful'],
    ['Cisco-IOS-XE-rpc', 'kubelet-copy-success.json', 'RPC request successful'],
    ['Cisco-IOS-XE-rpc', 'kubelet-delete-missing-file.json', 'RPC request successful'],
  ])('accepts %s/%s', (moduleName, fileName, expectedResult) => {
    expect(parseCapture(moduleName, fileName)).toBe(expectedResult);
  });

  it('rejects a failed copy with the text of the switch', () => {
    expect(() => parseCapture('ietf-restconf', 'kubelet-400-copy-failure.json')).toThrow(
      expect.objectContaining({
        kind: 'rejected',
        switchMessage: expect.stringContaining('\n%Error opening'),
      }),
    );
  });

  it('reads an absent list entry as no data', () => {
    expect(parseCapture('ietf-restconf', 'kubelet-404-keypath-not-found.json')).toBeNull();
  });
});
