import fc from 'fast-check';
import { createMutatedJsonArbitrary } from '../../../../../test/arbitraries/mutatedJson';
import { iosxeCaptureParsers } from '../../../../../test/conformance/iosxeCaptureParsers';
import { iosxeReplySamples as samples } from '../../../../../test/fakes/iosxeReplySamples';
import { SwitchError } from '../../../model/switchError';
import { parseInterfaceConfigs } from './parseInterfaceConfigs';
import { parseIpInterfaces } from './parseIpInterfaces';
import { parseLogs } from './parseLogs';

function rejectInvalidValue(_key, value) {
  if (value === undefined || (typeof value === 'number' && !Number.isFinite(value))) {
    throw new TypeError(`parsed data must not contain ${value}`);
  }
  return typeof value === 'bigint' ? String(value) : value;
}

function expectDataOrSwitchError(parse, sample) {
  expect(parse(sample)).toBeTruthy();
  const property = fc.property(createMutatedJsonArbitrary(sample), (value) => {
    try {
      JSON.stringify(parse(value), rejectInvalidValue);
    } catch (error) {
      if (!(error instanceof SwitchError)) throw error;
    }
  });
  fc.assert(property, { seed: 1712, numRuns: 300 });
}

it.each([
  ['Cisco-IOS-XE-arp-oper:arp-vrf', samples.arpVrf],
  ['Cisco-IOS-XE-cdp-oper:cdp-neighbor-detail', samples.cdpNeighbour],
  ['Cisco-IOS-XE-device-hardware-oper:device-hardware', samples.deviceHardware],
  ['Cisco-IOS-XE-device-hardware-oper:entity-information', samples.entity],
  ['Cisco-IOS-XE-environment-oper:environment-sensor', samples.sensors],
  ['Cisco-IOS-XE-fib-oper:fib-entries', samples.fibEntry],
  ['Cisco-IOS-XE-install-oper:install-location-information', samples.installLocation],
  ['Cisco-IOS-XE-interfaces-oper:interface', samples.interface],
  ['Cisco-IOS-XE-ipv6-oper:nd6-info', samples.ipv6Neighbour],
  ['Cisco-IOS-XE-lacp-oper:lag-oper-data', samples.lacp],
  ['Cisco-IOS-XE-lldp-oper:lldp-entry', samples.lldpEntry],
  ['Cisco-IOS-XE-lldp-oper:lldp-intf-details', samples.lldpInterface],
  ['Cisco-IOS-XE-matm-oper:matm-table', samples.macTable],
  ['Cisco-IOS-XE-memory-oper:memory-statistic', samples.memoryPool],
  ['Cisco-IOS-XE-native:boot', { system: samples.bootConfig }],
  ['Cisco-IOS-XE-native:interface', samples.interfaceConfig],
  ['Cisco-IOS-XE-native:vrf', samples.vrfConfig],
  ['Cisco-IOS-XE-platform-oper:component', samples.component],
  ['Cisco-IOS-XE-platform-software-oper:partition-content', samples.flashFile],
  ['Cisco-IOS-XE-platform-software-oper:q-filesystem', samples.fileSystem],
  ['Cisco-IOS-XE-poe-oper:poe-oper-data', samples.poe],
  ['Cisco-IOS-XE-process-cpu-oper:cpu-usage-process', samples.processes],
  ['Cisco-IOS-XE-process-cpu-oper:cpu-utilization', samples.cpu],
  ['Cisco-IOS-XE-rpc:output', samples.rpcOutput],
  ['Cisco-IOS-XE-spanning-tree-oper:stp-details', samples.spanningTree],
  ['Cisco-IOS-XE-stack-oper:stack-node', samples.stackNode],
  ['Cisco-IOS-XE-switchport-oper:switchport-info', samples.switchportState],
  ['Cisco-IOS-XE-transceiver-oper:transceiver', samples.transceiver],
  ['Cisco-IOS-XE-vlan-oper:vlan', samples.vlan],
  ['Cisco-IOS-XE-vrf-oper:vrf-entry', samples.vrf],
  ['ietf-netconf-monitoring:datastore', samples.datastore],
  ['ietf-routing:route', samples.route],
])('returns data or a SwitchError for a mutated %s', (memberName, sample) => {
  const parseReply = iosxeCaptureParsers[memberName.split(':')[0]];
  expectDataOrSwitchError(
    (value) => parseReply(JSON.stringify({ [memberName]: value }), 'reply.json'),
    sample,
  );
});

it('returns data or a SwitchError for a mutated syslog history', () => {
  expectDataOrSwitchError((value) => parseLogs(value, { bootTime: 1e12, currentTime: 2e12 }), samples.syslog);
});

it('returns data or a SwitchError for mutated address configuration', () => {
  expectDataOrSwitchError(
    (value) => parseIpInterfaces(samples.interface, parseInterfaceConfigs(value)),
    samples.interfaceConfig,
  );
});
