import { iosxeReplySamples as samples } from '../../../../../test/fakes/iosxeReplySamples';
import { parseArpEntries, parseIpv6Neighbours } from './parseArpEntries';
import { parseConfiguredImage, parseInstallState, parseNextReloadImage } from './parseBoot';
import { parseComponents } from './parseComponents';
import { parseDeviceHardware } from './parseDeviceHardware';
import { parseEnvironment } from './parseEnvironment';
import { parseFlashPartition } from './parseFlash';
import { parseLogs } from './parseLogs';
import { parseMacTable } from './parseMacTable';
import { parseCdpNeighbours, parseLldpDetails } from './parseNeighbours';
import { parseProcesses } from './parseResources';
import { parseRoutes } from './parseRoutes';
import { parseSpanningTree } from './parseSpanningTree';
import { parseVlans } from './parseVlans';
import { parseVrfDefinitions, parseVrfs } from './parseVrfs';

const switchTime = Date.UTC(2026, 2, 1, 8);

describe('hardware', () => {
  it('removes zero padding from the version', () => {
    expect(parseDeviceHardware(samples.deviceHardware).platformInfo.osVersion).toBe('26.1.1');
  });

  it('computes the uptime across time zones', () => {
    expect(parseDeviceHardware(samples.deviceHardware).platformInfo.uptimeSeconds).toBe(3600);
  });

  it('reports an unknown saved state where the release has no unsaved-config leaf', () => {
    expect(parseDeviceHardware(samples.deviceHardware).savedState).toBe('unknown');
  });

  it('reads a major alarm as critical', () => {
    expect(parseDeviceHardware(samples.deviceHardware).alarms).toEqual([
      { severity: 'critical', description: 'Fan tray missing' },
    ]);
  });

  it('judges a temperature against its thresholds', () => {
    expect(parseEnvironment(samples.sensors, []).temperatureSensors).toEqual([
      {
        name: 'R0 Inlet',
        celsius: 60,
        minorThresholdCelsius: 50,
        majorThresholdCelsius: 70,
        status: 'minor',
      },
    ]);
  });

  it('tells power supplies from the power sensor of a line card', () => {
    expect(parseEnvironment(samples.sensors, []).powerSupplies).toMatchObject([
      { name: 'Switch 2 Power Supply B', status: 'absent' },
      { name: 'P1', status: 'unpowered' },
    ]);
  });

  it('does not report a supply without a part number as working', () => {
    expect(parseComponents(samples.component).powerSupplies[0].status).toBe('unknown');
  });

  it('sorts processes by CPU use', () => {
    expect(parseProcesses(samples.processes)[0]).toEqual({
      processId: 90,
      name: 'ARP Input',
      cpuPercent: 12.5,
    });
  });
});

describe('layer 2', () => {
  it('reads VLAN members from the ports list too', () => {
    expect(parseVlans(samples.vlan)[0].interfaceNames).toEqual(['GigabitEthernet1/0/2']);
  });

  it.each(['text', [7], [{ name: 'no key' }]])('rejects %j as a VLAN list', (value) => {
    expect(() => parseVlans(value)).toThrow(expect.objectContaining({ kind: 'unexpectedReply' }));
  });

  it('normalises an upper-case MAC address on an abbreviated port', () => {
    expect(parseMacTable(samples.macTable)).toMatchObject([
      { macAddress: '0000.5e00.53a7', interfaceName: 'GigabitEthernet1/0/2' },
    ]);
  });

  it('names the root port of a switch that is not the root', () => {
    expect(parseSpanningTree(samples.spanningTree).instances).toMatchObject([
      { isRoot: false, rootInterfaceName: 'Port-channel1' },
    ]);
  });

  it('removes the serial number from the CDP name of a Nexus', () => {
    expect(parseCdpNeighbours(samples.cdpNeighbour)[0].deviceName).toBe('leaf-1');
  });

  it('reads the management address of an LLDP neighbour', () => {
    expect(parseLldpDetails(samples.lldpInterface)[0].managementAddress).toBe('192.0.2.11');
  });
});

describe('layer 3', () => {
  it('ages an ARP entry by the clock of the switch', () => {
    expect(parseArpEntries(samples.arpVrf, switchTime)[0].ageSeconds).toBe(120);
  });

  it('gives an incomplete ARP entry no MAC address', () => {
    expect(parseArpEntries(samples.arpVrf, switchTime)[1].macAddress).toBeNull();
  });

  it('normalises an IPv6 neighbour', () => {
    expect(parseIpv6Neighbours(samples.ipv6Neighbour)).toMatchObject([
      { ipAddress: '2001:db8::7', interfaceName: 'Vlan10', vrfName: 'default' },
    ]);
  });

  it('reads every next hop of a route', () => {
    expect(parseRoutes(samples.route)).toMatchObject([
      { protocol: 'ospf', nextHops: [{ ipAddress: '192.0.2.2' }, { ipAddress: '192.0.2.3' }] },
    ]);
  });

  it('adds the global VRF to the listed ones', () => {
    expect(parseVrfs(samples.vrf, parseVrfDefinitions(samples.vrfConfig), [])).toMatchObject([
      { name: 'default' },
      { name: 'BLUE', routeDistinguisher: '64500:1' },
    ]);
  });
});

describe('logs', () => {
  const clock = { bootTime: switchTime, currentTime: switchTime + 3_600_000 };

  it('names the missing setting when the history holds one entry', () => {
    expect(parseLogs(samples.syslog, clock).missingSetting).toBe('historySize');
  });

  it('masks a secret in a logged command', () => {
    expect(parseLogs(samples.syslog, clock).entries[0].message).toBe(
      'logged command:snmp-server community ********',
    );
  });

  it('dates an entry from the boot time', () => {
    expect(parseLogs(samples.syslog, clock).entries[0].timestamp).toBe('2026 Mar 1 08:01:00 UTC');
  });

  it('dates an entry after the tick counter has wrapped', () => {
    const wrappedClock = { ...clock, bootTime: switchTime - 2 ** 32 * 10 };
    expect(parseLogs(samples.syslog, wrappedClock).entries[0].timestamp).toBe('2026 Mar 1 08:01:00 UTC');
  });
});

describe('boot', () => {
  it('finds bootflash: and converts its kilobytes', () => {
    expect(parseFlashPartition(samples.fileSystem)).toMatchObject({
      fileSystem: 'bootflash:',
      totalBytes: 10_240,
      freeBytes: 6144,
    });
  });

  it('counts packages and patches as in use, but not the source image', () => {
    expect(parseInstallState(samples.installLocation).versions[0].packageNames).toEqual([
      'rpbase.pkg',
      'fix.smu.bin',
    ]);
  });

  it('reads the first configured image', () => {
    expect(parseConfiguredImage(samples.bootConfig)).toBe('a.bin');
  });

  it('reads the first image of the BOOT variable', () => {
    expect(parseNextReloadImage(samples.entity)).toBe('a.bin');
  });
});
