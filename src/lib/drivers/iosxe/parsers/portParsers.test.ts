import { iosxeReplySamples as samples } from '../../../../../test/fakes/iosxeReplySamples';
import { parseInterfaceConfigs } from './parseInterfaceConfigs';
import { parseInterfaces } from './parseInterfaces';
import { parseIpInterfaces } from './parseIpInterfaces';
import { parsePoePorts } from './parsePoePorts';
import { parsePortChannels } from './parsePortChannels';
import { parseSwitchportConfigs, parseSwitchportStates } from './parseSwitchports';
import { parseTransceivers } from './parseTransceivers';

const interfaceConfigs = parseInterfaceConfigs(samples.interfaceConfig);

describe('interfaces', () => {
  const parseInterface = (leaves = {}) =>
    parseInterfaces({ ...samples.interface, ...leaves }, Date.UTC(2026, 2, 1, 8))[0];

  it('keeps a 64-bit counter exact', () => {
    expect(parseInterface().counters.inOctets).toBe(2n ** 64n - 1n);
  });

  it('gives the rate of the switch instead of a 32-bit octet counter', () => {
    expect(parseInterface()).toMatchObject({ counters: { outOctets: null }, outBitsPerSecond: 12_000 });
  });

  it('prefers the negotiated speed to the bandwidth', () => {
    expect(parseInterface().speedMbps).toBe(100);
  });

  it('times the last flap by the clock of the switch', () => {
    expect(parseInterface().secondsSinceLastFlap).toBe(60);
  });

  it('words the cause of an err-disabled port', () => {
    const extendedState = { 'error-type': 'port-error-disable', 'port-error-reason': 'port-err-bpduguard' };
    expect(
      parseInterface({ 'oper-status': 'if-oper-state-no-pass', 'intf-ext-state': extendedState }),
    ).toMatchObject({ status: 'errDisabled', statusReason: 'BPDU guard' });
  });

  it('adds secondary addresses from the configuration', () => {
    expect(parseIpInterfaces(samples.interface, interfaceConfigs)[0].ipv4Addresses).toEqual([
      '192.0.2.1/24',
      '198.51.100.1/25',
    ]);
  });

  it('adds IPv6 prefix lengths from the configuration', () => {
    expect(parseIpInterfaces(samples.interface, interfaceConfigs)[0].ipv6Addresses).toEqual([
      '2001:db8::1/64',
      'fe80::1',
    ]);
  });
});

describe('switchports', () => {
  function parseTrunk(trunk) {
    const config = { 'switchport-config': { switchport: { 'Cisco-IOS-XE-switch:trunk': trunk } } };
    return parseSwitchportConfigs([{ interfaceName: 'Port-channel1', config }])[0];
  }

  it.each([
    [
      'a list continued in add-vlans',
      {
        'vlan-v2': {
          'vlan-choices': { vlans: '10,20' },
          'add-vlans': { add: [{ vlans: '30-32' }, { vlans: 40 }] },
        },
      },
      '10,20,30-32,40',
    ],
    ['a list continued in add', { vlan: { vlans: 10, add: '20,21' } }, '10,20-21'],
    [
      'the newer node beside the deprecated one',
      { vlan: { vlans: 10 }, 'vlan-v2': { 'vlan-choices': { vlans: '10,20' } } },
      '10,20',
    ],
    ['none', { 'vlan-v2': { 'vlan-choices': { none: [null] } } }, ''],
    ['all', { 'vlan-v2': { 'vlan-choices': { all: true } } }, '1-4094'],
    ['an exception', { vlan: { except: 1 } }, '2-4094'],
  ])('reads allowed VLANs from %s', (_name, allowed, expectedVlans) => {
    expect(parseTrunk({ allowed }).allowedVlans).toBe(expectedVlans);
  });

  it.each([{ vlan: 99 }, { vlan: { 'vlan-id': 99 } }, { 'vlan-config': { 'vlan-id': 99 } }])(
    'reads the native VLAN from %j',
    (native) => {
      expect(parseTrunk({ native }).nativeVlanId).toBe(99);
    },
  );

  it('leaves out routed ports and subinterfaces', () => {
    expect(parseSwitchportConfigs(interfaceConfigs)).toMatchObject([
      { interfaceName: 'GigabitEthernet1/0/2' },
    ]);
  });

  it('reports the negotiated mode of a dynamic port', () => {
    expect(parseSwitchportStates(samples.switchportState)[0].mode).toBe('trunk');
  });
});

describe('port-channel members without a reported state', () => {
  it.each([
    ['up', 'bundled'],
    ['down', 'down'],
  ])('infers the state of a member whose link is %s', (status, expectedState) => {
    const [channel] = parsePortChannels(samples.lacp, interfaceConfigs, [
      { name: 'GigabitEthernet1/0/2', status },
    ]);
    expect(channel.members).toEqual([{ interfaceName: 'GigabitEthernet1/0/2', state: expectedState }]);
  });

  it('does not claim that an LACP member is bundled without the totals', () => {
    const [channel] = parsePortChannels(null, interfaceConfigs, [
      { name: 'GigabitEthernet1/0/2', status: 'up' },
    ]);
    expect(channel.members[0].state).toBe('unknown');
  });
});

describe('transceivers', () => {
  it('reads a level with its thresholds', () => {
    expect(parseTransceivers(samples.transceiver)[0].lanes[0].receiveDbm).toEqual({
      value: -12.5,
      lowAlarm: -13.9,
      lowWarning: -9.9,
      highWarning: 0,
      highAlarm: 2,
    });
  });

  it('ignores thresholds that are all zero', () => {
    expect(parseTransceivers(samples.transceiver)[0].lanes[0].transmitDbm).toMatchObject({
      value: 0,
      lowAlarm: null,
      highAlarm: null,
    });
  });

  it('reports no lanes when every measurement is zero', () => {
    expect(parseTransceivers({ ...samples.transceiver, 'input-power': { instant: '0.0' } })[0].lanes).toEqual(
      [],
    );
  });
});

it('reads the PoE list of 16.12', () => {
  expect(parsePoePorts(samples.poe)).toEqual([
    { interfaceName: 'GigabitEthernet1/0/2', status: 'denied', watts: 0, powerClass: '3', deviceName: null },
  ]);
});
