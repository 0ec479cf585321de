import { createDefaultTopology } from '../../../dev/simulator/topology/createDefaultTopology';
import { readOnlyCredential } from '../../../dev/testCredentials';
import { createTestFleet } from '../../../test/fleet/createTestFleet';
import { describeResult, listPathSteps } from './describeResult';
import { describeEmptySearch, formatSearchText } from './describeSearch';
import { listHostResults } from './searchHost';

const PRINTER_ADDRESS = '198.51.100.87';
const PRINTER_ANSWER = 'edge hq-floor2 GigabitEthernet1/0/14';

function summarizeResults({ results }) {
  return results.map(
    ({ kind, observation }) => `${kind} ${observation.profile.name} ${observation.interfaceName}`,
  );
}

function createEditedFleet(switchName, editDefinition) {
  const definitions = createDefaultTopology();
  editDefinition(definitions.find(({ name }) => name === switchName));
  return createTestFleet({ definitions });
}

/** The simulator names every port; a real MAC table also has labels. */
function relabelMacPort({ network }, switchName, interfaceName, label) {
  const { device } = network.getSwitch(switchName);
  const handleRequest = device.handleRequest.bind(device);
  device.handleRequest = (request) => {
    const response = handleRequest(request);
    const pattern = new RegExp(`("disp_port":\\s*)"${interfaceName}"`, 'g');
    return { ...response, body: response.body.replace(pattern, `$1"${label}"`) };
  };
}

describe('an address', () => {
  it('is traced from its gateway over a vPC to the edge port', async () => {
    const { search, results } = await (await createTestFleet()).findHost(PRINTER_ADDRESS);
    expect(formatSearchText(search, results).split('\n')).toEqual([
      PRINTER_ADDRESS,
      '',
      'Found on an edge port: hq-floor2 · Gi1/0/14',
      'Printer, room 2.14 · VLAN 110 OFFICE · 1G',
      expect.stringMatching(/^1. dc1-leaf-01 · ARP: 0000.5e00.53.. on Vlan110$/),
      '2. dc1-leaf-01 · Po10: Uplink to hq-floor2 (CDP)',
      '3. hq-floor2 · Gi1/0/14: The only MAC address on this port',
      '',
      'Searched all 4 switches.',
    ]);
  });

  it('is found with a read-only account', async () => {
    const fleet = await createTestFleet({ getProfileOverrides: () => ({ credential: readOnlyCredential }) });
    expect(summarizeResults(await fleet.findHost(PRINTER_ADDRESS))).toEqual([PRINTER_ANSWER]);
  });

  it('is the only one that NX-OS is asked for', async () => {
    const fleet = await createTestFleet();
    await fleet.findHost(PRINTER_ADDRESS);
    const bodies = fleet.network.getSwitch('dc1-leaf-01').requestLog.map(({ body }) => body);
    expect(bodies.join().match(/show (ip arp|mac)[^";]*/g)).toEqual([
      expect.stringContaining(`show ip arp ${PRINTER_ADDRESS}`),
      expect.stringMatching(/^show mac address-table address \S+ vlan 110$/),
    ]);
  });

  it('is found although the switch between it and its gateway is unreachable', async () => {
    const fleet = await createTestFleet();
    fleet.network.getSwitch('hq-floor2').faults.connectionError = 'unreachable';
    const { macEntries } = fleet.network.getSwitch('lab-9300').definition;
    const { macAddress, interfaceName } = macEntries.find((entry) =>
      entry.interfaceName.startsWith('Gigabit'),
    );
    expect(summarizeResults(await fleet.findHost(macAddress))).toEqual([`edge lab-9300 ${interfaceName}`]);
  });

  it('behind an unsaved switch names that switch', async () => {
    const { results } = await (await createTestFleet()).findHost('198.51.100.70');
    expect(results).toMatchObject([
      { kind: 'incompletePath', nextPeer: { neighbour: { deviceName: 'hq-floor3' }, profile: undefined } },
    ]);
  });

  it('behind an unreachable switch names that switch once and no port', async () => {
    const fleet = await createTestFleet();
    fleet.network.getSwitch('hq-floor2').faults.connectionError = 'unreachable';
    const { search, results } = await fleet.findHost(PRINTER_ADDRESS);
    expect(results.map((result) => describeResult(result, search))).toMatchObject([
      { title: 'Behind hq-floor2', portName: null, note: expect.stringContaining('was not searched') },
    ]);
  });

  it('is not reported behind a switch that has yet to answer', async () => {
    const kinds = new Set();
    await (
      await createTestFleet()
    ).findHost(PRINTER_ADDRESS, {
      onProgress: (search) => listHostResults(search).forEach(({ kind }) => kinds.add(kind)),
    });
    expect([...kinds]).toEqual(['edge']);
  });

  it.each([
    ['192.0.2.65', 'dc1-leaf-01'],
    ['0000.5e00.5301', 'dc1-leaf-01'],
    ['198.51.100.2', 'hq-floor2'],
    ['192.0.2.11', 'dc1-leaf-01'],
  ])('%s is reported as belonging to %s', async (queryText, expectedName) => {
    const { results } = await (await createTestFleet()).findHost(queryText);
    expect(results).toMatchObject([
      { kind: 'switchAddress', observation: { profile: { name: expectedName } } },
    ]);
  });

  it('on a routed port is placed by its ARP entry', async () => {
    const fleet = await createEditedFleet('dc1-leaf-01', ({ arpEntries }) =>
      arpEntries.push({
        ipAddress: '192.0.2.32',
        macAddress: '0000.5e00.53ff',
        interfaceName: 'Ethernet1/51',
      }),
    );
    expect(summarizeResults(await fleet.findHost('192.0.2.32'))).toEqual([
      'unconfirmed dc1-leaf-01 Ethernet1/51',
    ]);
  });

  it('on two edge ports of one VLAN is unconfirmed on both', async () => {
    const definitions = createDefaultTopology();
    for (const { macEntries } of definitions.slice(0, 2))
      macEntries.push({ macAddress: '0000.5e00.53ff', vlanId: 10, interfaceName: 'Ethernet1/1' });
    const fleet = await createTestFleet({ definitions });
    expect(summarizeResults(await fleet.findHost('0000.5e00.53ff'))).toEqual([
      'unconfirmed dc1-leaf-01 Ethernet1/1',
      'unconfirmed dc1-leaf-02 Ethernet1/1',
    ]);
  });

  it('on the label "vPC Peer-Link" leads to the peer', async () => {
    const fleet = await createTestFleet();
    relabelMacPort(fleet, 'dc1-leaf-01', 'port-channel1', 'vPC Peer-Link');
    fleet.network.getSwitch('dc1-leaf-02').faults.connectionError = 'unreachable';
    const { results } = await fleet.findHost('192.0.2.191');
    expect(results.map((result) => listPathSteps(result).at(-1))).toEqual([
      { type: 'uplink', title: 'dc1-leaf-01 · Po1', detail: 'Uplink to dc1-leaf-02 (CDP)' },
    ]);
  });

  it('learned over VXLAN is not placed on the tunnel', async () => {
    const fleet = await createTestFleet({ definitions: createDefaultTopology().slice(0, 1) });
    relabelMacPort(fleet, 'dc1-leaf-01', 'port-channel10', 'nve1(192.0.2.50)');
    expect(summarizeResults(await fleet.findHost(PRINTER_ADDRESS))).toEqual([
      'incompletePath dc1-leaf-01 nve1(192.0.2.50)',
    ]);
  });

  it('that is resolved but in no MAC table reports its MAC address', async () => {
    const fleet = await createEditedFleet('dc1-leaf-01', ({ arpEntries }) =>
      arpEntries.push({ ipAddress: '192.0.2.125', macAddress: '0000.5e00.53ff', interfaceName: 'Vlan10' }),
    );
    const { search } = await fleet.findHost('192.0.2.125');
    expect(describeEmptySearch(search).detail).toContain('dc1-leaf-01 resolves it to 0000.5e00.53ff');
  });
});

describe('text', () => {
  it('matches the words of a description in any order and case', async () => {
    const fleet = await createTestFleet();
    expect(summarizeResults(await fleet.findHost('2.14  PRINTER'))).toEqual([
      'textMatch hq-floor2 GigabitEthernet1/0/14',
    ]);
  });

  it('matches a neighbour name', async () => {
    const fleet = await createTestFleet();
    expect(summarizeResults(await fleet.findHost('phone-203'))).toEqual([
      'edge hq-floor2 GigabitEthernet1/0/3',
    ]);
  });

  it('marks a matching uplink as one', async () => {
    const fleet = await createTestFleet();
    expect(summarizeResults(await fleet.findHost('hq-floor3'))).toEqual([
      'uplinkTextMatch hq-floor2 TenGigabitEthernet2/1/2',
    ]);
  });
});

it.each([PRINTER_ADDRESS, 'printer'])(
  'reads no LLDP on IOS-XE 26.1.1 when searching for %s',
  async (queryText) => {
    const fleet = await createEditedFleet('hq-floor2', (definition) => (definition.osVersion = '26.1.1'));
    const { results } = await fleet.findHost(queryText);
    expect(results).toHaveLength(1);
    expect(
      fleet.network.getSwitch('hq-floor2').requestLog.filter(({ path }) => path.includes('lldp')),
    ).toEqual([]);
  },
);
